import { router } from 'expo-router';
import { useHolidayLookup } from '../../hooks/holidays';
import { useDaySessions } from '../../hooks/sessions';
import { useTranslation } from '../../hooks/translation';
import { HolidayRow } from '../holidays/HolidayRow';
import { SessionCard } from '../sessions/SessionCard';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

/** The holiday and the sessions of `date`. */
export function DayAgenda({ date, onAddSession }) {
  const { t, formatDate } = useTranslation();
  const sessionsQuery = useDaySessions(date);
  const getHoliday = useHolidayLookup();
  const holiday = getHoliday(date);

  const renderSessions = (sessions) => (
    <>
      {sessions.length === 0 && <Notice accent="slate" message={t('today.empty.title')} />}
      {sessions.map((session) => (
        <SessionCard
          key={session.key}
          session={session}
          onPress={() => router.navigate(`/roll/${session.key}`)}
        />
      ))}
      <Button variant="link" icon="add" label={t('calendar.oneOff.add')} onPress={onAddSession} />
    </>
  );

  return (
    <Section title={formatDate(date, 'dayLong')}>
      {holiday && (
        <RowGroup>
          <HolidayRow holiday={holiday} />
        </RowGroup>
      )}
      <QueryState query={sessionsQuery}>{renderSessions}</QueryState>
    </Section>
  );
}
