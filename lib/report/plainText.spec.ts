import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { crowdedLog } from '@/test/support/crowdedLog';
import { caseLog, logOf } from '@/test/support/logs';
import { randomLogs } from '@/test/support/randomLog';
import { reportOf } from '@/test/support/reports';

import { reportText } from './plainText';

const linesFor = (...args) => reportText(reportOf(...args)).split('\n');
const LONGEST = { name: 'n'.repeat(60), reference: 'r'.repeat(60), question: 'q'.repeat(200) };

test('the text has each part on its own line, with places in words, no letters and no notes', () => {
  const options = { name: 'A. <B>', reference: '1 Feb 2015', question: 'Is it\nsmaller?' };
  expect(linesFor(caseLog('second-visit'), options)).toEqual([
    'Pump and sensor site report (self-reported)',
    '9 Oct 2026 – 6 Jan 2027',
    'A. <B>',
    '1 Feb 2015',
    'Question: Is it smaller?',
    'Worth a look:',
    'Lump, worse: abdomen lower-left. Noted 14 Oct, 20 mm; worse on 12 Nov, 25 mm; the same on 17 Dec. 3 sets went on it in this range, last on 4 Jan. One is on it now.',
    'Sets do worse in the front thighs. In the last year, 14 of 22 there had a problem (high glucose) or came off early, against 9 of 107 elsewhere.',
    'Summary:',
    expect.stringMatching(/^Pump set: 29 placed, /),
    expect.stringMatching(/^Sensor: 9 placed, /),
    'Skin: 1 lump. 1 bruise, no longer marked.',
    expect.stringMatching(/^Log: Covers 84 of 90 days for sets/),
    'Rotation compliance score: 99 of 100.',
  ]);
});

test('an empty log says so, and has no score', () => {
  const lines = linesFor(logOf());
  expect([lines[2], lines.at(-1)]).toEqual([
    'No placement was logged in this range.',
    'Rotation compliance score: too few placements.',
  ]);
});

test('the Summary goes before any finding does, and the last findings are then counted', () => {
  const lines = linesFor(caseLog('many-marks'));
  expect(lines.join('\n')).not.toMatch(/Pump set:|Log:/);
  expect(lines.slice(-3, -1)).toEqual([expect.stringMatching(/^Rash: /), 'And 2 more findings in the PDF.']);
});

test('it is at most 1,000 characters, and keeps the first finding and what is missing', () => {
  const property = fc.property(randomLogs(), (log) => {
    const report = reportOf(log, LONGEST);
    const text = reportText(report);
    expect(text.length).toBeLessThanOrEqual(1000);
    expect(text).not.toContain('SECRET');
    expect(text).toContain(report.findingTexts[0]?.facts[0].said[0].text ?? report.closing);
    expect(text.split('Much is missing')).toHaveLength(
      1 + report.facts.filter(({ what }) => what === 'missing').length,
    );
  });
  fc.assert(property, { seed: 25, numRuns: 60, examples: [[crowdedLog()]] });
});
