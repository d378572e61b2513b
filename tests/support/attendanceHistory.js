import { DEFAULT_COLUMNS } from '../../src/config/reports';
import { insertRows } from '../../src/db/rows';
import { addDays } from '../../src/utils/dates';
import { getSessionKey } from '../../src/utils/sessionKey';
import { TODAY } from './testPlatform';
import { createTestContext, seedClass, seedFinishedRoll } from './testRegister';

const STATUS_BY_LETTER = {
  P: 'present',
  L: 'late',
  J: 'absent_justified',
  A: 'absent_unjustified',
  E: 'exempt',
  U: 'unmarked',
};

/**
 * Creates a weekly class with finished rolls, the last of them on `lastDate`. `history` maps each
 * "First Last" to one letter of STATUS_BY_LETTER per roll. Adds `sessionKeys` to seedClass's result.
 */
export async function seedHistory(context, history, { activity, lastDate = TODAY, slot } = {}) {
  const letterRows = Object.values(history);
  const rollCount = letterRows[0].length;
  const fromDate = addDays(lastDate, -7 * (rollCount - 1));
  const names = Object.keys(history);
  const seededClass = await seedClass(context, { names, activity, slot: { fromDate, ...slot } });
  const { slotId, memberIds } = seededClass;

  const sessionKeys = [];
  for (let rollIndex = 0; rollIndex < rollCount; rollIndex += 1) {
    const sessionKey = getSessionKey({ slotId, date: addDays(fromDate, 7 * rollIndex) });
    const marks = memberIds.map((id, index) => [
      id,
      STATUS_BY_LETTER[letterRows[index][rollIndex]],
    ]);
    await seedFinishedRoll(context, sessionKey, Object.fromEntries(marks));
    sessionKeys.push(sessionKey);
  }
  return { ...seededClass, sessionKeys };
}

export async function createHistoryFixture(history, options) {
  const context = await createTestContext();
  return { context, ...(await seedHistory(context, history, options)) };
}

/** Creates a group of `memberIds` whose id is its `name`. */
export async function seedGroup({ database }, name, memberIds) {
  const group = { id: name, name, normalizedName: name.toLowerCase(), colour: 'teal' };
  await insertRows(database, 'groups', [group]);
  const links = memberIds.map((memberId) => ({ memberId, groupId: name }));
  await insertRows(database, 'memberGroups', links);
}

/** Returns a report over all time, with the default columns unless `columns` is given. */
export function buildReport({ rowType = 'record', columns, ...filters } = {}) {
  return {
    rowType,
    columns: columns ?? DEFAULT_COLUMNS[rowType],
    filters: { period: { type: 'all' }, ...filters },
  };
}
