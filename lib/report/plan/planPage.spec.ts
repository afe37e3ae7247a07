import { expect, test } from 'vitest';

import { forecastOf } from '@/lib/rules/sites/forecast';
import { locale, logOf, newYork, NOW, pump } from '@/test/support/logs';

import { planPrintable } from './planPage';

function pageOf(options) {
  const forecast = forecastOf(logOf([[pump, 'chest-left', 1]], options), 7, NOW, newYork);
  return planPrintable(forecast, { name: '', paper: 'a4' }, locale).html('stylesheet');
}

test.each([
  ['thigh-front-left', 0, 'right'],
  ['buttock-left', 1, 'left'],
])('%s is drawn as the carer sees it, under the word Left', (zoneId, view, side) => {
  const figure = pageOf({ only: [zoneId] }).match(/<figure>.*?<\/figure>/gs)[view];
  const sideOf = (label) =>
    Number(figure.match(new RegExp(`<text[^>]* x="([\\d.]+)"[^>]*>${label}<`))[1]) < 50 ? 'left' : 'right';
  expect([sideOf('1'), sideOf('Left')]).toEqual([side, side]);
});

test.each([1, 8])('it lists all the skin to keep off, with %i marks and a pause', (count) => {
  const marks = ['arm-left', 'arm-right']
    .flatMap((zoneId) => ['lump', 'bruise', 'rash', 'scar'].map((kind) => [kind, `${zoneId}/upper`, 2]))
    .slice(0, count);
  const words = pageOf({ marks, pauses: [[['buttock-left'], 2, -12]] })
    .replace(/<[^>]+>|&nbsp;/g, ' ')
    .replace(/\s+/g, ' ');
  expect(words).toMatch(
    new RegExp(
      `Keep off: (Back of \\w+ arm, upper spot \\(\\w+\\)\\. ){${count}}Left upper buttock \\(paused, until 18 Jan\\)\\.`,
    ),
  );
});
