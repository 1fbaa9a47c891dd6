const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a Lehmer generator of numbers in `[min, max)` whose sequence depends only on `seed`. */
export function createSeededRandom(seed) {
  let state = 1;
  for (const character of seed) state = (state * MULTIPLIER + character.charCodeAt(0)) % MODULUS;

  return function getRandomNumber(min, max) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}
