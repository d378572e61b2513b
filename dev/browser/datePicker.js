import { useTheme } from '../../src/hooks/theme';
import { HEIGHTS, RADII } from '../../src/theme/metrics';
import { FONT_FAMILIES } from '../../src/theme/typography';

function InlinePicker({ mode, value, onChange, label, isDark }) {
  const { colours } = useTheme();
  const style = {
    boxSizing: 'border-box',
    width: '100%',
    height: HEIGHTS.button,
    padding: '0 12px',
    border: `1px solid ${colours.border}`,
    borderRadius: RADII.field,
    background: colours.surface,
    color: colours.text,
    colorScheme: isDark ? 'dark' : 'light',
    font: `18px ${FONT_FAMILIES.regular}`,
  };
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={style}
    />
  );
}

export const datePicker = { InlinePicker };
