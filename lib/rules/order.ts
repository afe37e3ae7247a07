import type { Iso } from '@/lib/rules/time/instants';

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export function compareCreation(a: { createdAt: Iso; id: string }, b: typeof a): number {
  return compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);
}

/** A binary search, for a list in which all that pass the test come last. The list's length if none does. */
export function firstIndexWhere<T>(list: T[], test: (item: T) => boolean): number {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (test(list[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}
