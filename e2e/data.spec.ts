import { readFileSync } from 'node:fs';

import { simulateLog } from '@/bench/simulate';
import { HOUR } from '@/lib/rules/time/instants';
import { writeBackup } from '@/lib/storage/backup';
import { firstFormatValues } from '@/test/support/firstFormat';
import { caseLog, daysAgo, logOf, NOW, pump } from '@/test/support/logs';

import { drive, expect, test } from './app';

const threeSets = () =>
  logOf([
    [pump, 'chest-left', 9, 6],
    [pump, 'chest-right', 6],
    [pump, 'arm-left', 3],
  ]);

test('export, erase and restore give back identical data', async ({ app }) => {
  await app.open(caseLog('rest-not-followed'));
  await app.log('chest-left');
  await app.tab('Settings');
  const everything = () =>
    Promise.all(
      [
        'deviceTypes',
        'zones',
        'zoneSettings',
        'placements',
        'skinMarks',
        'pauses',
        'earlierZones',
        'prefs',
      ].map(app.stored),
    );
  const { name, bytes } = await app.download('backup-export');
  expect(name).toBe('site-rotation-backup-2027-01-06.json');
  await expect(app.id('last-export')).toHaveText('Last backup 6 Jan 2027.');
  const before = await everything();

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

  await app.pickBackup('{"format":"site-rotation-backup","version":4}');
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
  await expect(app.id('device-pump')).toHaveAccessibleName(/^Pump set, Was due/);
});

/** As an earlier launch left them. */
async function openOnKeys(app, page, keys) {
  await app.open();
  await app.button('Done').waitFor();
  await page.evaluate((stored) => void Object.assign(localStorage, stored), keys);
  await page.reload();
}

for (const release of ['1.0.0', '1.1.0']) {
  test(`what release ${release} stored opens whole, and takes the next entry`, async ({ app, page }) => {
    const keys = JSON.parse(readFileSync(`test/stored/${release}-keys.json`, 'utf8'));
    const idsIn = (stored) =>
      ['placements.v1', 'placements.v1.1'].flatMap((page) => JSON.parse(stored[page])).map(({ id }) => id);
    await openOnKeys(app, page, keys);
    await app.id('recommendation-log').click();
    await app.finish(app.id('log-save'));
    expect(idsIn(await page.evaluate(() => ({ ...localStorage })))).toEqual([
      ...idsIn(keys),
      expect.any(String),
    ]);
    expect(await app.stored('format')).toMatchObject({ version: 3 });
  });
}

test('a browser too full to store an upgrade says so, and still gives a backup', async ({ app, page }) => {
  const values = firstFormatValues(simulateLog({ count: 9000, seed: 1, now: NOW }));
  await openOnKeys(app, page, Object.fromEntries(values));
  await expect(app.id('toast')).toContainText("This browser's storage is too full to save");
  await app.button('Dismiss').click();
  await app.tab('Settings');
  await page.getByRole('switch', { name: 'Track spots' }).click();
  await expect(app.id('toast')).toContainText('too full to save');
  expect(JSON.parse((await app.download('backup-export')).bytes).placements).toHaveLength(9000);
});

/** With so many sets logged since the last backup, 44 days ago. */
async function openUnsaved(app, count) {
  const sets = Array.from({ length: count }, (_, index) => [pump, 'arm-left', count - index]);
  await app.open();
  await app.pickBackup(writeBackup(logOf(sets), daysAgo(44)));
  await app.button('Dismiss').click();
  await app.settled();
}

test('Body offers a backup in one slim line, and the download counts by itself', async ({ app, page }) => {
  await openUnsaved(app, 29);
  await expect(app.id('backup-offer')).toHaveCount(0);
  await app.log('chest-left');
  await expect(app.id('backup-offer')).toContainText('Last backup 23 Nov 2026');
  expect((await app.id('backup-offer').boundingBox()).height).toBe(44);

  await app.download('backup-now');
  await expect(app.id('backup-offer')).toHaveCount(0);
  await expect(app.sheet).toHaveCount(0);
  await page.reload();
  await app.tab('Settings');
  await expect(app.id('last-export')).toHaveText('Last backup 6 Jan 2027.');
});

test('a restored file counts as a backup of the day when it was written', async ({ app, page }) => {
  await page.clock.setSystemTime(daysAgo(-200));
  await app.open();
  await app.pickBackup(readFileSync('test/stored/1.0.0-backup.json'));
  await app.tab('Settings');
  await expect(app.id('last-export')).toHaveText('Last backup 6 Jan 2027.');
});

test("the backup is within one screen's scroll of the top of Settings", async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open(caseLog('two-devices'), '/settings');
  const top = (await page.getByRole('heading', { name: 'Device types' }).boundingBox()).y;
  const bottom = (await page.getByRole('tablist').boundingBox()).y;
  const { y, height } = await app.id('backup-export').boundingBox();
  expect(y + height - bottom).toBeLessThan(bottom - top);
});

test('turning off an extra zone in Settings can be undone', async ({ app, page }) => {
  await app.open(logOf([], { zones: { 'calf-left': { enabled: true } } }), '/settings');
  await app.id('zone-rows').click();
  const calf = page.getByRole('switch', { name: 'Left calf' });
  await calf.click();
  await expect(calf).toHaveCount(0);
  await app.id('toast-undo').click();
  await expect(calf).toBeChecked();
  expect(await app.stored('earlierZones')).toEqual([]);
});

test('changing the kind of a used device says how many placements that changes', async ({ app, page }) => {
  await app.open(threeSets(), '/settings');
  await page.getByRole('button', { name: /Pump set/ }).click();
  await expect(app.id('save-device')).toBeVisible();
  await expect(app.id('kind-change')).toHaveCount(0);
  await app.choose('Sensor');
  await expect(app.id('kind-change')).toContainText('This also changes 3 past placements');
});

test('one damaged key does not lock the placements away', async ({ app, page }) => {
  await app.open(threeSets());
  await page.evaluate(() => localStorage.setItem('prefs.v1', '{'));
  await page.reload();
  await expect(app.id('salvage-kept')).toContainText('3 placements');
  await expect(app.id('salvage-lost')).toContainText(/preferences|settings/i);
  await app.id('salvage-keep').click();
  await expect(app.zone('chest-right')).toHaveAccessibleName(/resting/);
  expect(await app.stored()).toEqual(threeSets().placements);
});

test('a restore names what the file lacks, and offers to export first', async ({ app }) => {
  await app.open(threeSets());
  await app.log('chest-left');
  await app.tab('Settings');
  await app.pickBackup(writeBackup(threeSets(), NOW));
  await expect(app.id('backup-missing')).toContainText('Placement, 6 Jan · Left upper chest');
  expect(JSON.parse((await app.download('backup-export-first')).bytes).placements).toHaveLength(4);
});

test('a restore names a check and an edited note, and keeps the point of view', async ({ app, page }) => {
  const log = logOf([[pump, 'chest-left', 2]], { marks: [['lump', 'arm-left', 20]] });
  await app.open(log, '/placement/p0');
  await app.id('detail-note').fill('Sore');
  await app.id('detail-save').click();
  await app.id('toast').waitFor();
  await page.goto('/skin');
  await app.id('skin-row').click();
  await app.id('check-worse').click();
  await app.finish(app.id('check-save'));
  await page.goto('/settings');
  await app.choose('Someone I care for');

  await app.pickBackup(writeBackup(log, NOW));
  await expect(app.id('backup-missing')).toContainText(
    /Lump check, 6.Jan · Back of left arm\s+• Placement note, 4.Jan · Left upper chest$/,
  );
  await app.finish(app.id('backup-confirm'));
  expect(await app.stored('skinMarks')).toEqual(log.skinMarks);
  expect(await app.stored('prefs')).toMatchObject({ orientation: 'caregiver' });
});

test('a restore from Setup asks before it drops a lump and a pause, which can be backed up first', async ({
  app,
}) => {
  const skinOnly = logOf([], {
    devices: [],
    marks: [['lump', 'arm-left', 20]],
    pauses: [[['arm-right'], 2]],
  });
  await app.open(skinOnly);
  await app.pickBackup(writeBackup(threeSets(), NOW));
  await expect(app.id('backup-missing')).toContainText(/Pause, 4.Jan[^]*Lump, 17.Dec/);
  expect(JSON.parse((await app.download('backup-export-first')).bytes).pauses).toEqual(skinOnly.pauses);
  await app.finish(app.id('backup-confirm'));
  await expect(app.id('recommendation')).toBeVisible();
});

test('a double tap on "Back up" makes one backup, and stays on Body', async ({ app, page }) => {
  await openUnsaved(app, 30);
  const files = [];
  page.on('download', (file) => files.push(file));
  const { x, y, width, height } = await app.id('backup-now').boundingBox();
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);
  // The second tap comes when the offer has gone, however busy the machine is.
  await page.clock.pauseAt(NOW + HOUR);
  await tap();
  await page.clock.runFor(100);
  await expect(app.id('backup-offer')).toHaveCount(0);
  await expect(app.id('tap-shield')).toBeVisible();
  await tap();
  await page.clock.resume();
  await app.settled();
  await expect.poll(() => files.length).toBe(1);
  await expect(page).toHaveURL('/');
  await expect(app.sheet).toHaveCount(0);
});

test('one browser tab writes at a time, and a form left in another does not bring a deleted entry back', async ({
  app,
  context,
}) => {
  await app.open(threeSets(), '/placement/p0');
  await app.id('detail-note').fill('stale');
  const other = drive(await context.newPage());
  await other.open();
  await expect(app.id('other-tab')).toBeVisible();
  await other.tab('History');
  await other.id('history-row').last().click();
  await other.id('detail-delete').click();
  await other.finish(other.id('delete-confirm'));

  await app.button('Use it here').click();
  await expect(other.id('other-tab')).toBeVisible();
  await app.id('detail-save').click();
  await expect(app.id('toast')).toContainText('this was deleted elsewhere');
  await app.button('Back').click();
  await app.finish(app.button('Discard'));
  await app.tab('Body');
  await app.log('thigh-front-left');
  expect((await app.stored()).map(({ zoneId }) => zoneId)).toEqual([
    'chest-right',
    'arm-left',
    'thigh-front-left',
  ]);
});
