import { DAY, type Now } from '@/lib/rules/time/instants';

import { dueAt, openOfType } from './placements';
import type { Placement } from './records';

type Watched = Pick<Placement, 'placedAt' | 'wearDays' | 'stillOnAt'>;

/** Whether, by that instant, a change may have been made and not logged. */
export function isInDoubt(placement: Watched, instant: number): boolean {
  const { stillOnAt, wearDays } = placement;
  return (
    instant > dueAt(placement) + DAY && !(stillOnAt && instant <= Date.parse(stillOnAt) + wearDays * DAY)
  );
}

/** The device's placement that is on, if it is in doubt. */
export function placementInDoubt(
  placements: Placement[],
  deviceTypeId: string,
  now: Now,
): Placement | undefined {
  const open = openOfType(placements, deviceTypeId);
  return open && isInDoubt(open, now) ? open : undefined;
}

/** Whether the user's own word stands behind the length of a closed placement. */
export function wearIsConfirmed(placement: Placement): boolean {
  const { stillOnAt, removedAt } = placement;
  return stillOnAt !== null && removedAt !== null && !isInDoubt(placement, Date.parse(removedAt));
}
