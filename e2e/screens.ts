import { DAY } from '@/lib/rules/time';
import { writeBackup } from '@/lib/storage/backup';
import { caseLog, logOf, NOW, pump } from '@/test/support/logs';

/** Visits every screen and sheet, and calls `look` with a name at each. */
export async function tour(app, page, look) {
  const named = (name) => page.getByRole('button', { name });
  async function sheet(name, open) {
    await open();
    await app.sheet
      .getByRole('button', { name: /^(Cancel|Close|Go back|Keep editing)$/ })
      .click({ trial: true });
    await look(name);
    await page.keyboard.press('Escape');
    await app.sheet.waitFor({ state: 'detached' });
  }

  async function restore(logbook) {
    await app.tab('Settings');
    await app.pickBackup(writeBackup(logbook, NOW));
    await app.finish(app.id('backup-confirm'));
  }

  await app.open();
  await app.button('Done').waitFor();
  await look('setup');
  await app.open(caseLog('two-devices'));
  await look('body');
  await sheet('quick log', () => app.zone('abdomen-lower-left').tap());
  await sheet('zone chooser', () =>
    app
      .id('recommendation-log')
      .click()
      .then(() => app.button('Change zone').click()),
  );
  await sheet('trim', () =>
    app
      .id('recommendation-log')
      .click()
      .then(() => app.field('Placed at').fill('2026-12-20T10:00'))
      .then(() => app.id('log-save').click()),
  );
  await sheet('zone details', () => app.hold('thigh-outer-right'));
  await sheet('removal', () => app.id('mark-removed').click());
  await app.log('thigh-outer-left');
  await look('toast');

  await app.tab('History');
  await look('history');
  await sheet('filter', () => app.id('history-filter').click());
  await app.id('history-row').first().click();
  await look('placement');
  await sheet('delete', () => app.id('detail-delete').click());
  await app.id('detail-note').fill('changed');
  await sheet('discard', () => app.button('Back').click());
  await app.id('detail-save').click();

  await app.tab('Patterns');
  await look('patterns');
  await app.id('export-open').click();
  await app.id('range-custom').click();
  await look('export');
  await app.button('Back').click();

  await app.tab('Settings');
  await look('settings');
  await sheet('device', () => named(/^Pump set/).click());
  await sheet('zone setting', () => named(/^Back of left arm/).click());
  await sheet('restore', () => app.pickBackup(writeBackup(caseLog('child-none-ready'), NOW)));
  await sheet('erase', () => app.button('Erase all data').click());

  await restore(caseLog('child-none-ready'));
  await app.tab('Body');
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

  await page.evaluate(() => localStorage.setItem('prefs.v1', '{'));
  await page.reload();
  await app.id('load-error').waitFor();
  await look('damage');
}
