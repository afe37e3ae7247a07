import * as v from 'valibot';

import { LIST_NAMES } from '@/lib/rules/logbook/collections';
import { Refusal } from '@/lib/rules/refusal';

import type { Values } from './journal';
import { pageKey } from './pages';

/** Of stored data and backups alike. */
export const FORMAT_VERSION = 3;

export const FORMAT_KEY = pageKey('format');

/** It names the lists that are stored, so that one added since is known to be empty and not lost. */
export interface Format {
  version: number;
  lists: string[];
}

export const CURRENT_FORMAT: Format = { version: FORMAT_VERSION, lists: LIST_NAMES };

/** It had no key of its own. */
export const FORMAT_1: Format = { version: 1, lists: ['deviceTypes', 'zoneSettings', 'placements'] };

export class NewerFormat extends Refusal {}

const inJson = <T extends v.ObjectEntries>(entries: T) =>
  v.pipe(v.string(), v.parseJson(), v.object(entries));
const newerSchema = inJson({ version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)) });
const formatSchema = inJson({ version: v.number(), lists: v.array(v.string()) });

export function refuseNewerFormat(values: Values): void {
  if (v.safeParse(newerSchema, values.get(FORMAT_KEY)).success) {
    throw new NewerFormat('It was saved by a newer version of the app. Update the app to open it.');
  }
}

/** Nothing if the key is unreadable, or is missing beside a list that format 1 did not have. */
export function formatOf(values: Values): Format | undefined {
  const hasLaterList = LIST_NAMES.some((name) => !FORMAT_1.lists.includes(name) && values.has(pageKey(name)));
  if (!values.has(FORMAT_KEY) && !hasLaterList) return FORMAT_1;
  const parsed = v.safeParse(formatSchema, values.get(FORMAT_KEY));
  return parsed.success ? parsed.output : undefined;
}
