import * as fc from 'fast-check';

import { newEntry } from '@/lib/rules/entry/entry';
import { saveEntry } from '@/lib/rules/entry/saving';
import { ZONES } from '@/lib/rules/logbook/zones';
import { asShared, forecastOf } from '@/lib/rules/sites/forecast';
import { DAY, HOUR } from '@/lib/rules/time/instants';

import { logOf, newYork, NOW, pump, sensor } from './logs';

/** An hour on one day of a stay. `NOW` is noon on day 8. */
export const onDay = (day, hour = 12) => NOW + (day - 8) * DAY + (hour - 12) * HOUR;

/** With a placement that was logged as it went on, or at `loggedAt`. */
export function withLogged(log, device, zoneId, at, { loggedAt = at, spot = null, ...choices } = {}) {
  const entry = newEntry(`p${log.placements.length}`, device.id, { zoneId, spot }, at);
  return saveEntry(log, { entry, ...choices }, loggedAt, loggedAt);
}

export function withPlanShared(log, at) {
  return { ...log, prefs: { ...log.prefs, sharedPlan: asShared(forecastOf(log, 14, at, newYork)) } };
}

/** A 3-day set went on at 09:00 on day 1, and a two-week plan was shared at 10:00. */
export function leftForStay(log = logOf([], { devices: [pump] })) {
  return withPlanShared(withLogged(log, pump, 'chest-left', onDay(1, 9)), onDay(1, 10));
}

export const plannedZones = ({ prefs }, device = pump) =>
  prefs.sharedPlan.steps.filter(({ deviceTypeId }) => deviceTypeId === device.id).map(({ zoneId }) => zoneId);

/** A pump and a sensor on few zones, with marks and pauses that have ended, will end soon or will not. */
export const crowdedLogs = fc
  .shuffledSubarray(ZONES, { minLength: 1, maxLength: 8 })
  .chain((zones) => {
    const only = zones.map(({ id }) => id);
    const place = fc.constantFrom(
      ...zones.flatMap(({ id, spots }) => [id, ...spots.map((spot) => `${id}/${spot.id}`)]),
    );
    const end = fc.option(fc.integer({ min: -30, max: 3 }), { freq: 3 });
    return fc.record({
      only: fc.constant(only),
      on: fc.tuple(place, place),
      wearDays: fc.integer({ min: 1, max: 7 }),
      trackSpots: fc.boolean(),
      marks: fc.array(fc.tuple(fc.constantFrom('lump', 'rash'), place, fc.constant(20), end), {
        maxLength: 6,
      }),
      pauses: fc.array(fc.tuple(fc.subarray(only, { minLength: 1 }), fc.constant(20), end), { maxLength: 2 }),
    });
  })
  .map(({ on, wearDays, trackSpots, ...options }) =>
    logOf(
      [
        [sensor, on[0], 4],
        [pump, on[1], 1],
      ],
      { ...options, devices: [{ ...pump, wearDays }, sensor], prefs: { trackSpots } },
    ),
  );
