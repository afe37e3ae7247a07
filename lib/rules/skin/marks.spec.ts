import { expect, test } from 'vitest';

import { daysAgo, isoAgo, logOf, NOW } from '@/test/support/logs';

import { availabilityAt } from './availability';
import { hasEnded, notedAnew, withMark } from './marks';

const markOf = (...mark) => logOf([], { marks: [['bruise', 'arm-left', ...mark]] }).skinMarks[0];

test('a mark is in force from when it is noted up to, but not including, its end', () => {
  const instants = [daysAgo(5) - 1, daysAgo(5), daysAgo(2) - 1, daysAgo(2)];
  expect(
    instants.map(
      (at) =>
        availabilityAt({ ...logOf(), skinMarks: [markOf(5, 2)] }, at).flatMap(({ marks }) => marks).length,
    ),
  ).toEqual([0, 1, 1, 0]);
  expect(instants.map((at) => hasEnded(markOf(5, 2), at))).toEqual([false, false, false, true]);
});

test('a new date takes the length with it, and stops at the first check', () => {
  const checks = [1, 3].map((days) => ({ at: isoAgo(days), change: 'same', sizeMm: null }));
  expect(notedAnew(markOf(5, -9), isoAgo(8))).toMatchObject({ notedAt: isoAgo(8), avoidUntil: isoAgo(-6) });
  expect(notedAnew(markOf(5), isoAgo(2))).toMatchObject({ notedAt: isoAgo(2), avoidUntil: null });
  expect(notedAnew({ ...markOf(5, -9), checks }, isoAgo(0))).toMatchObject({
    notedAt: isoAgo(3),
    avoidUntil: isoAgo(-11),
  });
});

test('a change keeps when the mark was made', () => {
  const mark = markOf(5);
  expect(withMark([mark], { ...mark, note: ' hard ' }, NOW + 1000)).toEqual([
    { ...mark, note: 'hard', updatedAt: '2027-01-06T17:00:01.000Z' },
  ]);
});

test.each([
  [{ note: 'x'.repeat(501) }, 'Note must be text of at most 500'],
  [{ spot: 'upper-outer' }, 'not in this zone'],
  [{ avoidUntil: isoAgo(6) }, 'before it was noted'],
])('a wrong mark is refused %#', (patch, reason) => {
  expect(() => withMark([], { ...markOf(5), ...patch }, NOW)).toThrow(reason);
});

test('a new mark is created now, whatever others there are', () => {
  const first = markOf(5);
  const [, second] = withMark([first], { ...first, id: 'second' }, daysAgo(-1));
  expect(second).toMatchObject({ id: 'second', createdAt: isoAgo(-1) });
});
