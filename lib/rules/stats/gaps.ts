import type { Records } from '@/lib/rules/logbook/collections';
import { devicesInUse } from '@/lib/rules/logbook/devices';
import { endOf } from '@/lib/rules/logbook/placements';
import { DEVICE_KINDS, type DeviceKind, type Placement } from '@/lib/rules/logbook/records';
import type { Bounds } from '@/lib/rules/time/calendar';
import { DAY, toIso } from '@/lib/rules/time/instants';

/** A time with no device of a kind on, for more than twice the wear of the placement before it. */
export interface Gap {
  kind: DeviceKind;
  start: number;
  end: number;
}

/** Each is judged whole, then cut to the bounds and to now. The longest comes first. */
export function gapsBetween({ deviceTypes, placements }: Records, [from, to]: Bounds, now: number): Gap[] {
  const [fromIso, toText] = [toIso(from), toIso(to)];
  return DEVICE_KINDS.flatMap((kind) => {
    const devices = deviceTypes.filter((device) => device.kind === kind);
    const ids = new Set(devices.map(({ id }) => id));
    const own = placements.filter(({ deviceTypeId }) => ids.has(deviceTypeId));
    const isExpectedOn = devicesInUse(devices).length > 0;
    if (!isExpectedOn && !own.some(({ placedAt }) => placedAt >= fromIso && placedAt < toText)) return [];

    const gaps: Gap[] = [];
    function consider({ removedAt, wearDays }: Placement, nextStart: number): void {
      const lastEnd = Date.parse(removedAt!);
      const gap = { kind, start: Math.max(lastEnd, from), end: Math.min(nextStart, to, now) };
      if (nextStart - lastEnd > 2 * wearDays * DAY && gap.start < gap.end) gaps.push(gap);
    }

    let lastToEnd: Placement | undefined;
    for (const placement of own) {
      if (lastToEnd && placement.placedAt > endOf(lastToEnd))
        consider(lastToEnd, Date.parse(placement.placedAt));
      if (!lastToEnd || endOf(placement) >= endOf(lastToEnd)) lastToEnd = placement;
    }
    if (isExpectedOn && lastToEnd?.removedAt) consider(lastToEnd, now);
    return gaps;
  }).sort((a, b) => b.end - b.start - (a.end - a.start));
}
