import { writeCsv } from '../../csv/csvWriter';
import { buildMemberTable } from '../../csv/memberTable';
import { createZipWriter } from '../../csv/zipWriter';
import { selectExportRows, selectExportSessions, SMALL_EXPORT_TABLES } from '../../db/exportTables';
import { selectFullMembers } from '../../db/fullMembers';
import { scaleProgress } from '../../utils/progress';
import { shareNewFile } from './fileSharing';
import { readRecordRowBatches } from './recordRows';

// The share of the progress bar that the files before the attendance take.
const SMALL_TABLES_FRACTION = 0.2;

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

function buildAttendanceRow(session, member, record) {
  return [
    session.date,
    session.startTime,
    session.activityName,
    member.lastName,
    member.firstName,
    record.status,
    record.reason,
    record.markedAt,
    session.id,
    member.id,
  ];
}

async function writeArchive(reader, writeBytes, { language, onProgress }) {
  const zipWriter = createZipWriter(writeBytes);
  const addCsv = (name, content) =>
    zipWriter.addEntry(`${name}.csv`, (writeEntryBytes) =>
      writeCsv({ language, ...content }, writeEntryBytes),
    );

  const members = await selectFullMembers(reader);
  await addCsv('members', buildMembersFile(members));
  const smallTables = Object.entries(SMALL_EXPORT_TABLES);
  for (const [index, [name, table]] of smallTables.entries()) {
    await onProgress?.((SMALL_TABLES_FRACTION * (index + 1)) / smallTables.length);
    const rows = await selectExportRows(reader, table);
    await addCsv(name, { header: Object.keys(table.columns), rowBatches: [rows] });
  }
  await addCsv('attendance', {
    header: ATTENDANCE_HEADER,
    rowBatches: readRecordRowBatches(reader, {
      sessions: await selectExportSessions(reader),
      members,
      buildRow: buildAttendanceRow,
      onProgress: scaleProgress(onProgress, SMALL_TABLES_FRACTION, 1),
    }),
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
