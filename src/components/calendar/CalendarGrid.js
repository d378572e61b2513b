import { createContext, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, CalendarProvider, WeekCalendar } from 'react-native-calendars';
import { DayButton } from './DayButton';

const MONDAY = 1;
const WEEK_ROW_HEIGHT = 56;

// The library keeps its first theme, so this one has no colour; DayButton draws them all.
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

// The library memoises its days, so they read their props from this context.
const DayPropsContext = createContext(null);

function GridDay({ date: { dateString } }) {
  const getDayProps = useContext(DayPropsContext);
  return <DayButton {...getDayProps(dateString)} />;
}

const GRID_PROPS = { firstDay: MONDAY, theme: GRID_THEME, dayComponent: GridDay };

/** The month that begins on `startDate`. `getDayProps(date)` returns the props of a DayButton. */
export function MonthGrid({ startDate, getDayProps, onAddMonths }) {
  // The library's header is in English, so it is hidden. It stays mounted to receive the swipes.
  return (
    <DayPropsContext value={getDayProps}>
      <Calendar
        key={startDate}
        {...GRID_PROPS}
        current={startDate}
        hideExtraDays
        hideArrows
        enableSwipeMonths
        onPressArrowLeft={() => onAddMonths(-1)}
        onPressArrowRight={() => onAddMonths(1)}
        headerStyle={styles.hidden}
        style={styles.month}
      />
    </DayPropsContext>
  );
}

/** The week of `date`. A swipe to another week calls `onSelectDate`. */
export function WeekGrid({ date, getDayProps, onSelectDate }) {
  const [width, setWidth] = useState(0);
  // WeekCalendar keeps its first width, so a rotation remounts it.
  return (
    <View style={styles.weekRow} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <DayPropsContext value={getDayProps}>
          <CalendarProvider key={width} date={date} onDateChanged={onSelectDate}>
            <WeekCalendar
              {...GRID_PROPS}
              hideDayNames
              allowShadow={false}
              calendarWidth={width}
              calendarHeight={WEEK_ROW_HEIGHT}
              style={styles.week}
            />
          </CalendarProvider>
        </DayPropsContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  month: { paddingLeft: 0, paddingRight: 0 },
  weekRow: { height: WEEK_ROW_HEIGHT },
  week: { paddingLeft: 0, paddingRight: 0, marginTop: 1, marginBottom: 1 },
});
