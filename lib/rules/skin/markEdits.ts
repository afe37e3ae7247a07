import type { Logbook } from '@/lib/rules/logbook/collections';
import type { MarkKind, SkinMark } from '@/lib/rules/logbook/records';
import { touchesSpot } from '@/lib/rules/logbook/zones';
import { Refusal, refuseStale } from '@/lib/rules/refusal';
import { type Clock, type Iso, latestAllowed, type Now, toIso } from '@/lib/rules/time/instants';

import {
  avoidEnd,
  firstCheckAt,
  goneAt,
  hasEnded,
  lengthStart,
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
  now: Now,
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
  now: Now,
): string | undefined {
  if (Number.isNaN(notedAt)) return 'Enter a full date and time';
  if (notedAt > latestAllowed(now)) return "A mark can't be noted in the future";
  if (mark && toIso(notedAt) > firstCheckAt(mark)) return "A mark can't be noted after its first check";
}

/** Narrowing a mark to a spot, or widening it to its zone, says no more than that it was found there. */
function staysTied(mark: MarkDetails, original: SkinMark): boolean {
  return (
    mark.notedAt === original.notedAt &&
    mark.zoneId === original.zoneId &&
    (touchesSpot(mark, original.spot) || original.spot === null)
  );
}

/** The mark as it will be stored, followed by its renewal if it has ended and is given a length. */
export function marksFrom({ details, original, length }: MarkRequest, clock: Clock, now: Now): MarkDetails[] {
  const datedAt = (notedAt: Iso, days: number | null): Pick<MarkDetails, 'notedAt' | 'avoidUntil'> => ({
    notedAt,
    avoidUntil: avoidEnd(lengthStart(Date.parse(notedAt), clock, now), days),
  });
  if (!original) return [{ ...details, ...(length && datedAt(details.notedAt, length.days)) }];

  const mark = notedAnew({ ...details, notedAt: original.notedAt }, details.notedAt);
  if (!staysTied(mark, original)) delete mark.placementId;
  if (!length) return [mark];

  const renewal = (notedAt: Iso, sizeMm: number | null): MarkDetails =>
    renewed(details, { id: length.renewalId, sizeMm, ...datedAt(notedAt, length.days) });
  // A lump where a bruise has ended is a new thing, and all that the form holds is about it.
  if (details.kind !== original.kind && hasEnded(original, now)) {
    const notedAt = details.notedAt === original.notedAt ? toIso(clock) : details.notedAt;
    return [original, renewal(notedAt, details.sizeMm)];
  }
  return hasEnded(mark, now)
    ? [mark, renewal(toIso(clock), null)]
    : [{ ...mark, avoidUntil: avoidEnd(Math.max(now, Date.parse(details.notedAt)), length.days) }];
}

export function saveMark(
  { skinMarks }: Logbook,
  request: MarkRequest,
  clock: Clock,
  now: Now,
): Partial<Logbook> {
  const { details, original } = request;
  if (original) refuseStale(skinMarks, original);
  const problem = dateError(Date.parse(details.notedAt), details, now);
  if (problem) throw new Refusal(problem);
  return {
    skinMarks: marksFrom(request, clock, now).reduce<SkinMark[]>(
      (marks, mark) => withMark(marks, mark, clock),
      skinMarks,
    ),
  };
}

export function deleteMark({ skinMarks }: Logbook, id: string): Partial<Logbook> {
  return { skinMarks: skinMarks.filter((mark) => mark.id !== id) };
}
