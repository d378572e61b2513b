import { View } from 'react-native';
import { createStyleHook, useLayout } from '../../hooks/theme';
import { RADII } from '../../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A single choice among a few short `options`, each `{ value, label }`, all visible at once. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isNarrow && styles.equalTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="link" colour={isSelected ? 'onFill' : 'secondary'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colours }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  target: { flexGrow: 1, maxWidth: '100%', padding: 3 },
  equalTarget: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.control - 3,
  },
  selectedSegment: { backgroundColor: colours.primary },
}));
