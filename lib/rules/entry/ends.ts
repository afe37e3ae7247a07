import { dueAt, endOf, outlastsTwoWears } from '@/lib/rules/logbook/placements';
import type { Placement } from '@/lib/rules/logbook/records';
import { toIso } from '@/lib/rules/time/instants';

/** How an entry and its neighbours of the same type are made to fit, and which ends the app fills in. */

type End = Pick<Placement, 'removedAt' | 'endEstimated'>;

const endAtDue = (placement: Placement): End => ({ removedAt: toIso(dueAt(placement)), endEstimated: true });

const endAtStartOf = (next: Placement): End => ({ removedAt: next.placedAt, endEstimated: false });

/** The end of a placement that would otherwise run into the next. */
export function endBefore(placement: Placement, next: Placement): End {
  const wasForgotten = placement.removedAt === null && outlastsTwoWears(placement, Date.parse(next.placedAt));
  return wasForgotten ? endAtDue(placement) : endAtStartOf(next);
}

/** What saving an entry does to the placement before it. */
export interface Handover {
  /** Only `trims` is asked about. */
  effect: 'closes' | 'movesEstimate' | 'trims';
  before: Placement;
  after: Placement;
  /** It has been on for more than twice its wear, so its due time is offered as its end. */
  offersDue: boolean;
}

export function handoverTo(
  saved: Placement,
  previous: Placement,
  { isNew, atDue }: { isNew: boolean; atDue?: boolean },
): Handover | undefined {
  const isFar = outlastsTwoWears(previous, Date.parse(saved.placedAt));
  const isOpen = previous.removedAt === null;
  const offersDue = isNew && isOpen && isFar;
  const handover = (effect: Handover['effect']): Handover => ({
    effect,
    before: previous,
    after: {
      ...previous,
      ...(offersDue && atDue ? endAtDue(previous) : endAtStartOf(saved)),
      updatedAt: saved.updatedAt,
    },
    offersDue,
  });

  if (isNew && isOpen) return handover('closes');
  if (isNew && previous.endEstimated && !isFar) return handover('movesEstimate');
  return endOf(previous) > saved.placedAt ? handover('trims') : undefined;
}
