import fs from 'node:fs';
import path from 'node:path';
import { saveEmergencyContact } from '../../src/services/members/emergencyContacts';
import { saveLabel } from '../../src/services/members/labels';
import { getMemberProfile, listMemberHistory } from '../../src/services/members/memberProfile';
import { editMember } from '../../src/services/members/members';
import { saveObservation } from '../../src/services/members/observations';
import { addDays } from '../../src/utils/dates';
import { getSessionKey } from '../../src/utils/sessionKey';
import { TODAY } from './testPlatform';
import { createClassFixture, seedExemption, seedFinishedRoll } from './testRegister';

export const PHOTO_BYTES = Buffer.from('JPEG of Jade');
export const PHOTO_BASE64 = PHOTO_BYTES.toString('base64');
export const JADE = { firstName: 'Jade', lastName: 'Chevalier' };
export const MOTHER = { name: 'Claire Chevalier', relation: 'Mother', phone: '06 39 98 12 34' };

/**
 * Opens a register whose class has Jade Chevalier (`memberId`) and Malo Bernard. Jade has one of
 * `statuses` in each weekly finished roll, the last one a week before TODAY; Malo is present.
 */
export async function createMemberFixture({ statuses = [] } = {}) {
  const fromDate = addDays(TODAY, -7 * statuses.length);
  const fixture = await createClassFixture({
    names: ['Jade Chevalier', 'Malo Bernard'],
    slot: { fromDate },
  });
  const [memberId, otherMemberId] = fixture.memberIds;
  for (const [index, status] of statuses.entries()) {
    const sessionKey = getSessionKey({
      slotId: fixture.slotId,
      date: addDays(fromDate, 7 * index),
    });
    await seedFinishedRoll(fixture.context, sessionKey, {
      [memberId]: status,
      [otherMemberId]: 'present',
    });
  }
  return { ...fixture, memberId, otherMemberId };
}

/** Like createMemberFixture, where Jade has every field, a photo and one record of each kind. */
export async function createCompleteMemberFixture() {
  const fixture = await createMemberFixture({ statuses: ['present', 'absent_unjustified'] });
  const { context, memberId } = fixture;
  await editMember(context, {
    ...JADE,
    memberId,
    birthDate: '2015-06-04',
    sex: 'female',
    licenceNo: '0482913',
    phone: '06 39 98 45 67',
    email: 'jade@example.org',
    address: '4 rue des Lilas',
    notes: 'Leaves at 18:00',
    medicalAlert: 'Asthma',
    categoryId: await saveLabel(context, { kind: 'category', name: 'Juniors' }),
    groupIds: [await saveLabel(context, { kind: 'group', name: 'Competition', colour: 'teal' })],
    newPhotoBase64: PHOTO_BASE64,
  });
  await saveEmergencyContact(context, { memberId, ...MOTHER });
  await seedExemption(context, { memberId, note: 'Sprained wrist' });
  await saveObservation(context, { memberId, date: TODAY, text: 'Ready for the orange belt' });
  return fixture;
}

export function readProfile({ context, memberId }) {
  return getMemberProfile(context, { memberId });
}

/** Reads the statuses of a member's history, oldest first. */
export async function readHistoryStatuses({ context, memberId }) {
  return (await listMemberHistory(context, { memberId })).map(({ status }) => status).reverse();
}

/** Lists the files of the platform's sandbox, cache included, that hold `content` unencrypted. */
export function findFilesContaining({ directory }, content) {
  return fs
    .readdirSync(directory, { recursive: true })
    .map((name) => path.join(directory, name))
    .filter((file) => fs.statSync(file).isFile() && fs.readFileSync(file).includes(content));
}
