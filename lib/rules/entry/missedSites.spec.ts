import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { isInDoubt, placementsInDoubt, wearIsConfirmed } from '@/lib/rules/logbook/doubt';
import { presumedChanges } from '@/lib/rules/sites/presumedChanges';
import { placeOf, recommend } from '@/lib/rules/sites/recommendation';
import { zoneStates } from '@/lib/rules/sites/status';
import { DAY, toIso } from '@/lib/rules/time/instants';
import { ABDOMEN, caseJson, caseLog, logOf, NOW, pump, sensor } from '@/test/support/logs';
import { leftForStay, onDay, plannedZones, withLogged, withPlanShared } from '@/test/support/plans';

import { catchUp, confirmStillOn, judgeSites } from './catchUp';
import { lastSiteIn, likeliestZone, missedSites } from './missedSites';

const left = leftForStay();
const [A, B, C, D] = plannedZones(left);
const exactly = (at) => ({ since: { at, estimated: false } });
const lapseOf = (log, until) => ({ original: log.placements.at(-1), until });

function tapping(log, zoneId, until, said) {
  let ids = 0;
  const lapse = lapseOf(log, until);
  const request = {
    ...lapse,
    place: lastSiteIn(zoneId, log, lapse),
    chosen: {},
    newId: () => `c${(ids += 1)}`,
    ...said,
  };
  const { since, rows } = missedSites(log, request);
  return {
    since: since?.at,
    rows,
    zones: rows.map(({ place }) => place?.zoneId),
    times: rows.map(({ at }) => at),
    save: () => catchUp(log, request, until, until).placements.slice(log.placements.length),
  };
}

describe.each(['untidy-stay', 'off-plan'])('%s', (name) => {
  const log = caseLog(name);
  const expected = caseJson('expected-findings').cases[name];
  const plain = (at, place) => ({ at: toIso(at), zoneId: null, spot: null, ...place });

  test('the presumed changes', () => {
    const found = presumedChanges(log, log.placements.at(-1), NOW);
    expect(found.map(({ at, planned }) => plain(at, planned))).toEqual(expected.presumedChanges);
  });

  test.each(Object.entries(expected.catchUpByZoneTapped))('tapping %s', (zoneId, sheet) => {
    const { since, rows } = tapping(log, zoneId, NOW);
    expect({
      since: since ? toIso(since) : null,
      rows: rows.map(({ at, place }) => plain(at, place)),
    }).toEqual(sheet);
  });
});

test('a set that came off early loses no site', () => {
  expect(tapping(left, C, onDay(8))).toMatchObject({ zones: [A, B], times: [onDay(3, 18), onDay(6, 3)] });
  expect(
    tapping(left, C, onDay(8), exactly(onDay(8)))
      .save()
      .map(({ zoneId }) => zoneId),
  ).toEqual([A, B, C]);
});

test("before the day's change is made, the site is stored once, from its own day", () => {
  expect(tapping(left, B, onDay(10)).save()).toMatchObject([
    { zoneId: A },
    { zoneId: B, placedAt: toIso(onDay(7, 9)), removedAt: null },
  ]);
});

test('a change that was made ahead of its time is not saved until it has one', () => {
  const sheet = tapping(left, C, onDay(10, 8));
  expect(sheet).toMatchObject({ since: undefined, zones: [A, B], times: [onDay(4, 9), onDay(7, 9)] });
  expect(sheet.save).toThrow('Choose when it went on');
});

test("a time after the step's wear makes that step a row too", () => {
  expect(tapping(left, B, onDay(11), exactly(onDay(11))).zones).toEqual([A, B]);
});

test('a step that was logged late, and dated before the sharing, is not taken twice', () => {
  const shared = withPlanShared(withLogged(logOf(), pump, 'chest-left', onDay(1, 18)), onDay(4, 10));
  const log = withLogged(shared, pump, A, onDay(4, 8), { loggedAt: onDay(5, 8) });
  const starred = likeliestZone(log, lapseOf(log, onDay(11)));
  expect(tapping(log, starred, onDay(11)).save()).toMatchObject([{ zoneId: B }, { zoneId: C }]);
});

test('one change off the plan keeps its later rows', () => {
  const log = withLogged(left, pump, 'buttock-left', onDay(4, 9));
  expect(likeliestZone(log, lapseOf(log, onDay(14)))).toBe(D);
  expect(tapping(log, D, onDay(14)).zones).toEqual([B, C]);
});

test.each([
  ['pauses', { pauses: [[[A, B], 6, 0.5]] }],
  ['skinMarks', { marks: [A, B].map((zoneId) => ['lump', zoneId, 6]) }],
])('skin that was held by %s is neither filled in nor starred', (list, holds) => {
  const log = { ...left, [list]: logOf([], holds)[list] };
  const sheet = tapping(log, C, onDay(11));
  expect(sheet.rows[0]).toMatchObject({ planned: { zoneId: A }, heldBy: log[list][0] });
  expect(sheet.save()).toMatchObject([{ zoneId: C }]);
  expect([A, B, undefined]).not.toContain(likeliestZone(log, lapseOf(log, onDay(8))));
});

test('an added row comes last and spreads the rows, and each keeps what was said of it', () => {
  const said = {
    ...exactly(onDay(11, 9)),
    added: ['more'],
    chosen: { 'change 0': { zoneId: 'arm-left', spot: null } },
  };
  expect(tapping(left, C, onDay(11), said)).toMatchObject({
    zones: ['arm-left', B, undefined],
    times: [onDay(3, 21), onDay(6, 9), onDay(8, 21)],
  });
});

test("with Track spots on, the starred zone brings the card's spot, and a step its own", () => {
  const log = logOf([[pump, 'arm-left/upper', 6]], { prefs: { trackSpots: true } });
  const card = placeOf(recommend(zoneStates(log, pump, NOW), log, pump, NOW));
  expect(card.spot).not.toBe(null);
  expect(tapping(log, likeliestZone(log, lapseOf(log, NOW)), NOW).save()).toMatchObject([card]);

  const planned = leftForStay(logOf([], { only: [A], prefs: { trackSpots: true } }));
  const spots = planned.prefs.sharedPlan.steps.slice(0, 2).map(({ spot }) => ({ spot }));
  expect(spots[0]).not.toEqual(spots[1]);
  expect(tapping(planned, A, onDay(8)).save()).toMatchObject(spots);
});

test.each([10, 11, 14, 17])(
  'a set and a sensor that kept to the plan on four zones get no warning on day %i',
  (day) => {
    const empty = logOf([], { only: ABDOMEN, prefs: { trackSpots: true } });
    let log = leftForStay(withLogged(empty, sensor, ABDOMEN[0], onDay(-6), { spot: 'upper-inner' }));
    let ids = 0;
    const concerns = placementsInDoubt(log, onDay(day)).flatMap((original) => {
      const lapse = { original, until: onDay(day) };
      const account = { ...lapse, place: lastSiteIn(likeliestZone(log, lapse), log, lapse), chosen: {} };
      const judged = Object.values(judgeSites(log, account, missedSites(log, account)));
      log = catchUp(log, { ...account, newId: () => `c${(ids += 1)}` }, lapse.until, lapse.until);
      return judged.map(({ concern }) => concern?.kind);
    });
    const taken = log.prefs.sharedPlan.steps.filter(({ at }) => at < toIso(onDay(day)));
    expect(concerns).toEqual(taken.map(() => undefined));
  },
);

test('a "Yes" three days ago is asked again, and confirms the wear only if it is given again', () => {
  const log = confirmStillOn(left, left.placements[0], onDay(5), onDay(5));
  const old = (wasStillOn) => withLogged(log, pump, B, onDay(8, 9), { wasStillOn }).placements[0];
  expect(isInDoubt(log.placements[0], onDay(8, 9))).toBe(true);
  expect([old(undefined), old(true)].map(wearIsConfirmed)).toEqual([false, true]);
});

test('a "Yes" lasts at least a day, and one that is stored confirms an end up to one wear later', () => {
  const said = { ...left.placements[0], stillOnAt: toIso(onDay(5)) };
  expect([12, 13].map((hour) => isInDoubt({ ...said, wearDays: 1 }, onDay(6, hour)))).toEqual([false, true]);
  expect([12, 13].map((hour) => wearIsConfirmed({ ...said, removedAt: toIso(onDay(8, hour)) }))).toEqual([
    true,
    false,
  ]);
});

test('where a quarter of sets come off early, at least 95% of stays end with exactly the true sites', () => {
  const between = (min, max) =>
    fc.noBias(fc.integer({ min: 0, max: 10_000 })).map((part) => min + ((max - min) * part) / 10_000);
  const wears = fc
    .tuple(between(0, 1), between(0.1, 0.7), between(0.85, 1.15))
    .map(([luck, early, full]) => (luck < 0.25 ? early : full));
  const stay = fc.record({
    wornAtSharing: between(0, 1),
    days: between(8, 14),
    wears: fc.array(wears, { minLength: 9, maxLength: 9 }),
  });
  const wear = pump.wearDays * DAY;

  const results = fc.sample(stay, { seed: 24, numRuns: 400 }).flatMap(({ wornAtSharing, days, wears }) => {
    const sharedAt = Math.round(NOW + wornAtSharing * wears[0] * wear);
    const log = withPlanShared(withLogged(logOf(), pump, 'chest-left', NOW), sharedAt);
    const home = Math.round(sharedAt + days * DAY);
    let at = NOW;
    const changes = wears.map((share) => (at += Math.round(share * wear))).filter((time) => time < home);
    if (changes.length > plannedZones(log).length) return [];

    const truth = plannedZones(log).slice(0, changes.length);
    const sheet = tapping(log, truth.at(-1), home);
    const saved = (sheet.since ? sheet : tapping(log, truth.at(-1), home, exactly(changes.at(-1)))).save();
    return saved.map(({ zoneId }) => zoneId).join() === truth.join();
  });
  expect(results.length).toBeGreaterThan(350);
  expect(results.filter(Boolean).length / results.length).toBeGreaterThanOrEqual(0.95);
});
