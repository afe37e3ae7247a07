import { describe, expect, test } from 'vitest';

import { daysAgo, logOf, NOW, pump, sensor } from '@/test/support/logs';

import { zoneShortage } from './capacity';
import { likelyDevice, withoutDevice } from './devices';
import { recommend } from './recommendation';
import { stateOfZone, zoneStateAt, zoneStates } from './status';
import { HOUR } from './time';

const statusOf = (log, device, now = NOW) => stateOfZone(zoneStates(log, device, now), 'arm-left').status;
const recommendation = (log, device = pump) =>
  recommend(zoneStates(log, device, NOW), log.placements, device, NOW);

describe('status', () => {
  test('a zone is ready at the instant that its rest is complete', () => {
    const log = logOf([[sensor, 'arm-left', 20, 14]]);
    expect([statusOf(log, pump, NOW - 1), statusOf(log, pump)]).toEqual(['resting', 'ready']);
  });

  test("rest is the selected device's, unless the zone overrides it", () => {
    const placements = [[sensor, 'arm-left', 20, 8]];
    expect(statusOf(logOf(placements), { ...pump, restDays: 7 })).toBe('ready');
    expect(
      statusOf(logOf(placements, { zones: { 'arm-left': { restDaysOverride: 9 } } }), {
        ...pump,
        restDays: 7,
      }),
    ).toBe('resting');
  });

  test('a zone that does not allow the kind is disabled for that kind alone', () => {
    const log = logOf([], { zones: { 'arm-left': { allowedKinds: ['sensor'] } } });
    expect([statusOf(log, pump), statusOf(log, sensor)]).toEqual(['disabled', 'ready']);
  });

  test.each([
    [31, 'ready'],
    [28, 'active'],
    [27, 'resting'],
    [13, 'ready'],
    [0, 'active'],
  ])('%i days ago the zone was %s', (days, status) => {
    const log = logOf([
      [pump, 'arm-left', 30, 27],
      [pump, 'arm-left', 2],
    ]);
    expect(zoneStateAt(log, pump, 'arm-left', daysAgo(days)).status).toBe(status);
  });

  test.each(['2026-03-01T17:00Z', '2026-10-25T16:00Z'])(
    'a rest from %s, over a daylight-saving night, is 336 hours',
    (removed) => {
      const days = (NOW - Date.parse(removed)) / (24 * HOUR);
      const log = logOf([[pump, 'arm-left', days + 3, days]]);
      const ready = Date.parse(removed) + 336 * HOUR;
      expect([statusOf(log, pump, ready - 1), statusOf(log, pump, ready)]).toEqual(['resting', 'ready']);
    },
  );
});

describe('recommendation', () => {
  test("ties go to the side opposite the device's last placement, then by label", () => {
    expect(recommendation(logOf()).state.zone.label).toBe('Abdomen lower-left');
    const log = logOf([
      [pump, 'chest-left', 2],
      [sensor, 'chest-right', 1],
    ]);
    expect(recommendation(log, pump).state.zone.label).toBe('Abdomen lower-right');
    expect(recommendation(log, sensor).state.zone.label).toBe('Abdomen lower-left');
  });

  test('"least used" is claimed only when no ready zone has a lower count', () => {
    const only = ['arm-left', 'arm-right'];
    const log = logOf(
      [
        [pump, 'arm-left', 80, 77],
        [pump, 'arm-left', 60, 57],
        [pump, 'arm-right', 18, 15],
      ],
      { only },
    );
    expect(recommendation(log)).toMatchObject({ state: { zone: { id: 'arm-left' } }, leastUsed: false });
  });

  test('says why no zone is available', () => {
    expect(recommendation(logOf([], { only: [] }))).toEqual({ kind: 'none', cause: 'allOff' });
    expect(recommendation(logOf([[sensor, 'arm-left', 1]], { only: ['arm-left'] })).cause).toBe(
      'allOccupied',
    );
  });
});

describe('shortage of zones', () => {
  const six = ['arm', 'buttock', 'thigh-front'].flatMap((area) => [`${area}-left`, `${area}-right`]);

  test('devices that share zones add up', () => {
    expect(zoneShortage(logOf([], { only: six, devices: [pump] }), pump)).toBeUndefined();
    expect(zoneShortage(logOf([], { only: six }), pump)).toEqual({ needed: 9, available: 6 });
  });

  test("a device with zones of its own is not short because another's are", () => {
    const zones = Object.fromEntries(
      six.map((id, index) => [id, { allowedKinds: [index < 3 ? 'sensor' : 'infusion'] }]),
    );
    const log = logOf([], { only: six, zones });
    expect([zoneShortage(log, sensor), zoneShortage(log, pump)]).toEqual([
      undefined,
      { needed: 6, available: 3 },
    ]);
  });

  test('rest overrides count', () => {
    const zones = Object.fromEntries(six.map((id) => [id, { restDaysOverride: 7 }]));
    expect(zoneShortage(logOf([], { only: six, zones }), pump)).toBeUndefined();
  });
});

describe('devices', () => {
  test.each([
    [
      'the one due nearest',
      [
        [pump, 'arm-left', 1],
        [sensor, 'arm-right', 9],
      ],
      sensor,
    ],
    [
      'one due now over one long overdue',
      [
        [pump, 'arm-left', 3],
        [sensor, 'arm-right', 40],
      ],
      pump,
    ],
    [
      'one taken off in the last day',
      [
        [pump, 'arm-left', 3],
        [sensor, 'arm-right', 4, 0.9],
      ],
      sensor,
    ],
    [
      'not one taken off earlier',
      [
        [pump, 'arm-left', 1],
        [sensor, 'arm-right', 4, 1.1],
      ],
      pump,
    ],
    ['the first when nothing is on', [], pump],
  ])('the selected device is %s', (_, placements, device) => {
    expect(likelyDevice(logOf(placements), NOW)).toBe(device);
  });

  test('deleting a device that has placements archives it', () => {
    const log = logOf([[pump, 'arm-left', 5, 2]]);
    expect(withoutDevice(log, pump.id)).toEqual([{ ...pump, archived: true }, sensor]);
    expect(withoutDevice(log, sensor.id)).toEqual([pump]);
  });
});
