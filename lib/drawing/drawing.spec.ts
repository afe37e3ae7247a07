import { describe, expect, test } from 'vitest';

import { heatStep } from '@/lib/rules/summary';
import { heatPaint } from '@/lib/theme';

import { figureFor } from './figure';
import { heatLegend } from './heatmap';
import { trendDrawing } from './trendLine';

describe.each([
  ['front', 'self', 'left'],
  ['back', 'self', 'left'],
  ['front', 'mirror', 'right'],
  ['back', 'mirror', 'right'],
  ['front', 'clinical', 'right'],
  ['back', 'clinical', 'left'],
])('the %s, seen as "%s"', (view, viewpoint, sideAtLeft) => {
  const { shapes, sides } = figureFor(view, viewpoint);

  test(`has the wearer's ${sideAtLeft} at its left, in words, shapes and targets`, () => {
    expect(sides[0].toLowerCase()).toBe(sideAtLeft);
    for (const { zone, path, center, target } of shapes) {
      const xs = [center.x, target.x + target.width / 2, ...path.match(/[\d.]+ [\d.]+/g).map(parseFloat)];
      expect(xs.filter((x) => x < 50 !== (zone.side === sideAtLeft))).toEqual([]);
    }
  });

  test("has targets that hold their zone's centre and overlap no other", () => {
    for (const { center, target: a } of shapes) {
      expect(center.x > a.x && center.x < a.x + a.width && center.y > a.y && center.y < a.y + a.height).toBe(
        true,
      );
      const touching = shapes.filter(
        ({ target: b }) =>
          a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height,
      );
      expect(touching).toHaveLength(1);
    }
  });
});

test.each([1, 2, 4, 5, 11, 137])(
  'with a highest count of %i, the legend gives each count the shade that it is drawn in',
  (highest) => {
    const shades = heatLegend(highest).flatMap(({ fill, counts }) => {
      const [low, high = low] = counts.split('–').map(Number);
      return Array(high - low + 1).fill(fill);
    });
    expect(shades).toEqual(
      Array.from({ length: highest + 1 }, (_, count) => heatPaint[heatStep(count, highest)].fill),
    );
  },
);

test('a week without a score breaks the line', () => {
  const points = [50, 60, null, 70, 80].map((score, week) => ({ day: 7 * week, score }));
  expect(trendDrawing({ windowDays: 7, points }, 300, 100, 10).paths[1].d.replace(/[^ML]/g, '')).toBe('MLML');
});
