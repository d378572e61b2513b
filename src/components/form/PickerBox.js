import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/translation';
import { Icon } from '../ui/Icon';
import { useInputStyles } from '../ui/Input';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Looks like an Input and opens a picker. `onClear` puts a clear button in place of the icon. */
export function PickerBox({ label, text, placeholder, icon, hasError, onPress, onClear }) {
  const inputStyles = useInputStyles();
  const { t } = useTranslation();
  const shownText = text ?? placeholder ?? t('common.notSet');
  const content = (
    <>
      <Text colour={text ? 'text' : 'placeholder'} style={styles.text}>
        {shownText}
      </Text>
      {!onClear && <Icon name={icon} size={18} />}
    </>
  );
  return (
    <View style={[inputStyles.box, styles.box, hasError && inputStyles.invalid]}>
      {onPress ? (
        <Touchable
          label={`${label}, ${shownText}`}
          onPress={onPress}
          style={[styles.value, onClear && styles.valueWithClear]}
        >
          {content}
        </Touchable>
      ) : (
        <View aria-hidden style={styles.value}>
          {content}
        </View>
      )}
      {onClear && (
        <Touchable
          label={t('common.actions.clearField', { label })}
          onPress={onClear}
          style={styles.clearButton}
        >
          <Icon name="close-circle" colour="placeholder" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', paddingHorizontal: 0 },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 12,
    paddingRight: 12,
  },
  valueWithClear: { paddingRight: 0, marginRight: -10 },
  text: { flex: 1 },
  clearButton: { alignItems: 'center', justifyContent: 'center' },
});
