import { describe, expect, test } from 'vitest';

import { ofZone } from '@/lib/rules/skin/availability';
import { DAY, HOUR } from '@/lib/rules/time/instants';
import { daysAgo, logOf, newYork, NOW, pump, sensor } from '@/test/support/logs';

import { likelyDevice } from './likelyDevice';
import { zoneStates } from './status';

const armOf = (log, device = pump, at = NOW) => ofZone(zoneStates(log, device, at), 'arm-left');
const statusOf = (...args) => armOf(...args).status;
const spotsOf = (log) => Object.fromEntries(armOf(log).spots.map(({ id, status }) => [id, status]));

describe('a zone', () => {
  test('is ready at the instant that its rest is complete', () => {
    const log = logOf([[sensor, 'arm-left', 20, 14]]);
    expect([statusOf(log, pump, NOW - 1), statusOf(log)]).toEqual(['resting', 'ready']);
  });

  test("rests by today's length for the selected device, unless it has its own", () => {
    const placements = [[sensor, 'arm-left', 20, 8]];
    const quick = { ...pump, restDays: 7 };
    expect(statusOf(logOf(placements), quick)).toBe('ready');
    expect(statusOf(logOf(placements, { zones: { 'arm-left': { restDaysOverride: 9 } } }), quick)).toBe(
      'resting',
    );
  });

  test('rests from the latest removal, which need not be of the latest placement', () => {
    expect(
      armOf(
        logOf([
          [sensor, 'arm-left', 20, 8],
          [pump, 'arm-left', 19, 16],
        ]),
      ).lastEnd,
    ).toBe(daysAgo(8));
  });

  test('that does not allow the kind is disabled for that kind alone', () => {
    const log = logOf([], { zones: { 'arm-left': { allowedKinds: ['sensor'] } } });
    expect([statusOf(log, pump), statusOf(log, sensor)]).toEqual(['disabled', 'ready']);
  });

  test('counts the placements of the last 90 × 24 hours', () => {
    expect(
      armOf(
        logOf([
          [pump, 'arm-left', 90.01],
          [pump, 'arm-left', 90, 88],
        ]),
      ).recentCount,
    ).toBe(1);
  });

  test.each([
    ['2026-03-01T17:00Z', 1],
    ['2026-10-25T16:00Z', -1],
  ])('rests for 336 hours from %s, over a daylight-saving night', (removed, shift) => {
    const [end, ready] = [Date.parse(removed), Date.parse(removed) + 336 * HOUR];
    // Arithmetic in local days would be an hour out, on a machine whose zone has the change.
    expect((new Date(end).getTimezoneOffset() - new Date(ready).getTimezoneOffset()) / 60).toBe(shift);
    expect(newYork.wallTime(ready) - newYork.wallTime(end)).toBe((336 + shift) * HOUR);
    const log = logOf([[pump, 'arm-left', (NOW - end) / DAY + 3, (NOW - end) / DAY]]);
    expect([statusOf(log, pump, ready - 1), statusOf(log, pump, ready)]).toEqual(['resting', 'ready']);
  });

  test.each([
    [['arm-left'], 'disabled'],
    [['arm-left/upper', 'arm-left/lower', 'arm-left/middle'], 'disabled'],
    [['arm-left/upper', 'arm-left/lower', 'arm-right'], 'ready'],
  ])('with marks on %j is %s, and comes back by itself', (places, status) => {
    const log = logOf([], { marks: places.map((place) => ['bruise', place, 1, -1]) });
    expect([statusOf(log), statusOf(log, pump, daysAgo(-1))]).toEqual([status, 'ready']);
  });
});

describe('a spot', () => {
  test('rests from its own placements and from those that have no spot', () => {
    expect(
      spotsOf(
        logOf([
          [pump, 'arm-left/upper', 5],
          [pump, 'arm-left/lower', 2],
        ]),
      ),
    ).toEqual({ upper: 'resting', lower: 'active', middle: 'ready' });
    expect(new Set(Object.values(spotsOf(logOf([[pump, 'arm-left', 5, 2]]))))).toEqual(new Set(['resting']));
  });

  test.each([
    ['the first in the figure', [], [], 'upper'],
    [
      'one never recorded',
      [
        [pump, 'arm-left/upper', 50, 47],
        [pump, 'arm-left', 5, 2],
      ],
      [],
      'lower',
    ],
    [
      'the one used longest ago',
      ['upper', 'middle', 'lower']
        .map((spot, index) => [pump, `arm-left/${spot}`, 50 - index])
        .toSpliced(3, 0, [pump, 'arm-left/upper', 9, 6]),
      [],
      'middle',
    ],
    [
      'not a marked or occupied one',
      [[sensor, 'arm-left/lower', 1]],
      [['lump', 'arm-left/upper', 9]],
      'middle',
    ],
    ['none under a device that has no spot', [[sensor, 'arm-left', 1]], [], undefined],
  ])('that is suggested is %s', (_, placements, marks, spot) => {
    expect(armOf(logOf(placements, { marks })).suggestedSpot?.id).toBe(spot);
  });
});

describe('Body opens on', () => {
  const pod = { ...pump, id: 'pod', name: 'Pod' };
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
        [sensor, 'arm-right', 40],
        [pump, 'arm-left', 3],
      ],
      pump,
    ],
    [
      'a sensor taken off 25 hours ago',
      [
        [sensor, 'arm-right', 9, 25 / 24],
        [pump, 'arm-left', 2],
      ],
      sensor,
    ],
    [
      'one taken off 14 days ago',
      [
        [sensor, 'arm-right', 20, 14],
        [pump, 'arm-left', 2],
      ],
      sensor,
    ],
    [
      'not one taken off earlier',
      [
        [sensor, 'arm-right', 20, 14.1],
        [pump, 'arm-left', 2],
      ],
      pump,
    ],
    [
      'one due in 12 hours before one taken off',
      [
        [sensor, 'arm-right', 9, 1],
        [pump, 'arm-left', 2.5],
      ],
      pump,
    ],
    [
      'the one taken off last',
      [
        [pump, 'arm-left', 9, 6],
        [sensor, 'arm-right', 8, 1],
      ],
      sensor,
    ],
    ['one never logged before one that is not due', [[pump, 'arm-left', 1]], sensor],
    ['one taken off before one never logged', [[sensor, 'arm-left', 5, 1]], sensor],
    ['the first when nothing is on', [], pump],
    [
      'not one that another of its kind replaced',
      [
        [pump, 'arm-left', 4, 1],
        [pod, 'arm-right', 1],
      ],
      pod,
      [pump, pod],
    ],
    [
      'one that another of its kind was worn beside',
      [
        [pod, 'arm-right', 2],
        [pump, 'arm-left', 1.5, 1],
      ],
      pump,
      [pod, pump],
    ],
    ['no archived one', [[sensor, 'arm-left', 10]], pump, [{ ...sensor, archived: true }, pump]],
  ])('%s', (_, placements, device, devices) => {
    expect(likelyDevice(logOf(placements, { devices }), NOW)).toBe(device);
  });

  test('nothing when every device is archived', () => {
    expect(likelyDevice(logOf([], { devices: [{ ...pump, archived: true }] }), NOW)).toBeUndefined();
  });
});

test('a spot that is both marked and worn is not suggested', () => {
  const worn = [
    [pump, 'arm-left/lower', 9, 6],
    [pump, 'arm-left/middle', 6, 3],
    [sensor, 'arm-left/upper', 1],
  ];
  const states = zoneStates(logOf(worn, { marks: [['lump', 'arm-left/upper', 1]] }), pump, NOW);
  expect(states.find(({ zone }) => zone.id === 'arm-left').suggestedSpot.id).toBe('lower');
});
