import type { Point } from '@/lib/rules/logbook/zones';
import { sumOf } from '@/lib/rules/sumOf';
import type { Palette } from '@/lib/theme';

import { centeredLabel, circle, type Drawing, round } from './drawing';
import { FIGURE_WIDTH } from './figure';

/** A diamond or a count on the figure. A line stops `radius` short of its middle. */
export interface Sign extends Point {
  radius: number;
}

/** Where a letter stands clear of the body, on the drawing's left. */
const AT_THE_LEFT: Point[] = [
  { x: 13, y: 31 },
  { x: 5.4, y: 52 },
  { x: 16.2, y: 115 },
  { x: 11, y: 142 },
  { x: 13, y: 162 },
  { x: 15, y: 186 },
];
const AT_THE_RIGHT = AT_THE_LEFT.map(({ x, y }) => ({ x: FIGURE_WIDTH - x, y }));
/** For a letter that points to both sides. */
const IN_THE_MIDDLE = [33, 64, 131, 175].map((y) => ({ x: FIGURE_WIDTH / 2, y }));

const RADIUS = 5.2;
/** A line that passes this near another sign could be read as pointing to it, so a longer way round is better. */
const NEAR = 5;
const DETOUR = 80;

const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

function towards(from: Point, to: Point, length: number): Point {
  const share = length / distance(from, to);
  return { x: round(from.x + (to.x - from.x) * share), y: round(from.y + (to.y - from.y) * share) };
}

function costOf(place: Point, target: Point, signs: Point[]): number {
  const length = distance(place, target);
  const [dx, dy] = [(place.x - target.x) / length, (place.y - target.y) / length];
  function isPassed(sign: Point): boolean {
    const along = (sign.x - target.x) * dx + (sign.y - target.y) * dy;
    return (
      along > 0 && along < length && Math.abs((sign.x - target.x) * dy - (sign.y - target.y) * dx) < NEAR
    );
  }
  return length + DETOUR * signs.filter(isPassed).length;
}

function placesFor(targets: Point[]): Point[] {
  const atTheLeft = targets.filter(({ x }) => x < FIGURE_WIDTH / 2).length;
  return atTheLeft === targets.length ? AT_THE_LEFT : atTheLeft === 0 ? AT_THE_RIGHT : IN_THE_MIDDLE;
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

/** Each letter that has targets, with a line to every one. `signs` are all that are on the figure. */
export function letterDrawing(
  letters: { letter: string; targets: Sign[] }[],
  signs: Sign[],
  { ink, card }: Palette,
): Pick<Drawing, 'paths' | 'labels'> {
  const drawn: Pick<Drawing, 'paths' | 'labels'> = { paths: [], labels: [] };
  const taken = new Set<Point>();
  for (const { letter, targets } of letters.filter((each) => each.targets.length > 0)) {
    const [{ place }] = placesFor(targets)
      .filter((point) => !taken.has(point))
      .map((point) => ({ place: point, cost: sumOf(targets, (target) => costOf(point, target, signs)) }))
      .sort((a, b) => a.cost - b.cost);
    taken.add(place);
    const lines = targets
      .map((target) => towards(target, place, target.radius))
      .map(({ x, y }) => `M${place.x} ${place.y}L${x} ${y}`)
      .join('');
    drawn.paths.push(
      { d: lines, stroke: card, strokeWidth: 1.7 },
      { d: lines, stroke: ink, strokeWidth: 0.7, name: `pointer-${letter}` },
      { d: circle(place, RADIUS), fill: ink, stroke: card, strokeWidth: 0.5 },
    );
    drawn.labels.push(centeredLabel(letter, place, 7.2, card));
  }
  return drawn;
}
