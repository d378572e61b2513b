import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/translation';
import { isOverCapacity } from '../../services/classes/enrolments';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function formatHeadcount(t, { enrolledCount, capacity }) {
  return capacity === null
    ? t('today.enrolled', { count: enrolledCount })
    : `${enrolledCount} / ${capacity}`;
}

function describeRemainingCapacity(t, { enrolledCount, capacity }) {
  if (capacity === null) return t('classes.headcount.unlimited');
  if (enrolledCount === capacity) return t('classes.headcount.full');
  const count = Math.abs(capacity - enrolledCount);
  return t(enrolledCount < capacity ? 'classes.headcount.free' : 'classes.headcount.over', {
    count,
  });
}

/** "enrolled / capacity" over a bar that turns red beyond it. `isDetailed` adds what remains. */
export function HeadcountMeter({ slot, isDetailed }) {
  const { t } = useTranslation();
  const isOver = isOverCapacity(slot);
  return (
    <View style={styles.meter}>
      <View style={[styles.labels, isDetailed && styles.detailedLabels]}>
        <Text
          variant={isDetailed ? 'body' : 'caption'}
          weight="semibold"
          colour={isOver ? 'red' : 'text'}
        >
          {formatHeadcount(t, slot)}
        </Text>
        {isDetailed && (
          <Text variant="caption" colour={isOver ? 'red' : 'secondary'}>
            {describeRemainingCapacity(t, slot)}
          </Text>
        )}
      </View>
      {slot.capacity !== null && (
        <ProgressBar
          label={t('classes.headcount.label')}
          total={slot.capacity}
          isAnimated={Boolean(isDetailed)}
          segments={[{ accent: isOver ? 'red' : slot.colour, value: slot.enrolledCount }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { minWidth: 72, gap: 4 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  detailedLabels: { justifyContent: 'space-between' },
});
