import { expect, test } from 'vitest';

import { outcomeOf } from '@/lib/rules/entry/saving';
import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { recommend } from '@/lib/rules/sites/recommendation';
import { zoneStates } from '@/lib/rules/sites/status';
import { ofZone } from '@/lib/rules/skin/availability';
import { daysEndingOn } from '@/lib/rules/time/calendar';
import {
  context,
  daysAgo,
  entryAt,
  locale,
  logOf,
  newYork,
  NOW,
  pump,
  sensor,
  TODAY,
} from '@/test/support/logs';

import { momentText, rangeDayWriter } from './dates';
import { wholeNumberFrom } from './digits';
import { explainEnd, explainHandover } from './entryText';
import { findPlacements, matchingLine } from './search';
import { dueText, explainRecommendation, spotPhrase, statusPhrase, timeOnText } from './statusText';
import { counted, zoneList } from './words';

test.each([
  [0, 'Due Sat'],
  [1.5, 'Due Fri'],
  [2, 'Due Thu'],
  [3 - 12.5 / 24, 'Due tomorrow 12:30 am'],
  [3 - 10 / 24, 'Due 10:00 pm'],
  [3.25, 'Was due 6:00 am'],
  [3.75, 'Was due yesterday 6:00 pm'],
  [4, '1 d overdue'],
])('at noon, a pump set placed %d days ago reads "%s"', (days, text) => {
  expect(dueText(logOf([[pump, 'arm-left', days]]).placements[0], context)).toBe(text);
});

test.each([
  [0, false, 'since 12:00 pm'],
  [0.25, false, 'for 6 h'],
  [1, false, 'for 1 d'],
  [2.875, false, 'for 2 d 21 h'],
  [2.875, true, 'for about 3 d'],
])('a set placed %d days ago, estimated %j, has been on "%s"', (days, startEstimated, text) => {
  expect(timeOnText(logOf([[pump, 'arm-left', days, null, { startEstimated }]]).placements[0], context)).toBe(
    text,
  );
});

const armOf = (log) => ofZone(zoneStates(log, pump, NOW), 'arm-left');

test.each([
  [[], [], 'ready'],
  [[[pump, 'arm-left', 9, 5.5]], [], 'resting, ready in 9 days'],
  [[[pump, 'arm-left', 9, 5.6]], [], 'resting, ready in 8 days'],
  [[[pump, 'arm-left', 20, 13.875]], [], 'resting, ready at 3:00 pm'],
  [[[pump, 'arm-left', 20, 13.25]], [], 'resting, ready tomorrow at 6:00 am'],
  [[[sensor, 'arm-left', 11]], [], 'active, sensor on, overdue'],
  [[], [['lump', 'arm-left/upper', 1]], 'ready, lump at the upper spot'],
  [[], [['rash', 'arm-left', 1]], 'disabled, rash on the whole zone'],
])('status in words %#', (placements, marks, phrase) => {
  expect(statusPhrase(armOf(logOf(placements, { marks })), 'infusion', context)).toBe(phrase);
});

test('spots in words', () => {
  const { spots } = armOf(
    logOf(
      [
        [pump, 'arm-left/upper', 11, 8],
        [sensor, 'arm-left/lower', 1],
      ],
      { marks: [['lump', 'arm-left/middle', 1]] },
    ),
  );
  expect(spots.map((spot) => spotPhrase(spot, context))).toEqual([
    'Upper spot, resting, ready in 6 days',
    'Lower spot, active, sensor on',
    'Middle spot, marked, lump',
  ]);
});

test.each([
  [[], false, 'Never used'],
  [
    [
      [pump, 'arm-left', 15, 12],
      [pump, 'arm-right', 1],
    ],
    false,
    'Ready on Fri 8 Jan',
  ],
  [[[pump, 'arm-left', 1]], false, 'In use now, and no other zone is free'],
  [[[pump, 'arm-left', 25, 21.9]], false, 'Rested 21 d, least used'],
  [[[pump, 'arm-left', 9, 5]], false, 'Frees up first, on Fri 15 Jan'],
  [[[pump, 'arm-left', 19, 13.75]], false, 'Frees up first, at 6:00 pm'],
  [[[pump, 'arm-left', 25, 21.9]], true, 'Upper spot, rested 21 d'],
  [
    [
      [pump, 'arm-left', 34, 31],
      [pump, 'arm-left/upper', 9, 5],
    ],
    true,
    'Lower spot, rested 31 d',
  ],
  [[[pump, 'arm-left', 9, 5]], true, 'Upper spot, ready on Fri 15 Jan'],
])('the reason %#', (placements, trackSpots, detail) => {
  const log = logOf(placements, { only: ['arm-left'], prefs: { trackSpots } });
  expect(explainRecommendation(recommend(zoneStates(log, pump, NOW), log, pump, NOW), context)).toEqual({
    title: 'Back of left arm',
    detail,
  });
});

test("times follow the phone's clock format, and name the year unless it is this one", () => {
  expect(momentText(daysAgo(0.5), locale, NOW)).toBe('Wed 6 Jan, 12:00 am');
  expect(momentText(daysAgo(7.5), { ...locale, hour12: false }, NOW)).toBe('Wed 30 Dec 2026, 00:00');
});

test('a year is shown where the range leaves it in doubt', () => {
  const dayOf = (days, instant) => rangeDayWriter(daysEndingOn(TODAY, days), locale)(instant);
  expect([dayOf(90, daysAgo(20)), dayOf(90, daysAgo(100)), dayOf(365, daysAgo(20))]).toEqual([
    '17 Dec',
    '28 Sep 2026',
    '17 Dec 2026',
  ]);
});

test('a pair of zones is named once', () => {
  const zones = ['abdomen-upper-left', 'abdomen-upper-right', 'arm-left', 'arm-right', 'buttock-right'];
  expect(zoneList(zones.map((id) => ZONE_BY_ID[id]))).toBe(
    'upper abdomen (both), back of arm (both), right upper buttock',
  );
});

test('the sheet says how an old entry ends, and when it cuts an estimate short', () => {
  const first = outcomeOf(logOf([[pump, 'chest-left', 0]]), { entry: entryAt(21) }, NOW, NOW);
  expect(explainEnd(first, context)).toBe('This one ends about Sat 19 Dec 2026, 12:00 pm, when it was due');
  const { handover } = outcomeOf(first.logbook, { entry: entryAt(19, { id: 'next' }) }, NOW, NOW);
  expect(explainHandover(handover)).toBe('Ends Back of left arm earlier than was estimated');
});

test.each([
  ['۳', 3],
  ['٣', 3],
  ['３', 3],
  [' १४ ', 14],
  ['', NaN],
  ['3.5', NaN],
  ['-3', NaN],
  ['1 4', NaN],
])('"%s" typed as a number of days is %d', (text, number) => {
  expect(wholeNumberFrom(text)).toBe(number);
});

test.each([
  ['  BLED ', {}, ['p0']],
  ['irritee', {}, ['p1']],
  ['Blèd', {}, ['p0']],
  ['right thigh', {}, ['p1']],
  ['(50%', {}, ['p1']],
  ['.*', {}, []],
  ['didn’t', {}, ['p0']],
  ['sensor', {}, ['p2']],
  ['leaking pump', {}, ['p1']],
  ['middle', {}, ['p2']],
  ['', {}, ['p2', 'p1', 'p0']],
  ['', { hasNote: true }, ['p1', 'p0']],
  ['', { deviceTypeId: sensor.id }, ['p2']],
  ['', { zoneId: 'arm-left' }, ['p2', 'p0']],
  ['', { range: { from: TODAY - 6, to: TODAY - 6 } }, ['p1']],
])('searching %j with %j', (query, filters, ids) => {
  const log = logOf([
    [pump, 'arm-left', 9, 6, "bled slightly, didn't hurt"],
    [pump, 'thigh-front-right', 6, 3, { note: 'Irritée (50%)', problems: ['blocked'] }],
    [sensor, 'arm-left/middle', 1],
  ]);
  expect(findPlacements(log, query, filters, newYork).map(({ id }) => id)).toEqual(ids);
});

test("a row shows the note's line that matches", () => {
  expect(['hard', 'arm', ''].map((query) => matchingLine('moved early\r\nred and HARD', query))).toEqual([
    'red and HARD',
    'moved early',
    'moved early',
  ]);
});

test('a chip gives the date beyond a week, and says "about" from an estimated start', () => {
  const due = (device, days, fields) =>
    dueText(logOf([[device, 'arm-left', days, null, fields]]).placements[0], context);
  const estimated = { startEstimated: true };
  expect([due(sensor, 0), due(pump, 1, estimated), due(pump, 6, estimated)]).toEqual([
    'Due 16 Jan',
    'Due about Fri',
    'About 3 d overdue',
  ]);
});

test('search finds the marks that a placement left', () => {
  const log = logOf(
    [
      [pump, 'arm-left', 9, 6],
      [pump, 'arm-right', 3],
    ],
    {
      marks: [
        ['lump', 'arm-left', 6, null, { placementId: 'p0' }],
        ['lump', 'arm-right', 1],
      ],
    },
  );
  expect(findPlacements(log, 'Lump', {}, newYork).map(({ id }) => id)).toEqual(['p0']);
});

test('a count takes the right plural', () => {
  expect([counted(1, 'rash'), counted(2, 'rash'), counted(2, 'lump')]).toEqual([
    '1 rash',
    '2 rashes',
    '2 lumps',
  ]);
});
