import { deleteRow } from '../../db/rows';
import { writeMemberRecord } from './memberRecords';
import { observationSchema } from '../schemas/member';

/** Updates the observation `id`, or adds one to `memberId` when `id` is undefined. */
export async function saveObservation(context, { id, memberId, ...input }) {
  const observation = { ...observationSchema.parse(input), id, memberId };
  await writeMemberRecord(context, context.database, 'observations', observation);
}

export function deleteObservation({ database }, { id }) {
  return deleteRow(database, 'observations', id);
}
