export function range(first: number, last: number): number[] {
  return Array.from({ length: Math.max(0, last - first + 1) }, (_, index) => first + index);
}

export function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** Never negative, unlike `%`. */
export function modulo(value: number, size: number): number {
  return ((value % size) + size) % size;
}

/** The index of the last item that has begun by a pick, or 0. The items are in pick order. */
export function indexAtPick(items: { from: number }[], pick: number): number {
  let low = 0;
  let high = items.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (items[middle].from <= pick) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function replaced<T>(items: T[], index: number, item: T): T[] {
  return items.map((old, at) => (at === index ? item : old));
}

export function inserted<T>(items: T[], index: number, item: T): T[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function removed<T>(items: T[], index: number): T[] {
  return items.filter((_, at) => at !== index);
}

export function moved<T>(items: T[], from: number, to: number): T[] {
  return inserted(removed(items, from), to, items[from]);
}

export function patched<T extends { id: string }>(items: T[], id: string, change: Partial<T>): T[] {
  return items.map((item) => (item.id === id ? { ...item, ...change } : item));
}

/** Caches by identity. Edits keep the objects that they leave alone, so most look-ups hit. */
export function cachedBy<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    if (!cache.has(key)) cache.set(key, compute(key));
    return cache.get(key)!;
  };
}
