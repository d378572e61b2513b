import { selectEmergencyContacts } from '../../db/emergencyContacts';
import { selectMember } from '../../db/members';
import { deleteRow } from '../../db/rows';
import { formatFullName } from '../../utils/text';
import { writeMemberRecord } from './memberRecords';
import { emergencyContactSchema } from '../schemas/member';

/** Lists who to call about a member: the emergency contacts or, without any, the member. */
export function listCallTargets({ database }, { memberId }) {
  return database.read(async (reader) => {
    const contacts = await selectEmergencyContacts(reader, memberId);
    if (contacts.length > 0) return contacts;
    const member = await selectMember(reader, memberId);
    if (!member?.phone) return [];
    return [{ id: member.id, name: formatFullName(member), relation: null, phone: member.phone }];
  });
}

/** Updates the contact `id`, or adds one to `memberId` when `id` is undefined. */
export async function saveEmergencyContact(context, { id, memberId, ...input }) {
  const contact = { ...emergencyContactSchema.parse(input), id, memberId };
  await writeMemberRecord(context, context.database, 'emergencyContacts', contact);
}

export function deleteEmergencyContact({ database }, { id }) {
  return deleteRow(database, 'emergencyContacts', id);
}
