import { toIso } from '@/lib/rules/time/instants';
import { writeBackup } from '@/lib/storage/backup';
import { version } from '@/package.json';
import { caseLog, daysAgo, logOf, NOW, pump, sensor } from '@/test/support/logs';

import { expect, test } from './app';

const threeSets = () =>
  logOf([
    [pump, 'chest-left', 9, 6, 'first\nsecond'],
    [pump, 'chest-right', 6],
    [pump, 'arm-left', 3],
  ]);

test('setup adds several devices in the order given, and names what is wrong', async ({ app, page }) => {
  await app.open();
  await app.button('Add another').click();
  await app.field('Stays on (days)').last().fill('31');
  await app.button('Done').click();
  await expect(page.getByText('Wear must be a whole number from 1 to 30')).toBeVisible();
  await app.field('Stays on (days)').last().fill('14');
  await app.button('Done').click();
  await expect(page.getByRole('radiogroup', { name: 'Device' })).toContainText(
    /Pump setNot on.*SensorNot on/,
  );
});

test('History has two empty states, four filters and a virtualised list', async ({ app, page }) => {
  await app.open(logOf(), '/history');
  await expect(page.getByText('No placements yet')).toBeVisible();
  await app.button('Open Body').click();
  await app.tab('Settings');
  await app.pickBackup(writeBackup(caseLog('two-devices'), NOW));
  await app.finish(app.id('backup-confirm'));
  await app.tab('History');
  await expect(page.getByText('96 placements', { exact: true })).toBeVisible();
  expect(await app.id('history-row').count()).toBeLessThan(96);

  await app.id('history-filter').click();
  await app.choose('Sensor');
  await page.getByRole('switch', { name: 'Has a note' }).click();
  await app.sheet.getByRole('switch', { name: 'Between dates' }).click();
  await app.id('choose-arm-right').click();
  await app.finish(app.button('Show placements'));
  await expect(app.id('history-row')).toHaveText([
    /Back of right armWed 30 Dec 2026.*Sensor · Right side.*itchy under the tape/,
  ]);

  await app.id('history-search').fill('zebra');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await app.button('Clear search and filters').click();
  await expect(page.getByText('96 placements', { exact: true })).toBeVisible();
});

test('an edit that overlaps offers to trim the earlier placement', async ({ app }) => {
  await app.open(threeSets(), '/placement/p1');
  await app.field('Placed at').fill('2026-12-30T12:00');
  await app.id('detail-zone').click();
  await app.finish(app.id('choose-buttock-left'));
  await app.id('detail-save').click();
  await expect(app.sheet).toContainText('Trim it to end Wed 30 Dec 2026, 12:00 pm?');
  await app.finish(app.id('trim-save'));
  await expect(app.id('history-row')).toHaveText([/Back of left arm/, /Left upper buttock/, /first[^d]*$/]);
  expect((await app.stored())[0].removedAt).toBe(toIso(daysAgo(7)));
});

for (const [name, overrun] of [
  ['a removal after the next start', (app) => app.field('Removed at').fill('2027-01-01T12:00')],
  ['Still on before a later placement', (_, page) => page.getByRole('switch', { name: 'Still on' }).click()],
])
  test(`${name} is refused, with a link to the one that began first`, async ({ app, page }) => {
    await app.open(threeSets(), '/history');
    await app.id('history-row').last().click();
    await overrun(app, page);
    await app.id('detail-save').click();
    await expect(page.getByText('The next one began first: Right upper chest, Thu 31 Dec')).toBeVisible();
    await expect(app.id('toast')).toContainText('Not saved');
    await app.id('detail-next').click();
    await expect(page).toHaveURL('/placement/p1');
    await app.field('Placed at').fill('2027-01-01T12:00');
    await app.id('detail-save').click();
    await expect(page).toHaveURL('/history');
    expect((await app.stored())[0].removedAt).toBe(toIso(daysAgo(5)));
  });

test('a removal that can still move later is trimmed, and its link asks before it drops a note', async ({
  app,
}) => {
  await app.open(
    logOf([
      [pump, 'chest-left', 9, 7],
      [pump, 'chest-right', 6],
    ]),
    '/placement/p0',
  );
  await app.id('detail-note').fill('sore');
  await app.field('Removed at').fill('2027-01-01T12:00');
  await app.id('detail-next').click();
  await app.finish(app.button('Keep editing'));
  await app.field('Removed at').fill('2027-01-01T12:00');
  await app.id('detail-save').click();
  await app.finish(app.id('trim-save'));
  expect((await app.stored())[0]).toMatchObject({ removedAt: toIso(daysAgo(6)), note: 'sore' });
});

test('a removal can be set and cleared', async ({ app, page }) => {
  await app.open(threeSets(), '/history');
  for (const removedAt of [toIso(NOW), null]) {
    await app.id('history-row').first().click();
    await page.getByRole('switch', { name: 'Still on' }).click();
    await app.id('detail-save').click();
    await expect(page).toHaveURL('/history');
    expect((await app.stored())[2].removedAt).toBe(removedAt);
  }
});

test('deleting an open placement offers to reopen the one before', async ({ app }) => {
  await app.open(
    logOf([
      [pump, 'chest-right', 3],
      [pump, 'arm-left', 0.1],
    ]),
    '/placement/p1',
  );
  await app.id('detail-delete').click();
  await expect(
    app.sheet.getByRole('switch', { name: 'Reopen the pump set on Right upper chest' }),
  ).toBeChecked();
  await app.finish(app.id('delete-confirm'));
  expect((await app.stored()).at(-1)).toMatchObject({ id: 'p0', removedAt: null });
});

test('leaving with unsaved changes asks first', async ({ app, page }) => {
  await app.open(threeSets(), '/history');
  await app.id('history-row').first().click();
  await app.id('detail-note').fill('not saved yet');
  await app.button('Back').click();
  await app.finish(app.button('Keep editing'));
  await expect(app.id('detail-note')).toHaveValue('not saved yet');
  await app.button('Back').click();
  await app.finish(app.button('Discard'));
  await expect(page).toHaveURL('/history');
});

test('a placement of an archived device in a disabled zone saves; an unknown one gets a message', async ({
  app,
  page,
}) => {
  await app.open(
    logOf([[sensor, 'arm-left', 20, 10]], { devices: [pump, { ...sensor, archived: true }], only: [] }),
    '/placement/p0',
  );
  await app.id('detail-note').fill('kept');
  await app.id('detail-save').click();
  await expect(app.id('history-row')).toContainText('kept');
  await page.goto('/placement/nothing');
  await expect(page.getByText("This placement isn't in the log")).toBeVisible();
});

test('archiving asks when the device came off, Body says what to do, and it can be brought back', async ({
  app,
  page,
}) => {
  await app.open(logOf([[pump, 'arm-left', 5]], { devices: [pump] }), '/settings');
  await page.getByRole('button', { name: /^Pump set/ }).click();
  await app.button('Archive').click();
  await expect(app.field('Removed at')).toHaveValue('2027-01-04T12:00');
  await app.finish(app.id('removal-save'));
  expect((await app.stored())[0].removedAt).toBe(toIso(daysAgo(2)));

  await app.tab('Body');
  await app.button('Open Settings').click();
  await page.getByRole('button', { name: /^Pump set/ }).click();
  await app.finish(app.button('Bring back'));
  await app.tab('Body');
  await expect(app.id('device-pump')).toBeChecked();
});

test('deleting a device archives it if it has placements', async ({ app, page }) => {
  await app.open(logOf([[pump, 'arm-left', 5, 2]]), '/settings');
  for (const name of [/^Pump set/, /^Sensor/]) {
    await page.getByRole('button', { name }).click();
    await app.finish(app.button('Delete'));
  }
  expect(await app.stored('deviceTypes')).toEqual([{ ...pump, archived: true }]);
});

test("a zone's kinds and rest, and the default view, take effect on Body", async ({ app, page }) => {
  await app.open(logOf([[pump, 'arm-left', 8, 5]]), '/settings');
  await app.id('zone-rows').click();
  await page.getByRole('button', { name: /^Back of left arm/ }).click();
  await page.getByRole('checkbox', { name: 'Sensor' }).click();
  await app.field('Rest for this zone (days)').fill('7');
  await app.finish(app.id('save-zone'));
  await app.choose('Back');
  await app.tab('Body');
  await expect(app.zone('arm-left')).toHaveAccessibleName('Back of left arm, resting, ready in 2 days');
  await app.id('device-sensor').click();
  await expect(app.zone('arm-left')).toHaveAccessibleName('Back of left arm, disabled, not used for sensors');
});

const FORMS = {
  setup: [undefined, undefined, 'Name', 'setup-done'],
  'Quick Log': ['/', 'Log here', 'Note on the new site (optional)', 'log-save'],
  removal: ['/', 'Mark removed', 'Note (optional)', 'removal-save'],
  'Placement Detail': ['/placement/p0', undefined, 'Note (optional)', 'detail-save'],
  device: ['/settings', 'Add a device', 'Name', 'save-device'],
  zone: ['/settings', 'Left upper chest', 'Rest for this zone (days)', 'save-zone'],
};

for (const [name, [path, opener, label, save]] of Object.entries(FORMS)) {
  test(`the ${name} form keeps its contents after a failed write`, async ({ app, page }) => {
    await app.open(path && threeSets(), path);
    if (name === 'zone') await app.id('zone-rows').click();
    if (opener) await page.getByRole('button', { name: opener }).click();
    if (name === 'device') await app.choose('Sensor');
    await app.field(label).fill('77');
    await app.failWrites(true);
    await app.id(save).click();
    await expect(app.id('toast')).toContainText("Couldn't save, try again");
    await expect(app.field(label)).toHaveValue('77');

    await app.failWrites(false);
    await app.id(save).click();
    await expect(app.id(save)).toHaveCount(0);
    expect(await page.evaluate(() => Object.values(localStorage).join())).toMatch(
      /"(name|note|restDaysOverride)":"?77\b/,
    );
  });
}

test('Settings gives the version, and says what the app is and where the log lives', async ({
  app,
  page,
}) => {
  await app.open(logOf(), '/settings');
  await expect(
    page.getByText(`Site Rotation ${version}. This is a logbook, not a medical device`),
  ).toBeVisible();
  await expect(page.getByText(/only on this phone/)).toBeVisible();
});

test('History finds a device by name and shows the line that matches', async ({ app }) => {
  await app.open(
    logOf([
      [pump, 'chest-left', 9, 6, 'first\nsecond'],
      [sensor, 'arm-left', 3],
    ]),
    '/history',
  );
  await app.id('history-search').fill('sensor');
  await expect(app.id('history-row')).toHaveText([/Back of left arm/]);
  await app.id('history-search').fill('second');
  await expect(app.id('history-row')).toHaveText([/3\.0 dsecond/]);
});

test('History goes to the top when its filter changes, and drops it on restore', async ({ app, page }) => {
  await app.open(caseLog('two-devices'), '/history');
  await app.id('history-row').nth(9).scrollIntoViewIfNeeded();
  await expect(app.id('history-row').first()).not.toBeInViewport();
  await app.id('history-filter').click();
  await app.choose('Pump set');
  await app.finish(app.button('Show placements'));
  await expect(app.id('history-row').first()).toBeInViewport({ ratio: 1 });

  await app.tab('Settings');
  await app.pickBackup(writeBackup(logOf([[sensor, 'arm-left', 3]]), NOW));
  await app.finish(app.id('backup-confirm'));
  await app.tab('History');
  await expect(page.getByText('1 placement', { exact: true })).toBeVisible();
});

test('Placement Detail scrolls to its error', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open(threeSets(), '/placement/p0');
  await app.field('Removed at').fill('2026-12-01T08:00');
  await app.id('spot-lower-outer').click();
  await app.id('close-up').evaluate((closeUp) => closeUp.scrollIntoView());
  await app.id('detail-save').click();
  await expect(page.getByText("Removal can't be earlier than placement").first()).toBeInViewport();
});

test("Placement Detail keeps listing an entry's archived device, and does not put it back on", async ({
  app,
  page,
}) => {
  const log = logOf([[sensor, 'arm-left', 8, 2]], { devices: [pump, { ...sensor, archived: true }] });
  await app.open(log, '/placement/p0');
  await app.choose('Pump set');
  await app.choose('Sensor');
  await page.getByRole('switch', { name: 'Still on' }).click();
  await app.id('detail-save').click();
  await expect(page.getByText(/is archived/).first()).toBeVisible();
  expect(await app.stored()).toEqual(log.placements);
});

test('renaming a device is kept when it is archived or brought back', async ({ app, page }) => {
  await app.open(logOf([[sensor, 'arm-left', 20, 10]]), '/settings');
  for (const [before, name, action, archived] of [
    ['Sensor', 'Old', 'Archive', true],
    ['Old', 'New', 'Bring back', false],
  ]) {
    await page.getByRole('button', { name: new RegExp(`^${before}`) }).click();
    await app.field('Name').fill(name);
    await app.finish(app.button(action));
    expect((await app.stored('deviceTypes'))[1]).toMatchObject({ name, archived });
  }
});

test('a picked removal time outlasts a tap outside the sheet', async ({ app, page }) => {
  await app.open(threeSets());
  await app.id('device-pump').click();
  await app.id('mark-removed').click();
  await app.field('Removed at').fill('2027-01-06T09:30');
  await page.touchscreen.tap(195, 30);
  await app.finish(app.id('removal-save'));
  expect((await app.stored())[2].removedAt).toBe('2027-01-06T14:30:00.000Z');
});

test("the browser's Back asks before it drops an edit", async ({ app, page }) => {
  await app.open(threeSets(), '/history');
  await app.id('history-row').first().click();
  await app.id('detail-note').fill('not saved yet');
  await page.goBack();
  await app.finish(app.button('Keep editing'));
  await expect(app.id('detail-note')).toHaveValue('not saved yet');
});

test('a double tap on Add another, Done, a History row or Save is one action', async ({ app, page }) => {
  await app.open();
  await app.doubleTap(app.button('Add another'));
  await expect(app.id('setup-device')).toHaveCount(2);
  await app.doubleTap(app.button('Done'));
  await expect(page).toHaveURL('/');
  await app.log('chest-left');
  await app.tab('History');
  await app.doubleTap(app.id('history-row'));
  await expect(app.sheet).toHaveCount(0);
  await app.doubleTap(app.id('detail-save'));
  await expect(page).toHaveURL('/history');
});

test('two devices cannot be given one name, and digits of any script are read', async ({ app, page }) => {
  await app.open(logOf(), '/settings');
  await app.button('Add a device').click();
  await app.choose('Pump set or pod');
  await app.field('Name').fill(' sensor');
  await app.field('Stays on (days)').fill('۳');
  await app.field('Skin rests (days)').fill('٢１');
  await app.id('save-device').click();
  await expect(page.getByText(/already/)).toBeVisible();
  await app.field('Name').fill('Pod');
  await app.finish(app.id('save-device'));
  expect((await app.stored('deviceTypes'))[2]).toMatchObject({ name: 'Pod', wearDays: 3, restDays: 21 });
});
