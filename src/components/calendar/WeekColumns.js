import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useLayout, useTheme } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { RADII } from '../../theme/metrics';
import { ROLL_STATUS_APPEARANCE } from '../../theme/statusAppearance';
import { listDates } from '../../utils/dates';
import { createEdgeStyle } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DAY_MAX_FONT_SCALE } from './DayButton';

function SessionBlock({ session }) {
  const { key, activityName, date, startTime, location, rollStatus } = session;
  const { t, formatDate, formatTimeRange } = useTranslation();
  const { hasRail: isWide } = useLayout();
  const accent = rollStatus === 'cancelled' ? 'slate' : session.colour;
  const { edge, tint } = useTheme().accents[accent];
  const { icon } = ROLL_STATUS_APPEARANCE[rollStatus];
  const status = t(`common.rollStatus.${rollStatus}`);
  const textProps = {
    variant: 'label',
    colour: accent,
    align: 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: DAY_MAX_FONT_SCALE,
    style: [styles.text, !isWide && styles.narrowText],
  };
  // A single long word is truncated rather than broken across two lines.
  const nameLineCount = /[\s-]/.test(activityName) ? 2 : 1;
  return (
    <Touchable
      label={[activityName, formatDate(date, 'dayLong'), startTime, status].join(', ')}
      onPress={() => router.navigate(`/roll/${key}`)}
      style={styles.target}
    >
      <View style={[styles.block, createEdgeStyle('top', edge), { backgroundColor: tint }]}>
        <Text {...textProps}>{isWide ? formatTimeRange(session) : startTime}</Text>
        <Text {...textProps} weight="regular" numberOfLines={nameLineCount}>
          {activityName}
        </Text>
        {isWide && location !== null && (
          <Text {...textProps} weight="regular">
            {location}
          </Text>
        )}
        {icon && <Icon name={icon} size={13} colour={accent} />}
      </View>
    </Touchable>
  );
}

/** The timetable of `week`: under each day, its sessions in time order. */
export function WeekColumns({ week, getSessions }) {
  return (
    <View style={styles.columns}>
      {listDates(week).map((date) => (
        <View key={date} style={styles.column}>
          {getSessions(date).map((session) => (
            <SessionBlock key={session.key} session={session} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  target: { padding: 2 },
  block: { alignItems: 'center', minHeight: 74, paddingVertical: 4, borderRadius: RADII.badge },
  text: { maxWidth: '100%' },
  narrowText: { fontSize: 11, letterSpacing: -0.3 },
});
