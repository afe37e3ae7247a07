import type { Point } from '@/lib/rules/logbook/zones';
import type { Forecast, Step } from '@/lib/rules/sites/forecast';
import { ofZone } from '@/lib/rules/skin/availability';

import { round } from './drawing';
import type { ZoneShape } from './figure';

/** What a zone shows: a step's number, or that it is marked, paused or in use now. */
export type Sign = Step | 'mark' | 'pause' | 'now';

export interface PlacedSign extends Point {
  sign: Sign;
  radius: number;
}

/** For a sign that has its zone to itself, for one at a spot, and for one at the corner of a number. */
const RADIUS = { alone: 6, atSpot: 4.7, atCorner: 3 };

/** The zone's spots, moved apart if signs on them would overlap. */
function slotsOf({ spots, center }: ZoneShape): ZoneShape['spots'] {
  const gaps = spots.flatMap((a, index) =>
    spots.slice(index + 1).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
  );
  const spread = Math.max((2 * RADIUS.atSpot) / Math.min(...gaps), 1);
  const apart = (value: number, middle: number): number => round(middle + (value - middle) * spread);
  return spots.map(({ id, x, y }) => ({ id, x: apart(x, center.x), y: apart(y, center.y) }));
}

/**
 * One sign to a spot, so that all stay legible. Numbers choose first, and one that finds no room is left off:
 * an earlier number shows its place.
 */
export function layOutZone({ steps, worn, zones }: Forecast, shape: ZoneShape): PlacedSign[] {
  const { id: zoneId } = shape.zone;
  const { marks, pause } = ofZone(zones, zoneId);
  const wanted = (sign: Sign, spot: string | null) => ({ sign, spot });
  const signs = [
    ...steps
      .flatMap((step) => (step.place?.zoneId === zoneId ? wanted(step, step.place.spot) : []))
      .sort((a, b) => Number(!a.spot) - Number(!b.spot)),
    ...[...new Set(marks.map(({ spot }) => spot))].map((spot) => wanted('mark', spot)),
    ...(pause ? [wanted('pause', null)] : []),
    ...worn.flatMap(({ placement }) => (placement.zoneId === zoneId ? wanted('now', placement.spot) : [])),
  ];
  if (signs.length === 1 && !signs[0].spot) return [{ ...shape.center, ...signs[0], radius: RADIUS.alone }];

  const slots = slotsOf(shape);
  const free = new Set(slots);
  const isWanted = ({ id }: { id: string }): number => Number(signs.some(({ spot }) => spot === id));
  const inReadingOrder = [...slots].sort((a, b) => isWanted(a) - isWanted(b) || a.y - b.y);
  return signs.flatMap(({ sign, spot }) => {
    const own = slots.find(({ id }) => id === spot);
    const slot = own ?? inReadingOrder.find((each) => free.has(each)) ?? slots[0];
    if (free.delete(slot)) return { sign, x: slot.x, y: slot.y, radius: RADIUS.atSpot };
    // Skin to keep off is always shown.
    if (sign !== 'mark' && sign !== 'pause') return [];
    return { sign, x: round(slot.x + 6), y: round(slot.y - 3.5), radius: RADIUS.atCorner };
  });
}
