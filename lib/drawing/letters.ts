import type { Point } from '@/lib/rules/logbook/zones';
import type { LetteredZone } from '@/lib/rules/stats/zoneFindings';
import type { Palette } from '@/lib/theme';

import { centeredLabel, circle, type Drawing, round } from './drawing';
import { type Figure, FIGURE_WIDTH, type ZoneShape } from './figure';

/** Where a letter stands clear of the body, on the drawing's left. */
const PLACES: Point[] = [
  { x: 13, y: 31 },
  { x: 5.4, y: 52 },
  { x: 16.2, y: 115 },
  { x: 11, y: 142 },
  { x: 13, y: 162 },
  { x: 15, y: 186 },
];

const RADIUS = 5.2;
/** How far short of its target a line stops: at the edge of a mark, or of the count in a zone's middle. */
const CLEARANCE = { mark: 2.8, narrowCount: 4.4, count: 6.6 };
/** A line that passes this near another mark could be read as pointing to it, so a longer way round is better. */
const NEAR = 5;
const DETOUR = 80;

const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

function towards(from: Point, to: Point, length: number): Point {
  const share = length / distance(from, to);
  return { x: round(from.x + (to.x - from.x) * share), y: round(from.y + (to.y - from.y) * share) };
}

function costOf(place: Point, target: Point, marks: Point[]): number {
  const length = distance(place, target);
  function isPassed(mark: Point): boolean {
    const along = distance(mark, target);
    return along > 0 && along < length && distance(mark, towards(target, place, along)) < NEAR;
  }
  return length + DETOUR * marks.filter(isPassed).length;
}

/** A letter by itself, for the text that explains it. */
export function letterBadge(letter: string, { ink, card }: Palette): Drawing {
  const middle = { x: 7, y: 7 };
  return {
    width: 14,
    height: 14,
    paths: [{ d: circle(middle, 7), fill: ink }],
    labels: [centeredLabel(letter, middle, 10, card)],
  };
}

function pointer(
  letter: string,
  shape: ZoneShape,
  place: Point,
  targets: Point[],
  marks: Point[],
  palette: Palette,
): Drawing['paths'] {
  const countClearance = shape.narrow ? CLEARANCE.narrowCount : CLEARANCE.count;
  const isMarked = (target: Point): boolean => marks.some((mark) => distance(mark, target) < 1);
  // A spot that has no mark to point at gets a dot, unless the count stands on it.
  const dotted = targets.filter(
    (target) => !isMarked(target) && distance(target, shape.center) > CLEARANCE.narrowCount,
  );
  const ends = targets.map((target) =>
    dotted.includes(target)
      ? target
      : towards(target, place, isMarked(target) ? CLEARANCE.mark : countClearance),
  );
  const lines = ends.map(({ x, y }) => `M${place.x} ${place.y}L${x} ${y}`).join('');
  return [
    { d: lines, stroke: palette.card, strokeWidth: 1.7 },
    { d: lines, stroke: palette.ink, strokeWidth: 0.7, name: `pointer-${letter}` },
    {
      d: dotted.map((dot) => circle(dot, 1.4)).join('') + circle(place, RADIUS),
      fill: palette.ink,
      stroke: palette.card,
      strokeWidth: 0.5,
    },
  ];
}

/** Each finding's letter beside the figure, with a line to its spots or its zone. `marks` are where marks are drawn. */
export function letterDrawing(
  figure: Figure,
  findings: LetteredZone[],
  marks: Point[],
  palette: Palette,
): Pick<Drawing, 'paths' | 'labels'> {
  const free = new Set([...PLACES, ...PLACES.map(({ x, y }) => ({ x: FIGURE_WIDTH - x, y }))]);
  const isAtLeft = ({ x }: Point): boolean => x < FIGURE_WIDTH / 2;
  const letters = findings.flatMap((finding) => {
    const shape = figure.shapes.find(({ zone }) => zone === finding.usage.zone);
    if (!shape) return [];
    const targets =
      finding.spots.length > 0 ? shape.spots.filter(({ id }) => finding.spots.includes(id)) : [shape.center];
    const [{ place }] = [...free]
      .filter((point) => isAtLeft(point) === isAtLeft(shape.center))
      .map((point) => ({ place: point, cost: costOf(point, targets[0], marks) }))
      .sort((a, b) => a.cost - b.cost);
    free.delete(place);
    return {
      paths: pointer(finding.letter, shape, place, targets, marks, palette),
      label: centeredLabel(finding.letter, place, 7.2, palette.card),
    };
  });
  return { paths: letters.flatMap(({ paths }) => paths), labels: letters.map(({ label }) => label) };
}
