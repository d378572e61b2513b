import { insertMembers } from '../db/members';
import { selectMembers } from '../db/memberSearch';
import { getTimestamp, getToday } from './clock';
import { assertCanAddMember } from './memberLimit';
import { memberSchema } from './schemas/member';

/** Lists the members who match `filters`, by last name, then first name. */
export function listMembers(context, filters = {}) {
  return selectMembers(context.database, { ...filters, today: getToday(context) });
}

/** Creates a member and returns the id. Throws MEMBER_LIMIT_ERROR at the free limit. */
export async function createMember(context, input) {
  const timestamp = getTimestamp(context);
  const member = {
    ...memberSchema.parse(input),
    id: context.platform.crypto.createId(),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  await context.database.transaction(async (transaction) => {
    await assertCanAddMember(context, transaction);
    await insertMembers(transaction, [member]);
  });
  return member.id;
}
