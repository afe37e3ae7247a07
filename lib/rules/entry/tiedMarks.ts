import type { MarkKind, Placement, Problem, SkinMark } from '@/lib/rules/logbook/records';
import { samePlace, spotFitsZone } from '@/lib/rules/logbook/zones';
import {
  avoidEnd,
  lengthStart,
  type MarkDetails,
  notedAnew,
  STARTING_AVOID_DAYS,
  withMark,
} from '@/lib/rules/skin/marks';
import { type Clock, type Now, toIso } from '@/lib/rules/time/instants';

/** The marks that can be given when a device comes off. */
export const REMOVAL_MARKS = ['lump', 'bruise', 'rash'] as const satisfies MarkKind[];

/** What was wrong with a site that came off. */
export interface SiteAnswers {
  placementId: string;
  /** Without them, its problems stay as they are. */
  problems?: Problem[];
  marks: { id: string; kind: MarkKind }[];
  wholeZone: boolean;
}

/** One for each answer. With an estimated end, all that is known is that the skin is like this now. */
export function marksLeftBy(
  placement: Placement,
  { marks, wholeZone }: SiteAnswers,
  clock: Clock,
  now: Now,
): MarkDetails[] {
  const removal = Date.parse(placement.removedAt!);
  const noted = placement.endEstimated ? Math.max(clock, removal) : removal;
  return marks.map(({ id, kind }) => ({
    id,
    zoneId: placement.zoneId,
    spot: wholeZone ? null : placement.spot,
    kind,
    notedAt: toIso(noted),
    sizeMm: null,
    avoidUntil: avoidEnd(lengthStart(noted, clock, now), STARTING_AVOID_DAYS[kind]),
    note: '',
    checks: [],
    placementId: placement.id,
  }));
}

export function marksTiedTo(marks: SkinMark[], placementId: string): SkinMark[] {
  return marks.filter((mark) => mark.placementId === placementId);
}

/** By the id of the placement that left them. */
export function marksByPlacement(marks: SkinMark[]): Map<unknown, SkinMark[]> {
  const tied = new Map<unknown, SkinMark[]>();
  for (const mark of marks.filter(({ placementId }) => placementId))
    tied.set(mark.placementId, [...(tied.get(mark.placementId) ?? []), mark]);
  return tied;
}

/** A mark that has been checked or measured was really there, so no correction of its placement deletes it. */
export function canTakeBack({ checks, sizeMm }: SkinMark): boolean {
  return checks.length === 0 && sizeMm === null;
}

function untied({ placementId: _, ...mark }: SkinMark): MarkDetails {
  return mark;
}

/** The marks, once `parting` no longer belong to their placement. */
export function withMarksParted(
  marks: SkinMark[],
  parting: SkinMark[],
  takeBack: boolean,
  clock: Clock,
): SkinMark[] {
  return parting.reduce(
    (all, mark) =>
      takeBack && canTakeBack(mark)
        ? all.filter(({ id }) => id !== mark.id)
        : withMark(all, untied(mark), clock),
    marks,
  );
}

/** Where and when a mark stands once its placement is corrected. A whole zone, or a spot of its own, is kept. */
export function following(mark: SkinMark, before: Placement, after: Placement, clock: Clock): MarkDetails {
  const { zoneId } = after;
  const keepsSpot = mark.spot === null || (mark.spot !== before.spot && spotFitsZone({ ...mark, zoneId }));
  const moved = samePlace(before, after)
    ? mark
    : { ...mark, zoneId, spot: keepsSpot ? mark.spot : after.spot };
  const { placedAt, removedAt, endEstimated } = after;
  const endChanged = removedAt !== before.removedAt || endEstimated !== before.endEstimated;
  if (removedAt === null || before.removedAt === null || (!endChanged && mark.notedAt >= placedAt))
    return moved;

  const answered = Math.min(Date.parse(before.endEstimated ? mark.notedAt : mark.createdAt), clock);
  const dated = notedAnew(moved, endEstimated ? toIso(Math.max(answered, Date.parse(placedAt))) : removedAt);
  // Its first check holds it back. If that is before the start, this placement did not leave it.
  return dated.notedAt < placedAt ? untied({ ...mark, ...moved }) : dated;
}
