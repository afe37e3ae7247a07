import { DAY } from '@/lib/rules/time/instants';
import { writeBackup } from '@/lib/storage/backup';
import { caseLog, logOf, NOW, pump, sensor } from '@/test/support/logs';

/** Visits every screen and sheet, and calls `look` with a name at each. */
export async function tour(app, page, lookNow) {
  const named = (name) => page.getByRole('button', { name });
  async function look(name) {
    await app.settled();
    await lookNow(name);
  }

  /** Each step is a test id to click, or a function. */
  async function sheet(name, ...steps) {
    for (const step of steps) await (typeof step === 'string' ? app.id(step).click() : step());
    await app.sheet.getByRole('button', { disabled: false }).last().click({ trial: true });
    await look(name);
    while ((await page.locator('[aria-modal=true]').count()) > 0) {
      await page.keyboard.press('Escape');
      await app.settled();
    }
    await app.sheet.waitFor({ state: 'detached' });
  }

  async function restore(logbook) {
    await app.tab('Settings');
    await app.pickBackup(writeBackup(logbook, NOW));
    await app.finish(app.id('backup-confirm'));
    await app.button('Dismiss').click();
    await app.tab('Body');
  }

  await app.open();
  await app.button('Done').waitFor();
  await look('setup');
  await app.id('zones-infusion').click();
  await app.id('region-infusion-abdomen').click();
  await look('picker in setup');
  for (const handle of ['pick-thigh-front-left', 'pick-done', 'setup-add']) await app.id(handle).click();
  await look('setup with two devices');

  await app.open(caseLog('two-devices'));
  await look('body');
  await sheet('quick log', 'recommendation-log');
  await sheet('warning', () => app.zone('abdomen-lower-left').tap(), 'log-when', 'log-device');
  await sheet('zone chooser', 'recommendation-log', () => app.button('Change zone').click());
  const backDate = (time) => ['recommendation-log', 'log-when', () => app.field('Placed at').fill(time)];
  await sheet('back-dated', ...backDate('2026-05-20T10:00'), 'log-end');
  await sheet('trim', ...backDate('2026-12-20T10:00'), 'log-save');
  await app.log('thigh-outer-left');
  await look('toast');
  await sheet(
    'correction',
    () => app.zone('thigh-outer-left').tap(),
    'log-when',
    () => app.choose('3 h ago'),
  );

  await restore(caseLog('failing-sites'));
  await look('body with a mark');
  await sheet(
    'spots',
    () => app.zone('abdomen-lower-left').tap(),
    'spot-upper-inner',
    'problem-highGlucose',
    'skin-bruise',
  );
  await sheet('zone details', () => app.hold('abdomen-lower-left'));
  await sheet('new mark', () => app.hold('thigh-outer-right'), 'spot-upper', 'mark-add');
  await sheet('check', () => app.hold('abdomen-lower-left'), 'mark-row');
  await sheet('removal', 'mark-removed', 'skin-lump');
  await app.id('view-back').click();
  await look('back');

  await app.tab('History');
  await look('history');
  await sheet('filter', 'history-filter');
  await app.id('history-row').first().click();
  await look('placement');
  await sheet('delete', 'detail-delete');
  await app.choose('Sensor');
  await look('placement corrected');
  await app.button('Back').click();
  await app.button('Discard').click({ trial: true });
  await look('discard');
  await app.finish(app.button('Discard'));

  await app.tab('Patterns');
  await look('patterns');
  await app.id('zone-table').scrollIntoViewIfNeeded();
  await look('zone table');
  await app.id('export-open').click();
  await look('export');
  await sheet('report options', 'export-options');
  await app.id('preview-pdf').click();
  await look('report');
  await app.button('Back').click();
  await app.id('show-image').click();
  await look('image');
  await app.id('range-custom').click();
  await app.field('End date').fill('2026-01-01');
  await look('wrong dates');
  await app.id('range-90').click();
  await app.button('Back').click();

  await app.tab('Settings');
  await look('settings');
  await sheet('device', () => named(/^Pump set/).click());
  await sheet('new device', () => app.button('Add a device').click());
  await app.id('zones-infusion').click();
  await app.id('view-back').last().click();
  await look('picker');
  await app.id('pick-done').click();
  await app.id('zone-rows').click();
  await look('zone settings');
  await sheet('zone setting', () => named(/^Back of left arm/).click());
  await sheet('restore', () => app.pickBackup(writeBackup(caseLog('child-none-ready'), NOW)));
  await sheet('erase', () => app.button('Erase all data').click());

  await restore(caseLog('abdomen-only'));
  await app.id('view-front').click();
  await look('rested spot');
  await restore(logOf([[pump, 'arm-left', 21]], { devices: [pump, sensor] }));
  await look('question');
  await sheet('question in quick log', 'recommendation-log');
  await sheet('catch up', 'still-on-no', 'choose-arm-right', 'old-site');
  await sheet('another time', 'still-on-no', 'choose-arm-right', () => app.choose('Another time'));
  await restore(caseLog('back-from-camp'));
  await sheet(
    'catch up with a plan',
    () => app.choose(/^Pod/),
    'still-on-no',
    'choose-abdomen-lower-left',
    'catch-up-spot',
  );

  await restore(caseLog('set-then-pod'));
  await sheet('other device', () => app.choose(/^Pump set/), 'recommendation-log', 'log-save');

  await restore(caseLog('rest-not-followed'));
  await app.id('recommendation-another').click();
  await look('caution');
  await app.id('open-coming-up').click();
  await app.id('plan-28').click();
  await look('coming up');
  await app.button('Back').click();
  await app.id('open-skin').click();
  await look('skin');
  const row = (index) => () => app.id('skin-row').nth(index).click();
  await sheet('mark', row(0), 'mark-edit', 'mark-date');
  await sheet('checks', row(0), 'checks-all');
  await sheet('ended pause', row(1));
  await app.id('pause-add').click();
  await app.id('region-abdomen').click();
  await look('pause');
  await sheet('pause until', 'pause-until');
  await app.button('Cancel').click();
  await app.id('skin-add').click();
  await look('zone for a mark');
  await page.goto('/');
  await restore(caseLog('child-none-ready'));
  await look('no zone ready');
  await page.clock.setSystemTime(NOW - 30 * DAY);
  await page.reload();
  await app.id('clock-notice').waitFor();
  await look('clock question');

  await restore(logOf([], { devices: [{ ...pump, archived: true }] }));
  for (const tab of ['Body', 'History', 'Patterns']) {
    await app.tab(tab);
    await look(`${tab} with nothing to show`);
  }
  await page.goto('/placement/nothing');
  await app.button('Open History').waitFor();
  await look('unknown placement');

  for (const [name, key, value] of [
    ['damage', 'prefs.v1', '{'],
    ['newer log', 'format.v1', '{"version":4}'],
  ]) {
    await page.evaluate((pair) => localStorage.setItem(...pair), [key, value]);
    await page.reload();
    await app.id('load-error').waitFor();
    await look(name);
  }
  const other = await page.context().newPage();
  await other.goto('/');
  await app.id('other-tab').waitFor();
  await other.close();
  await look('other tab');
}
