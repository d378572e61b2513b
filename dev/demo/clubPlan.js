// Days are offsets from the day of seeding, so that the club has sessions today on any weekday.
// `memberRange` is the start and the exclusive end of the indexes of the members concerned.

export const CATEGORIES = [
  { name: 'U6', age: 5, memberRange: [22, 38] },
  { name: 'U10', age: 9, memberRange: [14, 22] },
  { name: 'U12', age: 11, memberRange: [0, 14] },
  { name: 'Adults', age: 27, memberRange: [38, 60] },
];

export const GROUPS = [
  { name: 'Competition', colour: 'teal', memberRange: [0, 7] },
  { name: 'Beginners', colour: 'amber', memberRange: [16, 28] },
];

export const ACTIVITIES = [
  {
    name: 'Baby gym',
    colour: 'teal',
    capacity: 12,
    location: 'Hall B',
    slots: [
      { dayOffset: 0, startTime: '14:00', endTime: '15:00', memberRange: [22, 32] },
      { dayOffset: 3, startTime: '10:00', endTime: '11:00', memberRange: [31, 38] },
    ],
  },
  {
    name: 'Judo U12',
    colour: 'violet',
    capacity: 16,
    location: 'Dojo',
    slots: [
      { dayOffset: 0, startTime: '17:00', endTime: '18:15', memberRange: [0, 12] },
      { dayOffset: 5, startTime: '17:30', endTime: '18:45', memberRange: [5, 22] },
    ],
  },
  {
    name: 'Self-defence',
    colour: 'amber',
    capacity: 24,
    location: 'Dojo',
    slots: [
      { dayOffset: 0, startTime: '19:30', endTime: '21:00', memberRange: [38, 56] },
      { dayOffset: 2, startTime: '19:30', endTime: '21:00', memberRange: [46, 60] },
    ],
  },
  {
    name: 'Multisport',
    colour: 'sky',
    capacity: null,
    location: 'Main hall',
    slots: [
      { dayOffset: 1, startTime: '16:30', endTime: '18:00', memberRange: [0, 30] },
      { dayOffset: 4, startTime: '18:00', endTime: '19:00', memberRange: [40, 52] },
      { dayOffset: 6, startTime: '16:30', endTime: '17:30', memberRange: [26, 38] },
    ],
  },
];

export const EXEMPTIONS = [
  { memberIndex: 2, startOffset: -7, endOffset: 14, scope: 'full', note: 'Sprained wrist' },
  { memberIndex: 5, startOffset: -3, endOffset: 20, scope: 'partial', note: 'No falls' },
  { memberIndex: 40, startOffset: -70, endOffset: -50, scope: 'full', note: 'Knee injury' },
];

export const MEDICAL_ALERT_BY_MEMBER_INDEX = {
  6: 'Asthma. Inhaler in the front pocket of the sports bag.',
  24: 'Peanut allergy. Adrenaline pen in the first-aid kit.',
};
