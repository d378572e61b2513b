/** Statuses that a leader can give, in display order. The only other status is `unmarked`. */
export const MARKED_STATUSES = [
  'present',
  'late',
  'absent_justified',
  'absent_unjustified',
  'exempt',
];
export const ATTENDANCE_STATUSES = [...MARKED_STATUSES, 'unmarked'];
export const ATTENDED_STATUSES = ['present', 'late'];
export const ABSENT_STATUSES = ['absent_justified', 'absent_unjustified'];
