/** Appends `item` to the array under `key` in the Map `groups`. */
export function appendToGroup(groups, key, item) {
  if (!groups.has(key)) groups.set(key, []);
  groups.get(key).push(item);
}

/** Returns a Map from each `getKey(item)` to its items, in their original order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) appendToGroup(groups, getKey(item), item);
  return groups;
}

/** Returns a copy of `items` with `item` removed if it was there, and appended otherwise. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns `computeValue` with its result kept for each key. It must not return undefined. */
export function memoizeByKey(computeValue) {
  const valueByKey = new Map();
  return function getValue(key) {
    let value = valueByKey.get(key);
    if (value === undefined) {
      value = computeValue(key);
      valueByKey.set(key, value);
    }
    return value;
  };
}
