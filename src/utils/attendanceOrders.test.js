import { sortByAttendance } from './attendanceOrders';

const MEMBERS = [
  { id: 'exempt', countsByStatus: { late: 0, absent_unjustified: 0, exempt: 2 } },
  { id: 'present', countsByStatus: { present: 2, late: 0, absent_unjustified: 0 } },
  { id: 'absent', countsByStatus: { late: 0, absent_unjustified: 2 } },
  { id: 'late', countsByStatus: { late: 1, absent_unjustified: 1 } },
];

test.each([
  ['lowestRate', ['absent', 'late', 'present', 'exempt']],
  ['highestRate', ['present', 'late', 'absent', 'exempt']],
  ['mostUnjustified', ['absent', 'late', 'exempt', 'present']],
  ['mostLate', ['late', 'exempt', 'present', 'absent']],
  ['name', ['exempt', 'present', 'absent', 'late']],
])('sorts by %s', (order, expectedIds) => {
  expect(sortByAttendance(MEMBERS, order).map((member) => member.id)).toEqual(expectedIds);
});
