import { getContrast, getLuminance } from 'color2k';
import { expect, test } from 'vitest';

import { color, heatPaint, textStyle, zonePaint } from './theme';

const TEXT_ON = {
  page: ['ink', 'inkQuiet', 'brand', 'alert'],
  card: ['ink', 'inkQuiet', 'brand', 'brandPressed', 'alert'],
  brandTint: ['ink', 'inkQuiet', 'brandPressed'],
  brand: ['onBrand'],
  brandPressed: ['onBrand'],
  alert: ['onBrand'],
  alertPressed: ['onBrand'],
  alertTint: ['alert'],
  cautionTint: ['caution'],
  ink: ['page', 'toastAction', 'alertTint'],
};

test.each([
  ...Object.entries(TEXT_ON).flatMap(([ground, inks]) => inks.map((ink) => [color[ink], color[ground]])),
  ...[...Object.values(zonePaint), ...heatPaint].map(({ ink, fill }) => [ink, fill]),
  [color.alert, zonePaint.active.fill],
])('text in %s on %s has a contrast of 4.5', (ink, ground) => {
  expect(getContrast(ink, ground)).toBeGreaterThanOrEqual(4.5);
});

test.each([color.outline, ...Object.values(zonePaint).map(({ stroke }) => stroke)])(
  'the outline %s has a contrast of 3',
  (stroke) => {
    expect(Math.min(getContrast(stroke, color.card), getContrast(stroke, color.page))).toBeGreaterThanOrEqual(
      3,
    );
  },
);

test('each heat step is plainly darker in grey than the one before', () => {
  heatPaint.slice(1).forEach(({ fill }, index) => {
    expect(getLuminance(fill)).toBeLessThan(getLuminance(heatPaint[index].fill));
    expect(getContrast(fill, heatPaint[index].fill)).toBeGreaterThan(1.2);
  });
});

test('no text style is under 14 points', () => {
  expect(Math.min(...Object.values(textStyle).map(({ size }) => size))).toBeGreaterThanOrEqual(14);
});
