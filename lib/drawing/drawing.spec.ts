import { describe, expect, test } from 'vitest';

import { BODY_VIEWS, ZONES } from '@/lib/rules/logbook/zones';
import { heatStep } from '@/lib/rules/stats/zoneSummary';
import { LIGHT } from '@/lib/theme';
import { caseLog, logOf, pump, sensor } from '@/test/support/logs';
import { reportOf } from '@/test/support/reports';

import { CLOSE_UP_SIZE, closeUpOf } from './closeUp';
import { figureFor } from './figure';
import { heatLegend, heatmapDrawing } from './heatmap';
import { layOutMarks, markPaths } from './skinMarks';
import { trendDrawing } from './trendLine';

const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

describe.each([
  ['front', 'self', 'left'],
  ['back', 'self', 'left'],
  ['front', 'mirror', 'right'],
  ['back', 'mirror', 'right'],
  ['front', 'caregiver', 'right'],
  ['back', 'caregiver', 'left'],
])('the %s, seen as "%s"', (view, orientation, sideAtLeft) => {
  const { shapes, sides } = figureFor(view, orientation);

  test(`has the wearer's ${sideAtLeft} at its left, in words, shapes, spots and targets`, () => {
    expect(sides[0].toLowerCase()).toBe(sideAtLeft);
    for (const { zone, path, center, target, spots } of shapes) {
      const xs = [
        center.x,
        target.x + target.width / 2,
        ...spots.map(({ x }) => x),
        ...path.match(/[\d.]+ [\d.]+/g).map(parseFloat),
      ];
      expect(xs.filter((x) => x < 50 !== (zone.side === sideAtLeft))).toEqual([]);
    }
  });

  test("has targets that hold their zone's centre and overlap no other", () => {
    for (const { center, target } of shapes) {
      expect(overlap({ ...center, width: 0, height: 0 }, target)).toBe(true);
      expect(shapes.filter((other) => overlap(target, other.target))).toHaveLength(1);
    }
  });

  test('has close-ups whose spots each have 44 points of their own inside the frame', () => {
    for (const { zone } of shapes) {
      const boxes = closeUpOf(zone, orientation, LIGHT.zone.ready, LIGHT).spots.map(({ x, y }) => ({
        x: x - 22,
        y: y - 22,
        width: 44,
        height: 44,
      }));
      for (const box of boxes) {
        expect(boxes.filter((other) => overlap(box, other))).toHaveLength(1);
        expect(
          Math.min(box.x, box.y, CLOSE_UP_SIZE.width - box.x - 44, CLOSE_UP_SIZE.height - box.y - 44),
          zone.id,
        ).toBeGreaterThanOrEqual(0);
      }
    }
  });
});

test.each(ZONES.flatMap((zone) => zone.spots.map((spot) => [zone.id, spot.id, zone, spot])))(
  'the letter for a lump on %s, %s points at that spot on that view alone',
  (zoneId, spotId, zone, spot) => {
    const log = logOf([], { marks: [['lump', `${zoneId}/${spotId}`, 1]] });
    const { heatmap } = reportOf(log);
    const pointers = BODY_VIEWS.flatMap((view) =>
      heatmapDrawing(heatmap, view, LIGHT)
        .paths.filter(({ name }) => name === 'pointer-A')
        .map(({ d }) => [view, ...d.match(/[\d.]+/g).map(Number)]),
    );
    const [[view, fromX, , x, y], ...others] = pointers;
    const drawnX = view === 'front' ? 100 - spot.x : spot.x;
    expect([view, others, fromX < 50]).toEqual([zone.view, [], drawnX < 50]);
    expect(Math.hypot(x - drawnX, y - spot.y)).toBeLessThan(3);
  },
);

test.each([
  [['arm-left/upper'], [[20.4, 54.8]]],
  [['arm-left'], [[18.3, 64]]],
  [['arm-left/upper', 'arm-left/lower', 'arm-left/middle'], [[18.3, 64]]],
])('on Body, marks on %j are drawn at %j', (places, points) => {
  const shape = figureFor('back', 'self').shapes.find(({ zone }) => zone.id === 'arm-left');
  const { paths } = layOutMarks(
    shape,
    logOf([], { marks: places.map((place) => ['lump', place, 1]) }).skinMarks,
    LIGHT,
  );
  expect(paths).toEqual(points.flatMap(([x, y]) => markPaths({ x, y }, 3.4, LIGHT, 'mark-arm-left')));
});

test.each([1, 2, 4, 5, 11, 137])(
  'with a highest count of %i, the legend gives each count the shade that it is drawn in',
  (highest) => {
    const shades = heatLegend(highest, LIGHT).flatMap(({ fill, counts }) => {
      const [low, high = low] = counts.split('–').map(Number);
      return Array(high - low + 1).fill(fill);
    });
    expect(shades).toEqual(
      Array.from({ length: highest + 1 }, (_, count) => LIGHT.heat[heatStep(count, highest)].fill),
    );
  },
);

test('a week without a score breaks the line and the best possible beside it', () => {
  const points = [50, 60, null, 70, 80].map((score, week) => ({ day: 7 * week, score, best: 90 }));
  const { paths } = trendDrawing({ windowDays: 7, points }, { width: 300, height: 100, textSize: 10 }, LIGHT);
  expect(
    ['trend', 'best'].map((name) => paths.find((path) => path.name === name).d.replace(/[^ML]/g, '')),
  ).toEqual(['MLML', 'MLLMLL']);
});

test('a failing pair has one letter, with a line to each of its zones', () => {
  const { paths, labels } = heatmapDrawing(reportOf(caseLog('second-visit')).heatmap, 'front', LIGHT);
  const ends = [...paths.find(({ name }) => name === 'pointer-B').d.matchAll(/L([\d.]+) ([\d.]+)/g)];
  expect(ends.map(([, x, y]) => [Math.round(x / 10), Math.round(y / 10)])).toEqual([
    [6, 15],
    [4, 15],
  ]);
  expect(labels.filter(({ text }) => text === 'B')).toHaveLength(1);
});

test.each(ZONES.flatMap((zone) => [0, 5].map((marks) => [zone.id, marks, zone])))(
  "%s, with up to %i marks, rings its sensors' count beside its sets', and is shaded by both",
  (id, count, { view, spots }) => {
    const marks = [id, ...spots.map((spot) => `${id}/${spot.id}`)]
      .slice(0, count)
      .map((place) => ['scar', place, 0.5]);
    const log = logOf(
      [
        [pump, id, 60, 57],
        [sensor, id, 40, 30],
        [pump, id, 1],
      ],
      { only: [id], marks },
    );
    const { paths, labels } = heatmapDrawing(reportOf(log).heatmap, view, LIGHT);
    const [sets, sensors] = ['2', '1'].map((text) => labels.find((label) => label.text === text));
    const [left, , radius] = paths
      .find(({ name }) => name === 'rings')
      .d.match(/[\d.]+/g)
      .map(Number);
    expect(left + radius).toBeCloseTo(sensors.x);
    expect(Math.hypot(sets.x - sensors.x, sets.y - sensors.y)).toBeGreaterThan(6);
    expect(paths.find(({ name }) => name === `shape-${id}`).fill).toBe(LIGHT.heat[5].fill);
  },
);
