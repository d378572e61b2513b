import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/translation';
import { calculateAttendanceRate } from '../../utils/attendanceRate';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { StatusTiles } from './StatusTiles';
import { Trend } from './Trend';

export function RateCard({ breakdown: { rollCount, countsByStatus, trend } }) {
  const { t, formatPercentage } = useTranslation();
  const rate = calculateAttendanceRate(countsByStatus);
  const rateText = formatPercentage(rate.percentage);
  return (
    <Card>
      <View style={styles.summary}>
        <View accessible role="group" aria-label={`${t('stats.rate')}, ${rateText}`}>
          <Text variant="caption" weight="semibold" colour="secondary">
            {t('stats.rate')}
          </Text>
          <Text variant="figure">{rateText}</Text>
        </View>
        <View style={styles.counts}>
          <Text variant="caption" weight="semibold">
            {t('stats.rollsTaken', { count: rollCount })}
          </Text>
          <Text variant="caption" colour="secondary">
            {t('stats.attendedOfExpected', rate)}
          </Text>
        </View>
      </View>
      {trend.points.length > 1 && <Trend trend={trend} />}
      <StatusTiles countsByStatus={countsByStatus} />
      {countsByStatus.unmarked > 0 && (
        <Text variant="caption" colour="secondary">
          {t('stats.unmarkedNote', { count: countsByStatus.unmarked })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  counts: { alignItems: 'flex-end', paddingBottom: 4 },
});
