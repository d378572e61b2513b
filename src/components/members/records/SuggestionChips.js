import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip';

/** Sets the field `name` of the surrounding form to one of `options`, each `{ value, label }`. */
export function SuggestionChips({ name, options }) {
  const { setValue } = useFormContext();
  const fieldValue = useWatch({ name });
  return (
    <View style={styles.chips}>
      {options.map(({ value, label }) => (
        <Chip
          key={label}
          label={label}
          isSelected={value === fieldValue}
          onPress={() => setValue(name, value, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -4 },
});
