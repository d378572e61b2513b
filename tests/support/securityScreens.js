import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { BACKUP_PASSWORD } from './backups';
import { advanceTime, pressControl, typeText } from './renderApp';
import { advanceClock } from './testPlatform';

export async function typePasscode(passcode) {
  await screen.findByLabelText('0 digits entered');
  for (const digit of passcode) fireEvent.press(screen.getByText(digit));
  await advanceTime();
}

/** Sends `appState` to the listeners that are still subscribed to React Native's AppState mock. */
export async function emitAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const subscribedCalls = calls.filter(
    ([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  act(() => subscribedCalls.forEach(([, listener]) => listener(appState)));
  await advanceTime();
}

export async function suspendApp(platform, durationMs, appState = 'background') {
  await emitAppState(appState);
  advanceClock(platform, durationMs);
  await emitAppState('active');
}

export async function submitBackupForm(password = BACKUP_PASSWORD, confirmation = password) {
  await typeText('Backup password', password);
  await typeText('Type it again', confirmation);
  await pressControl('Create the backup');
}

export async function pickBackup({ documentPicker }, content) {
  documentPicker.nextFile = { name: 'club.rollside', content };
  await pressControl('Choose a backup file');
}

export async function submitBackupPassword(password = BACKUP_PASSWORD) {
  await typeText('Backup password', password);
  await pressControl('Open the backup');
}

/** Goes through the restore screen, from picking the file `content` to the confirmation. */
export async function submitRestore(platform, content) {
  await pickBackup(platform, content);
  await submitBackupPassword();
  await pressControl('Restore this backup');
  await pressControl('Replace all data');
}

export async function submitErase() {
  await typeText('Type ERASE to confirm', 'erase');
  await pressControl('Erase everything');
}
