import type { Logbook } from '@/lib/rules/logbook/collections';
import * as fields from '@/lib/rules/logbook/fields';
import { firstStartingFrom } from '@/lib/rules/logbook/placements';
import type { Pause } from '@/lib/rules/logbook/records';
import { ZONES } from '@/lib/rules/logbook/zones';
import { compareCreation } from '@/lib/rules/order';
import { Refusal, refuseStale } from '@/lib/rules/refusal';
import type { Calendar } from '@/lib/rules/time/calendar';
import { type Clock, type Iso, type Now, toIso } from '@/lib/rules/time/instants';

import { heldSkinSince, joined } from './heldSkin';
import { holdOfPause, holdsAt } from './holds';

export interface PauseRequest extends Pick<Pause, 'zoneIds' | 'until' | 'note'> {
  /** For the pause that starts now, if one does. */
  id: string;
  /** The pause as the form found it. */
  original?: Pause;
  calendar: Calendar;
}

export function pauseHasEnded(pause: Pause, now: Now): boolean {
  return holdOfPause(pause).until <= toIso(now);
}

export function untilError(until: number, now: Now): string | undefined {
  if (Number.isNaN(until)) return 'Enter a full date';
  return until <= now ? 'Choose a day after today' : undefined;
}

function withPauses(pauses: Pause[], changed: Pause[], clock: Clock): Partial<Logbook> {
  const kept = pauses.filter((pause) => !changed.some(({ id }) => id === pause.id));
  return {
    pauses: [...kept, ...changed.map((pause) => ({ ...pause, updatedAt: toIso(clock) }))].sort(
      compareCreation,
    ),
  };
}

const changeDate = (pause: Pause, clock: Clock): Iso => toIso(Math.max(clock, Date.parse(pause.from)));

/** Starts a pause, or changes one from now on. What was held before now stays as it was. */
export function savePause(
  { pauses, placements }: Logbook,
  { id, original, calendar, until, ...request }: PauseRequest,
  clock: Clock,
  now: Now,
): Partial<Logbook> {
  if (original) refuseStale(pauses, original);
  const zoneIds = ZONES.map((zone) => zone.id).filter((zoneId) => request.zoneIds.includes(zoneId));
  const problem = fields.firstError({
    zones: zoneIds.length === 0 ? 'Choose the zones to pause' : undefined,
    until: until === null ? undefined : untilError(Date.parse(until), now),
    note: fields.fieldError('Note', fields.note, request.note),
  });
  if (problem) throw new Refusal(problem);

  const running = original && holdsAt(holdOfPause(original), toIso(now)) ? original : undefined;
  const [from, note] = [running ? changeDate(running, clock) : toIso(clock), request.note.trim()];
  const fresh = { id, zoneIds, from, until, note, createdAt: from, updatedAt: from };
  const saved = (...changed: Pause[]): Partial<Logbook> => withPauses(pauses, changed, clock);
  if (!original || pauseHasEnded(original, now)) return saved(fresh);
  if (!running) return saved({ ...fresh, id: original.id });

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

export function endPause({ pauses }: Logbook, original: Pause, clock: Clock, now: Now): Partial<Logbook> {
  refuseStale(pauses, original);
  if (pauseHasEnded(original, now)) return {};
  return withPauses(pauses, [{ ...original, until: changeDate(original, clock) }], clock);
}

export function deletePause({ pauses }: Logbook, id: string): Partial<Logbook> {
  return { pauses: pauses.filter((pause) => pause.id !== id) };
}

/** The log with these zones paused from now, in place of those of `original`. */
export function ifPaused(
  logbook: Logbook,
  { zoneIds, until, original }: Pick<PauseRequest, 'zoneIds' | 'until' | 'original'>,
  now: Now,
): Logbook {
  const from = toIso(now);
  const draft = { id: '', zoneIds, from, until, note: '', createdAt: from, updatedAt: from };
  return { ...logbook, pauses: [...logbook.pauses.filter(({ id }) => id !== original?.id), draft] };
}

/** When each of the zones, all closed now, opens again, by all of its pauses and marks. */
export function reopenings(logbook: Logbook, zoneIds: string[], now: Now): number[] {
  const held = heldSkinSince(logbook, now);
  return zoneIds.map((id) => joined(held[id].filter(({ closure }) => closure))[0]?.[1] ?? now);
}
