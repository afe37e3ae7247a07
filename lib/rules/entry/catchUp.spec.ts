import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { placementInDoubt } from '@/lib/rules/logbook/doubt';
import { endOf, openOfType } from '@/lib/rules/logbook/placements';
import { presumedChanges } from '@/lib/rules/sites/presumedChanges';
import { DAY, NO_END, toIso } from '@/lib/rules/time/instants';
import { edit, spans } from '@/test/support/edits';
import { launchWith, relaunch } from '@/test/support/launch';
import { ago, daysAgo, isoAgo, logOf, NOW, pump, sensor } from '@/test/support/logs';

import { catchUp, sinceLimits } from './catchUp';
import { missedSites } from './missedSites';

const at = (zoneId, spot = null) => ({ zoneId, spot });
const about = (days) => ({ at: daysAgo(days), estimated: true });
const planOf = (sharedDaysAgo, ...steps) => ({
  sharedPlan: {
    sharedAt: isoAgo(sharedDaysAgo),
    steps: steps.map(([zoneId, days]) => ({ deviceTypeId: pump.id, at: isoAgo(days), zoneId, spot: null })),
  },
});
const loggedOnTime = (log) => ({
  ...log,
  placements: log.placements.map((each) => ({ ...each, createdAt: each.placedAt })),
});
const wearing = (days, prefs, fields) =>
  loggedOnTime(logOf([[pump, 'chest-left', days, null, fields]], { prefs }));

function requestFor(log, fields) {
  let ids = 0;
  return {
    original: openOfType(log.placements, pump.id),
    until: NOW,
    chosen: {},
    newId: () => `c${(ids += 1)}`,
    ...fields,
  };
}

/** "zone start–end" in days ago, with "~" before each estimate. */
const caughtUp = (log, fields) =>
  catchUp(log, requestFor(log, fields), NOW, NOW).placements.map(
    ({ zoneId, placedAt, removedAt, startEstimated, endEstimated }) =>
      `${zoneId} ${startEstimated ? '~' : ''}${ago(placedAt)}–${endEstimated ? '~' : ''}${ago(removedAt) ?? 'on'}`,
  );

test.each([
  [4, null, false],
  [4.01, null, true],
  [9, 1.5, false],
  [9, 1.51, true],
])(
  'a set placed %d days ago, and last confirmed %s days ago, is in doubt: %s',
  (days, confirmed, expected) => {
    const log = wearing(days, {}, { stillOnAt: isoAgo(confirmed) });
    expect(placementInDoubt(log.placements, pump.id, NOW) !== undefined).toBe(expected);
  },
);

describe('presumed changes', () => {
  const presumed = (log) =>
    presumedChanges(log, log.placements[0], NOW).map(({ at, planned }) => [
      (NOW - at) / DAY,
      planned?.zoneId,
    ]);

  test('start from the due time or the last "Yes", and leave out one that is under a day late', () => {
    expect(presumed(wearing(9.5))).toEqual([
      [6.5, undefined],
      [3.5, undefined],
    ]);
    expect(presumed(wearing(9.5, {}, { stillOnAt: isoAgo(4) }))).toEqual([[4, undefined]]);
  });

  test('take the steps of a plan that was shared since, from the sharing on', () => {
    const plan = planOf(
      6.25,
      ['arm-left', 6.25],
      ['arm-right', 3.25],
      ['chest-right', 0.25],
      ['buttock-left', -2.75],
    );
    expect(presumed(wearing(9.5, plan))).toEqual([
      [6.25, 'arm-left'],
      [3.25, 'arm-right'],
      [0.25, 'chest-right'],
    ]);
  });

  test('go on after the step that was logged, also if another zone stood in for it', () => {
    const plan = (first) => planOf(9, [first, 8], ['arm-right', 5]);
    expect(presumed(wearing(7, plan('chest-left')))).toEqual([[4, 'arm-right']]);
    expect(presumed(wearing(7, plan('arm-left')))).toEqual([[4, 'arm-right']]);
  });
});

describe('catching up', () => {
  const place = at('arm-left');

  test('with one change ends the old one when the new went on', () => {
    expect(caughtUp(wearing(6), { since: about(3), place })).toEqual(['chest-left 6–~3', 'arm-left ~3–on']);
    expect(caughtUp(wearing(6), { since: { at: daysAgo(2), estimated: false }, place })).toEqual([
      'chest-left 6–2',
      'arm-left 2–on',
    ]);
  });

  test('"Just now" leaves the time since the presumed change unlogged, unless it is given a zone', () => {
    const fields = { since: { at: NOW, estimated: false }, place };
    expect(caughtUp(wearing(6), fields)).toEqual(['chest-left 6–~3', 'arm-left 0–on']);
    expect(caughtUp(wearing(6), { ...fields, chosen: { 'change 0': at('arm-right') } })).toEqual([
      'chest-left 6–~3',
      'arm-right ~3–0',
      'arm-left 0–on',
    ]);
  });

  test("stores the plan's rows, but for one that is not known", () => {
    const log = wearing(11, planOf(10, ['arm-right', 8], ['chest-right', 5], ['arm-left', 2]));
    expect(caughtUp(log, { since: about(2), place })).toEqual([
      'chest-left 11–~8',
      'arm-right ~8–~5',
      'chest-right ~5–~2',
      'arm-left ~2–on',
    ]);
    expect(caughtUp(log, { since: about(2), place, chosen: { 'change 1': null } })).toEqual([
      'chest-left 11–~8',
      'arm-right ~8–~5',
      'arm-left ~2–on',
    ]);
  });

  test('with none on ends the last row when it was due, or now', () => {
    expect(caughtUp(wearing(6.5), {})).toEqual(['chest-left 6.5–~3.5']);
    expect(caughtUp(wearing(6.5), { chosen: { 'change 0': place } })).toEqual([
      'chest-left 6.5–~3.5',
      'arm-left ~3.5–~0.5',
    ]);
    expect(caughtUp(wearing(5), { chosen: { 'change 0': place } })).toEqual([
      'chest-left 5–~2',
      'arm-left ~2–~0',
    ]);
  });

  test("after months offers the plan's rows and the latest ten, and stretches none", () => {
    const log = wearing(92, planOf(91, ['arm-right', 89]));
    const fields = { since: about(2), place };
    expect(missedSites(log, requestFor(log, fields)).rows.map((row) => (NOW - row.at) / DAY)).toEqual([
      89, 32, 29, 26, 23, 20, 17, 14, 11, 8, 5,
    ]);
    expect(caughtUp(log, fields)[1]).toBe('arm-right ~89–~86');
  });

  test.each([
    [{ since: about(9), place }, 'not on yet'],
    [{ since: about(5), place }, 'still on'],
    [{ since: about(-0.01), place }, 'had not come'],
  ])('refuses %j', (fields, reason) => {
    expect(() => caughtUp(wearing(9, {}, { stillOnAt: isoAgo(4) }), fields)).toThrow(reason);
  });

  test('whatever the log, the plan and the answers, stores only what was seen, as estimates, and is undone exactly', async () => {
    const zone = fc.constantFrom('arm-left', 'arm-right', 'chest-left', 'flank-left');
    const days = (min, max) => fc.integer({ min: 4 * min, max: 4 * max }).map((quarters) => quarters / 4);
    const situation = fc.record({
      placed: fc.oneof(days(5, 14), days(5, 60)),
      confirmedAfter: fc.option(days(0, 1)),
      sharedAfter: fc.oneof(days(0, 1), days(-10, 60)),
      steps: fc.array(zone, { maxLength: 9 }),
      until: days(0, 0.5),
      since: fc.option(fc.record({ share: fc.integer({ min: 0, max: 20 }), estimated: fc.boolean(), zone })),
      rows: fc.array(fc.option(zone), { maxLength: 9 }),
      added: fc.subarray(['one more', 'another']),
    });
    await fc.assert(
      fc.asyncProperty(
        situation,
        async ({ placed, confirmedAfter, sharedAfter, steps, until, since, rows, added }) => {
          const confirmed = confirmedAfter === null ? null : placed - confirmedAfter;
          const shared = placed - sharedAfter;
          const plan = planOf(shared, ...steps.map((zoneId, index) => [zoneId, shared - 1 - 3 * index]));
          const log = loggedOnTime(
            logOf(
              [
                [sensor, 'arm-left', 8],
                [pump, 'chest-left', placed, null, { stillOnAt: isoAgo(confirmed) }],
              ],
              { prefs: plan },
            ),
          );
          const request = requestFor(log, { until: daysAgo(until), added });
          if (since) {
            const [earliest, latest] = sinceLimits(request.original, request.until);
            request.since = {
              at: Math.round(earliest + ((latest - earliest) * since.share) / 20),
              estimated: since.estimated,
            };
            request.place = at(since.zone);
          }
          missedSites(log, request)
            .rows.slice(0, rows.length)
            .forEach((row, index) => (request.chosen[row.key] = rows[index] && at(rows[index])));
          const seen = [...missedSites(log, request).rows, request].flatMap(
            ({ place }) => place?.zoneId ?? [],
          );

          const app = await launchWith(log);
          const undo = await app.actions.apply(catchUp, request);
          const own = app.state().logbook.placements.filter(({ deviceTypeId }) => deviceTypeId === pump.id);
          expect(own.slice(1).map(({ zoneId }) => zoneId)).toEqual(seen);
          expect(own.filter((each, index) => endOf(each) > (own[index + 1]?.placedAt ?? NO_END))).toEqual([]);
          expect(own.filter(({ removedAt }) => removedAt === null)).toHaveLength(since ? 1 : 0);
          const given = [
            request.original.placedAt,
            null,
            since?.estimated === false && toIso(request.since.at),
          ];
          const asFacts = own.flatMap((each) => [
            ...(each.startEstimated ? [] : [each.placedAt]),
            ...(each.endEstimated ? [] : [each.removedAt]),
          ]);
          expect(given).toEqual(expect.arrayContaining(asFacts));
          await undo();
          expect((await relaunch(app)).state().logbook).toEqual(log);
        },
      ),
      { seed: 16, numRuns: 300 },
    );
  });
});

test('setting an estimated start takes the end before it along, unasked', () => {
  const log = wearing(6);
  const caught = catchUp(log, requestFor(log, { since: about(3), place: at('arm-left') }), NOW, NOW);
  const set = (days) => spans(edit(caught, 'c1', { placedAt: daysAgo(days), startEstimated: false }))[0];
  expect([set(4), set(2)]).toEqual([
    ['p0', 6, 4],
    ['p0', 6, 2],
  ]);
});
