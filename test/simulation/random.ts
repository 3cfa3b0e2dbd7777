import {createHash} from 'node:crypto';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Park-Miller generator. `seed` is hashed so that consecutive seeds are unrelated. */
export const createRandom = (seed: number) => {
  const hash = createHash('sha256').update(String(seed)).digest();
  let state = (hash.readUInt32BE() % (MODULUS - 1)) + 1;

  const nextFloat = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  /** Both bounds are inclusive. */
  const nextInteger = (min: number, max: number) =>
    min + Math.floor(nextFloat() * (max - min + 1));

  return {
    nextInteger,
    nextBoolean: (probability: number) => nextFloat() < probability,
    /** Each order of magnitude between `min` and `max` is equally likely. */
    nextLogUniform: (min: number, max: number) =>
      Math.round(min * (max / min) ** nextFloat()),
    nextExponential: (mean: number) => Math.ceil(-Math.log(nextFloat()) * mean),
    /** Undefined if `items` is empty. */
    pickItem: <Item>(items: readonly Item[]) =>
      items[nextInteger(0, items.length - 1)],
  };
};
export type Random = ReturnType<typeof createRandom>;
