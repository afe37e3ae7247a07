import { describe, expect, test } from 'vitest';

import { simulateLog } from '@/bench/simulate';
import { daysAgo, entryAt, logOf, NOW, pump, sensor } from '@/test/support/logs';

import { deletePlacement, entryErrors, entryOf, likelyRemoval, reopenCandidate, saveEntry } from './logging';
import { DAY, MINUTE } from './time';

const ago = (iso) => iso && (NOW - Date.parse(iso)) / DAY;
const spans = (placements) =>
  placements.map(({ id, placedAt, removedAt }) => [id, ago(placedAt), ago(removedAt)]);

describe('a new entry', () => {
  test('closes the open placement of its own type alone', () => {
    const log = logOf([
      [sensor, 'arm-right', 5],
      [pump, 'chest-left', 3],
    ]);
    expect(spans(saveEntry(log, entryAt(0), NOW, false))).toEqual([
      ['p0', 5, null],
      ['p1', 3, 0],
      ['new', 0, null],
    ]);
  });

  test('between two others trims the earlier only with consent, and leaves the later alone', () => {
    const log = logOf([
      [pump, 'chest-left', 7],
      [pump, 'chest-right', 1],
    ]);
    expect(() => saveEntry(log, entryAt(4), NOW, false)).toThrow('overlaps');
    expect(spans(saveEntry(log, entryAt(4), NOW, true))).toEqual([
      ['p0', 7, 4],
      ['new', 4, 1],
      ['p1', 1, null],
    ]);
  });

  test('that touches the one before does not overlap it', () => {
    const log = logOf([[pump, 'chest-left', 7, 4]]);
    expect(spans(saveEntry(log, entryAt(4), NOW, false))).toEqual([
      ['p0', 7, 4],
      ['new', 4, null],
    ]);
  });

  test('at the very instant of the open one replaces it, whatever their ids', () => {
    const log = logOf([[pump, 'chest-left', 0]]);
    expect(spans(saveEntry(log, entryAt(0, { id: 'a' }), NOW, false))).toEqual([
      ['p0', 0, 0],
      ['a', 0, null],
    ]);
  });

  test('is refused past 20,000 placements, so that every backup can be restored', () => {
    const log = simulateLog({ count: 20_000, seed: 1, now: NOW });
    expect(() => saveEntry(log, entryAt(0, { deviceTypeId: log.deviceTypes[0].id }), NOW, false)).toThrow(
      'full',
    );
    expect(saveEntry(log, entryOf(log.placements[0]), NOW, false)).toHaveLength(20_000);
  });
});

describe('an edit', () => {
  const log = logOf([
    [pump, 'chest-left', 9],
    [pump, 'chest-right', 6],
    [pump, 'arm-left', 3],
  ]);
  const middle = entryOf(log.placements[1]);

  test('that overlaps on both sides trims the earlier of each pair, with consent', () => {
    const entry = { ...middle, placedAt: daysAgo(7), removedAt: null };
    expect(() => saveEntry(log, entry, NOW, false)).toThrow('overlaps');
    expect(spans(saveEntry(log, entry, NOW, true))).toEqual([
      ['p0', 9, 7],
      ['p1', 7, 3],
      ['p2', 3, null],
    ]);
  });

  test('keeps createdAt and moves updatedAt', () => {
    const [, saved] = saveEntry(log, { ...middle, note: ' sore \n' }, NOW + MINUTE, false);
    expect(saved).toEqual({ ...log.placements[1], note: 'sore', updatedAt: '2027-01-06T17:01:00.000Z' });
  });
});

test.each([
  [{ placedAt: NOW + 5 * MINUTE }, {}],
  [{ placedAt: NOW + 5 * MINUTE + 1 }, { placedAt: 'This time is more than 5 minutes in the future' }],
  [{ removedAt: NOW + 6 * MINUTE }, { removedAt: 'This time is more than 5 minutes in the future' }],
  [{ removedAt: NOW }, {}],
  [{ removedAt: NOW - 1 }, { removedAt: "Removal can't be earlier than placement" }],
  [{ placedAt: NaN }, { placedAt: 'Enter a full date and time' }],
  [{ note: '😀'.repeat(500) }, {}],
  [{ note: 'x'.repeat(501) }, { note: 'Note must be text of at most 500 characters' }],
])('validation %#', (fields, errors) => {
  expect(entryErrors(entryAt(0, fields), NOW)).toEqual(errors);
});

test('deleting an open placement can reopen the one that it ended, and no other', () => {
  const { placements } = logOf([
    [pump, 'chest-left', 6],
    [pump, 'arm-left', 3],
  ]);
  expect(spans(deletePlacement(placements, 'p1', true, NOW))).toEqual([['p0', 6, null]]);
  expect(spans(deletePlacement(placements, 'p1', false, NOW))).toEqual([['p0', 6, 3]]);
  const apart = logOf([
    [pump, 'chest-left', 6, 4],
    [pump, 'arm-left', 3],
  ]).placements;
  expect(reopenCandidate(apart, apart[1])).toBeUndefined();
});

test.each([
  [5, 2],
  [1, 0],
  [-2, -2],
])('a pump set placed %i days ago most likely came off %i days ago', (placed, removed) => {
  expect(likelyRemoval(logOf([[pump, 'arm-left', placed]]).placements[0], pump, NOW)).toBe(daysAgo(removed));
});
