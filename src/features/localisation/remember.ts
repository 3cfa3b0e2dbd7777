const CAPACITY = 2_000;

/** Intl crosses into native code on a phone, and screens repeat few values. */
export const remember = <Key, Value>(
  compute: (key: Key) => Value,
): ((key: Key) => Value) => {
  const known = new Map<Key, Value>();
  return key => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size === CAPACITY) {
        known.clear();
      }
      value = compute(key);
      known.set(key, value);
    }
    return value;
  };
};
