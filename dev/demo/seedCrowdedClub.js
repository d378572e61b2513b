import { updateMember } from '../../src/db/members';
import { updateRow } from '../../src/db/rows';
import { listClasses } from '../../src/services/classes';
import { getToday } from '../../src/services/clock';
import { enrolMembers } from '../../src/services/enrolments';
import { writePhoto } from '../../src/services/photos';
import { getWeekday } from '../../src/utils/dates';
import { createRandom } from './random';
import { seedDemoClub } from './seedDemoClub';

const CLASS_SIZE = 40;

// Each is 60 characters, the most that a name can have.
const LONG_NAMES = {
  firstName: 'Marie-Charlotte Anastasia Philippine Maximilienne Bernadette',
  lastName: 'Abercrombie-Fitzgerald de La Rochefoucauld-Montmorency-Laval',
};
const LONG_ACTIVITY_NAME = 'Self-defence and conflict management for adults of any level';

/** The demo club with what strains a layout: photos, the longest names and a class of 40 today. */
export async function seedCrowdedClub(context, { createPhoto }) {
  const { database } = context;
  const random = createRandom(40);
  await seedDemoClub(context);

  const members = await database.all('SELECT id, licenceNo, phone FROM members ORDER BY rowid');
  for (const { id } of members.filter((_member, index) => index % 5 !== 3)) {
    const photoPath = await writePhoto(context, await createPhoto(random));
    await updateRow(database, 'members', id, { photoPath });
  }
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
