import { valuesOf } from '@/bench/secondFormat';
import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';

/** The keys that release 1.0.0 would hold for a log, less all that it did not know. */
export function firstFormatValues({ deviceTypes, zoneSettings, placements, prefs }) {
  const { orientation, defaultView, onboarded } = prefs;
  const lists = {
    deviceTypes: deviceTypes.map(({ sameSideAsSensor, ...device }) => device),
    zoneSettings: zoneSettings.filter(({ zoneId }) => !ZONE_BY_ID[zoneId].extra),
    placements: placements.map(
      ({ spot, startEstimated, endEstimated, stillOnAt, wearDays, restDays, problems, ...placement }) =>
        placement,
    ),
  };
  return valuesOf(lists, { 'prefs.v1': { orientation, defaultView, onboarded } });
}
