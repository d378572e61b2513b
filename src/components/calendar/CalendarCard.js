import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHolidayLookup } from '../../hooks/holidays';
import { useSessionLookup } from '../../hooks/sessions';
import { useTranslation } from '../../hooks/translation';
import { HEIGHTS } from '../../theme/metrics';
import { isDateInRange, WEEKDAYS } from '../../utils/dates';
import { getCalendarRange } from '../../utils/periods';
import { capitalizeText } from '../../utils/text';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MonthGrid, WeekGrid } from './CalendarGrid';
import { WeekdayName } from './DayButton';
import { WeekColumns } from './WeekColumns';

const MIN_GRID_WIDTH = WEEKDAYS.length * HEIGHTS.touchTarget;

// WeekGrid also mounts the weeks on either side, which focus and screen readers must skip.
const OFF_SCREEN_PROPS = { 'aria-hidden': true, tabIndex: -1 };

function ArrowButton({ icon, ...props }) {
  return (
    <Touchable style={styles.arrow} {...props}>
      <Icon name={icon} />
    </Touchable>
  );
}

/** The month or the week, by `mode`, that holds `selectedDate`. */
export function CalendarCard({ mode, today, selectedDate, onSelectDate }) {
  const { t, formatDate, formatDateRange } = useTranslation();
  const range = getCalendarRange(mode, selectedDate);
  const getSessions = useSessionLookup(range);
  const getHoliday = useHolidayLookup();
  // WeekGrid only has pages for 50 weeks around its first date, so each jump remounts it.
  const [jumpCount, setJumpCount] = useState(0);
  const isMonth = mode === 'month';
  const title = isMonth
    ? capitalizeText(formatDate(selectedDate, 'month'))
    : formatDateRange(range);

  function jumpToDate(date) {
    setJumpCount(jumpCount + 1);
    onSelectDate(date);
  }

  function addPeriods(count) {
    const newRange = getCalendarRange(mode, selectedDate, count);
    jumpToDate(isDateInRange(today, newRange) ? today : newRange.startDate);
  }

  const getDayProps = (date) => ({
    date,
    sessions: getSessions(date),
    holiday: getHoliday(date),
    isSelected: date === selectedDate,
    isToday: date === today,
    role: 'radio',
    'aria-checked': date === selectedDate,
    onPress: () => onSelectDate(date),
    ...(!isDateInRange(date, range) && OFF_SCREEN_PROPS),
  });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="heading" role="heading" aria-live="polite" style={styles.flexible}>
          {title}
        </Text>
        <ArrowButton
          icon="chevron-back"
          label={t(`calendar.previous.${mode}`)}
          onPress={() => addPeriods(-1)}
        />
        <ArrowButton
          icon="chevron-forward"
          label={t(`calendar.next.${mode}`)}
          onPress={() => addPeriods(1)}
        />
      </View>
      <View style={styles.grid}>
        <View aria-hidden style={styles.weekdays}>
          {WEEKDAYS.map((weekday) => (
            <WeekdayName key={weekday} weekday={weekday} style={styles.flexible} />
          ))}
        </View>
        <View role="radiogroup" aria-label={title}>
          {isMonth ? (
            <MonthGrid
              startDate={range.startDate}
              getDayProps={getDayProps}
              onAddMonths={addPeriods}
            />
          ) : (
            <WeekGrid
              key={jumpCount}
              date={selectedDate}
              getDayProps={getDayProps}
              onSelectDate={onSelectDate}
            />
          )}
        </View>
        {!isMonth && <WeekColumns week={range} getSessions={getSessions} />}
      </View>
      {!isDateInRange(today, range) && (
        <Button
          variant="link"
          label={t('calendar.backToToday')}
          onPress={() => jumpToDate(today)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones the card extends into the margin, so that seven full targets fit.
  card: {
    alignSelf: 'center',
    width: '100%',
    minWidth: MIN_GRID_WIDTH + 2,
    gap: 0,
    paddingHorizontal: 0,
    paddingTop: 4,
    paddingBottom: 8,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, paddingRight: 4 },
  arrow: { alignItems: 'center', justifyContent: 'center' },
  grid: { alignSelf: 'center', width: '97%', minWidth: MIN_GRID_WIDTH },
  weekdays: { flexDirection: 'row', paddingVertical: 4 },
  flexible: { flex: 1 },
});
