import type { Logbook } from '@/lib/rules/logbook/collections';
import { deviceById } from '@/lib/rules/logbook/devices';
import { firstStartingFrom, latestOfType } from '@/lib/rules/logbook/placements';
import type { Placement, Lengths } from '@/lib/rules/logbook/records';
import type { Place } from '@/lib/rules/logbook/zones';
import { settingOf, todaysLengths } from '@/lib/rules/logbook/zoneSettings';
import { toIso } from '@/lib/rules/time/instants';

import type { Entry } from './entry';

/** The wear and rest by which an entry is judged. A correction to the past takes none of today's that it need not. */
export function lengthsFor(
  { deviceTypes, zoneSettings, placements }: Logbook,
  entry: Entry,
  original?: Placement,
): Lengths {
  const today = todaysLengths(zoneSettings, deviceById(deviceTypes, entry.deviceTypeId), entry.zoneId);
  const hasOwnRest = ({ zoneId }: Place): boolean =>
    settingOf(zoneSettings, zoneId).restDaysOverride !== null;

  if (original?.deviceTypeId === entry.deviceTypeId) {
    const restChanges = original.zoneId !== entry.zoneId && (hasOwnRest(original) || hasOwnRest(entry));
    return { wearDays: original.wearDays, restDays: (restChanges ? today : original).restDays };
  }

  const start = toIso(entry.placedAt);
  const latest = latestOfType(placements, entry.deviceTypeId);
  if (!latest || (!original && latest.placedAt <= start)) return today;

  function nearest(among: Placement[]): Placement | undefined {
    const distance = ({ placedAt }: Placement): number => Math.abs(Date.parse(placedAt) - entry.placedAt);
    const next = firstStartingFrom(among, start);
    return among.slice(Math.max(next - 1, 0), next + 1).sort((a, b) => distance(a) - distance(b))[0];
  }
  const ofType = placements.filter(({ deviceTypeId }) => deviceTypeId === entry.deviceTypeId);
  // A neighbour in a zone with a rest of its own does not tell what the device's was.
  const restsLike = hasOwnRest(entry) ? undefined : nearest(ofType.filter((other) => !hasOwnRest(other)));
  return { wearDays: nearest(ofType)!.wearDays, restDays: (restsLike ?? today).restDays };
}
