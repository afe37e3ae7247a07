import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { appOn } from './driver.mjs';
import { createPhone } from './host/launch.mjs';
import { SCREEN } from './host/views.mjs';

const folder = process.env.BUNDLES ?? 'dist-phones';
const BACKUP_FILE = process.env.BACKUP_FILE ?? 'test/cases/two-devices.json';

function launch(phone) {
  const app = appOn(phone);
  app.start();
  return app;
}

async function logSite(app, opener, note) {
  await app.tap(opener);
  // Save is mounted even if the sheet never slides in.
  assert.ok(app.sheetTop('log-save') < SCREEN.height - 100, 'The sheet slides into sight');
  if (note) await app.type('log-note', note);
  await app.tap('log-save');
  await app.find('toast-undo');
  assert.equal(app.all('log-save').length, 0, 'The sheet closes');
}

async function historyOf(app) {
  await app.openTab('History');
  return app.all('history-row').map(app.textIn);
}

async function sharedBy(button, app, phone) {
  await app.tap(button);
  return app.until('the share sheet', () => phone.shared.pop());
}

async function sharedPdf(app, phone) {
  await app.openTab('Patterns');
  await app.find('score');
  await app.find('zone-table');
  await app.tap('export-open');
  await app.find('report-page-one');
  const { name, text } = await sharedBy('export-pdf', app, phone);
  assert.match(name, /\.pdf$/);
  return text;
}

/** A zone's accessible name is its label, a comma and its status. */
const describeZone = ({ props }) => ({ testId: props.testID, label: props.accessibilityLabel.split(',')[0] });

async function recommendedZone(app) {
  for (const view of ['view-front', 'view-back']) {
    await app.tap(view);
    const zone = app.zones().find(({ props }) => props.accessibilityLabel.endsWith('recommended'));
    if (zone) return describeZone(zone);
  }
  assert.fail('No zone is recommended');
}

/** A new phone, on the day that the backup was made. */
async function restored(platform) {
  const fileToPick = readFileSync(BACKUP_FILE);
  const { exportedAt, placements } = JSON.parse(fileToPick);
  const phone = createPhone({ folder, platform, now: Date.parse(exportedAt), fileToPick });
  const app = launch(phone);
  await app.tap('backup-restore');
  assert.match(app.textIn(await app.find('toast')), new RegExp(`Restored ${placements.length} `));
  return { app, phone };
}

for (const platform of ['android', 'ios']) {
  test(`${platform}: from first run to the PDF, and a relaunch that finds the log`, async () => {
    const phone = createPhone({ folder, platform, now: Date.parse('2027-01-06T17:00:00Z') });
    const app = launch(phone);
    await app.tap('setup-done');

    const first = await recommendedZone(app);
    await logSite(app, 'recommendation-log');
    await app.tap('toast-undo');
    assert.deepEqual(await historyOf(app), []);

    await app.openTab('Body');
    await logSite(app, first.testId, 'by the figure');
    await app.comeBackInDays(3);
    const second = await recommendedZone(app);
    await logSite(app, 'recommendation-log', 'by the card');
    const history = await historyOf(app);
    assert.equal(history.length, 2);
    assert.match(history[0], new RegExp(second.label));
    assert.match(history[1], new RegExp(first.label));

    const pdf = await sharedPdf(app, phone);
    assert.match(pdf, /by the figure/);
    assert.match(pdf, /by the card/);

    assert.deepEqual(await historyOf(launch(phone)), history);
  });

  test(`${platform}: a backup restores, takes a new placement and gives its PDF`, async () => {
    const { app, phone } = await restored(platform);
    const { label } = await recommendedZone(app);
    await logSite(app, 'recommendation-log', 'first on the new phone');
    assert.match((await historyOf(app))[0], new RegExp(label));
    assert.match(await sharedPdf(app, phone), /first on the new phone/);
  });

  test(`${platform}: the other screens open, and every export reaches the share sheet`, async () => {
    const { app, phone } = await restored(platform);
    await app.tap('open-skin');
    await app.tap('pause-add');
    await app.find('pause-save');
    await app.goBack();
    await app.goBack();
    await app.tap('open-coming-up');
    assert.match((await sharedBy('plan-share', app, phone)).name, /\.pdf$/);
    await app.goBack();

    await app.openTab('Patterns');
    await app.tap('export-open');
    assert.match((await sharedBy('export-csv', app, phone)).name, /\.csv$/);
    await app.tap('show-text');
    assert.match((await sharedBy('export-text', app, phone)).text, /score/i);
    assert.match((await sharedBy('export-image', app, phone)).name, /\.png$/);
    await app.goBack();

    await app.openTab('Settings');
    const { placements } = JSON.parse((await sharedBy('backup-export', app, phone)).text);
    assert.equal(placements.length, JSON.parse(phone.fileToPick).placements.length);
  });
}
