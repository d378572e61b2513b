import { router } from 'expo-router';
import { useClasses } from '../../hooks/classes';
import { useTranslation } from '../../hooks/translation';
import { formatHeadcount } from '../classes/HeadcountMeter';
import { Button } from '../ui/Button';
import { QueryState } from '../ui/QueryState';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ClassRow } from './ClassRow';

/** Picks a running class to enrol in, other than those of `excludedSlotIds`. */
export function ClassChoiceSheet({ excludedSlotIds = [], onChoose, onClose }) {
  const { t } = useTranslation();
  const classesQuery = useClasses();

  function chooseClass(slotId) {
    onClose();
    return onChoose(slotId);
  }

  function openClassForm() {
    onClose();
    router.navigate('/classes/new');
  }

  function renderClasses(classes) {
    const slots = classes.filter((slot) => !slot.isEnded && !excludedSlotIds.includes(slot.id));
    return slots.length > 0 ? (
      <RowGroup>
        {slots.map((slot) => (
          <ClassRow
            key={slot.id}
            slot={slot}
            value={formatHeadcount(t, slot)}
            hasChevron={false}
            onPress={() => chooseClass(slot.id)}
          />
        ))}
      </RowGroup>
    ) : (
      <>
        <Text colour="secondary">{t('members.classes.noneAvailable')}</Text>
        <Button icon="add" label={t('classes.empty.action')} onPress={openClassForm} />
      </>
    );
  }

  return (
    <Sheet title={t('members.classes.choose')} onClose={onClose}>
      <QueryState query={classesQuery}>{renderClasses}</QueryState>
    </Sheet>
  );
}
