import type { Logbook } from '@/lib/rules/logbook/collections';
import { withPlacements, withStillOnInside } from '@/lib/rules/logbook/placements';
import type { Placement, Problem, SkinMark } from '@/lib/rules/logbook/records';
import { withMark } from '@/lib/rules/skin/marks';
import { type Clock, toIso } from '@/lib/rules/time/instants';

import { canTakeBack, following, marksByPlacement, marksTiedTo, withMarksParted } from './tiedMarks';

/** One placement as it was and as it will be. A new one has no `before`. */
export interface Revision {
  before?: Placement;
  after: Placement;
}

/** A placement that is put back on, with the answers about its removal that can be taken back. */
export interface Reopening {
  problems: Problem[];
  marks: SkinMark[];
}

const reopens = ({ before, after }: Revision): boolean =>
  Boolean(before?.removedAt) && after.removedAt === null;

export function reopeningIn(revisions: Revision[], skinMarks: SkinMark[]): Reopening | undefined {
  const reopened = revisions.find(reopens)?.before;
  if (!reopened) return undefined;
  const { problems, id } = reopened;
  const marks = marksTiedTo(skinMarks, id).filter(canTakeBack);
  return problems.length + marks.length > 0 ? { problems, marks } : undefined;
}

/** Every change to a placement goes through here, so that it carries along all that belongs to it. */
export function withRevisions(
  logbook: Logbook,
  revisions: Revision[],
  clock: Clock,
  keepAnswers = false,
): Logbook {
  let { skinMarks } = logbook;
  const tied = marksByPlacement(skinMarks);
  const revised = revisions.map((revision) => {
    const { before, after } = revision;
    for (const mark of (before && tied.get(before.id)) ?? []) {
      const followed = following(mark, before!, after, clock);
      if (followed !== mark) skinMarks = withMark(skinMarks, followed, clock);
    }
    if (!reopens(revision)) return after;
    skinMarks = withMarksParted(skinMarks, marksTiedTo(skinMarks, after.id), !keepAnswers, clock);
    return keepAnswers || before!.problems.length === 0 ? after : { ...after, problems: [] };
  });
  const updatedAt = toIso(clock);
  const stamped = revised.map((placement) => ({ ...withStillOnInside(placement), updatedAt }));
  return { ...logbook, skinMarks, placements: withPlacements(logbook.placements, stamped) };
}
