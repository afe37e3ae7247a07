import { expect, test } from 'vitest';

import { cautionText } from '@/lib/wording/concernText';
import { context, isoAgo, logOf, NOW, pump, sensor } from '@/test/support/logs';
import { leftForStay, plannedZones } from '@/test/support/plans';

import { cautionsAbout } from './caution';

function caution(log, spot = null) {
  const [found] = cautionsAbout(log, pump, { zoneId: 'arm-left', spot }, NOW);
  return found && cautionText(found, pump.kind, context);
}

const LUMP = 'A lump here, avoided until 7 Dec, was never found gone';
const gone = (days) => ({ checks: [{ at: isoAgo(days), change: 'gone', sizeMm: null }] });

test.each([
  ['whose rest ran out', [['lump', 'arm-left', 90, 30]], null, LUMP],
  ['on any spot, when none is named', [['lump', 'arm-left/upper', 90, 30]], null, LUMP],
  ['on the whole zone of the named spot', [['lump', 'arm-left', 90, 30]], 'upper', LUMP],
  ['on another spot', [['lump', 'arm-left/lower', 90, 30]], 'upper', undefined],
  ['that is still in force on another spot', [['lump', 'arm-left/lower', 90]], null, undefined],
  ['that was found gone afterwards', [['lump', 'arm-left', 90, 30, gone(5)]], null, undefined],
  [
    'that was marked again and then found gone',
    [
      ['lump', 'arm-left', 90, 30],
      ['lump', 'arm-left', 20, null, gone(5)],
    ],
    null,
    undefined,
  ],
  ['that ended over a year ago', [['lump', 'arm-left', 400, 366]], null, undefined],
  ['or rather a rash', [['rash', 'arm-left', 90, 30]], null, undefined],
])('a lump %s', (_, marks, spot, expected) => {
  expect(caution(logOf([], { marks }), spot)).toBe(expected);
});

const used = (days, hadProblem, device = pump) => [
  device,
  'arm-left',
  days,
  days - 1,
  { problems: hadProblem ? ['bled'] : [] },
];

test.each([
  [[used(90, true), used(60, false), used(30, true)], '2 of the last 3 sets here had a problem'],
  [[used(90, true), used(30, true)], '2 of the last 2 sets here had a problem'],
  [[used(120, true), used(90, true), used(60, false), used(30, false)], undefined],
  [[used(181, true), used(30, true)], undefined],
  [[used(90, true, sensor), used(30, true)], undefined],
])('problems in the zone %#', (placements, expected) => {
  expect(caution(logOf(placements))).toBe(expected);
});

test('a change that the shared plan put there comes first, and only while the device is in doubt', () => {
  const sharedPlan = {
    sharedAt: isoAgo(3.25),
    steps: [{ deviceTypeId: pump.id, at: isoAgo(2), zoneId: 'arm-left', spot: null }],
  };
  const wearing = (days) =>
    logOf([[pump, 'chest-left', days]], { marks: [['lump', 'arm-left', 90, 30]], prefs: { sharedPlan } });
  expect([caution(wearing(5)), caution(wearing(3.5))]).toEqual([
    'The shared plan had a set here about 4 Jan',
    LUMP,
  ]);
});

test('a sensor is told where the plan had the set that is still in doubt', () => {
  const log = leftForStay(logOf());
  const [found] = cautionsAbout(log, sensor, { zoneId: plannedZones(log)[1], spot: null }, NOW);
  expect(cautionText(found, sensor.kind, context)).toBe('The shared plan had a set here about 5 Jan');
});

test('a place can have several cautions', () => {
  const log = logOf([used(90, true), used(30, true)], { marks: [['lump', 'arm-left', 90, 30]] });
  const found = cautionsAbout(log, pump, { zoneId: 'arm-left', spot: null }, NOW);
  expect(found.map(({ kind }) => kind)).toEqual(['lump', 'problems']);
});
