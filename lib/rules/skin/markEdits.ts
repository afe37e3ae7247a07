import type { Logbook } from '@/lib/rules/logbook/collections';
import type { MarkKind, SkinMark } from '@/lib/rules/logbook/records';
import { samePlace } from '@/lib/rules/logbook/zones';
import { Refusal, refuseStale } from '@/lib/rules/refusal';
import { latestAllowed, toIso } from '@/lib/rules/time/instants';

import {
  avoidEnd,
  firstCheckAt,
  goneAt,
  hasEnded,
  type MarkDetails,
  notedAnew,
  renewed,
  STARTING_AVOID_DAYS,
  withMark,
} from './marks';

export interface MarkRequest {
  /** As the form shows it, but for its end, which follows its date or `length`. */
  details: MarkDetails;
  /** The mark as the form found it. A new one has none. */
  original?: SkinMark;
  /** `renewalId` is for the new mark that extending an ended one makes. */
  length?: { days: number | null; renewalId: string };
}

/** The length of a mark of `kind` while the user has chosen none. Nothing if it keeps the end that it has. */
export function startingLength(
  kind: MarkKind,
  original: SkinMark | undefined,
  now: number,
): number | null | undefined {
  const days = STARTING_AVOID_DAYS[kind];
  if (!original) return days;
  if (kind === original.kind) return undefined;
  // Renaming a mark that has ended brings it back only as a kind that lasts until it is found gone.
  return !hasEnded(original, now) || (days === null && !goneAt(original)) ? days : undefined;
}

export function dateError(
  notedAt: number,
  mark: Pick<MarkDetails, 'checks'> | undefined,
  now: number,
): string | undefined {
  if (Number.isNaN(notedAt)) return 'Enter a full date and time';
  if (notedAt > latestAllowed(now)) return "A mark can't be noted in the future";
  if (mark && toIso(notedAt) > firstCheckAt(mark)) return "A mark can't be noted after its first check";
}

/** The mark as it will be stored, followed by its renewal if it has ended and is given a length. */
export function marksFrom({ details, original, length }: MarkRequest, now: number): MarkDetails[] {
  const noted = Date.parse(details.notedAt);
  if (!original) return [length ? { ...details, avoidUntil: avoidEnd(noted, length.days) } : details];

  const mark = notedAnew({ ...details, notedAt: original.notedAt }, details.notedAt);
  if (!samePlace(mark, original) || mark.notedAt !== original.notedAt) delete mark.placementId;
  if (!length) return [mark];
  return hasEnded(mark, now)
    ? [mark, renewed(mark, length.renewalId, length.days, now)]
    : [{ ...mark, avoidUntil: avoidEnd(Math.max(now, noted), length.days) }];
}

export function saveMark({ skinMarks }: Logbook, request: MarkRequest, now: number): Partial<Logbook> {
  const { details, original } = request;
  if (original) refuseStale(skinMarks, original);
  const problem = dateError(Date.parse(details.notedAt), details, now);
  if (problem) throw new Refusal(problem);
  return {
    skinMarks: marksFrom(request, now).reduce<SkinMark[]>(
      (marks, mark) => withMark(marks, mark, now),
      skinMarks,
    ),
  };
}

export function deleteMark({ skinMarks }: Logbook, id: string): Partial<Logbook> {
  return { skinMarks: skinMarks.filter((mark) => mark.id !== id) };
}
