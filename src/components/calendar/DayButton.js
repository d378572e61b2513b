import { View } from 'react-native';
import { createStyleHook, useTheme } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { RADII } from '../../theme/metrics';
import { getWeekday } from '../../utils/dates';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_DOT_COUNT = 4;

/** Seven columns share the screen's width, which limits how far their text can grow. */
export const DAY_MAX_FONT_SCALE = 1.3;

export function WeekdayName({ weekday, colour = 'secondary', style }) {
  const { formatWeekday } = useTranslation();
  return (
    <Text
      variant="label"
      weight="regular"
      align="center"
      colour={colour}
      maxFontSizeMultiplier={DAY_MAX_FONT_SCALE}
      style={style}
    >
      {formatWeekday(weekday, 'weekdayShort')}
    </Text>
  );
}

function SessionDot({ session, isOnFill }) {
  const styles = useStyles();
  const { accents, colours } = useTheme();
  const colour = isOnFill ? colours.onFill : accents[session.colour].edge;
  const fill = session.status !== 'cancelled' && { backgroundColor: colour };
  return <View style={[styles.dot, { borderColor: colour }, fill]} />;
}

/** A day with one dot per session in its activity's colour. A cancelled session's dot is hollow. */
export function DayButton({ date, sessions, holiday, isSelected, isToday, hasWeekday, ...props }) {
  const styles = useStyles();
  const { t, formatDate } = useTranslation();
  const highlightColour = (isSelected && 'onFill') || (isToday && 'link') || (holiday && 'amber');
  const count = sessions.filter((session) => session.status !== 'cancelled').length;
  const labelParts = [
    formatDate(date, 'dayLong'),
    holiday?.name,
    t('today.sessionCount', { count }),
  ];
  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      style={[styles.day, holiday && styles.holiday, isSelected && styles.selectedDay]}
      {...props}
    >
      {hasWeekday && <WeekdayName weekday={getWeekday(date)} colour={highlightColour} />}
      <Text
        variant="heading"
        weight="semibold"
        colour={highlightColour}
        maxFontSizeMultiplier={DAY_MAX_FONT_SCALE}
      >
        {formatDate(date, 'dayOfMonth')}
      </Text>
      <View style={styles.dots}>
        {sessions.slice(0, MAX_DOT_COUNT).map((session) => (
          <SessionDot key={session.key} session={session} isOnFill={isSelected} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colours, accents }) => ({
  day: {
    width: '95%',
    maxWidth: 52,
    flexShrink: 1,
    alignItems: 'center',
    paddingVertical: 7,
    borderRadius: RADII.control,
  },
  holiday: { backgroundColor: accents.amber.background },
  selectedDay: { backgroundColor: colours.primary },
  dots: { flexDirection: 'row', gap: 2, height: 6, marginTop: 2 },
  dot: { width: 6, height: 6, borderRadius: RADII.pill, borderWidth: 1 },
}));
