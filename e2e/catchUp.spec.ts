import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { DAY } from '@/lib/rules/time/instants';
import { caseLog, logOf, NOW, pump, sensor } from '@/test/support/logs';

import { expect, test } from './app';

const siteOf = ({ zoneId, spot, startEstimated, endEstimated }) => [
  zoneId,
  spot,
  startEstimated,
  endEstimated,
];

test('"Yes" is one tap, can be undone, and is asked again one wear later', async ({ app, page }) => {
  await app.open(caseLog('one-forgotten'));
  await expect(app.id('still-on')).toContainText('After 6 days, is it still on Right upper buttock?');
  await expect(app.id('on-now')).toHaveCount(0);
  await expect(app.id('mark-removed')).toBeVisible();
  await app.id('still-on-yes').click();
  await expect(app.id('still-on-yes')).toHaveCount(0);
  await app.id('toast-undo').click();
  await app.id('still-on-yes').click();
  await expect(app.id('on-now')).toBeVisible();

  await page.clock.setSystemTime(NOW + 3.1 * DAY);
  await page.reload();
  await expect(app.id('still-on')).toContainText('After 9 days');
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
  await expect(app.id('catch-up-row')).toHaveText(Array(5).fill(/Not known/));
  await app.id('catch-up-row').last().click();
  await app.id('choose-thigh-front-left').click();
  await app.id('choose-thigh-outer-right').click();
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

  for (const { id } of [pump, sensor]) {
    await app.id(`device-${id}`).click();
    await app.id('still-on-no').click();
    await expect(app.sheet).toContainText('From the plan shared on 6 Jan');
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
  await expect(app.id('findings')).toContainText('estimate');
  await expect(app.id('findings')).not.toContainText('past the plan');
});

test('on a small phone with every zone on, the presumed day and "Just now" are both in sight', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open(logOf([[pump, 'arm-left', 15]]));
  await app.id('still-on-no').click();
  for (const name of ['About Sun 3 Jan', 'Just now'])
    await expect(page.getByRole('radio', { name })).toBeInViewport({ ratio: 1 });
});
