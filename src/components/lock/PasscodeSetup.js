import { useState } from 'react';
import { PASSCODE_MAX_LENGTH, PASSCODE_MIN_LENGTH } from '../../config/lock';
import { useSuccessToast } from '../../hooks/feedback';
import { useLock } from '../../hooks/lock';
import { useSetPasscode } from '../../hooks/passcode';
import { useTranslation } from '../../hooks/translation';
import { Button } from '../ui/Button';
import { PasscodeScreen } from './PasscodeScreen';

const LENGTH_LIMITS = { minLength: PASSCODE_MIN_LENGTH, maxLength: PASSCODE_MAX_LENGTH };

/** Has the leader type a new passcode twice, then stores it. */
export function PasscodeSetup({ onSuccess, onCancel }) {
  const { t } = useTranslation();
  const { unlockApp } = useLock();
  const savePasscode = useSetPasscode();
  const showSuccess = useSuccessToast();
  const [firstEntry, setFirstEntry] = useState(null);
  const [passcode, setPasscode] = useState('');
  const [errorKey, setErrorKey] = useState(null);
  const step = firstEntry === null ? 'choose' : 'confirm';

  function changePasscode(digits) {
    setPasscode(digits);
    setErrorKey(null);
  }

  function startConfirmation() {
    setFirstEntry(passcode);
    setPasscode('');
  }

  async function confirmPasscode() {
    if (passcode !== firstEntry) {
      setFirstEntry(null);
      setPasscode('');
      setErrorKey('lock.setup.mismatch');
      return;
    }
    // The lock has been due since launch, and would show as soon as a passcode exists.
    unlockApp();
    if ((await savePasscode({ passcode })).isSuccess) {
      showSuccess('lock.setup.saved');
      onSuccess();
    } else {
      setErrorKey('common.errors.actionFailed');
    }
  }

  return (
    <PasscodeScreen
      title={t(`lock.setup.${step}.title`)}
      hint={t(`lock.setup.${step}.hint`, LENGTH_LIMITS)}
      errorMessage={errorKey && t(errorKey)}
      value={passcode}
      {...LENGTH_LIMITS}
      onChange={changePasscode}
      onCancel={onCancel}
    >
      <Button
        label={t(`lock.setup.${step}.action`)}
        isDisabled={passcode.length < PASSCODE_MIN_LENGTH}
        onPress={step === 'choose' ? startConfirmation : confirmPasscode}
      />
    </PasscodeScreen>
  );
}
