import { billing } from './billing';
import { biometrics } from './biometrics';
import { crypto } from './crypto';
import { datePicker } from './datePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { imagePicker } from './imagePicker';
import { keyStore } from './keyStore';
import { photoStore } from './photoStore';
import { printer } from './printer';
import { privacy } from './privacy';
import { shareSheet } from './shareSheet';
import { sqlite } from './sqlite';
import { appVersion, clock, haptics, linking, locale, logError, systemAppearance } from './system';

/** Returns every adapter through which the app reaches the device. */
export function createDevicePlatform() {
  return {
    appVersion,
    billing,
    biometrics,
    clock,
    crypto,
    datePicker,
    documentPicker,
    files,
    haptics,
    imagePicker,
    keyStore,
    linking,
    locale,
    logError,
    photoStore,
    printer,
    privacy,
    shareSheet,
    sqlite,
    systemAppearance,
  };
}
