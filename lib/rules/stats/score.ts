import type { Records } from '@/lib/rules/logbook/collections';
import { DEVICE_KINDS, type DeviceKind } from '@/lib/rules/logbook/records';
import { firstIndexWhere } from '@/lib/rules/order';
import { availabilityAt, type ZoneAvailability } from '@/lib/rules/skin/availability';
import { type Stretch, timeWithin } from '@/lib/rules/skin/heldSkin';
import type { Bounds } from '@/lib/rules/time/calendar';
import { type Now } from '@/lib/rules/time/instants';

import { type ByKind, sliceWears, type Wear } from './wears';

export interface Score {
  placements: number;
  rested: number;
  /** How many would be rested if spots were ignored. */
  restedByZone: number;
  /** On at its end for a kind that was worn. */
  zonesOn: ReadonlySet<string>;
  /** Those of them that count for evenness. */
  enabledZones: ReadonlySet<string>;
  /** From 0 to 1. */
  evenness: number;
  /** From 0 to 100, or null with fewer than 2 placements. */
  value: number | null;
}

/** `closed` holds every stretch of the bounds in which a zone was closed. */
export type Scorer = (bounds: Bounds, closed: Stretch[]) => Score;

const MIN_PLACEMENTS = 2;
const MIN_ZONES = 2;

/** Leaves out the zones that were closed for most of the bounds, and were kept off meanwhile. */
function withoutClosed(
  zones: ReadonlySet<string>,
  wears: Wear[],
  bounds: Bounds,
  closed: Stretch[],
): ReadonlySet<string> {
  if (closed.length === 0) return zones;
  const closedFor: Record<string, number> = {};
  for (const stretch of closed)
    closedFor[stretch.zoneId] = (closedFor[stretch.zoneId] ?? 0) + timeWithin([stretch], bounds);
  const keptOff = Object.keys(closedFor).filter(
    (zoneId) =>
      closedFor[zoneId] > (bounds[1] - bounds[0]) / 2 &&
      !wears.some(({ inClosedZone, placement }) => inClosedZone && placement.zoneId === zoneId),
  );
  if (keptOff.length === 0) return zones;
  const left = new Set(zones);
  for (const zoneId of keptOff) left.delete(zoneId);
  return left.size < MIN_ZONES ? zones : left;
}

function evennessOf(counts: number[], zoneCount: number): number {
  let total = 0;
  let weighted = 0;
  counts.forEach((count) => {
    total += count;
    if (count > 1) weighted += count * Math.log(count);
  });
  if (total === 0 || zoneCount < 2) return 0;
  const entropy = Math.log(total) - weighted / total;
  return Math.min(1, Math.max(0, entropy / Math.log(zoneCount)));
}

function combine(restedShare: number, evenness: number): number {
  return Math.round(100 * (0.6 * restedShare + 0.4 * evenness) + 1e-9);
}

/** The zones' settings as they were when a range ended. */
export function zonesAtEnd(logbook: Records, end: number): ZoneAvailability[] {
  return availabilityAt({ ...logbook, skinMarks: [], pauses: [] }, end - 1, Infinity);
}

/** For each kind, the stretches in which some device of it was on, in order. One still on ends at Infinity. */
function wornSpans(wears: Wear[]): ByKind<Bounds[]> {
  const spans: ByKind<Bounds[]> = { infusion: [], sensor: [] };
  wears.forEach((wear) => {
    const own = spans[wear.device.kind];
    const last = own[own.length - 1];
    const end = wear.end ?? Infinity;
    if (!last || wear.start > last[1]) own.push([wear.start, end]);
    else if (end > last[1]) last[1] = end;
  });
  return spans;
}

/** A placement that runs into the bounds counts as worn in them. */
function kindsWorn(spans: ByKind<Bounds[]>, [start, end]: Bounds): DeviceKind[] {
  return DEVICE_KINDS.filter((kind) => {
    const own = spans[kind];
    return own[firstIndexWhere(own, (span) => span[1] > start || span[0] >= start)]?.[0] < end;
  });
}

/** Gives a function that scores any stretch of the wears. */
export function createScorer(logbook: Records, known: Wear[], now: Now): Scorer {
  const spans = wornSpans(known);
  // A trend scores hundreds of stretches, and the zones seldom change.
  const changes = logbook.earlierZones.map(({ until }) => Date.parse(until));
  const zonesByEra: Record<string, Set<string> | undefined> = {};
  function zonesOnIn(bounds: Bounds): Set<string> {
    const worn = kindsWorn(spans, bounds);
    const counts = (kind: DeviceKind): boolean => worn.length === 0 || worn.includes(kind);
    return (zonesByEra[`${firstIndexWhere(changes, (at) => at >= bounds[1])} ${worn}`] ??= new Set(
      zonesAtEnd(logbook, bounds[1])
        .filter(({ kinds }) => kinds.some(counts))
        .map(({ zone }) => zone.id),
    ));
  }

  return (bounds, closed) => {
    const wears = sliceWears(known, bounds);
    const zonesOn = zonesOnIn(bounds);
    const enabledZones = withoutClosed(zonesOn, wears, [bounds[0], Math.min(bounds[1], now)], closed);
    const counts: Record<string, number> = {};
    let rested = 0;
    let restedByZone = 0;
    wears.forEach((wear) => {
      const { zoneId } = wear.placement;
      if (enabledZones.has(zoneId)) counts[zoneId] = (counts[zoneId] ?? 0) + 1;
      if (wear.rested) rested += 1;
      if (wear.restedByZone) restedByZone += 1;
    });
    const evenness = evennessOf(Object.values(counts), enabledZones.size);
    const value = wears.length < MIN_PLACEMENTS ? null : combine(rested / wears.length, evenness);
    return { placements: wears.length, rested, restedByZone, zonesOn, enabledZones, evenness, value };
  };
}

/**
 * The score of as many placements, all rested and spread as evenly as they can be. Those in zones that do not count
 * can leave the rest more even than that.
 */
export function bestPossible({ placements, evenness, enabledZones: { size } }: Score): number {
  const counts = Array<number>(size)
    .fill(Math.floor(placements / size))
    .fill(Math.ceil(placements / size), 0, placements % size);
  return combine(1, Math.max(evenness, evennessOf(counts, size)));
}
