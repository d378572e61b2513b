import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr as frFR } from 'date-fns/locale/fr';
import { I18n } from 'i18n-js';
import { memoizeByKey } from '../utils/collections';
import { getYear, listDates, parseDate } from '../utils/dates';
import { capitalizeText } from '../utils/text';
import { en } from './locales/en';
import { fr } from './locales/fr';

const DATE_LOCALES = { en: enGB, fr: frFR };
// Monday to Sunday.
const REFERENCE_WEEK = listDates({ startDate: '2024-01-01', endDate: '2024-01-07' });

export const LANGUAGES = ['en', 'fr'];

/** Returns the first supported language of `preferredLanguages`, or English. */
export function resolveLanguage(preferredLanguages) {
  return preferredLanguages.find((language) => LANGUAGES.includes(language)) ?? 'en';
}

function formatTimeRange({ startTime, endTime }) {
  return `${startTime} – ${endTime}`;
}

/** Returns `t` and the formatters for `language`. */
export function createTranslator(language) {
  const i18n = new I18n({ en, fr }, { locale: language });
  // French uses the singular for 0 as well as 1.
  i18n.pluralization.register('fr', (_i18n, count) => [count < 2 ? 'one' : 'other']);

  // Lists and calendars ask for the same few texts and dates in every row.
  const getPlainText = memoizeByKey((key) => i18n.t(key));
  const getDateFormatter = memoizeByKey((style) => {
    const pattern = getPlainText(`common.dateFormats.${style}`);
    return memoizeByKey((date) =>
      format(parseDate(date), pattern, { locale: DATE_LOCALES[language] }),
    );
  });

  const t = (key, params) => (params ? i18n.t(key, params) : getPlainText(key));

  /** `style` is a key of `common.dateFormats`. */
  const formatDate = (date, style = 'medium') => getDateFormatter(style)(date);

  /** `style` is weekday or weekdayShort. */
  const formatWeekday = (weekday, style = 'weekday') =>
    capitalizeText(formatDate(REFERENCE_WEEK[weekday - 1], style));

  return {
    language,
    t,
    formatDate,
    formatDateRange({ startDate, endDate }) {
      if (startDate === endDate) return formatDate(startDate);
      const isSameYear = getYear(startDate) === getYear(endDate);
      return `${formatDate(startDate, isSameYear ? 'short' : 'medium')} – ${formatDate(endDate)}`;
    },
    formatWeekday,
    formatSlotTime: ({ weekday, startTime }) =>
      `${formatWeekday(weekday, 'weekdayShort')} ${startTime}`,
    formatTimeRange,
    /** `style` is that of formatWeekday. */
    formatSchedule: (schedule, style) =>
      `${formatWeekday(schedule.weekday, style)} ${formatTimeRange(schedule)}`,
    /** `message` is a schema issue's: a key, optionally followed by `:` and its `count`. */
    formatValidationMessage(message) {
      const [key, count] = message.split(':');
      return t(key, count && { count: Number(count) });
    },
    formatPercentage: (percentage) =>
      percentage === null ? '—' : t('common.percentage', { percentage }),
  };
}
