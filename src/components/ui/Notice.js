import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/theme';
import { RADII } from '../../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

export function Notice({ message, icon = 'information-circle', accent = 'blue' }) {
  const { background, border } = useTheme().accents[accent];
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: background, borderColor: border }]}
    >
      <Icon name={icon} size={18} colour={accent} />
      <Text variant="caption" colour={accent} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 8,
    padding: 12,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  message: { flex: 1 },
});
