import { selectEmergencyContacts } from '../../db/emergencyContacts';
import { selectExemptions } from '../../db/exemptions';
import { selectMemberGroups } from '../../db/labels';
import { selectMemberEnrolments, selectMemberHistory } from '../../db/memberHistory';
import { selectObservations } from '../../db/observations';
import { getSessionKey } from '../../utils/sessionKey';
import { readMember } from './members';

/** Returns a member with `groups`, `enrolments`, `exemptions`, `contacts` and `observations`. */
export function getMemberProfile({ database }, { memberId }) {
  return database.read(async (reader) => ({
    ...(await readMember(reader, memberId)),
    groups: await selectMemberGroups(reader, memberId),
    enrolments: await selectMemberEnrolments(reader, memberId),
    exemptions: await selectExemptions(reader, memberId),
    contacts: await selectEmergencyContacts(reader, memberId),
    observations: await selectObservations(reader, memberId),
  }));
}

/** Lists a member's attendance records, latest first: all of them, or the first `limit`. */
export async function listMemberHistory({ database }, { memberId, limit }) {
  const records = await selectMemberHistory(database, { memberId, limit });
  return records.map((record) => ({ ...record, sessionKey: getSessionKey(record) }));
}
