import { dayText, monthText, yearOf } from '@/lib/format/dates';
import { boundsOf, type Calendar, type Day, type DayRange, daysIn } from '@/lib/rules/calendar';
import { DAY } from '@/lib/rules/time';
import type { Wear } from '@/lib/rules/wears';
import { color } from '@/lib/theme';

import { type Drawing, type PathMark, round } from './marks';

const WIDTH = 250;
const HEIGHT = 14;
const INSET = 4;
const EDGE = 21;
const MOST_TICKS = 4;

const setMark = (x: number, width: number): string => `M${x} 7h${width}v6h-${width}z`;
const sensorMark = (x: number, width: number): string => `M${x} 7.4h${width}v5.2h-${width}z`;
const unrestedMark = (x: number): string => `M${x} 6l-2.7-5.2h5.4z`;

/** Filled, hollow and pointed, so that the three differ in grey. */
function paint(sets: string, sensors: string, unrested: string): PathMark[] {
  return [
    { d: sensors, fill: color.card, stroke: color.ink, strokeWidth: 0.8 },
    { d: sets, fill: color.brand },
    { d: unrested, fill: color.ink },
  ].filter(({ d }) => d !== '');
}

const keyDrawing = (width: number, paths: PathMark[]): Drawing => ({
  width,
  height: HEIGHT,
  paths,
  labels: [],
});

export const TIMELINE_KEY = {
  set: keyDrawing(10, paint(setMark(1, 8), '', '')),
  sensor: keyDrawing(18, paint('', sensorMark(1, 16), '')),
  unrested: keyDrawing(8, paint('', '', 'M4 12.5l-3.2-6h6.4z')),
};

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
    round(INSET + ((WIDTH - 2 * INSET) * (Math.min(instant, end) - start)) / (end - start));
  const ticks = ticksOf(range).map(({ day, text }) => ({ text, x: xOf(calendar.startOf(day)) }));
  const grid = {
    d: ticks.map(({ x }) => `M${x} 0v${HEIGHT}`).join(''),
    stroke: color.landmark,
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
        color: color.ink,
        anchor: x < EDGE ? 'start' : x > WIDTH - EDGE ? 'end' : 'middle',
      })),
  };

  function strip(wears: Wear[]): Drawing {
    let [sets, sensors, unrested] = ['', '', ''];
    for (const wear of wears) {
      const x = xOf(wear.start);
      // A hair short of its end, so that back-to-back placements can be counted.
      const width = round(Math.max(xOf(wear.end ?? now) - x - 0.7, 1.8));
      if (wear.device.kind === 'sensor') sensors += sensorMark(x, width);
      else sets += setMark(x, width);
      if (!wear.rested) unrested += unrestedMark(x);
    }
    return { width: WIDTH, height: HEIGHT, paths: [grid, ...paint(sets, sensors, unrested)], labels: [] };
  }

  return { axis, strip };
}
