import { DEVICE_KINDS, type DeviceKind, type DeviceType } from '@/lib/rules/logbook/records';
import { sumOf } from '@/lib/rules/sumOf';
import type { Bounds, Calendar } from '@/lib/rules/time/calendar';
import { DAY } from '@/lib/rules/time/instants';

import type { Period } from './period';
import type { ByKind, Wear } from './wears';

/** How much of a range the log accounts for, for one kind of device. */
export interface Cover {
  kind: DeviceKind;
  /** The range's start, or the kind's first placement if that is later. */
  from: number;
  /** The calendar days from then to the range's end. */
  days: number;
  /** The range's part of each stretch of more than a day that no placement covers, the longest first. */
  gaps: Bounds[];
  missing: number;
}

/** A device that was worn this shortly before the range, and is not archived, is taken to be still in use. */
const STILL_IN_USE = 90 * DAY;

const lengthOf = ([start, end]: Bounds): number => end - start;

function gapsAfter(first: number, wears: Wear[], { bounds: [start], asOf }: Period): Bounds[] {
  const gaps: Bounds[] = [];
  let covered = first;
  function noteGapUntil(end: number): void {
    if (end - covered > DAY && end > start) gaps.push([Math.max(covered, start), end]);
  }
  wears.forEach((wear) => {
    if (wear.start > covered) noteGapUntil(Math.min(wear.start, asOf));
    if (wear.coveredUntil > covered) covered = wear.coveredUntil;
  });
  noteGapUntil(asOf);
  return gaps.sort((a, b) => lengthOf(b) - lengthOf(a));
}

/** For each kind that was in use. `known` goes back at least 90 days before the range. */
export function coversOf(
  known: ByKind<Wear[]>,
  firstUses: Map<DeviceType, number>,
  period: Period,
  calendar: Calendar,
): Cover[] {
  const [start, rangeEnd] = period.bounds;
  const showsUse = ({ end, device }: Wear): boolean =>
    (end ?? Infinity) > (period.isPast || device.archived ? start : start - STILL_IN_USE);
  return DEVICE_KINDS.filter((kind) => known[kind].some(showsUse)).map((kind) => {
    const first = Math.min(...[...firstUses].flatMap(([device, at]) => (device.kind === kind ? at : [])));
    const gaps = gapsAfter(first, known[kind], period);
    const from = Math.max(start, first);
    const days = calendar.dayOf(rangeEnd) - calendar.dayOf(from);
    return { kind, from, days, gaps, missing: sumOf(gaps, lengthOf) };
  });
}
