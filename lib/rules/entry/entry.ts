import * as fields from '@/lib/rules/logbook/fields';
import { expectedEnd } from '@/lib/rules/logbook/placements';
import type { Placement, Lengths } from '@/lib/rules/logbook/records';
import type { Place } from '@/lib/rules/logbook/zones';
import { type Clock, EARLIEST_INSTANT, latestAllowed } from '@/lib/rules/time/instants';

/**
 * A placement while a form holds it: its times are numbers, NaN when half typed, and it has no lengths or
 * stamps, which saving gives it.
 */
export type Entry = Omit<Placement, 'placedAt' | 'removedAt' | 'createdAt' | 'updatedAt' | keyof Lengths> & {
  placedAt: number;
  removedAt: number | null;
};

export type EntryErrors = Partial<Record<'placedAt' | 'removedAt' | 'note', string>>;

export function newEntry(id: string, deviceTypeId: string, { zoneId, spot }: Place, placedAt: number): Entry {
  return {
    id,
    deviceTypeId,
    zoneId,
    spot,
    placedAt,
    removedAt: null,
    startEstimated: false,
    endEstimated: false,
    stillOnAt: null,
    problems: [],
    note: '',
  };
}

export function entryOf(placement: Placement): Entry {
  const { placedAt, removedAt, createdAt, updatedAt, wearDays, restDays, ...rest } = placement;
  return {
    ...rest,
    placedAt: Date.parse(placedAt),
    removedAt: removedAt === null ? null : Date.parse(removedAt),
  };
}

function timeError(instant: number, clock: Clock): string | undefined {
  if (!(instant >= EARLIEST_INSTANT)) return 'Enter a full date and time';
  return instant > latestAllowed(clock) ? 'This time is more than 5 minutes in the future' : undefined;
}

export function entryErrors({ placedAt, removedAt, endEstimated, note }: Entry, clock: Clock): EntryErrors {
  const removalError = (end: number): string | undefined =>
    timeError(end, clock) ?? (end < placedAt ? "Removal can't be earlier than placement" : undefined);
  return {
    placedAt: timeError(placedAt, clock),
    removedAt: removedAt === null || endEstimated ? undefined : removalError(removedAt),
    note: fields.fieldError('Note', fields.note, note),
  };
}

/** When a device that was never marked removed most likely came off: when it was due, or else now. */
export function likelyEnd(placement: Placement, clock: Clock): { removedAt: number; endEstimated: boolean } {
  const due = expectedEnd(placement);
  return due < clock
    ? { removedAt: due, endEstimated: true }
    : { removedAt: Math.max(clock, Date.parse(placement.placedAt)), endEstimated: false };
}
