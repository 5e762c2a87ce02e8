// Views are rebuilt from records on every change. These keep the identity of the unchanged parts,
// so that React skips their rows.
import isEqual from 'fast-deep-equal';

export function reuseValue<Value>(previous: Value | undefined, next: Value): Value {
  return isEqual(previous, next) ? (previous as Value) : next;
}

export function reuseFields<Value extends object>(
  previous: Value | null | undefined,
  next: Value,
): Value {
  if (!previous) return next;
  const shared = { ...next };
  for (const name of Object.keys(next) as (keyof Value)[]) {
    shared[name] = reuseValue(previous[name], next[name]);
  }
  return reuseValue(previous, shared);
}

export function reuseItems<Item extends { id: string }>(previous: Item[], next: Item[]): Item[] {
  const previousById = new Map(previous.map((item) => [item.id, item]));
  const shared = next.map((item) => reuseValue(previousById.get(item.id), item));
  return reuseValue(previous, shared);
}
