import storage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import { DAY } from '@/lib/rules/time/instants';
import * as ranges from '@/lib/rules/time/ranges';
import { session } from '@/lib/state/store';
import { writeBackup } from '@/lib/storage/backup';
import { caseLog, isoAgo, logOf, NOW, pump } from '@/test/support/logs';

import { openApp, returnAfter, stored, tap, wait } from './driver';
import { closeSystemSheets, phone, sharing } from './fakes';

test('export, erase and restore give back identical data, and leave no file behind', async () => {
  await openApp(caseLog('two-devices'), { url: '/settings' });
  await tap('backup-export');
  const [{ content, ...file }] = phone.shared;
  expect(file).toEqual({ name: 'site-rotation-backup-2027-01-06.json', mimeType: 'application/json' });
  await tap('backup-saved');

  await tap({ name: 'Erase all data' });
  fireEvent.changeText(screen.getByLabelText('Type ERASE to confirm'), 'erase ');
  await tap('erase-confirm');
  expect(screen).toHavePathname('/setup');
  expect([storage.values.size, phone.files.size]).toEqual([0, 0]);

  phone.picked = Buffer.concat([Buffer.from('\ufeff'), content]);
  await tap('backup-restore');
  expect(screen).toHavePathname('/');
  const { prefs, ...lists } = caseLog('two-devices');
  expect(session.store.getState().logbook).toEqual({
    ...lists,
    prefs: { ...prefs, lastExportAt: expect.any(String), lastExportSaved: true },
  });
  expect(phone.files.size).toBe(0);
});

describe('a backup on a phone', () => {
  const lastExport = () => screen.getByTestId('last-export');
  const question = () => screen.queryByTestId('backup-saved');

  test('is asked about once the share sheet has closed, and counts only after "Yes"', async () => {
    await openApp(caseLog('four-even'), { url: '/settings' });
    phone.keepsOpen = true;
    await tap('backup-export');
    await wait(5000);
    expect(question()).toBeNull();
    closeSystemSheets();
    await wait();
    await tap({ name: 'No' });
    expect(lastExport()).toHaveTextContent('No backup yet.');
    expect(stored('prefs')).not.toHaveProperty('lastExportAt');

    await tap('backup-export');
    await tap('backup-saved');
    expect(lastExport()).toHaveTextContent('Last backup 6 Jan 2027.');
  });

  test('is not asked about, nor counted, when the system refuses the file', async () => {
    await openApp(caseLog('four-even'), { url: '/settings' });
    sharing.shareAsync.mockRejectedValueOnce(new Error('No activity'));
    await tap('backup-export');
    expect(screen.getByTestId('export-error')).toBeOnTheScreen();
    expect([question(), stored('prefs').lastExportAt]).toEqual([null, undefined]);
  });

  test('is not claimed for an export of 1.1.0, which may have been cancelled', async () => {
    await openApp(logOf([], { prefs: { lastExportAt: isoAgo(1) } }), { url: '/settings' });
    expect(lastExport()).toHaveTextContent('Last exported 5 Jan 2027, but not known to be saved.');
  });

  test('before a restore is asked about as a step, which leads back to the restore', async () => {
    await openApp(caseLog('four-even'), { url: '/settings' });
    phone.picked = writeBackup(caseLog('two-devices'), NOW);
    await tap('backup-restore');
    await tap('backup-export-first');
    expect(screen.queryByTestId('backup-confirm')).toBeNull();
    await tap('backup-saved');
    expect(stored('prefs').lastExportSaved).toBe(true);
    await tap('backup-confirm');
    expect(stored('placements')).toHaveLength(96);
  });

  test('is offered on Body until it is saved, and "Later" puts it off', async () => {
    const offer = () => screen.queryByTestId('backup-offer');
    const closedSets = logOf(
      Array.from({ length: 30 }, (_, index) => [pump, 'arm-left', 95 - 3 * index, 92 - 3 * index]),
    );
    await openApp(closedSets);
    await tap('backup-now');
    await tap({ name: 'No' });
    expect(offer()).toHaveTextContent(/^No backup yet/);
    await tap('backup-later');
    expect(offer()).toBeNull();

    await returnAfter(30 * DAY);
    await tap('backup-now');
    await tap('backup-saved');
    expect([offer(), phone.shared.length]).toEqual([null, 2]);
  });
});

test('cancelling the picker does nothing, and a refused file leaves no copy', async () => {
  await openApp(null);
  await tap('backup-restore');
  expect(screen.queryByTestId('backup-error')).toBeNull();
  phone.picked = '{"format":';
  await tap('backup-restore');
  expect(screen.getByTestId('backup-error')).toHaveTextContent(/cut off/);
  expect(phone.files.size).toBe(0);
});

test('unreadable data is shown as such, and can be shared raw', async () => {
  await openApp(caseLog('four-even'), { beforeLaunch: () => storage.values.set('placements.v1', '[{') });
  expect(screen.getByTestId('load-error')).toBeOnTheScreen();
  await tap('raw-export');
  expect(JSON.parse(phone.shared[0].content)['placements.v1']).toBe('[{');
});

test.each(['/patterns', '/export'])('a crash while drawing %s shows a way back', async (url) => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const crash = jest.spyOn(ranges, 'upToToday').mockImplementation(() => {
    throw new Error('It broke');
  });
  await openApp(caseLog('four-even'), { url });
  expect(screen.getByText("This screen couldn't be drawn")).toBeOnTheScreen();

  await tap({ name: 'Back to Body' });
  await wait();
  expect(screen.getByTestId('recommendation')).toBeOnTheScreen();
  crash.mockRestore();
  quiet.mockRestore();
});
