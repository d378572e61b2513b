import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { parseDate, toDateString, toTimeString } from '../utils/dates';

// Times sit on a fixed day that has no clock change.
const CONVERTERS = {
  date: { parse: parseDate, format: toDateString },
  time: {
    parse: (time) => new Date(2001, 0, 15, ...time.split(':').map(Number)),
    format: toTimeString,
  },
};

function InlinePicker({ mode, value, onChange, label, language, isDark }) {
  return (
    <DateTimePicker
      aria-label={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={language}
      themeVariant={isDark ? 'dark' : 'light'}
      value={CONVERTERS[mode].parse(value)}
      onValueChange={(_event, instant) => onChange(CONVERTERS[mode].format(instant))}
    />
  );
}

function openDialog({ mode, value, onChange }) {
  DateTimePickerAndroid.open({
    mode,
    is24Hour: true,
    value: CONVERTERS[mode].parse(value),
    onValueChange: (_event, instant) => onChange(CONVERTERS[mode].format(instant)),
  });
}

/**
 * Either `openDialog`, where the system has its own dialog, or an `InlinePicker` for the app to show
 * in a sheet. `mode` is date or time, and values are `YYYY-MM-DD` or `HH:mm` strings.
 */
export const datePicker = Platform.OS === 'android' ? { openDialog } : { InlinePicker };
