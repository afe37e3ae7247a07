import type { Iso } from '@/lib/rules/time/instants';

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export function compareCreation(a: { createdAt: Iso; id: string }, b: typeof a): number {
  return compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);
}
