import type { Records } from '@/lib/rules/logbook/collections';
import type { DeviceType, Placement } from '@/lib/rules/logbook/records';

import type { Period } from './period';
import { type ByKind, hasEstimate, sliceWears, type Wear } from './wears';

/** `troubled` had a problem. `newLengths` are the first, and each whose wear or rest differs from the one before. */
interface Tally extends Record<
  'early' | 'long' | 'troubled' | 'failed' | 'unrested' | 'estimated' | 'newLengths',
  Wear[]
> {
  /** Of those whose length is known: closed, with no estimate, and unlikely to hide a change. */
  medianWear: number | null;
}

export interface DeviceUse extends Tally {
  device: DeviceType;
  /** Those that began in the range. */
  wears: Wear[];
  /** When it was first logged, if that was in the range. */
  began?: number;
  /** When its last one came off, if none followed. */
  stopped?: number;
  /** As of the period. */
  on?: Wear;
  /** Whether that one may have been changed without being logged. */
  inDoubt: boolean;
}

/** When each device that has a placement had its first. */
export function firstUsesIn({ deviceTypes, placements }: Records): Map<DeviceType, number> {
  return new Map(
    deviceTypes.flatMap((device) => {
      const first = placements.find(({ deviceTypeId }) => deviceTypeId === device.id);
      return first ? [[device, Date.parse(first.placedAt)]] : [];
    }),
  );
}

function median(values: number[]): number | null {
  const sorted = new Float64Array(values).sort();
  return values.length === 0 ? null : (sorted[(values.length - 1) >> 1] + sorted[values.length >> 1]) / 2;
}

function tally(wears: Wear[]): Tally {
  const found: Tally = {
    early: [],
    long: [],
    troubled: [],
    failed: [],
    unrested: [],
    estimated: [],
    newLengths: [],
    medianWear: null,
  };
  const measured: number[] = [];
  let before: Placement | undefined;
  wears.forEach((wear) => {
    const { placement, length } = wear;
    if (length === 'early' || length === 'long') found[length].push(wear);
    if (placement.problems.length > 0) found.troubled.push(wear);
    if (wear.failed) found.failed.push(wear);
    if (!wear.rested) found.unrested.push(wear);
    if (hasEstimate(placement)) found.estimated.push(wear);
    else if (wear.end === wear.coveredUntil) measured.push(wear.end - wear.start);
    if (placement.wearDays !== before?.wearDays || placement.restDays !== before.restDays)
      found.newLengths.push(wear);
    before = placement;
  });
  return { ...found, medianWear: median(measured) };
}

/** The devices that were worn in the range, the most used first. Until the range has ended, also the others in use. */
export function deviceUses(
  deviceTypes: DeviceType[],
  known: ByKind<Wear[]>,
  firstUses: Map<DeviceType, number>,
  { bounds: [start, end], asOf, isPast }: Period,
): DeviceUse[] {
  return deviceTypes
    .flatMap((device) => {
      const own = known[device.kind].filter((wear) => wear.device === device);
      const last = own.at(-1);
      const wears = sliceWears(own, [start, end]);
      const wasWorn = wears.length > 0 || (last !== undefined && (last.end ?? Infinity) > start);
      if (!wasWorn && (device.archived || isPast)) return [];
      const on = last && (last.end ?? Infinity) >= end ? last : undefined;
      const first = firstUses.get(device);
      return {
        ...tally(wears),
        device,
        wears,
        began: first === wears[0]?.start ? first : undefined,
        stopped: on ? undefined : (last?.end ?? undefined),
        on,
        inDoubt: on !== undefined && on.coveredUntil < asOf,
      };
    })
    .sort((a, b) => b.wears.length - a.wears.length);
}
