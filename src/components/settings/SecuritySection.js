import { useState } from 'react';
import { useBiometricStatus, useSetBiometricUnlock } from '../../hooks/biometrics';
import { useSuccessToast } from '../../hooks/feedback';
import { useRemovePasscode } from '../../hooks/passcode';
import { usePasscodeSetup, useReauthentication } from '../../hooks/reauthentication';
import { useTranslation } from '../../hooks/translation';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';

function PasscodeRow({ hasPasscode }) {
  const { t } = useTranslation();
  const reauthenticate = useReauthentication();
  const requestNewPasscode = usePasscodeSetup();
  const removePasscode = useRemovePasscode();
  const showSuccess = useSuccessToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function runAuthenticated(action) {
    setIsSheetOpen(false);
    if (await reauthenticate()) await action();
  }

  async function turnPasscodeOff() {
    if ((await removePasscode()).isSuccess) showSuccess('lock.manage.removed');
  }

  return (
    <>
      <ListRow
        icon="keypad"
        accent="slate"
        title={t('lock.manage.title')}
        value={t(hasPasscode ? 'lock.manage.on' : 'lock.manage.off')}
        onPress={hasPasscode ? () => setIsSheetOpen(true) : requestNewPasscode}
      />
      {isSheetOpen && (
        <Sheet title={t('lock.manage.title')} onClose={() => setIsSheetOpen(false)}>
          <Text colour="secondary">{t('lock.manage.explanation')}</Text>
          <RowGroup>
            <ListRow
              icon="keypad"
              accent="blue"
              title={t('lock.manage.change')}
              onPress={() => runAuthenticated(requestNewPasscode)}
            />
            <ListRow
              icon="lock-open"
              accent="red"
              title={t('lock.manage.remove')}
              onPress={() => runAuthenticated(turnPasscodeOff)}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

function BiometricRow({ isOn }) {
  const { t } = useTranslation();
  const reauthenticate = useReauthentication();
  const setBiometricUnlock = useSetBiometricUnlock();

  async function changeBiometricUnlock(isEnabled) {
    // Biometrics stand in for the passcode, so turning them on takes the passcode.
    if (!isEnabled || (await reauthenticate())) await setBiometricUnlock({ isEnabled });
  }

  return (
    <SwitchRow
      icon="finger-print"
      accent="violet"
      title={t('lock.biometrics.title')}
      subtitle={t('lock.biometrics.subtitle')}
      isOn={isOn}
      onChange={changeBiometricUnlock}
    />
  );
}

export function SecuritySection({ settings }) {
  const { t } = useTranslation();
  const { isAvailable, isEnabled } = useBiometricStatus();
  return (
    <Section title={t('settings.security')}>
      <RowGroup>
        <PasscodeRow hasPasscode={settings.hasPasscode} />
        {isAvailable && <BiometricRow isOn={isEnabled} />}
      </RowGroup>
    </Section>
  );
}
