import { readFileSync } from 'node:fs';
import { getContrast } from 'color2k';
import { describe, expect, test } from 'vitest';

import { BUTTON_LOOKS, DARK, LIGHT, textStyle } from './theme';

const ON_A_SURFACE = ['ink', 'inkQuiet', 'brand', 'alert', 'caution', 'skin'];

/** By ground. Rows and switches are pressed to `brandTint`; segments and the shortage notice to `page`. */
const TEXT_ON = {
  page: ON_A_SURFACE,
  card: ON_A_SURFACE,
  brandTint: ON_A_SURFACE,
  alertTint: ['alert'],
  cautionTint: ['caution', 'brand'],
  skin: ['card'],
  toast: ['onToast', 'toastAction', 'toastAlert'],
  toastPressed: ['onToast', 'toastAction'],
};

describe.each([LIGHT, DARK])('the $scheme palette', (palette) => {
  const { zone, heat } = palette;
  const buttons = Object.values(BUTTON_LOOKS).flatMap(({ ink, fill = 'page', pressed }) => [
    [ink, fill],
    [ink, pressed],
  ]);
  const named = [
    ...Object.entries(TEXT_ON).flatMap(([ground, inks]) => inks.map((ink) => [ink, ground])),
    ...buttons,
  ];

  test.each([
    ...named.map((pair) => pair.map((name) => palette[name])),
    ...[...Object.values(zone), ...heat].map(({ ink, fill }) => [ink, fill]),
    // "!" on a device that is overdue, and the star on a free spot.
    [palette.alert, zone.active.fill],
    [palette.alert, zone.disabled.fill],
    [zone.ready.ink, palette.card],
    // The chosen chip of a device that is overdue.
    [palette.caution, zone.resting.fill],
  ])('has text in %s on %s at a contrast of 4.5', (ink, ground) => {
    expect(getContrast(ink, ground)).toBeGreaterThanOrEqual(4.5);
  });

  test.each([palette.outline, ...Object.values(zone).map(({ stroke }) => stroke)])(
    'has the outline %s at a contrast of 3',
    (stroke) => {
      expect(
        Math.min(getContrast(stroke, palette.card), getContrast(stroke, palette.page)),
      ).toBeGreaterThanOrEqual(3);
    },
  );

  test.each(['ready', 'resting', 'active', 'disabled'])('shows a mark on a zone that is %s', (status) => {
    expect(getContrast(palette.skin, zone[status].fill)).toBeGreaterThanOrEqual(3);
  });

  test('has heat steps that each stand plainly further from the card', () => {
    const fromCard = heat.map(({ fill }) => getContrast(fill, palette.card));
    fromCard.slice(1).forEach((contrast, index) => expect(contrast / fromCard[index]).toBeGreaterThan(1.2));
  });

  test("gives the browser's page its colour before any script runs", () => {
    expect(readFileSync('public/index.html', 'utf8')).toContain(`background: ${palette.page.toLowerCase()}`);
  });
});

test('no text style is under 14 points', () => {
  expect(Math.min(...Object.values(textStyle).map((style) => style.size))).toBeGreaterThanOrEqual(14);
});
