import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/translation';
import { REASON_MAX_LENGTH } from '../../services/sessions/rolls';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Input } from '../ui/Input';

const SUGGESTED_REASONS = ['sick', 'injured', 'family', 'schoolTrip'];

/** The reason for a mark, with the usual ones a tap away. For use inside a Sheet. */
export function ReasonField({ value, onChange }) {
  const { t } = useTranslation();
  const suggestions = SUGGESTED_REASONS.map((name) => t(`roll.reasons.${name}`));
  return (
    <View style={styles.field}>
      <Input
        component={BottomSheetTextInput}
        label={t('roll.reason')}
        placeholder={t('roll.reason')}
        value={value}
        onChangeText={onChange}
        maxLength={REASON_MAX_LENGTH}
        enterKeyHint="done"
      />
      <ChipGroup>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={value === suggestion}
            onPress={() => onChange(value === suggestion ? '' : suggestion)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, marginBottom: -4 },
});
