import { joined } from '@/lib/rules/skin/heldSkin';
import type { ZoneSummary } from '@/lib/rules/stats/zoneSummary';
import { boundsOf, type Calendar, type Day, type DayRange, daysIn } from '@/lib/rules/time/calendar';
import { DAY, type Now } from '@/lib/rules/time/instants';
import { LIGHT } from '@/lib/theme';
import { dayText, monthText, yearOf } from '@/lib/wording/dates';

import { cross, type Drawing, type DrawnPath, type KeyEntry } from './drawing';

// In tenths of a pixel, because whole numbers are short and quick to write.
const WIDTH = 2500;
const HEIGHT = 140;
const INSET = 40;
/** Leaves room for a cross after the last placement. */
const END_INSET = 80;
const EDGE = 210;
const MOST_TICKS = 4;
const LEAST_WIDTH = 18;

const setMark = (x: number, width: number): string => `M${x} 50v60h${width}V50z`;
const sensorMark = (x: number, width: number): string => `M${x} 54v52h${width}V54z`;
const problemMark = (x: number): string => cross({ x, y: 56 }, 47);
const unrestedMark = (x: number): string => `M${x} 46l-26-44h52z`;

/** Drawn line by line, since a print engine may drop an SVG pattern. */
function hatching(from: number, to: number): string {
  const lines = Math.max(0, Math.floor((to - from - 10) / 30));
  return `M${from} 35V125M${to} 35V125M${from} 125${'l40-90m-10 90'.repeat(lines)}`;
}

type Layers = Record<'held' | 'sets' | 'sensors' | 'unrested' | 'problems', string>;

/** Hatched, filled, hollow, pointed and crossed, so that they differ in grey. */
function paint({
  held = '',
  sets = '',
  sensors = '',
  unrested = '',
  problems = '',
}: Partial<Layers>): DrawnPath[] {
  return [
    { name: 'held', d: held, stroke: LIGHT.skin, strokeWidth: 4.5 },
    { name: 'sensors', d: sensors, fill: LIGHT.card, stroke: LIGHT.ink, strokeWidth: 8 },
    { name: 'sets', d: sets, fill: LIGHT.brand },
    { name: 'unrested', d: unrested, fill: LIGHT.ink },
    { name: 'problems', d: problems, stroke: LIGHT.ink, strokeWidth: 13 },
  ].filter(({ d }) => d !== '');
}

const keyEntry = (name: string, width: number, layers: Partial<Layers>): KeyEntry => ({
  name,
  drawing: { width, height: HEIGHT, paths: paint(layers), labels: [] },
});

const KEY = [
  keyEntry('Set', 100, { sets: setMark(10, 80) }),
  keyEntry('Sensor', 180, { sensors: sensorMark(10, 160) }),
  keyEntry('Mark or pause in the zone', 180, { held: hatching(10, 170) }),
  keyEntry('Not rested', 80, { unrested: 'M40 110l-32-60h64z' }),
  keyEntry('Problem', 80, { problems: problemMark(15) }),
];

/** The signs that are on these strips. */
export function timelineKey(strips: Drawing[]): KeyEntry[] {
  const names = new Set(strips.flatMap(({ paths }) => paths.map(({ name }) => name)));
  return KEY.filter(({ drawing }) => names.has(drawing.paths[0].name));
}

function ticksOf(range: DayRange): { day: Day; text: string }[] {
  const days = daysIn(range);
  if (days < 62) {
    const step = Math.ceil(days / MOST_TICKS);
    return Array.from({ length: Math.ceil(days / step) }, (_, index) => range.from + index * step).map(
      (day) => ({
        day,
        text: dayText(day, false),
      }),
    );
  }
  const months = days / 30.5 / MOST_TICKS;
  const step = [1, 2, 3, 6].find((length) => length >= months) ?? 12 * Math.ceil(months / 12);
  const ticks = [];
  for (let month = 0; ; month += step) {
    const day = Date.UTC(yearOf(range.from), month, 1) / DAY;
    if (day > range.to) return ticks;
    const text = step >= 12 ? String(yearOf(day)) : step > 1 ? monthText(day) : dayText(day, false);
    if (day >= range.from) ticks.push({ day, text });
  }
}

export interface Timeline {
  axis: Drawing;
  strip(usage: ZoneSummary): Drawing;
}

export function createTimeline(range: DayRange, calendar: Calendar, now: Now): Timeline {
  const [start, end] = boundsOf(range, calendar);
  const scale = (WIDTH - INSET - END_INSET) / (end - start);
  const xOf = (instant: number): number =>
    Math.round(INSET + scale * (instant < start ? 0 : (instant < end ? instant : end) - start));
  const ticks = ticksOf(range).map(({ day, text }) => ({ text, x: xOf(calendar.startOf(day)) }));
  const grid = {
    d: ticks.map(({ x }) => `M${x} 0v${HEIGHT}`).join(''),
    stroke: LIGHT.landmark,
    strokeWidth: 5,
  };

  const axis: Drawing = {
    width: WIDTH,
    height: HEIGHT,
    paths: [],
    // A date with its year, pushed in from the edge, would run into its neighbour.
    labels: ticks
      .filter(({ text, x }) => text.length < 8 || (x >= EDGE && x <= WIDTH - EDGE))
      .map(({ text, x }) => ({
        text,
        x,
        y: 105,
        size: 95,
        bold: true,
        color: LIGHT.ink,
        anchor: x < EDGE ? 'start' : x > WIDTH - EDGE ? 'end' : 'middle',
      })),
  };

  function strip({ carriedOver, wears, held }: ZoneSummary): Drawing {
    const layers: Layers = { held: '', sets: '', sensors: '', unrested: '', problems: '' };
    for (const [from, to] of joined(held)) layers.held += hatching(xOf(from), xOf(Math.min(to, now)));
    carriedOver.concat(wears).forEach((wear) => {
      const x = xOf(wear.start);
      // A hair short of its end, so that back-to-back placements can be counted.
      const length = xOf(wear.coveredUntil < now ? wear.coveredUntil : now) - x - 7;
      const width = length > LEAST_WIDTH ? length : LEAST_WIDTH;
      if (wear.device.kind === 'sensor') layers.sensors += sensorMark(x, width);
      else layers.sets += setMark(x, width);
      // One that began before the range is not counted, so it is not marked either.
      if (wear.start < start) return;
      if (!wear.rested) layers.unrested += unrestedMark(x);
      if (wear.placement.problems.length > 0) layers.problems += problemMark(x + width + 16);
    });
    return { width: WIDTH, height: HEIGHT, paths: [grid, ...paint(layers)], labels: [] };
  }

  return { axis, strip };
}
