import { reopenRegister } from '../../../tests/support/backups';
import { advanceClock } from '../../../tests/support/testPlatform';
import { createTestContext } from '../../../tests/support/testRegister';
import { selectSettings } from '../../db/settings';
import { getBiometricStatus, setBiometricUnlock, verifyBiometrics } from './biometrics';
import { calculateLockoutSeconds, removePasscode, setPasscode, verifyPasscode } from './passcode';

const PASSCODE = '024680';

async function createLockedContext() {
  const context = await createTestContext();
  await setPasscode(context, { passcode: PASSCODE });
  return context;
}

async function failAttempts(context, attemptCount) {
  const results = [];
  for (let index = 0; index < attemptCount; index += 1) {
    results.push(await verifyPasscode(context, { passcode: '111111' }));
  }
  return results.map((result) => result.remainingAttemptCount);
}

async function isPasscodeAccepted(context, passcode = PASSCODE) {
  return (await verifyPasscode(context, { passcode })).isAccepted;
}

test.each([
  [PASSCODE, true],
  ['24680', false],
  ['024681', false],
])('verifies %s as %s', async (passcode, expected) => {
  expect(await isPasscodeAccepted(await createLockedContext(), passcode)).toBe(expected);
});

test.each(['123', '123456789', '12a4', '1234\n'])('refuses to set %j', async (passcode) => {
  await expect(setPasscode(await createTestContext(), { passcode })).rejects.toMatchObject({
    name: 'ZodError',
  });
});

test('stores a different digest each time the same passcode is set', async () => {
  const context = await createLockedContext();
  const readDigest = async () =>
    (await selectSettings(context.database)).passcodeHash.split(':')[1];
  const firstDigest = await readDigest();

  await setPasscode(context, { passcode: PASSCODE });

  expect(await readDigest()).not.toBe(firstDigest);
});

test('counts down the remaining attempts', async () => {
  expect(await failAttempts(await createLockedContext(), 5)).toEqual([4, 3, 2, 1, 0]);
});

test('resets the count after the correct passcode', async () => {
  const context = await createLockedContext();
  await failAttempts(context, 4);

  await verifyPasscode(context, { passcode: PASSCODE });

  expect(await failAttempts(context, 1)).toEqual([4]);
});

test.each([
  [59_999, false],
  [60_000, true],
])('%i ms after five wrong attempts, verifies the passcode as %s', async (elapsedMs, expected) => {
  const context = await createLockedContext();
  await failAttempts(context, 5);

  advanceClock(context.platform, elapsedMs);

  expect(await isPasscodeAccepted(context)).toBe(expected);
});

test('keeps the failed attempts across a restart', async () => {
  const context = await createLockedContext();
  await failAttempts(context, 3);

  expect(await failAttempts(await reopenRegister(context), 1)).toEqual([1]);
});

test('keeps the lockout across a restart', async () => {
  const context = await createLockedContext();
  await failAttempts(context, 5);

  expect(await isPasscodeAccepted(await reopenRegister(context))).toBe(false);
});

test('does not extend a lockout when the clock is set back', () => {
  expect(calculateLockoutSeconds('2027-03-10T12:01:00Z', new Date('2026-03-10T12:00:00Z'))).toBe(0);
});

describe('biometrics', () => {
  async function createBiometricContext() {
    const context = await createLockedContext();
    context.platform.biometrics.isEnrolled = true;
    await setBiometricUnlock(context, { isEnabled: true });
    return context;
  }

  test('are unavailable without a passcode', async () => {
    const context = await createTestContext();
    context.platform.biometrics.isEnrolled = true;

    expect((await getBiometricStatus(context)).isAvailable).toBe(false);
  });

  test('are off once the device has none enrolled', async () => {
    const context = await createBiometricContext();

    context.platform.biometrics.isEnrolled = false;

    expect(await getBiometricStatus(context)).toEqual({ isAvailable: false, isEnabled: false });
  });

  test('cannot be turned on without a successful scan', async () => {
    await expect(
      setBiometricUnlock(await createLockedContext(), { isEnabled: true }),
    ).rejects.toMatchObject({
      code: 'lock.biometrics.notConfirmed',
    });
  });

  test('are refused when turned off', async () => {
    const context = await createBiometricContext();

    await setBiometricUnlock(context, { isEnabled: false });

    expect(await verifyBiometrics(context, {})).toBe(false);
  });

  test('are refused during a lockout', async () => {
    const context = await createBiometricContext();

    await failAttempts(context, 5);

    expect(await verifyBiometrics(context, {})).toBe(false);
  });

  test('reset the failed attempts', async () => {
    const context = await createBiometricContext();
    await failAttempts(context, 4);

    await verifyBiometrics(context, {});

    expect(await failAttempts(context, 1)).toEqual([4]);
  });

  test('are turned off with the passcode', async () => {
    const context = await createBiometricContext();

    await removePasscode(context);
    await setPasscode(context, { passcode: PASSCODE });

    expect((await getBiometricStatus(context)).isEnabled).toBe(false);
  });
});
