import { expect, test } from 'vitest';

import { logOf, pump } from '@/test/support/logs';
import { reportOf } from '@/test/support/reports';

import { describeOptions } from './options';

const note = { note: 'sore' };
const held = { marks: [['lump', 'arm-right', 9, null, note]], pauses: [[['chest-left'], 9, 2, note]] };

test.each([
  ['sore', {}, 'No name · 1 note'],
  ['sore', held, 'No name · 3 notes in the PDF, 1 in the spreadsheet'],
  ['', held, 'No name · 2 notes, only in the PDF'],
])('the count of notes says which file holds them, if they differ: %#', (text, holds, expected) => {
  const { options, summary } = reportOf(logOf([[pump, 'arm-left', 5, 2, text]], holds));
  expect(describeOptions(options, summary)).toBe(expected);
  expect(describeOptions({ ...options, notes: false }, summary)).toBe('No name · No notes');
});
