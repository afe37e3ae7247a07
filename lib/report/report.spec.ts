import { expect, test } from 'vitest';

import { daysEndingOn } from '@/lib/rules/time/calendar';
import { summarize } from '@/lib/rules/stats/summary';
import { DAY } from '@/lib/rules/time/instants';
import { caseLog, locale, logOf, newYork, NOW, pump, TODAY } from '@/test/support/logs';

import { reportHtml } from './document';
import { findings } from './findings';
import { buildReport, reportOptionsFrom } from './report';

function reportOf(log, options = {}, days = 90) {
  const summary = summarize(log, daysEndingOn(TODAY, days), newYork);
  return buildReport(log, summary, { name: '', notes: true, paper: 'a4', ...options }, locale, NOW);
}

const textOf = (markup) => markup.replace(/<style>[^]*<\/style>|<[^>]+>/g, '');
const factsOf = (log) => findings(reportOf(log)).map(({ markup }) => textOf(markup));

test('the facts for a pump and a sensor', () => {
  expect(factsOf(caseLog('two-devices'))).toEqual([
    'Abdomen lower-left is overused: 9 of 11 not rested, avg. rest 5 d.',
    'Abdomen upper-left is overused: 5 of 7 not rested, avg. rest 9 d.',
    'Back of right arm is overused: 2 of 4 not rested, avg. rest 17 d.',
    '17 placements went into a zone that had not finished resting, 15 of them on the abdomen.',
    'Turned off: upper chest (both).',
  ]);
});

test('gaps are named, longest first', () => {
  expect(factsOf(caseLog('overdue-and-shared')).at(-1)).toBe(
    'Gaps in the log: one Sensor on for 50 d from 17 Nov; one Pump set on for 22 d from 25 Nov; and 1 more.',
  );
});

test('a fact that is not true is left out', () => {
  expect(factsOf(caseLog('four-even')).map((fact) => fact.split(':')[0])).toEqual(['Turned off']);
});

test('median wear is over closed placements', () => {
  const log = logOf([
    [pump, 'arm-left', 20, 19],
    [pump, 'arm-left', 19, 15],
    [pump, 'arm-left', 15],
  ]);
  expect(reportOf(log).devices.map(({ medianWear }) => medianWear)).toEqual([2.5 * DAY, null]);
});

test("users' text stays text, and the page needs nothing from outside", () => {
  const attack = `<img src=x>"'&`;
  const log = logOf([[pump, 'arm-left', 40, 1, attack]], { devices: [{ ...pump, name: attack }] });
  const page = reportHtml(reportOf(log, { name: attack }), 'stylesheet');
  expect(page).toContain('&lt;img src=x&gt;&quot;&#39;&amp;');
  expect(page).not.toMatch(/<img|<script|<link|url\(|https?:/);
});

test('with notes off, no trace of them is left', () => {
  const log = caseLog('two-devices');
  expect(textOf(reportHtml(reportOf(log), 'stylesheet'))).toMatch(/itchy under the tape/);
  expect(textOf(reportHtml(reportOf(log, { notes: false }), 'stylesheet'))).not.toMatch(
    /itchy|sore|lump|note/i,
  );
});

test('a year is shown where the range leaves it in doubt', () => {
  const log = logOf();
  expect(reportOf(log).dayOf(NOW - 20 * DAY)).toBe('17 Dec');
  expect(reportOf(log).dayOf(NOW - 100 * DAY)).toBe('28 Sep 2026');
  expect(reportOf(log, {}, 365).dayOf(NOW - 20 * DAY)).toBe('17 Dec 2026');
});

test.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['GB', 'a4'],
  [null, 'a4'],
])('the options in %s start with no name, with notes, on %s', (region, paper) => {
  expect(reportOptionsFrom(logOf().prefs, region)).toEqual({ name: '', notes: true, paper });
});
