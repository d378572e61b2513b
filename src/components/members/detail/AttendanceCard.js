import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../hooks/translation';
import { calculateAttendanceRate } from '../../../utils/attendanceRate';
import { StatusTiles } from '../../stats/StatusTiles';
import { Card } from '../../ui/Card';
import { QueryState } from '../../ui/QueryState';
import { Text } from '../../ui/Text';

export function AttendanceCard({ countsQuery }) {
  const { t, formatPercentage } = useTranslation();

  function renderCounts(countsByStatus) {
    const { attendedCount, expectedCount, percentage } = calculateAttendanceRate(countsByStatus);
    return (
      <Card>
        <View>
          <Text variant="caption" weight="semibold" colour="secondary">
            {t('stats.rate')}
          </Text>
          <View style={styles.figureRow}>
            <Text variant="figure">{formatPercentage(percentage)}</Text>
            <Text variant="caption" colour="secondary">
              {expectedCount === 0
                ? t('members.rate.none')
                : t('members.rate.summary', { attendedCount, count: expectedCount })}
            </Text>
          </View>
        </View>
        <StatusTiles countsByStatus={countsByStatus} />
      </Card>
    );
  }

  return <QueryState query={countsQuery}>{renderCounts}</QueryState>;
}

const styles = StyleSheet.create({
  figureRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
