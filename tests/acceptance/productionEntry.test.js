import { render, screen } from '@testing-library/react-native';
import 'expo-router/testing-library';
import { registerRootComponent } from 'expo';
import { setItemAsync } from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import '../../index';
import { pressControl } from '../support/renderApp';
import { createTestPlatform } from '../support/testPlatform';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/data/SQLite',
  openDatabaseAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => null,
  setItemAsync: jest.fn().mockResolvedValue(),
}));
jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (byteCount) => new Uint8Array(byteCount).fill(0xab),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
// require.context exists only in Metro.
jest.mock('../../src/routeContext', () => ({
  routeContext: require('expo-router/testing-library').getMockContext('./app'),
}));

function mockExpoSqliteWithSqlcipher() {
  const { sqlite } = createTestPlatform();
  openDatabaseAsync.mockImplementation(async (name) => {
    const { exec, all, close } = await sqlite.openDatabase(name);
    const prepareAsync = async (sql) => ({
      async executeAsync(parameters) {
        const rows = await all(sql, parameters);
        return { getAllAsync: async () => rows };
      },
    });
    return { execAsync: exec, prepareAsync, closeAsync: close };
  });
}

test('the production entry stores a random key and reaches first launch', async () => {
  jest.useFakeTimers();
  mockExpoSqliteWithSqlcipher();
  const [[Root]] = registerRootComponent.mock.calls;

  render(<Root />);
  await pressControl('Not now');

  expect(await screen.findByText('Create your first class')).toBeOnTheScreen();
  expect(setItemAsync.mock.lastCall[1]).toContain('ab'.repeat(32));
});
