import { setItemAsync } from 'expo-secure-store';
import { keyStore } from './keyStore';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('stores the key for this device only', async () => {
  await keyStore.writeKey('ab');

  expect(setItemAsync).toHaveBeenCalledWith('rollside.databaseKey', 'ab', {
    keychainAccessible: 'thisDeviceOnly',
  });
});
