import { selectFilterOptions } from '../../db/filterOptions';
import { selectRegisterMembers } from '../../db/registerGrid';
import { selectMemberCounts, selectSessionCounts } from '../../db/statistics';
import { sumStatusCounts } from '../../utils/statusCounts';
import { createClassNotFoundError } from '../classes/classes';
import { readRecordRowBatches } from '../export/recordRows';
import { getElapsedRange } from './statistics';
import { listSessions } from '../sessions/timetable';

/** Gives each of `items` the `countsByStatus` that `counts` holds for its id. */
function attachCounts(items, counts) {
  const countsById = new Map(counts.map(({ id, countsByStatus }) => [id, countsByStatus]));
  return items.map((item) => ({ ...item, countsByStatus: countsById.get(item.id) ?? {} }));
}

async function readMemberRows(reader, scope, countedSessions) {
  const counts = await selectMemberCounts(reader, scope, []);
  const members = await selectRegisterMembers(reader, {
    slotId: scope.slotId,
    date: scope.endDate,
    memberIds: counts.map(({ id }) => id),
  });
  const rows = members.map((member) => ({ ...member, statusByDate: {} }));
  const markBatches = readRecordRowBatches(reader, {
    sessions: countedSessions,
    members: rows,
    buildRow: ({ date }, row, { status }) => ({ row, date, status }),
  });
  for await (const marks of markBatches) {
    for (const { row, date, status } of marks) row.statusByDate[date] = status;
  }
  return attachCounts(rows, counts);
}

/**
 * Returns a class's `{ slot, sessions, members, countsByStatus }` from `startDate` to `endDate` or
 * today. Every session is listed; a member's `statusByDate` holds the marks of finished rolls.
 */
export async function getRegisterGrid(context, { slotId, startDate, endDate }) {
  const scope = { ...(await getElapsedRange(context, { startDate, endDate })), slotId };
  const sessions = await listSessions(context, scope);
  return context.database.read(async (reader) => {
    const slot = (await selectFilterOptions(reader)).slotId.find(({ id }) => id === slotId);
    if (!slot) throw createClassNotFoundError(slotId);
    const sessionCounts = await selectSessionCounts(reader, scope, ['date']);
    return {
      slot,
      sessions: attachCounts(sessions, sessionCounts),
      members: await readMemberRows(reader, scope, sessionCounts),
      countsByStatus: sumStatusCounts(sessionCounts),
    };
  });
}
