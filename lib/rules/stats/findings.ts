import { isInDoubt, wearIsConfirmed } from '@/lib/rules/logbook/doubt';
import type { Zone } from '@/lib/rules/logbook/zones';
import type { Now } from '@/lib/rules/time/instants';

import { type Gap, gapsIn } from './gaps';
import type { MarkUse, PauseUse } from './holdUse';
import type { Summary } from './summary';
import { sumOf } from './sumOf';
import type { Tally, Wear } from './wears';
import {
  isLumpInForce,
  type LetteredZone,
  type Problems,
  problemsOf,
  rankZones,
  withLetter,
  type ZoneFinding,
} from './zoneFindings';
import { wasWorn, type ZoneSummary } from './zoneSummary';

export interface ZoneCount {
  zone: Zone;
  count: number;
}

/** A wear, and how long it is logged as on. */
export interface Stay {
  wear: Wear;
  worn: number;
}

/** What is worth a look in a range, as values. Patterns, the PDF, the image and the tests all read these. */
export interface Findings {
  /** The range's end, or now if that is sooner. */
  asOf: number;
  /** Whether the range has ended. Then nothing that was planned for later is told, since it can still change. */
  isPast: boolean;
  zones: LetteredZone[];
  /** Worth a look too, but past the last letter. */
  moreZones: ZoneFinding[];
  /** In force at the range's end, in the order of their zones' rank. */
  lumps: MarkUse[];
  /** Those whose skin was used first, then those in force, then the latest. */
  pauses: PauseUse[];
  totals: Omit<Tally, 'long'>;
  /** How many of those placements were infusion sets. */
  sets: number;
  problems: Problems;
  /** The one or two zones that hold most of the sets. */
  crowded: ZoneCount[];
  /** The most first. */
  unrested: ZoneCount[];
  /** The longest first. */
  long: Stay[];
  longConfirmed: number;
  /** Unconfirmed past twice their plan, or still open and in doubt. The longest first. */
  doubtful: Stay[];
  gaps: Gap[];
  estimatedStarts: number;
  unused: Zone[];
}

const LETTERS = ['A', 'B', 'C', 'D'];
const CROWDED_FROM = { sets: 8, share: 0.75 };

function countsOf(zones: ZoneSummary[], countOf: (usage: ZoneSummary) => number): ZoneCount[] {
  return zones
    .map((usage) => ({ zone: usage.zone, count: countOf(usage) }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
}

export function findingsOf(summary: Summary, now: Now): Findings {
  const { wears, carriedOver, zones, bounds } = summary;
  const asOf = Math.min(now, bounds[1]);
  const ranked = rankZones(zones);
  const staysOf = (some: Wear[]): Stay[] =>
    some.map((wear) => ({ wear, worn: (wear.end ?? asOf) - wear.start })).sort((a, b) => b.worn - a.worn);
  const long = wears.filter(({ length }) => length === 'long');
  const isDoubtful = (wear: Wear): boolean =>
    wear.end === null ? isInDoubt(wear.placement, asOf) : wear.length === 'overlong';

  const setsByZone = countsOf(zones, (usage) => usage.sets);
  const sets = sumOf(setsByZone, ({ count }) => count);
  const fullest = setsByZone.slice(0, 2);
  const isCrowded =
    sets >= CROWDED_FROM.sets && sumOf(fullest, ({ count }) => count) >= CROWDED_FROM.share * sets;

  return {
    asOf,
    isPast: now >= bounds[1],
    zones: ranked.slice(0, LETTERS.length).map((finding, index) => withLetter(finding, LETTERS[index])),
    moreZones: ranked.slice(LETTERS.length),
    lumps: ranked.flatMap(({ marks }) => marks.filter(isLumpInForce)),
    pauses: [...summary.pauseUses]
      .reverse()
      .sort((a, b) => Number(b.usedInRange) - Number(a.usedInRange) || Number(b.inForce) - Number(a.inForce)),
    totals: {
      placements: wears.length,
      early: sumOf(zones, ({ early }) => early),
      withProblem: sumOf(zones, ({ withProblem }) => withProblem),
      unrested: sumOf(zones, ({ unrested }) => unrested),
    },
    sets,
    problems: problemsOf(zones),
    crowded: isCrowded ? fullest : [],
    unrested: countsOf(zones, ({ unrested }) => unrested),
    long: staysOf(long),
    longConfirmed: long.filter(({ placement }) => wearIsConfirmed(placement)).length,
    doubtful: staysOf(carriedOver.concat(wears).filter(isDoubtful)),
    gaps: gapsIn(summary.worn, bounds, now),
    estimatedStarts: wears.filter(({ placement }) => placement.startEstimated).length,
    unused:
      wears.length === 0
        ? []
        : zones.filter((usage) => usage.standing === 'on' && !wasWorn(usage)).map(({ zone }) => zone),
  };
}
