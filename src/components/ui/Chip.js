import { ScrollView, View } from 'react-native';
import { createStyleHook } from '../../hooks/theme';
import { RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pill that toggles or, with `hasMenu`, opens a choice. */
export function Chip({ label, isSelected = false, hasMenu, ...props }) {
  const styles = useStyles();
  const colour = isSelected ? 'blue' : 'secondary';
  const toggleProps = hasMenu ? {} : { role: 'checkbox', 'aria-checked': isSelected };
  return (
    <Touchable label={label} style={styles.target} {...toggleProps} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text
          variant="caption"
          weight="semibold"
          colour={colour}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={14} colour={colour} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the screen's edges. */
export function ChipRow({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colours, accents }) => ({
  target: { justifyContent: 'center', maxWidth: 256 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 36,
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  selected: { borderColor: colours.primary, backgroundColor: accents.blue.background },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: { gap: 6, paddingHorizontal: SCREEN_MARGIN },
}));
