import { expect, test } from 'vitest';

import { daysAgo, isoAgo, newYork, NOW, TODAY } from '@/test/support/logs';

import { sameTimeOn } from './calendar';
import { clockLooksWrong, MINUTE, toIso } from './instants';
import { rangeChoice, rangeErrors, upToToday, visitDays, withPdfMade } from './ranges';

test.each([
  [{ from: 5, to: 5 }, {}],
  [{ from: 10, to: 99 }, {}],
  [{ from: NaN, to: 5 }, { from: 'Enter a full start date' }],
  [{ from: 5, to: NaN }, { to: 'Enter a full end date' }],
  [{ from: 6, to: 5 }, { from: "The start can't be after the end" }],
  [{ from: 11, to: 12 }, { from: "The start can't be after today" }],
])('on day 10, %j has the errors %j', (range, errors) => {
  expect(rangeErrors(range, 10)).toEqual(errors);
});

test('an end after today means today', () => {
  expect([upToToday({ from: 1, to: 99 }, 10), upToToday({ from: 1, to: 5 }, 10)]).toEqual([
    { from: 1, to: 10 },
    { from: 1, to: 5 },
  ]);
});

test.each([
  [[], undefined],
  [[6, 0], undefined],
  [[100, 7, 2], 7],
  [[30, 100], 30],
])('with PDFs made %j days ago, "Since" starts %j days ago', (made, since) => {
  expect(visitDays(made.map(isoAgo), TODAY, newYork)[0]).toBe(since && TODAY - since);
});

test('the last five days that are a week old are remembered with all newer ones, once each', () => {
  expect(withPdfMade([500, 400, 300, 200, 100, 7, 6, 3, 0.1].map(isoAgo), NOW, newYork)).toEqual(
    [400, 300, 200, 100, 7, 6, 3, 0].map(isoAgo),
  );
  expect(withPdfMade([3].map(isoAgo), NOW, newYork)).toEqual([3, 0].map(isoAgo));
});

test("a trial print ten days before a visit does not cost the last visit's date", () => {
  const made = [100, 10, 0].reduce((times, days) => withPdfMade(times, daysAgo(days), newYork), []);
  expect(visitDays(made, TODAY, newYork)).toEqual([TODAY - 10, TODAY - 100]);
});

test.each([
  ['30', undefined, undefined, '30', [71, 100]],
  ['since', undefined, 40, 'since', [40, 100]],
  ['custom', { from: 1, to: 2 }, 40, 'custom', [1, 2]],
  ['since', undefined, undefined, '90', [11, 100]],
  ['custom', undefined, undefined, '90', [11, 100]],
])('the preset %s with %j and %j', (chosen, custom, lastVisit, preset, [from, to]) => {
  expect(rangeChoice(chosen, custom, lastVisit, 100)).toEqual({ preset, dates: { from, to } });
});

test.each([
  ['2026-03-09T04:30Z', '2026-03-08T05:30:00.000Z'],
  ['2026-11-02T04:30Z', '2026-11-01T03:30:00.000Z'],
])(
  '"Yesterday" at %s, after a clock change in New York, is the same time on the day before',
  (now, expected) => {
    expect(toIso(sameTimeOn(newYork.dayOf(Date.parse(now)) - 1, Date.parse(now), newYork))).toBe(expected);
  },
);

test('the clock is asked about when it is more than 15 minutes behind', () => {
  expect([15 * MINUTE, 15 * MINUTE + 1].map((behind) => clockLooksWrong(NOW, NOW + behind))).toEqual([
    false,
    true,
  ]);
});
