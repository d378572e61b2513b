import { router } from 'expo-router';
import { useClassDeletion } from '../../hooks/classDeletion';
import { useTranslation } from '../../hooks/translation';
import { MenuSheet } from '../ui/MenuButton';

export function ActivityMenu({ activity, onClose }) {
  const { id: activityId, name } = activity;
  const { t } = useTranslation();
  const confirmDeletion = useClassDeletion();
  const runningSlots = activity.slots.filter((slot) => !slot.isEnded);
  const isRunning = runningSlots.length > 0;

  const items = [
    isRunning && {
      label: t(runningSlots.length > 1 ? 'classes.enrol.allSlots' : 'classes.enrol.title'),
      icon: 'person-add',
      accent: 'blue',
      onPress: () => router.navigate(`/classes/${runningSlots[0].id}/enrol?scope=activity`),
    },
    {
      label: t('calendar.oneOff.add'),
      icon: 'calendar',
      accent: 'green',
      onPress: () => router.navigate({ pathname: '/sessions/new', params: { activityId } }),
    },
    {
      label: t('classes.editActivity'),
      icon: 'create',
      accent: 'indigo',
      onPress: () => router.navigate(`/activities/${activityId}/edit`),
    },
    isRunning && {
      label: t('classes.end.activity'),
      icon: 'flag',
      accent: 'amber',
      onPress: () => router.navigate(`/activities/${activityId}/end`),
    },
    {
      label: t('classes.deleteActivity'),
      icon: 'trash',
      accent: 'red',
      onPress: () => confirmDeletion({ scope: { activityId }, name }),
    },
  ];
  return <MenuSheet title={name} items={items} onClose={onClose} />;
}
