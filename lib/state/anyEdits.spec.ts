import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { likelyEnd } from '@/lib/rules/entry/entry';
import { comparePlacements, endOf, openOfType } from '@/lib/rules/logbook/placements';
import { Refusal } from '@/lib/rules/refusal';
import { summarize } from '@/lib/rules/stats/summary';
import { editOf } from '@/test/support/edits';
import { launchWith, relaunch } from '@/test/support/launch';
import { daysAgo, entryAt, isoAgo, logOf, newYork, NOW, pump, sensor, TODAY } from '@/test/support/logs';

const step = fc.record({
  action: fc.constantFrom(
    'log',
    'log',
    'log',
    'remove',
    'removeWhenDue',
    'edit',
    'move',
    'swap',
    'delete',
    'correctPlan',
    'changePlan',
    'changeZones',
  ),
  deviceTypeId: fc.constantFrom(pump.id, sensor.id),
  // Few distinct times, so that ties and touching ends are common, some of them over two wears apart.
  days: fc.constantFrom(0, 1, 2, 3, 6, 9, 12, 21, 30),
  length: fc.option(fc.nat(4)),
  place: fc.constantFrom(
    'arm-left',
    'arm-left/upper',
    'arm-right/lower',
    'chest-left/upper-outer',
    'flank-left',
  ),
  pick: fc.nat(),
  agree: fc.boolean(),
  runOn: fc.option(fc.boolean(), { nil: undefined }),
  undo: fc.boolean(),
});

function perform(actions, log, serial, { action, deviceTypeId, days, length, place, pick, agree, runOn }) {
  const open = openOfType(log.placements, deviceTypeId);
  const target = action.startsWith('remove') ? open : log.placements[pick % log.placements.length];
  const entry = entryAt(days, { id: `${pick % 7}-${serial}`, deviceTypeId, place });
  const { zoneId, spot } = entry;
  const marks = [{ id: `m${serial}`, kind: agree ? 'rash' : 'lump' }];
  const answers = {
    placementId: (action === 'log' ? open : target)?.id,
    problems: ['bled'],
    marks,
    wholeZone: false,
  };
  const choices = {
    mayTrim: agree,
    mayWiden: agree,
    runOn,
    wasStillOn: runOn,
    removalPicked: runOn,
    keepAnswers: !agree,
    answers,
  };
  const change = (patch) => target && actions.saveEntry(editOf(log, target.id, patch(), choices));
  const replan = (correctEarlier) =>
    actions.editDevice({
      id: deviceTypeId,
      patch: { wearDays: days || 1, restDays: days + 1 },
      correctEarlier,
    });
  return {
    log: () => actions.saveEntry({ entry, ...choices }),
    remove: () => change(() => ({ removedAt: daysAgo(days) })),
    removeWhenDue: () => change(() => likelyEnd(target, NOW)),
    edit: () =>
      change(() => ({
        placedAt: daysAgo(days),
        removedAt: length === null ? null : daysAgo(days - length),
        deviceTypeId,
        endEstimated: false,
      })),
    move: () => change(() => ({ placedAt: daysAgo(days), zoneId, spot })),
    swap: () => change(() => ({ deviceTypeId })),
    delete: () => target && actions.deletePlacement({ original: target, runOn, withMarks: agree }),
    correctPlan: () => replan(true),
    changePlan: () => replan(false),
    changeZones: () =>
      actions.chooseZones(agree ? 'infusion' : 'sensor', { [zoneId]: Boolean(runOn), 'chest-right': !runOn }),
  }
    [action]()
    ?.catch((error) => void expect(error).toBeInstanceOf(Refusal));
}

function expectSound({ placements, skinMarks }) {
  expect(placements).toEqual([...placements].sort(comparePlacements));
  const clash = (a, b) =>
    a !== b && a.deviceTypeId === b.deviceTypeId && a.placedAt < endOf(b) && b.placedAt < endOf(a);
  expect(placements.filter((a) => endOf(a) < a.placedAt || placements.some((b) => clash(a, b)))).toEqual([]);
  const on = placements.filter(({ removedAt }) => removedAt === null).map(({ deviceTypeId }) => deviceTypeId);
  expect(new Set(on).size).toBe(on.length);
  expect(
    placements.filter(
      (each) => each.stillOnAt && (each.stillOnAt < each.placedAt || each.stillOnAt > endOf(each)),
    ),
  ).toEqual([]);

  for (const mark of skinMarks.filter(({ placementId }) => placementId)) {
    const placement = placements.find(({ id }) => id === mark.placementId);
    expect([mark.zoneId, mark.spot ?? placement.spot]).toEqual([placement.zoneId, placement.spot]);
    expect([mark.notedAt >= placement.placedAt, placement.removedAt !== null]).toEqual([true, true]);
  }
}

const PAST = { from: TODAY - 40, to: TODAY - 4 };

function pastSummary(log) {
  const { score, bestPossible, wears, zones } = summarize(log, PAST, newYork, NOW);
  return {
    score,
    bestPossible,
    wears: wears.map(({ rested, restBefore, length }) => [rested, restBefore, length]),
    zones: zones.map(({ zone, standing, placements }) => [zone.id, standing, placements]),
  };
}

test('whatever is done or undone, the log stays sound, marks stay with their placements, and the past holds', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
      const app = await launchWith(logOf());
      for (const [serial, each] of steps.entries()) {
        const before = app.state().logbook;
        const takeBack = await perform(app.actions, before, serial, each);
        // A new wear is also that of the placement that is on, so it corrects a range in which that one began.
        const correctsOpen = each.action === 'changePlan' && openOfType(before.placements, each.deviceTypeId);
        if (each.action.startsWith('change') && !(correctsOpen && correctsOpen.placedAt < isoAgo(3)))
          expect(pastSummary(app.state().logbook)).toEqual(pastSummary(before));
        if (each.undo) await takeBack?.();

        if (each.undo || !takeBack) expect(app.state().logbook).toEqual(before);
        expectSound(app.state().logbook);
      }
      expect((await relaunch(app)).state().logbook).toEqual(app.state().logbook);
    }),
    { seed: 11, numRuns: 250 },
  );
});
