function isHigherScore(score, otherScore) {
  const index = score.findIndex((value, valueIndex) => value !== otherScore[valueIndex]);
  return index >= 0 && score[index] > otherScore[index];
}

/**
 * Returns the first of `items` that has the highest `getScore(item)`. A score is an array of numbers
 * and booleans, most significant first.
 */
export function findTopScoringItem(items, getScore) {
  let best;
  for (const item of items) {
    const score = getScore(item);
    if (!best || isHigherScore(score, best.score)) best = { item, score };
  }
  return best?.item;
}

/** True when more than half of `values` satisfy `predicate`. */
export function isMajority(values, predicate) {
  return values.filter((value) => predicate(value)).length > values.length / 2;
}

/** Returns whichever of the two `choices` occurs more often in `values`, or null on a tie. */
export function findMoreFrequentChoice(values, choices) {
  const [firstCount, secondCount] = choices.map(
    (choice) => values.filter((vote) => vote === choice).length,
  );
  if (firstCount === secondCount) return null;
  return firstCount > secondCount ? choices[0] : choices[1];
}
