import fc from 'fast-check';

/** Generates an index below `length`. Unlike fc.nat, it does not favour both ends. */
export function generateIndex(length) {
  return fc.noBias(fc.nat(length - 1));
}

function applyEdit(bytes, { offset, deletedCount, insertion }) {
  const parts = [bytes.subarray(0, offset), insertion, bytes.subarray(offset + deletedCount)];
  return Buffer.concat(parts);
}

/** Generates copies of `bytes` with up to 3 ranges overwritten, deleted or replaced by `tokens`. */
export function generateMutations(bytes, tokens = []) {
  const offset = generateIndex(bytes.length);
  const overwrites = fc
    .record({ offset, insertion: fc.uint8Array({ minLength: 1, maxLength: 4 }) })
    .map((edit) => ({ ...edit, deletedCount: edit.insertion.length }));
  const replacements = fc.record({
    offset,
    deletedCount: fc.nat(12),
    insertion: fc.constantFrom('', ...tokens).map((token) => Buffer.from(token)),
  });
  return fc
    .array(fc.oneof(overwrites, replacements), { minLength: 1, maxLength: 3 })
    .map((edits) => edits.reduce(applyEdit, bytes));
}
