import { buildMemberTable } from '../csv/memberTable';
import { selectMemberRecords } from '../db/memberRecords';
import { shareCsv } from './fileSharing';
import { listMembers } from './members';

function shareMembers(context, { fileName, language, members }) {
  const { header, rows } = buildMemberTable(members);
  return shareCsv(context, { fileName, language, header, rowBatches: [rows] });
}

/** Shares the members who match `filters` or, without `filters`, everyone, archived or not. */
export async function exportMembers(context, { fileName, language, filters }) {
  const memberIds = filters && (await listMembers(context, filters)).map((member) => member.id);
  const members = await selectMemberRecords(context.database, memberIds);
  await shareMembers(context, { fileName, language, members });
}

/** Shares a members file that has only its header. */
export function exportTemplate(context, { fileName, language }) {
  return shareMembers(context, { fileName, language, members: [] });
}
