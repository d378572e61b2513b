import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import {
  calculateLockoutSeconds,
  recordPasscodeOffer,
  removePasscode,
  setPasscode,
  verifyPasscode,
} from '../services/lock/passcode';
import { useConfirmation } from './feedback';
import { usePasscodeSetup } from './reauthentication';
import { usePlatform, useServiceMutation } from './services';
import { useSettings } from './settings';
import { useTranslation } from './translation';

const COUNTDOWN_INTERVAL_MS = 250;

// The keypad covers the toast, so it shows failures itself.
const KEYPAD_OPTIONS = { isErrorHandled: () => true };

export function useSetPasscode() {
  return useServiceMutation(setPasscode, KEYPAD_OPTIONS);
}

export function useVerifyPasscode() {
  return useServiceMutation(verifyPasscode, KEYPAD_OPTIONS);
}

export function useRemovePasscode() {
  return useServiceMutation(removePasscode);
}

/** Returns the seconds until `lockoutEndsAt`, and re-renders its caller until they reach 0. */
export function useLockoutSeconds(lockoutEndsAt) {
  const { clock } = usePlatform();
  const subscribe = useCallback(
    (onChange) => {
      const intervalId = lockoutEndsAt && setInterval(onChange, COUNTDOWN_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
    [lockoutEndsAt],
  );
  return useSyncExternalStore(subscribe, () =>
    calculateLockoutSeconds(lockoutEndsAt, clock.getNow()),
  );
}

/** Offers a passcode at first launch, and records that the leader has answered. */
export function usePasscodeOffer() {
  const isDue = !useSettings().data.passcodeOffered;
  const { t } = useTranslation();
  const confirm = useConfirmation();
  const requestNewPasscode = usePasscodeSetup();
  const recordOffer = useServiceMutation(recordPasscodeOffer);

  const offerPasscode = useEffectEvent(async () => {
    const isAccepted = await confirm({
      icon: 'lock-closed',
      title: t('lock.offer.title'),
      message: t('lock.offer.message'),
      confirmLabel: t('lock.offer.confirm'),
      cancelLabel: t('lock.offer.cancel'),
    });
    if (isAccepted) await requestNewPasscode();
    await recordOffer();
  });

  useEffect(() => {
    if (isDue) offerPasscode();
  }, [isDue]);
}
