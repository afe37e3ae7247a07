import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { expect, test } from 'vitest';

import { newEntry } from '@/lib/rules/entry/entry';
import { outcomeOf } from '@/lib/rules/entry/saving';
import { sensorRestFor, STARTING_DETAILS } from '@/lib/rules/logbook/devices';
import { USUAL_ZONES } from '@/lib/rules/logbook/zones';
import { DAY } from '@/lib/rules/time/instants';
import { logOf, NOW, pump, sensor } from '@/test/support/logs';

import { concernWith, siteBefore } from './concern';
import { firstZones } from './firstZones';
import { placeOf, recommend } from './recommendation';
import { zoneStates } from './status';

const zonesIn = (regions) => USUAL_ZONES.filter(({ region }) => regions.includes(region)).map(({ id }) => id);
const setOf = (wearDays) => ({ ...pump, ...STARTING_DETAILS.infusion, wearDays });
const sensorOf = (wearDays) => ({ ...sensor, wearDays, restDays: sensorRestFor(wearDays) });

test.each([
  [{}, undefined],
  [{ infusion: zonesIn('abdomen') }, 'infusion'],
  [{ infusion: zonesIn('abdomen thigh'), sensor: zonesIn('arm') }, undefined],
  [{ sensor: ['arm-left'] }, 'sensor'],
])('set-up calls for spots only when zones fall short %#', (chosen, shortKind) => {
  expect(firstZones([setOf(3), sensorOf(10)], chosen).shortKind).toBe(shortKind);
});

/** Whether Quick Log warned, for each change in 90 days. */
function followCard(devices, chosen, random) {
  const { zoneSettings, shortKind } = firstZones(devices, chosen);
  let log = { ...logOf([], { devices, prefs: { trackSpots: shortKind !== undefined } }), zoneSettings };
  const due = devices.map((device) => ({ device, at: NOW }));
  const warned = [];
  for (let next = due[0]; next.at < NOW + 90 * DAY; [next] = due.sort((a, b) => a.at - b.at)) {
    const { device, at } = next;
    const place = placeOf(recommend(zoneStates(log, device, at), log, device, at));
    const outcome = outcomeOf(log, { entry: newEntry(`p${warned.length}`, device.id, place, at) }, at, at);
    warned.push(concernWith(outcome, siteBefore(outcome, at)) !== undefined);
    log = outcome.logbook;
    next.at += (device.wearDays * DAY * uniformInt(random, 900, 1050)) / 1000;
  }
  return warned;
}

const SET_REGIONS = ['', 'thigh', 'buttock', 'arm', 'buttock lowerBack', 'arm thigh buttock'].map(
  (more) => `abdomen ${more}`,
);

test('of those who keep the starting values and follow the card, under 0.5% of changes are not rested', () => {
  const random = xoroshiro128plus(23);
  const warned = [];
  for (const set of [2, 3].map(setOf))
    for (const worn of [7, 10, 14].map(sensorOf))
      for (const infusion of SET_REGIONS.map(zonesIn))
        for (const sensor of ['arm', 'abdomen', 'arm abdomen'].map(zonesIn))
          warned.push(...followCard([set, worn], { infusion, sensor }, random));
  expect(warned.length).toBeGreaterThan(5000);
  expect(warned.filter(Boolean).length / warned.length).toBeLessThan(0.005);
}, 60_000);
