import type { Calendar } from '@/lib/rules/time/calendar';
import { type Iso, type Now, toIso } from '@/lib/rules/time/instants';

import { COLLECTIONS, type Logbook, type Records } from './collections';
import type { DeviceKind, EarlierZones } from './records';
import { kindsOn } from './zoneSettings';

function zonesOn({ zoneSettings }: Records): Omit<EarlierZones, 'until'> {
  const on = (kind: DeviceKind): string[] =>
    zoneSettings.filter((setting) => kindsOn(setting).includes(kind)).map(({ zoneId }) => zoneId);
  return { infusion: on('infusion'), sensor: on('sensor') };
}

/**
 * The day's first change to which zones are on stores what held until then, so that it rewrites no past range.
 * The day of set-up stores nothing, so that set-up applies to back-dated entries.
 */
export function withEarlierZonesKept(before: Logbook, after: Logbook, now: Now, calendar: Calendar): Logbook {
  if (before.zoneSettings === after.zoneSettings || before.deviceTypes.length === 0) return after;
  const held = zonesOn(before);
  const isToday = (at: Iso): boolean => calendar.dayOf(Date.parse(at)) === calendar.dayOf(now);
  if (
    JSON.stringify(held) === JSON.stringify(zonesOn(after)) ||
    isToday(before.deviceTypes[0].createdAt) ||
    before.earlierZones.some(({ until }) => isToday(until))
  )
    return after;
  const earlierZones = [...before.earlierZones, { until: toIso(now), ...held }];
  return { ...after, earlierZones: earlierZones.sort(COLLECTIONS.earlierZones.compare) };
}
