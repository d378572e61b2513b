/** Returns a seeded generator (Park-Miller), so that the same seed gives the same data. */
export function createRandom(seed) {
  const MODULUS = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  function getFraction() {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  }
  const getInteger = (limit) => Math.floor(getFraction() * limit);

  return { getFraction, getInteger, pickItem: (items) => items[getInteger(items.length)] };
}
