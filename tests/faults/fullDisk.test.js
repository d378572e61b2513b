import { createRandom } from '../../dev/demo/random';
import { openRegister } from '../../src/services/register';
import { createChildBundle, deleteChildBundle, runWithFileSizeLimit } from './support/childProcess';
import { FAULT_SEED } from './support/settings';
import { runStep } from './support/steps';
import { createFailureInjector, FULL_DISK_MESSAGE } from './support/storageCalls';
import {
  copyRegister,
  createWorkload,
  expectConsistentRegister,
  readState,
} from './support/workloads';

jest.mock('../../src/config/backup', () => require('../support/quickBackupConfig'));

beforeAll(createChildBundle);
afterAll(deleteChildBundle);

const KIBIBYTE = 1024;
// SQLite needs this much for the index of its write-ahead log before it can read anything.
const MIN_FILE_BYTE_COUNT = 32 * KIBIBYTE;
const LIMITS_PER_WORKLOAD = 4;

// src/services/backup/restore.test.js does the same for a restore.
test.each(['marking', 'Finish', 'import'])(
  '%s rejects and changes nothing when any one statement fails, then succeeds',
  async (name) => {
    const { steps, states, calls, ...workload } = await createWorkload(name);
    const platform = copyRegister(workload);
    const runWithFailure = createFailureInjector(platform);
    const context = await openRegister(platform);

    for (const stepIndex of steps.keys()) {
      const stepCalls = calls.filter((call) => call.stepIndex === stepIndex);
      for (const callIndex of stepCalls.keys()) {
        const result = await runWithFailure(callIndex, () => runStep(context, steps, stepIndex));

        expect(result).toMatchObject({ reason: { message: FULL_DISK_MESSAGE } });
        expect(await readState(context)).toEqual(states[stepIndex]);
      }
      await runStep(context, steps, stepIndex);
      expect(await readState(context)).toEqual(states[stepIndex + 1]);
    }
  },
);

// Each maximum is just below the size of the largest file that the workload writes.
test.each([
  ['marking', 56 * KIBIBYTE],
  ['Finish', 52 * KIBIBYTE],
  ['import', 192 * KIBIBYTE],
  ['restore', 124 * KIBIBYTE],
])('%s rejects and changes nothing when the kernel cuts a write short', async (name, maximum) => {
  const workload = await createWorkload(name);
  const random = createRandom(FAULT_SEED);

  for (let limitIndex = 0; limitIndex < LIMITS_PER_WORKLOAD; limitIndex += 1) {
    const platform = copyRegister(workload);

    const { events, acknowledgedCount } = await runWithFileSizeLimit({
      directory: platform.directory,
      steps: workload.steps,
      maxFileByteCount: MIN_FILE_BYTE_COUNT + random.getInteger(maximum - MIN_FILE_BYTE_COUNT),
    });

    expect(events[0]).toBe('launched');
    expect(events.at(-1)).toMatch(/^rejected: .*(disk I\/O error|file too large)/);
    const context = await openRegister(platform);
    expect(await readState(context)).toEqual(workload.states[acknowledgedCount]);
    await expectConsistentRegister(context);
  }
});
