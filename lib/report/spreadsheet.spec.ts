import Papa from 'papaparse';
import { expect, test } from 'vitest';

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
    '\ufeffPlaced,Removed,End estimated,Time zone,Hours worn,Planned wear (days),Device,Kind,Zone,Side,Spot,Rest before (days),Rested,Problems,Skin marks,Note',
    '2026-12-07 12:00,2026-12-10 12:00,yes,America/New_York,72.0,3,Pump set,Infusion,Back of left arm,Left,upper,,yes,,,',
    '2026-12-24 06:00,2026-12-24 18:00,no,America/New_York,12.0,3,Pump set,Infusion,Back of left arm,Left,upper,13.7,no,High glucose; Bled,lump at the upper spot; bruise at the upper spot,"red, ""hard""\n痛"',
    '2027-01-05 12:00,,no,America/New_York,,3,Pump set,Infusion,Back of right arm,Right,,earlier one never closed,yes,,,',
    '',
  ]);
  expect(Papa.parse(csvOf(log, { notes: false }).trim()).data.map(({ length }) => length)).toEqual([
    15, 15, 15, 15,
  ]);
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
