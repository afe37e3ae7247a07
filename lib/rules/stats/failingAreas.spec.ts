import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { describe, expect, test } from 'vitest';

import { ZONES } from '@/lib/rules/logbook/zones';
import { daysEndingOn } from '@/lib/rules/time/calendar';
import { isoAgo, logOf, newYork, NOW, pump, TODAY } from '@/test/support/logs';

import { factsOf } from './facts';
import { chanceOf } from './failingAreas';
import { summarize } from './summary';

const TWELVE = ZONES.filter(({ extra, region }) => !extra && !['chest', 'arm'].includes(region)).map(
  ({ id }) => id,
);
const THIGHS = ['thigh-front-left', 'thigh-front-right'];
const empty = logOf([[pump, TWELVE[0], 1]], { devices: [pump], only: TWELVE });

/** A year of sets round 12 zones. One that `fails` comes off a day sooner, with high glucose. */
function yearOfSets(fails, firstTurn = 0) {
  const placements = [];
  for (let days = 364, turn = firstTurn; days > 0; turn += 1) {
    const zoneId = TWELVE[turn % 12];
    const failed = fails(zoneId, days);
    const placedAt = isoAgo(days);
    days -= failed ? 2 : 3;
    const ending = days > 0 && { removedAt: isoAgo(days), problems: failed ? ['highGlucose'] : [] };
    placements.push({ ...empty.placements[0], id: `p${turn}`, zoneId, placedAt, ...ending });
  }
  return { ...empty, placements };
}

const factsFor = (log, days = 90) => factsOf(summarize(log, daysEndingOn(TODAY, days), newYork, NOW));
const areasIn = (...args) => factsFor(...args).flatMap(({ area }) => area ?? []);

describe.each([90, 365])('of 300 simulated wearers, over %i days', (days) => {
  function shareWhere(perThousandIn, isFound) {
    const random = xoroshiro128plus(74);
    const fails = (zoneId) => uniformInt(random, 1, 1000) <= perThousandIn(zoneId);
    return Array.from({ length: 300 }, (_, wearer) => yearOfSets(fails, wearer)).filter(isFound).length / 300;
  }

  test('whose sites fail only by chance, under 10% get any finding', () => {
    expect(
      shareWhere(
        () => 74,
        (log) => factsFor(log, days).length > 0,
      ),
    ).toBeLessThan(0.1);
  });

  test('with 60% failing in the front thighs, over 90% get that area', () => {
    const share = shareWhere(
      (zoneId) => (THIGHS.includes(zoneId) ? 600 : 74),
      (log) => areasIn(log, days).some(({ zoneIds }) => zoneIds.every((id) => THIGHS.includes(id))),
    );
    expect(share).toBeGreaterThan(0.9);
  });
});

test('the chance is the hypergeometric tail', () => {
  const choose = (n, k) => (k < 0 || k > n ? 0 : k === 0 ? 1 : (choose(n - 1, k - 1) * n) / k);
  for (const [failed, placements, otherFailed, others] of [
    [3, 4, 1, 4],
    [3, 3, 0, 24],
    [14, 22, 9, 107],
    [9, 10, 2, 3],
  ]) {
    const all = failed + otherFailed;
    let ways = 0;
    for (let count = failed; count <= all; count += 1)
      ways += choose(placements, count) * choose(others, all - count);
    const chance = chanceOf({ failed, placements }, { failed: otherFailed, placements: others });
    expect(chance / (ways / choose(placements + others, all))).toBeCloseTo(1, 10);
  }
  expect(chanceOf({ failed: 1500, placements: 2000 }, { failed: 100, placements: 18_000 })).toBe(0);
});

test.each([
  ['needs three failures', (zoneId, days) => zoneId === THIGHS[0] && days < 70, []],
  ['needs one in the range', (zoneId, days) => THIGHS.includes(zoneId) && days > 91, []],
  ['is a zone alone', (zoneId) => zoneId === THIGHS[0], [['year', THIGHS[0]]]],
  ['is a pair, and not also its zones', (zoneId) => THIGHS.includes(zoneId), [['year', ...THIGHS]]],
  [
    'is of the range if it is new',
    (zoneId, days) => THIGHS.includes(zoneId) && days < 89,
    [['range', ...THIGHS]],
  ],
  [
    'is those zones of a region that were used',
    (zoneId) => zoneId.startsWith('thigh'),
    [['year', ...THIGHS, 'thigh-outer-left', 'thigh-outer-right']],
  ],
])('a failing area %s', (_, fails, areas) => {
  expect(areasIn(yearOfSets(fails)).map(({ span, zoneIds }) => [span, ...zoneIds])).toEqual(areas);
});
