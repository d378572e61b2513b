import { LIGHT_THEME } from '../theme/themes';
import { joinDetails } from '../utils/text';
import { markup } from './markup';

// iOS does not reliably repeat a <thead>, so each document splits its rows into pages itself.
// WebKit fits 744 by 1052 CSS pixels on A4 and Chromium 794 by 1123; pages fit the smaller size.

export const A4_PORTRAIT = { width: 595, height: 842 };
export const A4_LANDSCAPE = { width: 842, height: 595 };

const { colours, accents } = LIGHT_THEME;

const BASE_STYLES = markup`
  * { box-sizing: border-box; margin: 0; }
  body {
    font: 11px/15px -apple-system, Roboto, Helvetica, Arial, sans-serif;
    color: ${colours.text};
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  section { padding: 32px 32px 0; }
  section + section { page-break-before: always; }
  header { margin-bottom: 10px; padding-bottom: 8px; border-bottom: 3px solid ${colours.primary}; }
  h1 { font-size: 18px; line-height: 24px; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { page-break-inside: avoid; }
  th, td { border: 1px solid ${accents.slate.border}; }
  thead, tfoot { background: ${accents.slate.background}; }
  footer { display: flex; justify-content: space-between; gap: 24px; margin-top: 8px; }
  footer { font-size: 9px; color: ${colours.secondary}; }
  .kind { font-weight: bold; text-transform: uppercase; color: ${colours.primary}; }
  .secondary { color: ${colours.secondary}; }
  .unbroken { white-space: nowrap; }
  ${Object.entries(accents).map(
    ([name, { tint, foreground }]) =>
      markup`.${name} { background: ${tint}; color: ${foreground}; }`,
  )}`;

/**
 * Returns `{ html, width, height }` for the printer: one page for each of `tables`, all with the
 * same heading and `footnote`.
 */
export function buildDocument({ t, language, formatDate }, content) {
  const { pageSize, styles, kind, title, subtitle, tables, footnote, today } = content;
  const printedOn = t('stats.print.printedOn', { date: formatDate(today) });
  const pages = tables.map((table, index) => {
    const pageLabel = t('stats.print.page', { number: index + 1, total: tables.length });
    return markup`
      <section>
        <header>
          <p class="kind">${kind}</p>
          <h1>${title}</h1>
          <p class="secondary">${subtitle}</p>
        </header>
        ${table}
        <footer>
          <p>${footnote}</p>
          <p class="unbroken">${joinDetails('Rollside', printedOn, pageLabel)}</p>
        </footer>
      </section>`;
  });
  const document = markup`<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${joinDetails(kind, title)}</title>
        <style>
          @page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: 0; }
          ${BASE_STYLES}
          ${styles}
        </style>
      </head>
      <body>${pages}</body>
    </html>`;
  return { html: document.source, ...pageSize };
}
