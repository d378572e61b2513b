import { router } from 'expo-router';
import { useClassDeletion } from '../../hooks/classDeletion';
import { useClassNameFormatter } from '../../hooks/classes';
import { useCloseScreen } from '../../hooks/navigation';
import { usePrintClassList } from '../../hooks/printing';
import { useTranslation } from '../../hooks/translation';
import { MenuButton } from '../ui/MenuButton';

export function ClassMenu({ slot }) {
  const { t } = useTranslation();
  const formatClassName = useClassNameFormatter();
  const confirmDeletion = useClassDeletion();
  const closeScreen = useCloseScreen();
  const printClassList = usePrintClassList();
  const slotId = slot.id;
  const name = formatClassName(slot);

  async function deleteClass() {
    if (await confirmDeletion({ scope: { slotId }, name })) closeScreen();
  }

  const items = [
    {
      label: t('stats.register.title'),
      icon: 'grid',
      accent: 'sky',
      onPress: () => router.navigate({ pathname: '/stats/register', params: { slotId } }),
    },
    {
      label: t('stats.classList.action'),
      icon: 'print',
      onPress: () => printClassList({ slotId }),
    },
    {
      label: t('classes.editActivity'),
      icon: 'create',
      accent: 'indigo',
      onPress: () => router.navigate(`/activities/${slot.activityId}/edit`),
    },
    {
      label: t('classes.dates.title'),
      icon: 'calendar',
      accent: 'teal',
      onPress: () => router.navigate(`/classes/${slotId}/dates`),
    },
    !slot.isEnded && {
      label: t('classes.end.slot'),
      icon: 'flag',
      accent: 'amber',
      onPress: () => router.navigate(`/classes/${slotId}/end`),
    },
    { label: t('classes.deleteSlot'), icon: 'trash', accent: 'red', onPress: deleteClass },
  ];
  return <MenuButton title={name} items={items} />;
}
