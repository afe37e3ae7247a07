import { expect, test } from 'vitest';

import { caseLog, daysAgo, logOf, newYork, NOW, pump, sensor, TODAY } from '@/test/support/logs';

import { createCalendar, daysEndingOn } from './calendar';
import { gapsBetween } from './gaps';
import { findPlacements } from './search';
import { summarize, weeklyTrend } from './summary';
import { DAY } from './time';

const lastDays = (log, days, calendar = newYork) =>
  summarize(log, daysEndingOn(calendar.dayOf(NOW), days), calendar);

test('fewer than 2 placements have no score', () => {
  expect(lastDays(logOf([[pump, 'arm-left', 1]]), 30).score.value).toBeNull();
});

test('the period before is scored alike', () => {
  expect(lastDays(caseLog('two-devices'), 90).previousScore).toBe(58);
});

test('a placement is judged against those before the range', () => {
  const { score } = lastDays(
    logOf([
      [pump, 'arm-left', 35, 32],
      [pump, 'arm-left', 20, 17],
      [pump, 'arm-right', 2],
    ]),
    30,
  );
  expect([score.placements, score.rested]).toEqual([2, 1]);
});

test('a range holds local days, so a change of time zone moves its edge', () => {
  // 11 pm in New York on the day before the range, which is already the first day in London.
  const log = logOf([[pump, 'arm-left', 29 + 13 / 24, 27]]);
  expect(lastDays(log, 30).wears).toHaveLength(0);
  expect(lastDays(log, 30, createCalendar('Europe/London')).wears).toHaveLength(1);
});

test("an archived device's zones count as enabled only where it was used", () => {
  const log = logOf(
    [
      [sensor, 'arm-left', 60, 50],
      [pump, 'chest-left', 5],
    ],
    {
      devices: [pump, { ...sensor, archived: true }],
      only: ['arm-left', 'chest-left', 'chest-right'],
      zones: { 'arm-left': { allowedKinds: ['sensor'] } },
    },
  );
  expect([30, 90].map((days) => lastDays(log, days).score.enabledZones.size)).toEqual([2, 3]);
});

test('a zone that is off keeps its count and shade', () => {
  const { zones } = lastDays(logOf([[pump, 'chest-left', 5]], { only: ['arm-left'] }), 30);
  expect(zones[0]).toMatchObject({ zone: { id: 'chest-left' }, off: true, heatStep: 5 });
});

test('last used looks before the range, but not past its end', () => {
  const log = logOf([
    [pump, 'chest-left', 100, 97],
    [pump, 'chest-left', 2],
  ]);
  expect(summarize(log, daysEndingOn(TODAY - 10, 30), newYork).zones[0].lastUsed).toBe(daysAgo(100));
});

test('someone who wears only a sensor gets 30-day points', () => {
  expect(weeklyTrend(lastDays(caseLog('sensor-on-arms'), 90)).windowDays).toBe(30);
  expect(weeklyTrend(lastDays(caseLog('two-devices'), 90)).windowDays).toBe(7);
});

test('gaps are stretches of over twice the wear length that reach into the range', () => {
  const log = logOf([
    [pump, 'arm-left', 90, 87],
    [pump, 'arm-left', 60, 57],
    [pump, 'arm-left', 25, 19],
    [pump, 'arm-left', 13, 5],
    [sensor, 'arm-right', 32, 22],
  ]);
  const gaps = gapsBetween(log, daysAgo(30), NOW, NOW).map(({ device, cause, start, end }) => [
    device.id,
    cause,
    (end - start) / DAY,
  ]);
  expect(gaps).toEqual([
    ['pump', 'nothingOn', 32],
    ['sensor', 'nothingOn', 22],
    ['pump', 'ranLong', 8],
  ]);
});

test.each([
  ['  BLED ', {}, ['p0']],
  ['irritee', {}, ['p1']],
  ['Blèd', {}, ['p0']],
  ['right thigh', {}, ['p1']],
  ['(50%', {}, ['p1']],
  ['.*', {}, []],
  ['didn’t', {}, ['p0']],
  ['', {}, ['p2', 'p1', 'p0']],
  ['', { hasNote: true }, ['p1', 'p0']],
  ['', { deviceTypeId: sensor.id }, ['p2']],
  ['', { zoneId: 'arm-left' }, ['p2', 'p0']],
  ['', { range: { from: TODAY - 6, to: TODAY - 6 } }, ['p1']],
])('searching %j with %j', (query, filters, ids) => {
  const { placements } = logOf([
    [pump, 'arm-left', 9, 6, "bled slightly, didn't hurt"],
    [pump, 'thigh-front-right', 6, 3, 'Irritée (50%)'],
    [sensor, 'arm-left', 1],
  ]);
  expect(findPlacements(placements, query, filters, newYork).map(({ id }) => id)).toEqual(ids);
});
