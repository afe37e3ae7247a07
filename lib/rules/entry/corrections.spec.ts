import { describe, expect, test } from 'vitest';

import { zoneStates } from '@/lib/rules/sites/status';
import { ofZone } from '@/lib/rules/skin/availability';
import { add, edit, editOf, marksOf, spans } from '@/test/support/edits';
import { ago, daysAgo, entryAt, isoAgo, logOf, NOW, pump, sensor } from '@/test/support/logs';

import { deletePlacement } from './deleting';
import { editDevice } from './editDevice';
import { likelyEnd } from './entry';
import { outcomeOf, saveEntry, timeCorrection } from './saving';

const answering = (kinds, problems = [], placementId = 'p0') => ({
  answers: {
    placementId,
    problems,
    marks: kinds.map((kind) => ({ id: `${kind}-${placementId}`, kind })),
    wholeZone: false,
  },
});
const removed = (place, daysBack, kinds, now = NOW) => {
  const log = logOf([[pump, place, 10]], { only: ['arm-left', 'arm-right'] });
  return saveEntry(log, editOf(log, 'p0', { removedAt: daysAgo(daysBack) }, answering(kinds)), now, now);
};
const withCheck = (log, days) => ({
  ...log,
  skinMarks: log.skinMarks.map((mark) => ({
    ...mark,
    checks: [{ at: isoAgo(days), change: 'same', sizeMm: null }],
  })),
});

describe('a mark follows its removal', () => {
  test('with its length', () => {
    const log = edit(removed('arm-left', 7, ['rash']), 'p0', { removedAt: daysAgo(4) });
    expect(marksOf(log)).toEqual([['rash', 'arm-left', 4, -10, 'p0']]);
  });

  test('back from a clock that was a year ahead, so the card keeps off it', () => {
    const log = edit(removed('arm-right', -365, ['lump'], daysAgo(-365)), 'p0', { removedAt: daysAgo(7) });
    expect(marksOf(log)).toEqual([['lump', 'arm-right', 7, null, 'p0']]);
    expect(ofZone(zoneStates(log, pump, NOW), 'arm-right').status).toBe('disabled');
  });

  test('when the next entry trims it, or lets it run on', () => {
    const log = add(logOf([[pump, 'arm-right', 6]]), entryAt(3), answering(['bruise']));
    const moved = (days) => marksOf(edit(log, 'new', { placedAt: daysAgo(days) }, { mayTrim: true }));
    expect([moved(4), moved(2)]).toEqual([
      [['bruise', 'arm-right', 4, -10, 'p0']],
      [['bruise', 'arm-right', 2, -12, 'p0']],
    ]);
  });

  test('no further than its first check, and is untied if that is before the start', () => {
    const log = withCheck(removed('arm-left', 7, ['lump']), 5);
    expect(marksOf(edit(log, 'p0', { removedAt: daysAgo(1) }))).toEqual([
      ['lump', 'arm-left', 5, null, 'p0'],
    ]);
    expect(marksOf(edit(log, 'p0', { placedAt: daysAgo(3), removedAt: daysAgo(1) }))).toEqual([
      ['lump', 'arm-left', 7, null, undefined],
    ]);
  });
});

test('two sets in one zone each leave a lump of their own', () => {
  const first = add(logOf([[pump, 'arm-left', 9]]), entryAt(6), answering(['lump']));
  const log = add(first, entryAt(3, { id: 'last', place: 'chest-left' }), answering(['lump'], [], 'new'));
  expect(marksOf(edit(log, 'new', { zoneId: 'arm-right' }))).toEqual([
    ['lump', 'arm-right', 3, null, 'new'],
    ['lump', 'arm-left', 6, null, 'p0'],
  ]);
});

describe('a lump on one spot', () => {
  const log = removed('arm-left/upper', 7, ['lump']);

  test('moves to the corrected spot', () => {
    expect(marksOf(edit(log, 'p0', { zoneId: 'arm-right', spot: 'lower' }))).toEqual([
      ['lump', 'arm-right/lower', 7, null, 'p0'],
    ]);
  });

  test('takes a whole zone only when that is asked for', () => {
    const patch = { zoneId: 'chest-left', spot: null };
    expect(() => edit(log, 'p0', patch)).toThrow('Choose a spot');
    expect(marksOf(edit(log, 'p0', patch, { mayWiden: true }))).toEqual([
      ['lump', 'chest-left', 7, null, 'p0'],
    ]);
  });
});

test('a mark on a whole zone is never narrowed', () => {
  expect(marksOf(edit(removed('arm-left', 7, ['lump']), 'p0', { spot: 'upper' }))).toEqual([
    ['lump', 'arm-left', 7, null, 'p0'],
  ]);
});

describe('putting a placement back on', () => {
  const log = add(logOf([[pump, 'arm-right', 2]]), entryAt(0), answering(['lump'], ['fellOff']));
  const ways = {
    'deleting the next': (from, choices) =>
      deletePlacement(from, { ...editOf(from, 'new'), runOn: true, ...choices }, NOW),
    'giving the next another device': (from, choices) =>
      edit(from, 'new', { deviceTypeId: sensor.id }, choices),
    'Still on': (from, choices) =>
      edit(deletePlacement(from, editOf(from, 'new'), NOW), 'p0', { removedAt: null }, choices),
  };
  const left = ({ placements: [{ removedAt, problems }], skinMarks }) => [
    removedAt,
    problems,
    skinMarks.map(({ placementId }) => placementId),
  ];

  test.each(Object.keys(ways))('by %s takes back its answers, but for those kept or checked', (way) => {
    expect(left(ways[way](log))).toEqual([null, [], []]);
    expect(left(ways[way](log, { keepAnswers: true }))).toEqual([null, ['fellOff'], [undefined]]);
    expect(left(ways[way](withCheck(log, 0)))).toEqual([null, [], [undefined]]);
  });
});

test('a bruise answered about an estimated end is avoided for 14 days from now', () => {
  const log = logOf([[pump, 'arm-left', 20]]);
  const estimated = edit(log, 'p0', likelyEnd(log.placements[0], NOW), answering(['bruise']));
  expect([spans(estimated), marksOf(estimated)]).toEqual([
    [['p0', 20, 17, '~']],
    [['bruise', 'arm-left', 0, -14, 'p0']],
  ]);
  expect(marksOf(edit(estimated, 'p0', { placedAt: daysAgo(19) }))).toEqual(marksOf(estimated));
});

test('an old entry gains and loses marks, and one that was checked is only untied', () => {
  const log = edit(logOf([[pump, 'arm-left/upper', 9, 6]]), 'p0', {}, answering(['rash']));
  expect(marksOf(log)).toEqual([['rash', 'arm-left/upper', 6, -8, 'p0']]);
  expect(marksOf(edit(log, 'p0', {}, { dropMarks: ['rash'] }))).toEqual([]);
  expect(marksOf(edit(withCheck(log, 1), 'p0', {}, { dropMarks: ['rash'] }))).toEqual([
    ['rash', 'arm-left/upper', 6, -8, undefined],
  ]);
});

describe('an estimated end', () => {
  const worn = logOf([[sensor, 'arm-right', 19]]);
  const whenDue = edit(worn, 'p0', likelyEnd(worn.placements[0], NOW));
  const next = (days) => add(whenDue, entryAt(days, { deviceTypeId: sensor.id }));
  const rewear = (log, wearDays) =>
    editDevice(log, { id: sensor.id, patch: { wearDays }, correctEarlier: true }, NOW);

  test('stays when the next is logged later, and is cut short unasked by an earlier one', () => {
    expect([spans(next(0))[0], spans(next(12))[0]]).toEqual([
      ['p0', 19, 9, '~'],
      ['p0', 19, 12],
    ]);
  });

  test('follows a corrected wear, up to the next start or now, and back', () => {
    expect(spans(rewear(next(2), 14))[0]).toEqual(['p0', 19, 5, '~']);
    expect(spans(rewear(next(2), 30))[0]).toEqual(['p0', 19, 2, '~']);
    expect(spans(rewear(whenDue, 30))[0]).toEqual(['p0', 19, 0, '~']);
    expect(spans(rewear(rewear(next(2), 30), 10))[0]).toEqual(['p0', 19, 9, '~']);
  });
});

describe('the plan', () => {
  const raised = (zones) => ({
    ...logOf([
      [pump, 'arm-left', 60, 57],
      [pump, 'chest-left', 1],
    ]),
    zoneSettings: logOf([], { zones }).zoneSettings,
    deviceTypes: [{ ...pump, wearDays: 2, restDays: 30 }, sensor],
  });
  const planOf = ({ placements }, id) =>
    placements.filter((each) => each.id === id).flatMap(({ wearDays, restDays }) => [wearDays, restDays]);

  test('stays when a zone is corrected and put back', () => {
    const log = edit(edit(raised(), 'p0', { zoneId: 'arm-right' }), 'p0', { zoneId: 'arm-left' });
    expect(planOf(log, 'p0')).toEqual([3, 14]);
  });

  test.each([
    ['arm-right', 9],
    ['arm-left', 30],
  ])("takes today's rest where %s has its own", (zoneId, restDays) => {
    const log = edit(raised({ [zoneId]: { restDaysOverride: 9 } }), 'p0', { zoneId: 'arm-right' });
    expect(planOf(log, 'p0')).toEqual([3, restDays]);
  });

  test("of a back-dated entry is its nearest neighbour's, and that of the latest is today's", () => {
    expect(planOf(add(raised(), entryAt(50)), 'new')).toEqual([3, 14]);
    expect(planOf(add(raised({ 'arm-left': { restDaysOverride: 9 } }), entryAt(50)), 'new')).toEqual([3, 9]);
    expect(planOf(add(raised(), entryAt(0)), 'new')).toEqual([2, 30]);
    expect(planOf(edit(raised(), 'p0', { deviceTypeId: sensor.id }), 'p0')).toEqual([10, 14]);
  });
});

test.each([
  [13 / 24, true],
  [1.5, true],
  [1.51, false],
])('a second entry in the same zone, %d days before, is offered as a correction: %s', (days, offered) => {
  const log = logOf([[pump, 'arm-left', 0]]);
  expect(timeCorrection(outcomeOf(log, { entry: entryAt(days) }, NOW, NOW), '') !== undefined).toBe(offered);
});

describe('the time at which it was still on', () => {
  const late = logOf([[pump, 'arm-right', 6]]);
  const stillOn = ({ placements: [{ stillOnAt }] }) => ago(stillOnAt);

  test('is set by "Yes" in Quick Log, and not by logging without an answer', () => {
    expect([add(late, entryAt(0.5), { wasStillOn: true }), add(late, entryAt(0.5))].map(stillOn)).toEqual([
      0.5,
      null,
    ]);
  });

  test('is set by a removal that the user picks', () => {
    const picks = [true, false].map((removalPicked) =>
      edit(late, 'p0', { removedAt: daysAgo(1) }, { removalPicked }),
    );
    expect(picks.map(stillOn)).toEqual([1, null]);
  });

  test('moves to an earlier end, and goes with a later start', () => {
    const confirmed = add(late, entryAt(1), { wasStillOn: true });
    expect(stillOn(edit(confirmed, 'new', { placedAt: daysAgo(2) }, { mayTrim: true }))).toBe(2);
    const open = logOf([[pump, 'arm-right', 6, null, { stillOnAt: isoAgo(1) }]]);
    expect(stillOn(edit(open, 'p0', { placedAt: daysAgo(0.5) }))).toBe(null);
  });
});
