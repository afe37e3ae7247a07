import storage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import * as summaries from '@/lib/rules/stats/summary';
import { session } from '@/lib/state/store';
import { caseLog } from '@/test/support/logs';

import { openApp, tap, wait } from './driver';
import { phone } from './fakes';

test('export, erase and restore give back identical data, and leave no file behind', async () => {
  await openApp(caseLog('two-devices'), { url: '/settings' });
  await tap('backup-export');
  const [{ content, ...file }] = phone.shared;
  expect(file).toEqual({ name: 'site-rotation-backup-2027-01-06.json', mimeType: 'application/json' });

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
    prefs: { ...prefs, lastExportAt: expect.any(String) },
  });
  expect(phone.files.size).toBe(0);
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
  const crash = jest.spyOn(summaries, 'summarize').mockImplementation(() => {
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
