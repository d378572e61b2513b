import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0 },
}));

const PROMPT = { promptMessage: 'Confirm', cancelLabel: 'Cancel' };

beforeEach(() => authenticateAsync.mockResolvedValue({ success: true }));

test("does not accept the device's passcode in place of a scan", async () => {
  await biometrics.authenticateWithBiometrics(PROMPT);

  expect(authenticateAsync.mock.lastCall[0]).toMatchObject({
    ...PROMPT,
    disableDeviceFallback: true,
  });
});

test("accepts the device's passcode for the device lock", async () => {
  await biometrics.authenticateWithDeviceLock(PROMPT);

  expect(authenticateAsync).toHaveBeenLastCalledWith(PROMPT);
});

test.each(['authenticateWithBiometrics', 'authenticateWithDeviceLock'])(
  '%s resolves to false on cancel',
  async (method) => {
    authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

    expect(await biometrics[method](PROMPT)).toBe(false);
  },
);

test.each([
  [0, false],
  [1, true],
  [3, true],
])('at security level %i, hasDeviceLock is %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await biometrics.hasDeviceLock()).toBe(expected);
});
