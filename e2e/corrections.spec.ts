import { ZONES } from '@/lib/rules/logbook/zones';
import { DAY, HOUR } from '@/lib/rules/time/instants';
import { isoAgo, logOf, NOW, pump, sensor } from '@/test/support/logs';

import { expect, test } from './app';

const endsOf = (placements) => placements.map(({ removedAt }) => removedAt);

test("a new rest leaves the past's score alone, unless earlier placements are corrected too", async ({
  app,
  page,
}) => {
  const inTurn = Array.from({ length: 29 }, (_, turn) => [pump, ZONES[turn % 7].id, 86 - turn * 3]);
  await app.open(logOf(inTurn), '/patterns');
  const before = await app.id('score').textContent();
  async function saveRest(...switches) {
    await app.tab('Settings');
    await page.getByRole('button', { name: /^Pump set/ }).click();
    await app.field('Skin rests (days)').fill('21');
    for (const name of switches) await app.sheet.getByRole('switch', { name }).click();
    await app.finish(app.id('save-device'));
    await app.tab('Patterns');
    return Number(await app.id('score').textContent());
  }
  expect(await saveRest()).toBe(Number(before));
  expect(await saveRest('Also correct earlier placements')).toBeLessThan(before - 30);
});

test('old sets entered in any order end when they were due, as estimates, with no question', async ({
  app,
}) => {
  await app.open(logOf([[pump, 'arm-left', 0.1]], { devices: [pump] }));
  for (const [zoneId, day] of [
    ['chest-left', 16],
    ['chest-right', 23],
    ['thigh-front-left', 19],
  ]) {
    await app.zone(zoneId).tap();
    await app.backDate(`2026-12-${day}T12:00`);
    await app.finish(app.id('log-save'));
  }
  expect(await app.stored()).toMatchObject([
    { zoneId: 'chest-left', removedAt: isoAgo(18) },
    { zoneId: 'thigh-front-left', removedAt: isoAgo(14), endEstimated: false },
    { zoneId: 'chest-right', removedAt: isoAgo(11), endEstimated: true },
    { removedAt: null },
  ]);
  await expect(app.zone('chest-left')).toHaveAccessibleName('Left upper chest, ready');
});

for (const [name, correct, end] of [
  ['its device is changed', (app) => app.choose('Sensor'), null],
  ['its start moves later', (app) => app.field('Placed at').fill('2027-01-06T00:00'), isoAgo(0.5)],
]) {
  test(`the set before an entry runs on when ${name}`, async ({ app, page }) => {
    await app.open(
      logOf([
        [pump, 'chest-left', 2.5],
        [pump, 'arm-left', 1],
      ]),
      '/placement/p1',
    );
    await correct(app);
    await app.id('detail-save').click();
    await expect(page).toHaveURL('/history');
    expect(endsOf(await app.stored())).toEqual([end, null]);
  });
}

test('back-dating onto a zone that was taken since warns, in Quick Log and in Placement Detail', async ({
  app,
  page,
}) => {
  await app.open(logOf([[sensor, 'chest-left', 0.1]]));
  await app.id('device-pump').click();
  await app.zone('chest-left').tap();
  await app.id('log-when').click();
  await app.choose('Yesterday');
  await expect(app.id('log-warning')).toContainText('sensor');
  await app.button('Change zone').click();
  await app.id('choose-chest-right').click();
  await app.finish(app.id('log-save'));

  await app.tab('History');
  await app.id('history-row').last().click();
  await app.id('detail-zone').click();
  await app.finish(app.id('choose-chest-left'));
  await expect(page.getByTestId('log-warning')).toContainText('sensor');
  await expect(app.id('detail-save')).toHaveText('Save anyway');
});

test('the same zone logged again "3 h ago" offers to correct the time, and leaves one entry', async ({
  app,
}) => {
  await app.open(logOf([[pump, 'arm-left', 3]], { devices: [pump] }));
  await app.log('chest-left');
  await app.zone('chest-left').tap();
  await app.id('log-when').click();
  await app.choose('3 h ago');
  await app.finish(app.button('Correct its time'));
  const [before, corrected, ...others] = await app.stored();
  expect([before.removedAt, corrected.removedAt, others]).toEqual([corrected.placedAt, null, []]);
  expect(NOW - Date.parse(corrected.placedAt)).toBeCloseTo(3 * HOUR, -5);
});

test('a sensor that was marked removed is still the one selected 25 hours later', async ({ app }) => {
  await app.open(
    logOf([
      [sensor, 'arm-left', 11, 25 / 24],
      [pump, 'chest-left', 1],
    ]),
  );
  await expect(app.id('device-sensor')).toBeChecked();
});

test('within a day, what is due and what is ready give a time', async ({ app }) => {
  await app.open(
    logOf(
      [
        [pump, 'chest-left', 17, 14 - 10 / 1440],
        [pump, 'arm-left', 3 - 10 / 24],
      ],
      { devices: [pump] },
    ),
  );
  await expect(app.id('device-pump')).toHaveAccessibleName('Pump set, Due 10:00 pm');
  await app.zone('chest-left').tap();
  await expect(app.id('log-warning')).toContainText('12:10 pm');
  await expect(app.id('log-warning')).not.toContainText('more day');
});

for (const ahead of [12 * HOUR, 365 * DAY]) {
  test(`after a clock that was ${ahead / HOUR} hours ahead, the question comes before any recommendation`, async ({
    app,
    page,
  }) => {
    await app.open(logOf([[pump, 'abdomen-lower-left', 17, 13.7]], { devices: [pump] }));
    for (const time of [NOW + ahead, NOW]) {
      await page.clock.setSystemTime(time);
      await page.reload();
      await expect.poll(() => app.stored('clock')).toBeGreaterThanOrEqual(NOW + ahead);
    }
    await expect(app.id('clock-notice')).toBeVisible();
    await expect(app.id('recommendation')).toHaveCount(0);
    await app.button('Yes, the clock is right').click();
    await expect(app.zone('abdomen-lower-left')).toHaveAccessibleName(/resting/);
  });
}

test('an entry made while the clock was a year ahead is led to', async ({ app, page }) => {
  await app.open(logOf([[pump, 'chest-left', 5, 2]]));
  await page.clock.setSystemTime(NOW + 365 * DAY);
  await app.log('chest-right');
  await page.clock.setSystemTime(NOW);
  await page.reload();

  await app.button('Yes, the clock is right').click();
  await expect(app.id('history-row')).toHaveText([/Right upper chest.*2028/]);
  await app.id('history-row').click();
  await app.id('detail-delete').click();
  await app.finish(app.id('delete-confirm'));
  await app.tab('Body');
  await expect(app.zone('chest-left')).toHaveAccessibleName(/resting/);
  await expect(app.id('future-notice')).toHaveCount(0);
});
