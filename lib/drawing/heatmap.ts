import type { Orientation } from '@/lib/rules/logbook/records';
import type { BodyView, Point } from '@/lib/rules/logbook/zones';
import type { MarkUse } from '@/lib/rules/stats/holdUse';
import type { Summary } from '@/lib/rules/stats/summary';
import type { LetteredZone } from '@/lib/rules/stats/zoneFindings';
import { HEAT_STEPS, wasWorn, type ZoneSummary } from '@/lib/rules/stats/zoneSummary';
import type { Palette } from '@/lib/theme';
import { markPhrase } from '@/lib/wording/skinText';
import { VIEW_NAMES } from '@/lib/wording/words';

import {
  centeredLabel,
  DASHES,
  type Drawing,
  type DrawnLabel,
  type DrawnPath,
  type KeyEntry,
} from './drawing';
import { FIGURE_HEIGHT, FIGURE_WIDTH, figureFor, outlinePaths, zonePath, type ZoneShape } from './figure';
import { letterDrawing } from './letters';
import { clearOf, endedMarkPath, markPaths } from './skinMarks';

type Diamond = Point & { inForce: boolean };

export interface Heatmap {
  summary: Summary;
  orientation: Orientation;
  lettered: LetteredZone[];
}

const COUNT_SIZE = 8.5;
const MARK_RADIUS = 3.1;
/** More would hide the zone's count. The findings and the close-ups have them all. */
const MOST_DIAMONDS = 2;

/** The marks that its letter is about, and else those in force, and else those that have ended. */
function diamondsOn({ center, spots }: ZoneShape, usage: ZoneSummary, lettered: LetteredZone[]): Diamond[] {
  const earnedBy = lettered.find((finding) => finding.usage === usage)?.earnedBy ?? [];
  const latestFirst = [...usage.marks].reverse();
  const inForce = latestFirst.filter((mark) => mark.inForce);
  const marks = [...new Set([...earnedBy, ...(inForce.length > 0 ? inForce : latestFirst)])];
  return marks
    .filter((mark) => mark === marks.find(({ spot }) => spot === mark.spot))
    .slice(0, MOST_DIAMONDS)
    .map((mark) => ({ ...(spots.find(({ id }) => id === mark.spot) ?? center), inForce: mark.inForce }));
}

function diamondPaths(at: Diamond, radius: number, palette: Palette, zoneId?: string): DrawnPath[] {
  return at.inForce
    ? markPaths(at, radius, palette, zoneId && `mark-${zoneId}`)
    : [endedMarkPath(at, 0.8 * radius, palette)];
}

function countLabel(
  { narrow, center }: ZoneShape,
  usage: ZoneSummary,
  at: Point,
  palette: Palette,
): DrawnLabel[] {
  // A zone that is off keeps its count: it may be the very one to examine.
  if (usage.standing !== 'on' && !wasWorn(usage)) return [];
  const count = String(usage.placements);
  const size = Math.min(at === center ? COUNT_SIZE : 7, (narrow || at !== center ? 14.5 : 26) / count.length);
  return [centeredLabel(count, at, size, palette.heat[usage.heatStep].ink, usage.placements > 0)];
}

export function heatmapDrawing(
  { summary, orientation, lettered }: Heatmap,
  view: BodyView,
  palette: Palette,
): Drawing {
  const figure = figureFor(view, orientation);
  const zones = figure.shapes.flatMap((shape) => {
    const usage = summary.zones.find(({ zone }) => zone === shape.zone);
    return usage ? { shape, usage, diamonds: diamondsOn(shape, usage, lettered) } : [];
  });
  const letters = letterDrawing(
    figure,
    lettered,
    zones.flatMap(({ diamonds }) => diamonds),
    palette,
  );
  const side = { y: 18, size: 8.5, color: palette.inkQuiet, bold: true };
  return {
    width: FIGURE_WIDTH,
    height: FIGURE_HEIGHT,
    paths: [
      ...outlinePaths(figure, palette),
      ...zones.map(({ shape, usage }) =>
        zonePath(shape, {
          fill: palette.heat[usage.heatStep].fill,
          stroke: palette.inkQuiet,
          dashes: usage.standing === 'on' ? undefined : DASHES,
        }),
      ),
      ...letters.paths,
      ...zones.flatMap(({ shape, diamonds }) =>
        diamonds.flatMap((at) => diamondPaths(at, MARK_RADIUS, palette, shape.zone.id)),
      ),
    ],
    labels: [
      { ...side, text: figure.sides[0], x: 34, anchor: 'end' },
      { ...side, text: figure.sides[1], x: 66, anchor: 'start' },
      ...zones.flatMap(({ shape, usage, diamonds }) =>
        countLabel(shape, usage, clearOf(diamonds, shape), palette),
      ),
      ...letters.labels,
    ],
  };
}

export function describeHeatmap({ summary }: Heatmap, view: BodyView): string {
  const describeMark = ({ marks, inForce }: MarkUse): string =>
    `${inForce ? '' : 'past '}${markPhrase(marks[0])}`;
  const describe = ({ zone, placements, marks }: ZoneSummary): string =>
    [`${zone.label} ${placements}`, ...new Set(marks.map(describeMark))].join(', ');
  return `${VIEW_NAMES[view]}: ${summary.zones
    .filter(({ zone }) => zone.view === view)
    .map(describe)
    .join('; ')}`;
}

/** The signs on the figures other than the shades, each only where it can be there. */
export function heatKey({ zones, markUses }: Summary, palette: Palette): KeyEntry[] {
  const entry = (name: string, paths: DrawnPath[]): KeyEntry => ({
    name,
    drawing: { width: 12, height: 12, paths, labels: [] },
  });
  const marks = [true, false].flatMap((inForce) =>
    markUses.some((mark) => mark.inForce === inForce)
      ? entry(inForce ? 'Mark' : 'Past mark', diamondPaths({ x: 6, y: 6, inForce }, 6, palette))
      : [],
  );
  const dashed = { d: 'M1 1h10v10h-10z', stroke: palette.inkQuiet, strokeWidth: 0.8, dashes: '2 2' };
  return zones.every(({ standing }) => standing === 'on')
    ? marks
    : [...marks, entry('Off or left out', [dashed])];
}

/** Each shade that some count can have, with those counts: "0", "1–2", "3–4" and so on. */
export function heatLegend(highestCount: number, { heat }: Palette): { fill: string; counts: string }[] {
  const steps = heat.slice(1).flatMap(({ fill }, index) => {
    const low = Math.floor((index * highestCount) / HEAT_STEPS) + 1;
    const high = Math.floor(((index + 1) * highestCount) / HEAT_STEPS);
    return low > high ? [] : [{ fill, counts: low === high ? String(low) : `${low}–${high}` }];
  });
  return [{ fill: heat[0].fill, counts: '0' }, ...steps];
}
