import { useFormContext, useWatch } from 'react-hook-form';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';

/** Sets the field `name` of the surrounding form to one of `options`, each `{ value, label }`. */
export function SuggestionChips({ name, options }) {
  const { setValue } = useFormContext();
  const fieldValue = useWatch({ name });
  return (
    <ChipGroup>
      {options.map(({ value, label }) => (
        <Chip
          key={label}
          label={label}
          isSelected={value === fieldValue}
          onPress={() => setValue(name, value, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </ChipGroup>
  );
}
