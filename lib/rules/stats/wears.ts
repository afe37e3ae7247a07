import type { Records } from '@/lib/rules/logbook/collections';
import { isInDoubt, wearIsConfirmed } from '@/lib/rules/logbook/doubt';
import { expectedEnd, firstStartingFrom, isEarly } from '@/lib/rules/logbook/placements';
import type { DeviceKind, DeviceType, Placement } from '@/lib/rules/logbook/records';
import { ZONES } from '@/lib/rules/logbook/zones';
import { firstIndexWhere } from '@/lib/rules/order';
import { type LastEnd, lastEndOn, noteEnd, restedAt, restsFrom, type ZoneEnds } from '@/lib/rules/sites/rest';
import { type HeldSkin, skinUnder, type SkinUnder, type Stretch } from '@/lib/rules/skin/heldSkin';
import type { Bounds } from '@/lib/rules/time/calendar';
import { DAY, type Iso, toIso } from '@/lib/rules/time/instants';

type Length = 'early' | 'long' | 'overlong';

/** A placement, judged by its own lengths against all that came before it. */
export interface Wear extends SkinUnder {
  placement: Placement;
  device: DeviceType;
  start: number;
  end: number | null;
  /** Its end, or Infinity while it is on. If it may hide changes that were not logged, when it was last expected on. */
  coveredUntil: number;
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
  /** It is closed, and had a problem or came off early. */
  failed: boolean;
}

interface ZoneHistory extends ZoneEnds {
  /** When the first of its open placements was due. */
  openDue?: Iso;
  /** Its stretches of marks and pauses that have not passed yet. */
  held: Stretch[];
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

function judge(placement: Placement, device: DeviceType, zone: ZoneHistory, asOf: number): Wear {
  const { placedAt, removedAt, spot, restDays } = placement;
  const start = Date.parse(placedAt);
  const end = removedAt === null ? null : Date.parse(removedAt);
  const { held } = zone;
  while (held[0]?.end <= start) held.shift();
  const { onHeldSkin, inClosedZone } = skinUnder(held[0]?.start <= start ? held[0] : undefined, placement);
  const own = lastEndOn(zone, spot);
  const zoneRest = restSince(zone.any, start);
  const restedByZone = start >= restedAt(zone.any, restDays);
  const length = end === null ? undefined : lengthOf(placement, end - start);
  const hidesChanges =
    end === null
      ? isInDoubt(placement, asOf)
      : lengthAgainst(placement.wearDays, end - start) === 'overlong' && !wearIsConfirmed(placement);
  return {
    placement,
    device,
    start,
    end,
    coveredUntil: hidesChanges ? expectedEnd(placement) : (end ?? Infinity),
    zoneRest,
    restBefore: own === zone.any ? zoneRest : restSince(own, start),
    restFrom:
      zone.openDue && zone.openDue < placedAt ? 'neverClosed' : own?.estimated ? 'estimate' : 'removal',
    rested: restedByZone || start >= restedAt(own, restDays),
    restedByZone,
    onHeldSkin,
    inClosedZone,
    length,
    failed: length === 'early' || (end !== null && placement.problems.length > 0),
  };
}

/** The placements that were made or still on in the bounds. */
export function wearsBetween(
  { deviceTypes, placements }: Records,
  bounds: Bounds,
  held: HeldSkin,
  asOf: number,
): Wear[] {
  const devices = new Map(deviceTypes.map((device) => [device.id, device]));
  const zones = Object.fromEntries(
    ZONES.map(({ id }): [string, ZoneHistory] => [id, { bySpot: {}, held: [...held[id]] }]),
  );
  const [from, to] = bounds.map(toIso);
  const wears: Wear[] = [];

  placements.slice(0, firstStartingFrom(placements, to)).forEach((placement) => {
    const { removedAt } = placement;
    const zone = zones[placement.zoneId];
    const isInBounds = removedAt === null || removedAt >= from;
    const wear = isInBounds ? judge(placement, devices.get(placement.deviceTypeId)!, zone, asOf) : undefined;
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

export type ByKind<Value> = Record<DeviceKind, Value>;

export function forEachKind<Value>(valueOf: (kind: DeviceKind) => Value): ByKind<Value> {
  return { infusion: valueOf('infusion'), sensor: valueOf('sensor') };
}
