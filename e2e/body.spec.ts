import { DAY, HOUR, toIso } from '@/lib/rules/time';
import { ZONES } from '@/lib/rules/zones';
import { caseLog, daysAgo, logOf, NOW, pump, sensor } from '@/test/support/logs';

import { drive, expect, test } from './app';

const wearing = () => logOf([[pump, 'abdomen-upper-left', 2]]);

for (const name of ['two-devices', 'child-none-ready']) {
  test(`for ${name} at 390×844, every zone takes a thumb and nothing scrolls`, async ({ app, page }) => {
    await app.open(caseLog(name));
    // Less a phone's status bar and home bar, which a browser does not have.
    await page.setViewportSize({ width: 390, height: 844 - 47 - 34 });
    const tabBarTop = (await page.getByRole('tablist').boundingBox()).y;
    for (const { id, view } of ZONES) {
      await app.id(`view-${view}`).click();
      const { y, width, height } = await app.zone(id).boundingBox();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
      expect(y + height).toBeLessThan(tabBarTop);
    }
    const scrolling = await page
      .locator('div')
      .evaluateAll(
        (all) =>
          all.filter(
            (div) => getComputedStyle(div).overflowY === 'auto' && div.scrollHeight > div.clientHeight,
          ).length,
      );
    expect(scrolling).toBe(0);
  });
}

test('two taps log the recommended zone, even on the other view, and it is there after a reload', async ({
  app,
  page,
}) => {
  await app.open(logOf([], { only: ['arm-left'], devices: [pump] }));
  await expect(app.id('recommendation')).toContainText('On the back');
  await app.id('recommendation-log').tap();
  await app.finish(app.id('log-save'));
  await expect(app.zone('arm-left')).toHaveAccessibleName(/active/);
  await page.reload();
  await expect(app.id('device-pump')).toHaveAccessibleName('Pump set, Day 1 of 3');
});

test('with too few zones the card names the first to free up, and leads to Settings', async ({
  app,
  page,
}) => {
  await app.open(caseLog('child-none-ready'));
  await expect(app.id('recommendation')).toContainText('Back of left armFrees up first, on Mon 11 Jan');
  await expect(app.id('zone-shortage')).toContainText('needs about 9 zones, and 6 are on');
  await app.id('zone-shortage').click();
  await expect(page).toHaveURL('/settings');
});

test('a double tap opens and saves once, and Undo restores what was there', async ({ app }) => {
  await app.open(wearing());
  await app.zone('chest-right').dblclick({ delay: 30 });
  await app.id('log-save').dblclick({ delay: 30 });
  await expect(app.sheet).toHaveCount(0);
  expect(await app.stored()).toHaveLength(2);
  await app.id('toast-undo').click();
  await expect(app.id('toast')).toContainText('Undone');
  expect(await app.stored()).toEqual(wearing().placements);
});

test('a toast moves no zone, and covers none beyond reach', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open(logOf());
  const before = await app.zone('thigh-front-left').boundingBox();
  await app.log('chest-left');
  expect(await app.zone('thigh-front-left').boundingBox()).toEqual(before);
  await app.zone('thigh-front-left').evaluate((zone) => zone.scrollIntoView({ block: 'end' }));
  const [zone, toast] = await Promise.all([
    app.zone('thigh-front-left').boundingBox(),
    app.id('toast').boundingBox(),
  ]);
  expect(zone.y + zone.height).toBeLessThanOrEqual(toast.y);
});

test('zone, device, time and note can all be changed in the sheet', async ({ app }) => {
  await app.open(wearing());
  await app.zone('chest-left').tap();
  await app.id('log-note').pressSequentially('typed with one hand');
  await app.button('Change zone').click();
  await app.id('choose-arm-right').click();
  await app.sheet.getByRole('radio', { name: 'Sensor' }).click();
  await app.choose('3 h ago');
  await app.finish(app.id('log-save'));

  const [pumpSet, logged] = await app.stored();
  expect(pumpSet.removedAt).toBeNull();
  expect(logged).toMatchObject({ zoneId: 'arm-right', deviceTypeId: 'sensor', note: 'typed with one hand' });
  expect(Date.parse(logged.createdAt) - Date.parse(logged.placedAt)).toBeCloseTo(3 * HOUR, -4);
});

test('back-dating offers a trim; declining saves nothing and keeps the form', async ({ app }) => {
  const log = logOf([
    [pump, 'chest-left', 7],
    [pump, 'chest-right', 1],
  ]);
  await app.open(log);
  await app.zone('thigh-front-left').tap();
  await app.field('Placed at').fill('2027-01-02T12:00');
  await expect(app.id('log-effects')).toContainText('This one ends Tue 5 Jan, 12:00 pm');
  // The second half of this double tap falls where "Trim and save" appears.
  await app.id('log-save').dblclick();
  await app.button('Go back').click();
  await expect(app.field('Placed at')).toHaveValue('2027-01-02T12:00');
  expect(await app.stored()).toEqual(log.placements);

  await app.id('log-save').click();
  await app.finish(app.id('trim-save'));
  expect((await app.stored()).map(({ removedAt }) => removedAt)).toEqual([
    toIso(daysAgo(4)),
    toIso(daysAgo(1)),
    null,
  ]);
});

test('a half-typed time blocks Save, and is not wiped while it is typed', async ({ app }) => {
  await app.open(wearing());
  await app.id('recommendation-log').tap();
  await app.field('Placed at').fill('0002-01-05T10:00');
  await expect(app.sheet).toContainText('Enter a full date and time');
  await expect(app.field('Placed at')).toHaveValue('0002-01-05T10:00');
  await expect(app.id('log-save')).toBeDisabled();
});

test('Cancel, a swipe down and Escape discard; a stray tap outside does not lose a note', async ({
  app,
  page,
}) => {
  await app.open(wearing());
  const discards = [
    () => app.button('Cancel').click(),
    () => app.touch(app.sheet.getByRole('heading'), { dragDown: 380 }),
    () => page.keyboard.press('Escape'),
  ];
  for (const discard of discards) {
    await app.id('recommendation-log').tap();
    await expect(app.id('log-note')).toHaveValue('');
    await app.id('log-note').click();
    await app.id('log-note').fill('a note');
    await page.touchscreen.tap(195, 30);
    await expect(app.sheet).toHaveAttribute('aria-modal', 'true');
    await discard();
    await expect(app.sheet).toHaveCount(0);
  }
  expect(await app.stored()).toHaveLength(1);
});

test('a keyboard can log a zone', async ({ app, page }) => {
  await app.open(logOf());
  await app.zone('chest-right').press('Enter');
  await expect(app.sheet).toHaveAccessibleName('Right upper chest');
  await app.id('log-save').press('Enter');
  await expect(page.getByRole('alert')).toContainText('Pump set logged: Right upper chest');
});

test("a browser's screen reader can log a zone or open its details", async ({ app }) => {
  await app.open(logOf());
  await app.zone('chest-right').dispatchEvent('contextmenu');
  await expect(app.sheet).toContainText('Last usedNever');
  await app.finish(app.button('Close'));
  await app.zone('chest-right').dispatchEvent('click');
  await app.finish(app.id('log-save'));
  expect(await app.stored()).toMatchObject([{ zoneId: 'chest-right' }]);
});

test('a long press shows details, and turns the zone off', async ({ app }) => {
  await app.open(
    logOf([
      [pump, 'chest-left', 100, 97],
      [pump, 'chest-left', 5, 2],
    ]),
  );
  await app.hold('chest-left');
  await expect(app.sheet).toContainText(
    'StatusResting, ready in 12 daysLast usedFri 1 Jan, Pump setLast 90 days1 placement',
  );
  await app.sheet.getByRole('switch').click();
  await app.finish(app.button('Close'));
  await expect(app.zone('chest-left')).toHaveAccessibleName('Left upper chest, disabled, turned off');
  await app.zone('chest-left').tap();
  await expect(app.id('log-warning')).toContainText('This zone is turned off');
});

test('a device is marked removed without a long press, and is selected at the next launch', async ({
  app,
  page,
}) => {
  await app.open(
    logOf([
      [pump, 'chest-left', 3],
      [sensor, 'chest-right', 2],
    ]),
  );
  await app.id('device-sensor').click();
  await app.id('mark-removed').click();
  await app.choose('1 h ago');
  await page.getByRole('checkbox', { name: 'Fell off' }).click();
  await app.finish(app.id('removal-save'));
  await page.reload();
  await expect(app.id('device-sensor')).toBeChecked();
  await expect(app.id('device-sensor')).toHaveAccessibleName('Sensor, Not on');
  expect((await app.stored())[1].note).toBe('Fell off');
});

test('statuses stay current while the app is open', async ({ app, page }) => {
  await app.open(logOf([[pump, 'chest-left', 17, 13.9]]));
  await expect(app.zone('chest-left')).toHaveAccessibleName(/resting/);
  await page.clock.fastForward(3 * HOUR);
  await expect(app.zone('chest-left')).toHaveAccessibleName('Left upper chest, ready');
});

test('a clock that was a year ahead is asked about, and leads to the entry made meanwhile', async ({
  app,
  page,
}) => {
  await app.open(logOf([[pump, 'chest-left', 5, 2]]));
  await page.clock.setSystemTime(NOW + 365 * DAY);
  await app.log('chest-right');
  await page.clock.setSystemTime(NOW);
  await page.reload();
  await expect(app.zone('chest-left')).toHaveAccessibleName(/ready/);

  await app.button('Yes, the clock is right').click();
  await expect(app.id('history-row')).toHaveText([/Right upper chest.*2028/]);
  await app.id('history-row').click();
  await app.id('detail-delete').click();
  await app.finish(app.id('delete-confirm'));
  await app.tab('Body');
  await expect(app.zone('chest-left')).toHaveAccessibleName(/resting/);
  await expect(app.id('future-notice')).toHaveCount(0);
});

test("two browser tabs do not undo each other's entries", async ({ app, context }) => {
  await app.open(logOf());
  const other = drive(await context.newPage());
  await other.open();
  await expect(other.zone('chest-left')).toBeVisible();
  await app.log('chest-left');
  await expect(other.zone('chest-left')).toHaveAccessibleName(/active/);
  await other.log('chest-right');
  expect(await app.stored()).toHaveLength(2);
});
