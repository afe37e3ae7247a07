import type { Logbook } from '@/lib/rules/logbook/collections';
import { deviceById, type DeviceEdit, withDevice } from '@/lib/rules/logbook/devices';
import { todaysLengths } from '@/lib/rules/logbook/zoneSettings';
import type { Clock } from '@/lib/rules/time/instants';

import { withEstimateFollowing } from './ends';
import { withRevisions } from './revisions';

/** A new wear applies to the placement that is on. Those before it keep their lengths unless they are corrected. */
export function editDevice(
  logbook: Logbook,
  { id, patch, correctEarlier }: DeviceEdit,
  clock: Clock,
): Logbook {
  const device = { ...deviceById(logbook.deviceTypes, id), ...patch };
  const revisions = logbook.placements
    .filter(({ deviceTypeId, removedAt }) => deviceTypeId === id && (correctEarlier || removedAt === null))
    .flatMap((before, index, own) => {
      const lengths = correctEarlier
        ? todaysLengths(logbook.zoneSettings, device, before.zoneId)
        : { wearDays: patch.wearDays ?? before.wearDays, restDays: before.restDays };
      if (lengths.wearDays === before.wearDays && lengths.restDays === before.restDays) return [];
      return {
        before,
        after: withEstimateFollowing(before, { ...before, ...lengths }, own[index + 1], clock),
      };
    });
  return {
    ...withRevisions(logbook, revisions, clock),
    deviceTypes: withDevice(logbook.deviceTypes, device),
  };
}
