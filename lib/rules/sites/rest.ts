import type { Placement } from '@/lib/rules/logbook/records';
import { DAY, type Iso } from '@/lib/rules/time/instants';

/** The one definition of rested, behind the statuses, the warnings and the score. */

export interface LastEnd {
  at: Iso;
  /** The same, parsed when it is first needed. */
  instant?: number | null;
  estimated: boolean;
}

/** When one zone's skin was last left. */
export interface ZoneEnds {
  any?: LastEnd;
  /** Placements that have no spot are under `NO_SPOT`. */
  bySpot: Record<string, LastEnd | undefined>;
}

const NO_SPOT = '';

const later = (a?: LastEnd, b?: LastEnd): LastEnd | undefined => (!a || (b && b.at > a.at) ? b : a);

/** Takes note that the placement left its skin at `at`. `instant` saves parsing that again. */
export function noteEnd(ends: ZoneEnds, placement: Placement, at: Iso, instant?: number | null): void {
  const spot = placement.spot ?? NO_SPOT;
  if (at <= (ends.bySpot[spot]?.at ?? '')) return;
  const end = (ends.bySpot[spot] = { at, instant, estimated: placement.endEstimated });
  ends.any = later(ends.any, end);
}

/** For a spot, or with null for the zone. What had no spot could have been anywhere, so it counts against each. */
export function lastEndOn(ends: ZoneEnds, spot: string | null): LastEnd | undefined {
  return spot === null ? ends.any : later(ends.bySpot[spot], ends.bySpot[NO_SPOT]);
}

/** -Infinity for skin that was never used, which has rested for ever. */
export function restsFrom(end: LastEnd | undefined): number {
  return end ? (end.instant ??= Date.parse(end.at)) : -Infinity;
}

export function restedAt(end: LastEnd | undefined, restDays: number): number {
  return restsFrom(end) + restDays * DAY;
}
