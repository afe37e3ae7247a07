import type { Day } from '@/lib/rules/time/calendar';

import { bestPossible } from './score';
import { MONTH_WINDOW, type Summary, WEEK_WINDOW } from './summary';

export interface Trend {
  /** How many days each point covers, up to and including its `day`. */
  windowDays: number;
  points: { day: Day; score: number | null; best?: number }[];
}

export function scoredPoints(trend: Trend): number {
  return trend.points.filter(({ score }) => score !== null).length;
}

/** For Patterns: week by week, unless too few weeks have a score, as for someone who wears only a sensor. */
export function weeklyTrend(summary: Summary): Trend {
  const trend = (windowDays: number): Trend => ({
    windowDays,
    points: summary.windows(windowDays).map(({ day, score }) => ({
      day,
      score: score.value,
      best: score.value === null ? undefined : bestPossible(score),
    })),
  });
  const weekly = trend(WEEK_WINDOW);
  return scoredPoints(weekly) >= 2 ? weekly : trend(MONTH_WINDOW);
}

/** Its chart is too small to show more, so a range of years gets a point every few weeks. */
const MOST_REPORT_POINTS = 30;
const LEAST_MOVE = 5;

/** For the PDF, if it moves. A window that starts before the log does would show a change that is only the log filling up. */
export function reportTrend(summary: Summary): Trend | undefined {
  if (summary.score.value === null) return undefined;
  const points = summary
    .windows(MONTH_WINDOW, MOST_REPORT_POINTS)
    .filter(({ start }) => start >= summary.logStart!)
    .map(({ day, score }) => ({ day, score: score.value }));
  const scores = points.flatMap(({ score }) => score ?? []);
  const moves = Math.max(...scores) - Math.min(...scores) >= LEAST_MOVE;
  return moves ? { windowDays: MONTH_WINDOW, points } : undefined;
}
