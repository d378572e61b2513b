import { calculateAttendanceRate } from './attendanceRate';

test('excludes exempt and unmarked records from the divisor', () => {
  const countsByStatus = { present: 4, late: 1, absent_unjustified: 2, exempt: 1, unmarked: 3 };

  expect(calculateAttendanceRate(countsByStatus)).toEqual({
    attendedCount: 5,
    expectedCount: 7,
    percentage: 71,
  });
});

test('has no percentage when the divisor is 0', () => {
  expect(calculateAttendanceRate({ exempt: 2 }).percentage).toBeNull();
});
