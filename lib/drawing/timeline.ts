import { joined } from '@/lib/rules/skin/heldSkin';
import type { ZoneSummary } from '@/lib/rules/stats/zoneSummary';
import { boundsOf, type Calendar, type Day, type DayRange, daysIn } from '@/lib/rules/time/calendar';
import { DAY, type Now } from '@/lib/rules/time/instants';
import { LIGHT } from '@/lib/theme';
import { dayText, monthText, yearOf } from '@/lib/wording/dates';

import { cross, type Drawing, type DrawnPath, type KeyEntry, round } from './drawing';

const WIDTH = 250;
const HEIGHT = 14;
const INSET = 4;
/** Leaves room for a cross after the last placement. */
const END_INSET = 8;
const EDGE = 21;
const MOST_TICKS = 4;
const LEAST_WIDTH = 1.8;

const setMark = (x: number, width: number): string => `M${x} 7v6h${width}V7z`;
const sensorMark = (x: number, width: number): string => `M${x} 7.4v5.2h${width}V7.4z`;
const problemMark = (x: number): string => cross({ x, y: 7.6 }, 4.7);
const unrestedMark = (x: number): string => `M${x} 6l-2.7-5.2h5.4z`;

/** Drawn line by line, since a print engine may drop an SVG pattern. */
function hatching(from: number, to: number): string {
  let lines = `M${from} 4.5V13.5M${to} 4.5V13.5`;
  for (let x = from; x + 4 <= to; x += 3) lines += `M${round(x)} 13.5l4-9`;
  return lines;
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
    { name: 'held', d: held, stroke: LIGHT.skin, strokeWidth: 0.45 },
    { name: 'sensors', d: sensors, fill: LIGHT.card, stroke: LIGHT.ink, strokeWidth: 0.8 },
    { name: 'sets', d: sets, fill: LIGHT.brand },
    { name: 'unrested', d: unrested, fill: LIGHT.ink },
    { name: 'problems', d: problems, stroke: LIGHT.ink, strokeWidth: 1.3 },
  ].filter(({ d }) => d !== '');
}

const keyEntry = (name: string, width: number, layers: Partial<Layers>): KeyEntry => ({
  name,
  drawing: { width, height: HEIGHT, paths: paint(layers), labels: [] },
});

export const TIMELINE_KEY = [
  keyEntry('Set', 10, { sets: setMark(1, 8) }),
  keyEntry('Sensor', 18, { sensors: sensorMark(1, 16) }),
  keyEntry('Marked or paused', 18, { held: hatching(1, 17) }),
  keyEntry('Not rested', 8, { unrested: 'M4 12.5l-3.2-6h6.4z' }),
  keyEntry('Problem', 8, { problems: problemMark(1.5) }),
];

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
  const scale = (10 * (WIDTH - INSET - END_INSET)) / (end - start);
  const xOf = (instant: number): number =>
    Math.round(10 * INSET + scale * (instant < start ? 0 : (instant < end ? instant : end) - start)) / 10;
  const ticks = ticksOf(range).map(({ day, text }) => ({ text, x: xOf(calendar.startOf(day)) }));
  const grid = {
    d: ticks.map(({ x }) => `M${x} 0v${HEIGHT}`).join(''),
    stroke: LIGHT.landmark,
    strokeWidth: 0.5,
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
        y: 11,
        size: 9.5,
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
      const length = xOf(wear.end ?? now) - x - 0.7;
      const width = length > LEAST_WIDTH ? round(length) : LEAST_WIDTH;
      if (wear.device.kind === 'sensor') layers.sensors += sensorMark(x, width);
      else layers.sets += setMark(x, width);
      // One that began before the range is not counted, so it is not marked either.
      if (wear.start < start) return;
      if (!wear.rested) layers.unrested += unrestedMark(x);
      if (wear.placement.problems.length > 0) layers.problems += problemMark(round(x + width + 1.6));
    });
    return { width: WIDTH, height: HEIGHT, paths: [grid, ...paint(layers)], labels: [] };
  }

  return { axis, strip };
}
