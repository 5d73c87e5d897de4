/** Repeatable randomness, for sample data, benchmarks and seeded tests. */
export function seededRandom(seed: number) {
  let state = seed;

  /** From 0 up to 1, by the SplitMix32 generator. */
  function next(): number {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  }

  const itemAt = <Item>(items: readonly Item[], fraction: number) =>
    items[Math.floor(fraction * items.length)] as Item;

  return {
    next,
    chance: (probability: number) => next() < probability,
    /** Both bounds are inclusive. */
    whole: (min: number, max: number) => min + Math.floor(next() * (max - min + 1)),
    pick: <Item>(items: readonly Item[]) => itemAt(items, next()),
    /** Earlier items come up more often. */
    favour: <Item>(items: readonly Item[]) => itemAt(items, next() ** 2),
    /** Log-normal: around `median`, with the long upper tail that weights and prices have. */
    around: (median: number, spread: number) =>
      median *
      Math.exp(spread * Math.sqrt(-2 * Math.log(1 - next())) * Math.cos(2 * Math.PI * next())),
  };
}

export type Random = ReturnType<typeof seededRandom>;
