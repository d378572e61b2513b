import { calculateAge, getExemptionPhase } from './memberDates';

test.each([
  ['2015-03-10', '2027-03-09', 11],
  ['2015-03-10', '2027-03-10', 12],
  ['2016-02-29', '2027-02-28', 10],
  ['2016-02-29', '2027-03-01', 11],
])('a member born on %s is, on %s, %i years old', (birthDate, date, expectedAge) => {
  expect(calculateAge(birthDate, date)).toBe(expectedAge);
});

test.each([
  ['2027-03-02', 'upcoming'],
  ['2027-03-03', 'current'],
  ['2027-03-24', 'current'],
  ['2027-03-25', 'past'],
])('on %s an exemption from 3 to 24 March is %s', (date, expectedPhase) => {
  const exemption = { startDate: '2027-03-03', endDate: '2027-03-24' };

  expect(getExemptionPhase(exemption, date)).toBe(expectedPhase);
});
