import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { simulateLog } from '@/bench/simulate';
import { newEntry } from '@/lib/rules/entry/entry';
import { saveEntry } from '@/lib/rules/entry/saving';
import { holdOfMark, holdOfPause, onSkinHeldBy } from '@/lib/rules/skin/holds';
import { DAY, toIso } from '@/lib/rules/time/instants';
import { ABDOMEN, caseJson, caseLog, isoAgo, logOf, newYork, NOW, pump, sensor } from '@/test/support/logs';
import { crowdedLogs } from '@/test/support/plans';

import { asShared, forecastOf } from './forecast';
import { isRested, placeOf, recommend } from './recommendation';
import { zoneStates } from './status';

const outline = ({ steps }) =>
  steps.map(({ device, at, place, rested, spare }) =>
    [device.id, (at - NOW) / DAY, place?.zoneId ?? 'nowhere', !rested && 'unrested', spare && 'spare']
      .filter((part) => part !== false)
      .join(' '),
  );

test.each(Object.entries(caseJson('expected-plans').cases))('%s: two weeks', (name, { comingUp14Days }) => {
  const { steps } = forecastOf(caseLog(name), 14, NOW, newYork);
  expect(
    steps.map(({ device, at, place, rested, spare }) => ({
      deviceTypeId: device.id,
      at: toIso(at),
      ...place,
      rested,
      spare,
    })),
  ).toEqual(comingUp14Days);
});

test("changes fall when due and then the device's present wear apart, and the first after the last day is the spare", () => {
  const log = logOf([[pump, 'arm-left', 2]]);
  log.deviceTypes = [{ ...pump, wearDays: 2 }, sensor, { ...sensor, id: 'old', archived: true }];
  const forecast = forecastOf(log, 7, NOW, newYork);
  expect(forecast.steps.map(({ at, spare }) => [(at - NOW) / DAY, spare])).toEqual([
    [1, false],
    [3, false],
    [5, false],
    [7, false],
    [9, true],
  ]);
  expect(forecast.leftOut).toEqual([sensor]);
});

test('a change that is due late on the last date has its date, and a spare follows', () => {
  const { range, steps } = forecastOf(logOf([[pump, 'arm-left', 1.75]]), 7, NOW, newYork);
  expect(steps.slice(-2).map(({ at, spare }) => [newYork.dayOf(at) - range.to, spare])).toEqual([
    [0, false],
    [3, true],
  ]);
});

test('a sensor whose other zone holds a set stays in its own, which is not rested', () => {
  const log = logOf(
    [
      [sensor, 'arm-left', 9],
      [pump, 'arm-right', 1],
    ],
    { only: ['arm-left', 'arm-right'] },
  );
  const forecast = forecastOf(log, 28, NOW, newYork);
  expect(outline(forecast)[0]).toBe('sensor 1 arm-left unrested');
  expect(forecast.steps.filter(({ place }) => !place)).toEqual([]);
});

test('a device that another has replaced is not said to be left out', () => {
  const log = caseLog('set-then-pod');
  const { worn, leftOut } = forecastOf(log, 14, NOW, newYork);
  expect(worn.length).toBeLessThan(log.deviceTypes.filter(({ archived }) => !archived).length);
  expect(leftOut).toEqual([]);
});

test('with no place the device comes off all the same, and only steps with a place are kept', () => {
  const log = logOf([[pump, 'arm-left', 3.5]], { only: ['arm-left'], pauses: [[['arm-left'], 1, -4]] });
  const forecast = forecastOf(log, 7, NOW, newYork);
  expect(outline(forecast)).toEqual([
    'pump 0 nowhere unrested',
    'pump 3 nowhere unrested',
    'pump 6 arm-left unrested',
    'pump 9 arm-left unrested spare',
  ]);
  expect(asShared(forecast)).toEqual({
    sharedAt: toIso(NOW),
    steps: [-6, -9].map((days) => ({
      deviceTypeId: 'pump',
      at: isoAgo(days),
      zoneId: 'arm-left',
      spot: null,
    })),
  });
});

test('a zone comes back into the forecast when its pause ends', () => {
  const log = logOf([[pump, 'arm-left', 1]], { only: ABDOMEN.slice(0, 2), pauses: [[[ABDOMEN[0]], 9, -4]] });
  expect(outline(forecastOf(log, 7, NOW, newYork)).slice(0, 2)).toEqual([
    `pump 2 ${ABDOMEN[1]}`,
    `pump 5 ${ABDOMEN[0]}`,
  ]);
});

test.each([1, 2, 3, 4])('seed %i: following the card through the whole log gives the same steps', (seed) => {
  let log = simulateLog({ count: 400, seed, now: NOW });
  log.prefs = { ...log.prefs, trackSpots: seed > 1 };
  log.zoneSettings = log.zoneSettings.map((setting, index) => ({
    ...setting,
    enabled: index < 20 - 4 * seed,
  }));
  for (const { device, at, place, rested, number } of forecastOf(log, 28, NOW, newYork).steps) {
    const card = recommend(zoneStates(log, device, at), log, device, at);
    expect([place, rested]).toEqual([placeOf(card), isRested(card)]);
    log = saveEntry(log, { entry: newEntry(`new ${number}`, device.id, place, at) }, at, at);
  }
});

test('it never names skin that is, or may be, held at the time of the step', () => {
  let nearHolds = 0;
  fc.assert(
    fc.property(crowdedLogs, (log) => {
      const holds = [...log.skinMarks.map(holdOfMark), ...log.pauses.map(holdOfPause)];
      for (const { place, at } of forecastOf(log, 28, NOW, newYork).steps.filter((step) => step.place)) {
        const near = holds.filter(({ zoneIds }) => zoneIds.includes(place.zoneId));
        nearHolds += near.length;
        for (const hold of near)
          expect(onSkinHeldBy(hold, { id: 'step', ...place, placedAt: toIso(at) })).toBe('no');
      }
    }),
    { seed: 16, numRuns: 60 },
  );
  expect(nearHolds).toBeGreaterThan(200);
});
