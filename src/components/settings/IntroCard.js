import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { IconSquare } from '../ui/IconSquare';
import { Text } from '../ui/Text';

/** The tinted card that opens a screen and says what it is for. */
export function IntroCard({ icon, accent, title, message, ...cardProps }) {
  return (
    <Card accent={accent} isTinted {...cardProps}>
      <View style={styles.titleRow}>
        <IconSquare icon={icon} accent={accent} size={40} />
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text colour="secondary">{message}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
