import { compareCreation, compareText, firstIndexWhere } from '@/lib/rules/order';
import { type Clock, DAY, HOUR, type Iso, latestAllowed, NO_END, toIso } from '@/lib/rules/time/instants';

import { type DeviceKind, type Placement, type Problem, PROBLEMS } from './records';

export type Span = Pick<Placement, 'placedAt' | 'removedAt'>;

export function endOf(span: Span): Iso {
  return span.removedAt ?? NO_END;
}

function compareSpans(a: Span, b: Span): number {
  return compareText(a.placedAt, b.placedAt) || compareText(endOf(a), endOf(b));
}

export function comparePlacements(a: Span & Pick<Placement, 'id' | 'createdAt'>, b: typeof a): number {
  return compareSpans(a, b) || compareCreation(a, b);
}

/** Adds placements, or replaces those with the same ids, and keeps the order. */
export function withPlacements(placements: Placement[], changed: Placement[]): Placement[] {
  const changedIds = new Set(changed.map(({ id }) => id));
  const next = placements.filter(({ id }) => !changedIds.has(id));
  for (const placement of changed) {
    next.splice(
      firstIndexWhere(next, (other) => comparePlacements(other, placement) > 0),
      0,
      placement,
    );
  }
  return next;
}

/** The index of the first placement that starts at or after the instant. */
export function firstStartingFrom(placements: Placement[], at: Iso): number {
  return firstIndexWhere(placements, ({ placedAt }) => placedAt >= at);
}

export function latestOfType(placements: Placement[], deviceTypeId: string): Placement | undefined {
  return placements.findLast((placement) => placement.deviceTypeId === deviceTypeId);
}

/** Placements of one type never overlap, so only the latest can be open. */
export function openOfType(placements: Placement[], deviceTypeId: string): Placement | undefined {
  const latest = latestOfType(placements, deviceTypeId);
  return latest?.removedAt === null ? latest : undefined;
}

/** The other placements of its type that come just before and just after it. */
export function neighboursOf(
  placements: Placement[],
  placement: Placement,
): { previous?: Placement; next?: Placement } {
  let next: Placement | undefined;
  const previous = placements.findLast((other) => {
    if (other.deviceTypeId !== placement.deviceTypeId || other.id === placement.id) return false;
    if (compareSpans(other, placement) <= 0) return true;
    next = other;
    return false;
  });
  return { previous, next };
}

export function dueAt({ placedAt, wearDays }: Pick<Placement, 'placedAt' | 'wearDays'>): number {
  return Date.parse(placedAt) + wearDays * DAY;
}

/** When it was due, or when it was last known to be on, if that is later. */
export function expectedEnd(placement: Pick<Placement, 'placedAt' | 'wearDays' | 'stillOnAt'>): number {
  return Math.max(dueAt(placement), Date.parse(placement.stillOnAt ?? placement.placedAt));
}

/** A placement cannot have been on before its start or after its end. */
export function withStillOnInside(placement: Placement): Placement {
  const { stillOnAt, placedAt, removedAt } = placement;
  if (stillOnAt === null) return placement;
  return {
    ...placement,
    stillOnAt: stillOnAt < placedAt ? null : stillOnAt > endOf(placement) ? removedAt : stillOnAt,
  };
}

export function isOverdue(open: Placement, instant: number): boolean {
  return instant > dueAt(open);
}

/** Overdue, or due within 12 hours. */
export function isDueSoon(open: Placement, instant: number): boolean {
  return dueAt(open) - instant <= 12 * HOUR;
}

/** Past twice its wear, a change that was never logged is likelier than one device staying on. */
export function outlastsTwoWears(placement: Placement, end: number): boolean {
  return end > dueAt(placement) + placement.wearDays * DAY;
}

export function isEarly(worn: number, wearDays: number): boolean {
  return 3 * worn < 2 * wearDays * DAY;
}

const NOT_OFFERED: Record<DeviceKind, Problem[]> = {
  infusion: ['badReadings'],
  sensor: ['blocked', 'highGlucose'],
};

/** Those that the kind can have, and any other that is already recorded, so that it can be taken off. */
export function problemsOffered(kind: DeviceKind, recorded: Problem[]): Problem[] {
  return PROBLEMS.filter((problem) => !NOT_OFFERED[kind].includes(problem) || recorded.includes(problem));
}

/** Entries made while the clock was ahead. */
export function datedInFuture(placements: Placement[], clock: Clock): Placement[] {
  const limit = toIso(latestAllowed(clock));
  return placements.filter(
    ({ placedAt, stillOnAt, removedAt }) => (removedAt ?? stillOnAt ?? placedAt) > limit,
  );
}

/** Every start and end of one device type's placements, newest first. */
export function changeTimesOf(placements: Placement[], deviceTypeId: string): number[] {
  return placements
    .filter((placement) => placement.deviceTypeId === deviceTypeId)
    .flatMap(({ placedAt, removedAt }) => (removedAt ? [placedAt, removedAt] : [placedAt]))
    .map(Date.parse)
    .reverse();
}
