import type { Orientation, SkinMark } from '@/lib/rules/logbook/records';
import type { BodyView, Point } from '@/lib/rules/logbook/zones';
import type { ZoneFinding } from '@/lib/rules/stats/findings';
import { HEAT_STEPS, type Summary, wasWorn, type ZoneSummary } from '@/lib/rules/stats/summary';
import type { Palette } from '@/lib/theme';
import { markPhrase } from '@/lib/wording/markText';
import { VIEW_NAMES } from '@/lib/wording/words';

import { centeredLabel, DASHES, type Drawing, type DrawnLabel } from './drawing';
import { FIGURE_HEIGHT, FIGURE_WIDTH, figureFor, outlinePaths, zonePath, type ZoneShape } from './figure';
import { letterDrawing } from './letters';
import { layOutMarks } from './skinMarks';

export interface Heatmap {
  summary: Summary;
  orientation: Orientation;
  marks: SkinMark[];
  lettered: ZoneFinding[];
}

const COUNT_SIZE = 8.5;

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
  { summary, orientation, marks, lettered }: Heatmap,
  view: BodyView,
  palette: Palette,
): Drawing {
  const figure = figureFor(view, orientation);
  const zones = figure.shapes.map((shape) => ({
    shape,
    usage: summary.zones.find(({ zone }) => zone === shape.zone),
    skin: layOutMarks(
      shape,
      marks.filter(({ zoneId }) => zoneId === shape.zone.id),
      palette,
      true,
    ),
  }));
  const letters = letterDrawing(
    figure,
    lettered,
    zones.flatMap(({ skin }) => skin.points),
    palette,
  );
  const side = { y: 18, size: 8.5, color: palette.inkQuiet, bold: true };
  return {
    width: FIGURE_WIDTH,
    height: FIGURE_HEIGHT,
    paths: [
      ...outlinePaths(figure, palette),
      ...zones
        .filter(({ usage, skin }) => usage || skin.paths.length > 0)
        .map(({ shape, usage }) =>
          zonePath(shape, {
            fill: palette.heat[usage?.heatStep ?? 0].fill,
            stroke: palette.inkQuiet,
            dashes: usage?.standing === 'on' ? undefined : DASHES,
          }),
        ),
      ...letters.paths,
      ...zones.flatMap(({ skin }) => skin.paths),
    ],
    labels: [
      { ...side, text: figure.sides[0], x: 34, anchor: 'end' },
      { ...side, text: figure.sides[1], x: 66, anchor: 'start' },
      ...zones.flatMap(({ shape, usage, skin }) =>
        usage ? countLabel(shape, usage, skin.labelAt, palette) : [],
      ),
      ...letters.labels,
    ],
  };
}

export function describeHeatmap({ summary, marks }: Heatmap, view: BodyView): string {
  const describe = ({ zone, placements }: ZoneSummary): string =>
    [`${zone.label} ${placements}`, ...marks.filter(({ zoneId }) => zoneId === zone.id).map(markPhrase)].join(
      ', ',
    );
  return `${VIEW_NAMES[view]}: ${summary.zones
    .filter(({ zone }) => zone.view === view)
    .map(describe)
    .join('; ')}`;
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
