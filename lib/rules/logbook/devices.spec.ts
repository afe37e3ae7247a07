import { describe, expect, test } from 'vitest';

import { editDevice } from '@/lib/rules/entry/editDevice';
import { summarize } from '@/lib/rules/stats/summary';
import { daysEndingOn } from '@/lib/rules/time/calendar';
import { logOf, newYork, NOW, pump, sensor, TODAY } from '@/test/support/logs';

import {
  deleteOrArchiveDevice,
  deviceErrors,
  sensorRestFor,
  STARTING_DETAILS,
  withDevice,
  withDistinctNames,
} from './devices';
import { ZONES } from './zones';
import { settingOf, withZonesChosen } from './zoneSettings';

const lengths = ({ placements }) => placements.map(({ wearDays, restDays }) => [wearDays, restDays]);

describe("a device's new lengths", () => {
  const log = logOf([
    [pump, 'arm-left', 9],
    [sensor, 'chest-left', 7],
    [pump, 'arm-right', 6],
  ]);
  const change = (patch, more, from = log) => editDevice(from, { id: pump.id, patch, ...more }, NOW + 1);

  test('gives the open placement the wear, and no placement the rest', () => {
    const changed = change({ wearDays: 2, restDays: 21 });
    expect(lengths(changed)).toEqual([
      [3, 14],
      [10, 14],
      [2, 14],
    ]);
    expect(changed.placements.map(({ updatedAt }) => Date.parse(updatedAt) - NOW)).toEqual([0, 0, 1]);
    expect(change({ restDays: 21 }).placements).toEqual(log.placements);
  });

  test("corrects earlier placements when asked, by each zone's own rest", () => {
    const withOverride = {
      ...log,
      zoneSettings: logOf([], { zones: { 'arm-left': { restDaysOverride: 7 } } }).zoneSettings,
    };
    expect(lengths(change({ restDays: 21 }, { correctEarlier: true }, withOverride))).toEqual([
      [3, 7],
      [10, 14],
      [3, 21],
    ]);
  });

  test.each([21, 7])('with a rest of %i leaves the past score as it was', (restDays) => {
    const zones = ZONES.slice(0, 6).map(({ id }) => id);
    const steady = logOf(
      Array.from({ length: 29 }, (_, index) => [pump, zones[index % (index < 20 ? 6 : 4)], 87 - 3 * index]),
    );
    const scoreOf = (each) => summarize(each, daysEndingOn(TODAY, 90), newYork, NOW).score;
    expect(scoreOf(change({ restDays }, {}, steady))).toEqual(scoreOf(steady));
    expect(scoreOf(change({ restDays }, { correctEarlier: true }, steady)).rested).not.toBe(
      scoreOf(steady).rested,
    );
  });
});

test('deleting a device that has placements archives it', () => {
  const log = logOf([[pump, 'arm-left', 5, 2]]);
  expect(deleteOrArchiveDevice(log, pump.id)).toEqual([{ ...pump, archived: true }, sensor]);
  expect(deleteOrArchiveDevice(log, sensor.id)).toEqual([pump]);
});

test.each(['Sensor', ' sensor ', 'Ｓensor', 'pump  SET'])('a second device cannot be named "%s"', (name) => {
  expect(() => withDevice([pump, sensor], { ...sensor, id: 'other', name })).toThrow(
    'Another device already has this name',
  );
});

test.each([
  [{ name: 'Pumpset' }, {}],
  [{ name: ' ' }, { name: 'Name must not be empty' }],
  [{ name: 'x'.repeat(31) }, { name: 'Name must be text of at most 30 characters' }],
  [{ wearDays: 30, restDays: 90 }, {}],
  [{ wearDays: 1, restDays: 1 }, {}],
  [
    { wearDays: 31, restDays: 0 },
    {
      wearDays: 'Wear must be a whole number from 1 to 30',
      restDays: 'Rest must be a whole number from 1 to 90',
    },
  ],
  [{ wearDays: 2.5 }, { wearDays: 'Wear must be a whole number from 1 to 30' }],
])('a device with %j', (patch, errors) => {
  expect(deviceErrors({ ...sensor, ...patch }, [pump])).toEqual(errors);
});

test('devices that share a name are told apart, within the longest name', () => {
  const long = 'x'.repeat(30);
  const named = ['Sensor', 'sensor ', 'Sensor 2', 'Sensor', long, long].map((name) => ({ ...sensor, name }));
  expect(withDistinctNames(named).map(({ name }) => name)).toEqual([
    'Sensor',
    'sensor 3',
    'Sensor 2',
    'Sensor 4',
    long,
    `${long.slice(2)} 2`,
  ]);
});

test('the starting values', () => {
  expect(STARTING_DETAILS).toEqual({
    infusion: { name: 'Pump set', kind: 'infusion', wearDays: 3, restDays: 14, sameSideAsSensor: false },
    sensor: { name: 'Sensor', kind: 'sensor', wearDays: 10, restDays: 7, sameSideAsSensor: false },
  });
});

test("a new sensor's rest follows its wear", () => {
  expect([1, 3, 4, 7, 9, 14].map(sensorRestFor)).toEqual([1, 1, 2, 5, 7, 7]);
});

describe('choosing zones for one kind', () => {
  const both = ['infusion', 'sensor'];
  test.each([
    [[true, both], false, [true, ['sensor']]],
    [[true, ['infusion']], false, [false, ['infusion']]],
    [[true, ['sensor']], true, [true, both]],
    [[false, both], true, [true, ['infusion']]],
    [[false, both], false, [false, both]],
    [[true, []], false, [true, []]],
  ])('%j, chosen: %j, gives %j', ([enabled, allowedKinds], on, after) => {
    const { zoneSettings } = logOf([], { zones: { 'arm-left': { enabled, allowedKinds } } });
    const chosen = withZonesChosen(zoneSettings, 'infusion', { 'arm-left': on });
    const setting = settingOf(chosen, 'arm-left');
    expect([setting.enabled, setting.allowedKinds]).toEqual(after);
    expect(chosen.filter((each) => each !== setting)).toEqual(
      zoneSettings.filter(({ zoneId }) => zoneId !== 'arm-left'),
    );
  });
});
