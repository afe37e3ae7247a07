import { SIDE_NAMES } from '@/lib/format/words';
import type { BodyView, Orientation } from '@/lib/rules/logbook';
import { type Zone, ZONES } from '@/lib/rules/zones';
import { color } from '@/lib/theme';

import { type PathMark, round } from './marks';
import outline from './outline.json';

export const FIGURE_WIDTH = 100;
export const FIGURE_HEIGHT = 200;

/** Clinical charts show the front as seen facing the wearer, and the back as seen from behind. */
export type Viewpoint = Orientation | 'clinical';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ZoneShape {
  zone: Zone;
  path: string;
  center: { x: number; y: number };
  /** Where a touch counts as this zone: larger than the shape, and clear of every other target. */
  target: Box;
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

/** For the wearer's left, as drawn. The slimmest is 18 units, which is 44 points at 2.45 points a unit. */
const LEFT_TARGETS: Record<string, Box> = {
  chest: { x: 26, y: 36, width: 24, height: 27 },
  'abdomen-upper': { x: 24, y: 65, width: 26, height: 27 },
  'abdomen-lower': { x: 22, y: 92, width: 28, height: 28 },
  'thigh-front': { x: 32, y: 128, width: 18, height: 49 },
  'thigh-outer': { x: 14, y: 126, width: 18, height: 51 },
  arm: { x: 4, y: 45, width: 25, height: 36 },
  'lower-back': { x: 22, y: 81, width: 28, height: 23 },
  buttock: { x: 19, y: 104, width: 31, height: 26 },
};

const mirrorX = (x: number): number => round(FIGURE_WIDTH - x);

const mirrorBox = (box: Box): Box => ({ ...box, x: mirrorX(box.x + box.width) });

// A transform would flip the labels too. Zone paths hold only absolute "x y" pairs.
const mirrorPath = (path: string): string =>
  path.replace(/([\d.]+) ([\d.]+)/g, (_, x, y) => `${mirrorX(Number(x))} ${y}`);

function shapeOf(zone: Zone, mirrored: boolean): ZoneShape {
  const leftTarget = LEFT_TARGETS[zone.id.replace(`-${zone.side}`, '')];
  const drawnAtLeft = (zone.side === 'left') !== mirrored;
  return {
    zone,
    path: mirrored ? mirrorPath(zone.path) : zone.path,
    center: mirrored ? { x: mirrorX(zone.centroid.x), y: zone.centroid.y } : zone.centroid,
    target: drawnAtLeft ? leftTarget : mirrorBox(leftTarget),
    narrow: zone.region === 'thigh' || zone.region === 'arm',
  };
}

/** The one geometry behind the Body screen, its touch targets, the heatmaps and the PDF. */
export function figureFor(view: BodyView, viewpoint: Viewpoint): Figure {
  const mirrored = viewpoint === 'mirror' || (viewpoint === 'clinical' && view === 'front');
  return {
    silhouette: outline.silhouette,
    landmarks: outline.landmarks[view],
    shapes: ZONES.filter((zone) => zone.view === view).map((zone) => shapeOf(zone, mirrored)),
    sides: mirrored ? [SIDE_NAMES.right, SIDE_NAMES.left] : [SIDE_NAMES.left, SIDE_NAMES.right],
  };
}

export function outlinePaths({ silhouette, landmarks }: Figure): PathMark[] {
  return [
    { d: silhouette, fill: color.card, stroke: color.outline, strokeWidth: 0.55 },
    { d: landmarks, stroke: color.landmark, strokeWidth: 0.55 },
  ];
}
