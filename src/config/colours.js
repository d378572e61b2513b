/** Accent names that an activity or a group can store as its `colour`. Red is reserved. */
export const SELECTABLE_COLOURS = [
  'violet',
  'teal',
  'amber',
  'sky',
  'green',
  'indigo',
  'blue',
  'slate',
];
