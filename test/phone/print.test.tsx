import { screen } from 'expo-router/testing-library';

import { caseLog, isoAgo } from '@/test/support/logs';

import { isAndroid, openApp, returnAfter, stored, tap, wait } from './driver';
import { cancelSystemSheets, closeSystemSheets, phone } from './fakes';

describe.each([
  ['a plan', '/coming-up', 'plan-print', 'sharedPlan', { sharedAt: isoAgo(1), steps: [] }],
  ['a report', '/export', 'export-print', 'pdfTimes', [isoAgo(90)]],
])('printing %s', (_, url, button, key, earlier) => {
  const wasCounted = () => JSON.stringify(stored('prefs')[key]) !== JSON.stringify(earlier);

  async function openDialog() {
    const log = caseLog('rest-not-followed');
    await openApp({ ...log, prefs: { ...log.prefs, [key]: earlier } }, { url });
    phone.keepsOpen = true;
    await tap(button);
  }

  test('changes nothing if iOS says that it was cancelled, also after a look at another app', async () => {
    await openDialog();
    await returnAfter(0);
    cancelSystemSheets();
    await wait();
    expect(wasCounted()).toBe(isAndroid);
    expect(screen.queryByTestId('export-error')).toBeNull();
  });

  test('counts once it has gone to the printer', async () => {
    await openDialog();
    closeSystemSheets();
    await wait();
    expect(wasCounted()).toBe(true);
  });
});
