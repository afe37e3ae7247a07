import type { Logbook } from '@/lib/rules/logbook/collections';
import * as fields from '@/lib/rules/logbook/fields';
import { firstStartingFrom } from '@/lib/rules/logbook/placements';
import type { Pause } from '@/lib/rules/logbook/records';
import { ZONES } from '@/lib/rules/logbook/zones';
import { compareCreation } from '@/lib/rules/order';
import { Refusal, refuseStale } from '@/lib/rules/refusal';
import type { Calendar } from '@/lib/rules/time/calendar';
import { toIso } from '@/lib/rules/time/instants';

import { availabilityAt, type ZoneAvailability } from './availability';
import { holdOfPause } from './holds';

export interface PauseRequest extends Pick<Pause, 'zoneIds' | 'until' | 'note'> {
  /** For the pause that starts now, if one does. */
  id: string;
  /** The pause as the form found it. */
  original?: Pause;
  calendar: Calendar;
}

export function pauseHasEnded(pause: Pause, now: number): boolean {
  return holdOfPause(pause).until <= toIso(now);
}

export function untilError(until: number, now: number): string | undefined {
  if (Number.isNaN(until)) return 'Enter a full date';
  return until <= now ? 'Choose a day after today' : undefined;
}

function withPauses(pauses: Pause[], changed: Pause[], now: number): Partial<Logbook> {
  const kept = pauses.filter((pause) => !changed.some(({ id }) => id === pause.id));
  return {
    pauses: [...kept, ...changed.map((pause) => ({ ...pause, updatedAt: toIso(now) }))].sort(compareCreation),
  };
}

/** Starts a pause, or changes one from now on. What was held before now stays as it was. */
export function savePause(
  { pauses, placements }: Logbook,
  { id, original, calendar, until, ...request }: PauseRequest,
  now: number,
): Partial<Logbook> {
  if (original) refuseStale(pauses, original);
  const zoneIds = ZONES.map((zone) => zone.id).filter((zoneId) => request.zoneIds.includes(zoneId));
  const problem = fields.firstError({
    zones: zoneIds.length === 0 ? 'Choose the zones to pause' : undefined,
    until: until === null ? undefined : untilError(Date.parse(until), now),
    note: fields.fieldError('Note', fields.note, request.note),
  });
  if (problem) throw new Refusal(problem);

  const [from, note] = [toIso(now), request.note.trim()];
  const fresh = { id, zoneIds, from, until, note, createdAt: from, updatedAt: from };
  const saved = (...changed: Pause[]): Partial<Logbook> => withPauses(pauses, changed, now);
  if (!original || pauseHasEnded(original, now)) return saved(fresh);
  if (original.from > from) return saved({ ...fresh, id: original.id });

  // Nothing goes by a pause yet on its first day, until the next placement.
  const hasNoPast =
    calendar.dayOf(Date.parse(original.from)) === calendar.dayOf(now) &&
    firstStartingFrom(placements, original.from) === placements.length;
  if (hasNoPast) return saved({ ...original, zoneIds, until, note });
  if (original.zoneIds.some((zoneId) => !zoneIds.includes(zoneId)))
    return saved({ ...original, until: from }, fresh);
  const added = zoneIds.filter((zoneId) => !original.zoneIds.includes(zoneId));
  return saved({ ...original, until, note }, ...(added.length > 0 ? [{ ...fresh, zoneIds: added }] : []));
}

export function endPause({ pauses }: Logbook, original: Pause, now: number): Partial<Logbook> {
  refuseStale(pauses, original);
  if (pauseHasEnded(original, now)) return {};
  return withPauses(pauses, [{ ...original, until: toIso(Math.max(now, Date.parse(original.from))) }], now);
}

export function deletePause({ pauses }: Logbook, id: string): Partial<Logbook> {
  return { pauses: pauses.filter((pause) => pause.id !== id) };
}

/** Every zone as it would be now with these paused, in place of those of `original`. */
export function availabilityIfPaused(
  logbook: Logbook,
  zoneIds: string[],
  original: Pause | undefined,
  now: number,
): ZoneAvailability[] {
  const from = toIso(now);
  const draft = { id: '', zoneIds, from, until: null, note: '', createdAt: from, updatedAt: from };
  return availabilityAt(
    { ...logbook, pauses: [...logbook.pauses.filter(({ id }) => id !== original?.id), draft] },
    now,
  );
}
