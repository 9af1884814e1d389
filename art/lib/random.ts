/** Returns the next number in [0, 1). */
export type Random = () => number;

const MODULUS = 2 ** 32;
const MULTIPLIER = 1664525;
const INCREMENT = 1013904223;
/** Spreads consecutive seeds over the whole state space. */
const SEED_MULTIPLIER = 2654435761;

/** A linear congruential generator: the same `randomSeed` always yields the same sequence. */
export function createRandom(randomSeed: number): Random {
  let state = Math.imul(randomSeed, SEED_MULTIPLIER) >>> 0;
  return () => {
    state = (state * MULTIPLIER + INCREMENT) % MODULUS;
    return state / MODULUS;
  };
}

/** Returns an integer from `min` to `max`, both inclusive. */
export function pickInteger(random: Random, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

export function pickElement<Element>(random: Random, elements: readonly Element[]): Element {
  const element = elements[pickInteger(random, 0, elements.length - 1)];
  if (element === undefined) throw new Error('invalid elements: expected a non-empty array');
  return element;
}
