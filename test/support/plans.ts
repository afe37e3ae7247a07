import * as fc from 'fast-check';

import { ZONES } from '@/lib/rules/logbook/zones';

import { logOf, pump, sensor } from './logs';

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
