import * as z from 'zod';
import {
  AVAILABLE_COLUMNS,
  CALENDAR_PERIOD_TYPES,
  FILTER_NAMES,
  ROW_TYPES,
} from '../../config/reports';
import { createDateOrderCheck, dateSchema, idSchema, makeOptional, nameSchema } from './fields';

export const customPeriodSchema = z
  .object({ type: z.literal('custom'), startDate: dateSchema, endDate: dateSchema })
  .check(createDateOrderCheck('startDate', 'endDate'));

const periodSchema = z.union([
  z.object({ type: z.enum(CALENDAR_PERIOD_TYPES), offset: z.literal([0, -1]) }),
  z.object({ type: z.enum(CALENDAR_PERIOD_TYPES), date: dateSchema }),
  customPeriodSchema,
  z.object({ type: z.literal('all') }),
]);

const filtersSchema = z.object({
  period: periodSchema,
  ...Object.fromEntries(FILTER_NAMES.map((name) => [name, makeOptional(idSchema)])),
});

export const reportSchema = z.discriminatedUnion(
  'rowType',
  ROW_TYPES.map((rowType) =>
    z.object({
      rowType: z.literal(rowType),
      columns: z.array(z.enum(AVAILABLE_COLUMNS[rowType])).min(1),
      filters: filtersSchema,
    }),
  ),
);

export const presetNameSchema = z.object({ name: nameSchema });
