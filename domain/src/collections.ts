export const indexById = <Item extends {id: string}>(
  items: readonly Item[],
): Map<string, Item> => new Map(items.map(item => [item.id, item]));

/** Caches the results of `compute` by key. The cache is cleared when it reaches `capacity`. */
export const memoise = <Key, Value>(
  compute: (key: Key) => Value,
  capacity = Infinity,
): ((key: Key) => Value) => {
  const cache = new Map<Key, Value>();
  return key => {
    if (!cache.has(key)) {
      if (cache.size === capacity) {
        cache.clear();
      }
      cache.set(key, compute(key));
    }
    return cache.get(key) as Value;
  };
};
