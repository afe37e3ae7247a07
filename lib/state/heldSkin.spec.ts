import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { newEntry } from '@/lib/rules/entry/entry';
import { saveEntry } from '@/lib/rules/entry/saving';
import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { recommend } from '@/lib/rules/sites/recommendation';
import { zoneStates } from '@/lib/rules/sites/status';
import { availabilityAt } from '@/lib/rules/skin/availability';
import { answersFor, saveCheck } from '@/lib/rules/skin/checks';
import { saveMark } from '@/lib/rules/skin/markEdits';
import { groupMarks } from '@/lib/rules/skin/markGroups';
import { avoidEnd } from '@/lib/rules/skin/marks';
import { endPause, savePause } from '@/lib/rules/skin/pauses';
import { summarize } from '@/lib/rules/stats/summary';
import { daysEndingOn } from '@/lib/rules/time/calendar';
import { HOUR, toIso } from '@/lib/rules/time/instants';
import { launchWith, relaunch } from '@/test/support/launch';
import { ABDOMEN, logOf, newYork, NOW, pump } from '@/test/support/logs';

const IN_USE = [...ABDOMEN, 'arm-left', 'arm-right'];

const step = fc.record({
  action: fc.constantFrom(
    'log',
    'log',
    'mark',
    'mark',
    'extend',
    'check',
    'check',
    'pause',
    'changePause',
    'endPause',
  ),
  hoursLater: fc.integer({ min: 1, max: 200 }),
  zoneIds: fc.shuffledSubarray(IN_USE, { minLength: 1, maxLength: 3 }),
  days: fc.constantFrom(7, 30, null),
  pick: fc.nat(59),
  undone: fc.boolean(),
});

const cardAt = (log, now) => recommend(zoneStates(log, pump, now), log, pump, now);

/** The rule and the request for a step, if the log has what it needs. */
function writeFor({ action, zoneIds, days, pick }, log, id, now) {
  const oneOf = (list) => list[pick % list.length];
  const [mark, pause, group] = [log.skinMarks, log.pauses, groupMarks(log.skinMarks)].map(oneOf);
  const pauseRequest = { id, zoneIds, until: avoidEnd(now, days), note: '', calendar: newYork };
  const length = { days, renewalId: id };
  const { state, spot } = cardAt(log, now);
  const details = {
    id,
    zoneId: zoneIds[0],
    spot: oneOf([null, ...ZONE_BY_ID[zoneIds[0]].spots.map((each) => each.id)]),
    kind: oneOf(['lump', 'lump', 'rash']),
    notedAt: toIso(now),
    sizeMm: null,
    checks: [],
    note: '',
  };
  return {
    log: state && [
      saveEntry,
      { entry: newEntry(id, pump.id, { zoneId: state.zone.id, spot: spot?.id ?? null }, now) },
    ],
    mark: [saveMark, { details, length }],
    extend: mark && [saveMark, { details: mark, original: mark, length }],
    check: group && [
      saveCheck,
      { markId: group.marks[0].id, answer: oneOf(answersFor(group, now)), sizeMm: pick + 1, renewalId: id },
    ],
    pause: [savePause, pauseRequest],
    changePause: pause && [savePause, { ...pauseRequest, original: pause }],
    endPause: pause && [endPause, pause],
  }[action];
}

/** Straight from the records, so that it shares no code with the card. */
function namesHeldSkin(log, now) {
  const { state, spot } = cardAt(log, now);
  const lasts = (until) => until === null || until > toIso(now);
  return (
    state !== undefined &&
    (log.pauses.some(({ zoneIds, until }) => zoneIds.includes(state.zone.id) && lasts(until)) ||
      log.skinMarks.some(
        (mark) =>
          mark.zoneId === state.zone.id &&
          (mark.spot === null || spot === undefined || spot === null || mark.spot === spot.id) &&
          lasts(mark.avoidUntil) &&
          mark.checks.every(({ change }) => change !== 'gone'),
      ))
  );
}

function past(log, instants, now) {
  const { score, bestPossible } = summarize(log, daysEndingOn(newYork.dayOf(now) - 1, 30), newYork, now);
  const held = instants.map((at) =>
    availabilityAt(log, at).map(({ marks, pause }) => [marks.map(({ id }) => id), Boolean(pause)]),
  );
  return { score, bestPossible, held };
}

test('the card never names held skin, checks and pauses leave the past alone, and Undo is exact', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 15, maxLength: 30 }),
      fc.boolean(),
      async (steps, trackSpots) => {
        let now = NOW;
        const app = await launchWith(
          logOf([], { devices: [pump], only: IN_USE, prefs: { trackSpots } }),
          () => now,
        );
        const earlier = [];
        for (const [index, each] of steps.entries()) {
          now += each.hoursLater * HOUR;
          const before = app.state().logbook;
          const write = writeFor(each, before, `id${index}`, now);
          if (!write) continue;
          const undo = await app.actions.apply(...write);
          const after = app.state().logbook;
          expect(namesHeldSkin(after, now)).toBe(false);

          // A pause that nothing goes by yet can be mended on its first day.
          const justBefore = (each.action === 'changePause' ? newYork.startOf(newYork.dayOf(now)) : now) - 1;
          const instants = [...earlier.filter((at) => at < justBefore), justBefore];
          if (each.action !== 'log') expect(past(after, instants, now)).toEqual(past(before, instants, now));
          earlier.push(now);

          if (each.undone && each.pick % 2 === 0) {
            await undo();
            expect(app.state().logbook).toEqual(before);
          }
        }
        await app.idle();
        expect((await relaunch(app, () => now)).state().logbook).toEqual(app.state().logbook);
      },
    ),
    { seed: 17, numRuns: 20 },
  );
});
