import { ActivityListScreen } from '../../src/components/classes/ActivityListScreen';
import { ClassScreen } from '../../src/components/classes/ClassScreen';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { SplitView } from '../../src/components/ui/SplitView';
import { useActivities } from '../../src/hooks/activities';
import { useDetailSelection } from '../../src/hooks/detailSelection';
import { useTranslation } from '../../src/hooks/translation';

export default function ClassesRoute() {
  const { t } = useTranslation();
  const activitiesQuery = useActivities();
  const { selectedId, openDetail, closeDetail } = useDetailSelection('/classes');
  // The selected class disappears when its activity is deleted from the list.
  const hasSelectedClass = activitiesQuery.data?.some(({ slots }) =>
    slots.some((slot) => slot.id === selectedId),
  );
  return (
    <SplitView
      list={
        <ActivityListScreen
          activitiesQuery={activitiesQuery}
          selectedSlotId={selectedId}
          onOpenClass={openDetail}
        />
      }
      detail={hasSelectedClass && <ClassScreen key={selectedId} slotId={selectedId} />}
      onCloseDetail={closeDetail}
      placeholder={
        <EmptyState
          icon="people"
          accent="indigo"
          title={t('classes.placeholder.title')}
          message={t('classes.placeholder.message')}
        />
      }
    />
  );
}
