import { listMembers } from '../../src/services/members/members';
import { eraseRegister, openRegister } from '../../src/services/register';
import { createSampleContext, listStoredFiles, reopenRegister } from '../support/backups';
import { failStatements } from '../support/statements';
import { createTestPlatform } from '../support/testPlatform';
import { seedMembers } from '../support/testRegister';
import { runStep } from './support/steps';
import { createFailureInjector, FULL_DISK_MESSAGE } from './support/storageCalls';
import {
  copyRegister,
  createWorkload,
  expectConsistentRegister,
  readState,
} from './support/workloads';

jest.mock('../../src/config/backup', () => require('../support/quickBackupConfig'));

/** Yields one platform for each storage call of `task(platform)`, after failing that call. */
async function* failEachCall(createPlatform, task) {
  for (let callIndex = 0; ; callIndex += 1) {
    const platform = createPlatform();
    const result = await createFailureInjector(platform)(callIndex, () => task(platform));
    platform.sqlite.closeAll();
    if (result === null) return;
    yield platform;
  }
}

beforeEach(() => expect.hasAssertions());

test('a first launch that fails at any call succeeds on Retry', async () => {
  for await (const platform of failEachCall(createTestPlatform, openRegister)) {
    await expectConsistentRegister(await openRegister(platform));
  }
});

test('the launch after a restore keeps the restored register when any call fails', async () => {
  const workload = await createWorkload('restore');
  const context = await openRegister(copyRegister(workload));
  await runStep(context, workload.steps, 0);
  await context.database.close();

  for await (const platform of failEachCall(() => copyRegister(context.platform), openRegister)) {
    expect(await readState(await openRegister(platform))).toEqual(workload.states.at(-1));
  }
});

test('an erase that fails at any call leaves no file once it is repeated', async () => {
  const workload = await createWorkload('marking');
  const erasePlatform = (platform) => eraseRegister({ platform });

  for await (const platform of failEachCall(() => copyRegister(workload), erasePlatform)) {
    await erasePlatform(platform);

    expect(await listStoredFiles(platform)).toEqual([]);
  }
});

test('keeps the key when an existing database is missing from the directory listing', async () => {
  const context = await createSampleContext();
  const originalState = await readState(context);
  jest.spyOn(context.platform.sqlite, 'listDatabaseNames').mockResolvedValueOnce([]);

  expect(await readState(await reopenRegister(context))).toEqual(originalState);
});

test('stores a key that a first launch on a full disk left in memory only', async () => {
  const platform = createTestPlatform();
  let isDiskFull = true;
  let cachedKey = null;
  const androidKeyStore = {
    readKey: async () => cachedKey,
    async writeKey(value) {
      cachedKey = value;
      if (!isDiskFull) await platform.keyStore.writeKey(value);
    },
  };
  const firstProcessPlatform = { ...platform, keyStore: androidKeyStore };
  failStatements(platform, /^COMMIT/);
  await expect(openRegister(firstProcessPlatform)).rejects.toThrow(FULL_DISK_MESSAGE);

  isDiskFull = false;
  platform.sqlite.onStatement = null;
  await seedMembers(await openRegister(firstProcessPlatform), ['Maya Nguyen']);

  expect(await listMembers(await openRegister(platform))).toHaveLength(1);
});
