import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';

/** A labelled block of a screen. `action` holds the props of a link Button beside the label. */
export function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <View style={[styles.header, action && styles.headerWithAction]}>
        <Text variant="label" colour="secondary" role="heading" style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="link" style={styles.action} {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  // The link keeps its 44-point target without making the label taller.
  headerWithAction: { marginVertical: -10 },
  action: { alignItems: 'flex-end' },
  title: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.4 },
});
