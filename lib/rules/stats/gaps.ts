import type { Records } from '@/lib/rules/logbook/collections';
import { endOf } from '@/lib/rules/logbook/placements';
import { DEVICE_KINDS, type DeviceKind } from '@/lib/rules/logbook/records';
import { firstIndexWhere } from '@/lib/rules/order';
import type { Bounds } from '@/lib/rules/time/calendar';
import { DAY, type Now, toIso } from '@/lib/rules/time/instants';

import type { Wear } from './wears';

/** For each kind, the stretches in which some device of it was on, in order. One still on ends at Infinity. */
export type WornSpans = Record<DeviceKind, Bounds[]>;

/** More than a day with no device of a kind logged, cut to a range. */
export interface Gap {
  kind: DeviceKind;
  start: number;
  end: number;
}

/** `wears` need not go back to the log's start: one stretch long ago stands for any placements before them. */
export function wornSpans({ deviceTypes, placements }: Records, wears: Wear[], since: number): WornSpans {
  const spans: WornSpans = { infusion: [], sensor: [] };
  const before = toIso(since);
  for (const { id, kind } of deviceTypes) {
    const first = placements.find(({ deviceTypeId }) => deviceTypeId === id);
    if (first && endOf(first) < before) spans[kind] = [[-Infinity, -Infinity]];
  }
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
export function kindsWorn(spans: WornSpans, [start, end]: Bounds): DeviceKind[] {
  return DEVICE_KINDS.filter((kind) => {
    const own = spans[kind];
    return own[firstIndexWhere(own, (span) => span[1] > start || span[0] >= start)]?.[0] < end;
  });
}

/** The longest first. Each is judged as it stood at the end of the bounds, so that nothing later makes a gap. */
export function gapsIn(spans: WornSpans, bounds: Bounds, now: Now): Gap[] {
  const until = Math.min(bounds[1], now);
  return kindsWorn(spans, bounds)
    .flatMap((kind) =>
      spans[kind].flatMap(([, left], index, own) => {
        const end = Math.min(own[index + 1]?.[0] ?? until, until);
        return end - left > DAY && end > bounds[0] ? { kind, start: Math.max(left, bounds[0]), end } : [];
      }),
    )
    .sort((a, b) => b.end - b.start - (a.end - a.start));
}
