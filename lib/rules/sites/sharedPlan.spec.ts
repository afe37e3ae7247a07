import { describe, expect, test } from 'vitest';

import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { toIso } from '@/lib/rules/time/instants';
import { logOf, pump } from '@/test/support/logs';
import { leftForStay, onDay, plannedZones, withLogged, withPlanShared } from '@/test/support/plans';

import { holdsPlannedSkin, stepsToCome } from './sharedPlan';

const left = leftForStay();
const zones = plannedZones(left);
const [A, B] = zones;

describe('the steps still to come', () => {
  const toCome = (log) => stepsToCome(log, log.placements.at(-1)).map(({ zoneId }) => zoneId);
  const after = (...used) =>
    used.reduce((log, id, index) => withLogged(log, pump, id, onDay(4 + 3 * index)), left);

  test.each([
    ['are all of them at first', [], zones],
    ['follow the one that was taken', [A], zones.slice(1)],
    ['outlast one change off the plan', ['arm-left'], zones.slice(1)],
    ['outlast one that follows a step', [A, 'arm-left'], zones.slice(2)],
    ['are none after two in a row', ['arm-left', 'arm-right'], []],
  ])('%s', (_, used, expected) => {
    expect(toCome(after(...used))).toEqual(expected);
  });

  test('are all of them for a start that was a few minutes ahead of the sharing', () => {
    const on = withLogged(logOf([], { only: ['arm-left'] }), pump, 'arm-left', onDay(1, 9.05), {
      loggedAt: onDay(1, 9),
    });
    const log = withPlanShared(on, onDay(1, 9));
    expect(toCome(log)).toEqual(plannedZones(log));
  });
});

describe("holding the plan's skin", () => {
  /** `logOf` counts days back from day 8. */
  function holding(holds, log = left) {
    const { skinMarks, pauses } = logOf([], holds);
    return { ...log, skinMarks, pauses };
  }
  const spotOf = (zoneId, index) => `${zoneId}/${ZONE_BY_ID[zoneId].spots[index].id}`;

  test.each([
    ['a pause', { pauses: [[[B], 6]] }, true],
    ['a lump', { marks: [['lump', B, 6]] }, true],
    ['a lump on a spot, where the plan names only the zone', { marks: [['lump', spotOf(B, 1), 6]] }, true],
    ['a pause that ends before the step', { pauses: [[[B], 6, 2]] }, false],
    ['a lump elsewhere', { marks: [['lump', 'buttock-left', 6]] }, false],
  ])('by %s', (_, holds, expected) => {
    expect(holdsPlannedSkin(left, holding(holds), onDay(2))).toBe(expected);
  });

  test('goes by the spot, where the plan names one', () => {
    const log = leftForStay(logOf([], { prefs: { trackSpots: true } }));
    const marked = (index) => holding({ marks: [['lump', spotOf(A, index), 6]] }, log);
    expect([0, 1].map((index) => holdsPlannedSkin(log, marked(index), onDay(2)))).toEqual([true, false]);
  });

  test('is told when a mark is extended into a step, and not again at each later check', () => {
    const rashUntil = (day) => holding({ marks: [['rash', B, 6, null, { avoidUntil: toIso(onDay(day)) }]] });
    expect(holdsPlannedSkin(rashUntil(3), rashUntil(16), onDay(2))).toBe(true);
    expect(holdsPlannedSkin(rashUntil(16), rashUntil(17), onDay(3))).toBe(false);
  });

  test('is told of a mark that a site leaves, unless the plan is done with that site', () => {
    function leavesLump(zoneId) {
      const before = withLogged(left, pump, zoneId, onDay(4));
      const answers = { placementId: 'p1', marks: [{ id: 'm', kind: 'lump' }], wholeZone: true };
      return holdsPlannedSkin(before, withLogged(before, pump, B, onDay(7), { answers }), onDay(7));
    }
    expect([zones[4], A].map(leavesLump)).toEqual([true, false]);
  });

  test('is not told once the plan has run out', () => {
    expect(holdsPlannedSkin(left, holding({ marks: [['lump', B, -22]] }), onDay(30))).toBe(false);
  });
});
