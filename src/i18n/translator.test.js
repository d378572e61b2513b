import { en } from './locales/en';
import { fr } from './locales/fr';
import { createTranslator } from './translator';

/** Replaces each message of `messages` with its sorted placeholders. */
function extractPlaceholders(messages) {
  if (typeof messages === 'string') return [...new Set(messages.match(/%\{\w+\}/g))].sort();
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

test('French has the keys and placeholders of English', () => {
  expect(extractPlaceholders(fr)).toEqual(extractPlaceholders(en));
});

test.each([
  ['en', 0, '0 members'],
  ['en', 1, '1 member'],
  ['fr', 0, '0 adhérent'],
  ['fr', 2, '2 adhérents'],
])('pluralises in %s for a count of %i', (language, count, expectedText) => {
  expect(createTranslator(language).t('common.memberCount', { count })).toBe(expectedText);
});

test('shows both years of a range that crosses a new year', () => {
  const range = { startDate: '2026-12-19', endDate: '2027-01-03' };

  expect(createTranslator('en').formatDateRange(range)).toBe('19 Dec 2026 – 3 Jan 2027');
});

test('formats a slot as its short weekday and start time', () => {
  expect(createTranslator('fr').formatSlotTime({ weekday: 3, startTime: '17:00' })).toBe(
    'Mer. 17:00',
  );
});

test.each([
  ['2027-03-01', '1er mars 2027'],
  ['2027-03-02', '2 mars 2027'],
])('writes only the first day of a month as an ordinal in French: %s', (date, expectedText) => {
  expect(createTranslator('fr').formatDate(date)).toBe(expectedText);
});
