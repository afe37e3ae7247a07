import type { Wear } from '@/lib/rules/stats/wears';
import { boundsOf, type Calendar, type Day, type DayRange, daysIn } from '@/lib/rules/time/calendar';
import { DAY } from '@/lib/rules/time/instants';
import { LIGHT } from '@/lib/theme';
import { dayText, monthText, yearOf } from '@/lib/wording/dates';

import { type Drawing, type DrawnPath, round } from './drawing';

const WIDTH = 250;
const HEIGHT = 14;
const INSET = 4;
/** Leaves room for a cross after the last placement. */
const END_INSET = 8;
const EDGE = 21;
const MOST_TICKS = 4;

const setMark = (x: number, width: number): string => `M${x} 7h${width}v6h-${width}z`;
const sensorMark = (x: number, width: number): string => `M${x} 7.4h${width}v5.2h-${width}z`;
const problemMark = (x: number): string => `M${x} 7.6l4.6 4.8m0-4.8l-4.6 4.8`;
const unrestedMark = (x: number): string => `M${x} 6l-2.7-5.2h5.4z`;

type Layers = Record<'sets' | 'sensors' | 'unrested' | 'problems', string>;

/** Filled, hollow, pointed and crossed, so that the four differ in grey. */
function paint({ sets = '', sensors = '', unrested = '', problems = '' }: Partial<Layers>): DrawnPath[] {
  return [
    { name: 'sensors', d: sensors, fill: LIGHT.card, stroke: LIGHT.ink, strokeWidth: 0.8 },
    { name: 'sets', d: sets, fill: LIGHT.brand },
    { name: 'unrested', d: unrested, fill: LIGHT.ink },
    { name: 'problems', d: problems, stroke: LIGHT.ink, strokeWidth: 1.3 },
  ].filter(({ d }) => d !== '');
}

const keyEntry = (
  name: string,
  width: number,
  layers: Partial<Layers>,
): { name: string; drawing: Drawing } => ({
  name,
  drawing: { width, height: HEIGHT, paths: paint(layers), labels: [] },
});

export const TIMELINE_KEY = [
  keyEntry('Infusion set', 10, { sets: setMark(1, 8) }),
  keyEntry('Sensor', 18, { sensors: sensorMark(1, 16) }),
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
  strip(wears: Wear[]): Drawing;
}

export function createTimeline(range: DayRange, calendar: Calendar, now: number): Timeline {
  const [start, end] = boundsOf(range, calendar);
  const xOf = (instant: number): number =>
    round(
      INSET + ((WIDTH - INSET - END_INSET) * Math.max(Math.min(instant, end) - start, 0)) / (end - start),
    );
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

  function strip(wears: Wear[]): Drawing {
    const layers: Layers = { sets: '', sensors: '', unrested: '', problems: '' };
    for (const wear of wears) {
      const x = xOf(wear.start);
      // A hair short of its end, so that back-to-back placements can be counted.
      const width = round(Math.max(xOf(wear.end ?? now) - x - 0.7, 1.8));
      if (wear.device.kind === 'sensor') layers.sensors += sensorMark(x, width);
      else layers.sets += setMark(x, width);
      // One that began before the range is not counted, so it is not marked either.
      if (wear.start < start) continue;
      if (!wear.rested) layers.unrested += unrestedMark(x);
      if (wear.placement.problems.length > 0) layers.problems += problemMark(round(x + width + 1.6));
    }
    return { width: WIDTH, height: HEIGHT, paths: [grid, ...paint(layers)], labels: [] };
  }

  return { axis, strip };
}
