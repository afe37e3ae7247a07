import type { DeviceType, Iso, Placement } from './logbook';
import { DAY, latestAllowed, toIso } from './time';

/** Sorts after every instant, as the end of an open placement does. */
const STILL_ON: Iso = '~';

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export function endOf(placement: Pick<Placement, 'removedAt'>): Iso {
  return placement.removedAt ?? STILL_ON;
}

export function compareSpans(a: Pick<Placement, 'placedAt' | 'removedAt'>, b: typeof a): number {
  return compareText(a.placedAt, b.placedAt) || compareText(endOf(a), endOf(b));
}

export function compareCreation(a: { createdAt: Iso; id: string }, b: typeof a): number {
  return compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);
}

export function comparePlacements(a: Placement, b: Placement): number {
  return compareSpans(a, b) || compareCreation(a, b);
}

/** Adds placements, or replaces those with the same ids, and keeps the order. */
export function withPlacements(placements: Placement[], changed: Placement[]): Placement[] {
  const changedIds = new Set(changed.map(({ id }) => id));
  const next = placements.filter(({ id }) => !changedIds.has(id));
  for (const placement of changed) {
    next.splice(next.findLastIndex((other) => comparePlacements(other, placement) < 0) + 1, 0, placement);
  }
  return next;
}

export function latestOfType(placements: Placement[], deviceTypeId: string): Placement | undefined {
  return placements.findLast((placement) => placement.deviceTypeId === deviceTypeId);
}

/** Placements of one type never overlap, so only the latest can be open. */
export function openOfType(placements: Placement[], deviceTypeId: string): Placement | undefined {
  const latest = latestOfType(placements, deviceTypeId);
  return latest?.removedAt === null ? latest : undefined;
}

export function dueAt(placement: Placement, device: DeviceType): number {
  return Date.parse(placement.placedAt) + device.wearDays * DAY;
}

export function isOverdue(open: Placement, device: DeviceType, now: number): boolean {
  return now > dueAt(open, device);
}

/** Entries made while the clock was ahead. */
export function datedInFuture(placements: Placement[], now: number): Placement[] {
  const limit = toIso(latestAllowed(now));
  return placements.filter(({ placedAt, removedAt }) => (removedAt ?? placedAt) > limit);
}

/** Every start and end of one device type's placements, newest first. */
export function changeTimesOf(placements: Placement[], deviceTypeId: string): number[] {
  return placements
    .filter((placement) => placement.deviceTypeId === deviceTypeId)
    .flatMap(({ placedAt, removedAt }) => (removedAt ? [placedAt, removedAt] : [placedAt]))
    .map(Date.parse)
    .reverse();
}
