import { updateMember } from '../../src/db/members';
import { updateRow } from '../../src/db/rows';
import { listClasses } from '../../src/services/classes/classes';
import { getToday } from '../../src/services/clock';
import { enrolMembers } from '../../src/services/classes/enrolments';
import { getWeekday } from '../../src/utils/dates';
import { seedClubWithPhotos } from './seedClubWithPhotos';

const CLASS_SIZE = 40;

// Each is 60 characters, the most that a name can have.
const LONG_NAMES = {
  firstName: 'Marie-Charlotte Anastasia Philippine Maximilienne Bernadette',
  lastName: 'Abercrombie-Fitzgerald de La Rochefoucauld-Montmorency-Laval',
};
const LONG_ACTIVITY_NAME = 'Self-defence and conflict management for adults of any level';

/** The demo club with what strains a layout: photos, the longest names and a class of 40 today. */
export async function seedCrowdedClub(context, options) {
  const { database } = context;
  await seedClubWithPhotos(context, options);

  const members = await database.all('SELECT id, licenceNo, phone FROM members ORDER BY rowid');
  const { id: memberId, ...fields } = members[2];
  await updateMember(database, memberId, { ...fields, ...LONG_NAMES });

  const weekday = getWeekday(getToday(context));
  const [, judo, selfDefence] = (await listClasses(context)).filter(
    (slot) => slot.weekday === weekday,
  );
  await updateRow(database, 'activities', selfDefence.activityId, { name: LONG_ACTIVITY_NAME });
  await enrolMembers(context, {
    slotIds: [judo.id],
    memberIds: members.slice(0, CLASS_SIZE).map((member) => member.id),
    isOverCapacityConfirmed: true,
  });
}
