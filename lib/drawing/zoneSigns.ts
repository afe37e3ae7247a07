import type { Point } from '@/lib/rules/logbook/zones';
import type { MarkUse } from '@/lib/rules/stats/holdUse';
import { wasWorn, type ZoneSummary } from '@/lib/rules/stats/zoneSummary';

import { round } from './drawing';
import type { ZoneShape } from './figure';
import type { Sign } from './letters';
import { clearOf } from './skinMarks';

/** What the heatmap draws in one zone. */
export interface ZoneSigns {
  diamonds: (Sign & { mark: MarkUse })[];
  counts: (Sign & { text: string; size: number; ringed: boolean })[];
}

export const MARK_RADIUS = 3.1;

/** The sets' count and the sensors' stand side by side, or one above the other in a slim zone. */
function placesForTwo(diamonds: Point[], { center, spots, narrow }: ZoneShape): Point[] {
  if (diamonds.length > 0)
    return [...spots, center].filter((at) =>
      diamonds.every(({ x, y }) => Math.hypot(x - at.x, y - at.y) > MARK_RADIUS),
    );
  return narrow
    ? spots.map(({ x, y }) => ({ x: round((x + center.x) / 2), y: center.y + 5 * Math.sign(y - center.y) }))
    : [-4.8, 4.2].map((shift) => ({ x: round(center.x + shift), y: center.y }));
}

/** `told` are the marks that the findings name. They come before others in force, and the counts always have room. */
export function signsIn(shape: ZoneShape, usage: ZoneSummary, told: MarkUse[]): ZoneSigns {
  const { zone, center, spots, narrow } = shape;
  const sensors = usage.wears.length - usage.sets;
  const figures = [
    // A zone that is off keeps its count: it may be the very one to examine.
    ...(usage.sets > 0 || (sensors === 0 && (usage.standing === 'on' || wasWorn(usage)))
      ? [{ text: String(usage.sets), ringed: false }]
      : []),
    ...(sensors > 0 ? [{ text: String(sensors), ringed: true }] : []),
  ];
  const marks = [
    ...told.filter(({ hold }) => hold.zoneId === zone.id),
    ...usage.marks.filter(({ inForce }) => inForce),
  ];
  const diamonds = marks
    .filter((mark, index) => index === marks.findIndex(({ hold }) => hold.spot === mark.hold.spot))
    .slice(0, spots.length + Number(!narrow) - figures.length)
    .map((mark) => {
      const { x, y } = spots.find(({ id }) => id === mark.hold.spot) ?? center;
      return { x, y, radius: 0.9 * MARK_RADIUS, mark };
    });
  const places = figures.length > 1 ? placesForTwo(diamonds, shape) : [clearOf(diamonds, shape)];
  const counts = figures.map(({ text, ringed }, index) => {
    const { x, y } = places[index];
    const isAlone = places[index] === center;
    const radius = isAlone ? 5 : 4.2;
    const room = ringed || !isAlone ? 2.7 * radius : narrow ? 14.5 : 26;
    const size = round(Math.min((ringed ? 1.45 : 1.7) * radius, room / text.length));
    return { x, y, radius, text, size, ringed };
  });
  return { diamonds, counts };
}
