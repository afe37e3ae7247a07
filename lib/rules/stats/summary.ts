import type { Records } from '@/lib/rules/logbook/collections';
import type { Pause, SkinMark } from '@/lib/rules/logbook/records';
import { type Zone, ZONES } from '@/lib/rules/logbook/zones';
import { settingOf } from '@/lib/rules/logbook/zoneSettings';
import { marksBetween } from '@/lib/rules/skin/marks';
import {
  type Bounds,
  boundsOf,
  type Calendar,
  type Day,
  type DayRange,
  daysEndingOn,
  daysIn,
} from '@/lib/rules/time/calendar';
import { DAY, type Iso, NO_END, toIso } from '@/lib/rules/time/instants';

import { bestPossible, type Closure, closuresOf, coversMostOf, createScorer, type Score } from './score';
import { sliceWears, tally, type Tally, type Wear, wearsBetween } from './wears';

export interface ZoneSummary extends Tally {
  zone: Zone;
  /** Only a zone that is `on` counts for evenness. `otherKind` is on, but for no device in use. */
  standing: 'on' | 'off' | 'otherKind' | 'marked';
  wears: Wear[];
  /** Began before the range and ran into it. They are drawn, and not counted. */
  carriedOver: Wear[];
  /** In force at any time in the range. */
  marks: SkinMark[];
  share: number;
  /** 0 for an unused zone, else 1 to 5. */
  heatStep: number;
  averageRest: number | null;
  lastUsed: number | null;
}

export interface ScoredWindow {
  /** Its last day. */
  day: Day;
  start: number;
  score: Score;
}

/** All that Patterns, the image and the PDF say about a range. */
export interface Summary {
  range: DayRange;
  bounds: Bounds;
  /** When the log's first placement began. */
  logStart: number | null;
  wears: Wear[];
  marks: SkinMark[];
  pauses: Pause[];
  score: Score;
  /** How many would be rested if spots were ignored. */
  restedByZone: number;
  bestPossible: number;
  /** The score of the equally long period before, if the log covers it. */
  previousScore: number | null;
  /** In the figure's order, without extra zones that are off and to which nothing refers. */
  zones: ZoneSummary[];
  highestCount: number;
  /** A window of so many days up to each week's end, counted back from the range's. Past `most`, weeks are skipped evenly. */
  windows(days: number, most?: number): ScoredWindow[];
}

export const HEAT_STEPS = 5;
export const WEEK_WINDOW = 7;
export const MONTH_WINDOW = 30;

/** How late into the period before the log may begin, for the two to be compared. */
const LATEST_COMPARABLE_START = 7 * DAY;

export function heatStep(count: number, highestCount: number): number {
  return count === 0 ? 0 : Math.ceil((HEAT_STEPS * count) / highestCount);
}

function averageRestOf(wears: Wear[]): number | null {
  const rests = wears.map(({ zoneRest }) => zoneRest).filter((rest) => rest !== null);
  return rests.length > 0 ? rests.reduce((total, rest) => total + rest) / rests.length : null;
}

function summarizeZones(
  { placements, zoneSettings }: Records,
  { wears, marks, score, bounds }: Pick<Summary, 'wears' | 'marks' | 'score' | 'bounds'>,
  carriedOver: Wear[],
): Pick<Summary, 'zones' | 'highestCount'> {
  const byZone = Object.fromEntries(ZONES.map(({ id }): [string, Wear[]] => [id, []]));
  for (const wear of wears) byZone[wear.placement.zoneId].push(wear);
  const rangeEnd = toIso(bounds[1]);
  const lastUses: Record<string, Iso | undefined> = {};
  for (const { zoneId, placedAt } of placements) if (placedAt < rangeEnd) lastUses[zoneId] = placedAt;
  const highestCount = Math.max(...ZONES.map(({ id }) => byZone[id].length));

  function standingOf(zoneId: string, ownMarks: SkinMark[]): ZoneSummary['standing'] {
    if (score.enabledZones.has(zoneId)) return 'on';
    if (!settingOf(zoneSettings, zoneId).enabled) return 'off';
    return closuresOf(ownMarks).some((closure) => coversMostOf(bounds, closure)) ? 'marked' : 'otherKind';
  }

  const zones = ZONES.map((zone): ZoneSummary => {
    const own = byZone[zone.id];
    const ownMarks = marks.filter(({ zoneId }) => zoneId === zone.id);
    const lastUse = lastUses[zone.id];
    return {
      ...tally(own),
      zone,
      standing: standingOf(zone.id, ownMarks),
      wears: own,
      carriedOver: carriedOver.filter(({ placement }) => placement.zoneId === zone.id),
      marks: ownMarks,
      share: own.length / Math.max(wears.length, 1),
      heatStep: heatStep(own.length, highestCount),
      averageRest: averageRestOf(own),
      lastUsed: lastUse ? Date.parse(lastUse) : null,
    };
  }).filter(
    (usage) =>
      !usage.zone.extra ||
      settingOf(zoneSettings, usage.zone.id).enabled ||
      wasWorn(usage) ||
      usage.marks.length > 0,
  );
  return { zones, highestCount };
}

export function wasWorn({ wears, carriedOver }: ZoneSummary): boolean {
  return wears.length + carriedOver.length > 0;
}

export function summarize(logbook: Records, range: DayRange, calendar: Calendar): Summary {
  const bounds = boundsOf(range, calendar);
  const [start, end] = bounds;
  const lookBack = Math.max(daysIn(range), MONTH_WINDOW);
  const known = wearsBetween(logbook, [calendar.startOf(range.from - lookBack), end]);
  const closures = closuresOf(logbook.skinMarks);
  const scoreWears = createScorer(logbook);
  const logStart = logbook.placements.length > 0 ? Date.parse(logbook.placements[0].placedAt) : null;

  const wears = sliceWears(known, bounds);
  const score = scoreWears(wears, bounds, closures);
  const marks = marksBetween(logbook.skinMarks, toIso(start), toIso(end));
  const carriedOver = sliceWears(known, [-Infinity, start]).filter((wear) => (wear.end ?? Infinity) > start);

  const before = boundsOf(daysEndingOn(range.from - 1, daysIn(range)), calendar);
  const isComparable = logStart !== null && logStart <= before[0] + LATEST_COMPARABLE_START;

  function windows(days: number, most = Infinity): ScoredWindow[] {
    const step = WEEK_WINDOW * Math.max(1, Math.ceil(daysIn(range) / WEEK_WINDOW / most));
    const count = Math.ceil(daysIn(range) / step);
    // Each closure is taken up when it starts and dropped when it ends, so that a long log stays linear.
    let open: Closure[] = [];
    let next = 0;
    return Array.from({ length: count }, (_, index) => {
      const day = range.to - (count - 1 - index) * step;
      const span = boundsOf(daysEndingOn(day, days), calendar);
      while (closures[next]?.start < span[1]) open.push(closures[next++]);
      open = open.filter((closure) => closure.end > span[0]);
      return { day, start: span[0], score: scoreWears(sliceWears(known, span), span, open) };
    });
  }

  return {
    range,
    bounds,
    logStart,
    wears,
    marks,
    pauses: logbook.pauses.filter(({ from, until }) => from < toIso(end) && (until ?? NO_END) > toIso(start)),
    score,
    restedByZone: wears.filter(({ restedByZone }) => restedByZone).length,
    bestPossible: bestPossible(score),
    previousScore: isComparable ? scoreWears(sliceWears(known, before), before, closures).value : null,
    ...summarizeZones(logbook, { wears, marks, score, bounds }, carriedOver),
    windows,
  };
}

/** Most used first; equal counts keep the figure's order. */
export function zonesByUse(summary: Summary): ZoneSummary[] {
  const isIdle = (usage: ZoneSummary): number => Number(!wasWorn(usage)) + Number(usage.standing !== 'on');
  return [...summary.zones].sort((a, b) => b.placements - a.placements || isIdle(a) - isIdle(b));
}
