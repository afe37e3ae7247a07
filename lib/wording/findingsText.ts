import type { SkinMark } from '@/lib/rules/logbook/records';
import { compareText } from '@/lib/rules/order';
import {
  type Findings,
  type ProblemRate,
  WORTH_A_LOOK_FROM,
  type ZoneFinding,
} from '@/lib/rules/stats/findings';
import { DAY } from '@/lib/rules/time/instants';

import { type DayWriter, markNoun, markPlace } from './markText';
import { averageRestText } from './scoreText';
import { counted, KIND_NOUNS, PROBLEM_NAMES, restText, wearText, zoneList } from './words';

/** Text in runs. Those at odd places are strong. None of it is the user's own text. */
export interface FindingText {
  letter?: string;
  runs: string[];
}

// These caps keep page one to one page. The tables hold the rest.
const MOST_MARKS = 2;
const MOST_PROBLEM_KINDS = 2;
const MOST_GAPS = 2;
const MOST_ZONES_NAMED = 4;

/** A number stays with the word after it, or "until 1 Dec. 1" could end one line and "of 2" begin the next. */
const line = (text: string, letter?: string): FindingText => ({
  letter,
  runs: text.replace(/(\d) (?=[a-z])/gi, '$1\u00a0').split('*'),
});

const andMore = (count: number): string => (count > 0 ? `; and ${count} more` : '');

const lengthText = (length: number): string => (length < DAY ? wearText(length) : restText(length));

function marksText(marks: SkinMark[], dayOf: DayWriter): string {
  const isLump = ({ kind }: SkinMark): number => Number(kind === 'lump');
  const describe = (mark: SkinMark): string => {
    const until =
      mark.avoidUntil === null ? 'still avoided' : `avoided until ${dayOf(Date.parse(mark.avoidUntil))}`;
    const place = mark.spot === null ? '' : ` ${markPlace(mark)}`;
    return `*${markNoun(mark.kind)}*${place}, noted ${dayOf(Date.parse(mark.notedAt))}, ${until}`;
  };
  const named = [...marks].sort((a, b) => isLump(b) - isLump(a) || compareText(b.notedAt, a.notedAt));
  return `${named.slice(0, MOST_MARKS).map(describe).join('; ')}${andMore(marks.length - MOST_MARKS)}.`;
}

function problemText({ kind, here, elsewhere, counts }: ProblemRate): string {
  const named = counts
    .slice(0, MOST_PROBLEM_KINDS)
    .map(
      ({ problem, count }) =>
        `${PROBLEM_NAMES[problem].toLowerCase()}${here.withProblem > 1 ? ` ${count}` : ''}`,
    );
  const others = counts.length > MOST_PROBLEM_KINDS ? ', others' : '';
  const against =
    elsewhere.placements > 0 ? `, against ${elsewhere.withProblem} of ${elsewhere.placements} elsewhere` : '';
  return `*${here.withProblem} of ${counted(here.placements, KIND_NOUNS[kind])} here had a problem* (${named.join(', ')}${others})${against}.`;
}

function zoneText({ letter, usage, problems }: ZoneFinding, dayOf: DayWriter): FindingText {
  const { zone, marks, placements, early, unrested, wears } = usage;
  const average = wears.some(({ placement }) => placement.spot !== null)
    ? ''
    : `, avg. rest ${averageRestText(usage)}`;
  const facts = [
    marks.length > 0 && marksText(marks, dayOf),
    ...problems.map(problemText),
    early >= WORTH_A_LOOK_FROM && `${early} of ${placements} came off early.`,
    unrested >= WORTH_A_LOOK_FROM && `${unrested} of ${placements} not rested${average}.`,
  ];
  return line(`*${zone.label}:* ${facts.filter(Boolean).join(' ')}`, letter);
}

function longText({ long, overlong }: Findings, dayOf: DayWriter): string {
  const counts = long.map(({ kind, count }) => counted(count, KIND_NOUNS[kind])).join(' and ');
  const longest = long.map(({ kind, longest: { start, end, placement } }) => {
    const which = long.length > 1 ? `${KIND_NOUNS[kind]} ` : '';
    return `${which}${wearText(end! - start)} against ${placement.wearDays} planned`;
  });
  const named = overlong
    .slice(0, 1)
    .map(
      ({ wear, worn }) =>
        `*A ${KIND_NOUNS[wear.device.kind]}* from ${dayOf(wear.start)} ${wear.end === null ? 'has been' : 'was'} on for ${restText(worn)}, or a change not logged${andMore(overlong.length - 1)}.`,
    );
  const ofSeveral = long.some(({ count }) => count > 1) ? 'the longest ' : '';
  const sentence = `*${counts} stayed on over a day past the plan*: ${ofSeveral}${longest.join(', ')}.`;
  return [...(long.length > 0 ? [sentence] : []), ...named].join(' ');
}

function gapsText({ gaps }: Findings, dayOf: DayWriter): string {
  const named = gaps
    .slice(0, MOST_GAPS)
    .map(
      ({ kind, start, end }) =>
        `no ${KIND_NOUNS[kind]} logged for ${lengthText(end - start)} from ${dayOf(start)}`,
    );
  return `*${gaps.length === 1 ? 'Gap' : 'Gaps'} in the log:* ${named.join('; ')}${andMore(gaps.length - MOST_GAPS)}.`;
}

/** Plain facts, each given only when true. None is a diagnosis or advice. */
export function describeFindings(findings: Findings, dayOf: DayWriter): FindingText[] {
  const { zones, moreZones, totals, unused, gaps } = findings;
  function mostAt(measure: 'early' | 'unrested'): string {
    const most = zones.find(({ usage }) => usage[measure] > totals[measure] / 2);
    if (!most) return '';
    return `, ${most.usage[measure] === totals[measure] ? '' : `${most.usage[measure]} of them `}at ${most.letter}`;
  }
  const general = [
    moreZones.length > 0 &&
      `*${counted(moreZones.length, 'more zone')}* worth a look${moreZones.length > MOST_ZONES_NAMED ? ', in the tables' : `: ${zoneList(moreZones)}`}.`,
    totals.placements === 0 && 'No placement was logged in this range.',
    longText(findings, dayOf),
    totals.early > 0 && `*${counted(totals.early, 'placement')} came off early*${mostAt('early')}.`,
    totals.unrested > 0 &&
      `*${counted(totals.unrested, 'placement')} went into skin that had not finished resting*${mostAt('unrested')}.`,
    unused.length > 0 &&
      `*Not used:* ${unused.length > MOST_ZONES_NAMED ? `${unused.length} zones, marked 0 on the figures` : zoneList(unused)}.`,
    gaps.length > 0 && gapsText(findings, dayOf),
  ].flatMap((text) => (text ? line(text) : []));
  const lines = [...zones.map((zone) => zoneText(zone, dayOf)), ...general];
  return lines.length > 0 ? lines : [line('Nothing stands out in this range.')];
}
