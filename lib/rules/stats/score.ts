import type { Records } from '@/lib/rules/logbook/collections';
import { devicesInUse } from '@/lib/rules/logbook/devices';
import type { DeviceKind, SkinMark } from '@/lib/rules/logbook/records';
import { kindsOn } from '@/lib/rules/logbook/zoneSettings';
import type { Bounds } from '@/lib/rules/time/calendar';

import type { Wear } from './wears';

export interface Score {
  placements: number;
  rested: number;
  enabledZones: ReadonlySet<string>;
  /** From 0 to 1. */
  evenness: number;
  /** From 0 to 100, or null with fewer than 2 placements. */
  value: number | null;
}

/** The time for which a whole-zone mark is in force. */
export interface Closure {
  zoneId: string;
  start: number;
  end: number;
}

export type Scorer = (wears: Wear[], bounds: Bounds, closures: Closure[]) => Score;

const MIN_PLACEMENTS = 2;

/** In order of their start. */
export function closuresOf(marks: SkinMark[]): Closure[] {
  return marks
    .filter(({ spot }) => spot === null)
    .map(({ zoneId, notedAt, avoidUntil }) => ({
      zoneId,
      start: Date.parse(notedAt),
      end: avoidUntil === null ? Infinity : Date.parse(avoidUntil),
    }))
    .sort((a, b) => a.start - b.start);
}

export function coversMostOf([start, end]: Bounds, closure: Closure): boolean {
  return Math.min(closure.end, end) - Math.max(closure.start, start) > (end - start) / 2;
}

function evennessOf(counts: number[], zoneCount: number): number {
  let total = 0;
  let weighted = 0;
  for (const count of counts) {
    total += count;
    if (count > 1) weighted += count * Math.log(count);
  }
  if (total === 0 || zoneCount < 2) return 0;
  const entropy = Math.log(total) - weighted / total;
  return Math.min(1, Math.max(0, entropy / Math.log(zoneCount)));
}

function combine(restedShare: number, evenness: number): number {
  return Math.round(100 * (0.6 * restedShare + 0.4 * evenness) + 1e-9);
}

/** Gives a function that scores any stretch of this logbook's placements. */
export function createScorer({ deviceTypes, zoneSettings }: Records): Scorer {
  const zonesFor = (kind: DeviceKind): string[] =>
    zoneSettings.filter((setting) => kindsOn(setting).includes(kind)).map(({ zoneId }) => zoneId);
  const zonesInUse = new Set(devicesInUse(deviceTypes).flatMap(({ kind }) => zonesFor(kind)));

  return (wears, bounds, closures) => {
    const counts = new Map<string, number>();
    let enabledZones = zonesInUse;
    let rested = 0;
    const archivedKinds: DeviceKind[] = [];
    for (const { placement, device, rested: wasRested } of wears) {
      counts.set(placement.zoneId, (counts.get(placement.zoneId) ?? 0) + 1);
      if (wasRested) rested += 1;
      if (device.archived && !archivedKinds.includes(device.kind)) {
        archivedKinds.push(device.kind);
        enabledZones = new Set([...enabledZones, ...zonesFor(device.kind)]);
      }
    }
    for (const closure of closures) {
      if (!coversMostOf(bounds, closure)) continue;
      enabledZones = new Set(enabledZones);
      enabledZones.delete(closure.zoneId);
    }
    const enabledCounts: number[] = [];
    counts.forEach((count, zoneId) => enabledZones.has(zoneId) && enabledCounts.push(count));
    const evenness = evennessOf(enabledCounts, enabledZones.size);
    const value = wears.length < MIN_PLACEMENTS ? null : combine(rested / wears.length, evenness);
    return { placements: wears.length, rested, enabledZones, evenness, value };
  };
}

/** The score of as many placements, all rested and spread as evenly as they can be. */
export function bestPossible({ placements, enabledZones: { size } }: Score): number {
  const counts = Array.from({ length: size }, (_, index) => Math.floor((placements + index) / size));
  return combine(1, evennessOf(counts, size));
}
