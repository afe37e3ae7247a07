import * as fields from '@/lib/rules/logbook/fields';
import type { MarkKind, SkinMark } from '@/lib/rules/logbook/records';
import { spotFitsZone } from '@/lib/rules/logbook/zones';
import { compareCreation } from '@/lib/rules/order';
import { Refusal } from '@/lib/rules/refusal';
import { type Clock, DAY, type Iso, NO_END, type Now, toIso } from '@/lib/rules/time/instants';

/** How many days a new mark is avoided unless the user chooses; null is until it has gone. */
export const STARTING_AVOID_DAYS: Record<MarkKind, number | null> = {
  lump: null,
  bruise: 14,
  rash: 14,
  scar: null,
  other: 14,
};

export type MarkDetails = Omit<SkinMark, 'createdAt' | 'updatedAt'>;

export function goneAt({ checks }: MarkDetails): Iso | undefined {
  // A restored file may list them in any order.
  return checks.reduce<Iso | undefined>(
    (first, { at, change }) => (change === 'gone' && at < (first ?? NO_END) ? at : first),
    undefined,
  );
}

/** The earlier of the end of its length and the first check that found it gone. */
export function markEnd(mark: MarkDetails): Iso {
  const [planned, gone = NO_END] = [mark.avoidUntil ?? NO_END, goneAt(mark)];
  return gone < planned ? gone : planned;
}

export function avoidEnd(start: number, days: number | null): Iso | null {
  return days === null ? null : toIso(start + days * DAY);
}

/** Where a length starts for what was dated by a clock that is behind, so that it holds whichever time proves right. */
export function lengthStart(dated: number, clock: Clock, now: Now): number {
  return Math.max(dated, Math.min(dated + now - clock, now));
}

export function hasEnded(mark: MarkDetails, instant: number): boolean {
  return markEnd(mark) <= toIso(instant);
}

export function widthError(sizeMm: number | null): string | undefined {
  return sizeMm === null ? undefined : fields.fieldError('Width', fields.sizeMm, sizeMm);
}

/** Adds a mark, or replaces the one with its id. */
export function withMark(marks: SkinMark[], details: MarkDetails, clock: Clock): SkinMark[] {
  const problem = fields.fieldError('Note', fields.note, details.note) ?? widthError(details.sizeMm);
  if (problem) throw new Refusal(problem);
  if (!spotFitsZone(details)) throw new Refusal('That spot is not in this zone');
  if (markEnd(details) < details.notedAt) throw new Refusal("A mark can't end before it was noted");
  const updatedAt = toIso(clock);
  const createdAt = marks.find(({ id }) => id === details.id)?.createdAt ?? updatedAt;
  const mark = { ...details, note: details.note.trim(), createdAt, updatedAt };
  return [...marks.filter(({ id }) => id !== mark.id), mark].sort(compareCreation);
}

export function firstCheckAt({ checks }: Pick<MarkDetails, 'checks'>): Iso {
  return checks.reduce((first, { at }) => (at < first ? at : first), NO_END);
}

/** Moves a mark's date, never past its first check. Its length of avoidance moves with it. */
export function notedAnew<Mark extends MarkDetails>(mark: Mark, wanted: Iso): Mark {
  const notedAt = firstCheckAt(mark) < wanted ? firstCheckAt(mark) : wanted;
  const shift = Date.parse(notedAt) - Date.parse(mark.notedAt);
  return { ...mark, notedAt, avoidUntil: mark.avoidUntil && toIso(Date.parse(mark.avoidUntil) + shift) };
}

/** A new mark on the same skin, so that the time since the old one ended stays free. */
export function renewed(
  { zoneId, spot, kind, note }: MarkDetails,
  anew: Pick<MarkDetails, 'id' | 'notedAt' | 'avoidUntil' | 'sizeMm'>,
): MarkDetails {
  return { zoneId, spot, kind, note, checks: [], ...anew };
}
