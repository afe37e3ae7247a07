import { expect, test } from 'vitest';

import { fitPageOne } from './pageFit';

// That the estimate is safe is tested in a browser, on printed pages. These pin what is given up, and in which order.
const ordinary = {
  names: '',
  findings: ['x'.repeat(150), 'x'.repeat(60)],
  score: 'x'.repeat(120),
  paragraphs: ['x'.repeat(300)],
  devices: 2,
  zones: 16,
};
/** Devices, zones, type size and the findings' type size. */
const fit = (content, paper = 'letter') =>
  Object.values(fitPageOne({ ...ordinary, ...content }, paper)).join(' ');
const findings = (count, letter = 'x') => ({ devices: 4, findings: Array(count).fill(letter.repeat(200)) });

test.each([
  ['an ordinary page has the largest type', {}, 'letter', '2 16 11 13'],
  ['more zones take smaller type before any is moved', { zones: 26 }, 'letter', '2 26 10 11'],
  ['past that, zones move to page two', { zones: 26, devices: 5 }, 'letter', '5 24 10 11'],
  ['A4 holds more of them', { zones: 26, devices: 5 }, 'a4', '5 26 10.5 11.5'],
  ['devices keep their rows before further zones', { zones: 26, devices: 30 }, 'letter', '13 16 10 11'],
  ['a long name takes rows', { zones: 26, names: 'W'.repeat(120) }, 'letter', '2 22 10 11'],
  [
    'wide letters take more than narrow ones',
    { zones: 26, paragraphs: ['痛'.repeat(200), 'ж'.repeat(200), 'A'.repeat(200)] },
    'letter',
    '2 21 10 11',
  ],
  ['long findings take smaller type, and no promised row', findings(5), 'letter', '4 16 10.5 11.5'],
  ['longer ones smaller still', findings(8), 'letter', '4 16 10 10'],
  ['the promised rows stay whatever else there is', findings(30), 'letter', '4 16 8 8'],
])('%s', (_, content, paper, expected) => {
  expect(fit(content, paper)).toBe(expected);
});
