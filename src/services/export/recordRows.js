import { selectRecordsBySession } from '../../db/attendance';
import { iterateChunks } from '../../utils/progress';

const SESSIONS_PER_BATCH = 100;

/**
 * Yields batches of `buildRow(session, member, record)` for the attendance records of `sessions` and
 * `members`, in the order of both. SQL takes several times as long to join and sort them.
 */
export async function* readRecordRowBatches(reader, { sessions, members, buildRow, onProgress }) {
  const memberIndexById = new Map(members.map(({ id }, index) => [id, index]));

  function buildSessionRows(session, records = []) {
    return records
      .map((record) => ({ record, memberIndex: memberIndexById.get(record.memberId) }))
      .filter(({ memberIndex }) => memberIndex !== undefined)
      .sort((first, second) => first.memberIndex - second.memberIndex)
      .map(({ record, memberIndex }) => buildRow(session, members[memberIndex], record));
  }

  for await (const batch of iterateChunks(sessions, SESSIONS_PER_BATCH, onProgress)) {
    const sessionIds = batch.map(({ id }) => id);
    const recordsBySession = await selectRecordsBySession(reader, sessionIds);
    yield batch.flatMap((session) => buildSessionRows(session, recordsBySession.get(session.id)));
  }
}
