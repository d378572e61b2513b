import { useController } from 'react-hook-form';
import { DateTimeInput } from './DateTimeInput';
import { Field } from './Field';

/** The date or time field `name` of the surrounding form. Unless required, it can be cleared. */
export function DateTimeField({ name, label, isRequired, hint, onValueChange, ...inputProps }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });

  function changeValue(newValue) {
    onValueChange?.(newValue, value);
    onChange(newValue);
  }

  return (
    <Field ref={ref} label={label} isRequired={isRequired} hint={hint} error={fieldState.error}>
      <DateTimeInput
        label={label}
        value={value}
        onChange={changeValue}
        isClearable={!isRequired}
        hasError={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}
