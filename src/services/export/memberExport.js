import { CSV_MIME_TYPE, writeCsv } from '../../csv/csvWriter';
import { buildMemberTable } from '../../csv/memberTable';
import { selectFullMembers } from '../../db/fullMembers';
import { getToday } from '../clock';
import { shareNewFile } from './fileSharing';

function shareMembers(context, { fileName, language, members }) {
  const { header, rows } = buildMemberTable(members);
  return shareNewFile(context, { fileName, mimeType: CSV_MIME_TYPE }, (writeBytes) =>
    writeCsv({ language, header, rowBatches: [rows] }, writeBytes),
  );
}

/** Shares the members who match the `filters` of listMembers: by default, archived ones too. */
export async function exportMembers(context, { filters = { isArchived: null }, ...file }) {
  const today = getToday(context);
  const members = await selectFullMembers(context.database, { ...filters, today });
  return shareMembers(context, { ...file, members });
}

/** Shares a members file that has only its header. */
export function exportTemplate(context, { fileName, language }) {
  return shareMembers(context, { fileName, language, members: [] });
}
