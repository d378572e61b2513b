/** The accent and icon of each attendance status. */
export const STATUS_APPEARANCE = {
  present: { accent: 'green', icon: 'checkmark' },
  late: { accent: 'amber', icon: 'time' },
  absent_justified: { accent: 'blue', icon: 'shield-checkmark' },
  absent_unjustified: { accent: 'red', icon: 'close' },
  exempt: { accent: 'violet', icon: 'medkit' },
  unmarked: { accent: 'slate', icon: 'ellipsis-horizontal' },
};

/** The accent and icon of each `rollStatus` of a session. */
export const ROLL_STATUS_APPEARANCE = {
  notTaken: { accent: 'amber' },
  inProgress: { accent: 'blue', icon: 'ellipsis-horizontal' },
  done: { accent: 'green', icon: 'checkmark' },
  cancelled: { accent: 'slate', icon: 'close' },
};
