import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSwitcherProtection, useLock } from '../../hooks/lock';
import { PasscodePromptContext } from '../../hooks/reauthentication';
import { IconSquare } from '../ui/IconSquare';
import { CoverLayer } from './CoverLayer';
import { LockScreen } from './LockScreen';
import { PasscodeCheck } from './PasscodeCheck';
import { PasscodeSetup } from './PasscodeSetup';

/** Shown in the background, so that no frame of data precedes the lock on return. */
function BackgroundCover() {
  return (
    <View style={styles.backgroundCover}>
      <IconSquare icon="checkmark-done" size={64} />
    </View>
  );
}

/**
 * Draws the passcode prompts over `children(isLocked)`, and the lock over both. `settings` is null
 * on the recovery screen, which has no lock.
 */
export function LockGate({ settings, children }) {
  const hasPasscode = Boolean(settings?.hasPasscode);
  const { isLockDue, isInBackground, unlockApp } = useLock();
  const isLocked = hasPasscode && isLockDue;
  const [prompt, setPrompt] = useState(null);
  useAppSwitcherProtection(hasPasscode);

  const prompts = useMemo(() => {
    const showPrompt = (Component) => new Promise((resolve) => setPrompt({ Component, resolve }));
    return {
      requestPasscode: async () => !hasPasscode || showPrompt(PasscodeCheck),
      requestNewPasscode: () => showPrompt(PasscodeSetup),
    };
  }, [hasPasscode]);

  function closePrompt(isSuccess) {
    setPrompt(null);
    prompt.resolve(isSuccess);
  }

  const promptScreen = prompt && settings && (
    <prompt.Component
      settings={settings}
      onSuccess={() => closePrompt(true)}
      onCancel={() => closePrompt(false)}
    />
  );

  return (
    <PasscodePromptContext value={prompts}>
      <CoverLayer cover={hasPasscode && isInBackground && <BackgroundCover />}>
        <CoverLayer cover={isLocked && <LockScreen settings={settings} onUnlock={unlockApp} />}>
          <CoverLayer cover={promptScreen}>{children(isLocked)}</CoverLayer>
        </CoverLayer>
      </CoverLayer>
    </PasscodePromptContext>
  );
}

const styles = StyleSheet.create({
  backgroundCover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
