import { DEVICE_KINDS, type DeviceKind, type Problem, PROBLEMS } from '@/lib/rules/logbook/records';
import type { Place } from '@/lib/rules/logbook/zones';
import { compareText } from '@/lib/rules/order';

import type { MarkUse } from './holdUse';
import { sumOf } from './sumOf';
import { ofKind, type Wear } from './wears';
import type { ZoneSummary } from './zoneSummary';

/** Why a zone is worth a look, the worst first. */
export const REASONS = ['lump', 'markUsed', 'failures', 'mark', 'endedMark'] as const;
export type Reason = (typeof REASONS)[number];

/** The placements of one kind of device that had a problem. */
export interface ProblemRate {
  kind: DeviceKind;
  withProblem: number;
  placements: number;
}

export interface Problems {
  /** For each kind that had any. */
  rates: ProblemRate[];
  /** The commonest first. */
  counts: { problem: Problem; count: number }[];
}

export interface ZoneFinding {
  usage: ZoneSummary;
  reason: Reason;
  /** Those in force first, and then the worst first. */
  marks: MarkUse[];
  /** The marks behind its reason. */
  earnedBy: MarkUse[];
}

export interface LetteredZone extends ZoneFinding {
  letter: string;
  /** The spots that the letter points to. With none it points to the zone. */
  spots: string[];
  problems: Problems;
  /** The spot that all of its problems share. */
  problemSpot?: string;
}

export const FAILURES_FROM = 2;
/** Lines to more spots than this would hide them. */
const MOST_FAILING_SPOTS = 2;

export const isLumpInForce = ({ kind, inForce }: MarkUse): boolean => inForce && kind === 'lump';

const EARNS: Record<Reason, (mark: MarkUse) => boolean> = {
  lump: isLumpInForce,
  markUsed: ({ usedInRange }) => usedInRange,
  failures: () => false,
  mark: ({ inForce }) => inForce,
  endedMark: () => true,
};

export function problemsOf(zones: ZoneSummary[]): Problems {
  const troubled = zones.flatMap((usage) => usage.troubled);
  const sets = sumOf(zones, (usage) => usage.sets);
  const placements = { infusion: sets, sensor: sumOf(zones, (usage) => usage.placements) - sets };
  const named = troubled.flatMap(({ placement }) => placement.problems);
  return {
    rates: DEVICE_KINDS.flatMap((kind) => {
      const withProblem = ofKind(troubled, kind).length;
      return withProblem > 0 ? { kind, withProblem, placements: placements[kind] } : [];
    }),
    counts: PROBLEMS.map((problem) => ({ problem, count: named.filter((each) => each === problem).length }))
      .filter(({ count }) => count > 0)
      .sort((a, b) => b.count - a.count),
  };
}

const weightOf = ({ inForce, kind, usedInRange }: MarkUse): number =>
  4 * Number(inForce) + 2 * Number(kind === 'lump') + Number(usedInRange);

/** The zones that are worth a look, the worst first. */
export function rankZones(zones: ZoneSummary[]): ZoneFinding[] {
  return zones
    .flatMap((usage) => {
      const fails = Math.max(usage.withProblem, usage.early) >= FAILURES_FROM;
      const marks = [...usage.marks].reverse().sort((a, b) => weightOf(b) - weightOf(a));
      const reason = REASONS.find((each) => (each === 'failures' ? fails : marks.some(EARNS[each])));
      return reason ? { usage, reason, marks, earnedBy: marks.filter(EARNS[reason]) } : [];
    })
    .sort(
      (a, b) =>
        REASONS.indexOf(a.reason) - REASONS.indexOf(b.reason) ||
        b.usage.withProblem - a.usage.withProblem ||
        compareText(a.usage.zone.label, b.usage.zone.label),
    );
}

/** None if one of the places is the zone as a whole, or if there are more than `most`. */
function spotsOf(places: Place[], most = Infinity): string[] {
  const spots = [...new Set(places.map(({ spot }) => spot))];
  return spots.length <= most && spots.every((spot) => spot !== null) ? spots : [];
}

export function withLetter(finding: ZoneFinding, letter: string): LetteredZone {
  const { wears, troubled } = finding.usage;
  const placesOf = (some: Wear[]): Place[] => some.map(({ placement }) => placement);
  const failed =
    troubled.length >= FAILURES_FROM ? troubled : wears.filter(({ length }) => length === 'early');
  return {
    ...finding,
    letter,
    spots:
      finding.reason === 'failures'
        ? spotsOf(placesOf(failed), MOST_FAILING_SPOTS)
        : spotsOf(finding.earnedBy),
    problems: problemsOf([finding.usage]),
    problemSpot: spotsOf(placesOf(troubled), 1)[0],
  };
}
