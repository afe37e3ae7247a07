import type { Records } from '@/lib/rules/logbook/collections';
import type { Pause, Placement, SkinMark } from '@/lib/rules/logbook/records';
import { touchesSpot, type Zone, ZONE_BY_ID, ZONES } from '@/lib/rules/logbook/zones';
import { firstIndexWhere } from '@/lib/rules/order';
import { sumOf } from '@/lib/rules/sumOf';
import type { Bounds } from '@/lib/rules/time/calendar';
import { NO_END, toIso } from '@/lib/rules/time/instants';

import { type Hold, holdOfMark, holdOfPause, type OnHeldSkin } from './holds';
import { markEnd } from './marks';

/** Why a zone is closed. `marked` is by marks that leave no spot free. */
export type Closure = 'paused' | 'marked';

/** A time through which the same marks and pauses hold one zone. */
export interface Stretch {
  zoneId: string;
  start: number;
  /** Infinity while it has none. */
  end: number;
  marks: SkinMark[];
  pauses: Pause[];
  closure?: Closure;
}

/** The one timeline of marks and pauses: by zone id, the stretches in which any holds, in order. */
export type HeldSkin = Record<string, Stretch[]>;

type Holding = Pick<Stretch, 'start' | 'end'> & { mark?: SkinMark; pause?: Pause };

/** Whether the marks, all of this zone, leave no spot free. */
export function closesZone(marks: SkinMark[], zone: Zone): boolean {
  return zone.spots.every(({ id }) => marks.some((mark) => touchesSpot(mark, id)));
}

function closureBy({ zoneId, marks, pauses }: Stretch): Closure | undefined {
  if (pauses.length > 0) return 'paused';
  return closesZone(marks, ZONE_BY_ID[zoneId]) ? 'marked' : undefined;
}

function stretchesOf(zoneId: string, holdings: Holding[]): Stretch[] {
  const stretches: Stretch[] = [];
  holdings.sort((a, b) => a.start - b.start);
  let open: Holding[] = [];
  for (let next = 0, start = 0; next < holdings.length || open.length > 0;) {
    if (open.length === 0) start = holdings[next].start;
    while (holdings[next]?.start === start) open.push(holdings[next++]);
    const stretch: Stretch = { zoneId, start, end: holdings[next]?.start ?? Infinity, marks: [], pauses: [] };
    open.forEach(({ end, mark, pause }) => {
      if (end < stretch.end) stretch.end = end;
      if (mark) stretch.marks.push(mark);
      if (pause) stretch.pauses.push(pause);
    });
    stretch.closure = closureBy(stretch);
    stretches.push(stretch);
    start = stretch.end;
    open = open.filter(({ end }) => end > stretch.end);
  }
  return stretches;
}

/** Nothing is worked out for the time before `since`, so that a long past costs a status nothing. */
export function heldSkinSince(
  { skinMarks, pauses }: Pick<Records, 'skinMarks' | 'pauses'>,
  since: number,
): HeldSkin {
  const earliest = toIso(since);
  const holdings: Record<string, Holding[] | undefined> = {};
  function add({ zoneIds, from, until }: Hold, mark?: SkinMark, pause?: Pause): void {
    const start = Math.max(Date.parse(from), since);
    const end = until === NO_END ? Infinity : Date.parse(until);
    if (end > start)
      for (const id of new Set(zoneIds)) (holdings[id] ??= []).push({ start, end, mark, pause });
  }
  for (const mark of skinMarks) if (markEnd(mark) > earliest) add(holdOfMark(mark), mark);
  for (const pause of pauses)
    if ((pause.until ?? NO_END) > earliest) add(holdOfPause(pause), undefined, pause);
  return Object.fromEntries(ZONES.map(({ id }) => [id, stretchesOf(id, holdings[id] ?? [])]));
}

export function heldAt(held: HeldSkin, zoneId: string, instant: number): Stretch | undefined {
  const stretch = held[zoneId][firstIndexWhere(held[zoneId], ({ end }) => end > instant)];
  return stretch?.start <= instant ? stretch : undefined;
}

/** How much of the bounds the stretches fill. */
export function timeWithin(stretches: Stretch[], [from, to]: Bounds): number {
  return sumOf(stretches, ({ start, end }) => Math.max(0, Math.min(end, to) - Math.max(start, from)));
}

/** Those of one zone, with neighbours that meet made one. */
export function joined(stretches: Stretch[]): Bounds[] {
  const spans: Bounds[] = [];
  for (const { start, end } of stretches) {
    if (spans.at(-1)?.[1] === start) spans.at(-1)![1] = end;
    else spans.push([start, end]);
  }
  return spans;
}

export interface SkinUnder {
  onHeldSkin: OnHeldSkin;
  inClosedZone: boolean;
}

const FREE: SkinUnder = { onHeldSkin: 'no', inClosedZone: false };

/** What a placement began on, given its zone's stretch at that time. The marks that it left itself do not count. */
export function skinUnder(stretch: Stretch | undefined, placement: Placement): SkinUnder {
  if (!stretch) return FREE;
  const { id, spot } = placement;
  const marks = stretch.marks.filter(({ placementId }) => placementId !== id);
  const inClosedZone = closureBy({ ...stretch, marks }) !== undefined;
  if (inClosedZone || marks.some((mark) => touchesSpot(mark, spot)))
    return { onHeldSkin: 'yes', inClosedZone };
  return { onHeldSkin: spot === null && marks.length > 0 ? 'maybe' : 'no', inClosedZone };
}
