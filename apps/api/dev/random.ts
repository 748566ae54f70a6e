export interface Random {
  /** Returns a number from 0 up to, and excluding, 1. */
  getFraction(): number;
  isDrawn(probability: number): boolean;
  /** A `skew` above 1 favours the first items. */
  pickItem<Item>(items: readonly Item[], skew?: number): Item;
}

// The Park–Miller generator: Math.random takes no seed.
const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

export function createRandom(seed: number): Random {
  let state = (seed * MULTIPLIER) % MODULUS || 1;
  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  return {
    getFraction,
    isDrawn: (probability) => getFraction() < probability,
    pickItem: (items, skew = 1) => getItem(items, Math.floor(getFraction() ** skew * items.length)),
  };
}

export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index);
  if (item === undefined) throw new RangeError(`index ${index} is outside a list of ${items.length} items`);
  return item;
}
