import { simulateLog } from '@/bench/simulate';
import { toIso } from '@/lib/rules/time';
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
  await app.field('Wear (days)').last().fill('31');
  await app.button('Done').click();
  await expect(page.getByText('Wear must be a whole number from 1 to 30')).toBeVisible();
  await app.field('Wear (days)').last().fill('14');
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
  await app.open(threeSets(), '/placement/p2');
  await app.id('detail-delete').click();
  await app.sheet.getByRole('switch', { name: 'Reopen the pump set on Right upper chest' }).click();
  await app.finish(app.id('delete-confirm'));
  expect((await app.stored()).at(-1)).toMatchObject({ id: 'p1', removedAt: null });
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
  'Quick Log': ['/', 'Log here', 'Note (optional)', 'log-save'],
  removal: ['/', 'Mark removed', 'Note (optional)', 'removal-save'],
  'Placement Detail': ['/placement/p0', undefined, 'Note (optional)', 'detail-save'],
  device: ['/settings', 'Add a device', 'Name', 'save-device'],
  zone: ['/settings', 'Left upper chest', 'Rest for this zone (days)', 'save-zone'],
};

for (const [name, [path, opener, label, save]] of Object.entries(FORMS)) {
  test(`the ${name} form keeps its contents after a failed write`, async ({ app, page }) => {
    await app.open(path && threeSets(), path);
    if (opener) await page.getByRole('button', { name: opener }).click();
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
  await expect(page.getByText('only on this phone and is in no cloud backup')).toBeVisible();
});

test('export, erase and restore give back identical data', async ({ app }) => {
  await app.open(caseLog('two-devices'));
  await app.log('chest-left');
  await app.tab('Settings');
  const everything = () =>
    Promise.all(['deviceTypes', 'zones', 'zoneSettings', 'placements', 'prefs'].map(app.stored));
  const before = await everything();
  const { name, bytes } = await app.download('backup-export');
  expect(name).toBe('site-rotation-backup-2027-01-06.json');

  await app.button('Erase all data').click();
  await app.field('Type ERASE to confirm').fill('ERASE');
  await app.finish(app.id('erase-confirm'));
  await app.pickBackup(bytes, 'renamed.txt');
  await expect(app.id('recommendation')).toBeVisible();
  expect(await everything()).toEqual(before);
});

test('a restore says what it replaces; cancelled, refused or too big for a browser, it changes nothing', async ({
  app,
}) => {
  await app.open(threeSets(), '/settings');
  await app.pickBackup(writeBackup(caseLog('two-devices'), NOW));
  await expect(app.sheet).toContainText(/holds 96 placements up to 4 Jan 2027.*here now: 3 placements/);
  await app.finish(app.button('Cancel'));

  await app.pickBackup('{"format":"site-rotation-backup","version":2}');
  await expect(app.id('backup-error')).toContainText('made by a newer version of the app');

  await app.pickBackup(writeBackup(simulateLog({ count: 20_000, seed: 1, now: NOW }), NOW));
  await app.finish(app.id('backup-confirm'));
  await expect(app.id('backup-error')).toContainText('a browser stores about 5 MB');
  expect(await app.stored()).toEqual(threeSets().placements);
});

test('damaged data is never taken for a first run, and can be exported raw and restored over', async ({
  app,
  page,
}) => {
  await app.open(threeSets());
  await page.evaluate(() => localStorage.setItem('placements.v1', '[{"id'));
  await page.reload();
  await app.button('Retry').click();
  await expect(app.id('load-error')).toContainText('"placements.v1" is not readable');
  expect(JSON.parse((await app.download('raw-export')).bytes)['placements.v1']).toBe('[{"id');

  await app.pickBackup(writeBackup(threeSets(), NOW));
  await app.finish(app.id('backup-confirm'));
  await expect(app.id('device-pump')).toHaveAccessibleName('Pump set, Due today');
});
