import type * as v from 'valibot';

import { compareCreation, compareText } from '@/lib/rules/order';
import { sumOf } from '@/lib/rules/sumOf';

import { comparePlacements } from './placements';
import {
  deviceTypeSchema,
  type EarlierZones,
  earlierZonesSchema,
  pauseSchema,
  type Placement,
  placementSchema,
  type Prefs,
  skinMarkSchema,
  zoneSettingSchema,
} from './records';
import { ZONES } from './zones';
import { completeSettings } from './zoneSettings';

export interface Collection {
  schema: v.GenericSchema;
  /** What an error calls one record. */
  noun: string;
  /** The field that no two records share. */
  key: string;
  /** For a restore and for adding. A stored log opens whatever it holds. */
  limit: number;
  /** The order in which the rules expect the records. */
  compare?(a: never, b: never): number;
}

/** The log's lists. Storage keys, erase, backup, restore, repair and Undo all go by this table. */
export const COLLECTIONS = {
  deviceTypes: {
    schema: deviceTypeSchema,
    noun: 'Device type',
    key: 'id',
    limit: 200,
    compare: compareCreation,
  },
  zoneSettings: { schema: zoneSettingSchema, noun: 'Zone setting', key: 'zoneId', limit: ZONES.length },
  placements: {
    schema: placementSchema,
    noun: 'Placement',
    key: 'id',
    limit: 20_000,
    compare: comparePlacements,
  },
  skinMarks: { schema: skinMarkSchema, noun: 'Skin mark', key: 'id', limit: 2000, compare: compareCreation },
  pauses: { schema: pauseSchema, noun: 'Pause', key: 'id', limit: 500, compare: compareCreation },
  earlierZones: {
    schema: earlierZonesSchema,
    noun: 'Earlier zone list',
    key: 'until',
    // No limit may stop someone from changing zones.
    limit: Infinity,
    compare: (a: EarlierZones, b: EarlierZones): number => compareText(a.until, b.until),
  },
} satisfies Record<string, Collection>;

export type ListName = keyof typeof COLLECTIONS;

export const LIST_NAMES = Object.keys(COLLECTIONS) as ListName[];

/** As it is read, when a placement may still lack its lengths. */
export type ParsedLogbook = {
  [Name in ListName]: v.InferOutput<(typeof COLLECTIONS)[Name]['schema']>[];
} & { prefs: Prefs };

/** All that the user has entered, with each list in its collection's order. */
export type Logbook = Omit<ParsedLogbook, 'placements'> & { placements: Placement[] };

/** What the score and the statistics depend on. */
export type Records = Omit<Logbook, 'prefs'>;

/** One value for each list. */
export function forEachList<T>(valueFor: (name: ListName) => T): Record<ListName, T> {
  return Object.fromEntries(LIST_NAMES.map((name) => [name, valueFor(name)])) as Record<ListName, T>;
}

export const EMPTY_LOGBOOK: Logbook = {
  ...forEachList(() => []),
  zoneSettings: completeSettings([]),
  prefs: { orientation: 'self', defaultView: 'front', onboarded: false, trackSpots: false },
};

/** "20,000 placements" */
export function limitText(name: ListName): string {
  const { limit, noun } = COLLECTIONS[name];
  return `${limit.toLocaleString('en-US')} ${noun.toLowerCase()}s`;
}

const CHECK_LIMIT = 5000;

const countChecks = ({ skinMarks }: Records): number => sumOf(skinMarks, ({ checks }) => checks.length);

/** The limit, in words, that `after` is past. One that `before` was already past counts only if it has grown. */
export function limitPassed(after: Records, before: Records = EMPTY_LOGBOOK): string | undefined {
  const full = LIST_NAMES.find(
    (name) => after[name].length > Math.max(before[name].length, COLLECTIONS[name].limit),
  );
  if (full) return limitText(full);
  return after.skinMarks !== before.skinMarks &&
    countChecks(after) > Math.max(countChecks(before), CHECK_LIMIT)
    ? `${CHECK_LIMIT.toLocaleString('en-US')} checks`
    : undefined;
}
