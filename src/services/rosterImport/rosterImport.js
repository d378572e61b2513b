import { insertEmergencyContacts } from '../../db/emergencyContacts';
import { selectFullMembers } from '../../db/fullMembers';
import { updateMembersArchived, upsertMembers } from '../../db/members';
import { iterateChunks, scaleProgress } from '../../utils/progress';
import { normalizeSearchText } from '../../utils/text';
import { listClasses } from '../classes/classes';
import { getTimestamp } from '../clock';
import { writeEnrolments } from '../classes/enrolments';
import { ensureCategories, ensureGroups } from '../members/labels';
import { readMemberQuota } from '../subscription/memberLimit';
import { planImport } from './rosterPlanning';

const PEOPLE_PER_CHUNK = 500;

// The progress once each step before the writes has ended.
const BASELINE_FRACTION = 0.1;
const PLAN_FRACTION = 0.25;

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

/** Creates the missing labels of `people`. Returns the Maps `categoryIds` and `groupIds`, by name. */
async function resolveLabels(context, transaction, people) {
  const categoryNames = people.map(({ member }) => member.category);
  const groupNames = people.flatMap(({ member }) => member.groups);
  return {
    categoryIds: await resolveLabelIds(context, transaction, ensureCategories, categoryNames),
    groupIds: await resolveLabelIds(context, transaction, ensureGroups, groupNames),
  };
}

/** Lists the contacts to insert for `person`. Those of a stored member are never added to. */
function listNewContacts({ member, stored }) {
  return stored?.emergencyContacts.length > 0 ? [] : member.emergencyContacts;
}

/** Inserts or updates the members of `people`. Returns a Map from each person to its member id. */
async function writePeople(context, transaction, people, onProgress) {
  const { createId } = context.platform.crypto;
  const timestamp = getTimestamp(context);
  const { categoryIds, groupIds } = await resolveLabels(context, transaction, people);
  // In ascending order, each chunk touches only its own share of the pages of every index by id.
  const newIds = people.map(() => createId()).sort();
  const idByPerson = new Map(
    people.map((person, index) => [person, person.stored?.id ?? newIds[index]]),
  );

  function toMember(person) {
    const { member } = person;
    return {
      id: idByPerson.get(person),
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
      createdAt: member.createdAt ?? timestamp,
      updatedAt: timestamp,
      categoryId: categoryIds.get(member.category) ?? null,
      groupIds: member.groups.map((name) => groupIds.get(name)),
    };
  }

  function toContacts(person) {
    const memberId = idByPerson.get(person);
    return listNewContacts(person).map((contact) => ({ id: createId(), memberId, ...contact }));
  }

  for await (const chunk of iterateChunks(people, PEOPLE_PER_CHUNK, onProgress)) {
    await upsertMembers(transaction, chunk.map(toMember));
    await insertEmergencyContacts(transaction, chunk.flatMap(toContacts));
  }
  return idByPerson;
}

/**
 * Imports the `entries` of parseRoster in one transaction, and enrols everyone in `slotId` if given.
 * `linesAddedAsNew` and `shouldRestore` are planImport's. Returns the counts and the skipped rows.
 */
export function importRoster(
  context,
  { slotId, isOverCapacityConfirmed, onProgress, ...planInput },
) {
  return context.database.transaction(async (transaction) => {
    const baseline = await readImportBaseline(context, transaction);
    await onProgress?.(BASELINE_FRACTION);
    const plan = planImport({ ...planInput, ...baseline });
    const changedPeople = [...plan.newPeople, ...plan.completedPeople];
    const onWriteProgress = scaleProgress(onProgress, PLAN_FRACTION, 1);
    const idByPerson = await writePeople(context, transaction, changedPeople, onWriteProgress);
    const getMemberId = (person) => person.stored?.id ?? idByPerson.get(person);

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
    await onProgress?.(1);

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
