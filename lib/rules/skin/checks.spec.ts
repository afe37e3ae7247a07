import { describe, expect, test } from 'vitest';

import { ago, daysAgo, isoAgo, logOf, NOW } from '@/test/support/logs';

import { deleteCheck, saveCheck } from './checks';
import { courseOf, groupMarks } from './markGroups';

const check = (mark, request) =>
  saveCheck(logOf([], { marks: [mark] }), { markId: 'm0', sizeMm: null, ...request }, NOW, NOW);

test.each([
  ['worse', -1, -14],
  ['same', -1, -14],
  ['better', -1, -1],
  ['worse', -30, -30],
  ['worse', null, null],
])('"%s" on a mark that ends %s days ago has it end %s days ago', (answer, end, expected) => {
  expect(ago(check(['rash', 'arm-left', 13, end], { answer }).skinMarks[0].avoidUntil)).toBe(expected);
});

test('deleting that check leaves the later end', () => {
  const log = check(['rash', 'arm-left', 13, -1], { answer: 'worse' });
  const [, worse] = courseOf(groupMarks(log.skinMarks)[0]);
  expect(deleteCheck(log, { markId: 'm0', check: worse }, NOW).skinMarks).toMatchObject([
    { checks: [], avoidUntil: isoAgo(-14) },
  ]);
});

describe('a check with a date', () => {
  test('counts from then, also for a mark that has run out since', () => {
    expect(check(['rash', 'arm-left', 15, 1], { answer: 'worse', at: daysAgo(2) }).skinMarks).toMatchObject([
      { checks: [{ at: isoAgo(2), change: 'worse' }], avoidUntil: isoAgo(-12) },
    ]);
  });

  test.each([
    [21, [], 'before the mark was noted'],
    [6, [{ at: isoAgo(5), change: 'same', sizeMm: null }], 'before the last one'],
    [-1, [], 'in the future'],
    [NaN, [], 'full date'],
  ])('%s days ago is refused', (days, checks, cause) => {
    expect(() =>
      check(['lump', 'arm-left', 20, null, { checks }], { answer: 'same', at: daysAgo(days) }),
    ).toThrow(cause);
  });
});
