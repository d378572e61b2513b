import { insertRows, updateRow } from '../../db/rows';

/**
 * Writes an exemption, an emergency contact or an observation to `table`: it updates the row `id`,
 * or adds a row for `memberId` when `id` is undefined.
 */
export function writeMemberRecord({ platform }, executor, table, { id, memberId, ...fields }) {
  return id
    ? updateRow(executor, table, id, fields)
    : insertRows(executor, table, [{ ...fields, id: platform.crypto.createId(), memberId }]);
}
