import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/translation';
import { calculateAttendanceRate } from '../../utils/attendanceRate';
import { joinDetails } from '../../utils/text';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { RollStatusBadge } from './RollStatusBadge';

function describeHeadcount(t, { rollStatus, memberCount, countsByStatus }) {
  if (rollStatus !== 'done') return t('today.enrolled', { count: memberCount });
  const { attendedCount } = calculateAttendanceRate(countsByStatus);
  return t('today.attended', { count: attendedCount, total: memberCount });
}

/** `session` is a summary from listSessionSummaries. `title` replaces the activity's name. */
export function SessionCard({ session, title, isSelected, onPress }) {
  const { t } = useTranslation();
  const times = (
    <View>
      <Text weight="semibold" style={styles.time}>
        {session.startTime}
      </Text>
      <Text variant="caption" colour="secondary" style={styles.time}>
        {session.endTime}
      </Text>
    </View>
  );
  return (
    <Card
      accent={session.colour}
      edgeSide="left"
      isTinted={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <ListRow
        leading={times}
        title={title ?? session.activityName}
        titleWeight="semibold"
        subtitle={joinDetails(
          session.slotId === null && t('calendar.oneOff.label'),
          session.location,
          describeHeadcount(t, session),
        )}
        trailing={<RollStatusBadge rollStatus={session.rollStatus} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 6 },
  time: { fontVariant: ['tabular-nums'] },
});
