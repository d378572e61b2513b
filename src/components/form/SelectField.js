import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { RADII } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Field } from './Field';
import { PickerBox } from './PickerBox';

// The native pickers turn values into strings, so they are given indexes.
function OptionPicker({ label, options, selectedIndex, onChange, ...pickerProps }) {
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(selectedIndex)}
      onValueChange={(index) => onChange(options[Number(index)].value)}
      {...pickerProps}
    >
      {options.map((option, index) => (
        <Picker.Item key={String(option.value)} label={option.label} value={String(index)} />
      ))}
    </Picker>
  );
}

/** The iOS picker is a tall wheel, so it opens in a sheet. */
function WheelSelect({ boxProps, pickerProps }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerBox {...boxProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={boxProps.label} isDraggable={false} onClose={() => setIsOpen(false)}>
          <OptionPicker {...pickerProps} itemStyle={styles.wheelItem} />
          <Button label={t('common.actions.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

/**
 * The Android picker opens its own dialog. The box covers it and lets touches through, because
 * TalkBack would skip a transparent picker.
 */
function DialogSelect({ boxProps, pickerProps }) {
  const styles = useStyles();
  return (
    <View style={styles.dialogSelect}>
      <OptionPicker {...pickerProps} style={[StyleSheet.absoluteFill, styles.coveredPicker]} />
      <View style={styles.cover}>
        <PickerBox {...boxProps} />
      </View>
    </View>
  );
}

const Select = Platform.OS === 'ios' ? WheelSelect : DialogSelect;

/**
 * The single-choice field `name` of the surrounding form. `options` are `{ value, label }` and must
 * include the current value; an optional field has one whose value is null.
 */
export function SelectField({ name, label, isRequired, hint, options }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  const selectedIndex = options.findIndex((option) => option.value === value);
  const selectedLabel = options[selectedIndex]?.label;
  return (
    <Field ref={ref} label={label} isRequired={isRequired} hint={hint} error={fieldState.error}>
      <Select
        boxProps={{
          label,
          text: value === null ? null : selectedLabel,
          placeholder: selectedLabel,
          icon: 'chevron-down',
          hasError: fieldState.invalid,
        }}
        pickerProps={{ label, options, selectedIndex, onChange }}
      />
    </Field>
  );
}

const useStyles = createStyleHook(({ colours }) => ({
  wheelItem: { color: colours.text },
  dialogSelect: { borderRadius: RADII.field, overflow: 'hidden' },
  coveredPicker: { borderWidth: 0, color: colours.text, backgroundColor: colours.surface },
  cover: { pointerEvents: 'none' },
}));
