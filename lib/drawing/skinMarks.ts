import type { SkinMark } from '@/lib/rules/logbook/records';
import type { Point } from '@/lib/rules/logbook/zones';
import { closesZone } from '@/lib/rules/skin/heldSkin';
import type { Palette } from '@/lib/theme';

import { type DrawnPath, round } from './drawing';
import type { ZoneShape } from './figure';

export function diamond({ x, y }: Point, radius: number): string {
  return `M${x} ${round(y - radius)}l${radius} ${radius}l${-radius} ${radius}l${-radius} ${-radius}z`;
}

/** A mark that has ended is hollow. */
export function endedMarkPath(at: Point, radius: number, { card, skin }: Palette): DrawnPath {
  return { d: diamond(at, radius), fill: card, stroke: skin, strokeWidth: radius * 0.25 };
}

/** A diamond with "!", so that a mark shows by its shape as well as its colour. */
export function markPaths({ x, y }: Point, radius: number, palette: Palette, name?: string): DrawnPath[] {
  const at = (share: number): number => round(y + share * radius);
  return [
    {
      d: diamond({ x, y }, radius),
      fill: palette.skin,
      stroke: palette.card,
      strokeWidth: radius * 0.2,
      name,
    },
    {
      d: `M${x} ${at(-0.42)}V${at(0.06)}M${x} ${at(0.44)}h0.01`,
      stroke: palette.card,
      strokeWidth: radius * 0.22,
    },
  ];
}

export interface MarkLayout {
  paths: DrawnPath[];
  /** Where the zone's own label or cue stands clear of its marks. */
  labelAt: Point;
}

const RADIUS = 3.4;
const CLEARANCE = 6.5;

/** The place nearest the zone's middle that is clear of the marks. */
export function clearOf(marks: Point[], { center, spots }: ZoneShape): Point {
  const isClear = (at: Point): boolean =>
    marks.every(({ x, y }) => Math.hypot(x - at.x, y - at.y) > CLEARANCE);
  const halfway = spots.map(({ x, y }) => ({ x: (x + center.x) / 2, y: (y + center.y) / 2 }));
  return [center, ...halfway, ...spots].find(isClear) ?? center;
}

/** A zone's marks: each at its spot, or one in the middle where they close the zone. */
export function layOutMarks(shape: ZoneShape, marks: SkinMark[], palette: Palette): MarkLayout {
  const { zone, center, spots } = shape;
  const points = closesZone(marks, zone)
    ? [center]
    : spots.filter(({ id }) => marks.some(({ spot }) => spot === id));
  return {
    paths: points.flatMap((point) => markPaths(point, RADIUS, palette, `mark-${zone.id}`)),
    labelAt: clearOf(points, shape),
  };
}
