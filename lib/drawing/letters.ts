import type { Point } from '@/lib/rules/log/zones';
import type { ZoneFinding } from '@/lib/rules/stats/findings';
import type { Palette } from '@/lib/theme';

import { centeredLabel, circle, type Drawing, round } from './drawing';
import { type Figure, FIGURE_WIDTH } from './figure';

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
/** A line to a zone stops short of the count in its middle. */
const LABEL_CLEARANCE = 4.6;
const MARK_CLEARANCE = 2.6;

const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

function towards(from: Point, to: Point, length: number): Point {
  const share = length / distance(from, to);
  return { x: round(from.x + (to.x - from.x) * share), y: round(from.y + (to.y - from.y) * share) };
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

/** Each finding's letter beside the figure, with a line to its spots or its zone. */
export function letterDrawing(
  figure: Figure,
  findings: ZoneFinding[],
  palette: Palette,
): Pick<Drawing, 'paths' | 'labels'> {
  const free = new Set([...PLACES, ...PLACES.map(({ x, y }) => ({ x: FIGURE_WIDTH - x, y }))]);
  const letters = findings.flatMap(({ letter, usage, spots }) => {
    const shape = figure.shapes.find(({ zone }) => zone === usage.zone);
    if (!shape) return [];
    const isAtLeft = ({ x }: Point): boolean => x < FIGURE_WIDTH / 2;
    const [place] = [...free]
      .filter((point) => isAtLeft(point) === isAtLeft(shape.center))
      .sort((a, b) => distance(a, shape.center) - distance(b, shape.center));
    free.delete(place);

    const isMarked = usage.marks.length > 0;
    const targets = spots.length > 0 ? shape.spots.filter(({ id }) => spots.includes(id)) : [shape.center];
    const endsOnSpot = (target: Point): boolean =>
      !isMarked && distance(target, shape.center) > LABEL_CLEARANCE;
    const ends = targets.map((target) =>
      endsOnSpot(target) ? target : towards(target, place, isMarked ? MARK_CLEARANCE : LABEL_CLEARANCE),
    );
    const lines = ends.map(({ x, y }) => `M${place.x} ${place.y}L${x} ${y}`).join('');
    const dots = isMarked ? '' : ends.map((end) => circle(end, 1.3)).join('');
    return {
      paths: [
        { d: lines, stroke: palette.card, strokeWidth: 1.5 },
        { d: lines, stroke: palette.ink, strokeWidth: 0.7, name: `pointer-${letter}` },
        { d: dots + circle(place, RADIUS), fill: palette.ink, stroke: palette.card, strokeWidth: 0.5 },
      ],
      label: centeredLabel(letter, place, 7.2, palette.card),
    };
  });
  return { paths: letters.flatMap(({ paths }) => paths), labels: letters.map(({ label }) => label) };
}
