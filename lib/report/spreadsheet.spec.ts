import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { logOf, pump, sensor } from '@/test/support/logs';
import { reportOf } from '@/test/support/reports';

import { spreadsheetCsv } from './spreadsheet';

const csvOf = (log, options) => spreadsheetCsv(reportOf(log, options), log.skinMarks);

test("the range's placements, oldest first, with a byte-order mark and CRLF", () => {
  const log = logOf(
    [
      [sensor, 'arm-right', 120],
      [pump, 'arm-left/upper', 30, 27, { endEstimated: true }],
      [pump, 'arm-left/upper', 13.25, 12.75, { problems: ['highGlucose', 'bled'], note: 'red, "hard"\n痛' }],
      [pump, 'arm-right', 1],
    ],
    { marks: ['lump', 'bruise'].map((kind) => [kind, 'arm-left/upper', 12.75, null, { placementId: 'p2' }]) },
  );
  expect(csvOf(log).split('\r\n')).toEqual([
    '\ufeffPlaced,Removed,End estimated,Time zone,Hours worn,Planned wear (days),Device,Kind,Zone,Side,Spot,Rest before (days),Rested,Problems,Skin marks,Note,Start estimated,On marked or paused skin',
    '2026-12-07 12:00,2026-12-10 12:00,yes,America/New_York,72.0,3,Pump set,Infusion,Back of left arm,Left,upper,,yes,,,,no,no',
    '2026-12-24 06:00,2026-12-24 18:00,no,America/New_York,12.0,3,Pump set,Infusion,Back of left arm,Left,upper,13.7,no,High glucose; Bled,lump at the upper spot; bruise at the upper spot,"red, ""hard""\n痛",no,no',
    '2027-01-05 12:00,,no,America/New_York,,3,Pump set,Infusion,Back of right arm,Right,,earlier one never closed,yes,,,,no,no',
    '',
  ]);
  expect(Papa.parse(csvOf(log, { notes: false }).trim()).data.map(({ length }) => length)).toEqual([
    17, 17, 17, 17,
  ]);
});

const column = (log, heading) =>
  Papa.parse(csvOf(log).slice(1).trim(), { header: true }).data.map((row) => row[heading]);

test('it says which starts are estimates, and which placements were or may have been on held skin', () => {
  const log = logOf(
    [
      [pump, 'arm-left/upper', 20, 17, { startEstimated: true }],
      [pump, 'arm-left', 17, 14],
      [pump, 'arm-left/lower', 14, 11],
      [pump, 'arm-right', 11, 8],
    ],
    { marks: [['lump', 'arm-left/upper', 30]], pauses: [[['arm-right'], 12, 9]] },
  );
  expect(column(log, 'Start estimated')).toEqual(['yes', 'no', 'no', 'no']);
  expect(column(log, 'On marked or paused skin')).toEqual(['yes', 'maybe', 'no', 'yes']);
});

test('two placements that each left a lump on one place each show theirs', () => {
  const marks = [17, 5].map((noted, index) => [
    'lump',
    'arm-left',
    noted,
    null,
    { placementId: `p${index}` },
  ]);
  const log = logOf(
    [
      [pump, 'arm-left', 20, 17],
      [pump, 'arm-left', 8, 5],
      [pump, 'arm-left', 5],
    ],
    { marks },
  );
  expect(column(log, 'Skin marks')).toEqual(['lump on the whole zone', 'lump on the whole zone', '']);
});

test('a wear or a rest that is a second past a limit does not read as the limit', () => {
  const second = 1 / 86_400;
  const log = logOf([
    [pump, 'arm-left', 40, 38 + second],
    [pump, 'arm-left', 24 + 2 * second, 20 + second],
    [pump, 'arm-left', 6 + second, 3],
  ]);
  expect(column(log, 'Hours worn')).toEqual(['47.9', '96.1', '72.0']);
  expect(column(log, 'Rest before (days)')).toEqual(['', '13.9', '14.0']);
  expect(column(log, 'Rested')).toEqual(['yes', 'no', 'yes']);
});

test('where a comma is the decimal separator, semicolons part the cells and text is left as it is', () => {
  const log = logOf([
    [pump, 'arm-left', 30, 27],
    [pump, 'arm-left', 13.25, 12.75, { problems: ['painful', 'bled'], note: '1.5, or so' }],
  ]);
  const report = reportOf(log);
  const lines = spreadsheetCsv({ ...report, locale: { ...report.locale, decimalComma: true } }, []).split(
    '\r\n',
  );
  expect(lines[0]).toMatch(/^\ufeffPlaced;Removed;/);
  expect(lines[2]).toBe(
    '2026-12-24 06:00;2026-12-24 18:00;no;America/New_York;12,0;3;Pump set;Infusion;Back of left arm;Left;;13,7;no;"Painful; Bled";;"1.5, or so";no;no',
  );
});

test.each([
  ['=1+1', true],
  ['+1', true],
  ['-1\nmore', true],
  ['@SUM(A1)', true],
  [' =1', true],
  ['\tx', true],
  ['＝1', true],
  ['a=1', false],
])('%j starts a formula: %j', (text, isFormula) => {
  const log = logOf([[pump, 'arm-left', 1]], { devices: [{ ...pump, name: text }] });
  log.placements[0].note = text;
  const [, row] = Papa.parse(csvOf(log)).data;
  expect([row[6], row[15]]).toEqual(Array(2).fill(isFormula ? `'${text}` : text));
});

describe.each([false, true])('with a decimal comma: %s', (decimalComma) => {
  function csvWith(text) {
    const log = logOf([[pump, 'arm-left', 1, null, text]], { devices: [{ ...pump, name: text }] });
    const report = reportOf(log);
    return spreadsheetCsv({ ...report, locale: { ...report.locale, decimalComma } }, []);
  }

  test.each([
    'a;=1+1',
    'a,=1+1',
    'a; +1,@A1',
    'a;"=1',
    'a,"=1',
    'a\r\n=1',
    'a\t-1',
    '\n=1',
    '=1;=2,=3',
    'a;;=1,,=1',
  ])('%j stays text whichever separator the file is opened with', (text) => {
    for (const delimiter of [',', ';', '\t']) {
      const cells = Papa.parse(csvWith(text), { delimiter }).data.flat();
      expect(cells.filter((cell) => /^[\s"]*[=+\-@]/.test(cell))).toEqual([]);
    }
  });

  test('text with either separator is quoted, and is otherwise left as it was typed', () => {
    for (const text of ['red; sore', 'red, sore']) expect(csvWith(text).split(`"${text}"`)).toHaveLength(3);
  });
});
