import { describeAttendanceRecord, listProfileFields } from '../i18n/memberProfile';
import { LIGHT_THEME } from '../theme/themes';
import { toDateString } from '../utils/dates';
import { formatFullName, joinDetails } from '../utils/text';
import { A4_PORTRAIT } from './document';
import { markup } from './markup';

const MARGIN_POINTS = 36;
const { colours } = LIGHT_THEME;

// Notes have any length, so this document flows across pages and the printer breaks them.
const STYLES = markup`
  @page { margin: ${MARGIN_POINTS}pt; }
  body { margin: 0; font: 13px/18px -apple-system, Roboto, Arial, sans-serif; color: ${colours.text}; }
  header { display: flex; align-items: center; gap: 16px; }
  img { width: 96px; height: 96px; border-radius: 12px; object-fit: cover; }
  h1 { margin: 0 0 4px; font-size: 24px; line-height: 30px; }
  h2 { margin: 24px 0 4px; font-size: 15px; color: ${colours.primary}; page-break-after: avoid; }
  p, th { margin: 0; color: ${colours.secondary}; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { page-break-inside: avoid; border-top: 1px solid ${colours.border}; }
  th, td { padding: 5px 12px 5px 0; text-align: left; vertical-align: top; }
  th { width: 30%; font-weight: normal; }
  h1, th, td { white-space: pre-wrap; overflow-wrap: anywhere; }`;

function listProfileRows(translator, member) {
  const { t, formatDate } = translator;
  const formatTimestamp = (timestamp) => formatDate(toDateString(new Date(timestamp)), 'long');
  return [
    ...listProfileFields(translator, member).map(({ label, text }) => [label, text]),
    member.medicalAlert && [t('members.fields.medicalAlert'), member.medicalAlert],
    member.archived && [t('members.dataExport.status'), t('members.archived.title')],
    [t('members.dataExport.createdAt'), formatTimestamp(member.createdAt)],
    [t('members.dataExport.updatedAt'), formatTimestamp(member.updatedAt)],
  ].filter(Boolean);
}

/** Returns the rows of each section, by the translation key of its title. */
function listRowsBySection(translator, { member, history }) {
  const { t, formatDate, formatDateRange, formatSlotTime } = translator;
  return {
    'members.profile.title': listProfileRows(translator, member),
    'members.contacts.title': member.contacts.map(({ name, relation, phone }) => [
      name,
      relation,
      phone,
    ]),
    'common.tabs.classes': member.enrolments.map(({ enrolledAt, endedAt, ...slot }) => [
      endedAt
        ? formatDateRange({ startDate: enrolledAt, endDate: endedAt })
        : t('members.classes.from', { date: formatDate(enrolledAt) }),
      slot.activityName,
      formatSlotTime(slot),
    ]),
    'members.exemptions.title': member.exemptions.map((exemption) => [
      formatDateRange(exemption),
      t(`members.exemptions.${exemption.scope}.title`),
      exemption.note,
    ]),
    'members.observations.title': member.observations.map(({ date, text }) => [
      formatDate(date),
      text,
    ]),
    'members.dataExport.attendance': history.map((record) => [
      joinDetails(formatDate(record.date), record.startTime),
      describeAttendanceRecord(translator, record),
      t(`common.status.${record.status}`),
    ]),
  };
}

function renderRow([heading, ...cells]) {
  return markup`<tr><th scope="row">${heading}</th>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;
}

function renderSection(t, titleKey, rows) {
  const content =
    rows.length > 0
      ? markup`<table>${rows.map(renderRow)}</table>`
      : markup`<p>${t('members.dataExport.none')}</p>`;
  return markup`<h2>${t(titleKey)}</h2>${content}`;
}

/** Returns `{ html, width, height, margins }` for the printer: all that is held on `member`. */
export function buildMemberDataDocument(translator, { member, history, photoUri, today }) {
  const { t, language, formatDate } = translator;
  const name = formatFullName(member);
  const sections = Object.entries(listRowsBySection(translator, { member, history }));
  const document = markup`<!DOCTYPE html>
    <html lang="${language}">
      <head><meta charset="utf-8"><title>${name}</title><style>${STYLES}</style></head>
      <body>
        <header>
          ${photoUri && markup`<img src="${photoUri}" alt="">`}
          <div>
            <h1>${name}</h1>
            <p>${t('members.dataExport.introduction', { date: formatDate(today, 'long') })}</p>
          </div>
        </header>
        ${sections.map(([titleKey, rows]) => renderSection(t, titleKey, rows))}
      </body>
    </html>`;
  // iOS ignores the margin of @page and takes this option.
  const margins = {
    top: MARGIN_POINTS,
    right: MARGIN_POINTS,
    bottom: MARGIN_POINTS,
    left: MARGIN_POINTS,
  };
  return { html: document.source, ...A4_PORTRAIT, margins };
}
