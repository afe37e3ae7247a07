import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { DAY } from '@/lib/rules/time/instants';
import { caseLog, logOf, NOW, pump, sensor } from '@/test/support/logs';
import { leftForStay, onDay, plannedZones } from '@/test/support/plans';

import { expect, test } from './app';

const siteOf = ({ zoneId, spot, startEstimated, endEstimated }) => [
  zoneId,
  spot,
  startEstimated,
  endEstimated,
];

test('"Yes" is one tap, can be undone, and is asked again half a wear later', async ({ app, page }) => {
  await app.open(caseLog('one-forgotten'));
  await expect(app.id('still-on')).toContainText('After 6 days, is it still on Right upper buttock?');
  await expect(app.id('on-now')).toHaveCount(0);
  await expect(app.id('mark-removed')).toBeVisible();
  await app.id('still-on-yes').click();
  await expect(app.id('still-on-yes')).toHaveCount(0);
  await app.id('toast-undo').click();
  await app.id('still-on-yes').click();
  await expect(app.id('on-now')).toBeVisible();

  await page.clock.setSystemTime(NOW + 1.6 * DAY);
  await page.reload();
  await expect(app.id('still-on')).toContainText('After 7 days');
});

test('a forgotten change is mended in three taps, reads "about", and can then be set', async ({ app }) => {
  await app.open(caseLog('one-forgotten'));
  await app.id('still-on-no').click();
  await expect(app.id('choose-abdomen-lower-left')).toHaveAccessibleName(/most likely/);
  await expect(app.id('catch-up-save')).toBeDisabled();
  await app.id('choose-abdomen-lower-left').click();
  await app.finish(app.id('catch-up-save'));
  expect((await app.stored()).slice(-2).map(siteOf)).toEqual([
    ['buttock-right', null, false, true],
    ['abdomen-lower-left', null, true, false],
  ]);
  await expect(app.id('recommendation')).not.toContainText('Abdomen lower-left');
  await expect(app.id(`device-${caseLog('one-forgotten').deviceTypes[0].id}`)).toContainText('Was due about');

  await app.tab('History');
  await expect(app.id('history-row').first()).toContainText('About Sun 3 Jan');
  await app.id('history-row').first().click();
  await app.field('Placed at').fill('2027-01-03T08:00');
  await app.id('detail-save').click();
  await expect(app.id('history-row').first()).toContainText('Sun 3 Jan, 8:00 am');
  expect((await app.stored()).slice(-2).map(siteOf).flat()).not.toContain(true);
});

test('an ordinary change stays two taps while the question is unanswered', async ({ app }) => {
  await app.open(caseLog('one-forgotten'));
  await app.id('recommendation-log').click();
  await app.finish(app.id('log-save'));
  const [old, latest] = (await app.stored()).slice(-2);
  expect(old).toMatchObject({ removedAt: latest.placedAt, stillOnAt: null });
});

test('from Quick Log, "No" leads through catching up and back, with the note kept', async ({ app }) => {
  await app.open(caseLog('one-forgotten'));
  await app.id('recommendation-log').click();
  await app.id('log-note').fill('kept');
  await app.id('still-on-no').click();
  await expect(app.sheet).toHaveAccessibleName('Where was the one you just took off?');
  for (const handle of ['choose-thigh-front-left', 'old-site', 'skin-bruise', 'catch-up-save'])
    await app.id(handle).click();
  await expect(app.id('old-site')).toContainText('Ends Left front thigh');
  await app.finish(app.id('log-save'));
  expect((await app.stored()).slice(-2)).toMatchObject([
    { zoneId: 'thigh-front-left' },
    { note: 'kept', removedAt: null },
  ]);
  expect(await app.stored('skinMarks')).toMatchObject([
    { zoneId: 'buttock-right', avoidUntil: expect.stringMatching(/^2027-01-20/) },
  ]);
});

test("when the card's site turns out to be the one just taken off, the next is one tap away", async ({
  app,
  page,
}) => {
  await app.open(caseLog('one-forgotten'));
  await app.id('recommendation-log').click();
  await app.id('still-on-no').click();
  await page.getByRole('radio', { name: /most likely/ }).click();
  await app.id('catch-up-save').click();
  await app.id('log-warning').getByRole('button', { name: /^Use / }).click();
  await expect(app.id('log-warning')).toHaveCount(0);
  await app.finish(app.id('log-save'));
  const [missed, latest] = (await app.stored()).slice(-2);
  expect(missed).toMatchObject({ startEstimated: true, removedAt: latest.placedAt });
  expect(latest.zoneId).not.toBe(missed.zoneId);
});

test('weeks away start as "Not known", and a day or a row can be given', async ({ app }) => {
  await app.open(caseLog('three-weeks-away'));
  await app.id('still-on-no').click();
  await app.id('choose-thigh-outer-right').click();
  await expect(app.id('catch-up-row')).toHaveText(Array(5).fill(/Not known/));
  await app.id('catch-up-row').last().click();
  await app.id('choose-thigh-front-left').click();
  await app.choose('Another time');
  await app.choose('Mon 4 Jan');
  await expect(app.id('catch-up-save')).toHaveText('Save 2 sites');
  await app.finish(app.id('catch-up-save'));
  expect((await app.stored()).slice(-3).map(({ placedAt, removedAt }) => [placedAt, removedAt])).toEqual([
    ['2026-12-16T05:00:00.000Z', '2026-12-19T05:00:00.000Z'],
    ['2026-12-31T05:00:00.000Z', '2027-01-04T05:00:00.000Z'],
    ['2027-01-04T05:00:00.000Z', null],
  ]);
});

test("Quick Log's days reach back to the last placement, and give an estimate", async ({ app, page }) => {
  await app.open(logOf([[pump, 'arm-left', 3.5]]));
  await app.id('recommendation-log').click();
  await app.id('log-when').click();
  await expect(page.getByRole('radio', { name: / Jan$/ })).toHaveText(['Mon 4 Jan', 'Sun 3 Jan']);
  await app.choose('Mon 4 Jan');
  await app.finish(app.id('log-save'));
  expect((await app.stored())[1]).toMatchObject({
    placedAt: expect.stringMatching(/^2027-01-04T17:0/),
    startEstimated: true,
  });
});

test('a plan is shared, followed for 12 days without the phone, and each device is caught up in three taps', async ({
  app,
  page,
}) => {
  const log = logOf([
    [sensor, 'arm-left', 1.5],
    [pump, 'abdomen-upper-left', 1],
  ]);
  await app.open(log);
  await app.id('open-coming-up').click();
  await app.id('plan-14').click();
  await app.id('plan-share').click();
  await expect.poll(async () => (await app.stored('prefs')).sharedPlan?.steps.length).toBeGreaterThan(4);
  const later = NOW + 12 * DAY;
  const taken = (await app.stored('prefs')).sharedPlan.steps.filter(({ at }) => Date.parse(at) < later);
  await page.clock.setSystemTime(later);
  await page.goto('/');

  for (const { name } of [sensor, pump]) {
    await app.id('still-on-no').click();
    await expect(app.sheet).toContainText(name);
    await page.getByRole('radio', { name: /most likely/ }).click();
    await app.finish(app.id('catch-up-save'));
  }
  expect((await app.stored()).slice(2).map(({ zoneId }) => zoneId)).toEqual(
    taken.map(({ zoneId }) => zoneId),
  );
  for (const { id } of [pump, sensor]) {
    await app.id(`device-${id}`).click();
    for (const { zoneId } of taken)
      await expect(app.id('recommendation')).not.toContainText(ZONE_BY_ID[zoneId].label);
  }
  await app.tab('Patterns');
  await expect(app.id('summary')).toContainText('estimate');
  await expect(app.id('summary')).not.toContainText('longer than planned');
  await expect(app.id('findings')).toContainText('Nothing stands out');
});

test('on a small phone with every zone on, the star is in sight, and then the choice of times', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const log = leftForStay();
  log.prefs.sharedPlan.steps[1].zoneId = 'buttock-right';
  await app.open(log);
  await app.id('still-on-no').click();
  await expect(app.id('choose-buttock-right')).toHaveAccessibleName(/most likely/);
  await app.settled();
  expect((await app.id('choose-buttock-right').boundingBox()).y).toBeLessThan(320);
  await app.id('choose-buttock-right').click();
  for (const name of ['Yesterday', 'Just now'])
    await expect(page.getByRole('radio', { name })).toBeInViewport({ ratio: 1 });
});

test('after a set came off early, the steps before the tapped zone are rows, and Save asks since when', async ({
  app,
}) => {
  const log = leftForStay();
  const used = plannedZones(log).slice(0, 3);
  await app.open(log);
  await app.id('still-on-no').click();
  await app.id(`choose-${used[2]}`).click();
  await expect(app.sheet).toContainText('Before that, by the plan of 30 Dec');
  await expect(app.id('catch-up-row')).toContainText(used.slice(0, 2).map((id) => ZONE_BY_ID[id].label));
  await app.button('Save 3 sites').click();
  await expect(app.sheet).toContainText('Choose when it went on');
  expect(await app.stored()).toHaveLength(1);

  await app.id('catch-up-now').click();
  await app.finish(app.id('catch-up-save'));
  expect((await app.stored()).map(({ zoneId }) => zoneId)).toEqual(['chest-left', ...used]);
});

test('held and resting skin say so, and rows are kept when the zone is changed', async ({ app }) => {
  const rows = app.id('catch-up-row');
  await app.open(caseLog('untidy-stay'));
  await app.id('still-on-no').click();
  await expect(app.id('choose-abdomen-upper-left')).toContainText('Paused');
  await app.id('choose-buttock-right').click();
  await expect(app.id('catch-up-warning')).toContainText('still resting');
  await expect(rows.nth(1)).toContainText('Not knownThe plan had Abdomen upper-left, which was paused.');
  await rows.nth(1).click();
  await app.id('choose-abdomen-upper-left').click();
  await expect(rows.nth(1)).toContainText('This zone was paused');
  await rows.first().click();
  await app.button('Not known').click();

  await app.id('catch-up-add').click();
  await app.id('catch-up-add').click();
  await rows.last().click();
  await app.button('Remove').click();
  await rows.last().click();
  await app.id('choose-thigh-outer-right').click();
  await app.button('Change zone').click();
  await app.id('choose-thigh-front-left').click();
  await expect(app.id('catch-up-warning')).toHaveCount(0);
  await expect(rows).toHaveCount(4);
  await app.finish(app.button('Save 4 sites'));
  expect((await app.stored()).slice(-5).map(({ zoneId }) => zoneId)).toEqual([
    'abdomen-lower-left',
    'abdomen-upper-left',
    'abdomen-upper-right',
    'thigh-outer-right',
    'thigh-front-left',
  ]);
});

test('a zone that was never used can be the answer, and so can none', async ({ app }) => {
  await app.open(logOf([[pump, 'arm-left', 6]]));
  for (const handle of ['still-on-no', 'catch-up-other', 'choose-flank-left']) await app.id(handle).click();
  await expect(app.sheet).toHaveAccessibleName(ZONE_BY_ID['flank-left'].label);
  await app.finish(app.button('Cancel'));
  for (const handle of ['still-on-no', 'catch-up-none']) await app.id(handle).click();
  await app.finish(app.id('catch-up-save'));
  expect((await app.stored()).map(siteOf)).toEqual([['arm-left', null, false, true]]);
});

test('with two zones and spots, catching up from Quick Log leads to a rested spot in one tap', async ({
  app,
  page,
}) => {
  await app.open(
    logOf([[pump, 'arm-left/upper', 6]], {
      devices: [pump],
      only: ['arm-left', 'arm-right'],
      prefs: { trackSpots: true },
    }),
  );
  await app.id('recommendation-log').click();
  await app.id('still-on-no').click();
  await page.getByRole('radio', { name: /most likely/ }).click();
  await app.id('catch-up-save').click();
  await app
    .id('log-warning')
    .getByRole('button', { name: /^Use .* spot$/ })
    .click();
  await expect(app.id('log-save')).toHaveText('Save');
  await app.finish(app.id('log-save'));
  const places = (await app.stored()).map(({ zoneId, spot }) => spot && `${zoneId}/${spot}`);
  expect(new Set(places.filter(Boolean)).size).toBe(3);
});

test("pausing the plan's skin says so and leads to Coming up, which says so until a new plan is shared", async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime(onDay(2));
  await app.open(leftForStay());
  for (const handle of ['open-skin', 'pause-add', 'region-abdomen', 'pause-save'])
    await app.id(handle).click();
  await expect(app.id('toast')).toContainText('The shared plan uses this skin');
  await expect(app.id('toast-undo')).toBeVisible();
  await app.id('toast-sequel').click();
  await expect(app.id('plan-outdated')).toContainText('Abdomen');
  await app.id('plan-share').click();
  await expect(app.id('plan-outdated')).toHaveCount(0);
});

test("marking a lump on the plan's skin from its zone's sheet says so too", async ({ app, page }) => {
  const log = leftForStay();
  await page.clock.setSystemTime(onDay(2));
  await app.open(log);
  await app.hold(plannedZones(log)[0]);
  for (const handle of ['mark-add', 'mark-save', 'toast-sequel']) await app.id(handle).click();
  await expect(app.sheet).toHaveCount(0);
  await expect(app.id('plan-outdated')).toBeVisible();
});
