import { View } from 'react-native';
import { useSessions } from '../../hooks/sessions';
import { createStyleHook, useTheme } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { RADII } from '../../theme/metrics';
import { groupBy } from '../../utils/collections';
import { getWeekday, getWeekRange, listDates } from '../../utils/dates';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_DOT_COUNT = 4;
// Seven columns share the screen's width, which limits how far their text can grow.
const MAX_FONT_SCALE = 1.3;

function DayButton({ date, sessions, isSelected, isToday, onPress }) {
  const styles = useStyles();
  const { accents, colours } = useTheme();
  const { t, formatDate, formatWeekday } = useTranslation();
  const highlightColour = (isSelected && 'onFill') || (isToday && 'link');
  return (
    <Touchable
      role="tab"
      label={`${formatDate(date, 'dayLong')}, ${t('today.sessionCount', { count: sessions.length })}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text
        variant="label"
        weight="regular"
        colour={highlightColour || 'secondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatWeekday(getWeekday(date), 'weekdayShort')}
      </Text>
      <Text
        variant="heading"
        weight="semibold"
        colour={highlightColour || 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(date, 'dayOfMonth')}
      </Text>
      <View style={styles.dots}>
        {sessions.slice(0, MAX_DOT_COUNT).map(({ key, colour }) => (
          <View
            key={key}
            style={[
              styles.dot,
              { backgroundColor: isSelected ? colours.onFill : accents[colour].edge },
            ]}
          />
        ))}
      </View>
    </Touchable>
  );
}

/** The current week, with one dot for each session in its activity's colour. */
export function DateStrip({ today, selectedDate, onSelectDate }) {
  const styles = useStyles();
  const week = getWeekRange(today);
  const { data: sessions = [] } = useSessions(week);
  const sessionsByDate = groupBy(
    sessions.filter((session) => session.status !== 'cancelled'),
    (session) => session.date,
  );
  return (
    <View role="tablist" style={styles.strip}>
      {listDates(week).map((date) => (
        <DayButton
          key={date}
          date={date}
          sessions={sessionsByDate.get(date) ?? []}
          isSelected={date === selectedDate}
          isToday={date === today}
          onPress={() => onSelectDate(date)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colours }) => ({
  // Wider than the margin, so that seven 44-point targets fit in 320 points.
  strip: { flexDirection: 'row', justifyContent: 'space-around', marginHorizontal: -10 },
  day: {
    flex: 1,
    maxWidth: 52,
    alignItems: 'center',
    paddingVertical: 7,
    borderRadius: RADII.control,
  },
  selectedDay: { backgroundColor: colours.primary },
  dots: { flexDirection: 'row', gap: 2, height: 5, marginTop: 2 },
  dot: { width: 5, height: 5, borderRadius: RADII.pill },
}));
