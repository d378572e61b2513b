import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { IconSquare } from '../ui/IconSquare';
import { Text } from '../ui/Text';

/** An icon square, a title and a paragraph. Tinted, it opens a screen and says what that is for. */
export function InfoCard({ icon, accent, title, message, isTinted = true, ...cardProps }) {
  // A page of plain cards has no control, so a keyboard scrolls it by focusing them.
  const tabIndex = isTinted ? undefined : 0;
  return (
    <Card
      accent={isTinted ? accent : undefined}
      isTinted={isTinted}
      tabIndex={tabIndex}
      {...cardProps}
    >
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
