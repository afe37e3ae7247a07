import { Refusal } from '@/lib/rules/refusal';

import type { Changes, Values } from './journal';

/**
 * A list is stored in pages. This many of the longest records stay under 1 MB, half of what Android
 * can read back, and logging rewrites only the last pages however long the log is. A full page is always
 * followed by another, even an empty one, so a missing page is noticed.
 */
export const PAGE_LENGTH = 250;

/**
 * A comma between two records, but not between two checks of one mark, which begin with "at". None inside a string
 * matches, since a quote there is escaped or ends it.
 */
export const BETWEEN_RECORDS = /,(?=\{"(?!at")\w)/g;

export type Pages = readonly (readonly unknown[])[];

/** The "v1" is part of the name. The format's version is under a key of its own. */
export function pageKey(name: string, page = 0): string {
  return page === 0 ? `${name}.v1` : `${name}.v1.${page}`;
}

export function paginate(records: readonly unknown[]): Pages {
  return Array.from({ length: Math.floor(records.length / PAGE_LENGTH) + 1 }, (_, page) =>
    records.slice(page * PAGE_LENGTH, (page + 1) * PAGE_LENGTH),
  );
}

export function readJson(values: Values, key: string): unknown {
  const text = values.get(key);
  if (text === undefined) throw new Refusal(`"${key}" is missing.`);
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal(`"${key}" is not readable.`);
  }
}

/** Each page is parsed as it is read, so that a long list is never held twice. */
export function readPages<Name extends string>(
  values: Values,
  name: Name,
  parse: (name: Name, page: unknown[], skipped: number) => unknown[],
): unknown[] {
  const records: unknown[] = [];
  for (let page = 0; ; page += 1) {
    const key = pageKey(name, page);
    const found = readJson(values, key);
    if (!Array.isArray(found) || found.length > PAGE_LENGTH)
      throw new Refusal(`"${key}" is not a page of records.`);
    records.push(...parse(name, found, records.length));
    if (found.length === PAGE_LENGTH) continue;
    if (values.has(pageKey(name, page + 1))) throw new Refusal(`"${key}" has lost records.`);
    return records;
  }
}

/** Records are never changed in place, so a page with the same objects needs no write. */
export function addPageChanges(changes: Changes, name: string, before: Pages, after: Pages): void {
  after.forEach((records, page) => {
    const old = before[page];
    if (old?.length !== records.length || records.some((record, index) => record !== old[index])) {
      changes.set(pageKey(name, page), JSON.stringify(records));
    }
  });
  for (let page = after.length; page < before.length; page += 1) changes.set(pageKey(name, page), null);
}
