import { createRecordSelector } from '../../db/attendance';
import { iterateChunks } from '../../utils/progress';

const SESSIONS_PER_BATCH = 100;

const getId = ({ id }) => id;

/**
 * Yields batches of `buildRow(session, member, record)` for the attendance records of `sessions` and
 * `members`, in the order of both. SQL takes several times as long to join and sort them.
 */
export async function* readRecordRowBatches(reader, { sessions, members, buildRow, onProgress }) {
  const selectRecords = await createRecordSelector(reader, members.map(getId));
  for await (const batch of iterateChunks(sessions, SESSIONS_PER_BATCH, onProgress)) {
    const recordsBySessionId = await selectRecords(batch.map(getId));
    const rows = [];
    for (const session of batch) {
      for (const record of recordsBySessionId.get(session.id)) {
        rows.push(buildRow(session, members[record.memberIndex], record));
      }
    }
    yield rows;
  }
}
