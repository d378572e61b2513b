import { router } from 'expo-router';
import {
  useFilterDescriptions,
  useFilterOptions,
  useReportActions,
  useReportDraft,
} from '../../hooks/reportDraft';
import { useTranslation } from '../../hooks/translation';
import { formatFilterOption } from '../../i18n/reportLabels';
import { Chip } from '../ui/Chip';
import { FilterChip } from '../ui/FilterChip';
import { PeriodChip } from './PeriodChip';

/** One chip for each filter of the report draft. A filter with nothing to choose has none. */
export function ReportFilterChips() {
  const translator = useTranslation();
  const { t } = translator;
  const { filters } = useReportDraft();
  const { changeFilters } = useReportActions();
  const { data: options } = useFilterOptions([filters]);
  const descriptions = useFilterDescriptions();
  const findDescription = (name) => descriptions.find(({ filterName }) => filterName === name);

  function renderFilterChip(name, isOffered = () => true) {
    const choices = (options?.[name] ?? [])
      .filter(isOffered)
      .map((option) => ({ value: option.id, label: formatFilterOption(translator, option) }));
    const description = findDescription(name);
    if (description?.isMissing) choices.push({ value: filters[name], label: description.label });
    if (choices.length === 0) return null;
    return (
      <FilterChip
        label={t(`stats.filters.${name}`)}
        options={choices}
        value={filters[name]}
        onChange={(id) => changeFilters({ [name]: id })}
      />
    );
  }

  const isInActivity = (slot) => !filters.activityId || slot.activityId === filters.activityId;
  const memberLabels = [t('stats.filters.memberId'), findDescription('memberId')?.label].filter(
    Boolean,
  );

  return (
    <>
      <PeriodChip period={filters.period} onChange={(period) => changeFilters({ period })} />
      {renderFilterChip('activityId')}
      {renderFilterChip('slotId', isInActivity)}
      <Chip
        hasMenu
        label={memberLabels.at(-1)}
        aria-label={memberLabels.join(', ')}
        isSelected={filters.memberId !== null}
        onPress={() => router.navigate('/stats/member')}
      />
      {renderFilterChip('categoryId')}
      {renderFilterChip('groupId')}
    </>
  );
}
