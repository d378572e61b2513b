import * as z from 'zod';
import { makeOptional, nameSchema } from './fields';
import { createMemberFormSchema, emergencyContactSchema, memberSchema } from './member';

// Excel saves a long number as it shows it, so "9.6E+11" has lost its digits.
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

/** The member form's rules, with labels by name instead of by id, and with emergency contacts. */
export function createRosterRowSchema(today) {
  const schema = createMemberFormSchema(today)
    .omit({ categoryId: true, groupIds: true, newPhotoBase64: true, isPhotoRemoved: true })
    .extend({
      licenceNo: memberSchema.shape.licenceNo.refine(
        (licenceNo) => !SCIENTIFIC_NOTATION_PATTERN.test(licenceNo),
      ),
      category: makeOptional(nameSchema),
      groups: z.array(nameSchema),
      archived: z.boolean(),
      emergencyContacts: z.array(emergencyContactSchema),
    });
  // Compiled, it checks a row four times as fast.
  return z.compile(schema);
}
