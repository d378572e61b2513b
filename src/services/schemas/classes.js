import * as z from 'zod';
import {
  colourSchema,
  createDateOrderCheck,
  createOptionalTextSchema,
  dateSchema,
  idSchema,
  makeOptional,
  nameSchema,
  noteSchema,
  timeSchema,
} from './fields';

const CAPACITY_MESSAGE = 'classes.validation.capacity';

/** Sessions are generated day by day, so a mistyped year must not reach the timetable. */
export const timetableDateSchema = dateSchema.refine(
  (date) => date >= '2000-01-01' && date <= '2099-12-31',
  'classes.validation.year',
);

const TIME_AND_LOCATION_FIELDS = {
  startTime: timeSchema,
  endTime: timeSchema,
  location: createOptionalTextSchema(60),
};
const SCHEDULE_FIELDS = {
  weekday: z.int().min(1).max(7),
  intervalWeeks: z.literal([1, 2]).default(1),
  ...TIME_AND_LOCATION_FIELDS,
};
const SLOT_DATE_FIELDS = {
  fromDate: timetableDateSchema,
  toDate: makeOptional(timetableDateSchema),
};

const timeOrderCheck = z.refine(({ startTime, endTime }) => endTime > startTime, {
  path: ['endTime'],
  error: 'common.validation.endTime',
});

const slotDateOrderCheck = createDateOrderCheck('fromDate', 'toDate');

export const classSchema = z.object({
  activity: z.object({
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
  }),
  slot: z
    .object({ ...SCHEDULE_FIELDS, ...SLOT_DATE_FIELDS })
    .check(timeOrderCheck, slotDateOrderCheck),
});

export const activityChangeSchema = classSchema.pick({ activity: true });
export const newSlotSchema = classSchema.pick({ slot: true });

export const scheduleChangeSchema = z.object({
  slot: z.object(SCHEDULE_FIELDS).check(timeOrderCheck),
  effectiveDate: timetableDateSchema,
});

export const slotDatesSchema = z.object({
  slot: z.object(SLOT_DATE_FIELDS).check(slotDateOrderCheck),
});

export const slotEndSchema = z.object({ toDate: timetableDateSchema });

export const enrolmentSchema = z.object({
  slotIds: z.array(idSchema),
  memberIds: z.array(idSchema),
  enrolledAt: makeOptional(dateSchema),
});

export const enrolmentChangeSchema = z.object({ effectiveDate: timetableDateSchema });
export const enrolmentMoveSchema = enrolmentChangeSchema.extend({ targetSlotId: idSchema });

export const oneOffSessionSchema = z
  .object({
    activityId: idSchema,
    date: timetableDateSchema,
    ...TIME_AND_LOCATION_FIELDS,
    memberIds: makeOptional(z.array(idSchema)),
  })
  .check(timeOrderCheck);

export const holidaySchema = z
  .object({ name: nameSchema, startDate: timetableDateSchema, endDate: timetableDateSchema })
  .check(createDateOrderCheck('startDate', 'endDate'));
