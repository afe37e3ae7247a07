import type { Orientation } from '@/lib/rules/logbook/records';
import type { Spot, Zone } from '@/lib/rules/logbook/zones';
import { type Paint, type Palette, size } from '@/lib/theme';

import type { Drawing } from './drawing';
import { type Figure, figureFor, outlinePaths } from './figure';

/** In points. */
export const CLOSE_UP_SIZE = { width: 172, height: 168 };

export interface CloseUp {
  drawing: Drawing;
  /** In points from the top left corner, in reading order. */
  spots: Spot[];
  sides: Figure['sides'];
}

/** One zone with the body around it, just large enough that each spot takes a thumb. */
export function closeUpOf(zone: Zone, orientation: Orientation, paint: Paint, palette: Palette): CloseUp {
  const figure = figureFor(zone.view, orientation);
  const { path, spots, center } = figure.shapes.find((shape) => shape.zone === zone)!;
  const gaps = spots.flatMap((a, index) =>
    spots.slice(index + 1).map((b) => Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y))),
  );
  const scale = (size.compactControl + 0.5) / Math.min(...gaps);
  const [width, height] = [CLOSE_UP_SIZE.width / scale, CLOSE_UP_SIZE.height / scale];
  const origin = { x: center.x - width / 2, y: center.y - height / 2 };
  const around = figure.shapes.filter((shape) => shape.zone !== zone && !shape.zone.extra);
  return {
    drawing: {
      origin,
      width,
      height,
      labels: [],
      paths: [
        ...outlinePaths(figure, palette, 1.4 / scale),
        { d: around.map((shape) => shape.path).join(''), stroke: palette.landmark, strokeWidth: 1 / scale },
        { d: path, fill: paint.fill, stroke: paint.stroke, strokeWidth: 1.6 / scale },
      ],
    },
    spots: spots
      .map(({ id, x, y }) => ({ id, x: (x - origin.x) * scale, y: (y - origin.y) * scale }))
      .sort((a, b) => a.y - b.y),
    sides: figure.sides,
  };
}
