import type { Records } from '@/lib/rules/logbook/collections';
import type { Pause, SkinMark } from '@/lib/rules/logbook/records';
import { heldSkinSince, type Stretch } from '@/lib/rules/skin/heldSkin';
import {
  boundsOf,
  type Calendar,
  type Day,
  type DayRange,
  daysEndingOn,
  daysIn,
} from '@/lib/rules/time/calendar';
import { DAY, type Now } from '@/lib/rules/time/instants';

import { type WornSpans, wornSpans } from './gaps';
import { marksIn, pausesIn } from './holdUse';
import { bestPossible, createScorer, type Score } from './score';
import { sliceWears, wearsBetween } from './wears';
import { type RangeFacts, summarizeZones, type ZoneSummary } from './zoneSummary';

export interface ScoredWindow {
  /** Its last day. */
  day: Day;
  start: number;
  score: Score;
}

/** All that Patterns, the image and the PDF say about a range. */
export interface Summary extends RangeFacts {
  range: DayRange;
  /** When the log's first placement began, if it had by the range's end. */
  logStart: number | null;
  worn: WornSpans;
  /** The records behind `markUses` and `pauseUses`. */
  marks: SkinMark[];
  pauses: Pause[];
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

export const WEEK_WINDOW = 7;
export const MONTH_WINDOW = 30;

/** How late into the period before the log may begin, for the two to be compared. */
const LATEST_COMPARABLE_START = 7 * DAY;

export function summarize(logbook: Records, range: DayRange, calendar: Calendar, now: Now): Summary {
  const bounds = boundsOf(range, calendar);
  const [start, end] = bounds;
  const since = calendar.startOf(range.from - Math.max(daysIn(range), MONTH_WINDOW));

  const asOf = Math.min(now, end);
  const held = heldSkinSince(logbook, since);
  const known = wearsBetween(logbook, [since, end], held);
  const worn = wornSpans(logbook, known, since);
  const closures = Object.values(held)
    .flat()
    .filter(({ closure }) => closure)
    .sort((a, b) => a.start - b.start);
  const scoreOf = createScorer(logbook, known, worn, now);
  const firstStart = Date.parse(logbook.placements[0]?.placedAt);
  const logStart = firstStart < end ? firstStart : null;

  const facts = {
    bounds,
    asOf,
    wears: sliceWears(known, bounds),
    carriedOver: sliceWears(known, [-Infinity, start]).filter((wear) => (wear.end ?? Infinity) > start),
    markUses: marksIn(logbook, bounds, now),
    pauseUses: pausesIn(logbook, bounds, now),
    score: scoreOf(bounds, closures),
  };

  const before = boundsOf(daysEndingOn(range.from - 1, daysIn(range)), calendar);
  const isComparable = logStart !== null && logStart <= before[0] + LATEST_COMPARABLE_START;

  function windows(days: number, most = Infinity): ScoredWindow[] {
    const step = WEEK_WINDOW * Math.max(1, Math.ceil(daysIn(range) / WEEK_WINDOW / most));
    const count = Math.ceil(daysIn(range) / step);
    // Each closure is taken up when it starts and dropped when it ends, so that a long log stays linear.
    let open: Stretch[] = [];
    let next = 0;
    return Array.from({ length: count }, (_, index) => {
      const day = range.to - (count - 1 - index) * step;
      const span = boundsOf(daysEndingOn(day, days), calendar);
      while (closures[next]?.start < span[1]) open.push(closures[next++]);
      open = open.filter((closure) => closure.end > span[0]);
      return { day, start: span[0], score: scoreOf(span, open) };
    });
  }

  return {
    ...facts,
    ...summarizeZones(logbook, facts, held),
    range,
    logStart,
    worn,
    marks: facts.markUses.flatMap(({ marks }) => marks),
    pauses: facts.pauseUses.map(({ pause }) => pause),
    restedByZone: facts.wears.filter(({ restedByZone }) => restedByZone).length,
    bestPossible: bestPossible(facts.score),
    previousScore: isComparable ? scoreOf(before, closures).value : null,
    windows,
  };
}
