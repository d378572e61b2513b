import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/theme';
import { RADII } from '../../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, icon, accent = 'slate', style, ...props }) {
  const { background, border } = useTheme().accents[accent];
  return (
    <View
      style={[styles.badge, { backgroundColor: background, borderColor: border }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={13} colour={accent} />}
      <Text variant="label" colour={accent} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.badge,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
