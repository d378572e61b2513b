import * as z from 'zod';
import { SELECTABLE_COLOURS } from '../../config/colours';

// Field rules shared by forms and services. An issue's message is a translation key, optionally
// followed by `:` and the number that fills its `count`. Parsing a parsed value changes nothing.

const REQUIRED = 'common.validation.required';

function createTextSchema(maxLength) {
  return z.string(REQUIRED).trim().max(maxLength, `common.validation.tooLong:${maxLength}`);
}

/** Makes `schema` optional: undefined and blank text become null. */
export function makeOptional(schema) {
  const isBlank = (value) => value === undefined || (typeof value === 'string' && !value.trim());
  return z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable());
}

export function createRequiredTextSchema(maxLength) {
  return createTextSchema(maxLength).min(1, REQUIRED);
}

export function createOptionalTextSchema(maxLength) {
  return makeOptional(createTextSchema(maxLength));
}

// A number copied from the phone's contacts carries invisible direction marks and no-break spaces.
const normalizedPhoneSchema = createTextSchema(30).overwrite((text) =>
  text
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Zs}/gu, ' ')
    .trim(),
);

export const NOTE_MAX_LENGTH = 4000;

export const idSchema = z.string(REQUIRED).min(1, REQUIRED);
export const nameSchema = createRequiredTextSchema(60);
export const noteSchema = createOptionalTextSchema(NOTE_MAX_LENGTH);
export const dateSchema = z.iso.date('common.validation.date');
export const timeSchema = z.iso.time({ precision: -1, error: 'common.validation.time' });
export const colourSchema = z.enum(SELECTABLE_COLOURS, REQUIRED);
export const phoneSchema = normalizedPhoneSchema.regex(
  /^[+ .]*\d[\d+ .]*$/,
  'common.validation.phone',
);

/** Returns an object check that `endField` is null, or on or after `startField`. */
export function createDateOrderCheck(startField, endField) {
  return z.refine((value) => value[endField] === null || value[endField] >= value[startField], {
    path: [endField],
    error: 'common.validation.endDate',
  });
}
