import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SELECTABLE_COLOURS } from '../../config/colours';
import { useTheme } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { HEIGHTS, RADII } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Field } from './Field';

// Two groups of four wrap evenly where eight targets do not fit on one line.
const COLOUR_GROUPS = [SELECTABLE_COLOURS.slice(0, 4), SELECTABLE_COLOURS.slice(4)];

/** The accent field `name` of the surrounding form. */
export function ColourField({ name, label }) {
  const { t } = useTranslation();
  const { accents } = useTheme();
  const { field } = useController({ name });
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.groups}>
        {COLOUR_GROUPS.map((colours) => (
          <View key={colours[0]} style={styles.group}>
            {colours.map((colour) => (
              <Touchable
                key={colour}
                role="radio"
                label={t(`common.colours.${colour}`)}
                aria-checked={colour === field.value}
                onPress={() => field.onChange(colour)}
                style={[styles.swatch, { backgroundColor: accents[colour].fill }]}
              >
                {colour === field.value && (
                  <Icon name="checkmark-circle" size={24} colour="onFill" />
                )}
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  group: { flexGrow: 1, flexDirection: 'row', gap: 6 },
  swatch: {
    flexGrow: 1,
    width: HEIGHTS.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
});
