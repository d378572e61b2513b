import { resolvePeriod } from './periods';

test.each([
  [{ type: 'week', offset: 0 }, '2027-03-28', '2027-03-22', '2027-03-28'],
  [{ type: 'week', offset: -1 }, '2027-01-04', '2026-12-28', '2027-01-03'],
  [{ type: 'month', offset: -1 }, '2027-03-31', '2027-02-01', '2027-02-28'],
  [{ type: 'month', offset: -1 }, '2027-01-15', '2026-12-01', '2026-12-31'],
  [{ type: 'month', date: '2028-02-01' }, '2029-06-01', '2028-02-01', '2028-02-29'],
  [{ type: 'season', offset: 0 }, '2027-08-31', '2026-09-01', '2027-08-31'],
  [{ type: 'season', offset: 0 }, '2027-09-01', '2027-09-01', '2028-08-31'],
  [{ type: 'all' }, '2027-03-10', null, null],
])('resolves %j on %s to the range %s to %s', (period, today, startDate, endDate) => {
  expect(resolvePeriod(period, today)).toEqual({ startDate, endDate });
});
