import type { Orientation } from '@/lib/rules/logbook/records';
import { type BodyView, type Point, ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import type { Forecast, Step } from '@/lib/rules/sites/forecast';
import { barTo, ofZone } from '@/lib/rules/skin/availability';
import type { Palette } from '@/lib/theme';

import { centeredLabel, circle, type Drawing, round } from './drawing';
import { CLINICAL, FIGURE_HEIGHT, FIGURE_WIDTH, figureFor, outlinePaths, zonePath } from './figure';
import { layOutZone, type PlacedSign } from './forecastLayout';
import { markPaths } from './skinMarks';

type Parts = Pick<Drawing, 'paths' | 'labels'>;

/** A set's number is solid and a sensor's is hollow, which reads in grey too. */
function numberParts({ number, device }: Step, at: Point, radius: number, { ink, card }: Palette): Parts {
  const [fill, color] = device.kind === 'sensor' ? [card, ink] : [ink, card];
  const text = String(number);
  const d = circle(at, round(radius * 0.9));
  return {
    paths: [{ d, fill, stroke: ink, strokeWidth: radius * 0.12, name: `step-${text}` }],
    labels: [centeredLabel(text, at, round(radius * Math.min(1.35, 2.3 / text.length)), color)],
  };
}

function signParts({ sign, radius, ...at }: PlacedSign, palette: Palette): Parts {
  if (typeof sign === 'object') return numberParts(sign, at, radius, palette);
  if (sign === 'mark') return { paths: markPaths(at, Math.min(radius, 4), palette), labels: [] };
  if (sign === 'now') {
    // A short, thick line with round ends is a pill.
    const pill = {
      d: `M${round(at.x - 2.8)} ${at.y}h5.6`,
      stroke: palette.zone.active.ink,
      strokeWidth: 5.6,
    };
    return { paths: [pill], labels: [centeredLabel('now', { ...at, y: at.y - 0.4 }, 4.5, palette.card)] };
  }
  const { fill, stroke, ink } = palette.zone.disabled;
  const disc = { d: circle(at, Math.min(radius, 3.6)), fill, stroke, strokeWidth: 0.4 };
  const bars = {
    d: `M${round(at.x - 0.9)} ${round(at.y - 1.3)}v2.6m1.8 0v-2.6`,
    stroke: ink,
    strokeWidth: 0.9,
  };
  return { paths: [disc, bars], labels: [] };
}

/** A sign by itself, for the words that go with it. */
export function signBadge(sign: PlacedSign['sign'], palette: Palette): Drawing {
  const radius = typeof sign === 'object' ? 5 : 4;
  return {
    width: 2 * radius,
    height: 2 * radius,
    ...signParts({ sign, radius, x: radius, y: radius }, palette),
  };
}

/** For a step that the figure has no room for, the number that shows its place. */
export function shownBy(forecast: Forecast, step: Step): number | undefined {
  const { place } = step;
  if (!place) return undefined;
  const zone = ZONE_BY_ID[place.zoneId];
  const shape = ofZone(figureFor(zone.view, CLINICAL).shapes, zone.id);
  const drawn = layOutZone(forecast, shape).flatMap(({ sign }) => (typeof sign === 'object' ? sign : []));
  if (drawn.includes(step)) return undefined;
  return (drawn.find((other) => other.place!.spot === place.spot) ?? drawn[0]).number;
}

export function forecastFigure(
  forecast: Forecast,
  view: BodyView,
  orientation: Orientation,
  palette: Palette,
): Drawing {
  const figure = figureFor(view, orientation);
  const { active, ready, disabled } = palette.zone;
  const zones = figure.shapes.flatMap((shape) => {
    const signs = layOutZone(forecast, shape);
    const zone = ofZone(forecast.zones, shape.zone.id);
    const bars = forecast.worn.map(({ device }) => barTo(zone, device.kind));
    const isOpen = bars.includes(undefined);
    if (!isOpen && signs.length === 0) return [];
    const isWorn = forecast.worn.some(({ placement }) => placement.zoneId === shape.zone.id);
    const isNext = signs.some(({ sign }) => typeof sign === 'object');
    const { fill, stroke } = isNext ? ready : isOpen ? { ...disabled, fill: palette.card } : disabled;
    const look = isWorn ? { fill: active.fill, stroke: active.stroke, strokeWidth: 1.2 } : { fill, stroke };
    return { path: zonePath(shape, look), signs };
  });
  const parts = zones.flatMap(({ signs }) => signs.map((sign) => signParts(sign, palette)));
  return {
    width: FIGURE_WIDTH,
    height: FIGURE_HEIGHT,
    paths: [
      ...outlinePaths(figure, palette),
      ...zones.map(({ path }) => path),
      ...parts.flatMap(({ paths }) => paths),
    ],
    labels: [
      ...figure.sides.map((side, index) =>
        centeredLabel(side, { x: 21 + 58 * index, y: 14 }, 8, palette.inkQuiet),
      ),
      ...parts.flatMap(({ labels }) => labels),
    ],
  };
}
