import { DAY, type Now } from '@/lib/rules/time/instants';

import type { Records } from './collections';
import { dueAt, openOfType } from './placements';
import type { Placement } from './records';

type Watched = Pick<Placement, 'placedAt' | 'wearDays' | 'stillOnAt'>;

function isLateWithoutYes(placement: Watched, instant: number, yesLasts: number): boolean {
  const { stillOnAt } = placement;
  return instant > dueAt(placement) + DAY && !(stillOnAt && instant <= Date.parse(stillOnAt) + yesLasts);
}

/** Whether, by that instant, a change may have been made and not logged. */
export function isInDoubt(placement: Watched, instant: number): boolean {
  return isLateWithoutYes(placement, instant, Math.max(placement.wearDays / 2, 1) * DAY);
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

/** Those of every device, in the devices' order. */
export function placementsInDoubt({ deviceTypes, placements }: Records, now: Now): Placement[] {
  return deviceTypes.flatMap(
    ({ id, archived }) => (!archived && placementInDoubt(placements, id, now)) || [],
  );
}

/** Whether the user's own word, given within one wear of its end, stands behind the length of a closed placement. */
export function wearIsConfirmed(placement: Placement): boolean {
  const { stillOnAt, removedAt, wearDays } = placement;
  return (
    stillOnAt !== null &&
    removedAt !== null &&
    !isLateWithoutYes(placement, Date.parse(removedAt), wearDays * DAY)
  );
}
