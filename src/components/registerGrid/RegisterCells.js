import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { calculateAttendanceRate } from '../../utils/attendanceRate';
import { formatFullName } from '../../utils/text';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { StatusMark } from './StatusMark';

const openRoll = (session) => router.navigate(`/roll/${session.key}`);

function RateText({ countsByStatus }) {
  const { formatPercentage } = useTranslation();
  return (
    <Text variant="label" colour="secondary">
      {formatPercentage(calculateAttendanceRate(countsByStatus).percentage)}
    </Text>
  );
}

export function CornerCell({ grid }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible style={[styles.name, styles.corner]}>
      <Text variant="label" colour="secondary">
        {t('common.memberCount', { count: grid.members.length })}
      </Text>
      <RateText countsByStatus={grid.countsByStatus} />
    </View>
  );
}

export const NameCell = memo(function NameCell({ member, size }) {
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => router.navigate(`/members/${member.id}`)}
      style={[styles.name, styles.bottomBorder, { height: size }]}
    >
      <View style={styles.line}>
        <Text variant="caption" numberOfLines={1} style={styles.fill}>
          {member.firstName}
        </Text>
        <RateText countsByStatus={member.countsByStatus} />
      </View>
      <Text variant="link" numberOfLines={1}>
        {member.lastName}
      </Text>
    </Touchable>
  );
});

/** Hidden from screen readers, since each StatusCell says its own date. */
export const DateCell = memo(function DateCell({ session, size }) {
  const styles = useStyles();
  const { formatDate } = useTranslation();
  const [day, month] = formatDate(session.date, 'short').split(' ');
  return (
    <View aria-hidden style={[styles.date, styles[session.status], { width: size }]}>
      <Text variant="link" style={session.status === 'cancelled' && styles.strikethrough}>
        {day}
      </Text>
      <Text variant="label" weight="regular" colour="secondary">
        {month}
      </Text>
    </View>
  );
});

function describeCell(t, session, status) {
  if (session.status !== 'done') return t(`common.rollStatus.${session.rollStatus}`);
  return status ? t(`common.status.${status}`) : t('stats.register.notOnRoll');
}

/** `dateLabel` is the session's date, formatted once for the whole column. */
export const StatusCell = memo(function StatusCell({ member, session, dateLabel, size }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const status = member.statusByDate[session.date];
  const labels = [formatFullName(member), dateLabel, describeCell(t, session, status)];
  return (
    <Touchable
      label={labels.join(', ')}
      onPress={() => openRoll(session)}
      style={[
        styles.status,
        styles.bottomBorder,
        styles[session.status],
        { width: size, height: size },
      ]}
    >
      {status && <StatusMark status={status} />}
    </Touchable>
  );
});

const useStyles = createStyleHook(({ colours, accents }) => ({
  name: { justifyContent: 'center', paddingLeft: SCREEN_MARGIN, paddingRight: 8 },
  corner: { flexGrow: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  fill: { flex: 1 },
  date: { alignItems: 'center', paddingVertical: 6 },
  status: { alignItems: 'center', justifyContent: 'center' },
  bottomBorder: { borderBottomWidth: 1, borderColor: colours.border },
  strikethrough: { textDecorationLine: 'line-through' },
  scheduled: { backgroundColor: accents.amber.background },
  cancelled: { backgroundColor: accents.slate.tint },
}));
