import { router, useLocalSearchParams } from 'expo-router';
import { FirstClassPrompt } from '../../src/components/classes/FirstClassPrompt';
import { getDefaultTimeAndLocation } from '../../src/components/classes/SlotFields';
import { OneOffSessionForm } from '../../src/components/sessions/OneOffSessionForm';
import { Header } from '../../src/components/ui/Header';
import { QueryScreen } from '../../src/components/ui/QueryState';
import { Screen } from '../../src/components/ui/Screen';
import { useActivityChoices } from '../../src/hooks/activities';
import { useToday } from '../../src/hooks/clock';
import { useSuccessToast } from '../../src/hooks/feedback';
import { useCreateOneOffSession } from '../../src/hooks/sessions';
import { useTranslation } from '../../src/hooks/translation';
import { timetableDateSchema } from '../../src/services/schemas/classes';

/** The optional parameters `activityId` and `date` fill the form. */
export default function NewSessionRoute() {
  const { activityId, date } = useLocalSearchParams();
  const { t } = useTranslation();
  const today = useToday();
  const activitiesQuery = useActivityChoices();
  const createSession = useCreateOneOffSession();
  const showSuccess = useSuccessToast();
  const title = t('calendar.oneOff.new');

  function showInCalendar(session) {
    showSuccess('calendar.oneOff.saved');
    router.dismissTo({ pathname: '/calendar', params: { date: session.date } });
  }

  function renderForm(activities) {
    const activity = activities.find(({ id }) => id === activityId) ?? activities[0];
    if (!activity) {
      return (
        <Screen header={<Header isModal title={title} />}>
          <FirstClassPrompt message={t('calendar.oneOff.needsActivity')} />
        </Screen>
      );
    }
    return (
      <OneOffSessionForm
        title={title}
        activities={activities}
        defaultValues={{
          activityId: activity.id,
          date: timetableDateSchema.catch(today).parse(date),
          ...getDefaultTimeAndLocation(),
          memberIds: null,
        }}
        onSave={createSession}
        onSaved={showInCalendar}
      />
    );
  }

  return <QueryScreen query={activitiesQuery}>{renderForm}</QueryScreen>;
}
