const CONTACT_PARTS = ['Name', 'Relation', 'Phone'];

/** Returns a field such as `contact2Phone`. `contactNumber` starts at 1. */
export function formatContactField(contactNumber, part) {
  return `contact${contactNumber}${part}`;
}

/** Returns the `{ contactNumber, part }` of `field`, or null for a member's own field. */
export function parseContactField(field) {
  const match = /^contact(\d+)(\w+)$/.exec(field);
  return match && { contactNumber: Number(match[1]), part: match[2] };
}

/** Lists the fields of the first `contactCount` contacts. */
export function listContactFields(contactCount) {
  return Array.from({ length: contactCount }, (_, index) =>
    CONTACT_PARTS.map((part) => formatContactField(index + 1, part)),
  ).flat();
}

/** Returns the highest contact number among the fields of `columns`. */
export function countContacts(columns) {
  return Math.max(0, ...columns.map(({ field }) => parseContactField(field)?.contactNumber ?? 0));
}
