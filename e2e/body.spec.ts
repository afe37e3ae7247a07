import { ZONES } from '@/lib/rules/logbook/zones';
import { availabilityAt } from '@/lib/rules/skin/availability';
import { HOUR, toIso } from '@/lib/rules/time/instants';
import { caseLog, daysAgo, logOf, NOW, pump, sensor } from '@/test/support/logs';

import { expect, test } from './app';

const wearing = () => logOf([[pump, 'abdomen-upper-left', 2]]);

const EVERY_ZONE = ZONES.map(({ id }) => id);

for (const [name, log] of [
  ...['two-devices', 'child-none-ready', 'abdomen-only', 'failing-sites'].map((name) => [
    name,
    caseLog(name),
  ]),
  ['all 26 zones', logOf([[pump, 'calf-left', 2]], { only: EVERY_ZONE })],
]) {
  test(`for ${name} at 390×844, every zone takes a thumb and nothing scrolls`, async ({ app, page }) => {
    await app.open(log);
    await page.setViewportSize({ width: 360, height: 640 });
    await expect(app.id('view-back')).toBeInViewport({ ratio: 1 });
    // Less a phone's status bar and home bar, which a browser does not have.
    await page.setViewportSize({ width: 390, height: 844 - 47 - 34 });
    const tabBarTop = (await page.getByRole('tablist').boundingBox()).y;
    for (const { id, view } of availabilityAt(log, NOW).flatMap(({ zone, leftOut }) =>
      leftOut ? [] : zone,
    )) {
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
  await app.open(logOf([[pump, 'chest-left', 2]], { only: ['arm-left', 'chest-left'], devices: [pump] }));
  await expect(app.id('recommendation')).toContainText('On the back');
  await app.id('recommendation-log').tap();
  await app.finish(app.id('log-save'));
  await expect(app.zone('arm-left')).toHaveAccessibleName(/active/);
  await page.reload();
  await expect(app.id('device-pump')).toHaveAccessibleName('Pump set, Due Sat');
});

test('with too few zones the card names the first to free up, and offers spots', async ({ app }) => {
  await app.open(caseLog('child-none-ready'));
  await expect(app.id('recommendation')).toContainText('Back of left armFrees up first, on Mon 11 Jan');
  await expect(app.id('zone-shortage')).toHaveText(
    'Sets need about 9 zones for the skin to rest. You have 6.Track spots',
  );
  await app.id('track-spots').click();
  await expect(app.id('zone-shortage')).toHaveCount(0);
});

test('a shortage that spots would not mend leads to the picker', async ({ app, page }) => {
  await app.open(logOf([], { only: ['arm-left'] }));
  await app.id('zone-shortage').getByRole('button').click();
  await expect(page).toHaveURL('/zones/infusion');
});

test('a double tap opens and saves once, and Undo restores what was there', async ({ app }) => {
  await app.open(wearing());
  await app.doubleTap(app.zone('chest-right'));
  await app.doubleTap(app.id('log-save'));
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
  await app.id('log-device').click();
  await app.sheet.getByRole('radio', { name: 'Sensor' }).click();
  await app.id('log-when').click();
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
  await app.id('device-pump').click();
  await app.zone('thigh-front-left').tap();
  await app.backDate('2027-01-02T12:00');
  await expect(app.id('log-effects')).toContainText('This one ends Tue 5 Jan, 12:00 pm');
  // The second half of this double tap falls where "Trim and save" appears.
  await app.doubleTap(app.id('log-save'));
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
  await app.backDate('0002-01-05T10:00');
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
  await expect(app.zone('chest-left')).toHaveAccessibleName(
    'Left upper chest, disabled, not used for sets or pods',
  );
  await app.zone('chest-left').tap();
  await expect(app.id('log-warning')).toContainText('not used for sets or pods');
});

test('a device is marked removed without a long press, and is selected at the next launch', async ({
  app,
  page,
}) => {
  await app.open(
    logOf([
      [pump, 'chest-left', 1],
      [sensor, 'chest-right', 0.9],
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
  expect((await app.stored())[1]).toMatchObject({ problems: ['fellOff'], note: '' });
});

test('statuses stay current while the app is open', async ({ app, page }) => {
  await app.open(logOf([[pump, 'chest-left', 17, 13.9]]));
  await expect(app.zone('chest-left')).toHaveAccessibleName(/resting/);
  await page.clock.fastForward(3 * HOUR);
  await expect(app.zone('chest-left')).toHaveAccessibleName('Left upper chest, ready');
});

test('a device whose zones are all on the back shows the back', async ({ app }) => {
  const setsOnly = EVERY_ZONE.filter((id) => id !== 'arm-left').map((id) => [
    id,
    { allowedKinds: ['infusion'] },
  ]);
  await app.open(logOf([], { zones: Object.fromEntries(setsOnly) }));
  for (const [device, view] of [
    ['pump', 'front'],
    ['sensor', 'back'],
  ]) {
    await app.id(`device-${device}`).click();

    await expect(app.id(`view-${view}`)).toBeChecked();
  }
});

test('before its first placement, a device invites a tap on where it is now', async ({ app }) => {
  await app.open(wearing());
  await app.id('device-pump').click();
  await expect(app.id('on-now')).toHaveText('On now · for 2 dAbdomen upper-leftMark removed');
  await app.id('device-sensor').click();
  await expect(app.id('on-now')).toContainText('Tap where it is now');
});

test('opening a sheet writes nothing, and Undo outlasts it', async ({ app, page }) => {
  const everything = () => page.evaluate(() => ({ ...localStorage }));
  await app.open(wearing());
  await app.log('chest-left');
  const before = await everything();
  await app.zone('chest-right').tap();
  await app.finish(app.button('Cancel'));
  expect(await everything()).toEqual(before);
  await app.id('toast-undo').click();
  await expect.poll(app.stored).toEqual(wearing().placements);
});
