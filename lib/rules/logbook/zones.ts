import figure from './figure.json';

export const BODY_VIEWS = ['front', 'back'] as const;
export type BodyView = (typeof BODY_VIEWS)[number];

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

export interface Spot extends Point {
  id: string;
}

/** Its geometry is in a 100×200 box, with the wearer's left on the left. */
export interface Zone {
  id: string;
  label: string;
  region: 'abdomen' | 'arm' | 'thigh' | 'buttock' | 'lowerBack' | 'chest' | 'calf';
  side: 'left' | 'right';
  view: BodyView;
  /** What it and the zone on the other side are called together. */
  pair: string;
  path: string;
  centroid: Point;
  /** Off until the user adds it. */
  extra: boolean;
  /** Where a touch counts as this zone: larger than the shape, and clear of every other target. */
  target: Box;
  /** In the order in which they are first suggested. */
  spots: Spot[];
}

export const ZONES = figure.zones as Zone[];

export const USUAL_ZONES = ZONES.filter(({ extra }) => !extra);

export const OUTLINE: { silhouette: string; landmarks: Record<BodyView, string> } = figure;

export const ZONE_BY_ID: Record<string, Zone> = Object.fromEntries(ZONES.map((zone) => [zone.id, zone]));

/** The same area on the other side of the body. */
export function oppositeZone(zone: Zone): Zone {
  return ZONES.find((other) => other.pair === zone.pair && other !== zone)!;
}

/** A zone, or one spot in it. */
export interface Place {
  zoneId: string;
  spot: string | null;
}

export function samePlace(a: Place, b: Place): boolean {
  return a.zoneId === b.zoneId && a.spot === b.spot;
}

/** What has no spot is somewhere in the zone, so it counts against every spot there. */
export function touchesSpot(place: Pick<Place, 'spot'>, spot: string | null): boolean {
  return place.spot === null || place.spot === spot;
}

export function spotFitsZone({ zoneId, spot }: Place): boolean {
  return spot === null || ZONE_BY_ID[zoneId].spots.some(({ id }) => id === spot);
}
