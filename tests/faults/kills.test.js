import { createRandom } from '../../dev/demo/random';
import { openRegister } from '../../src/services/register';
import { groupBy } from '../../src/utils/collections';
import { createChildBundle, deleteChildBundle, runUntilKilled } from './support/childProcess';
import { FAULT_SEED, KILL_COUNT } from './support/settings';
import {
  copyRegister,
  createWorkload,
  expectConsistentRegister,
  readState,
  WORKLOAD_NAMES,
} from './support/workloads';

jest.mock('../../src/config/backup', () => require('../support/quickBackupConfig'));

beforeAll(createChildBundle);
afterAll(deleteChildBundle);

const KILLS_PER_WORKLOAD = Math.ceil(KILL_COUNT / WORKLOAD_NAMES.length);

jest.setTimeout(180_000 + KILLS_PER_WORKLOAD * 10_000);

/** Aims every other kill at a commit, a close or a file change, since those write to the disk. */
function pickKillPoints({ calls }) {
  const random = createRandom(FAULT_SEED);
  const writingCalls = calls.filter((call) => call.kind !== 'statement');
  return Array.from({ length: KILLS_PER_WORKLOAD }, (_, killIndex) => {
    const call = random.pickItem(killIndex % 2 === 0 ? writingCalls : calls);
    return { ...call, delayMs: random.getFraction() * call.durationMs };
  });
}

async function killAndVerify(workload, { callIndex, stepIndex, kind, delayMs }) {
  const platform = copyRegister(workload);

  const child = await runUntilKilled({
    directory: platform.directory,
    steps: workload.steps,
    targetCallIndex: callIndex,
    delayMs,
  });
  expect(child).toMatchObject({ signal: 'SIGKILL', acknowledgedCount: stepIndex });

  const context = await openRegister(platform);
  const state = await readState(context);
  const [stateBefore, stateAfter] = workload.states.slice(stepIndex);
  expect([stateBefore, stateAfter]).toContainEqual(state);
  await expectConsistentRegister(context);
  await context.database.close();

  return {
    kind,
    isInsideCall: child.events.at(-1) === 'callStarted',
    isApplied: JSON.stringify(state) !== JSON.stringify(stateBefore),
  };
}

function printSummary(name, kills) {
  for (const [kind, group] of groupBy(kills, (kill) => kill.kind)) {
    const countKills = (predicate) => group.filter(predicate).length;
    const counts = {
      kills: group.length,
      insideCall: countKills((kill) => kill.isInsideCall),
      applied: countKills((kill) => kill.isApplied),
      appliedInsideCall: countKills((kill) => kill.isInsideCall && kill.isApplied),
    };
    process.stdout.write(`${name}, ${kind}: ${JSON.stringify(counts)}\n`);
  }
}

test.each(WORKLOAD_NAMES)(
  'a kill during %s keeps each acknowledged step, and all or none of the interrupted one',
  async (name) => {
    const workload = await createWorkload(name);

    const kills = [];
    for (const killPoint of pickKillPoints(workload)) {
      kills.push(await killAndVerify(workload, killPoint));
    }

    if (process.env.KILL_COUNT) printSummary(name, kills);
  },
);
