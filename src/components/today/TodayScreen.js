import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useToday } from '../../hooks/clock';
import { useHasSavedMarks } from '../../hooks/marks';
import { useDaySessions } from '../../hooks/sessions';
import { useTranslation } from '../../hooks/translation';
import { capitalizeText } from '../../utils/text';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { DateStrip } from './DateStrip';
import { DaySessions } from './DaySessions';
import { EmptyDay } from './EmptyDay';
import { Reminders } from './Reminders';

function DayScreen({ today, selectedKey, onOpenSession }) {
  const { t, formatDate } = useTranslation();
  const [date, setDate] = useState(today);
  const sessionsQuery = useDaySessions(date);
  const isToday = date === today;
  const openCalendar = () => router.navigate({ pathname: '/calendar', params: { date } });

  // Marks reload nothing, so the badge beside an open roll is refreshed when its first mark lands.
  const hasMarks = useHasSavedMarks(selectedKey);
  const { refetch } = sessionsQuery;
  useEffect(() => {
    if (selectedKey) refetch();
  }, [selectedKey, hasMarks, refetch]);

  const header = (
    <Header
      icon="today"
      accent="green"
      title={isToday ? t('common.tabs.today') : capitalizeText(formatDate(date, 'weekday'))}
      subtitle={capitalizeText(formatDate(date, isToday ? 'dayLong' : 'long'))}
      actions={
        <IconButton icon="calendar-outline" label={t('calendar.title')} onPress={openCalendar} />
      }
    >
      <DateStrip
        today={today}
        selectedDate={date}
        onSelectDate={setDate}
        onOpenCalendar={openCalendar}
      />
    </Header>
  );

  return (
    <Screen header={header}>
      <QueryState query={sessionsQuery}>
        {(sessions) => (
          <>
            {sessions.length === 0 ? (
              <EmptyDay date={date} onOpenCalendar={openCalendar} />
            ) : (
              <DaySessions
                sessions={sessions}
                isToday={isToday}
                selectedKey={selectedKey}
                onOpenSession={onOpenSession}
              />
            )}
            {isToday && <Reminders today={today} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

/** Keyed by the date, so that midnight returns the strip to the new day. */
export function TodayScreen(props) {
  const today = useToday();
  return <DayScreen key={today} today={today} {...props} />;
}
