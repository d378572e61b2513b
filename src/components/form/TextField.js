import { useController, useFormContext } from 'react-hook-form';
import { Input } from '../ui/Input';
import { Field } from './Field';

/** The text field `name` of the surrounding form. Return moves to the field `nextName`. */
export function TextField({ name, nextName, label, isRequired, hint, ...inputProps }) {
  const { setFocus } = useFormContext();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  const returnKeyProps = nextName && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextName),
  };
  return (
    <Field label={label} isRequired={isRequired} hint={hint} error={fieldState.error}>
      <Input
        ref={ref}
        label={label}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
        {...returnKeyProps}
        {...inputProps}
      />
    </Field>
  );
}
