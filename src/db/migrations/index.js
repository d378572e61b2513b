import { INITIAL_SCHEMA } from './001-initial-schema';
import { INTEGER_ATTENDANCE_KEYS } from './002-integer-attendance-keys';

/** The script at index n takes a database from schema version n to n + 1. Append only. */
export const MIGRATIONS = [INITIAL_SCHEMA, INTEGER_ATTENDANCE_KEYS];
