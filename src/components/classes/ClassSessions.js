import { router } from 'expo-router';
import { useClassSessions } from '../../hooks/classes';
import { useTranslation } from '../../hooks/translation';
import { capitalizeText } from '../../utils/text';
import { SessionCard } from '../sessions/SessionCard';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { Section } from '../ui/Section';

function SessionSection({ sessions, emptyMessage, ...sectionProps }) {
  const { formatDate } = useTranslation();
  return (
    <Section {...sectionProps}>
      {sessions.length === 0 && <Notice accent="slate" message={emptyMessage} />}
      {sessions.map((session) => (
        <SessionCard
          key={session.key}
          session={session}
          title={capitalizeText(formatDate(session.date, 'dayShort'))}
          onPress={() => router.navigate(`/roll/${session.key}`)}
        />
      ))}
    </Section>
  );
}

export function ClassSessions({ slotId }) {
  const { t } = useTranslation();
  const sessionsQuery = useClassSessions(slotId);
  return (
    <QueryState query={sessionsQuery}>
      {({ nextSessions, recentSessions }) => (
        <>
          <SessionSection
            title={t('classes.sessions.next')}
            sessions={nextSessions}
            emptyMessage={t('classes.sessions.noNext')}
          />
          <SessionSection
            title={t('classes.sessions.recent')}
            sessions={recentSessions}
            emptyMessage={t('classes.sessions.noRecent')}
          />
        </>
      )}
    </QueryState>
  );
}
