import { isInDoubt } from '@/lib/rules/logbook/doubt';
import { dueAt, endOf, expectedEnd, outlastsTwoWears } from '@/lib/rules/logbook/placements';
import type { Placement } from '@/lib/rules/logbook/records';
import { type Clock, toIso } from '@/lib/rules/time/instants';

import type { Revision } from './revisions';

/** How an entry and its neighbours of the same type are made to fit, and which ends the app fills in. */

type End = Pick<Placement, 'removedAt' | 'endEstimated'>;

export const endAtStartOf = (next: Placement): End => ({
  removedAt: next.placedAt,
  endEstimated: next.startEstimated,
});

/** The end of a placement that would otherwise run into the next. */
export function endBefore(placement: Placement, next: Placement): End {
  const wasForgotten = placement.removedAt === null && outlastsTwoWears(placement, Date.parse(next.placedAt));
  if (wasForgotten) return { removedAt: toIso(dueAt(placement)), endEstimated: true };
  return placement.endEstimated ? { removedAt: next.placedAt, endEstimated: true } : endAtStartOf(next);
}

/**
 * An estimate that was taken from the due time follows a corrected start or wear, but never past the next start or
 * now. `before` has the start and wear from which it was taken.
 */
export function withEstimateFollowing(
  before: Placement,
  after: Placement,
  next: Placement | undefined,
  clock: Clock,
): Placement {
  const { removedAt, placedAt } = after;
  if (
    removedAt === null ||
    !after.endEstimated ||
    (dueAt(before) === dueAt(after) && placedAt === before.placedAt)
  )
    return after;
  // One short of the due time was cut by the next start or by now, unless it is that start's own estimate.
  const spare = expectedEnd(before) - Date.parse(removedAt);
  const wasFromDue = spare === 0 || (spare > 0 && !(next?.startEstimated && next.placedAt === removedAt));
  if (!wasFromDue && removedAt >= placedAt) return after;
  const end = Math.min(expectedEnd(after), clock, next ? Date.parse(next.placedAt) : Infinity);
  return { ...after, removedAt: toIso(Math.max(end, Date.parse(placedAt))) };
}

/** What saving an entry does to the placement before it. */
export interface Handover extends Revision {
  /** Only `trims` is asked about. */
  effect: 'closes' | 'cutsEstimate' | 'trims';
  before: Placement;
  /** It may have come off before the entry began, without that being logged. */
  inDoubt: boolean;
}

export function handoverTo(
  saved: Placement,
  before: Placement,
  { isNew, wasStillOn }: { isNew: boolean; wasStillOn?: boolean },
): Handover | undefined {
  if (endOf(before) <= saved.placedAt) return undefined;
  const closes = isNew && before.removedAt === null;
  const inDoubt = closes && isInDoubt(before, Date.parse(saved.placedAt));
  // An old "Yes" must not vouch for a wear that the user was asked about again, and left unanswered.
  const stillOnAt = !inDoubt ? before.stillOnAt : wasStillOn ? saved.placedAt : null;
  return {
    effect: closes ? 'closes' : before.endEstimated ? 'cutsEstimate' : 'trims',
    before,
    after: { ...before, ...endAtStartOf(saved), stillOnAt },
    inDoubt,
  };
}
