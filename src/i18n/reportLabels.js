import { FILTER_NAMES } from '../config/reports';
import { getYear } from '../utils/dates';
import { getCalendarRange } from '../utils/periods';
import { capitalizeText, joinDetails } from '../utils/text';

/** Names the week, month or season that contains `date`. */
export function formatCalendarPeriod({ t, formatDate, formatDateRange }, { type, date }) {
  const range = getCalendarRange(type, date);
  if (type === 'week') return formatDateRange(range);
  if (type === 'month') return capitalizeText(formatDate(date, 'month'));
  return t('stats.period.seasonName', {
    startYear: getYear(range.startDate),
    endYear: range.endDate.slice(2, 4),
  });
}

export function formatPeriod(translator, period) {
  if (period.type === 'all') return translator.t('stats.period.all');
  if (period.type === 'custom') return translator.formatDateRange(period);
  if (period.date) return formatCalendarPeriod(translator, period);
  return translator.t(`stats.period.${period.offset === 0 ? 'current' : 'last'}.${period.type}`);
}

export function formatScopeDates({ t, formatDateRange }, scope) {
  return scope.startDate ? formatDateRange(scope) : t('stats.period.all');
}

/** Names a filter option. A class adds its weekday and time, and a deleted one says so. */
export function formatFilterOption({ t, formatSlotTime }, option) {
  const label = joinDetails(option.name, option.weekday && formatSlotTime(option));
  return option.isDeleted ? t('stats.filters.deletedOption', { label }) : label;
}

/**
 * Returns `{ filterName, label, isMissing, isDeleted }` for each filter that is set. A missing
 * record is gone for good; a class deleted with its rolls kept is deleted but not missing.
 */
export function describeFilters(translator, filters, options) {
  return FILTER_NAMES.filter((filterName) => filters[filterName]).map((filterName) => {
    const option = options[filterName].find(({ id }) => id === filters[filterName]);
    return {
      filterName,
      label: option
        ? formatFilterOption(translator, option)
        : translator.t(`stats.filters.missing.${filterName}`),
      isMissing: !option,
      isDeleted: !option || option.isDeleted,
    };
  });
}

function formatFileDates({ startDate, endDate }) {
  const month = getCalendarRange('month', startDate);
  const isWholeMonth = startDate === month.startDate && endDate === month.endDate;
  return isWholeMonth ? startDate.slice(0, 7) : `${startDate} ${endDate}`;
}

/** Names a file, without its extension. Dates precede `labels`, since a long name is truncated. */
export function formatFileName({ t }, { title, scope, labels }) {
  const dates = scope.startDate ? formatFileDates(scope) : t('stats.period.all');
  return [title, dates, ...labels].join(' ');
}
