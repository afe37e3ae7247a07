import type { Records } from '@/lib/rules/logbook/collections';
import { wearIsConfirmed } from '@/lib/rules/logbook/doubt';
import { expectedEnd, firstStartingFrom, isEarly } from '@/lib/rules/logbook/placements';
import type { DeviceKind, DeviceType, Placement } from '@/lib/rules/logbook/records';
import { ZONES } from '@/lib/rules/logbook/zones';
import { firstIndexWhere } from '@/lib/rules/order';
import { type LastEnd, lastEndOn, noteEnd, restedAt, restsFrom, type ZoneEnds } from '@/lib/rules/sites/rest';
import { type HeldSkin, skinUnder, type SkinUnder } from '@/lib/rules/skin/heldSkin';
import type { Bounds } from '@/lib/rules/time/calendar';
import { DAY, type Iso, toIso } from '@/lib/rules/time/instants';

type Length = 'early' | 'long' | 'overlong';

/** A placement, judged by its own lengths against all that came before it. */
export interface Wear extends SkinUnder {
  placement: Placement;
  device: DeviceType;
  start: number;
  end: number | null;
  /** Time since the zone's previous end: 0 if it was occupied, null for its first use. */
  zoneRest: number | null;
  /** Its spot's rest, or its zone's if it has no spot. */
  restBefore: number | null;
  /** What that rest runs from. With `neverClosed`, an earlier placement in the zone is still open and past due. */
  restFrom: 'removal' | 'estimate' | 'neverClosed';
  rested: boolean;
  restedByZone: boolean;
  /** Past twice its wear and unconfirmed it is `overlong`, and likely to hide a change that was not logged. */
  length?: Length;
}

interface ZoneHistory extends ZoneEnds {
  /** When the first of its open placements was due. */
  openDue?: Iso;
}

function restSince(last: LastEnd | undefined, start: number): number | null {
  return last ? Math.max(0, start - restsFrom(last)) : null;
}

/** By its time alone. */
export function lengthAgainst(wearDays: number, worn: number): Length | undefined {
  if (worn > (wearDays + 1) * DAY) return worn > 2 * wearDays * DAY ? 'overlong' : 'long';
  return isEarly(worn, wearDays) ? 'early' : undefined;
}

export function hasEstimate({ startEstimated, endEstimated }: Placement): boolean {
  return startEstimated || endEstimated;
}

function lengthOf(placement: Placement, worn: number): Length | undefined {
  const length = hasEstimate(placement) ? undefined : lengthAgainst(placement.wearDays, worn);
  return length === 'overlong' && wearIsConfirmed(placement) ? 'long' : length;
}

function judge(placement: Placement, device: DeviceType, zone: ZoneHistory, held: HeldSkin): Wear {
  const { placedAt, removedAt, spot, restDays } = placement;
  const start = Date.parse(placedAt);
  const end = removedAt === null ? null : Date.parse(removedAt);
  const { onHeldSkin, inClosedZone } = skinUnder(held, placement, start);
  const own = lastEndOn(zone, spot);
  const zoneRest = restSince(zone.any, start);
  const restedByZone = start >= restedAt(zone.any, restDays);
  return {
    placement,
    device,
    start,
    end,
    zoneRest,
    restBefore: own === zone.any ? zoneRest : restSince(own, start),
    restFrom:
      zone.openDue && zone.openDue < placedAt ? 'neverClosed' : own?.estimated ? 'estimate' : 'removal',
    rested: restedByZone || start >= restedAt(own, restDays),
    restedByZone,
    onHeldSkin,
    inClosedZone,
    length: end === null ? undefined : lengthOf(placement, end - start),
  };
}

/** The placements that were made or still on in the bounds. */
export function wearsBetween({ deviceTypes, placements }: Records, bounds: Bounds, held: HeldSkin): Wear[] {
  const devices = new Map(deviceTypes.map((device) => [device.id, device]));
  const zones = Object.fromEntries(ZONES.map(({ id }): [string, ZoneHistory] => [id, { bySpot: {} }]));
  const [from, to] = bounds.map(toIso);
  const wears: Wear[] = [];

  placements.slice(0, firstStartingFrom(placements, to)).forEach((placement) => {
    const { removedAt } = placement;
    const zone = zones[placement.zoneId];
    const isInBounds = removedAt === null || removedAt >= from;
    const wear = isInBounds ? judge(placement, devices.get(placement.deviceTypeId)!, zone, held) : undefined;
    if (wear) wears.push(wear);

    // A sensor that was forgotten, and never closed, must not count against its zone for ever.
    const end = removedAt ?? toIso(expectedEnd(placement));
    if (removedAt === null && !(zone.openDue && zone.openDue < end)) zone.openDue = end;
    noteEnd(zone, placement, end, wear?.end);
  });
  return wears;
}

/** Those that start in the bounds. */
export function sliceWears(wears: Wear[], [start, end]: Bounds): Wear[] {
  const firstFrom = (instant: number): number => firstIndexWhere(wears, (wear) => wear.start >= instant);
  return wears.slice(firstFrom(start), firstFrom(end));
}

export interface Tally {
  placements: number;
  early: number;
  long: number;
  withProblem: number;
  unrested: number;
}

export function tally(wears: Wear[]): Tally {
  const counts = { placements: wears.length, early: 0, long: 0, withProblem: 0, unrested: 0 };
  wears.forEach(({ length, placement, rested }) => {
    if (length === 'early' || length === 'long') counts[length] += 1;
    if (placement.problems.length > 0) counts.withProblem += 1;
    if (!rested) counts.unrested += 1;
  });
  return counts;
}

export function ofKind(wears: Wear[], kind: DeviceKind): Wear[] {
  return wears.filter((wear) => wear.device.kind === kind);
}
