import type { Orientation } from '@/lib/rules/logbook/records';
import {
  type BodyView,
  type Box,
  OUTLINE,
  type Point,
  type Spot,
  type Zone,
  ZONES,
} from '@/lib/rules/logbook/zones';
import type { Palette } from '@/lib/theme';
import { SIDE_NAMES } from '@/lib/wording/words';

import { type DrawnPath, round } from './drawing';

export const FIGURE_WIDTH = 100;
export const FIGURE_HEIGHT = 200;

/** Clinical charts draw the wearer as someone else sees them, so the report does too. */
export const CLINICAL: Orientation = 'caregiver';

/** A zone as it is drawn in one orientation. */
export interface ZoneShape {
  zone: Zone;
  path: string;
  center: Point;
  target: Box;
  spots: Spot[];
  /** Too slim for a label of more than two digits. */
  narrow: boolean;
}

export interface Figure {
  silhouette: string;
  landmarks: string;
  shapes: ZoneShape[];
  /** The wearer's side at the drawing's left and right edges, in words. */
  sides: [atLeft: string, atRight: string];
}

const mirrorX = (x: number): number => round(FIGURE_WIDTH - x);

// A transform would flip the labels too. Zone paths hold only absolute "x y" pairs.
const mirrorPath = (path: string): string =>
  path.replace(/([\d.]+) ([\d.]+)/g, (_, x, y) => `${mirrorX(Number(x))} ${y}`);

function shapeOf(zone: Zone, mirrored: boolean): ZoneShape {
  const { path, centroid, target, spots } = zone;
  const place = <T extends Point>(point: T): T => (mirrored ? { ...point, x: mirrorX(point.x) } : point);
  return {
    zone,
    path: mirrored ? mirrorPath(path) : path,
    center: place(centroid),
    target: mirrored ? { ...target, x: mirrorX(target.x + target.width) } : target,
    spots: spots.map(place),
    // A slim zone has its spots in one line.
    narrow: spots.length < 4,
  };
}

export function isMirrored(view: BodyView, orientation: Orientation): boolean {
  return orientation === 'mirror' || (orientation === 'caregiver' && view === 'front');
}

const figures: Record<string, Figure | undefined> = {};

/** The one geometry behind Body, its touch targets, the close-ups, the picker, the heatmaps and the PDF. */
export function figureFor(view: BodyView, orientation: Orientation): Figure {
  const mirrored = isMirrored(view, orientation);
  return (figures[`${view} ${mirrored}`] ??= {
    silhouette: OUTLINE.silhouette,
    landmarks: OUTLINE.landmarks[view],
    shapes: ZONES.filter((zone) => zone.view === view).map((zone) => shapeOf(zone, mirrored)),
    sides: mirrored ? [SIDE_NAMES.right, SIDE_NAMES.left] : [SIDE_NAMES.left, SIDE_NAMES.right],
  });
}

export function outlinePaths(
  { silhouette, landmarks }: Figure,
  palette: Palette,
  strokeWidth = 0.55,
): DrawnPath[] {
  return [
    { d: silhouette, fill: palette.card, stroke: palette.outline, strokeWidth },
    { d: landmarks, stroke: palette.landmark, strokeWidth },
  ];
}

export function zonePath({ zone, path }: ZoneShape, look: Omit<DrawnPath, 'd'>): DrawnPath {
  return { d: path, name: `shape-${zone.id}`, strokeWidth: 0.6, ...look };
}
