import type { Wear } from '@/lib/rules/stats/wears';
import type { LetteredZone } from '@/lib/rules/stats/zoneFindings';
import type { Palette } from '@/lib/theme';

import { closeUpOf } from './closeUp';
import { centeredLabel, circle, cross, type Drawing, round } from './drawing';
import { CLINICAL, figureFor } from './figure';
import { endedMarkPath } from './skinMarks';

/** Whether the zone's marks or problems lie on spots, so that a close-up has something to show. */
export function liesOnSpots({ marks, usage, spots }: LetteredZone): boolean {
  const places = [...marks, ...usage.troubled.map(({ placement }) => placement)];
  return spots.length > 0 || places.some(({ spot }) => spot !== null);
}

/** For the report: each spot with its placements in the range, or if it is marked, with those made while it was. */
export function countedCloseUp(
  { usage: { zone, wears, troubled }, marks }: LetteredZone,
  palette: Palette,
): Drawing {
  const { ink, card, skin, inkQuiet, heat } = palette;
  const { drawing } = closeUpOf(zone, CLINICAL, { ...heat[1], stroke: inkQuiet }, palette);
  const radius = round(drawing.width / 9);
  const { spots, center } = figureFor(zone.view, CLINICAL).shapes.find((shape) => shape.zone === zone)!;
  for (const at of spots) {
    const mark = marks.find(({ spot }) => spot === at.id);
    const isHere = (wear: Wear): boolean => wear.placement.spot === at.id;
    const count = String((mark?.used ?? wears.filter(isHere)).length);
    const name = `spot-${at.id}`;
    drawing.paths.push(
      mark
        ? {
            ...endedMarkPath(at, round(1.3 * radius), palette, name),
            strokeWidth: 0.5,
            fill: mark.inForce ? skin : card,
          }
        : { d: circle(at, radius), fill: card, stroke: ink, strokeWidth: 0.35, name },
    );
    if (troubled.some(isHere)) {
      const x = round(at.x + (at.x < center.x && spots.length > 3 ? -2.1 : 1.4) * radius);
      drawing.paths.push({
        d: cross({ x, y: round(at.y - radius) }, round(0.7 * radius)),
        stroke: ink,
        strokeWidth: 0.6,
      });
    }
    const size = round(radius * Math.min(1.35, 2.6 / count.length));
    drawing.labels.push(centeredLabel(count, at, size, mark?.inForce ? card : ink));
  }
  return drawing;
}
