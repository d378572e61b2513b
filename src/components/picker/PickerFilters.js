import { useClassOptions } from '../../hooks/classes';
import { useLabelOptions } from '../../hooks/labels';
import { useTranslation } from '../../hooks/translation';
import { ChipRow } from '../ui/Chip';
import { FilterChip } from '../ui/FilterChip';

/** One chip for each filter that has something to choose. */
export function PickerFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const optionsByFilter = {
    categoryId: useLabelOptions('category'),
    groupId: useLabelOptions('group'),
    slotId: useClassOptions({ isIncluded: (slot) => slot.enrolledCount > 0 }),
  };
  const filterEntries = Object.entries(optionsByFilter).filter(([, options]) => options.length > 0);
  if (filterEntries.length === 0) return null;
  return (
    <ChipRow>
      {filterEntries.map(([name, options]) => (
        <FilterChip
          key={name}
          label={t(`members.filters.${name}`)}
          options={options}
          value={filters[name]}
          onChange={(value) => onChange({ ...filters, [name]: value })}
        />
      ))}
    </ChipRow>
  );
}
