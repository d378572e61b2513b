import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { CalendarCard } from '../src/components/calendar/CalendarCard';
import { DayAgenda } from '../src/components/calendar/DayAgenda';
import { Columns } from '../src/components/ui/Columns';
import { Header } from '../src/components/ui/Header';
import { IconButton } from '../src/components/ui/IconButton';
import { Screen } from '../src/components/ui/Screen';
import { SegmentedControl } from '../src/components/ui/SegmentedControl';
import { useToday } from '../src/hooks/clock';
import { useTranslation } from '../src/hooks/translation';
import { timetableDateSchema } from '../src/services/schemas/classes';

const MODES = ['month', 'week'];

// A wide window shows the day beside the month; the week's columns take the whole width.
const MIN_COLUMN_WIDTH_BY_MODE = { month: 320, week: 560 };

// From iOS 26 a swipe anywhere goes back by default, which is also the swipe to the previous month.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** The selected day is the route's `date` parameter, so that other screens can open any day. */
export default function CalendarRoute() {
  const { t } = useTranslation();
  const today = useToday();
  const date = timetableDateSchema.catch(today).parse(useLocalSearchParams().date);
  const [mode, setMode] = useState('month');
  const openSessionForm = () => router.navigate({ pathname: '/sessions/new', params: { date } });

  const header = (
    <Header
      title={t('calendar.title')}
      actions={
        <IconButton
          isPrimary
          icon="add"
          label={t('calendar.oneOff.new')}
          onPress={openSessionForm}
        />
      }
    >
      <SegmentedControl
        label={t('calendar.modes.label')}
        options={MODES.map((value) => ({ value, label: t(`calendar.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
    </Header>
  );

  return (
    <Screen header={header}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <Columns minWidth={MIN_COLUMN_WIDTH_BY_MODE[mode]} gap={16}>
        <CalendarCard
          mode={mode}
          today={today}
          selectedDate={date}
          onSelectDate={(newDate) => router.setParams({ date: newDate })}
        />
        <DayAgenda date={date} onAddSession={openSessionForm} />
      </Columns>
    </Screen>
  );
}
