import {indexById} from '@dosewren/domain';
import {replaceEqualDeep} from '@tanstack/react-query';

export const haveSameItems = (
  a: readonly unknown[],
  b: readonly unknown[],
): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** Reuses each item that has not changed, so that its row need not render again. */
export const keepItems = <Item extends {id: string}>(
  previous: Item[] | undefined,
  next: Item[],
): Item[] => {
  if (!previous) {
    return next;
  }
  const previousById = indexById(previous);
  const kept = next.map(item =>
    replaceEqualDeep(previousById.get(item.id), item),
  );
  return haveSameItems(kept, previous) ? previous : kept;
};

export const keepSet = (
  previous: ReadonlySet<string> | undefined,
  ids: string[],
): ReadonlySet<string> => {
  const next = new Set(ids);
  return previous && haveSameItems([...previous], [...next]) ? previous : next;
};
