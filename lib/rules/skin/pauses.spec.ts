import { expect, test } from 'vitest';

import { ago, isoAgo, logOf, newYork, NOW, pump } from '@/test/support/logs';

import { endPause, savePause } from './pauses';

const [A, B, C] = ['chest-left', 'chest-right', 'arm-left'];
const spans = ({ pauses }) => pauses.map(({ zoneIds, from, until }) => [zoneIds, ago(from), ago(until)]);

function change(pause, patch, placements = []) {
  const log = logOf(placements, { pauses: [[...pause, { createdAt: isoAgo(400) }]] });
  const [original] = log.pauses;
  return savePause(log, { ...original, id: 'new', original, calendar: newYork, ...patch }, NOW, NOW);
}

test.each([
  ['a new end changes the same pause', [[A, B], 10, -5], { until: isoAgo(-30) }, [[[A, B], 10, -30]]],
  [
    'an added zone is held from now',
    [[A], 10, -5],
    { zoneIds: [C, A] },
    [
      [[A], 10, -5],
      [[C], 0, -5],
    ],
  ],
  [
    'a dropped zone stays held until now',
    [[A, B], 10, -5],
    { zoneIds: [A] },
    [
      [[A, B], 10, 0],
      [[A], 0, -5],
    ],
  ],
  [
    'a slip is mended in place on the first day',
    [[A, B], 0.125, -5],
    { zoneIds: [A, C] },
    [[[A, C], 0.125, -5]],
  ],
  [
    'extending what has ended starts a new one',
    [[A], 10, 5],
    { until: null },
    [
      [[A], 10, 5],
      [[A], 0, null],
    ],
  ],
  ['one dated in the future starts now', [[A], -300, -330], { until: isoAgo(-30) }, [[[A], 0, -30]]],
])('%s', (_, pause, patch, expected) => {
  expect(spans(change(pause, patch))).toEqual(expected);
});

test("a zone added on the first day does not put that day's placement on paused skin", () => {
  expect(spans(change([[A], 0.25, -5], { zoneIds: [A, C] }, [[pump, C, 0.125]]))).toEqual([
    [[A], 0.25, -5],
    [[C], 0, -5],
  ]);
});

test.each([
  [{ zoneIds: [] }, 'Choose the zones'],
  [{ until: isoAgo(1) }, 'after today'],
  [{ note: 'x'.repeat(501) }, 'at most 500'],
])('a wrong pause is refused %#', (patch, reason) => {
  expect(() => change([[A], 10, -5], patch)).toThrow(reason);
});

test('ending a pause ends it now, and never lengthens one that has ended', () => {
  const log = logOf([], {
    pauses: [
      [[A], 10],
      [[B], 10, 5],
    ],
  });
  const ends = log.pauses.map((pause, index) =>
    ago({ ...log, ...endPause(log, pause, NOW, NOW) }.pauses[index].until),
  );
  expect(ends).toEqual([0, 5]);
});
