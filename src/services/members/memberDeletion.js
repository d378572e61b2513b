import { truncateWriteAheadLog } from '../../db/connection';
import { countAttendanceRecords } from '../../db/memberHistory';
import { deleteMemberRows } from '../../db/members';
import { deleteOrphanPhotos } from './photos';

/** Counts the attendance records that deleting `memberIds` would delete. */
export function countMemberRecords({ database }, { memberIds }) {
  return countAttendanceRecords(database, memberIds);
}

/** Deletes every row about `memberIds`, then their photos, old row copies and cached exports. */
export async function deleteMembers(context, { memberIds }) {
  const { database, platform } = context;
  await database.transaction((transaction) => deleteMemberRows(transaction, memberIds));

  // The deletion is committed, so a failed step must not skip the others. Launch deletes the files.
  await truncateWriteAheadLog(database).catch(platform.logError);
  await deleteOrphanPhotos(context).catch(platform.logError);
  await platform.files.deleteTemporaryFiles().catch(platform.logError);
}
