import * as z from 'zod';
import {
  createDateOrderCheck,
  createOptionalTextSchema,
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  makeOptional,
  nameSchema,
  NOTE_MAX_LENGTH,
  noteSchema,
  phoneSchema,
} from './fields';

export const SEXES = ['female', 'male', 'other'];
export const EXEMPTION_SCOPES = ['full', 'partial'];

const emailSchema = createRequiredTextSchema(254).regex(
  /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/,
  'common.validation.email',
);

/** The one member schema, for the form and the import. */
export const memberSchema = z.object({
  firstName: nameSchema,
  lastName: nameSchema,
  birthDate: makeOptional(dateSchema),
  sex: makeOptional(z.enum(SEXES)),
  licenceNo: createOptionalTextSchema(60),
  phone: makeOptional(phoneSchema),
  email: makeOptional(emailSchema),
  address: createOptionalTextSchema(500),
  notes: noteSchema,
  medicalAlert: createOptionalTextSchema(500),
  categoryId: makeOptional(idSchema),
  groupIds: z.array(idSchema).default([]),
});

/** Adds the form's photo fields to memberSchema, and rejects a `birthDate` after `today`. */
export function createMemberFormSchema(today) {
  return memberSchema.extend({
    birthDate: makeOptional(
      dateSchema.refine((date) => date <= today, 'members.form.futureBirthDate'),
    ),
    newPhotoBase64: makeOptional(z.string()),
    isPhotoRemoved: z.boolean().default(false),
  });
}

export const emergencyContactSchema = z.object({
  name: createRequiredTextSchema(120),
  relation: createOptionalTextSchema(60),
  phone: createRequiredTextSchema(30).pipe(phoneSchema),
});

export const exemptionSchema = z
  .object({
    startDate: dateSchema,
    endDate: dateSchema,
    scope: z.enum(EXEMPTION_SCOPES),
    note: createOptionalTextSchema(500),
  })
  .check(createDateOrderCheck('startDate', 'endDate'));

export const observationSchema = z.object({
  date: dateSchema,
  text: createRequiredTextSchema(NOTE_MAX_LENGTH),
});
