import { View } from 'react-native';
import { createStyleHook } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { RADII } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const DIGIT_ROWS = ['123', '456', '789'];
const MAX_FONT_SCALE = 1.4;

/** Edits the digit string `value`. With `onScanBiometrics` it has a fingerprint key. */
export function Keypad({ value, maxLength, isLarge, isDisabled, onChange, onScanBiometrics }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const rowStyle = [styles.row, isLarge && styles.largeRow];

  function appendDigit(digit) {
    if (value.length < maxLength) onChange(value + digit);
  }

  const renderDigitKey = (digit) => (
    <Touchable
      key={digit}
      isDisabled={isDisabled}
      onPress={() => appendDigit(digit)}
      style={[styles.key, styles.digitKey]}
    >
      <Text variant="display" weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {digit}
      </Text>
    </Touchable>
  );

  const renderIconKey = (icon, labelKey, onPress) => (
    <Touchable label={t(labelKey)} isDisabled={isDisabled} onPress={onPress} style={styles.key}>
      <Icon name={icon} size={28} />
    </Touchable>
  );

  return (
    <View style={isLarge ? styles.largeKeypad : styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={rowStyle}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        {onScanBiometrics ? (
          renderIconKey('finger-print', 'lock.keypad.biometrics', onScanBiometrics)
        ) : (
          <View style={styles.key} />
        )}
        {renderDigitKey('0')}
        {renderIconKey('backspace-outline', 'lock.keypad.delete', () =>
          onChange(value.slice(0, -1)),
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colours }) => ({
  keypad: { gap: 8 },
  largeKeypad: { gap: 14 },
  row: { flexDirection: 'row', height: 56, gap: 8 },
  largeRow: { height: 72, gap: 14 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colours.surface,
  },
  digitKey: { borderColor: colours.border, backgroundColor: colours.background },
}));
