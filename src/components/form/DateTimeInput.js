import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/clock';
import { usePlatform } from '../../hooks/services';
import { useTheme } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { PickerBox } from './PickerBox';

const DEFAULT_TIME = '12:00';

function InlinePickerPanel({ label, mode, initialValue, onConfirm }) {
  const { InlinePicker } = usePlatform().datePicker;
  const { t, language } = useTranslation();
  const { isDark } = useTheme();
  const [value, setValue] = useState(initialValue);
  return (
    <>
      <View style={styles.picker}>
        <InlinePicker
          label={label}
          mode={mode}
          value={value}
          onChange={setValue}
          language={language}
          isDark={isDark}
        />
      </View>
      <Button label={t('common.actions.done')} onPress={() => onConfirm(value)} />
    </>
  );
}

/**
 * Picks a `date` or a `time`, by `mode`, with the platform's picker. While `value` is null the
 * picker opens on `initialValue`.
 */
export function DateTimeInput({
  label,
  mode = 'date',
  value,
  initialValue,
  onChange,
  isClearable,
  ...boxProps
}) {
  const { datePicker } = usePlatform();
  const { formatDate } = useTranslation();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDate = mode === 'date';
  const pickerValue = value ?? initialValue ?? (isDate ? today : DEFAULT_TIME);

  function openPicker() {
    Keyboard.dismiss();
    if (datePicker.openDialog) datePicker.openDialog({ mode, value: pickerValue, onChange });
    else setIsSheetOpen(true);
  }

  function confirmValue(newValue) {
    setIsSheetOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <PickerBox
        label={label}
        text={value && isDate ? formatDate(value) : value}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        onPress={openPicker}
        onClear={isClearable && value ? () => onChange(null) : undefined}
        {...boxProps}
      />
      {isSheetOpen && (
        <Sheet title={label} isDraggable={false} onClose={() => setIsSheetOpen(false)}>
          <InlinePickerPanel
            label={label}
            mode={mode}
            initialValue={pickerValue}
            onConfirm={confirmValue}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
