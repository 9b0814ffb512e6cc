/** Gives a whole number from 0 up to, but not including, `bound`. */
export type Random = (bound: number) => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Lehmer's generator. Its products fit a double, so every engine gives the same sequence. */
export function seededRandom(seed: number): Random {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  return (bound) => {
    state = (state * MULTIPLIER) % MODULUS;
    return state % bound;
  };
}
