import {
  insertMemberGroups,
  upsertMembers,
  replaceMemberGroups,
  selectMember,
  selectMembersByIdentity,
  updateMember,
  updateMembersArchived,
  updateMembersCategory,
} from '../../db/members';
import { selectMemberIds, selectMembers } from '../../db/memberSearch';
import { AppError } from '../../utils/AppError';
import { getTimestamp, getToday } from '../clock';
import { assertCanAddMember } from '../subscription/memberLimit';
import { deletePhoto, runWithNewPhoto } from './photos';
import { createMemberFormSchema } from '../schemas/member';

/**
 * Lists members by last name, then first name. `filters` combine: `query`, `categoryId`, `groupId`,
 * `slotId`, `hasValidExemption`, `hasNoContact` and `isArchived`, which defaults to false.
 */
export function listMembers(context, filters = {}) {
  return selectMembers(context.database, { ...filters, today: getToday(context) });
}

/** Like listMembers, with only the ids. */
export function listMemberIds(context, filters) {
  return selectMemberIds(context.database, { ...filters, today: getToday(context) });
}

export async function readMember(executor, memberId) {
  const member = await selectMember(executor, memberId);
  if (!member) throw new AppError('members.errors.notFound', `no member has the id ${memberId}`);
  return member;
}

/**
 * Returns a member who has the names and `birthDate` of `input`, or null. It is also null when
 * `memberId` already has that identity, so that an accepted duplicate is reported once.
 */
export async function findDuplicateMember({ database }, { memberId, ...input }) {
  const members = await selectMembersByIdentity(database, input);
  return members.some((member) => member.id === memberId) ? null : (members[0] ?? null);
}

function parseMemberForm(context, input) {
  return createMemberFormSchema(getToday(context)).parse(input);
}

/** Creates a member and returns the id. Throws MEMBER_LIMIT_ERROR at the free limit. */
export async function createMember(context, input) {
  const { newPhotoBase64, isPhotoRemoved, ...fields } = parseMemberForm(context, input);
  const id = context.platform.crypto.createId();
  const timestamp = getTimestamp(context);
  await runWithNewPhoto(context, newPhotoBase64, (photoPath) =>
    context.database.transaction(async (transaction) => {
      await assertCanAddMember(context, transaction);
      await upsertMembers(transaction, [
        { ...fields, id, photoPath, createdAt: timestamp, updatedAt: timestamp },
      ]);
    }),
  );
  return id;
}

/** Replaces a member's fields. The photo stays unless `newPhotoBase64` or `isPhotoRemoved` is set. */
export async function editMember(context, { memberId, ...input }) {
  const { newPhotoBase64, isPhotoRemoved, groupIds, ...fields } = parseMemberForm(context, input);
  const isPhotoChanged = newPhotoBase64 !== null || isPhotoRemoved;
  const previousMember = await runWithNewPhoto(context, newPhotoBase64, (newPhotoPath) =>
    context.database.transaction(async (transaction) => {
      const member = await readMember(transaction, memberId);
      await updateMember(transaction, memberId, {
        ...fields,
        photoPath: isPhotoChanged ? newPhotoPath : member.photoPath,
        updatedAt: getTimestamp(context),
      });
      await replaceMemberGroups(transaction, memberId, groupIds);
      return member;
    }),
  );
  if (isPhotoChanged && previousMember.photoPath) {
    await deletePhoto(context, previousMember.photoPath);
  }
}

/** A null `categoryId` removes the members' category. */
export function setMembersCategory(context, { memberIds, categoryId }) {
  const updatedAt = getTimestamp(context);
  return updateMembersCategory(context.database, { memberIds, categoryId, updatedAt });
}

export function addMembersToGroup({ database }, { memberIds, groupId }) {
  return insertMemberGroups(
    database,
    memberIds.map((memberId) => ({ memberId, groupId })),
  );
}

export function setMembersArchived(context, { memberIds, isArchived }) {
  const updatedAt = getTimestamp(context);
  return updateMembersArchived(context.database, { memberIds, isArchived, updatedAt });
}
