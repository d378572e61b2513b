import { useClassOptions } from '../../../hooks/classes';
import { useCategoryOptions, useGroupOptions } from '../../../hooks/labels';
import { useTranslation } from '../../../hooks/translation';
import { Chip, ChipRow } from '../../ui/Chip';
import { FilterChip } from '../../ui/FilterChip';

const BOOLEAN_FILTERS = ['hasValidExemption', 'hasNoContact', 'isArchived'];

/** `onChange` receives only the filter that changed. */
export function MemberFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const optionsByFilter = {
    categoryId: useCategoryOptions(),
    groupId: useGroupOptions(),
    slotId: useClassOptions(),
  };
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
