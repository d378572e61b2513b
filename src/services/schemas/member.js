import * as z from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  makeOptional,
  nameSchema,
  noteSchema,
  phoneSchema,
} from './fields';

export const SEXES = ['female', 'male', 'other'];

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
