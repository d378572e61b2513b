import { createHash, randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { createMember } from '../../../src/services/members/members';
import { openRegister } from '../../../src/services/register';
import { addDays } from '../../../src/utils/dates';
import { getSessionKey } from '../../../src/utils/sessionKey';
import {
  createBackupBytes,
  createSampleContext,
  listStoredFiles,
  readContents,
} from '../../support/backups';
import { parseLines } from '../../support/rosters';
import { TODAY } from '../../support/testPlatform';
import { generateNames, seedClass, seedExemption, seedMarks } from '../../support/testRegister';
import { createPersistentPlatform, runStep } from './steps';
import { interceptStorageCalls } from './storageCalls';

const ROLL_DATES = [addDays(TODAY, -14), addDays(TODAY, -7), TODAY];
const IMPORT_ROW_COUNT = 100;
const PHOTO_BYTE_COUNT = 100_000;

function createMarkingSteps(_context, { sessionKey, memberIds }) {
  const createStep = (ids, status) => ({
    name: 'saveMarks',
    input: { sessionKey, marks: ids.map((memberId) => ({ memberId, status })) },
  });
  return [
    ...memberIds.slice(0, 10).map((memberId) => createStep([memberId], 'late')),
    createStep(memberIds, 'present'),
    createStep(memberIds.slice(5), 'unmarked'),
  ];
}

async function createFinishSteps(context, { slotId, sessionKey, memberIds }) {
  await seedExemption(context, { memberId: memberIds[0] });
  await seedMarks(context, sessionKey, { [memberIds[1]]: 'present' });
  return ROLL_DATES.map((date) => ({
    name: 'finishRoll',
    input: { sessionKey: getSessionKey({ slotId, date }), absentMemberIds: memberIds },
  }));
}

// The second import completes the members of the first, and adds as many again.
async function createImportSteps(_context, { slotId }) {
  async function createStep(header, rowCount, formatCells) {
    const rows = generateNames(rowCount).map(
      (name, index) => `${name.replace('Pupil ', 'Player;')};${formatCells(index)}`,
    );
    const { entries } = await parseLines([`firstName;lastName;${header}`, ...rows]);
    return { name: 'importRoster', input: { entries, slotId } };
  }
  return [
    await createStep('category', IMPORT_ROW_COUNT, (index) => `Level ${index % 4}`),
    await createStep(
      'groups;Parent name;Parent phone',
      2 * IMPORT_ROW_COUNT,
      (index) => `Squad ${index % 7};Dana Roux;06 39 98 45 67`,
    ),
  ];
}

async function createRestoreSteps(context) {
  const createMemberWithPhoto = (firstName) =>
    createMember(context, {
      firstName,
      lastName: 'Nguyen',
      newPhotoBase64: randomBytes(PHOTO_BYTE_COUNT).toString('base64'),
    });
  await createMemberWithPhoto('Maya');
  const fileBase64 = (await createBackupBytes(context)).toString('base64');
  await createMemberWithPhoto('Linh');
  return [{ name: 'restoreBackup', input: { fileBase64 } }, { name: 'relaunch' }];
}

const STEP_FACTORIES = {
  marking: createMarkingSteps,
  Finish: createFinishSteps,
  import: createImportSteps,
  restore: createRestoreSteps,
};

export const WORKLOAD_NAMES = Object.keys(STEP_FACTORIES);

/** Reads the row count and a digest of each table. That of `members` covers the decrypted photos. */
export async function readState(context) {
  const entries = Object.entries(await readContents(context)).map(([table, rows]) => {
    const digest = createHash('sha256').update(JSON.stringify(rows)).digest('hex');
    return [table, `${rows.length} rows, ${digest.slice(0, 16)}`];
  });
  return Object.fromEntries(entries);
}

/** Expects SQLite's own checks to pass, and no file beside one database and its photos. */
export async function expectConsistentRegister({ database, platform }) {
  expect(await database.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await database.all('PRAGMA foreign_key_check')).toEqual([]);
  const { photoCount } = await database.get('SELECT count(photoPath) AS photoCount FROM members');
  expect(await listStoredFiles(platform)).toHaveLength(1 + photoCount);
}

/** Returns a platform on a new copy of the workload's closed register. */
export function copyRegister({ directory }) {
  const platform = createPersistentPlatform();
  fs.cpSync(directory, platform.directory, { recursive: true });
  return platform;
}

async function recordReferenceRun({ directory, steps }) {
  const platform = copyRegister({ directory });
  const calls = [];
  let stepIndex = null;
  interceptStorageCalls(platform, async (kind, runCall) => {
    if (stepIndex === null) return runCall();
    const startTimeMs = performance.now();
    const result = await runCall();
    const durationMs = performance.now() - startTimeMs;
    calls.push({ callIndex: calls.length, stepIndex, kind, durationMs });
    return result;
  });

  // After a restore, `context` still reads the replaced register, so this launches a copy.
  const readStateAtLaunch = async () => readState(await openRegister(copyRegister(platform)));
  const context = await openRegister(platform);
  const states = [await readStateAtLaunch()];
  for (const index of steps.keys()) {
    stepIndex = index;
    await runStep(context, steps, index);
    stepIndex = null;
    states.push(await readStateAtLaunch());
  }
  return { calls, states };
}

/**
 * Returns the `directory` of a closed register, the `steps` to run on it, and what a run without
 * faults gives: its storage `calls`, and in `states[n]` what a launch finds after n steps.
 */
export async function createWorkload(name) {
  const context = await createSampleContext();
  const slot = { fromDate: ROLL_DATES[0] };
  const seededClass = await seedClass(context, { names: generateNames(30), slot });
  const steps = await STEP_FACTORIES[name](context, seededClass);
  await context.database.close();

  const { directory, keyStore } = context.platform;
  await createPersistentPlatform(directory).keyStore.writeKey(await keyStore.readKey());
  return { directory, steps, ...(await recordReferenceRun({ directory, steps })) };
}
