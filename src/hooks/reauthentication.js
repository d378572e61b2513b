import { createContext, useContext } from 'react';

/** Holds `{ requestPasscode, requestNewPasscode }`, provided by LockGate. */
export const PasscodePromptContext = createContext(null);

/**
 * Returns a function that asks for the passcode, or biometrics where enabled, and resolves to
 * whether it was given. Without a passcode it resolves to true at once.
 */
export function useReauthentication() {
  return useContext(PasscodePromptContext).requestPasscode;
}

/** Returns a function that has the leader choose a passcode and resolves to whether one was set. */
export function usePasscodeSetup() {
  return useContext(PasscodePromptContext).requestNewPasscode;
}
