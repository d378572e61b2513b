import { upsertAttendance } from '../../db/attendance';
import { selectNewlyCoveredAbsences } from '../../db/exemptions';
import { deleteRow } from '../../db/rows';
import { getTimestamp } from '../clock';
import { writeMemberRecord } from './memberRecords';
import { exemptionSchema } from '../schemas/member';

async function readConvertibleAbsences(executor, exemption) {
  return exemption.scope === 'full' ? selectNewlyCoveredAbsences(executor, exemption) : [];
}

/** Counts the recorded absences that saving `exemption` can turn into exempt. */
export async function countConvertibleAbsences({ database }, exemption) {
  return (await readConvertibleAbsences(database, exemption)).length;
}

/**
 * Updates the exemption `id`, or adds one to `memberId` when `id` is undefined. Stored marks change
 * only with `shouldConvertAbsences`, and then only the absences that it newly covers in full.
 */
export function saveExemption(context, { id, memberId, shouldConvertAbsences, ...input }) {
  return context.database.transaction(async (transaction) => {
    const exemption = { ...exemptionSchema.parse(input), id, memberId };
    if (shouldConvertAbsences) {
      const markedAt = getTimestamp(context);
      const absences = await readConvertibleAbsences(transaction, exemption);
      await upsertAttendance(
        transaction,
        absences.map((absence) => ({ ...absence, status: 'exempt', markedAt })),
      );
    }
    await writeMemberRecord(context, transaction, 'exemptions', exemption);
  });
}

export function deleteExemption({ database }, { id }) {
  return deleteRow(database, 'exemptions', id);
}
