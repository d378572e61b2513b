import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr as frFR } from 'date-fns/locale/fr';
import { I18n } from 'i18n-js';
import { addDays, getYear, parseDate, WEEKDAYS } from '../utils/dates';
import { capitalizeText } from '../utils/text';
import { en } from './locales/en';
import { fr } from './locales/fr';

const DATE_LOCALES = { en: enGB, fr: frFR };
const REFERENCE_SUNDAY = '2023-12-31';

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

  const t = (key, params) => i18n.t(key, params);

  /** `style` is a key of `common.dateFormats`. */
  const formatDate = (date, style = 'medium') =>
    format(parseDate(date), t(`common.dateFormats.${style}`), { locale: DATE_LOCALES[language] });

  // Formatted once, since a list of classes names a weekday for each class at every render.
  const listWeekdayNames = (style) =>
    WEEKDAYS.map((weekday) =>
      capitalizeText(formatDate(addDays(REFERENCE_SUNDAY, weekday), style)),
    );
  const weekdayNamesByStyle = {
    weekday: listWeekdayNames('weekday'),
    weekdayShort: listWeekdayNames('weekdayShort'),
  };

  /** `style` is weekday or weekdayShort. */
  const formatWeekday = (weekday, style = 'weekday') => weekdayNamesByStyle[style][weekday - 1];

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
