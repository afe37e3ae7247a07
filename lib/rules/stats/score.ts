import type { Records } from '@/lib/rules/logbook/collections';
import type { DeviceKind, Pause } from '@/lib/rules/logbook/records';
import { compareText, firstIndexWhere } from '@/lib/rules/order';
import { availabilityAt, type ZoneAvailability } from '@/lib/rules/skin/availability';
import { type Hold, holdOfMark, holdOfPause, onSkinHeldBy } from '@/lib/rules/skin/holds';
import type { Bounds } from '@/lib/rules/time/calendar';
import { NO_END } from '@/lib/rules/time/instants';

import { kindsWorn, type WornSpans } from './gaps';
import { sliceWears, type Wear } from './wears';

export interface Score {
  placements: number;
  rested: number;
  /** On at its end for a kind that was worn. */
  zonesOn: ReadonlySet<string>;
  /** Those of them that count for evenness. */
  enabledZones: ReadonlySet<string>;
  /** From 0 to 1. */
  evenness: number;
  /** From 0 to 100, or null with fewer than 2 placements. */
  value: number | null;
}

/** The time for which a mark or a pause holds one whole zone. */
export interface Closure {
  hold: Hold;
  start: number;
  end: number;
}

export type Scorer = (bounds: Bounds, closures: Closure[]) => Score;

const MIN_PLACEMENTS = 2;
const MIN_ZONES = 2;

/** A zone's pauses that meet end to start are one, since changing a running pause's zones splits it. */
function joinedPauses(pauses: Pause[]): Hold[] {
  const joined: Hold[] = [];
  const latest: Record<string, Hold | undefined> = {};
  for (const hold of pauses.map(holdOfPause).sort((a, b) => compareText(a.from, b.from))) {
    for (const zoneId of hold.zoneIds) {
      const before = latest[zoneId];
      if (before?.until === hold.from) before.until = hold.until;
      else joined.push((latest[zoneId] = { ...hold, zoneIds: [zoneId] }));
    }
  }
  return joined;
}

/** In order of their start. */
export function closuresOf({ skinMarks, pauses }: Records): Closure[] {
  return [...skinMarks.filter(({ spot }) => spot === null).map(holdOfMark), ...joinedPauses(pauses)]
    .map((hold) => ({
      hold,
      start: Date.parse(hold.from),
      end: hold.until === NO_END ? Infinity : Date.parse(hold.until),
    }))
    .sort((a, b) => a.start - b.start);
}

/** Leaves out the zones that one closure held for most of the bounds, and that were kept off meanwhile. */
function withoutHeld(
  zones: ReadonlySet<string>,
  wears: Wear[],
  bounds: Bounds,
  closures: Closure[],
): ReadonlySet<string> {
  const half = (bounds[1] - bounds[0]) / 2;
  const held = closures
    .filter(({ start, end }) => Math.min(end, bounds[1]) - Math.max(start, bounds[0]) > half)
    .filter(
      ({ hold }) =>
        !wears.some(
          ({ placement }) => placement.zoneId === hold.zoneIds[0] && onSkinHeldBy(hold, placement) === 'yes',
        ),
    )
    .flatMap(({ hold }) => hold.zoneIds);
  if (held.length === 0) return zones;
  const left = new Set(zones);
  for (const zoneId of held) left.delete(zoneId);
  return left.size < MIN_ZONES ? zones : left;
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

/** The zones' settings as they were when a range ended. */
export function zonesAtEnd(logbook: Records, end: number): ZoneAvailability[] {
  return availabilityAt({ ...logbook, skinMarks: [], pauses: [] }, end - 1, Infinity);
}

/** Gives a function that scores any stretch of the wears. */
export function createScorer(logbook: Records, known: Wear[], spans: WornSpans): Scorer {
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

  return (bounds, closures) => {
    const wears = sliceWears(known, bounds);
    const zonesOn = zonesOnIn(bounds);
    const enabledZones = withoutHeld(zonesOn, wears, bounds, closures);
    const counts: Record<string, number> = {};
    let rested = 0;
    wears.forEach((wear) => {
      const { zoneId } = wear.placement;
      if (enabledZones.has(zoneId)) counts[zoneId] = (counts[zoneId] ?? 0) + 1;
      if (wear.rested) rested += 1;
    });
    const evenness = evennessOf(Object.values(counts), enabledZones.size);
    const value = wears.length < MIN_PLACEMENTS ? null : combine(rested / wears.length, evenness);
    return { placements: wears.length, rested, zonesOn, enabledZones, evenness, value };
  };
}

/**
 * The score of as many placements, all rested and spread as evenly as they can be. Those in zones that do not count
 * can leave the rest more even than that.
 */
export function bestPossible({ placements, evenness, enabledZones: { size } }: Score): number {
  const counts = Array.from({ length: size }, (_, index) => Math.floor((placements + index) / size));
  return combine(1, Math.max(evenness, evennessOf(counts, size)));
}
