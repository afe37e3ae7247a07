import { describe, expect, test } from 'vitest';

import { availabilityAt } from '@/lib/rules/skin/availability';
import { ABDOMEN, logOf, NOW, pump, sensor } from '@/test/support/logs';

import { capacityFor, demandsOf, fallsShort } from './capacity';
import { recommend } from './recommendation';
import { shortageToTell } from './shortage';
import { zoneStates } from './status';

const six = ['arm', 'buttock', 'thigh-front'].flatMap((area) => [`${area}-left`, `${area}-right`]);
const capacityOf = ({ placements = [], ...options } = {}, kind = 'infusion') => {
  const log = logOf(placements, { only: six, ...options });
  return capacityFor(kind, demandsOf(log), availabilityAt(log, NOW));
};
const kinds = (kindsAt) => Object.fromEntries(six.map((id, index) => [id, { allowedKinds: kindsAt(index) }]));

// A set needs 1 + 14 / 2.7 = 6.19 places, and this sensor 1 + 14 / 9 = 2.56.
test('kinds that share zones add up', () => {
  expect(capacityOf({ devices: [pump] }).zones).toEqual({ needed: 7, available: 6 });
  expect(capacityOf()).toEqual({ zones: { needed: 9, available: 6 }, spots: { needed: 9, available: 20 } });
});

test("a device with zones of its own is not short because another's are", () => {
  const zones = kinds((index) => [index < 3 ? 'sensor' : 'infusion']);
  expect(capacityOf({ zones }, 'sensor').zones).toEqual({ needed: 3, available: 3 });
  expect(capacityOf({ zones }).zones).toEqual({ needed: 7, available: 3 });
});

test("it counts the zones that allow the kind, and the other kind's share of those", () => {
  const zones = kinds((index) =>
    index < 1 ? ['sensor'] : index < 4 ? ['infusion', 'sensor'] : ['infusion'],
  );
  expect(capacityOf({ zones }).zones).toEqual({ needed: 9, available: 5 });
  expect(capacityOf({ zones }, 'sensor').zones).toEqual({ needed: 6, available: 4 });
  expect(capacityOf({ zones: kinds(() => ['sensor']) }).zones).toEqual({ needed: 0, available: 0 });
});

describe('with two devices of a kind', () => {
  const pod = { ...pump, id: 'pod', name: 'Pod', wearDays: 2 };
  test.each([
    ['none on, the greater need counts', [], 9],
    ['one on, its own need counts', [[pump, 'arm-left', 1]], 7],
    [
      'both on, they add up',
      [
        [pump, 'arm-left', 1],
        [pod, 'arm-right', 1],
      ],
      15,
    ],
  ])('and %s', (_, placements, needed) => {
    expect(capacityOf({ placements, devices: [pump, pod] }).zones.needed).toBe(needed);
  });

  test('an archived one needs nothing', () => {
    expect(capacityOf({ devices: [pump, { ...pod, archived: true }] }).zones.needed).toBe(7);
  });
});

test('rest overrides count', () => {
  const zones = Object.fromEntries(six.map((id) => [id, { restDaysOverride: 7 }]));
  expect(capacityOf({ zones }).zones.needed).toBe(6);
});

test.each([
  ['chest-left', 2, 6],
  ['arm-left/upper', 2, 5],
  ['arm-left', 1, 3],
])('a lump on %s leaves %i of the arms and %i of their spots', (place, ...left) => {
  const { zones, spots } = capacityOf({ only: six.slice(0, 2), marks: [['lump', place, 1]] });
  expect([zones.available, spots.available]).toEqual(left);
});

test.each([
  [6, false, false],
  [7, false, true],
  [7, true, false],
  [21, true, true],
])('needing %i of 6 zones or 20 spots, with spots tracked %j, falls short: %j', (needed, tracked, short) => {
  const capacity = { zones: { needed, available: 6 }, spots: { needed, available: 20 } };
  expect(fallsShort(capacity, tracked)).toBe(short);
});

const sets = (...starts) => starts.map((start, index) => [pump, ABDOMEN[index], start]);

test.each([
  ['before the first set', [[sensor, 'arm-left', 1]], true],
  ['while a zone is ready', sets(9, 6, 3), false],
  ['when one will be ready by the due time', sets(16, 13, 6, 1), false],
  ['when none will be', sets(14, 11, 6, 1), true],
  ['when none is ready and the set is overdue', sets(16, 13, 8, 4), true],
  ['when none is ready and no set is on', [...sets(16, 13, 6), [pump, ABDOMEN[3], 1, 0.5]], true],
])('with four zones, Body tells of the shortage, or not, %s', (_, placements, tells) => {
  const log = logOf(placements, { only: ABDOMEN });
  const states = zoneStates(log, pump, NOW);
  expect(Boolean(shortageToTell(log, pump.kind, states, recommend(states, log, pump, NOW)))).toBe(tells);
});
