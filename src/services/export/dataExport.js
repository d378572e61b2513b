import { writeCsv } from '../../csv/csvWriter';
import { buildMemberTable } from '../../csv/memberTable';
import { createZipWriter } from '../../csv/zipWriter';
import {
  selectExportRows,
  selectExportSessions,
  selectRecordsBySession,
  SMALL_EXPORT_TABLES,
} from '../../db/exportTables';
import { selectFullMembers } from '../../db/fullMembers';
import { splitIntoChunks } from '../../utils/collections';
import { shareNewFile } from './fileSharing';

const SESSIONS_PER_BATCH = 100;
const ATTENDANCE_HEADER = [
  'date',
  'startTime',
  'activity',
  'lastName',
  'firstName',
  'status',
  'reason',
  'markedAt',
  'sessionId',
  'memberId',
];

function buildMembersFile(members) {
  const { header, rows } = buildMemberTable(members);
  const rowsWithIds = members.map(({ createdAt, updatedAt, id }, index) => [
    ...rows[index],
    createdAt,
    updatedAt,
    id,
  ]);
  return { header: [...header, 'createdAt', 'updatedAt', 'id'], rowBatches: [rowsWithIds] };
}

// Joining and sorting the names here takes a fraction of the time that it takes in SQL.
async function* readAttendanceBatches(reader, members, onProgress) {
  const sessions = await selectExportSessions(reader);
  const memberIndexById = new Map(members.map(({ id }, index) => [id, index]));

  function buildRows({ id, date, startTime, activityName }, records = []) {
    records.sort((first, second) => memberIndexById.get(first[0]) - memberIndexById.get(second[0]));
    return records.map(([memberId, status, reason, markedAt]) => {
      const { lastName, firstName } = members[memberIndexById.get(memberId)];
      return [
        date,
        startTime,
        activityName,
        lastName,
        firstName,
        status,
        reason,
        markedAt,
        id,
        memberId,
      ];
    });
  }

  for (const [index, batch] of splitIntoChunks(sessions, SESSIONS_PER_BATCH).entries()) {
    await onProgress?.((index * SESSIONS_PER_BATCH) / sessions.length);
    const recordsBySession = await selectRecordsBySession(
      reader,
      batch.map(({ id }) => id),
    );
    yield batch.flatMap((session) => buildRows(session, recordsBySession.get(session.id)));
  }
}

async function writeArchive(reader, writeBytes, { language, onProgress }) {
  const zipWriter = createZipWriter(writeBytes);
  const addCsv = (name, content) =>
    zipWriter.addEntry(`${name}.csv`, (writeEntryBytes) =>
      writeCsv({ language, ...content }, writeEntryBytes),
    );

  const members = await selectFullMembers(reader);
  await addCsv('members', buildMembersFile(members));
  for (const [name, table] of Object.entries(SMALL_EXPORT_TABLES)) {
    const rows = await selectExportRows(reader, table);
    await addCsv(name, { header: Object.keys(table.columns), rowBatches: [rows] });
  }
  await addCsv('attendance', {
    header: ATTENDANCE_HEADER,
    rowBatches: readAttendanceBatches(reader, members, onProgress),
  });
  await zipWriter.finishArchive();
  await onProgress?.(1);
}

/** Shares the whole register as a ZIP of CSV files. No write can come between two of them. */
export function exportAllData(context, { fileName, ...options }) {
  return shareNewFile(context, { fileName, mimeType: 'application/zip' }, (writeBytes) =>
    context.database.read((reader) => writeArchive(reader, writeBytes, options)),
  );
}
