import { toDateString } from '../utils/dates';

export function getToday({ platform }) {
  return toDateString(platform.clock.getNow());
}

/** Returns the current instant in the ISO 8601 form that datetime columns store. */
export function getTimestamp({ platform }) {
  return platform.clock.getNow().toISOString();
}
