import { insertEmergencyContacts } from '../../db/emergencyContacts';
import { selectFullMembers } from '../../db/fullMembers';
import { insertMembers, updateMembers, updateMembersArchived } from '../../db/members';
import { normalizeSearchText } from '../../utils/text';
import { listClasses } from '../classes/classes';
import { getTimestamp } from '../clock';
import { writeEnrolments } from '../classes/enrolments';
import { ensureCategories, ensureGroups } from '../members/labels';
import { readMemberQuota } from '../subscription/memberLimit';
import { planImport } from './rosterPlanning';

async function readImportBaseline(context, executor) {
  const { remainingCount } = await readMemberQuota(context, executor);
  return { remainingCount, storedMembers: await selectFullMembers(executor) };
}

/** Returns the `storedMembers` and `remainingCount` of planImport, and the running `classes`. */
export async function getImportBaseline(context) {
  const baseline = await context.database.read((reader) => readImportBaseline(context, reader));
  const classes = await listClasses(context);
  return { ...baseline, classes: classes.filter((slot) => !slot.isEnded) };
}

/** Creates the missing labels of `names` with `ensureLabels`. Returns a Map from each name to its id. */
async function resolveLabelIds(context, transaction, ensureLabels, names) {
  const distinctNames = [...new Set(names)].filter(Boolean);
  const ids = await ensureLabels(context, transaction, distinctNames);
  return new Map(distinctNames.map((name) => [name, ids.get(normalizeSearchText(name))]));
}

/** Returns `members` with label ids in place of label names, and without their contacts. */
async function resolveLabels(context, transaction, members) {
  const categoryNames = members.map((member) => member.category);
  const groupNames = members.flatMap((member) => member.groups);
  const categoryIds = await resolveLabelIds(context, transaction, ensureCategories, categoryNames);
  const groupIds = await resolveLabelIds(context, transaction, ensureGroups, groupNames);
  return members.map((member) => ({
    id: member.id,
    firstName: member.firstName,
    lastName: member.lastName,
    birthDate: member.birthDate,
    sex: member.sex,
    licenceNo: member.licenceNo,
    phone: member.phone,
    email: member.email,
    address: member.address,
    notes: member.notes,
    medicalAlert: member.medicalAlert,
    archived: member.archived,
    createdAt: member.createdAt,
    updatedAt: member.updatedAt,
    categoryId: categoryIds.get(member.category) ?? null,
    groupIds: member.groups.map((name) => groupIds.get(name)),
  }));
}

function writeContacts({ platform }, transaction, members) {
  const contacts = members.flatMap(({ id: memberId, emergencyContacts }) =>
    emergencyContacts.map((contact) => ({ id: platform.crypto.createId(), memberId, ...contact })),
  );
  return insertEmergencyContacts(transaction, contacts);
}

/** Returns a Map from each of `people` to its new member id. */
async function writeNewPeople(context, transaction, people) {
  const timestamp = getTimestamp(context);
  const members = people.map(({ member }) => ({
    id: context.platform.crypto.createId(),
    createdAt: timestamp,
    updatedAt: timestamp,
    ...member,
  }));
  await insertMembers(transaction, await resolveLabels(context, transaction, members));
  await writeContacts(context, transaction, members);
  return new Map(people.map((person, index) => [person, members[index].id]));
}

async function writeCompletedPeople(context, transaction, people) {
  const updatedAt = getTimestamp(context);
  const members = await resolveLabels(
    context,
    transaction,
    people.map(({ member }) => ({ ...member, updatedAt })),
  );
  await updateMembers(transaction, members);
  const peopleWithoutContacts = people.filter(
    ({ stored }) => stored.emergencyContacts.length === 0,
  );
  await writeContacts(
    context,
    transaction,
    peopleWithoutContacts.map(({ member }) => member),
  );
}

/**
 * Imports the `entries` of parseRoster in one transaction, and enrols everyone in `slotId` if given.
 * `linesAddedAsNew` and `shouldRestore` are planImport's. Returns the counts and the skipped rows.
 */
export function importRoster(context, { slotId, isOverCapacityConfirmed, ...planInput }) {
  return context.database.transaction(async (transaction) => {
    const plan = planImport({ ...planInput, ...(await readImportBaseline(context, transaction)) });
    const newIds = await writeNewPeople(context, transaction, plan.newPeople);
    const getMemberId = (person) => person.stored?.id ?? newIds.get(person);

    await writeCompletedPeople(context, transaction, plan.completedPeople);
    await updateMembersArchived(transaction, {
      memberIds: plan.restoredPeople.map(getMemberId),
      isArchived: false,
      updatedAt: getTimestamp(context),
    });
    const memberIds = slotId ? plan.enrollablePeople.map(getMemberId) : [];
    if (memberIds.length > 0) {
      const enrolment = { slotIds: [slotId], memberIds, isOverCapacityConfirmed };
      await writeEnrolments(context, transaction, enrolment);
    }

    return {
      addedCount: plan.newRows.length,
      knownCount: plan.knownRows.length,
      completedCount: plan.completedPeople.length,
      restoredCount: plan.restoredPeople.length,
      enrolledCount: memberIds.length,
      skippedRows: plan.skippedRows.map(({ line, member }) => ({ line, member })),
    };
  });
}
