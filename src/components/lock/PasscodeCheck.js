import { useEffect, useEffectEvent, useState } from 'react';
import { useBiometricStatus, useVerifyBiometrics } from '../../hooks/biometrics';
import { useExclusiveAction } from '../../hooks/exclusiveAction';
import { useLockoutSeconds, useVerifyPasscode } from '../../hooks/passcode';
import { useTranslation } from '../../hooks/translation';
import { PasscodeScreen } from './PasscodeScreen';

/** Asks for the stored passcode, and for biometrics first where they are enabled. */
export function PasscodeCheck({ settings, onSuccess, onCancel, children }) {
  const { t } = useTranslation();
  const verifyPasscode = useVerifyPasscode();
  const verifyBiometrics = useVerifyBiometrics();
  const hasBiometrics = useBiometricStatus().isEnabled;
  const lockoutSeconds = useLockoutSeconds(settings.lockoutEndsAt);
  const [passcode, setPasscode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);

  const [scanBiometrics] = useExclusiveAction(async () => {
    const { data: isAccepted } = await verifyBiometrics();
    if (isAccepted) onSuccess();
  });

  const startScan = useEffectEvent(() => scanBiometrics());
  useEffect(() => {
    if (hasBiometrics) startScan();
  }, [hasBiometrics]);

  function describeRefusal({ isSuccess, data }) {
    if (!isSuccess) return t('common.errors.actionFailed');
    const count = data.remainingAttemptCount;
    return count > 0 ? t('lock.check.wrong', { count }) : null;
  }

  async function changePasscode(digits) {
    setPasscode(digits);
    setErrorMessage(null);
    if (digits.length < settings.passcodeLength) return;

    const result = await verifyPasscode({ passcode: digits });
    if (result.data?.isAccepted) {
      onSuccess();
      return;
    }
    setPasscode('');
    setErrorMessage(describeRefusal(result));
  }

  const isLockedOut = lockoutSeconds > 0;
  const reason = onCancel ? t('lock.check.reason') : null;
  return (
    <PasscodeScreen
      title={t(isLockedOut ? 'lock.check.lockoutTitle' : 'lock.check.title')}
      hint={isLockedOut ? t('lock.check.countdown', { count: lockoutSeconds }) : reason}
      errorMessage={errorMessage}
      value={passcode}
      minLength={settings.passcodeLength}
      maxLength={settings.passcodeLength}
      isDisabled={isLockedOut}
      onChange={changePasscode}
      onScanBiometrics={hasBiometrics ? scanBiometrics : null}
      onCancel={onCancel}
    >
      {children}
    </PasscodeScreen>
  );
}
