import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { changeTimesOf, datedInFuture, problemsOffered } from '@/lib/rules/logbook/placements';
import { settingOf } from '@/lib/rules/logbook/zoneSettings';
import { MINUTE } from '@/lib/rules/time/instants';
import { add, edit, editOf, spans } from '@/test/support/edits';
import { ago, daysAgo, entryAt, isoAgo, logOf, NOW, pump, sensor } from '@/test/support/logs';

import { deletePlacement } from './deleting';
import { editDevice } from './editDevice';
import { entryErrors, likelyEnd } from './entry';
import { runOnOffer } from './runOn';
import { outcomeOf, saveEntry, timeCorrection } from './saving';

const sets = (...starts) => logOf(starts.map((start) => [pump, 'chest-left', ...[start].flat()]));

describe('a new entry', () => {
  test('closes the open placement of its own type alone', () => {
    const log = logOf([
      [sensor, 'arm-right', 5],
      [pump, 'chest-left', 3],
    ]);
    expect(spans(add(log, entryAt(0)))).toEqual([
      ['p0', 5, null],
      ['p1', 3, 0],
      ['new', 0, null],
    ]);
  });

  test('between two others trims the earlier only with consent, and leaves the later alone', () => {
    expect(() => add(sets(7, 1), entryAt(4))).toThrow('overlaps');
    expect(spans(add(sets(7, 1), entryAt(4), { mayTrim: true }))).toEqual([
      ['p0', 7, 4],
      ['new', 4, 1],
      ['p1', 1, null],
    ]);
  });

  test('that touches the one before does not overlap it', () => {
    expect(spans(add(sets([7, 4]), entryAt(4)))).toEqual([
      ['p0', 7, 4],
      ['new', 4, null],
    ]);
  });

  test('at the very instant of the open one replaces it, whatever their ids', () => {
    expect(spans(add(sets(0), entryAt(0, { id: 'a' })))).toEqual([
      ['p0', 0, 0],
      ['a', 0, null],
    ]);
  });

  test("stores today's plan, with its zone's own rest, and carries a field that it does not know", () => {
    const log = logOf([], { zones: { 'arm-left': { restDaysOverride: 9 } } });
    expect(add(log, entryAt(0, { later: 1 })).placements).toMatchObject([
      { wearDays: 3, restDays: 9, later: 1, createdAt: isoAgo(0) },
    ]);
  });

  test('adds an extra zone for its own kind, and turns no other zone on', () => {
    const added = add(logOf(), entryAt(0, { place: 'forearm-left' })).zoneSettings;
    expect(settingOf(added, 'forearm-left')).toMatchObject({ enabled: true, allowedKinds: ['infusion'] });
    const off = logOf([], { only: [] });
    expect(add(off, entryAt(0)).zoneSettings).toBe(off.zoneSettings);
    const onForearm = logOf([[pump, 'forearm-left', 1]]);
    expect(edit(onForearm, 'p0', { note: 'x' }).zoneSettings).toBe(onForearm.zoneSettings);
  });

  test.each([
    [{ place: 'arm-left/upper-outer' }, 'That spot is not in this zone'],
    [{ deviceTypeId: 'gone' }, 'That device was deleted'],
    [{ placedAt: NaN }, 'Enter a full date and time'],
  ])('with %j is refused', (fields, reason) => {
    expect(() => add(logOf(), entryAt(0, fields))).toThrow(reason);
  });
});

describe('an end that the app fills in', () => {
  test.each([
    [21, ['new', 21, 18, '~']],
    [6.5, ['new', 6.5, 3.5, '~']],
    [6, ['new', 6, 0]],
  ])("for a set dated %d days before today's is %j", (days, span) => {
    expect(spans(add(sets(0), entryAt(days)))[0]).toEqual(span);
  });

  test('can be set by the user, up to the next start', () => {
    expect(spans(add(sets(1), entryAt(21, { removedAt: daysAgo(1) })))[0]).toEqual(['new', 21, 1]);
    expect(() => add(sets(1), entryAt(21, { removedAt: NOW }))).toThrow('overlaps');
  });

  test('asks nothing when old entries are added in any order', () => {
    const starts = fc.shuffledSubarray([34, 30.5, 27.75, 24, 20], { minLength: 5 });
    fc.assert(
      fc.property(starts, (order) => {
        const log = order.reduce((so, days) => add(so, entryAt(days, { id: `d${days * 100}` })), sets(0));
        const all = spans(log);
        all
          .slice(0, -1)
          .forEach(([, start, end, estimated], index) =>
            expect(end).toBe(estimated ? start - 3 : all[index + 1][1]),
          );
      }),
      { seed: 3, numRuns: 60 },
    );
  });

  test('is the new start for an open placement, however long it has been on', () => {
    const inDoubt = (log) => outcomeOf(log, { entry: entryAt(0) }, NOW, NOW).handover.inDoubt;
    expect([inDoubt(sets(4)), inDoubt(sets(4.01))]).toEqual([false, true]);
    expect(spans(add(sets(21), entryAt(0)))[0]).toEqual(['p0', 21, 0]);
  });

  test('follows a corrected start or device, and stands through any other edit', () => {
    const log = add(sets(0), entryAt(21));
    expect(spans(edit(log, 'new', { placedAt: daysAgo(10) }))[0]).toEqual(['new', 10, 7, '~']);
    expect(spans(edit(log, 'new', { deviceTypeId: sensor.id }))[0]).toEqual(['new', 21, 11, '~']);
    const corrected = editDevice(log, { id: pump.id, patch: { wearDays: 5 }, correctEarlier: true }, NOW);
    expect(spans(edit(corrected, 'new', { note: 'x' }))[0]).toEqual(['new', 21, 16, '~']);
  });

  test('is cut short, and never moved later, by an edit of the entry after it', () => {
    const log = add(sets(0), entryAt(21));
    expect(spans(edit(log, 'p0', { placedAt: daysAgo(19) }))[0]).toEqual(['new', 21, 19]);
    expect(spans(edit(log, 'p0', { placedAt: daysAgo(17) }))[0]).toEqual(['new', 21, 18, '~']);
  });

  test.each([
    [5, { removedAt: daysAgo(2), endEstimated: true }],
    [3, { removedAt: NOW, endEstimated: false }],
    [-2, { removedAt: daysAgo(-2), endEstimated: false }],
  ])('for a set placed %i days ago is most likely %j', (placed, end) => {
    expect(likelyEnd(sets(placed).placements[0], NOW)).toEqual(end);
  });
});

describe('an edit', () => {
  const log = sets(9, 6, 3);

  test('that overlaps on both sides trims the earlier of each pair, with consent', () => {
    const patch = { placedAt: daysAgo(7), removedAt: null };
    expect(() => edit(log, 'p1', { removedAt: null })).toThrow('overlaps');
    expect(spans(edit(log, 'p1', patch, { mayTrim: true }))).toEqual([
      ['p0', 9, 7],
      ['p1', 7, 3],
      ['p2', 3, null],
    ]);
  });

  test('never takes an end that the user gave for a forgotten one', () => {
    expect(spans(edit(sets([20, 17], 3), 'p0', { removedAt: NOW }, { mayTrim: true }))[0]).toEqual([
      'p0',
      20,
      3,
    ]);
  });

  test('keeps createdAt and moves updatedAt', () => {
    const [, saved] = saveEntry(
      log,
      editOf(log, 'p1', { note: ' sore \n' }),
      NOW + MINUTE,
      NOW + MINUTE,
    ).placements;
    expect(saved).toEqual({ ...log.placements[1], note: 'sore', updatedAt: '2027-01-06T17:01:00.000Z' });
  });

  test('from a form that is out of date is refused', () => {
    const stale = editOf(log, 'p1', { note: 'mine' });
    const changed = saveEntry(log, editOf(log, 'p1', { note: 'theirs' }), NOW + 1, NOW + 1);
    expect(() => saveEntry(changed, stale, NOW, NOW)).toThrow('changed elsewhere');
    expect(() => deletePlacement(changed, stale, NOW)).toThrow('changed elsewhere');
    expect(() => saveEntry(deletePlacement(log, stale, NOW), stale, NOW, NOW)).toThrow('deleted elsewhere');
  });

  test('puts no archived device on, and leaves one that is on alone', () => {
    const archived = (placements) => logOf(placements, { devices: [{ ...pump, archived: true }, sensor] });
    expect(() => edit(archived([[pump, 'arm-left', 5, 2]]), 'p0', { removedAt: null })).toThrow(
      'Pump set is archived',
    );
    expect(() => edit(archived([[sensor, 'arm-left', 5]]), 'p0', { deviceTypeId: pump.id })).toThrow(
      'is archived',
    );
    expect(() => add(archived([]), entryAt(0))).toThrow('is archived');
    expect(edit(archived([[pump, 'arm-left', 5]]), 'p0', { note: 'x' }).placements[0].note).toBe('x');
    expect(edit(archived([[pump, 'arm-left', 5, 2]]), 'p0', { note: 'x' }).placements[0].note).toBe('x');
  });
});

describe('the placement before a corrected one', () => {
  const remove = (log, id, choices) => deletePlacement(log, { ...editOf(log, id), ...choices }, NOW);

  test('is on again when a sensor logged as a set gets its device', () => {
    expect(spans(edit(sets(2, 0), 'p1', { deviceTypeId: sensor.id }))).toEqual([
      ['p0', 2, null],
      ['p1', 0, null],
    ]);
  });

  test('runs on to a start moved 12 hours later, unless that is declined', () => {
    const later = { placedAt: daysAgo(1.5) };
    expect(spans(edit(sets(5, 2), 'p1', later))[0]).toEqual(['p0', 5, 1.5]);
    expect(spans(edit(sets(5, 2), 'p1', later, { runOn: false }))[0]).toEqual(['p0', 5, 2]);
  });

  test('stops at any other entry that comes first', () => {
    const log = sets([12, 10], [10, 9], [8, 6]);
    expect(spans(edit(log, 'p1', { placedAt: daysAgo(2), removedAt: null }))).toEqual([
      ['p0', 12, 8],
      ['p2', 8, 6],
      ['p1', 2, null],
    ]);
  });

  test('takes the end of one that is deleted, estimated if that was', () => {
    expect(spans(remove(sets(6, 3), 'p1', { runOn: true }))).toEqual([['p0', 6, null]]);
    expect(spans(remove(sets(6, 3), 'p1'))).toEqual([['p0', 6, 3]]);
    const estimated = [22, 21].reduceRight((so, days) => add(so, entryAt(days, { id: `d${days}` })), sets(0));
    expect(spans(remove(estimated, 'd21', { runOn: true }))[0]).toEqual(['d22', 22, 18, '~']);
  });

  test.each([
    ['on for twice its wear', sets(6, 3), 'p1', true],
    ['on for longer', sets(6.5, 3), 'p1', false],
    ['ending at twice its wear', sets(16, 13, 10), 'p1', true],
    ['ending later', sets(16, 13, 9), 'p1', false],
    ['not touching it', sets([6, 4], 3), 'p1', undefined],
    ['absent', sets(3), 'p0', undefined],
    ['gaining nothing', sets(6, 3, 3), 'p1', undefined],
    ['archived', { ...sets(6, 3), deviceTypes: [{ ...pump, archived: true }] }, 'p1', undefined],
    [
      'archived, and staying off',
      { ...sets(6, [3, 1]), deviceTypes: [{ ...pump, archived: true }] },
      'p1',
      true,
    ],
    [
      'of another device',
      logOf([
        [sensor, 'arm-left', 5, 3],
        [pump, 'chest-left', 3],
      ]),
      'p1',
      undefined,
    ],
  ])('%s: the offer starts as %4$s', (_, log, id, likely) => {
    expect(runOnOffer(log, editOf(log, id).original, undefined, NOW)?.likely).toBe(likely);
  });

  test('is left as it is where the offer starts off, or the entry moves earlier', () => {
    expect(spans(edit(sets(9, 6), 'p1', { deviceTypeId: sensor.id }))[0]).toEqual(['p0', 9, 6]);
    expect(
      outcomeOf(sets(9, 6), editOf(sets(9, 6), 'p1', { placedAt: daysAgo(7) }), NOW, NOW).runOn,
    ).toBeUndefined();
  });
});

describe('a second entry for one set', () => {
  const log = logOf([
    [pump, 'chest-left', 3],
    [pump, 'arm-left/upper', 0, null, 'first'],
  ]);
  const offer = (entry, note = '') => timeCorrection(outcomeOf(log, { entry }, NOW, NOW), note);

  test('corrects the time of the first, and keeps both notes and the spot', () => {
    const corrected = saveEntry(log, { ...offer(entryAt(0.5), ' second '), mayTrim: true }, NOW, NOW);
    expect(spans(corrected)).toEqual([
      ['p0', 3, 0.5],
      ['p1', 0.5, null],
    ]);
    expect(corrected.placements[1]).toMatchObject({ note: 'first\nsecond', spot: 'upper' });
    expect(offer(entryAt(0.5, { place: 'arm-left/lower' })).entry).toMatchObject({
      note: 'first',
      spot: 'lower',
    });
  });

  test('is not suspected further back, in another zone or with nothing after it', () => {
    expect([
      offer(entryAt(1.51)),
      offer(entryAt(0.1, { place: 'arm-right' })),
      offer(entryAt(-0.001)),
    ]).toEqual([undefined, undefined, undefined]);
  });
});

describe('answers about the old site', () => {
  const answers = {
    placementId: 'p0',
    problems: ['blocked'],
    marks: [
      { id: 'l', kind: 'lump' },
      { id: 'b', kind: 'bruise' },
    ],
    wholeZone: false,
  };
  const wearing = (marks) => logOf([[pump, 'arm-right/lower', 1]], { marks });
  const marksLeft = ({ skinMarks }) =>
    skinMarks.map(({ id, zoneId, spot, notedAt, avoidUntil, placementId }) => [
      id,
      zoneId,
      spot,
      ago(notedAt),
      ago(avoidUntil),
      placementId,
    ]);

  test('go to the old placement and its skin, and the note to the new', () => {
    const log = add(wearing(), entryAt(0.5, { note: 'new site' }), { answers });
    expect(log.placements).toMatchObject([
      { problems: ['blocked'], note: '' },
      { problems: [], note: 'new site' },
    ]);
    expect(marksLeft(log)).toEqual([
      ['b', 'arm-right', 'lower', 0.5, -13.5, 'p0'],
      ['l', 'arm-right', 'lower', 0.5, null, 'p0'],
    ]);
  });

  test('can be widened to the zone, and are given when a device is marked removed', () => {
    const log = edit(wearing(), 'p0', { removedAt: NOW }, { answers: { ...answers, wholeZone: true } });
    expect([log.placements[0].problems, log.skinMarks.map(({ spot }) => spot)]).toEqual([
      ['blocked'],
      [null, null],
    ]);
  });

  test('are dropped when that placement is no longer the one that ends', () => {
    for (const log of [
      add(wearing(), entryAt(0, { deviceTypeId: sensor.id }), { answers }),
      edit(wearing(), 'p0', {}, { answers }),
    ]) {
      expect([log.placements[0].problems, log.skinMarks]).toEqual([[], []]);
    }
  });

  describe('go with their placement', () => {
    const marked = (place) =>
      logOf([[pump, place, 5, 2]], {
        marks: [
          ['lump', place, 2, null, { placementId: 'p0' }],
          ['scar', 'chest-left', 9],
        ],
      });
    const places = ({ skinMarks }) =>
      skinMarks.map(({ zoneId, spot, placementId }) => [zoneId, spot, placementId]);
    const scar = ['chest-left', null, undefined];

    test('when it is deleted, if the user says so', () => {
      const log = marked('arm-left/upper');
      const request = { original: log.placements[0] };
      expect(places(deletePlacement(log, { ...request, withMarks: true }, NOW))).toEqual([scar]);
      expect(places(deletePlacement(log, request, NOW))).toEqual([['arm-left', 'upper', undefined], scar]);
    });
  });
});

test.each([
  [{ placedAt: NOW + 5 * MINUTE }, {}],
  [{ placedAt: NOW + 5 * MINUTE + 1 }, { placedAt: 'This time is more than 5 minutes in the future' }],
  [{ removedAt: NOW + 6 * MINUTE }, { removedAt: 'This time is more than 5 minutes in the future' }],
  [{ removedAt: NOW }, {}],
  [{ removedAt: NOW - 1 }, { removedAt: "Removal can't be earlier than placement" }],
  [{ placedAt: Date.UTC(1900, 0, 1) }, {}],
  [{ placedAt: Date.UTC(1900, 0, 1) - 1 }, { placedAt: 'Enter a full date and time' }],
  [{ note: '😀'.repeat(500) }, {}],
  [{ note: 'x'.repeat(501) }, { note: 'Note must be text of at most 500 characters' }],
])('validation %#', (fields, errors) => {
  expect(entryErrors(entryAt(0, fields), NOW)).toEqual(errors);
});

test('each kind is offered its own problems, and any that it already has', () => {
  expect(problemsOffered('infusion', [])).toEqual(['highGlucose', 'blocked', 'fellOff', 'painful', 'bled']);
  expect(problemsOffered('sensor', ['blocked'])).toEqual([
    'blocked',
    'badReadings',
    'fellOff',
    'painful',
    'bled',
  ]);
});

test("a device's change times are its own, newest first", () => {
  const { placements } = logOf([
    [pump, 'arm-left', 9, 7],
    [sensor, 'arm-right', 5],
    [pump, 'arm-left', 3],
  ]);
  expect(changeTimesOf(placements, pump.id)).toEqual([3, 7, 9].map(daysAgo));
});

test('an entry is in the future when its start or its end is', () => {
  const { placements } = logOf([
    [pump, 'arm-left', 2, -1],
    [sensor, 'arm-right', -5 / 1440],
    [pump, 'arm-left', -2],
  ]);
  expect(datedInFuture(placements, NOW).map(({ id }) => id)).toEqual(['p0', 'p2']);
});
