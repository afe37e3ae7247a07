import type { Orientation } from '@/lib/rules/logbook/records';
import type { BodyView, Point } from '@/lib/rules/logbook/zones';
import { type Finding, marksOf } from '@/lib/rules/stats/findings';
import type { MarkUse } from '@/lib/rules/stats/holdUse';
import type { Summary } from '@/lib/rules/stats/summary';
import { hasFacts, HEAT_STEPS, isInPlay, type ZoneSummary } from '@/lib/rules/stats/zoneSummary';
import type { Palette } from '@/lib/theme';
import { markPhrase } from '@/lib/wording/skinText';
import { counted, VIEW_NAMES } from '@/lib/wording/words';

import { centeredLabel, circle, DASHES, type Drawing, type DrawnPath, type KeyEntry } from './drawing';
import { FIGURE_HEIGHT, FIGURE_WIDTH, figureFor, outlinePaths, zonePath, type ZoneShape } from './figure';
import { letterDrawing, type Sign } from './letters';
import { endedMarkPath, markPaths } from './skinMarks';
import { MARK_RADIUS, signsIn, type ZoneSigns } from './zoneSigns';

export interface Heatmap {
  summary: Summary;
  orientation: Orientation;
  findings: Finding[];
}

type DrawnZone = ZoneSigns & { shape: ZoneShape; usage: ZoneSummary };

/** Lines to more of a pause's zones would hide the figure, so they then go only to those that were used. */
const MOST_LINES = 4;

const marksTold = (findings: Finding[]): MarkUse[] => findings.flatMap(({ facts }) => marksOf(facts));

function diamondPaths(
  at: Point,
  inForce: boolean,
  radius: number,
  palette: Palette,
  name?: string,
): DrawnPath[] {
  return inForce ? markPaths(at, radius, palette, name) : [endedMarkPath(at, 0.8 * radius, palette)];
}

function ringPath(rings: Sign[], { card, ink }: Palette): DrawnPath {
  const d = rings.map((ring) => circle(ring, ring.radius)).join('');
  return { d, fill: card, stroke: ink, strokeWidth: 0.6, name: 'rings' };
}

function targetsOf({ zoneIds, facts }: Finding, zones: DrawnZone[]): Sign[] {
  const [first] = facts;
  const ids =
    'pause' in first && zoneIds.length > MOST_LINES ? first.pause.used.map(({ zoneId }) => zoneId) : zoneIds;
  const marks = marksOf(facts);
  return zones
    .filter(({ shape }) => ids.includes(shape.zone.id))
    .flatMap(({ shape, diamonds, counts }): Sign[] =>
      marks.length > 0
        ? diamonds.filter(({ mark }) => marks.includes(mark))
        : [counts[0] ?? { ...shape.center, radius: 0 }],
    );
}

export function heatmapDrawing(
  { summary, orientation, findings }: Heatmap,
  view: BodyView,
  palette: Palette,
): Drawing {
  const figure = figureFor(view, orientation);
  const told = marksTold(findings);
  const zones = figure.shapes.flatMap((shape) => {
    const usage = summary.zones.find(({ zone }) => zone === shape.zone);
    return usage && isInPlay(usage) ? { shape, usage, ...signsIn(shape, usage, told) } : [];
  });
  const letters = letterDrawing(
    findings.flatMap((finding) =>
      finding.letter ? { letter: finding.letter, targets: targetsOf(finding, zones) } : [],
    ),
    zones.flatMap(({ diamonds, counts }) => [...diamonds, ...counts]),
    palette,
  );
  const rings = zones.flatMap(({ counts }) => counts.filter(({ ringed }) => ringed));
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
      ...(rings.length > 0 ? [ringPath(rings, palette)] : []),
      ...zones.flatMap(({ shape, diamonds }) =>
        diamonds.flatMap((at) =>
          diamondPaths(at, at.mark.inForce, MARK_RADIUS, palette, `mark-${shape.zone.id}`),
        ),
      ),
    ],
    labels: [
      { ...side, text: figure.sides[0], x: 34, anchor: 'end' },
      { ...side, text: figure.sides[1], x: 66, anchor: 'start' },
      ...zones.flatMap(({ usage, counts }) =>
        counts.map((at) =>
          centeredLabel(
            at.text,
            at,
            at.size,
            (at.ringed ? palette : palette.heat[usage.heatStep]).ink,
            usage.heatStep > 0,
          ),
        ),
      ),
      ...letters.labels,
    ],
  };
}

export function describeHeatmap({ summary }: Heatmap, view: BodyView): string {
  const describe = ({ zone, wears, sets, marks }: ZoneSummary): string =>
    [
      `${zone.label} ${wears.length}${wears.length > sets ? ` (${counted(wears.length - sets, 'sensor')})` : ''}`,
      ...marks.filter(({ inForce }) => inForce).map(({ hold }) => markPhrase(hold.marks[0])),
    ].join(', ');
  const zones = summary.zones.filter((usage) => usage.zone.view === view && isInPlay(usage));
  return `${VIEW_NAMES[view]}: ${zones.map(describe).join('; ') || 'no zone in use'}`;
}

/** The signs on the figures other than the shades, each only if it is there. */
export function heatKey(
  { summary: { zones, markUses, byKind }, findings }: Heatmap,
  palette: Palette,
): KeyEntry[] {
  const middle = { x: 6, y: 6, radius: 5 };
  const dashed = { d: 'M1 1h10v10h-10z', stroke: palette.inkQuiet, strokeWidth: 0.8, dashes: '2 2' };
  const signs: [name: string, isThere: boolean, DrawnPath[]][] = [
    [
      'Sensors',
      byKind.sensor.length > 0,
      [{ ...ringPath([middle], palette), strokeWidth: 0.9, name: undefined }],
    ],
    ['Mark', markUses.some(({ inForce }) => inForce), diamondPaths(middle, true, 6, palette)],
    [
      'Past mark',
      marksTold(findings).some(({ inForce }) => !inForce),
      diamondPaths(middle, false, 6, palette),
    ],
    [
      'Off, or mostly marked or paused',
      zones.some((usage) => usage.standing !== 'on' && hasFacts(usage)),
      [dashed],
    ],
  ];
  return signs.flatMap(([name, isThere, paths]) =>
    isThere ? { name, drawing: { width: 12, height: 12, paths, labels: [] } } : [],
  );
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
