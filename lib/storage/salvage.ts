import * as v from 'valibot';

import {
  COLLECTIONS,
  EMPTY_LOGBOOK,
  forEachList,
  LIST_NAMES,
  type ListName,
  type Logbook,
  type ParsedLogbook,
} from '@/lib/rules/logbook/collections';
import { freeName, STARTING_DETAILS } from '@/lib/rules/logbook/devices';
import { type DeviceType, type Prefs, prefsSchema } from '@/lib/rules/logbook/records';
import { countedRecords } from '@/lib/wording/logbookText';
import { counted } from '@/lib/wording/words';

import { findContradictions } from './contradictions';
import { CURRENT_FORMAT, formatOf } from './format';
import { inOrder } from './inOrder';
import { settledValues, type Values } from './journal';
import { BETWEEN_RECORDS, PAGE_LENGTH, pageKey } from './pages';
import { upgrade } from './upgrade';

/** All that can be read of a damaged log. */
export interface Salvage {
  logbook: Logbook;
  /** What keeping it would give up, in words for the user. */
  losses: string[];
}

const fromJson = v.pipe(v.string(), v.parseJson());

const plural = (name: ListName): string => `${COLLECTIONS[name].noun.toLowerCase()}s`;

function pagesOf(values: Values, name: ListName): (string | undefined)[] {
  const numbers = [...values.keys()].map((key) => key.match(`^${name}\\.v1\\.(\\d{1,4})$`)?.[1] ?? 0);
  return Array.from({ length: Math.max(0, ...numbers.map(Number)) + 1 }, (_, page) =>
    values.get(pageKey(name, page)),
  );
}

/** Record by record, so that a page that is cut off still gives those before the cut. */
function salvageList(
  values: Values,
  name: ListName,
): { records: unknown[]; unreadable: number; isCut: boolean } {
  const pages = pagesOf(values, name).map((text = '') => {
    const whole = v.safeParse(v.pipe(fromJson, v.array(v.unknown())), text);
    const pieces = (): unknown[] =>
      text
        .replace(/^\[|\]$/g, '')
        .split(BETWEEN_RECORDS)
        .flatMap((piece) => [v.safeParse(fromJson, piece)].filter(({ success }) => success))
        .map(({ output }) => output);
    return { isWhole: whole.success, found: whole.success ? whole.output : pieces() };
  });
  const parsed = pages
    .flatMap(({ found }) => found)
    .map((found) => v.safeParse(COLLECTIONS[name].schema, found));
  const records = parsed.filter(({ success }) => success).map(({ output }) => output);
  const isLast = (page: number): boolean => page === pages.length - 1;
  return {
    records,
    unreadable: parsed.length - records.length,
    isCut: pages.some(({ isWhole, found }, page) => !isWhole || found.length < PAGE_LENGTH !== isLast(page)),
  };
}

function salvagePrefs(values: Values): { prefs: Prefs; isWhole: boolean } {
  const stored = Object(v.safeParse(fromJson, values.get(pageKey('prefs'))).output);
  const sound = Object.entries(prefsSchema.entries)
    .filter(([key, schema]) => key in stored && v.safeParse(schema, stored[key]).success)
    .map(([key]) => [key, stored[key]]);
  return {
    prefs: v.parse(prefsSchema, { ...EMPTY_LOGBOOK.prefs, ...Object.fromEntries(sound) }),
    isWhole: v.safeParse(prefsSchema, stored).success,
  };
}

/** Placements whose device type is lost are kept under one that the user then names. */
function standInDevices({ deviceTypes, placements }: ParsedLogbook): DeviceType[] {
  const added: DeviceType[] = [];
  for (const { deviceTypeId, wearDays, restDays, createdAt } of [...placements].reverse()) {
    if ([...deviceTypes, ...added].some(({ id }) => id === deviceTypeId)) continue;
    const starting = STARTING_DETAILS.infusion;
    added.push({
      ...starting,
      id: deviceTypeId,
      name: freeName('Unknown device', added),
      wearDays: wearDays ?? starting.wearDays,
      restDays: restDays ?? starting.restDays,
      archived: false,
      createdAt,
    });
  }
  return added;
}

export function salvage(stored: Values): Salvage {
  const losses: string[] = [];
  let values = stored;
  try {
    values = settledValues(stored);
  } catch {
    losses.push('The last change, which was cut off');
  }
  const format = formatOf(values) ?? CURRENT_FORMAT;

  const lists = forEachList((name) => salvageList(values, name));
  const { prefs, isWhole } = salvagePrefs(values);
  const found = { ...forEachList((name) => lists[name].records), prefs } as ParsedLogbook;
  const standIns = standInDevices(found);
  const read = { ...found, deviceTypes: [...found.deviceTypes, ...standIns] };

  const ordered = inOrder(read);
  const faulty = new Set<object>();
  findContradictions(read, ordered, (record) => faulty.add(record));
  const sound = forEachList((name) => ordered[name].filter((record) => !faulty.has(record)));

  for (const name of LIST_NAMES.filter((each) => format.lists.includes(each))) {
    const { unreadable, isCut } = lists[name];
    const dropped = unreadable + ordered[name].length - sound[name].length;
    if (isCut) losses.push(`Any other ${plural(name)}: part of their list is missing or cut off`);
    if (dropped > 0) losses.push(`${countedRecords(name, dropped)} that can't be read`);
  }
  if (standIns.length > 0) {
    losses.push(
      `The name and kind of ${counted(standIns.length, 'device')}. Correct "${standIns[0].name}" in Settings afterwards`,
    );
  }
  if (!isWhole) losses.push('Preferences such as the orientation, the report options and the shared plan');

  return { logbook: upgrade({ ...sound, prefs } as ParsedLogbook, format.version), losses };
}
