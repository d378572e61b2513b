import * as z from 'zod';
import {
  colourSchema,
  createOptionalTextSchema,
  dateSchema,
  makeOptional,
  nameSchema,
  noteSchema,
  timeSchema,
} from './fields';

const CAPACITY_MESSAGE = 'classes.validation.capacity';

const activitySchema = z.object({
  name: nameSchema,
  colour: colourSchema,
  capacity: makeOptional(
    z.coerce
      .number(CAPACITY_MESSAGE)
      .int(CAPACITY_MESSAGE)
      .min(1, CAPACITY_MESSAGE)
      .max(9999, CAPACITY_MESSAGE),
  ),
  notes: noteSchema,
});

const slotSchema = z
  .object({
    weekday: z.int().min(1).max(7),
    startTime: timeSchema,
    endTime: timeSchema,
    location: createOptionalTextSchema(60),
    intervalWeeks: z.literal([1, 2]).default(1),
    fromDate: dateSchema,
    toDate: makeOptional(dateSchema),
  })
  .refine((slot) => slot.endTime > slot.startTime, {
    path: ['endTime'],
    error: 'common.validation.endTime',
  })
  .refine((slot) => slot.toDate === null || slot.toDate >= slot.fromDate, {
    path: ['toDate'],
    error: 'common.validation.endDate',
  });

export const classSchema = z.object({ activity: activitySchema, slot: slotSchema });
