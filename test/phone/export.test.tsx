import storage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { EXPORT_TIME_LIMIT } from '@/lib/platform/timeLimit';
import { DAY, toIso } from '@/lib/rules/time/instants';
import { JOURNAL_KEY } from '@/lib/storage/journal';
import { caseLog, NOW, TODAY } from '@/test/support/logs';

import { isAndroid, openApp, returnAfter, stored, tap, wait } from './driver';
import {
  CACHE,
  closeSystemSheets,
  fileSystem,
  followLink,
  phone,
  PNG,
  print,
  putFile,
  sendText,
  sharing,
  viewShot,
} from './fakes';

const NAME = 'site-rotation-2026-10-09-to-2027-01-06';
const openExport = (options) => openApp(caseLog('two-devices'), { url: '/export', ...options });
const never = () => new Promise(() => {});
const EXTENSIONS = { pdf: 'pdf', image: 'png', csv: 'csv' };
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
  const [{ uri }] = print.printAsync.mock.lastCall;
  expect(screen.queryByTestId('export-error')).toBeNull();

  // Android's dialog reads the file later, perhaps after another export.
  await tap('export-pdf');
  expect(phone.files.get(uri)).toEqual(phone.shared[0].content);
});

test('the spreadsheet reaches the share sheet', async () => {
  await openExport();
  await tap('export-csv');
  const [{ content, ...file }] = phone.shared;
  expect(file).toEqual({ name: `${NAME}.csv`, mimeType: 'text/csv' });
  expect(content.toString().trim().split('\r\n')).toHaveLength(1 + 44);
});

test('the text is shown first, and then reaches the share sheet as it was shown, also by Retry', async () => {
  await openExport();
  await tap('export-text');
  const message = screen.getByTestId('text-preview').props.children;
  expect(message).toContain('site report');
  expect(sendText).not.toHaveBeenCalled();

  sendText.mockRejectedValueOnce(new Error('It broke'));
  await tap('export-text');
  expect(screen.getByTestId('export-error')).toHaveTextContent(/couldn't take the text: It broke/);
  await tap('export-retry');
  expect(phone.shared).toEqual([{ message }]);
  expect([screen.queryByTestId('export-error'), screen.queryByTestId('toast')]).toEqual([null, null]);
});

describe("the report's options", () => {
  async function typeName() {
    await openExport();
    await tap('export-options');
    const writes = jest.spyOn(storage, 'setItem');
    writes.mockClear();
    for (const typed of ['A', 'An', 'Ann']) {
      fireEvent.changeText(screen.getByTestId('export-name'), typed);
      await wait();
    }
    expect(writes).not.toHaveBeenCalled();
    return () => writes.mock.calls.filter(([key]) => key === JOURNAL_KEY).length;
  }

  test.each([
    ['their sheet is closed', () => tap('export-options-done')],
    ['the app is left', () => returnAfter(0)],
  ])('are saved once, when %s', async (_, finish) => {
    const saves = await typeName();
    const before = stored('prefs');
    await finish();
    expect([stored('prefs'), saves()]).toEqual([{ ...before, reportName: 'Ann' }, 1]);
  });

  test('keep a good name beside a question that is too long', async () => {
    await typeName();
    fireEvent.changeText(screen.getByTestId('export-question'), 'x'.repeat(201));
    await tap('export-options-done');
    expect([stored('prefs').reportName, stored('prefs').reportQuestion]).toEqual(['Ann', undefined]);
  });
});

test('the preview is the document that is printed, with no script and no way out', async () => {
  await openExport();
  await tap('export-pdf');
  const bodyOf = (html) => html.slice(html.indexOf('<body'));
  const printed = print.printToFileAsync.mock.lastCall[0].html;
  const pageOne = screen.getByTestId('report-page-one', { includeHiddenElements: true }).props.source.html;
  expect(printed).toContain(pageOne.match(/<section [^>]*class="overview[^]*<\/section>/)[0]);

  await tap('preview-pdf');
  const view = screen.getByTestId('report-document');
  expect(bodyOf(view.props.source.html)).toBe(bodyOf(printed));
  expect(view.props.javaScriptEnabled).toBe(false);
  expect(['about:blank', 'https://example.org'].map((url) => followLink(view, url))).toEqual([
    'here',
    'nowhere',
  ]);
});

test.each(['onError', isAndroid ? 'onRenderProcessGone' : 'onContentProcessDidTerminate'])(
  'after %s in the preview, Retry shows it again',
  async (event) => {
    await openExport();
    for (const handle of ['report-page-one', 'report-document']) {
      const find = () => screen.queryByTestId(handle, { includeHiddenElements: true });
      act(() => find().props[event]({ nativeEvent: {} }));
      expect(find()).toBeNull();
      await tap('preview-retry');
      expect(find().props.source.html).toContain('Worth a look');
      if (handle === 'report-page-one') await tap('preview-pdf');
    }
  },
);

test('a share that is still open keeps its file, and on Android a second one says so until it closes', async () => {
  await openExport();
  phone.keepsOpen = true;
  await tap('export-pdf');
  await wait(2000);
  phone.keepsOpen = false;
  await tap('export-csv');
  expect(screen.queryByText(/The last share is still open/) !== null).toBe(isAndroid);
  closeSystemSheets();
  await wait();
  if (isAndroid) await tap('export-retry');
  expect(phone.shared.map(({ name, content }) => [name, content.length > 0]).sort()).toEqual([
    [`${NAME}.csv`, true],
    [`${NAME}.pdf`, true],
  ]);
});

test('Retry obeys the checks that the button does', async () => {
  await openExport();
  sharing.shareAsync.mockRejectedValueOnce(new Error('It broke'));
  await tap('export-csv');
  await tap('export-options');
  fireEvent.changeText(screen.getByTestId('export-question'), 'x'.repeat(201));
  await tap('export-options-done');
  expect(screen.getByTestId('export-obstacle')).toHaveTextContent(/200/);
  expect(screen.getByTestId('export-retry')).toBeDisabled();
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
    'the spreadsheet is not written',
    'csv',
    () => jest.spyOn(fileSystem.File.prototype, 'write').mockImplementationOnce(fail),
    "couldn't be made: It broke",
  ],
  [
    'the spreadsheet is not taken',
    'csv',
    () => sharing.shareAsync.mockRejectedValueOnce(new Error('It broke')),
    "couldn't take the file: It broke",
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
  expect(phone.shared.map(({ name }) => name)).toEqual([`${NAME}.${EXTENSIONS[kind]}`]);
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

describe('"Since" counts a PDF', () => {
  const counted = () => stored('prefs').pdfTimes?.length ?? 0;

  test.each([
    ['pdf', sharing.shareAsync],
    ['print', print.printAsync],
  ])('only once the system has taken it: %s', async (kind, call) => {
    await openExport();
    call.mockRejectedValueOnce(new Error('It broke'));
    await tap(`export-${kind}`);
    await returnAfter(0);
    expect(counted()).toBe(0);
    await tap('export-retry');
    expect(counted()).toBe(1);
  });

  test('for the day when it was made, however long its sheet stayed open', async () => {
    await openExport();
    phone.keepsOpen = true;
    await tap('export-pdf');
    await returnAfter(2 * DAY);
    closeSystemSheets();
    await wait();
    expect(stored('prefs').pdfTimes).toEqual([toIso(NOW)]);
  });

  test('only if its range includes today', async () => {
    const log = caseLog('two-devices');
    const range = { rangePreset: 'custom', customRange: { from: TODAY - 30, to: TODAY - 1 } };
    await openApp({ ...log, prefs: { ...log.prefs, ...range } }, { url: '/export' });
    await tap('export-pdf');
    expect([phone.shared.length, counted()]).toEqual([1, 0]);
  });
});

test.each([
  [',', ';'],
  ['.', ','],
  [null, ','],
])('with %j as the decimal separator, %j parts the cells', async (decimalSeparator, delimiter) => {
  await openExport({ settings: { decimalSeparator } });
  await tap('export-csv');
  expect(phone.shared[0].content.toString()).toContain(`Placed${delimiter}Removed`);
});

test('a preview cannot be overscrolled, and leaves the status bar alone', async () => {
  await openExport();
  const preview = screen.getByTestId('report-page-one', { includeHiddenElements: true });
  expect(preview.props.autoManageStatusBarEnabled).toBe(false);
  const modes = [];
  for (let view = preview; view; view = view.parent)
    if (view.type === 'RCTScrollView') modes.push(view.props.overScrollMode);
  expect(modes).toEqual(['never']);
});
