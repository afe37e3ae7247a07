import { expect, test } from 'vitest';

import { daysAgo, locale, logOf, NOW, pump, sensor } from '@/test/support/logs';
import { recommend } from '@/lib/rules/recommendation';
import { stateOfZone, zoneStates } from '@/lib/rules/status';
import { ZONE_BY_ID } from '@/lib/rules/zones';

import { momentText } from './dates';
import { togglePhrase } from './entryText';
import { explainRecommendation, statusPhrase, wearProgress } from './statusText';
import { zoneList } from './words';

test.each([
  [0, 'Day 1 of 3'],
  [1.5, 'Day 2 of 3'],
  [2.2, 'Day 3 of 3'],
  [2.8, 'Due today'],
  [3.02, 'Due today'],
  [3.2, '4 h overdue'],
  [3.75, '18 h overdue'],
  [4.5, '1 d overdue'],
])('at noon, a pump set placed %d days ago reads "%s"', (days, text) => {
  expect(wearProgress(logOf([[pump, 'arm-left', days]]).placements[0], pump, NOW, locale)).toBe(text);
});

test.each([
  [[], 'ready'],
  [[[pump, 'arm-left', 9, 5.5]], 'resting, ready in 9 days'],
  [[[pump, 'arm-left', 20, 13.9]], 'resting, ready in 1 day'],
  [[[sensor, 'arm-left', 11]], 'active, sensor on, overdue'],
])('status in words %#', (placements, phrase) => {
  const log = logOf(placements);
  expect(statusPhrase(stateOfZone(zoneStates(log, pump, NOW), 'arm-left'), pump, log.deviceTypes, NOW)).toBe(
    phrase,
  );
});

test.each([
  [[], 'Never used'],
  [[[pump, 'arm-left', 25, 21.9]], 'Rested 21 d, least used'],
  [[[pump, 'arm-left', 9, 5]], 'Frees up first, on Fri 15 Jan'],
  [[[pump, 'arm-left', 19, 13.75]], 'Frees up first, on Wed 6 Jan, 6:00 pm'],
])('the reason %#', (placements, detail) => {
  const log = logOf(placements, { only: ['arm-left'] });
  const recommendation = recommend(zoneStates(log, pump, NOW), log.placements, pump, NOW);
  expect(explainRecommendation(recommendation, NOW, locale)).toEqual({ title: 'Back of left arm', detail });
});

test("times follow the phone's clock format, and name the year unless it is this one", () => {
  expect(momentText(daysAgo(0.5), locale, NOW)).toBe('Wed 6 Jan, 12:00 am');
  expect(momentText(daysAgo(7.5), { ...locale, hour12: false }, NOW)).toBe('Wed 30 Dec 2026, 00:00');
});

test('a pair of zones is named once', () => {
  const zones = ['abdomen-upper-left', 'abdomen-upper-right', 'arm-left', 'arm-right', 'buttock-right'];
  expect(zoneList(zones.map((id) => ZONE_BY_ID[id]))).toBe(
    'upper abdomen (both), back of arm (both), right upper buttock',
  );
});

test('a phrase is added on its own line, and taken out without touching the rest', () => {
  expect(togglePhrase('Bled a lot', 'Bled')).toBe('Bled a lot\nBled');
  expect(togglePhrase('Bled a lot\nBled', 'Bled')).toBe('Bled a lot');
});
