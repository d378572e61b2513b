import { screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { setBiometricUnlock } from '../../src/services/lock/biometrics';
import { listMembers } from '../../src/services/members/members';
import { setPasscode, verifyPasscode } from '../../src/services/lock/passcode';
import { getSettings } from '../../src/services/settings';
import { reopenRegister } from '../support/backups';
import { registerCleanup } from '../support/cleanup';
import { advanceTime, pressControl, renderApp, typeText } from '../support/renderApp';
import { emitAppState, submitErase, suspendApp, typePasscode } from '../support/securityScreens';
import { advanceClock, createTestPlatform } from '../support/testPlatform';
import { createTestContext, seedMembers } from '../support/testRegister';

const PASSCODE = '2468';
const LOCK_TITLE = 'Enter your passcode';
const PAGE_URL = '/settings/privacy';
const PAGE_TEXT = 'Your register stays on this device';

async function createLockedContext() {
  const context = await createTestContext();
  await setPasscode(context, { passcode: PASSCODE });
  return context;
}

async function renderUnlockedApp(url = PAGE_URL, { isEnrolled = false } = {}) {
  const context = await createLockedContext();
  context.platform.biometrics.isEnrolled = isEnrolled;
  await renderApp(context, url);
  await typePasscode(PASSCODE);
  return context;
}

async function choosePasscode(passcode, confirmation = passcode) {
  await typePasscode(passcode);
  await pressControl('Continue');
  await typePasscode(confirmation);
  await pressControl('Save the passcode');
}

describe('first launch', () => {
  test('sets the offered passcode without locking the app', async () => {
    const platform = createTestPlatform();
    await renderApp({ platform });

    await pressControl('Set a passcode');
    await choosePasscode('12345678');

    expect(await screen.findByText('Create your first class')).toBeOnTheScreen();
    expect((await getSettings(await reopenRegister({ platform }))).passcodeLength).toBe(8);
  });

  test('records a declined offer', async () => {
    const platform = createTestPlatform();
    await renderApp({ platform });

    await pressControl('Not now');

    expect((await getSettings(await reopenRegister({ platform }))).passcodeOffered).toBe(true);
  });
});

describe('the lock', () => {
  test('covers a deep link until the passcode is typed', async () => {
    await renderApp(await createLockedContext(), PAGE_URL);
    expect(screen.queryByText(PAGE_TEXT)).toBeNull();

    await typePasscode(PASSCODE);

    expect(await screen.findByText(PAGE_TEXT)).toBeOnTheScreen();
  });

  test('counts down a minute after five wrong passcodes', async () => {
    const context = await createLockedContext();
    await renderApp(context, PAGE_URL);

    for (let index = 0; index < 5; index += 1) await typePasscode('1111');
    expect(await screen.findByText('Try again in 60 seconds.')).toBeOnTheScreen();
    advanceClock(context.platform, 59_000);
    expect(await screen.findByText('Try again in 1 second.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '2' })).toBeDisabled();
    advanceClock(context.platform, 1000);

    expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test.each([
    [59_999, 'background', false],
    [60_000, 'background', true],
    [-1000, 'background', true],
    [600_000, 'inactive', false],
  ])('after %i ms %s, is shown: %s', async (durationMs, appState, expected) => {
    const { platform } = await renderUnlockedApp();

    await suspendApp(platform, durationMs, appState);

    expect(screen.queryByText(LOCK_TITLE) !== null).toBe(expected);
  });

  test('hides the screen in the background and in the app switcher', async () => {
    const { platform } = await renderUnlockedApp();

    await emitAppState('background');

    expect(screen.queryByText(PAGE_TEXT)).toBeNull();
    expect(platform.privacy.isSnapshotHidden).toBe(true);
  });

  test('keeps the input of an open form', async () => {
    const { platform } = await renderUnlockedApp('/members/new');
    await typeText('First name', 'Maya');

    await suspendApp(platform, 60_000);
    await typePasscode(PASSCODE);

    expect(await screen.findByDisplayValue('Maya')).toBeOnTheScreen();
  });

  test('covers an open dialog until it is unlocked', async () => {
    const { platform } = await renderUnlockedApp('/members/new');
    await typeText('First name', 'Maya');
    await pressControl('Close');

    await suspendApp(platform, 60_000);
    expect(screen.queryByText('Discard your changes?')).toBeNull();
    await typePasscode(PASSCODE);

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('covers an open sheet', async () => {
    const { platform } = await renderUnlockedApp('/settings');
    await pressControl(/^Passcode/);
    await screen.findByText('Change the passcode');

    await suspendApp(platform, 60_000);

    expect(screen.queryByText('Change the passcode')).toBeNull();
  });

  test('dismisses the keyboard', async () => {
    const { platform } = await renderUnlockedApp();
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

    await suspendApp(platform, 60_000);

    expect(dismissSpy).toHaveBeenCalled();
  });

  test("leaves the app on Android's back button", async () => {
    const { platform } = await renderUnlockedApp();
    const subscribeSpy = jest.spyOn(BackHandler, 'addEventListener');
    const exitSpy = jest.spyOn(BackHandler, 'exitApp');
    registerCleanup(jest.replaceProperty(Platform, 'OS', 'android').restore);
    await suspendApp(platform, 60_000);

    const [, handleBack] = subscribeSpy.mock.lastCall;

    expect(handleBack()).toBe(true);
    expect(exitSpy).toHaveBeenCalled();
  });

  test.each([
    [true, PAGE_TEXT],
    [false, LOCK_TITLE],
  ])(
    'after a biometric scan that returns %s, shows "%s"',
    async (isOwnerRecognized, expectedText) => {
      const context = await createLockedContext();
      context.platform.biometrics.isEnrolled = true;
      await setBiometricUnlock(context, { isEnabled: true });
      context.platform.biometrics.isOwnerRecognized = isOwnerRecognized;

      await renderApp(context, PAGE_URL);
      await advanceTime();

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe('a forgotten passcode', () => {
  test('leads to an erase, then to the restore screen', async () => {
    const context = await createLockedContext();
    await seedMembers(context, ['Inès Aubert']);
    await context.database.close();
    await renderApp(context);

    await pressControl('Forgot your passcode?');
    await submitErase();
    await pressControl('Not now');

    expect(await screen.findByText('Choose a backup file')).toBeOnTheScreen();
    expect(await listMembers(await reopenRegister(context))).toEqual([]);
  });

  test("stays on the lock when the device's own authentication fails", async () => {
    const context = await createLockedContext();
    Object.assign(context.platform.biometrics, { isDeviceLockSet: true, isOwnerRecognized: false });
    await renderApp(context);

    await pressControl('Forgot your passcode?');

    expect(screen.getByText(/confirm with what unlocks this device/)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('starts again when the two new passcodes differ', async () => {
    const context = await createTestContext();
    await renderApp(context, '/settings');

    await pressControl(/^Passcode/);
    await choosePasscode('1234', '1235');

    expect(screen.getByText(/two passcodes were different/)).toBeOnTheScreen();
    expect((await getSettings(context)).hasPasscode).toBe(false);
  });

  test('changes the passcode after asking for the current one', async () => {
    const context = await renderUnlockedApp('/settings');

    await pressControl(/^Passcode/);
    await pressControl('Change the passcode');
    await typePasscode(PASSCODE);
    await choosePasscode('13579');

    expect(await verifyPasscode(context, { passcode: '13579' })).toEqual({ isAccepted: true });
  });

  test('removes the passcode after asking for it', async () => {
    const context = await renderUnlockedApp('/settings');

    await pressControl(/^Passcode/);
    await pressControl('Remove the passcode');
    await typePasscode(PASSCODE);

    expect(await screen.findByText('Off')).toBeOnTheScreen();
    expect(context.platform.privacy.isSnapshotHidden).toBe(false);
  });

  test('keeps the passcode when the prompt is cancelled', async () => {
    const context = await renderUnlockedApp('/settings');

    await pressControl(/^Passcode/);
    await pressControl('Remove the passcode');
    await pressControl('Cancel');

    expect((await getSettings(context)).hasPasscode).toBe(true);
  });

  test('hides the biometric switch on a device without biometrics', async () => {
    await renderUnlockedApp('/settings');
    await screen.findByText('Passcode');

    expect(screen.queryByText('Biometric unlock')).toBeNull();
  });

  test('turns biometric unlock on after asking for the passcode', async () => {
    await renderUnlockedApp('/settings', { isEnrolled: true });

    await pressControl(/^Biometric unlock/, 'switch');
    await typePasscode(PASSCODE);

    expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
  });
});
