import { describe, expect, test } from 'vitest';

import { deletePlacement } from '@/lib/rules/entry/deleting';
import { edit as editEntry, marksOf } from '@/test/support/edits';
import { ago, isoAgo, logOf, NOW, pump } from '@/test/support/logs';

import { answersFor, deleteCheck, saveCheck } from './checks';
import { listHolds } from './holdList';
import { lumpsToCheck } from './lumps';
import { saveMark, startingLength } from './markEdits';
import { courseOf, groupMarks } from './markGroups';
import { markEnd } from './marks';

const withMarks = (...marks) => logOf([], { marks });
const checkAt = (days, change = 'same') => ({ at: isoAgo(days), change, sizeMm: null });
const spans = (marks) => marks.map(({ kind, notedAt, avoidUntil }) => [kind, ago(notedAt), ago(avoidUntil)]);

describe('editing a mark', () => {
  /** As the sheet does it. */
  function edit(mark, patch, chosenDays) {
    const log = withMarks(mark);
    const [original] = log.skinMarks;
    const details = { ...original, ...patch };
    const days = chosenDays === undefined ? startingLength(details.kind, original, NOW) : chosenDays;
    const length = days === undefined ? undefined : { days, renewalId: 'renewal' };
    return saveMark(log, { details, original, length }, NOW, NOW).skinMarks;
  }
  const tied = ['rash', 'arm-left/upper', 5, -9, { placementId: 'p0' }];

  test.each([
    [{ note: 'itchy' }, 'p0'],
    [{ kind: 'lump' }, 'p0'],
    [{ spot: null }, 'p0'],
    [{ spot: 'lower' }, undefined],
    [{ zoneId: 'arm-right' }, undefined],
    [{ notedAt: isoAgo(6) }, undefined],
  ])('after %j it is tied to %s', (patch, placementId) => {
    expect(edit(tied, patch)[0].placementId).toBe(placementId);
  });

  test.each([
    ['a new date takes the length with it', tied, { notedAt: isoAgo(8) }, undefined, [['rash', 8, -6]]],
    ['a rash made a lump lasts until it has gone', tied, { kind: 'lump' }, undefined, [['lump', 5, null]]],
    ['a length just chosen is kept', tied, { kind: 'lump' }, 7, [['lump', 5, -7]]],
    [
      'an old lump made a rash is not born expired',
      ['lump', 'arm-left', 60],
      { kind: 'rash' },
      undefined,
      [['rash', 60, -14]],
    ],
    [
      'extending what has ended starts a new one',
      ['rash', 'arm-left', 20, 6],
      {},
      7,
      [
        ['rash', 20, 6],
        ['rash', 0, -7],
      ],
    ],
    [
      'an ended rash made a lump is kept off from now',
      ['rash', 'arm-left', 20, 6],
      { kind: 'lump' },
      undefined,
      [
        ['rash', 20, 6],
        ['lump', 0, null],
      ],
    ],
    [
      'an ended rash made a bruise stays ended',
      ['rash', 'arm-left', 20, 6],
      { kind: 'bruise' },
      undefined,
      [['bruise', 20, 6]],
    ],
    [
      'one found gone stays gone',
      ['rash', 'arm-left', 5, -9, { checks: [checkAt(1, 'gone')] }],
      { kind: 'lump' },
      undefined,
      [['lump', 5, -9]],
    ],
    [
      'one from the future is brought back',
      ['rash', 'arm-left', -365, -379],
      { notedAt: isoAgo(0) },
      undefined,
      [['rash', 0, -14]],
    ],
  ])('%s', (_, mark, patch, days, expected) => {
    expect(spans(edit(mark, patch, days))).toEqual(expected);
  });

  test.each([
    [{ notedAt: isoAgo(-6 / 1440) }, 'in the future'],
    [{ notedAt: isoAgo(1) }, 'after its first check'],
    [{ sizeMm: 201 }, 'Width must be a whole number from 1 to 200'],
  ])('%j is refused', (patch, reason) => {
    expect(() => edit(['lump', 'arm-left', 5, null, { checks: [checkAt(2)] }], patch)).toThrow(reason);
  });
});

describe('checks', () => {
  const twice = withMarks(['lump', 'arm-left', 50], ['lump', 'arm-left', 35], ['lump', 'arm-right', 29]);
  const check = (log, answer, sizeMm = null) => ({
    ...log,
    ...saveCheck(log, { markId: 'm0', answer, sizeMm, renewalId: 'renewal' }, NOW, NOW),
  });
  const checksOf = ({ skinMarks }) => skinMarks.map(({ checks }) => checks);

  test('one of overlapping marks is stored on the latest, and settles the reminder', () => {
    const checked = check(twice, 'worse', 25);
    expect(checksOf(checked)).toEqual([[], [{ ...checkAt(0, 'worse'), sizeMm: 25 }], []]);
    expect([twice, checked].map(({ skinMarks }) => lumpsToCheck(skinMarks, NOW).length)).toEqual([1, 0]);
  });

  test('"gone" ends each and leaves their lengths, and deleting it brings each back', () => {
    const gone = check(twice, 'gone', 25);
    expect(checksOf(gone)).toEqual([[checkAt(0, 'gone')], [checkAt(0, 'gone')], []]);
    expect(spans(gone.skinMarks)).toEqual(spans(twice.skinMarks));
    const last = courseOf(groupMarks(gone.skinMarks)[0]).at(-1);
    expect(deleteCheck(gone, { markId: 'm1', check: last }, NOW).skinMarks).toEqual(twice.skinMarks);
  });

  test('a mark that has ended is found gone, or marked again from now', () => {
    const ended = withMarks(['lump', 'arm-left', 100, 10, { placementId: 'p0' }]);
    const [gone, again] = [check(ended, 'gone'), check(ended, 'stillThere', 12)];
    expect([ended, gone].map(({ skinMarks }) => answersFor(groupMarks(skinMarks)[0], NOW))).toEqual([
      ['gone', 'stillThere'],
      ['stillThere'],
    ]);
    expect(markEnd(gone.skinMarks[0])).toBe(isoAgo(10));
    expect(again.skinMarks).toEqual([
      ended.skinMarks[0],
      expect.objectContaining({ notedAt: isoAgo(0), avoidUntil: null, sizeMm: 12 }),
    ]);
    expect(again.skinMarks[1].placementId).toBeUndefined();
    expect(() => check(ended, 'better')).toThrow('has just ended');
    const asks = ({ skinMarks }) => listHolds(skinMarks, [], NOW).earlier[0].wantsCheck;
    expect([ended, gone, again].map(asks)).toEqual([true, false, false]);
  });

  test('the earliest "gone" ends a mark, in whatever order a file lists them', () => {
    const checks = [checkAt(1, 'gone'), checkAt(3, 'gone')];
    expect(markEnd(withMarks(['lump', 'arm-left', 5, null, { checks }]).skinMarks[0])).toBe(isoAgo(3));
  });

  test('a wrong width and a deleted mark are refused', () => {
    expect(() => check(twice, 'same', NaN)).toThrow('Width must be');
    expect(() => check(withMarks(), 'same')).toThrow('deleted elsewhere');
  });
});

test('an ended bruise that is made a lump stays, and the new lump has the width', () => {
  const log = withMarks(['bruise', 'arm-left', 30, 16]);
  const [original] = log.skinMarks;
  const details = { ...original, kind: 'lump', sizeMm: 25 };
  expect(
    saveMark(log, { details, original, length: { days: null, renewalId: 'new' } }, NOW, NOW).skinMarks,
  ).toMatchObject([original, { kind: 'lump', sizeMm: 25, notedAt: isoAgo(0), avoidUntil: null }]);
});

describe('a lump that an entry left', () => {
  const log = logOf(
    [
      [pump, 'arm-left', 6],
      [pump, 'chest-left', 3],
    ],
    { marks: [['lump', 'arm-left', 3, null, { placementId: 'p0', sizeMm: 20 }]] },
  );

  test('stays with it when narrowed to a spot, and keeps that spot through a correction', () => {
    const [original] = log.skinMarks;
    const narrowed = {
      ...log,
      ...saveMark(log, { details: { ...original, spot: 'upper' }, original }, NOW, NOW),
    };
    expect(marksOf(narrowed)).toEqual([['lump', 'arm-left/upper', 3, null, 'p0']]);
    expect(marksOf(editEntry(narrowed, 'p0', { zoneId: 'arm-right' }))).toEqual([
      ['lump', 'arm-right/upper', 3, null, 'p0'],
    ]);
  });

  test('is kept, once measured, when the entry goes back on', () => {
    const after = deletePlacement(log, { original: log.placements[1], runOn: true }, NOW);
    expect([after.placements[0].removedAt, after.skinMarks.map(({ sizeMm }) => sizeMm)]).toEqual([
      null,
      [20],
    ]);
  });
});
