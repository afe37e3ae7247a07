import * as v from 'valibot';

import type { Logbook, Placement } from '@/lib/rules/logbook';
import { compareCreation, comparePlacements, endOf } from '@/lib/rules/placements';
import { Refusal } from '@/lib/rules/refusal';
import { completeSettings } from '@/lib/rules/zones';

import { logbookSchema } from './schemas';

const RECORD_NAMES = { deviceTypes: 'Device type', zoneSettings: 'Zone setting', placements: 'Placement' };
type ListName = keyof typeof RECORD_NAMES;

function quoted(value: unknown): string {
  if (typeof value === 'object' && value !== null) return Array.isArray(value) ? 'a list' : 'a record';
  if (typeof value !== 'string') return String(value);
  return JSON.stringify(value.length > 64 ? `${value.slice(0, 40)}…` : value);
}

/** "Placement 12 ("id")": its place in the file and its id, so that it can be found either way. */
function nameRecord(list: ListName, index: number, record: unknown): string {
  const { id, zoneId } = Object(record);
  const key = list === 'zoneSettings' ? zoneId : id;
  return `${RECORD_NAMES[list]} ${index + 1}${typeof key === 'string' ? ` (${quoted(key)})` : ''}`;
}

function describeIssue({ path, message }: v.BaseIssue<unknown>): string {
  if (!path) return `The data ${message}.`;
  const [list, item] = path;
  const inRecord = typeof item?.key === 'number';
  const field = path.slice(inRecord ? 2 : 0).map(({ key }) => key);
  const found = path[path.length - 1].value;
  const fault = found === undefined ? 'is missing' : `${message}, but is ${quoted(found)}`;
  const owner = inRecord ? `${nameRecord(list.key as ListName, item.key as number, item.value)}: ` : '';
  return `${owner}${field.join('.') || 'it'} ${fault}.`;
}

function refuseRepeats<T>(list: ListName, records: T[], keyOf: (record: T) => string): void {
  const seen = new Map<string, number>();
  records.forEach((record, index) => {
    const first = seen.get(keyOf(record));
    if (first !== undefined) {
      throw new Refusal(`${nameRecord(list, index, record)} repeats the id of number ${first + 1}.`);
    }
    seen.set(keyOf(record), index);
  });
}

function refuseContradictions({ deviceTypes, placements }: Logbook, ordered: Placement[]): void {
  const name = (placement: Placement): string =>
    nameRecord('placements', placements.indexOf(placement), placement);
  const latestByType = new Map<string, Placement | null>(deviceTypes.map(({ id }) => [id, null]));
  for (const placement of ordered) {
    const previous = latestByType.get(placement.deviceTypeId);
    if (previous === undefined) {
      throw new Refusal(`${name(placement)} has an unknown device type, ${quoted(placement.deviceTypeId)}.`);
    }
    if (endOf(placement) < placement.placedAt) {
      throw new Refusal(`${name(placement)} was removed before it was placed.`);
    }
    if (previous && endOf(previous) > placement.placedAt) {
      throw new Refusal(`${name(previous)} overlaps ${name(placement)}, of the same device type.`);
    }
    latestByType.set(placement.deviceTypeId, placement);
  }
}

/** Checks each record's form, and keeps the records in the order given. */
export function parseRecords(data: unknown): Logbook {
  const parsed = v.safeParse(logbookSchema, data, { abortEarly: true });
  if (!parsed.success) throw new Refusal(describeIssue(parsed.issues[0]));
  return parsed.output;
}

/** Checks that the records agree with each other, and puts them in the order that the rules expect. */
export function assembleLogbook(records: Logbook): Logbook {
  refuseRepeats('deviceTypes', records.deviceTypes, ({ id }) => id);
  refuseRepeats('zoneSettings', records.zoneSettings, ({ zoneId }) => zoneId);
  refuseRepeats('placements', records.placements, ({ id }) => id);
  const placements = [...records.placements].sort(comparePlacements);
  refuseContradictions(records, placements);
  return {
    deviceTypes: [...records.deviceTypes].sort(compareCreation),
    zoneSettings: completeSettings(records.zoneSettings),
    placements,
    prefs: records.prefs,
  };
}
