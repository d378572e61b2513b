import { router } from 'expo-router';
import { useState } from 'react';
import { useSuccessToast } from '../../../hooks/feedback';
import { useCorrectMark } from '../../../hooks/members';
import { useTranslation } from '../../../hooks/translation';
import { joinDetails } from '../../../utils/text';
import { ReasonField } from '../../roll/ReasonField';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

function AbsenceForm({ memberId, record, onSaved }) {
  const { t } = useTranslation();
  const correctMark = useCorrectMark();
  const showSuccess = useSuccessToast();
  const [reason, setReason] = useState(record.reason ?? '');
  const isJustified = record.status === 'absent_justified';

  async function saveStatus(status) {
    const { sessionKey } = record;
    const { isSuccess } = await correctMark({ sessionKey, memberId, status, reason });
    if (!isSuccess) return;
    showSuccess('members.history.absenceSaved');
    onSaved();
  }

  return (
    <>
      <ReasonField value={reason} onChange={setReason} />
      <Button
        icon="shield-checkmark"
        label={t(isJustified ? 'common.actions.save' : 'members.history.justify')}
        onPress={() => saveStatus('absent_justified')}
      />
      {isJustified && (
        <Button
          variant="secondary"
          label={t('members.history.unjustify')}
          onPress={() => saveStatus('absent_unjustified')}
        />
      )}
    </>
  );
}

/** Justifies the absence `record` after the fact, or takes the justification back. */
export function AbsenceSheet({ memberId, record, onClose }) {
  const { t, formatDate } = useTranslation();

  function openRoll() {
    onClose();
    router.navigate(`/roll/${record.sessionKey}`);
  }

  return (
    <Sheet title={t(`common.status.${record.status}`)} onClose={onClose}>
      <Text variant="caption" colour="secondary">
        {joinDetails(record.activityName, formatDate(record.date, 'long'), record.startTime)}
      </Text>
      <AbsenceForm memberId={memberId} record={record} onSaved={onClose} />
      <Button variant="link" label={t('members.history.openRoll')} onPress={openRoll} />
    </Sheet>
  );
}
