import { expect, test } from 'vitest';

import { newEntry } from '@/lib/rules/entry/entry';
import { STARTING_DETAILS } from '@/lib/rules/logbook/devices';
import { endOf } from '@/lib/rules/logbook/placements';
import { ZONES } from '@/lib/rules/logbook/zones';
import { saveCheck } from '@/lib/rules/skin/checks';
import { saveMark } from '@/lib/rules/skin/markEdits';
import { endPause, savePause } from '@/lib/rules/skin/pauses';
import { daysEndingOn } from '@/lib/rules/time/calendar';
import { DAY, toIso } from '@/lib/rules/time/instants';
import { launchWith } from '@/test/support/launch';
import { ABDOMEN, caseLog, logOf, newYork, NOW, pump, TODAY } from '@/test/support/logs';
import { findingsIn, NOVEMBER, pageOf, reportOf, TABLES } from '@/test/support/reports';

const FIRST_OF_DECEMBER = Date.parse('2026-12-01T15:00:00Z');

/** The case as it stood then, with a rash and a pause that are planned to end in December. */
function logOnTheFirst() {
  const at = toIso(FIRST_OF_DECEMBER);
  const log = caseLog('rest-not-followed');
  return {
    ...log,
    earlierZones: [],
    placements: log.placements
      .filter(({ placedAt }) => placedAt < at)
      .map((placement) => (endOf(placement) < at ? placement : { ...placement, removedAt: null })),
    skinMarks: log.skinMarks.map((mark) => ({
      ...mark,
      checks: mark.checks.filter((check) => check.at < at),
    })),
  };
}

test("November's PDF reads the same in January", async () => {
  let now = FIRST_OF_DECEMBER;
  const { actions, state } = await launchWith(logOnTheFirst(), () => now);
  const november = () => pageOf(state().logbook, { range: NOVEMBER, now });
  const [set, cgm] = state().logbook.deviceTypes;
  const markOf = (kind) => state().logbook.skinMarks.findLast((mark) => mark.kind === kind);
  const log = (device, zoneId) =>
    actions.saveEntry({ entry: newEntry(`${device.id} ${now}`, device.id, { zoneId, spot: null }, now) });
  const before = november();

  await log(set, 'abdomen-lower-left');
  await actions.apply(saveMark, {
    details: markOf('rash'),
    original: markOf('rash'),
    length: { days: 30, renewalId: 'again' },
  });
  await actions.apply(endPause, state().logbook.pauses[0]);
  now += 8 * DAY;
  await log(cgm, 'arm-right');
  await actions.apply(saveCheck, { markId: markOf('lump').id, answer: 'worse', sizeMm: 30 });
  await actions.apply(savePause, { id: 'pause', zoneIds: ABDOMEN, until: null, note: '', calendar: newYork });
  await actions.chooseZones('infusion', { 'flank-left': true, 'chest-left': true, 'buttock-left': false });
  await actions.updateZone('arm-left', { restDaysOverride: 30 });
  now += 20 * DAY;
  await log(set, 'flank-left');
  await actions.editDevice({ id: set.id, patch: { wearDays: 7, restDays: 30 } });
  await actions.addDevice({ ...STARTING_DETAILS.infusion, name: 'Pod' });
  await actions.deleteOrArchiveDevice(cgm.id);
  await actions.apply(saveCheck, { markId: markOf('lump').id, answer: 'gone', sizeMm: null });
  now = NOW;
  const after = november();

  // What may differ: when it was made, the median wears, and the rows of the two that were still on.
  const lasting = (page) =>
    page.replace(/made [^<]+|[\d.]+ d of \d+/g, '').replace(/<tr><td>2[78] Nov 2026, [^]*?<\/tr>/g, '');
  expect(lasting(after)).toBe(lasting(before));
  expect(TABLES.placements(before).filter((row) => !TABLES.placements(after).includes(row))).toEqual([
    expect.stringContaining('still on'),
    expect.stringContaining('still on'),
  ]);
  expect(findingsIn(after).slice(0, 3)).toEqual([
    'A Lump, still there: abdomen lower-left, upper outer spot. Noted 14 Oct 2026, 20 mm; the same on 15 Nov. 1 set went on it in this range, on 1 Nov.',
    'B Used while paused: front thighs. Paused since 14 Oct 2026. 1 set went there in this range, on 18 Nov.',
    'C Rash: back of right arm. Noted 17 Nov. No use logged since.',
  ]);
});

test("zones turned on today leave a past range's score and findings alone, and count for today's", async () => {
  const { actions, state } = await launchWith(caseLog('failing-sites'));
  const reportFor = (range) => reportOf(state().logbook, { range });
  const pageFor = (range) => pageOf(state().logbook, { range });
  const [before, pageBefore] = [reportFor(NOVEMBER), pageFor(NOVEMBER)];
  await actions.chooseZones('infusion', Object.fromEntries(ZONES.map(({ id }) => [id, true])));
  const [after, pageAfter] = [reportFor(NOVEMBER), pageFor(NOVEMBER)];
  expect([after.summary.score, pageAfter]).toEqual([before.summary.score, pageBefore]);
  expect(reportFor(daysEndingOn(TODAY, 90)).summary.score.enabledZones.size).toBe(26);
});

test('a range before the log began does not tell when it did', () => {
  expect(pageOf(logOf([[pump, 'arm-left', 1]]), { range: NOVEMBER })).toBe(
    pageOf(logOf(), { range: NOVEMBER }),
  );
});
