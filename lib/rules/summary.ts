import { boundsOf, type Calendar, type Day, type DayRange, daysEndingOn, daysIn } from './calendar';
import type { Iso, Records } from './logbook';
import { bestPossible, createScorer, type Score } from './score';
import { toIso } from './time';
import { countUnrested, sliceWears, type Wear, wearsBetween } from './wears';
import { type Zone, ZONES } from './zones';

export interface ZoneSummary {
  zone: Zone;
  /** Turned off, or allowed for no device in use. */
  off: boolean;
  wears: Wear[];
  unrested: number;
  share: number;
  /** 0 for an unused zone, else 1 to 5. */
  heatStep: number;
  averageRest: number | null;
  lastUsed: number | null;
}

export interface Trend {
  /** How many days each point covers, up to and including its `day`. */
  windowDays: number;
  points: { day: Day; score: number | null }[];
}

/** All that Patterns, the image and the PDF say about a range. */
export interface Summary {
  range: DayRange;
  wears: Wear[];
  score: Score;
  bestPossible: number;
  /** The score of the equally long period before. */
  previousScore: number | null;
  /** In the figure's order. */
  zones: ZoneSummary[];
  highestCount: number;
  trend(windowDays: number): Trend;
}

export const HEAT_STEPS = 5;
export const WEEK_WINDOW = 7;
export const MONTH_WINDOW = 30;

export function heatStep(count: number, highestCount: number): number {
  return count === 0 ? 0 : Math.ceil((HEAT_STEPS * count) / highestCount);
}

function averageRestOf(wears: Wear[]): number | null {
  const rests = wears.map(({ restBefore }) => restBefore).filter((rest) => rest !== null);
  return rests.length > 0 ? rests.reduce((total, rest) => total + rest) / rests.length : null;
}

function summarizeZones(
  logbook: Records,
  wears: Wear[],
  score: Score,
  rangeEnd: Iso,
): Pick<Summary, 'zones' | 'highestCount'> {
  const byZone = Object.fromEntries(ZONES.map(({ id }): [string, Wear[]] => [id, []]));
  for (const wear of wears) byZone[wear.placement.zoneId].push(wear);
  const lastUses: Record<string, Iso | undefined> = {};
  for (const { zoneId, placedAt } of logbook.placements) if (placedAt < rangeEnd) lastUses[zoneId] = placedAt;
  const highestCount = Math.max(...ZONES.map(({ id }) => byZone[id].length));

  const zones = ZONES.map((zone) => {
    const own = byZone[zone.id];
    const lastUse = lastUses[zone.id];
    return {
      zone,
      off: !score.enabledZones.has(zone.id),
      wears: own,
      unrested: countUnrested(own),
      share: own.length / Math.max(wears.length, 1),
      heatStep: heatStep(own.length, highestCount),
      averageRest: averageRestOf(own),
      lastUsed: lastUse ? Date.parse(lastUse) : null,
    };
  });
  return { zones, highestCount };
}

export function summarize(logbook: Records, range: DayRange, calendar: Calendar): Summary {
  const [start, end] = boundsOf(range, calendar);
  const lookBack = Math.max(daysIn(range), MONTH_WINDOW);
  const known = wearsBetween(logbook, calendar.startOf(range.from - lookBack), end);
  const scoreWears = createScorer(logbook);
  const scoreDays = (days: DayRange): number | null =>
    scoreWears(sliceWears(known, ...boundsOf(days, calendar))).value;

  const wears = sliceWears(known, start, end);
  const score = scoreWears(wears);

  function trend(windowDays: number): Trend {
    const weeks = Math.ceil(daysIn(range) / WEEK_WINDOW);
    const points = Array.from({ length: weeks }, (_, week) => {
      const day = range.to - (weeks - 1 - week) * WEEK_WINDOW;
      return { day, score: scoreDays(daysEndingOn(day, windowDays)) };
    });
    return { windowDays, points };
  }

  return {
    range,
    wears,
    score,
    bestPossible: bestPossible(score),
    previousScore: scoreDays(daysEndingOn(range.from - 1, daysIn(range))),
    ...summarizeZones(logbook, wears, score, toIso(end)),
    trend,
  };
}

export function scoredPoints(trend: Trend): number {
  return trend.points.filter(({ score }) => score !== null).length;
}

/** Week by week, unless too few weeks have a score, as for someone who wears only a sensor. */
export function weeklyTrend(summary: Summary): Trend {
  const weekly = summary.trend(WEEK_WINDOW);
  return scoredPoints(weekly) >= 2 ? weekly : summary.trend(MONTH_WINDOW);
}

/** Most used first; equal counts keep the figure's order. */
export function zonesByUse(summary: Summary): ZoneSummary[] {
  return [...summary.zones].sort((a, b) => b.wears.length - a.wears.length || Number(a.off) - Number(b.off));
}
