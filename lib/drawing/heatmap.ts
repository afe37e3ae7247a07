import { VIEW_NAMES } from '@/lib/format/words';
import type { BodyView } from '@/lib/rules/logbook';
import { HEAT_STEPS, type Summary, type ZoneSummary } from '@/lib/rules/summary';
import { color, heatPaint } from '@/lib/theme';

import {
  FIGURE_HEIGHT,
  FIGURE_WIDTH,
  figureFor,
  outlinePaths,
  type Viewpoint,
  type ZoneShape,
} from './figure';
import type { Drawing, LabelMark } from './marks';

const COUNT_SIZE = 8.5;
const OFF_SIZE = 6;

function zoneLabels({ center, narrow }: ZoneShape, { wears, off, heatStep }: ZoneSummary): LabelMark[] {
  const count = String(wears.length);
  const room = narrow ? 14.5 : 26;
  const label = (text: string, size: number, shift: number): LabelMark => ({
    text,
    size,
    x: center.x,
    y: center.y + shift + size * 0.36,
    color: heatPaint[heatStep].ink,
    anchor: 'middle',
    bold: wears.length > 0,
  });
  const countSize = Math.min(COUNT_SIZE, room / count.length);
  if (!off) return [label(count, countSize, 0)];
  // A zone that is off keeps its count: it may be the very one to examine.
  return wears.length > 0
    ? [label(count, countSize, -2.8), label('off', OFF_SIZE, 4)]
    : [label('off', OFF_SIZE, 0)];
}

export function heatmapDrawing(summary: Summary, view: BodyView, viewpoint: Viewpoint): Drawing {
  const figure = figureFor(view, viewpoint);
  const zones = figure.shapes.map((shape) => ({
    shape,
    usage: summary.zones.find(({ zone }) => zone === shape.zone)!,
  }));
  const side = { y: 18, size: 8.5, color: color.inkQuiet, bold: true };
  return {
    width: FIGURE_WIDTH,
    height: FIGURE_HEIGHT,
    paths: [
      ...outlinePaths(figure),
      ...zones.map(({ shape, usage }) => ({
        d: shape.path,
        zoneId: shape.zone.id,
        fill: heatPaint[usage.heatStep].fill,
        stroke: heatPaint[usage.heatStep].stroke,
        strokeWidth: 0.6,
        dashed: usage.off,
      })),
    ],
    labels: [
      { ...side, text: figure.sides[0], x: 34, anchor: 'end' },
      { ...side, text: figure.sides[1], x: 66, anchor: 'start' },
      ...zones.flatMap(({ shape, usage }) => zoneLabels(shape, usage)),
    ],
  };
}

export function describeHeatmap(summary: Summary, view: BodyView): string {
  const zones = summary.zones.filter(({ zone }) => zone.view === view);
  return `${VIEW_NAMES[view]}: ${zones.map(({ zone, wears }) => `${zone.label} ${wears.length}`).join(', ')}`;
}

/** Each shade that some count can have, with those counts: "0", "1–2", "3–4" and so on. */
export function heatLegend(highestCount: number): { fill: string; counts: string }[] {
  const steps = heatPaint.slice(1).flatMap(({ fill }, index) => {
    const low = Math.floor((index * highestCount) / HEAT_STEPS) + 1;
    const high = Math.floor(((index + 1) * highestCount) / HEAT_STEPS);
    return low > high ? [] : [{ fill, counts: low === high ? String(low) : `${low}–${high}` }];
  });
  return [{ fill: heatPaint[0].fill, counts: '0' }, ...steps];
}
