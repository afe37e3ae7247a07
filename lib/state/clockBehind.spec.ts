import { expect, test } from 'vitest';

import { availabilityAt, ofZone } from '@/lib/rules/skin/availability';
import { saveCheck } from '@/lib/rules/skin/checks';
import { saveMark } from '@/lib/rules/skin/markEdits';
import { endPause, savePause } from '@/lib/rules/skin/pauses';
import { editOf } from '@/test/support/edits';
import { launchWith, relaunch } from '@/test/support/launch';
import { ago, daysAgo, isoAgo, logOf, newYork, pump } from '@/test/support/logs';

const tenDaysBehind = async (log) => relaunch(await launchWith(log), () => daysAgo(10));
const marksIn = ({ state }) =>
  state().logbook.skinMarks.map(({ notedAt, avoidUntil }) => [ago(notedAt), ago(avoidUntil)]);
function closureByEitherTime({ state }) {
  const { logbook, clock, now } = state();
  return [clock, now].map((time) => ofZone(availabilityAt(logbook, time), 'arm-left').closure);
}

test('a pause holds by either time, and so does ending it', async () => {
  const app = await tenDaysBehind(logOf());
  await app.actions.apply(savePause, {
    id: 'z',
    zoneIds: ['arm-left'],
    until: isoAgo(-7),
    note: '',
    calendar: newYork,
  });
  expect(closureByEitherTime(app)).toEqual(['paused', 'paused']);
  await app.actions.apply(endPause, app.state().logbook.pauses[0]);
  expect(closureByEitherTime(app)).toEqual([undefined, undefined]);
});

test('a mark is dated by the clock, and its length runs from now', async () => {
  const app = await tenDaysBehind(logOf());
  const [details] = logOf([], { marks: [['rash', 'arm-left', 10]] }).skinMarks;
  await app.actions.apply(saveMark, { details, length: { days: 7 } });
  expect(marksIn(app)).toEqual([[10, -7]]);
});

test('so is one that a site leaves', async () => {
  const app = await tenDaysBehind(logOf([[pump, 'arm-left', 12]]));
  const answers = { placementId: 'p0', marks: [{ id: 'm', kind: 'bruise' }], wholeZone: true };
  await app.actions.saveEntry(editOf(app.state().logbook, 'p0', { removedAt: daysAgo(10) }, { answers }));
  expect(marksIn(app)).toEqual([[10, -14]]);
});

test('a check comes after the last one, and its 14 days run from now', async () => {
  const checks = [{ at: isoAgo(3), change: 'better', sizeMm: null }];
  const app = await tenDaysBehind(logOf([], { marks: [['rash', 'arm-left', 13, -1, { checks }]] }));
  await app.actions.apply(saveCheck, { markId: 'm0', answer: 'worse', sizeMm: null });
  expect(app.state().logbook.skinMarks[0].checks.map(({ change }) => change)).toEqual(['better', 'worse']);
  expect(marksIn(app)).toEqual([[13, -14]]);
});
