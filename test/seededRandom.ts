const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator, so that a test or a benchmark repeats exactly. `seed` is a positive integer. */
export function createSeededRandom(seed: number) {
  let state = (seed * MULTIPLIER) % MODULUS;
  const getFraction = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  const getIndex = (length: number) => Math.floor(getFraction() * length);
  const pickItem = <Item>(items: readonly Item[]) =>
    items[getIndex(items.length)];
  return { getFraction, getIndex, pickItem };
}

export type SeededRandom = ReturnType<typeof createSeededRandom>;
