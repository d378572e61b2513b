import { StyleSheet, View } from 'react-native';
import { useHolidayLookup } from '../../hooks/holidays';
import { useSessionLookup } from '../../hooks/sessions';
import { useTranslation } from '../../hooks/translation';
import { getWeekRange, listDates } from '../../utils/dates';
import { DayButton } from '../calendar/DayButton';

/** The current week. A tap selects a day, and a tap on the selected day opens the calendar. */
export function DateStrip({ today, selectedDate, onSelectDate, onOpenCalendar }) {
  const { t } = useTranslation();
  const week = getWeekRange(today);
  const getSessions = useSessionLookup(week);
  const getHoliday = useHolidayLookup();
  return (
    <View role="tablist" style={styles.strip}>
      {listDates(week).map((date) => {
        const isSelected = date === selectedDate;
        return (
          <DayButton
            key={date}
            role="tab"
            aria-selected={isSelected}
            accessibilityHint={isSelected ? t('today.opensCalendar') : undefined}
            hasWeekday
            date={date}
            sessions={getSessions(date)}
            holiday={getHoliday(date)}
            isSelected={isSelected}
            isToday={date === today}
            onPress={isSelected ? onOpenCalendar : () => onSelectDate(date)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Wider than the margin, so that seven 44-point targets fit in 320 points.
  strip: { flexDirection: 'row', justifyContent: 'space-around', marginHorizontal: -10 },
});
