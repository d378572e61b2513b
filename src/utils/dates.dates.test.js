import { addDays, getWeekday, getWeekRange, listDates, parseDate, toDateString } from './dates';

test('runs in a time zone that has clock changes', () => {
  expect(new Date(2027, 0, 1).getTimezoneOffset()).not.toBe(
    new Date(2027, 6, 1).getTimezoneOffset(),
  );
});

test.each([
  [0, 0],
  [23, 59],
])('reads the local date at %i:%i', (hours, minutes) => {
  expect(toDateString(new Date(2027, 2, 10, hours, minutes))).toBe('2027-03-10');
});

test('round-trips every date of a year through a local Date', () => {
  const dates = listDates({ startDate: '2027-01-01', endDate: '2027-12-31' });

  expect(new Set(dates).size).toBe(365);
  expect(dates.map((date) => toDateString(parseDate(date)))).toEqual(dates);
});

test('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('numbers Monday 1 and Sunday 7', () => {
  expect(['2027-03-08', '2027-03-14'].map(getWeekday)).toEqual([1, 7]);
});

test('puts a Sunday at the end of its week', () => {
  expect(getWeekRange('2027-01-03')).toEqual({ startDate: '2026-12-28', endDate: '2027-01-03' });
});
