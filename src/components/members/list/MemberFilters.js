import { useClassOptions } from '../../../hooks/classes';
import { useLabelOptions } from '../../../hooks/labels';
import { useMemberQuota } from '../../../hooks/members';
import { useTranslation } from '../../../hooks/translation';
import { Chip, ChipRow } from '../../ui/Chip';
import { FilterChip } from '../../ui/FilterChip';

const BOOLEAN_FILTERS = ['hasValidExemption', 'hasNoContact', 'isArchived'];

/** `onChange` receives only the filter that changed. An empty register has no filters. */
export function MemberFilters({ filters, isListLoaded, onChange }) {
  const { t } = useTranslation();
  // The options would otherwise be read first, and delay the list.
  const queryOptions = { enabled: isListLoaded };
  const optionsByFilter = {
    categoryId: useLabelOptions('category', queryOptions),
    groupId: useLabelOptions('group', queryOptions),
    slotId: useClassOptions(queryOptions),
  };
  if (useMemberQuota().data?.memberCount === 0) return null;
  return (
    <ChipRow>
      {Object.entries(optionsByFilter).map(([name, options]) => (
        <FilterChip
          key={name}
          label={t(`members.filters.${name}`)}
          options={options}
          value={filters[name]}
          onChange={(value) => onChange({ [name]: value })}
        />
      ))}
      {BOOLEAN_FILTERS.map((name) => (
        <Chip
          key={name}
          label={t(`members.filters.${name}`)}
          isSelected={filters[name]}
          onPress={() => onChange({ [name]: !filters[name] })}
        />
      ))}
    </ChipRow>
  );
}
