import { router } from 'expo-router';
import { useBackupReminder } from '../../hooks/backupReminder';
import { useOverdueSessions, useSessionListFormatter } from '../../hooks/sessions';
import { useTranslation } from '../../hooks/translation';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

const MAX_LISTED_SESSION_COUNT = 3;

function OverdueRow({ sessions }) {
  const { t } = useTranslation();
  const formatSessionList = useSessionListFormatter();
  const hasStartedRoll = sessions.some((session) => session.rollStatus === 'inProgress');
  const titleKey = hasStartedRoll ? 'today.overdue.notFinished' : 'today.overdue.notTaken';
  return (
    <ListRow
      icon="alert-circle"
      accent="amber"
      title={t(titleKey, { count: sessions.length })}
      subtitle={formatSessionList(sessions, MAX_LISTED_SESSION_COUNT)}
      onPress={() => router.navigate('/overdue')}
    />
  );
}

/** The "Needs a look" section: overdue rolls and the backup reminder, if there are any. */
export function Reminders({ today }) {
  const { t } = useTranslation();
  const { data: sessions = [] } = useOverdueSessions(today);
  const backupReminder = useBackupReminder();
  if (sessions.length === 0 && !backupReminder) return null;
  return (
    <Section title={t('today.reminders')}>
      <RowGroup>
        {sessions.length > 0 && <OverdueRow sessions={sessions} />}
        {backupReminder && (
          <ListRow
            icon="shield-checkmark"
            accent="slate"
            {...backupReminder}
            onPress={() => router.navigate('/settings/backup')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
