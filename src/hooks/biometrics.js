import {
  getBiometricStatus,
  setBiometricUnlock,
  verifyBiometrics,
  verifyDeviceOwner,
} from '../services/lock/biometrics';
import { useServiceMutation, useServiceQuery } from './services';
import { useTranslation } from './translation';

const UNKNOWN_STATUS = { isAvailable: false, isEnabled: false };

/** Like useServiceMutation, and adds the translated `prompt` of the system's dialog. */
function usePromptMutation(service, messageKey) {
  const { t } = useTranslation();
  const mutate = useServiceMutation(service);
  const prompt = { promptMessage: t(messageKey), cancelLabel: t('common.actions.cancel') };
  return (input) => mutate({ ...input, prompt });
}

export function useBiometricStatus() {
  return useServiceQuery('biometricStatus', getBiometricStatus).data ?? UNKNOWN_STATUS;
}

export function useSetBiometricUnlock() {
  return usePromptMutation(setBiometricUnlock, 'lock.biometrics.prompt');
}

export function useVerifyBiometrics() {
  return usePromptMutation(verifyBiometrics, 'lock.biometrics.prompt');
}

export function useVerifyDeviceOwner() {
  return usePromptMutation(verifyDeviceOwner, 'lock.forgotten.prompt');
}
