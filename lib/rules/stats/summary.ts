import type { Records } from '@/lib/rules/logbook/collections';
import { firstStartingFrom } from '@/lib/rules/logbook/placements';
import type { DeviceType, Pause, SkinMark } from '@/lib/rules/logbook/records';
import { heldSkinSince, type Stretch } from '@/lib/rules/skin/heldSkin';
import {
  boundsOf,
  type Calendar,
  type Day,
  type DayRange,
  daysEndingOn,
  daysIn,
} from '@/lib/rules/time/calendar';
import { DAY, type Now, toIso } from '@/lib/rules/time/instants';

import { type Cover, coversOf } from './cover';
import { type DeviceUse, deviceUses, firstUsesIn } from './deviceUse';
import { holdUses } from './holdUse';
import { periodOf } from './period';
import { bestPossible, createScorer, type Score } from './score';
import { type ByKind, forEachKind, sliceWears, type Wear, wearsBetween } from './wears';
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
  deviceTypes: DeviceType[];
  devices: DeviceUse[];
  covers: Cover[];
  /** The range's wears, with those of at least a year up to its end. */
  known: Wear[];
  byKind: ByKind<Wear[]>;
  /** Those of the 365 days up to the range's end. */
  yearByKind: ByKind<Wear[]>;
  /** The records behind `markUses` and `pauseUses`. */
  marks: SkinMark[];
  pauses: Pause[];
  /** How many of its placements began on marked or paused skin. */
  onHeldSkin: number;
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
const YEAR = 365;

/** How late into the period before the log may begin, for the two to be compared. */
const LATEST_COMPARABLE_START = 7 * DAY;

export function summarize(logbook: Records, range: DayRange, calendar: Calendar, now: Now): Summary {
  const bounds = boundsOf(range, calendar);
  const [start, end] = bounds;
  const period = periodOf(bounds, now);
  const year = boundsOf(daysEndingOn(range.to, YEAR), calendar);
  const before = boundsOf(daysEndingOn(range.from - 1, daysIn(range)), calendar);
  const since = Math.min(year[0], before[0]);

  const held = heldSkinSince(logbook, since);
  const known = wearsBetween(logbook, [since, end], held, period.asOf);
  const knownByKind = forEachKind((kind) => known.filter(({ device }) => device.kind === kind));
  const firstUses = firstUsesIn(logbook);
  const closures = Object.values(held)
    .flat()
    .filter(({ closure }) => closure)
    .sort((a, b) => a.start - b.start);
  const scoreOf = createScorer(logbook, known, now);
  const firstStart = Date.parse(logbook.placements[0]?.placedAt);
  const logStart = firstStart < end ? firstStart : null;

  const suspected = known.filter((wear) => wear.onHeldSkin !== 'no');
  // What began before `since` was not judged, so any of it may be on held skin.
  const suspects = logbook.placements
    .slice(0, firstStartingFrom(logbook.placements, toIso(since)))
    .concat(suspected.map(({ placement }) => placement));

  const facts = {
    ...period,
    ...holdUses(logbook, suspects, period),
    wears: sliceWears(known, bounds),
    carriedOver: sliceWears(known, [-Infinity, start]).filter((wear) => (wear.end ?? Infinity) > start),
    score: scoreOf(bounds, closures),
  };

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
    deviceTypes: logbook.deviceTypes,
    devices: deviceUses(logbook.deviceTypes, knownByKind, firstUses, period),
    covers: coversOf(knownByKind, firstUses, period, calendar),
    known,
    byKind: forEachKind((kind) => sliceWears(knownByKind[kind], bounds)),
    yearByKind: forEachKind((kind) => sliceWears(knownByKind[kind], year)),
    marks: facts.markUses.flatMap(({ hold }) => hold.marks),
    pauses: facts.pauseUses.map(({ hold }) => hold.pause),
    onHeldSkin: sliceWears(suspected, bounds).filter(({ onHeldSkin }) => onHeldSkin === 'yes').length,
    bestPossible: bestPossible(facts.score),
    previousScore: isComparable ? scoreOf(before, closures).value : null,
    windows,
  };
}
