import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/translation';
import { Button } from './Button';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** The progress of a job from useJob. `fraction` goes from 0 to 1. `onCancel` is optional. */
export function JobProgress({ label, fraction, onCancel }) {
  const { t, formatPercentage } = useTranslation();
  return (
    <Card accent="blue" isTinted>
      <View style={styles.titleRow}>
        <Text weight="semibold" aria-live="polite" style={styles.label}>
          {label}
        </Text>
        <Text weight="semibold" colour="blue" style={styles.percentage}>
          {formatPercentage(Math.round(100 * fraction))}
        </Text>
      </View>
      <ProgressBar label={label} segments={[{ accent: 'blue', value: fraction }]} total={1} />
      {onCancel && (
        <Button variant="secondary" label={t('common.actions.cancel')} onPress={onCancel} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', gap: 12 },
  label: { flex: 1 },
  percentage: { fontVariant: ['tabular-nums'] },
});
