import { useState } from 'react';
import { BackHandler } from 'react-native';
import { useAnnouncement } from '../../hooks/announcement';
import { useVerifyDeviceOwner } from '../../hooks/biometrics';
import { useHardwareBack } from '../../hooks/navigation';
import { useTranslation } from '../../hooks/translation';
import { EraseScreen } from '../settings/EraseScreen';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { PasscodeCheck } from './PasscodeCheck';

export function LockScreen({ settings, onUnlock }) {
  const { t } = useTranslation();
  const verifyDeviceOwner = useVerifyDeviceOwner();
  const [isEraseOpen, setIsEraseOpen] = useState(false);
  const [isOwnerRefused, setIsOwnerRefused] = useState(false);
  const closeErase = () => setIsEraseOpen(false);
  // Back must not reach the screens under the lock.
  useHardwareBack(isEraseOpen ? closeErase : () => BackHandler.exitApp());
  useAnnouncement(isOwnerRefused && t('lock.forgotten.refused'));

  async function openErase() {
    const { data: isOwner } = await verifyDeviceOwner();
    setIsOwnerRefused(!isOwner);
    if (isOwner) setIsEraseOpen(true);
  }

  if (isEraseOpen) {
    return (
      <EraseScreen
        title={t('lock.forgotten.title')}
        message={t('lock.forgotten.message')}
        nextRoute="/settings/restore"
        onClose={closeErase}
      />
    );
  }
  return (
    <PasscodeCheck settings={settings} onSuccess={onUnlock}>
      <Button variant="link" label={t('lock.forgotten.action')} onPress={openErase} />
      {isOwnerRefused && (
        <Text variant="caption" colour="red" align="center" role="alert">
          {t('lock.forgotten.refused')}
        </Text>
      )}
    </PasscodeCheck>
  );
}
