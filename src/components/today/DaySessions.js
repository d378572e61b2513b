import { useCurrentTime } from '../../hooks/clock';
import { useTranslation } from '../../hooks/translation';
import { SessionCard } from '../sessions/SessionCard';
import { Section } from '../ui/Section';
import { NextSessionCard } from './NextSessionCard';

/** Finds the first unfinished session that has not ended, or else the last unfinished one. */
function findNextSession(sessions, currentTime) {
  const unfinishedSessions = sessions.filter((session) => session.status === 'scheduled');
  return (
    unfinishedSessions.find((session) => session.endTime > currentTime) ?? unfinishedSessions.at(-1)
  );
}

function getNextSectionKey({ startTime, endTime }, currentTime) {
  if (currentTime < startTime) return 'today.upNext';
  return currentTime < endTime ? 'today.now' : 'today.stillToTake';
}

export function DaySessions({ sessions, isToday, selectedKey, onOpenSession }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const nextSession = isToday ? findNextSession(sessions, currentTime) : undefined;
  const otherSessions = sessions.filter((session) => session !== nextSession);
  return (
    <>
      {nextSession && (
        <Section title={t(getNextSectionKey(nextSession, currentTime))}>
          <NextSessionCard
            session={nextSession}
            isSelected={nextSession.key === selectedKey}
            onOpen={() => onOpenSession(nextSession.key)}
          />
        </Section>
      )}
      {otherSessions.length > 0 && (
        <Section title={t(nextSession ? 'today.alsoToday' : 'today.sessions')}>
          {otherSessions.map((session) => (
            <SessionCard
              key={session.key}
              session={session}
              isSelected={session.key === selectedKey}
              onPress={() => onOpenSession(session.key)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
