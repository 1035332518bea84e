/** The item with the lowest score. The first wins a tie. */
export function minBy<T>(
  items: T[],
  scoreOf: (item: T) => number,
): T | undefined {
  let best: T | undefined;
  let bestScore = Infinity;
  for (const item of items) {
    const score = scoreOf(item);
    if (score < bestScore) {
      best = item;
      bestScore = score;
    }
  }
  return best;
}

/** A copy, lowest score first. */
export function sortBy<T>(items: T[], scoreOf: (item: T) => number): T[] {
  return items
    .map(item => ({item, score: scoreOf(item)}))
    .sort((a, b) => a.score - b.score)
    .map(({item}) => item);
}

export function groupBy<T, K>(items: T[], keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  items.forEach(item => addToGroup(groups, keyOf(item), item));
  return groups;
}

export function addToGroup<T, K>(groups: Map<K, T[]>, key: K, item: T): void {
  const group = groups.get(key);
  if (group) {
    group.push(item);
  } else {
    groups.set(key, [item]);
  }
}

export function unique<T>(items: T[]): T[] {
  return [...new Set(items)];
}

/** Keeps the first of each set of twins. Compares every pair, so it suits short lists. */
export function withoutTwins<T>(
  items: T[],
  areTwins: (kept: T, next: T) => boolean,
): T[] {
  const kept: T[] = [];
  for (const item of items) {
    if (!kept.some(other => areTwins(other, item))) {
      kept.push(item);
    }
  }
  return kept;
}
