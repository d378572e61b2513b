import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClassNameFormatter } from '../../hooks/classes';
import { useCloseWithToast } from '../../hooks/closeWithToast';
import { useEnrolMembers } from '../../hooks/enrolments';
import { useDiscardGuard } from '../../hooks/forms';
import { useMemberSelection } from '../../hooks/memberSelection';
import { useCloseScreen } from '../../hooks/navigation';
import { useTranslation } from '../../hooks/translation';
import { joinDetails } from '../../utils/text';
import { DateTimeInput } from '../form/DateTimeInput';
import { MemberPickerScreen } from '../picker/MemberPickerScreen';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Columns } from '../ui/Columns';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { formatHeadcount, HeadcountMeter } from './HeadcountMeter';

function listSharedMemberIds([firstSlot, ...otherSlots]) {
  return firstSlot.memberIds.filter((id) =>
    otherSlots.every((slot) => slot.memberIds.includes(id)),
  );
}

/** Returns `slot` with the headcount that enrolling `memberIds` would give it. */
function addToHeadcount(slot, memberIds) {
  const addedCount = new Set([...slot.memberIds, ...memberIds]).size - slot.memberIds.length;
  return { ...slot, enrolledCount: slot.enrolledCount + addedCount };
}

/** Enrols members in the first of `slots`, from listEnrolmentTargets, or in all of them. */
export function EnrolmentPicker({ slots, isInitiallyAllSlots }) {
  const [slot] = slots;
  const { t, formatSlotTime } = useTranslation();
  const formatClassName = useClassNameFormatter();
  const enrolMembers = useEnrolMembers();
  const closeScreen = useCloseScreen();
  const [isAllSlots, setIsAllSlots] = useState(isInitiallyAllSlots);
  const [enrolledAt, setEnrolledAt] = useState(null);
  const targetSlots = isAllSlots ? slots : [slot];
  const selection = useMemberSelection({ lockedIds: listSharedMemberIds(targetSlots) });
  const memberIds = selection.selectedIds;
  const count = memberIds.length;
  const disableGuard = useDiscardGuard(count > 0);
  const closeWithToast = useCloseWithToast('classes.enrol.done', { count });

  async function saveEnrolments() {
    const slotIds = targetSlots.map(({ id }) => id);
    const { isSuccess } = await enrolMembers({ slotIds, memberIds, enrolledAt });
    if (!isSuccess) return;
    disableGuard();
    closeWithToast();
  }

  function describeSlot(listedSlot) {
    const addedIds = targetSlots.includes(listedSlot) ? memberIds : [];
    const headcount = formatHeadcount(t, addToHeadcount(listedSlot, addedIds));
    return joinDetails(formatSlotTime(listedSlot), headcount);
  }

  const [fullestSlot] = targetSlots
    .map((targetSlot) => addToHeadcount(targetSlot, memberIds))
    .sort((first, second) => second.enrolledCount - first.enrolledCount);
  const closeLabel = t(slot.enrolledCount === 0 ? 'classes.enrol.skip' : 'common.actions.done');
  const footer = (
    <Columns minWidth={240} gap={10}>
      <View style={styles.centred}>
        <HeadcountMeter slot={fullestSlot} isDetailed />
      </View>
      {count === 0 ? (
        <Button variant="secondary" label={closeLabel} onPress={closeScreen} />
      ) : (
        <Button label={t('classes.enrol.confirm', { count })} onPress={saveEnrolments} />
      )}
    </Columns>
  );

  return (
    <MemberPickerScreen
      title={t('classes.enrol.title')}
      subtitle={targetSlots.length > 1 ? slot.activityName : formatClassName(slot)}
      selection={selection}
      lockedLabel={t('classes.enrol.alreadyEnrolled')}
      footer={footer}
      onImport={() => router.navigate({ pathname: '/import', params: { slotId: slot.id } })}
    >
      <RowGroup>
        <View style={styles.dateRow}>
          <Text style={styles.dateLabel}>{t('classes.enrol.from')}</Text>
          <View style={styles.dateInput}>
            <DateTimeInput
              label={t('classes.enrol.from')}
              value={enrolledAt ?? slot.defaultEnrolmentDate}
              onChange={setEnrolledAt}
            />
          </View>
        </View>
        {slots.length > 1 && (
          <ChoiceRow
            title={t('classes.enrol.allSlots')}
            subtitle={slots.map(describeSlot).join('\n')}
            isChecked={isAllSlots}
            onPress={() => setIsAllSlots(!isAllSlots)}
          />
        )}
      </RowGroup>
    </MemberPickerScreen>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center' },
  dateRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  dateLabel: { flex: 1 },
  dateInput: { width: '62%' },
});
