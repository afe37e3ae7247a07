import type { Records } from '@/lib/rules/logbook/collections';
import { deviceById, devicesInUse } from '@/lib/rules/logbook/devices';
import { isInDoubt } from '@/lib/rules/logbook/doubt';
import { endOf, expectedEnd, latestOfType, openOfType } from '@/lib/rules/logbook/placements';
import type { Placement } from '@/lib/rules/logbook/records';
import { DAY, type Iso, toIso } from '@/lib/rules/time/instants';

import { endAtStartOf } from './ends';
import type { Revision } from './revisions';

/** Whether the device was on from before `from` up to `to`, however often it was changed. */
function wasOnThrough(placements: Placement[], deviceTypeId: string, from: Iso, to: Iso): boolean {
  const worn = placements.findLast((each) => each.deviceTypeId === deviceTypeId && each.placedAt < to);
  if (!worn || endOf(worn) < to) return false;
  return worn.placedAt < from || wasOnThrough(placements, deviceTypeId, from, worn.placedAt);
}

/** The other device of its kind that a new placement may have taken the place of, with the end that it would get. */
export function otherDeviceEnding(
  { deviceTypes, placements }: Records,
  added: Placement,
): Revision | undefined {
  const { id, kind } = deviceById(deviceTypes, added.deviceTypeId);
  const [other, third] = devicesInUse(deviceTypes)
    .filter((device) => device.kind === kind && device.id !== id)
    .flatMap((device) => openOfType(placements, device.id) ?? [])
    .filter(({ placedAt }) => placedAt < added.placedAt);
  if (!other || third || added.removedAt !== null) return undefined;

  const cameOff = latestOfType(placements, id)?.removedAt;
  if (cameOff === null) return undefined;
  const wearsBoth =
    cameOff && wasOnThrough(placements, other.deviceTypeId, toIso(Date.parse(cameOff) - DAY), cameOff);
  if (wearsBoth) return undefined;

  const end = isInDoubt(other, Date.parse(added.placedAt))
    ? { removedAt: toIso(expectedEnd(other)), endEstimated: true }
    : endAtStartOf(added);
  return { before: other, after: { ...other, ...end } };
}
