import type { Logbook } from '@/lib/rules/logbook/collections';
import { deviceById, type DeviceEdit, withDevice } from '@/lib/rules/logbook/devices';
import { todaysPlan } from '@/lib/rules/logbook/zoneSettings';

import { withEstimateFollowing } from './ends';
import { withRevisions } from './revisions';

/** A new wear applies to the placement that is on. Those before it keep their plan unless they are corrected. */
export function editDevice(
  logbook: Logbook,
  { id, patch, correctEarlier }: DeviceEdit,
  now: number,
): Logbook {
  const device = { ...deviceById(logbook.deviceTypes, id), ...patch };
  const revisions = logbook.placements
    .filter(({ deviceTypeId, removedAt }) => deviceTypeId === id && (correctEarlier || removedAt === null))
    .flatMap((before, index, own) => {
      const plan = correctEarlier
        ? todaysPlan(logbook.zoneSettings, device, before.zoneId)
        : { wearDays: patch.wearDays ?? before.wearDays, restDays: before.restDays };
      if (plan.wearDays === before.wearDays && plan.restDays === before.restDays) return [];
      return { before, after: withEstimateFollowing(before, { ...before, ...plan }, own[index + 1], now) };
    });
  return { ...withRevisions(logbook, revisions, now), deviceTypes: withDevice(logbook.deviceTypes, device) };
}
