import { COLLECTIONS, type ListName } from '@/lib/rules/logbook/collections';

export function quoted(value: unknown): string {
  if (typeof value === 'object' && value !== null) return Array.isArray(value) ? 'a list' : 'a record';
  if (typeof value !== 'string') return String(value);
  return JSON.stringify(value.length > 64 ? `${value.slice(0, 40)}…` : value);
}

export function keyOf(list: ListName, record: unknown): unknown {
  return Object(record)[COLLECTIONS[list].key];
}

/** "Placement 12 ("id")": its place in the file and its id, so that it can be found either way. */
export function nameRecord(list: ListName, index: number, record: unknown): string {
  const key = keyOf(list, record);
  return `${COLLECTIONS[list].noun} ${index + 1}${typeof key === 'string' ? ` (${quoted(key)})` : ''}`;
}
