import type { Records } from '@/lib/rules/logbook/collections';
import { deviceById, devicesInUse } from '@/lib/rules/logbook/devices';
import { dueAt, endOf, latestOfType } from '@/lib/rules/logbook/placements';
import type { DeviceType, Placement } from '@/lib/rules/logbook/records';
import { DAY, HOUR, type Now } from '@/lib/rules/time/instants';

const DUE_SOON = 12 * HOUR;
const RECENTLY_OFF = 14 * DAY;

/** The device that the user most likely opened the app for. */
export function likelyDevice({ deviceTypes, placements }: Records, at: Now): DeviceType | undefined {
  const devices = devicesInUse(deviceTypes).map((device) => ({
    device,
    latest: latestOfType(placements, device.id),
  }));

  const wasReplaced = ({ kind }: DeviceType, off: Placement): boolean =>
    placements.some(
      (other) =>
        other.placedAt >= off.placedAt &&
        endOf(other) > endOf(off) &&
        deviceById(deviceTypes, other.deviceTypeId).kind === kind,
    );

  /** The lowest wins, by its first number and then its second. */
  function rank({ device, latest }: (typeof devices)[number]): [number, number] {
    if (!latest) return [2, 0];
    if (latest.removedAt === null) {
      const untilDue = dueAt(latest) - at;
      return [untilDue <= DUE_SOON ? 0 : 3, Math.abs(untilDue)];
    }
    const timeOff = at - Date.parse(latest.removedAt);
    return timeOff <= RECENTLY_OFF && !wasReplaced(device, latest) ? [1, timeOff] : [4, 0];
  }

  return devices
    .map((each) => ({ device: each.device, rank: rank(each) }))
    .sort(({ rank: a }, { rank: b }) => a[0] - b[0] || a[1] - b[1])[0]?.device;
}
