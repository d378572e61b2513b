import { TextInput } from 'react-native';
import { preserveCoveredScreenLayout } from './coveredScreens';
import { datePicker } from './datePicker';
import { files, shareSheet } from './files';
import { photoStore } from './photoStore';
import { printer } from './printer';
import { createBiometrics, createImagePicker } from './sensors';
import { keyStore, sqlite } from './storage';

const doNothing = async () => {};

/** Returns stand-ins for the adapters that cannot run in a browser. */
export function createBrowserAdapters({ biometrics, camera }) {
  // BottomSheetTextInput calls this on blur, and react-native-web has it under its former name.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
  // It also identifies its input through this method, and logs a warning without it.
  HTMLInputElement.prototype.getScrollableNode = function getScrollableNode() {
    return this;
  };
  // scrypt would yield through this, ahead of React's renders. Without it, it uses a timer as on a phone.
  delete globalThis.Scheduler?.prototype.yield;
  preserveCoveredScreenLayout();

  return {
    biometrics: createBiometrics({ isEnrolled: biometrics === 'enrolled' }),
    datePicker,
    files,
    haptics: { signalSelection: doNothing, signalSuccess: doNothing },
    imagePicker: createImagePicker({ isDenied: camera === 'denied' }),
    keyStore,
    photoStore,
    printer,
    privacy: { hideAppSwitcherSnapshot: doNothing, showAppSwitcherSnapshot: doNothing },
    shareSheet,
    sqlite,
    systemAppearance: { setAppearance: doNothing },
  };
}
