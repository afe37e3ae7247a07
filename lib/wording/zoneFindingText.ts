import type { Findings } from '@/lib/rules/stats/findings';
import {
  FAILURES_FROM,
  type LetteredZone,
  type Problems,
  type ZoneFinding,
} from '@/lib/rules/stats/zoneFindings';

import { briefMarksText, capitalizedRun, markUseText, type Telling, usageWords } from './heldSkinText';
import { markNoun } from './skinText';
import { counted, KIND_NOUNS, PROBLEM_NAMES, spotName, zoneList } from './words';

/** The report's words for the zones that are worth a look. Text between stars is strong. */

const MOST_MARKS_TOLD = 4;
const MOST_PROBLEMS_NAMED = 2;

/** "*2 of 5 sets here had a problem* (high glucose)" */
export function problemRatesText({ rates, counts }: Problems, where = ''): string {
  const shares = rates.map(
    ({ kind, withProblem, placements }) => `${withProblem} of ${counted(placements, KIND_NOUNS[kind])}`,
  );
  const named = counts
    .slice(0, MOST_PROBLEMS_NAMED)
    .map(
      ({ problem, count }) =>
        `${PROBLEM_NAMES[problem].toLowerCase()}${counts.length > 1 ? ` ${count}` : ''}`,
    );
  const others = counts.length > MOST_PROBLEMS_NAMED ? ', others' : '';
  return `*${shares.join(' and ')}${where} had a problem* (${named.join(', ')}${others})`;
}

function failuresText(
  { usage, problems, problemSpot }: LetteredZone,
  findings: Findings,
  brief: boolean,
): string[] {
  const { withProblem, early, placements } = usage;
  const elsewhere = problems.rates.map(({ kind, ...here }) => {
    const everywhere = findings.problems.rates.find((rate) => rate.kind === kind)!;
    return [everywhere.withProblem - here.withProblem, everywhere.placements - here.placements];
  });
  const against = elsewhere.every(([, count]) => count > 0)
    ? `, against ${elsewhere.map((rate) => rate.join(' of ')).join(' and ')} elsewhere`
    : '';
  const which = ['', 'both '][withProblem - 1] ?? 'all ';
  const spot = problemSpot ? `, ${which}at the ${spotName(problemSpot)}` : '';
  return [
    ...(withProblem > 0
      ? [
          brief
            ? `*${withProblem} of ${placements} had a problem*${spot}.`
            : `${problemRatesText(problems, ' here')}${spot}${against}.`,
        ]
      : []),
    ...(early >= FAILURES_FROM ? [`*${early} of ${placements} came off early.*`] : []),
  ];
}

/** Each starts with the fact that earned its letter. `brief` tells only that one in full. */
export function letteredText(
  finding: LetteredZone,
  findings: Findings,
  telling: Telling,
  brief: boolean,
): string {
  const { usage, reason, marks, earnedBy } = finding;
  const told = marks.filter((mark, index) => mark === earnedBy[0] || (!brief && index < MOST_MARKS_TOLD));
  const untold = marks.filter((mark) => !told.includes(mark));
  const skin = [
    ...told.map((mark) => markUseText(mark, telling)),
    ...(untold.length > 0 ? [`Also ${briefMarksText(untold)}.`] : []),
  ];
  const failures = failuresText(finding, findings, brief && reason !== 'failures');
  const [first, ...rest] = reason === 'failures' ? [...failures, ...skin] : [...skin, ...failures];
  // The zone's name joins the first strong run.
  return [`*${usage.zone.label}: ${first.slice(1)}`, ...rest.map(capitalizedRun)].join(' ');
}

/** A mark is given with whether its skin was used, but not how often, so that many zones share few reasons. */
function reasonText({ reason, usage, earnedBy }: ZoneFinding): string {
  if (reason === 'failures') return usage.withProblem >= FAILURES_FROM ? 'problems' : 'came off early';
  if (reason === 'markUsed') return '*marked skin used*';
  const [{ kind, inForce }] = earnedBy;
  const name = earnedBy.every((mark) => mark.kind === kind) ? markNoun(kind) : 'marks';
  const text = `${inForce ? '' : 'past '}${name}, ${usageWords(earnedBy)}`;
  return reason === 'lump' ? `*${text}*` : text;
}

/** Each is named, under its reason. */
export function moreZonesText(zones: ZoneFinding[]): string {
  const reasons = zones.map(reasonText);
  const parts = [...new Set(reasons)].map((reason) => {
    const alike = zones.filter((_, index) => reasons[index] === reason).map(({ usage }) => usage.zone);
    return `${capitalizedRun(reason)}: ${zoneList(alike)}.`;
  });
  return `${counted(zones.length, 'more zone')}. ${parts.join(' ')}`;
}
