import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { ABDOMEN, logOf, NOW, pump, sensor } from '@/test/support/logs';

import { offerAfter, placeOf, recommend } from './recommendation';
import { zoneStates } from './status';

const recommended = (log, device = pump) => recommend(zoneStates(log, device, NOW), log, device, NOW);
const ARMS = ['arm-left', 'arm-right'];
const brief = (log, device) => {
  const { kind, state, spot } = recommended(log, device);
  return [kind, state.zone.id, spot?.id];
};

test("ties go to the side opposite the device's last placement, or anyone's, then by label", () => {
  expect(recommended(logOf()).state.zone.label).toBe('Abdomen lower-left');
  const log = logOf([
    [pump, 'chest-left', 2],
    [sensor, 'chest-right', 1],
  ]);
  expect(recommended(log, pump).state.zone.label).toBe('Abdomen lower-right');
  expect(recommended(log, sensor).state.zone.label).toBe('Abdomen lower-left');
  expect(
    recommended(
      logOf([
        [sensor, 'chest-right', 5, 3],
        [sensor, 'chest-left', 1],
      ]),
    ).state.zone.side,
  ).toBe('right');
});

// The left arm holds two of three placements, which costs it 2 × 1/3 against the right: 9⅓ days of rest.
test.each([
  [24, 'arm-right', true],
  [25, 'arm-left', false],
])(
  'a rest of %i days against 15 outweighs the larger share only past twice the difference',
  (rest, zoneId, leastUsed) => {
    const log = logOf(
      [
        [pump, 'arm-left', 80, 77],
        [pump, 'arm-left', 60, rest],
        [pump, 'arm-right', 18, 15],
      ],
      { only: ARMS },
    );
    expect(recommended(log)).toMatchObject({ state: { zone: { id: zoneId } }, leastUsed });
  },
);

test('rest counts up to three times its length', () => {
  const log = logOf(
    [
      [pump, 'arm-right', 300, 297],
      [pump, 'arm-left', 100, 42],
      [sensor, 'chest-right', 95, 94],
    ],
    { only: ARMS },
  );
  expect(brief(log, sensor)[1]).toBe('arm-left');
});

test.each([
  ['off', logOf([], { only: [], marks: [['lump', 'arm-left', 1]] })],
  ['occupied', logOf([[sensor, 'arm-left', 1]], { only: ['arm-left'] })],
  ['marked', logOf([[sensor, 'arm-left', 1]], { only: ARMS, marks: [['lump', 'arm-right', 1]] })],
])('no zone is available: %s', (cause, log) => {
  expect(recommended(log)).toEqual({ kind: 'none', cause });
});

test('a spot is named when spots are tracked or the zone has a mark', () => {
  const options = [{}, { prefs: { trackSpots: true } }, { marks: [['lump', 'arm-left/upper', 1]] }];
  expect(options.map((each) => brief(logOf([], { only: ['arm-left'], ...each }))[2])).toEqual([
    undefined,
    'upper',
    'lower',
  ]);
});

test('with no zone ready, one whose named spot is rested comes before one that frees up sooner', () => {
  const placements = [
    [pump, 'arm-left', 9, 6],
    [pump, 'arm-right/upper', 6, 3],
  ];
  expect(brief(logOf(placements, { only: ARMS, prefs: { trackSpots: true } }))).toEqual([
    'restedSpot',
    'arm-right',
    'lower',
  ]);
  expect(brief(logOf(placements, { only: ARMS }))).toEqual(['waiting', 'arm-left', undefined]);
  expect(brief(logOf(placements, { only: ['arm-left'], prefs: { trackSpots: true } }))).toEqual([
    'waiting',
    'arm-left',
    'upper',
  ]);
});

describe("a set kept on the sensor's side", () => {
  const kept = { ...pump, sameSideAsSensor: true };
  const second = { ...sensor, id: 'second', name: 'Second' };
  test.each([
    [
      'goes there',
      kept,
      [
        [sensor, 'arm-left', 2],
        [pump, 'chest-left', 1],
      ],
      ABDOMEN,
      ['left', true],
    ],
    [
      'follows the sensor placed last',
      kept,
      [
        [sensor, 'arm-left', 2],
        [second, 'arm-right', 1],
      ],
      ABDOMEN,
      ['right', true],
    ],
    [
      'ignores one that is off',
      kept,
      [
        [sensor, 'arm-left', 2, 1],
        [pump, 'chest-left', 1],
      ],
      ABDOMEN,
      ['right', false],
    ],
    [
      'crosses over when nothing is ready there',
      kept,
      [[sensor, 'arm-left', 2]],
      ['chest-right'],
      ['right', false],
    ],
    [
      'says nothing when there was no other side',
      kept,
      [[sensor, 'arm-left', 2]],
      ['chest-left'],
      ['left', false],
    ],
    ['is off at first', pump, [[sensor, 'arm-left', 2]], ABDOMEN, ['right', false]],
    [
      'is no rule for a sensor',
      { ...second, sameSideAsSensor: true },
      [[sensor, 'arm-left', 2]],
      ABDOMEN,
      ['right', false],
    ],
  ])('%s', (_, device, placements, only, expected) => {
    const { state, bySensorSide } = recommended(
      logOf(placements, { only, devices: [pump, sensor, second] }),
      device,
    );
    expect([state.zone.side, bySensorSide]).toEqual(expected);
  });
});

test('the card never names marked skin, and names a spot whenever its zone has a mark', () => {
  const zones = ['arm-left', 'arm-right', 'chest-left'];
  const place = fc.constantFrom(
    ...zones.flatMap((id) => [
      id,
      ...ZONE_BY_ID[id].spots.flatMap((spot) => Array(2).fill(`${id}/${spot.id}`)),
    ]),
  );
  const marks = fc.array(fc.tuple(place, fc.integer({ min: -1, max: 20 }), fc.option(fc.nat(25))), {
    maxLength: 8,
  });
  const wears = fc.array(fc.tuple(fc.constantFrom(pump, sensor), place, fc.integer({ min: 1, max: 9 })), {
    maxLength: 8,
  });
  const seen = new Set();
  fc.assert(
    fc.property(marks, wears, fc.boolean(), (marked, worn, trackSpots) => {
      let start = worn.reduce((total, [, , days]) => total + days, 0);
      const log = logOf(
        worn.map(([device, where, days]) => [device, where, (start -= days) + days]),
        {
          only: zones,
          prefs: { trackSpots },
          marks: marked.map(([where, noted, days]) => [
            'lump',
            where,
            noted,
            days === null ? null : noted - days,
          ]),
        },
      );
      const { kind, state, spot } = recommended(log);
      if (kind === 'none') return;
      const here = marked.filter(
        ([where, noted, days]) => where.startsWith(state.zone.id) && noted >= 0 && (days ?? 99) > noted,
      );
      seen.add(`${kind} ${here.length > 0}`);
      expect(spot !== undefined).toBe(trackSpots || here.length > 0);
      expect(
        here.filter(([where]) => [state.zone.id, `${state.zone.id}/${spot?.id}`].includes(where)),
      ).toEqual([]);
    }),
    { seed: 5, numRuns: 1000 },
  );
  expect(seen.size).toBe(6);
});

test('the place to log is the zone, with a spot only when one is named', () => {
  const options = [{ only: ARMS }, { only: ARMS, prefs: { trackSpots: true } }, { only: [] }];
  expect(options.map((each) => placeOf(recommended(logOf([], each))))).toEqual([
    { zoneId: 'arm-left', spot: null },
    { zoneId: 'arm-left', spot: 'upper' },
    undefined,
  ]);
});

describe('with no zone ready or resting', () => {
  const prefs = { trackSpots: true };

  test('a sensor on one forearm alone goes to the next spot there', () => {
    const log = logOf([[sensor, 'forearm-left/upper', 9]], { only: ['forearm-left'], prefs });
    expect(brief(log, sensor)).toEqual(['restedSpot', 'forearm-left', 'lower']);
  });

  test("a set stays in its own zone when the other holds the sensor, and never joins the sensor's", () => {
    const wearing = (place) =>
      logOf(
        [
          [sensor, 'arm-left/upper', 5],
          [pump, place, 3],
        ],
        { only: ARMS, prefs },
      );
    expect(brief(wearing('arm-right/upper'))).toEqual(['restedSpot', 'arm-right', 'lower']);
    expect(brief(wearing('arm-right'))).toEqual(['waiting', 'arm-right', 'upper']);
  });

  test.each([
    [{ pauses: [[ARMS, 1]] }, 'paused'],
    [{ pauses: [[['arm-left'], 1]], marks: [['lump', 'arm-right', 1]] }, 'pausedOrMarked'],
  ])('the card says what holds them %#', (holds, cause) => {
    expect(recommended(logOf([], { only: ARMS, ...holds }))).toEqual({ kind: 'none', cause });
  });
});

test('Somewhere else goes round the rested places, and is absent with fewer than two', () => {
  const offer = (log, passedOver) => offerAfter(passedOver, zoneStates(log, pump, NOW), log, pump, NOW);
  const log = logOf([[pump, 'chest-left', 5, 2]], { only: [...ARMS, 'chest-left'] });
  const first = offer(log, []);
  const second = offer(log, first.another);
  expect([first, second].map(({ recommendation }) => placeOf(recommendation).zoneId)).toEqual([
    'arm-right',
    'arm-left',
  ]);
  expect(second.another).toEqual([]);
  expect(offer(logOf([[pump, 'arm-left', 5, 2]], { only: ARMS }), []).another).toBeUndefined();
});
