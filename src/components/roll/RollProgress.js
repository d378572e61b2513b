import { StyleSheet, View } from 'react-native';
import { MARKED_STATUSES } from '../../config/attendance';
import { useCountsByStatus } from '../../hooks/marks';
import { useLayout } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { STATUS_APPEARANCE } from '../../theme/statusAppearance';
import { calculateAttendanceRate } from '../../utils/attendanceRate';
import { Badge } from '../ui/Badge';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

function StatusCount({ status, count }) {
  const { t } = useTranslation();
  const { accent, icon } = STATUS_APPEARANCE[status];
  return (
    <Badge
      accessible
      role="group"
      aria-label={`${t(`common.status.${status}`)}, ${count}`}
      accent={accent}
      icon={icon}
      label={count}
      style={styles.badge}
    />
  );
}

export function RollProgress({ sessionKey, memberCount }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const countsByStatus = useCountsByStatus(sessionKey);
  const { attendedCount } = calculateAttendanceRate(countsByStatus);
  const segments = MARKED_STATUSES.map((status) => ({
    accent: STATUS_APPEARANCE[status].accent,
    value: countsByStatus[status] ?? 0,
  }));
  const remainder = countsByStatus.unmarked
    ? t('roll.toMark', { count: countsByStatus.unmarked })
    : t('common.memberCount', { count: memberCount });

  return (
    <View style={styles.container}>
      <ProgressBar label={t('roll.progress')} segments={segments} total={memberCount} />
      <View style={styles.counts}>
        <Text
          variant="caption"
          colour="secondary"
          numberOfLines={isNarrow ? 2 : 1}
          style={styles.summary}
        >
          <Text variant="link">{t('roll.attended', { count: attendedCount })}</Text>
          {isNarrow ? '\n' : ' · '}
          {remainder}
        </Text>
        <View style={styles.badges}>
          {MARKED_STATUSES.filter((status) => countsByStatus[status] > 0).map((status) => (
            <StatusCount key={status} status={status} count={countsByStatus[status]} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  // The height is fixed, so that rows never move under the finger as counts appear.
  counts: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 24 },
  summary: { flex: 1 },
  badges: { flexDirection: 'row', gap: 3 },
  badge: { gap: 2, paddingHorizontal: 5 },
});
