import { ZONES } from '@/lib/rules/logbook/zones';
import { LIGHT } from '@/lib/theme';
import { caseLog, logOf, pump, sensor } from '@/test/support/logs';

import { expect, printToPdf, test } from './app';

const sensorOnly = (placements) => logOf(placements, { devices: [sensor] });

test('1. Fresh install', async ({ app, page }) => {
  await app.open();
  await expect(page).toHaveURL('/setup');
  await app.choose('Sensor');
  await app.field('Name').fill('Sensor');
  await app.field('Stays on (days)').fill('10');
  await app.field('Skin rests (days)').fill('14');
  await app.button('Done').click();

  await expect(app.id('recommendation')).toContainText('Abdomen lower-leftNever used');
  for (const { id, label, view } of ZONES.filter(({ extra }) => !extra)) {
    await app.id(`view-${view}`).click();
    const starred = id === 'abdomen-lower-left';
    await expect(app.zone(id)).toHaveAccessibleName(`${label}, ready${starred ? ', recommended' : ''}`);
    await expect(app.id(`shape-${id}`)).toHaveAttribute(
      'fill',
      LIGHT.zone[starred ? 'recommended' : 'ready'].fill,
    );
  }
  expect(await app.stored('deviceTypes')).toMatchObject([
    { name: 'Sensor', kind: 'sensor', wearDays: 10, restDays: 14 },
  ]);
});

test('2. Logging a placement', async ({ app }) => {
  await app.open(sensorOnly([[sensor, 'arm-left', 40, 30]]));
  await app.log('abdomen-upper-left');
  await expect(app.id('toast')).toContainText('Sensor logged: Abdomen upper-left');
  await expect(app.zone('abdomen-upper-left')).toHaveAccessibleName(/^Abdomen upper-left, active/);
  await expect(app.id('shape-abdomen-upper-left')).toHaveAttribute('stroke', LIGHT.zone.active.stroke);
  await app.tab('History');
  await expect(app.id('history-row')).toContainText(['Abdomen upper-left', 'Back of left arm']);
});

test('3. Auto-close', async ({ app }) => {
  await app.open(sensorOnly([[sensor, 'abdomen-upper-left', 9]]));
  await app.log('thigh-front-right');
  const [first, second] = await app.stored();
  expect([first.removedAt, second.zoneId]).toEqual([second.placedAt, 'thigh-front-right']);
  await expect(app.id('shape-abdomen-upper-left')).toHaveAttribute('fill', LIGHT.zone.resting.fill);
  await expect(app.zone('abdomen-upper-left')).toHaveAccessibleName(
    'Abdomen upper-left, resting, ready in 14 days',
  );
});

test('4. Resting warning', async ({ app }) => {
  await app.open(sensorOnly([[sensor, 'abdomen-upper-left', 15, 5]]));
  await app.zone('abdomen-upper-left').tap();
  await expect(app.id('log-warning')).toContainText('Resting for 9 more days');
  await expect(app.id('log-save')).toHaveText('Log anyway');
  await app.finish(app.id('log-save'));
  expect((await app.stored())[1]).toMatchObject({ zoneId: 'abdomen-upper-left', removedAt: null });
});

test('5. Compliance score', async ({ app }) => {
  await app.open(caseLog('four-even'));
  await app.tab('Patterns');
  await app.id('range-30').click();
  await expect(app.id('score')).toHaveText('100');
});

test('6. Validation', async ({ app, page }) => {
  const log = logOf([[pump, 'arm-left', 5, 2]]);
  await app.open(log, '/placement/p0');
  await app.field('Removed at').fill('2026-12-31T08:00');
  await app.id('detail-save').click();
  await expect(page.getByText("Removal can't be earlier than placement")).toBeVisible();
  await expect(page).toHaveURL('/placement/p0');
  expect(await app.stored()).toEqual(log.placements);
});

test('7. Delete', async ({ app, page }) => {
  await app.open(
    logOf([
      [pump, 'arm-left', 9, 6],
      [pump, 'chest-left', 5, 2],
    ]),
  );
  await expect(app.zone('chest-left')).toHaveAccessibleName(/resting/);
  await app.tab('History');
  await app.id('history-row').first().click();
  await app.id('detail-delete').click();
  await app.finish(app.id('delete-confirm'));
  await expect(page).toHaveURL('/history');
  await expect(app.id('history-row')).toHaveText([/Back of left arm/]);
  await app.tab('Body');
  await expect(app.zone('chest-left')).toHaveAccessibleName('Left upper chest, ready');
});

test('8. Search', async ({ app }) => {
  await app.open(
    logOf([
      [pump, 'arm-left', 9, 6, 'bled slightly'],
      [pump, 'chest-left', 5, 2, 'fine'],
    ]),
    '/history',
  );
  await app.id('history-search').pressSequentially('bled');
  await expect(app.id('history-row')).toHaveText([/bled slightly/]);
});

test('9. Orientation', async ({ app, page }) => {
  await app.open(logOf());
  const before = await app.id('shape-abdomen-upper-left').boundingBox();
  expect(before.x + before.width).toBeLessThan(195);
  await app.tab('Settings');
  await app.choose('Facing me');
  await app.tab('Body');

  await expect(app.id('side-at-left')).toHaveText('Right side');
  expect((await app.id('shape-abdomen-upper-right').boundingBox()).x).toBeCloseTo(before.x, 0);
  await page.touchscreen.tap(before.x + before.width / 2, before.y + before.height / 2);
  await app.finish(app.id('log-save'));
  expect(await app.stored()).toMatchObject([{ zoneId: 'abdomen-upper-right' }]);
});

test('10. PDF export', async ({ app, context }) => {
  await app.open(caseLog('two-devices'));
  await app.tab('Patterns');
  await app.id('export-open').click();
  const { pages } = await printToPdf(context, await app.printedHtml());
  expect(pages[0]).toContain('73 of 100');
  expect(pages[0]).toContain('Abdomen lower-left 11 25% 5 d 25 Dec');
});

test('11. Offline', async ({ app, context }) => {
  await app.open(caseLog('four-even'));
  await context.setOffline(true);
  await app.log('abdomen-upper-left');
  await app.tab('History');
  await app.id('history-row').first().click();
  await app.id('detail-note').fill('written offline');
  await app.id('detail-save').click();
  await app.tab('Patterns');
  await app.id('export-open').click();
  expect(await app.printedHtml()).toContain('written offline');
  expect((await app.download('export-image')).bytes.subarray(1, 4).toString()).toBe('PNG');
});

test('12. Erase all data', async ({ app, page }) => {
  await app.open(caseLog('two-devices'), '/settings');
  await app.button('Erase all data').click();
  await expect(app.id('erase-confirm')).toBeDisabled();
  await app.field('Type ERASE to confirm').pressSequentially('ERASE');
  await app.finish(app.id('erase-confirm'));
  await expect(page).toHaveURL('/setup');
  await page.reload();
  await expect(app.button('Done')).toBeVisible();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});
