import type { SkinMark } from '@/lib/rules/logbook/records';
import type { Point } from '@/lib/rules/logbook/zones';
import { closesZone } from '@/lib/rules/skin/marks';
import type { Palette } from '@/lib/theme';

import { type DrawnPath, round } from './drawing';
import type { ZoneShape } from './figure';

/** A diamond with "!", so that a mark shows by its shape as well as its colour. */
export function markPaths({ x, y }: Point, radius: number, palette: Palette, name?: string): DrawnPath[] {
  const at = (share: number): number => round(y + share * radius);
  return [
    {
      d: `M${x} ${at(-1)}l${radius} ${radius}l${-radius} ${radius}l${-radius} ${-radius}z`,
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
  points: Point[];
  paths: DrawnPath[];
  /** Where the zone's own label or cue stands clear of its marks. */
  labelAt: Point;
}

const RADIUS = 3.4;
const CLEARANCE = 6.5;

/** A zone's marks: each at its spot, or one in the middle where they close the zone. */
export function layOutMarks(
  shape: ZoneShape,
  marks: SkinMark[],
  palette: Palette,
  eachSpot = false,
): MarkLayout {
  const { zone, center, spots } = shape;
  const marked = spots.filter(({ id }) => marks.some(({ spot }) => spot === id));
  const isClosed = eachSpot ? marks.some(({ spot }) => spot === null) : closesZone(marks, zone);
  const points = [...(isClosed ? [center] : []), ...(eachSpot || !isClosed ? marked : [])];
  const isClear = (at: Point): boolean =>
    points.every(({ x, y }) => Math.hypot(x - at.x, y - at.y) > CLEARANCE);
  const halfway = spots.map(({ x, y }) => ({ x: (x + center.x) / 2, y: (y + center.y) / 2 }));
  return {
    points,
    paths: points.flatMap((point) => markPaths(point, RADIUS, palette, `mark-${zone.id}`)),
    labelAt: [center, ...halfway, ...spots].find(isClear) ?? center,
  };
}
