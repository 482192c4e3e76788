export interface Random {
  /** From 0 up to, but not including, 1. */
  share(): number;
  /** A whole number, both ends included. */
  between(min: number, max: number): number;
  pick<Item>(items: readonly Item[]): Item;
  /** Some of the items, none of them twice. */
  some<Item>(items: readonly Item[], count: number): Item[];
}

/** The same seed gives the same data every time. */
export function seededRandom(seed: number): Random {
  let state = seed >>> 0;
  const share = (): number => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const between = (min: number, max: number): number => min + Math.floor(share() * (max - min + 1));
  return {
    share,
    between,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
    some: (items, count) =>
      items
        .map(item => ({ item, key: share() }))
        .sort((a, b) => a.key - b.key)
        .slice(0, count)
        .map(({ item }) => item),
  };
}
