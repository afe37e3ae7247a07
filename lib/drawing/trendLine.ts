import type { Trend } from '@/lib/rules/stats/trend';
import type { Palette } from '@/lib/theme';
import { dayText, yearOf } from '@/lib/wording/dates';

import { type Drawing, type DrawnLabel, round } from './drawing';

const GRID_SCORES = [0, 50, 100];
const MOST_DOTS = 30;

/** A point without a score breaks the line; it is never drawn as 0. */
export function trendDrawing(
  { points }: Trend,
  { width, height, textSize }: { width: number; height: number; textSize: number },
  color: Palette,
): Drawing {
  const dot = textSize * 0.2;
  const [left, right] = [textSize * 2.5, width - dot * 2];
  const [top, bottom] = [textSize * 0.6, height - textSize * 1.7];
  const xOf = (index: number): number =>
    round(points.length === 1 ? right : left + ((right - left) * index) / (points.length - 1));
  const yOf = (score: number): number => round(bottom - ((bottom - top) * score) / 100);
  const isScored = (index: number): boolean => typeof points[index]?.score === 'number';

  let line = '';
  let dots = '';
  let ceiling = '';
  points.forEach(({ score, best }, index) => {
    if (score === null) return;
    const point = `${xOf(index)} ${yOf(score)}`;
    const continues = isScored(index - 1);
    line += `${continues ? 'L' : 'M'}${point}`;
    if (best !== undefined) {
      const start = `M${round(xOf(index) - textSize / 2)} ${yOf(best)}`;
      ceiling += `${continues ? '' : start}L${xOf(index)} ${yOf(best)}`;
    }
    if (points.length <= MOST_DOTS || (!continues && !isScored(index + 1))) dots += `M${point}h0.01`;
  });

  const [first, last] = [points[0].day, points[points.length - 1].day];
  const label = (text: string, x: number, y: number, anchor: DrawnLabel['anchor']): DrawnLabel => ({
    text,
    x,
    y,
    anchor,
    size: textSize,
    color: color.inkQuiet,
  });
  const withYear = yearOf(first) !== yearOf(last);
  const axis = height - textSize * 0.25;
  return {
    width,
    height,
    paths: [
      {
        d: GRID_SCORES.map((score) => `M${left} ${yOf(score)}H${right}`).join(''),
        stroke: color.landmark,
        strokeWidth: 0.6,
      },
      { name: 'best', d: ceiling, stroke: color.inkQuiet, strokeWidth: dot / 2, dashes: '4 4' },
      { name: 'trend', d: line, stroke: color.brand, strokeWidth: dot },
      { d: dots, stroke: color.brand, strokeWidth: dot * 2.6 },
    ].filter(({ d }) => d !== ''),
    labels: [
      ...GRID_SCORES.map((score) =>
        label(String(score), left - textSize * 0.5, yOf(score) + textSize * 0.35, 'end'),
      ),
      ...(first < last ? [label(dayText(first, withYear), left, axis, 'start')] : []),
      label(dayText(last, withYear), right, axis, 'end'),
    ],
  };
}

export function describeTrend({ points }: Trend): string {
  const latest = points.filter(({ score }) => score !== null).slice(-13);
  return `Score by week: ${latest.map(({ day, score, best }) => `${dayText(day)}, ${score} of a possible ${best}`).join('; ')}`;
}
