import { useLocalSearchParams } from 'expo-router';
import { OneOffSessionForm } from '../../src/components/sessions/OneOffSessionForm';
import { QueryScreen } from '../../src/components/ui/QueryState';
import { useActivityChoices } from '../../src/hooks/activities';
import { useCloseWithToast } from '../../src/hooks/closeWithToast';
import { useOneOffSession, useUpdateOneOffSession } from '../../src/hooks/sessions';
import { useTranslation } from '../../src/hooks/translation';

/** A kept roll's activity may have been deleted, and must still be among the choices. */
function includeSessionActivity(activities, { activityId, activityName }) {
  const isListed = activities.some(({ id }) => id === activityId);
  return isListed ? activities : [{ id: activityId, name: activityName }, ...activities];
}

export default function EditSessionRoute() {
  const { sessionKey } = useLocalSearchParams();
  const { t } = useTranslation();
  const sessionQuery = useOneOffSession(sessionKey);
  const { data: activities = [] } = useActivityChoices();
  const updateSession = useUpdateOneOffSession();
  const closeWithToast = useCloseWithToast('calendar.oneOff.saved');
  return (
    <QueryScreen query={sessionQuery}>
      {(session) => (
        <OneOffSessionForm
          title={t('calendar.oneOff.edit')}
          activities={includeSessionActivity(activities, session)}
          defaultValues={session}
          markedMemberIds={session.markedMemberIds}
          onSave={(values) => updateSession({ sessionKey, ...values })}
          onSaved={closeWithToast}
        />
      )}
    </QueryScreen>
  );
}
