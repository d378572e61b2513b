import { getYear } from './dates';

/** Returns the age in whole years on `date`. A 29 February birthday falls on 1 March otherwise. */
export function calculateAge(birthDate, date) {
  const yearCount = getYear(date) - getYear(birthDate);
  return date.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

/** Returns whether the exemption is upcoming, current or past on `date`. */
export function getExemptionPhase({ startDate, endDate }, date) {
  if (date < startDate) return 'upcoming';
  return date > endDate ? 'past' : 'current';
}
