import * as fields from '@/lib/rules/logbook/fields';
import type { MarkKind, Placement, SkinMark } from '@/lib/rules/logbook/records';
import { samePlace, spotFitsZone, touchesSpot, type Zone } from '@/lib/rules/logbook/zones';
import { compareCreation } from '@/lib/rules/order';
import { Refusal } from '@/lib/rules/refusal';
import { DAY, type Iso, NO_END, toIso } from '@/lib/rules/time/instants';

/** The marks that can be given when a device comes off. */
export const REMOVAL_MARKS = ['lump', 'bruise', 'rash'] as const satisfies MarkKind[];

/** How many days a new mark is avoided unless the user chooses; null is until it is cleared. */
export const STARTING_AVOID_DAYS: Record<MarkKind, number | null> = {
  lump: null,
  bruise: 14,
  rash: 14,
  scar: null,
  other: 14,
};

export type MarkDetails = Omit<SkinMark, 'createdAt' | 'updatedAt'>;

const lastsUntil = (mark: MarkDetails): Iso => mark.avoidUntil ?? NO_END;

export function avoidEnd(start: number, days: number | null): Iso | null {
  return days === null ? null : toIso(start + days * DAY);
}

function isInForce(mark: MarkDetails, at: Iso): boolean {
  return mark.notedAt <= at && at < lastsUntil(mark);
}

export function hasEnded(mark: MarkDetails, instant: number): boolean {
  return lastsUntil(mark) <= toIso(instant);
}

export function marksInForce(marks: SkinMark[], instant: number): SkinMark[] {
  const at = toIso(instant);
  return marks.filter((mark) => isInForce(mark, at));
}

/** Those in force at any time in `[from, to)`. */
export function marksBetween(marks: SkinMark[], from: Iso, to: Iso): SkinMark[] {
  return marks.filter(
    (mark) => mark.notedAt < to && isInForce(mark, mark.notedAt > from ? mark.notedAt : from),
  );
}

/** Whether the marks, all of this zone, leave no spot free. */
export function closesZone(marks: SkinMark[], zone: Zone): boolean {
  return zone.spots.every(({ id }) => marks.some((mark) => touchesSpot(mark, id)));
}

/** Adds a mark, or replaces the one with its id. */
export function withMark(marks: SkinMark[], details: MarkDetails, now: number): SkinMark[] {
  const problem = fields.fieldError('Note', fields.note, details.note);
  if (problem) throw new Refusal(problem);
  if (!spotFitsZone(details)) throw new Refusal('That spot is not in this zone');
  if (lastsUntil(details) < details.notedAt) throw new Refusal("A mark can't end before it was noted");
  const updatedAt = toIso(now);
  const createdAt = marks.find(({ id }) => id === details.id)?.createdAt ?? updatedAt;
  const mark = { ...details, note: details.note.trim(), createdAt, updatedAt };
  return [...marks.filter(({ id }) => id !== mark.id), mark].sort(compareCreation);
}

/** The mark ends, and stays in the history. */
export function cleared(mark: MarkDetails, now: number): MarkDetails {
  return { ...mark, avoidUntil: toIso(Math.max(now, Date.parse(mark.notedAt))) };
}

/**
 * The mark that a closed placement leaves. If one of that kind is in force on the same place, it is that one,
 * extended.
 */
export function markLeftBy(
  marks: SkinMark[],
  placement: Placement,
  { id, kind, wholeZone }: { id: string; kind: MarkKind; wholeZone: boolean },
): MarkDetails {
  const notedAt = placement.removedAt!;
  const left: MarkDetails = {
    id,
    zoneId: placement.zoneId,
    spot: wholeZone ? null : placement.spot,
    kind,
    notedAt,
    avoidUntil: avoidEnd(Date.parse(notedAt), STARTING_AVOID_DAYS[kind]),
    note: '',
    placementId: placement.id,
  };
  const same = marks.find((mark) => mark.kind === kind && samePlace(mark, left) && isInForce(mark, notedAt));
  if (!same) return left;
  return lastsUntil(same) < lastsUntil(left) ? { ...same, avoidUntil: left.avoidUntil } : same;
}

export function marksOfPlacement(marks: SkinMark[], placementId: string): SkinMark[] {
  return marks.filter((mark) => mark.placementId === placementId);
}

/** A mark that stays behind when its placement is moved or deleted. */
export function detached({ placementId: _, ...mark }: SkinMark): MarkDetails {
  return mark;
}
