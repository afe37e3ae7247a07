import { deviceById } from './devices';
import * as fields from './fields';
import { type DeviceType, type Logbook, MAX_PLACEMENTS, type Placement } from './logbook';
import { compareSpans, dueAt, endOf, withPlacements } from './placements';
import { Refusal } from './refusal';
import { EARLIEST_INSTANT, latestAllowed, toIso } from './time';

/** A placement as a form holds it. A time that is half typed is NaN. */
export interface Entry {
  id: string;
  zoneId: string;
  deviceTypeId: string;
  placedAt: number;
  removedAt: number | null;
  note: string;
}

export type EntryErrors = Partial<Record<'placedAt' | 'removedAt' | 'note', string>>;

/** The placements of the entry's device type that it runs into. */
export interface Clashes {
  /** Began before the entry and is still on when it starts. Saving ends it there. */
  earlier?: Placement;
  /** Starts while the entry is still on. Saving ends the entry there. */
  later?: Placement;
}

export function entryOf({ id, zoneId, deviceTypeId, placedAt, removedAt, note }: Placement): Entry {
  const end = removedAt === null ? null : Date.parse(removedAt);
  return { id, zoneId, deviceTypeId, placedAt: Date.parse(placedAt), removedAt: end, note };
}

function timeError(instant: number, now: number): string | undefined {
  if (!(instant >= EARLIEST_INSTANT)) return 'Enter a full date and time';
  return instant > latestAllowed(now) ? 'This time is more than 5 minutes in the future' : undefined;
}

export function entryErrors({ placedAt, removedAt, note }: Entry, now: number): EntryErrors {
  const removalError = (end: number): string | undefined =>
    timeError(end, now) ?? (end < placedAt ? "Removal can't be earlier than placement" : undefined);
  return {
    placedAt: timeError(placedAt, now),
    removedAt: removedAt === null ? undefined : removalError(removedAt),
    note: fields.fieldError('Note', fields.note, note),
  };
}

function spanOf(entry: Entry): Pick<Placement, 'placedAt' | 'removedAt'> {
  return {
    placedAt: toIso(entry.placedAt),
    removedAt: entry.removedAt === null ? null : toIso(entry.removedAt),
  };
}

export function findClashes(placements: Placement[], entry: Entry): Clashes {
  const span = spanOf(entry);
  let next: Placement | undefined;
  const previous = placements.findLast((other) => {
    if (other.deviceTypeId !== entry.deviceTypeId || other.id === entry.id) return false;
    if (compareSpans(other, span) <= 0) return true;
    next = other;
    return false;
  });
  return {
    earlier: previous && endOf(previous) > span.placedAt ? previous : undefined,
    later: next && next.placedAt < endOf(span) ? next : undefined,
  };
}

/** A new entry closes an open placement and stops at a later one unasked; any other change is offered. */
export function needsTrimConsent({ earlier, later }: Clashes, isNew: boolean): boolean {
  return isNew ? Boolean(earlier?.removedAt) : Boolean(earlier ?? later);
}

/** Adds the entry, or updates the placement with its id, and trims what it clashes with. */
export function saveEntry(logbook: Logbook, entry: Entry, now: number, mayTrim: boolean): Placement[] {
  const { placements, deviceTypes } = logbook;
  const existing = placements.findLast(({ id }) => id === entry.id);
  const problem = fields.firstError(entryErrors(entry, now));
  if (problem) throw new Refusal(problem);
  if (!existing && placements.length >= MAX_PLACEMENTS) {
    throw new Refusal('The log is full at 20,000 placements. Export a backup, then delete old entries.');
  }
  const clashes = findClashes(placements, entry);
  if (!mayTrim && needsTrimConsent(clashes, !existing)) throw new Refusal('This overlaps another placement');

  const { placedAt, removedAt } = spanOf(entry);
  const updatedAt = toIso(now);
  const saved: Placement = {
    id: entry.id,
    deviceTypeId: deviceById(deviceTypes, entry.deviceTypeId).id,
    zoneId: entry.zoneId,
    placedAt,
    removedAt: clashes.later?.placedAt ?? removedAt,
    note: entry.note.trim(),
    createdAt: existing?.createdAt ?? updatedAt,
    updatedAt,
  };
  const trimmed = clashes.earlier ? [{ ...clashes.earlier, removedAt: placedAt, updatedAt }] : [];
  return withPlacements(placements, [...trimmed, saved]);
}

/** The placement that an open one ended, which deleting the open one can put back on. */
export function reopenCandidate(placements: Placement[], placement: Placement): Placement | undefined {
  if (placement.removedAt !== null) return undefined;
  const previous = placements.findLast(
    (other) => other.deviceTypeId === placement.deviceTypeId && other.id !== placement.id,
  );
  return previous?.removedAt === placement.placedAt ? previous : undefined;
}

export function deletePlacement(
  placements: Placement[],
  id: string,
  reopen: boolean,
  now: number,
): Placement[] {
  const deleted = placements.find((placement) => placement.id === id);
  const previous = reopen && deleted && reopenCandidate(placements, deleted);
  const rest = placements.filter((placement) => placement !== deleted);
  return previous ? withPlacements(rest, [{ ...previous, removedAt: null, updatedAt: toIso(now) }]) : rest;
}

/** When a device being archived most likely came off: when it was due, or else now. */
export function likelyRemoval(placement: Placement, device: DeviceType, now: number): number {
  return Math.max(Math.min(dueAt(placement, device), now), Date.parse(placement.placedAt));
}
