import { DEVICE_KINDS, type DeviceKind, type MarkKind } from '@/lib/rules/logbook/records';
import { progressOf } from '@/lib/rules/skin/lumps';
import { sumOf } from '@/lib/rules/sumOf';
import { DAY, toIso } from '@/lib/rules/time/instants';

import type { Cover } from './cover';
import { type FailingArea, failingAreas } from './failingAreas';
import type { MarkUse, PauseUse } from './holdUse';
import type { Summary } from './summary';
import type { Wear } from './wears';
import type { ZoneSummary } from './zoneSummary';

const HABITS = ['failed', 'long', 'unrested'] as const;

export interface MarkFact {
  what: 'lump' | 'markUsed' | 'markInForce' | 'lumpNotFoundGone';
  mark: MarkUse;
}

export interface Habit {
  what: 'habit';
  habit: (typeof HABITS)[number];
  kind: DeviceKind;
  wears: Wear[];
  outOf: number;
}

/** One thing that is worth a look. */
export type Fact =
  | MarkFact
  | { what: 'pauseUsed'; pause: PauseUse }
  | { what: 'failingArea'; area: FailingArea }
  | { what: 'repeatedMarks'; kind: MarkKind; marks: MarkUse[]; places: number }
  | Habit
  | { what: 'crowding'; zones: ZoneSummary[]; sets: number; outOf: number }
  | { what: 'missing'; cover: Cover };

const REPEATED_FROM = 3;
const HABIT_FROM = { count: 3, oneIn: 5 };
const CROWDED_FROM = { sets: 8, share: 0.75 };
const MUCH_MISSING_FROM = { length: 7 * DAY, share: 0.25 };

/** Those that are worse come first, then those that were used, then the latest. */
function lumpsInForce(marks: MarkUse[]): MarkUse[] {
  const weightOf = ({ hold, usedInRange }: MarkUse): number =>
    2 * Number(progressOf(hold) === 'worse') + Number(usedInRange);
  return marks
    .filter(({ hold, inForce }) => inForce && hold.kind === 'lump')
    .reverse()
    .sort((a, b) => weightOf(b) - weightOf(a));
}

function repeatedMarks({ markUses, bounds }: Summary): Fact[] {
  const start = toIso(bounds[0]);
  return (['rash', 'lump', 'other'] as const).flatMap((kind) => {
    const marks = markUses.filter(({ hold }) => hold.kind === kind && hold.marks.at(-1)!.notedAt >= start);
    const places = new Set(marks.map(({ hold }) => `${hold.zoneId} ${hold.spot}`)).size;
    return places >= REPEATED_FROM ? { what: 'repeatedMarks', kind, marks, places } : [];
  });
}

function habits({ devices, byKind }: Summary): Fact[] {
  return DEVICE_KINDS.flatMap((kind) =>
    HABITS.flatMap((habit): Habit | [] => {
      const outOf = byKind[kind].length;
      const wears = devices.flatMap((use) => (use.device.kind === kind ? use[habit] : []));
      const isHabit = wears.length >= Math.max(HABIT_FROM.count, 1 + outOf / HABIT_FROM.oneIn);
      return isHabit ? { what: 'habit', habit, kind, wears, outOf } : [];
    }),
  );
}

function crowding(summary: Summary): Fact[] {
  const zones = summary.zones
    .filter(({ sets }) => sets > 0)
    .sort((a, b) => b.sets - a.sets)
    .slice(0, 2);
  const [sets, outOf] = [sumOf(zones, (usage) => usage.sets), summary.byKind.infusion.length];
  const isCrowded = outOf >= CROWDED_FROM.sets && sets >= CROWDED_FROM.share * outOf;
  return isCrowded ? [{ what: 'crowding', zones, sets, outOf }] : [];
}

/** All that is worth a look in a range, the most pressing first. */
export function factsOf(summary: Summary): Fact[] {
  const { markUses, pauseUses, byKind, yearByKind, covers, bounds, asOf } = summary;
  const about = (what: MarkFact['what'], marks: MarkUse[]): Fact[] => marks.map((mark) => ({ what, mark }));
  const lumps = lumpsInForce(markUses);
  const used = markUses.filter((mark) => mark.usedInRange && !lumps.includes(mark));
  const unused = markUses.filter(({ usedInRange }) => !usedInRange);
  const sore = unused.filter(
    ({ hold, inForce }) => inForce && (hold.kind === 'rash' || hold.kind === 'other'),
  );
  const leftOpen = unused.filter((mark) => mark.leftOpen);
  const areas = DEVICE_KINDS.flatMap((kind) => failingAreas(kind, byKind[kind], yearByKind[kind], bounds[0]));
  const lacksMuch = ({ missing, from }: Cover): boolean =>
    missing >= Math.max(MUCH_MISSING_FROM.length, MUCH_MISSING_FROM.share * (asOf - from));
  return [
    ...about('lump', lumps),
    ...about('markUsed', used),
    ...pauseUses
      .filter(({ usedInRange }) => usedInRange)
      .map((pause): Fact => ({ what: 'pauseUsed', pause })),
    ...areas.sort((a, b) => a.chance - b.chance).map((area): Fact => ({ what: 'failingArea', area })),
    ...about('markInForce', sore),
    ...about('lumpNotFoundGone', leftOpen),
    ...repeatedMarks(summary),
    ...habits(summary),
    ...crowding(summary),
    ...covers.filter(lacksMuch).map((cover): Fact => ({ what: 'missing', cover })),
  ];
}
