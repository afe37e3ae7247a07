import { fireEvent, screen, within } from 'expo-router/testing-library';

import { EXPORT_TIME_LIMIT } from '@/lib/platform/timeLimit';
import { caseLog } from '@/test/support/logs';

import { isAndroid, openApp, tap, wait } from './driver';
import { CACHE, fileSystem, phone, PNG, print, putFile, sharing, viewShot } from './fakes';

const NAME = 'site-rotation-2026-10-09-to-2027-01-06';
const openExport = (options) => openApp(caseLog('two-devices'), { url: '/export', ...options });
const never = () => new Promise(() => {});
const fail = () => {
  throw new Error('It broke');
};

test('three taps hand the PDF to the share sheet, with its name, type, paper and margins', async () => {
  await openApp(caseLog('two-devices'));
  fireEvent.press(screen.getByText('Patterns'));
  await wait();
  await tap('export-open');
  await tap('export-pdf');

  const [{ html, ...page }] = print.printToFileAsync.mock.lastCall;
  expect(phone.shared).toEqual([
    { name: `${NAME}.pdf`, mimeType: 'application/pdf', content: Buffer.from(`%PDF ${html}`) },
  ]);
  expect(html).toContain('<span class="score">73</span>');
  const margins = isAndroid ? { textZoom: 100 } : { margins: { top: 36, right: 36, bottom: 36, left: 36 } };
  expect(page).toEqual({ width: 612, height: 792, ...margins });
  expect(html.includes('@page { size: Letter; margin: 36pt')).toBe(isAndroid);
  expect(screen.queryByText(/shared/i)).toBeNull();
});

test('the paper follows the region', async () => {
  await openExport({ settings: { regionCode: 'DE' } });
  await tap('export-pdf');
  expect(print.printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
});

test("the image is the preview, whose text ignores the phone's size, and older exports are cleared", async () => {
  await openExport({
    settings: { fontScale: 2 },
    beforeLaunch: () => putFile(`${CACHE}/exports/old.pdf`, 'old'),
  });
  expect(phone.files.size).toBe(0);
  await tap('export-pdf');
  await tap('export-image');

  expect(phone.shared[1]).toEqual({ name: `${NAME}.png`, mimeType: 'image/png', content: PNG });
  expect([...phone.files.keys()]).toEqual([`${CACHE}/exports/${NAME}.png`]);
  const [view, options] = viewShot.captureRef.mock.lastCall;
  expect([view.props.testID, view.props.collapsable, options]).toEqual([
    'export-preview',
    false,
    { format: 'png', result: 'base64' },
  ]);
  const texts = within(screen.getByTestId('export-preview')).getAllByText(/./);
  expect(new Set(texts.map(({ props }) => props.allowFontScaling))).toEqual(new Set([false]));
});

test('Print sends the same PDF to the print dialog, and cancelling there is no failure', async () => {
  await openExport();
  print.printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await tap('export-print');
  expect(print.printAsync).toHaveBeenCalledWith({ uri: `${CACHE}/exports/${NAME}.pdf` });
  expect(screen.queryByTestId('export-error')).toBeNull();
});

test.each([
  [
    'printing fails',
    'pdf',
    () => print.printToFileAsync.mockRejectedValueOnce(new Error('It broke')),
    "couldn't be made",
  ],
  ['printing hangs', 'pdf', () => print.printToFileAsync.mockImplementationOnce(never), 'took too long'],
  [
    'moving fails',
    'pdf',
    () => jest.spyOn(fileSystem.File.prototype, 'move').mockImplementationOnce(fail),
    "couldn't be made",
  ],
  ['capturing throws', 'image', () => viewShot.captureRef.mockImplementationOnce(fail), "couldn't be made"],
  ['capturing hangs', 'image', () => viewShot.captureRef.mockImplementationOnce(never), 'took too long'],
  [
    'writing fails',
    'image',
    () => jest.spyOn(fileSystem.File.prototype, 'write').mockImplementationOnce(fail),
    "couldn't be made",
  ],
  [
    'sharing is unavailable',
    'pdf',
    () => sharing.isAvailableAsync.mockResolvedValueOnce(false),
    "isn't available",
  ],
  [
    'sharing fails',
    'image',
    () => sharing.shareAsync.mockRejectedValueOnce(new Error('It broke')),
    "couldn't take",
  ],
])('when %s, Retry works', async (_, kind, breakIt, reason) => {
  await openExport();
  breakIt();
  await tap(`export-${kind}`);
  await wait(EXPORT_TIME_LIMIT);
  expect(screen.getByTestId('export-error')).toHaveTextContent(new RegExp(reason));
  expect(phone.shared).toEqual([]);

  await tap('export-retry');
  expect(phone.shared.map(({ name }) => name)).toEqual([`${NAME}.${kind === 'pdf' ? 'pdf' : 'png'}`]);
  expect(screen.queryByTestId('export-error')).toBeNull();
});

test('one export runs at a time, and a share sheet that never answers does not leave it busy', async () => {
  await openExport();
  sharing.shareAsync.mockImplementationOnce(never);
  fireEvent.press(screen.getByTestId('export-pdf'));
  await tap('export-image');
  expect(screen.getByTestId('export-pdf')).toBeBusy();
  expect(viewShot.captureRef).not.toHaveBeenCalled();
  await wait(2000);
  expect(screen.getByTestId('export-pdf')).toBeEnabled();
});
