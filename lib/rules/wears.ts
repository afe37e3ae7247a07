import type { DeviceType, Iso, Records, Placement } from './logbook';
import { dueAt } from './placements';
import { DAY, toIso } from './time';
import { restDaysFor } from './zones';

/** A placement, with how its zone stood when it was made. */
export interface Wear {
  placement: Placement;
  device: DeviceType;
  start: number;
  end: number | null;
  /** Time since the zone's previous end: 0 if it was occupied, null for its first use. */
  restBefore: number | null;
  rested: boolean;
}

/** The placements made in `[start, end)`, each judged against all that came before it. */
export function wearsBetween(logbook: Records, start: number, end: number): Wear[] {
  const devices = new Map(logbook.deviceTypes.map((device) => [device.id, device]));
  const settings = Object.fromEntries(logbook.zoneSettings.map((setting) => [setting.zoneId, setting]));
  const lastEnds: Record<string, Iso | undefined> = {};
  const [from, to] = [toIso(start), toIso(end)];
  const wears: Wear[] = [];

  for (const placement of logbook.placements) {
    const { zoneId, placedAt, removedAt } = placement;
    if (placedAt >= to) break;
    const device = devices.get(placement.deviceTypeId)!;
    const lastEnd = lastEnds[zoneId];
    if (placedAt >= from) {
      const placed = Date.parse(placedAt);
      const restBefore = lastEnd ? Math.max(0, placed - Date.parse(lastEnd)) : null;
      wears.push({
        placement,
        device,
        start: placed,
        end: removedAt === null ? null : Date.parse(removedAt),
        restBefore,
        rested: restBefore === null || restBefore >= restDaysFor(settings[zoneId], device) * DAY,
      });
    }
    // One never closed ends when due, so a forgotten sensor does not count against its zone for ever.
    const ownEnd = removedAt ?? toIso(dueAt(placement, device));
    if (!lastEnd || ownEnd > lastEnd) lastEnds[zoneId] = ownEnd;
  }
  return wears;
}

function firstStartingFrom(wears: Wear[], instant: number): number {
  let low = 0;
  let high = wears.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (wears[middle].start < instant) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function sliceWears(wears: Wear[], start: number, end: number): Wear[] {
  return wears.slice(firstStartingFrom(wears, start), firstStartingFrom(wears, end));
}

export function countUnrested(wears: Wear[]): number {
  return wears.filter(({ rested }) => !rested).length;
}
