import type { Records } from '@/lib/rules/logbook/collections';
import { outlastsTwoWears } from '@/lib/rules/logbook/placements';
import { DEVICE_KINDS, type DeviceKind, type Problem, PROBLEMS } from '@/lib/rules/logbook/records';
import type { Zone } from '@/lib/rules/logbook/zones';
import { compareText } from '@/lib/rules/order';

import { type Gap, gapsBetween } from './gaps';
import { type Summary, wasWorn, type ZoneSummary } from './summary';
import { tally, type Tally, type Wear } from './wears';

/** One kind of device in one zone, against the same kind everywhere else. */
export interface ProblemRate {
  kind: DeviceKind;
  here: Pick<Tally, 'withProblem' | 'placements'>;
  elsewhere: Pick<Tally, 'withProblem' | 'placements'>;
  /** The commonest first. */
  counts: { problem: Problem; count: number }[];
}

export interface ZoneFinding {
  letter: string;
  usage: ZoneSummary;
  /** The spots that the letter points to. With none it points to the zone. */
  spots: string[];
  problems: ProblemRate[];
}

export interface LongWears {
  kind: DeviceKind;
  count: number;
  longest: Wear;
}

/** What is worth a look in a range, as values. The PDF, the image and the tests all read these. */
export interface Findings {
  zones: ZoneFinding[];
  /** Worth a look too, but past the last letter. */
  moreZones: Zone[];
  long: LongWears[];
  /** On for more than twice their plan, closed or not, the longest first. */
  overlong: { wear: Wear; worn: number }[];
  totals: Tally;
  unused: Zone[];
  gaps: Gap[];
}

const LETTERS = ['A', 'B', 'C', 'D'];
export const WORTH_A_LOOK_FROM = 2;

const ofKind = (wears: Wear[], kind: DeviceKind): Wear[] =>
  wears.filter(({ device }) => device.kind === kind);

function isWorthALook({ marks, withProblem, early, unrested }: ZoneSummary): boolean {
  return marks.length > 0 || Math.max(withProblem, early, unrested) >= WORTH_A_LOOK_FROM;
}

function byConcern(a: ZoneSummary, b: ZoneSummary): number {
  const hasLump = ({ marks }: ZoneSummary): number => Number(marks.some(({ kind }) => kind === 'lump'));
  const troubles = ({ withProblem, early, unrested }: ZoneSummary): number => withProblem + early + unrested;
  const hasMark = ({ marks }: ZoneSummary): number => Number(marks.length > 0);
  return (
    hasLump(b) - hasLump(a) ||
    troubles(b) - troubles(a) ||
    hasMark(b) - hasMark(a) ||
    compareText(a.zone.label, b.zone.label)
  );
}

/** Where its marks are, or else the one spot that all of its troubled placements share. */
function spotsOf({ marks, wears }: ZoneSummary): string[] {
  const troubled = wears.filter(
    ({ placement, length, rested }) => placement.problems.length > 0 || length === 'early' || !rested,
  );
  const spots = [
    ...new Set(
      (marks.length > 0 ? marks : troubled.map(({ placement }) => placement)).map(({ spot }) => spot),
    ),
  ];
  const named = spots.filter((spot) => spot !== null);
  return marks.length > 0 || spots.length === 1 ? named : [];
}

function problemRates(usage: ZoneSummary, everywhere: Record<DeviceKind, Tally>): ProblemRate[] {
  return DEVICE_KINDS.flatMap((kind) => {
    const wears = ofKind(usage.wears, kind);
    const { withProblem, placements } = tally(wears);
    if (withProblem === 0) return [];
    const counts = PROBLEMS.map((problem) => ({
      problem,
      count: wears.filter(({ placement }) => placement.problems.includes(problem)).length,
    }));
    return {
      kind,
      here: { withProblem, placements },
      elsewhere: {
        withProblem: everywhere[kind].withProblem - withProblem,
        placements: everywhere[kind].placements - placements,
      },
      counts: counts.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count),
    };
  });
}

function longWears(wears: Wear[]): LongWears[] {
  const worn = ({ start, end }: Wear): number => end! - start;
  const long = wears.filter(({ length }) => length === 'long').sort((a, b) => worn(b) - worn(a));
  return DEVICE_KINDS.flatMap((kind) => {
    const own = ofKind(long, kind);
    return own.length > 0 ? { kind, count: own.length, longest: own[0] } : [];
  });
}

export function findingsOf(logbook: Records, summary: Summary, now: number): Findings {
  const { wears, zones } = summary;
  const everywhere = { infusion: tally(ofKind(wears, 'infusion')), sensor: tally(ofKind(wears, 'sensor')) };
  const worthALook = zones.filter(isWorthALook).sort(byConcern);
  return {
    zones: worthALook.slice(0, LETTERS.length).map((usage, index) => ({
      letter: LETTERS[index],
      usage,
      spots: spotsOf(usage),
      problems: problemRates(usage, everywhere),
    })),
    moreZones: worthALook.slice(LETTERS.length).map(({ zone }) => zone),
    long: longWears(wears),
    overlong: [...zones.flatMap(({ carriedOver }) => carriedOver), ...wears]
      .filter(({ length, end, placement }) =>
        end === null ? outlastsTwoWears(placement, now) : length === 'overlong',
      )
      .map((wear) => ({ wear, worn: (wear.end ?? now) - wear.start }))
      .sort((a, b) => b.worn - a.worn),
    totals: tally(wears),
    unused:
      wears.length === 0
        ? []
        : zones.filter((usage) => usage.standing === 'on' && !wasWorn(usage)).map(({ zone }) => zone),
    gaps: gapsBetween(logbook, summary.bounds, now),
  };
}
