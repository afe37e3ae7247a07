import type { Records } from '@/lib/rules/logbook/collections';
import { deviceById, devicesInUse } from '@/lib/rules/logbook/devices';
import { dueAt, endOf, firstStartingFrom, isDueSoon, latestOfType } from '@/lib/rules/logbook/placements';
import type { DeviceType } from '@/lib/rules/logbook/records';
import { DAY, type Now } from '@/lib/rules/time/instants';

const RECENTLY_OFF = 14 * DAY;

/** Whether it came off for good, as far as the log tells: another of its kind followed it, and outlasted it. */
export function wasReplaced({ deviceTypes, placements }: Records, { id, kind }: DeviceType): boolean {
  const last = latestOfType(placements, id);
  if (!last?.removedAt) return false;
  return placements
    .slice(firstStartingFrom(placements, last.placedAt))
    .some((other) => endOf(other) > endOf(last) && deviceById(deviceTypes, other.deviceTypeId).kind === kind);
}

/** The device that the user most likely opened the app for. */
export function likelyDevice(records: Records, at: Now): DeviceType | undefined {
  /** The lowest wins, by its first number and then its second. */
  function rank(device: DeviceType): [number, number] {
    const latest = latestOfType(records.placements, device.id);
    if (!latest) return [2, 0];
    if (latest.removedAt === null) return [isDueSoon(latest, at) ? 0 : 3, Math.abs(dueAt(latest) - at)];
    const timeOff = at - Date.parse(latest.removedAt);
    return timeOff <= RECENTLY_OFF && !wasReplaced(records, device) ? [1, timeOff] : [4, 0];
  }

  return devicesInUse(records.deviceTypes)
    .map((device) => ({ device, rank: rank(device) }))
    .sort(({ rank: a }, { rank: b }) => a[0] - b[0] || a[1] - b[1])[0]?.device;
}
