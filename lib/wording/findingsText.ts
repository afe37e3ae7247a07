import { DEVICE_KINDS } from '@/lib/rules/logbook/records';
import type { Findings, Stay, ZoneCount } from '@/lib/rules/stats/findings';
import type { Gap } from '@/lib/rules/stats/gaps';
import { sumOf } from '@/lib/rules/stats/sumOf';
import { FAILURES_FROM, type Reason, REASONS } from '@/lib/rules/stats/zoneFindings';

import type { DayWriter } from './dates';
import { morePausesText, pauseUseText, type Telling } from './heldSkinText';
import { printedWear } from './scoreText';
import { counted, KIND_NOUNS, wearText, zoneList } from './words';
import { letteredText, moreZonesText, problemRatesText } from './zoneFindingText';

/** Text in runs. Those at odd places are strong. None of it is the user's own text. */
export interface FindingText {
  letter?: string;
  runs: string[];
  /** It says only how little was logged, or that nothing stands out. */
  isSlight?: boolean;
}

export const FINDINGS_TITLE = 'Worth a look';

/** A line that belongs to no letter. It goes before the letters if it is worse than the first of them. */
type Line = [text: string | false, worseThan?: Reason | false];

// These caps keep the findings on page one. The tables hold the rest.
const MOST_PAUSES = 3;
const MOST_CHARACTERS = 1700;
const MOST_ZONES_NAMED = 4;

/** A number stays with the word after it, or "until 1 Dec. 1" could end one line and "of 2" begin the next. */
const inRuns = (text: string, letter?: string): FindingText => ({
  letter,
  runs: text.replace(/(\d) (?=[a-z])/gi, '$1\u00a0').split('*'),
});

function zoneCountsText(counts: ZoneCount[]): string {
  return counts.length > 1 && counts.length <= MOST_ZONES_NAMED
    ? counts.map(({ zone, count }) => `${zone.label.toLowerCase()} (${count})`).join(', ')
    : zoneList(counts.map(({ zone }) => zone));
}

const stayText = ({ worn, wear: { placement } }: Stay): string =>
  `${wearText(printedWear(worn, placement.wearDays))} against ${placement.wearDays}`;

/** Only what the wearer confirmed is told as a fact about them. */
function longText({ long, longConfirmed }: Findings): string {
  const kinds = DEVICE_KINDS.map((kind) => ({
    noun: KIND_NOUNS[kind],
    stays: long.filter(({ wear }) => wear.device.kind === kind),
  })).filter(({ stays }) => stays.length > 0);
  const counts = kinds.map(({ noun, stays }) => counted(stays.length, noun)).join(' and ');
  const longest = kinds.map(
    ({ noun, stays }) => `${kinds.length > 1 ? `${noun} ` : ''}${stayText(stays[0])}`,
  );
  const isOne = long.length === 1;
  const doubt = `may hide ${isOne ? 'a change that was' : 'changes that were'} not logged`;
  let trust = `The wearer confirmed ${longConfirmed}; the rest ${doubt}`;
  if (longConfirmed === long.length) trust = `The wearer confirmed ${isOne ? 'it' : 'each'}`;
  if (longConfirmed === 0)
    trust = `${isOne ? 'It is not confirmed, and' : 'None is confirmed, so they'} ${doubt}`;
  return `*${counts} ${isOne ? 'is' : 'are'} logged over a day past the plan*, ${isOne ? '' : 'the longest '}${longest.join(', ')}. ${trust}.`;
}

function doubtfulText([longest, ...others]: Stay[], dayOf: DayWriter): string {
  const { device, start, end } = longest.wear;
  const more = others.length > 0 ? `, as may ${counted(others.length, 'other')}` : '';
  return `*A ${KIND_NOUNS[device.kind]} from ${dayOf(start)} is ${end === null ? 'still logged as on after' : 'logged for'} ${stayText(longest)}*. It may hide a change that was not logged${more}.`;
}

function missingText({ gaps, estimatedStarts }: Findings, dayOf: DayWriter): string {
  const lengthText = (some: Gap[]): string =>
    wearText(sumOf(some, ({ start, end }) => end - start)).replace('.0 ', ' ');
  const sentences = DEVICE_KINDS.flatMap((kind) => {
    const own = gaps.filter((gap) => gap.kind === kind);
    if (own.length === 0) return [];
    const longest = own.length > 1 ? ` in ${own.length} gaps, the longest ${lengthText([own[0]])}` : '';
    return `*No ${KIND_NOUNS[kind]} is logged for ${lengthText(own)}*${longest} from ${dayOf(own[0].start)}.`;
  });
  if (estimatedStarts > 0)
    sentences.push(
      `${counted(estimatedStarts, 'start')} ${estimatedStarts === 1 ? 'is an estimate' : 'are estimates'}.`,
    );
  return sentences.join(' ');
}

function generalLines(findings: Findings, telling: Telling): Line[] {
  const { zones, pauses, totals, problems, crowded, unrested, long, doubtful } = findings;
  const unlettered = totals.withProblem - sumOf(zones, ({ usage }) => usage.withProblem);
  const mostEarly = zones.find(({ usage }) => usage.early > totals.early / 2);
  const earlyAt = mostEarly
    ? `, ${mostEarly.usage.early === totals.early ? '' : `${mostEarly.usage.early} of them `}at ${mostEarly.letter}`
    : '';
  // What befell a quarter of the placements matters more than a mark that is not a lump.
  const ifCommon = (count: number): Reason | false =>
    count >= FAILURES_FROM && 4 * count >= totals.placements && 'mark';
  return [
    ...pauses
      .slice(0, MOST_PAUSES)
      .map((pause): Line => [pauseUseText(pause, telling), pause.usedInRange && 'failures']),
    [pauses.length > MOST_PAUSES && morePausesText(pauses.slice(MOST_PAUSES))],
    [
      unlettered > 0 &&
        `${problemRatesText(problems)}${unlettered < totals.withProblem ? `, ${unlettered} of them outside the lettered zones` : ''}.`,
      unlettered >= FAILURES_FROM && (zones[0]?.usage.withProblem >= FAILURES_FROM ? 'mark' : 'failures'),
    ],
    [
      crowded.length > 0 &&
        `*${sumOf(crowded, ({ count }) => count)} of ${findings.sets} sets went into ${crowded.length > 1 ? 'two zones' : 'one zone'}*: ${zoneCountsText(crowded)}.`,
      'mark',
    ],
    [
      totals.unrested > 0 &&
        `*${counted(totals.unrested, 'placement')} went into skin that had not finished resting*: ${zoneCountsText(unrested)}.`,
      ifCommon(totals.unrested),
    ],
    [
      totals.early > 0 && `*${counted(totals.early, 'placement')} came off early*${earlyAt}.`,
      ifCommon(totals.early),
    ],
    [long.length > 0 && longText(findings)],
    [doubtful.length > 0 && doubtfulText(doubtful, telling.dayOf)],
    [missingText(findings, telling.dayOf)],
  ];
}

function slightText({ totals, unused }: Findings): string | undefined {
  if (totals.placements === 0) return 'No placement was logged in this range.';
  if (unused.length === 0) return undefined;
  return `*Not used:* ${unused.length > MOST_ZONES_NAMED ? counted(unused.length, 'zone') : zoneList(unused)}.`;
}

/** Plain facts, each given only when true, and the worst first. None is a diagnosis or advice. */
export function describeFindings(findings: Findings, dayOf: DayWriter): FindingText[] {
  const { zones, moreZones, isPast } = findings;
  const telling = { dayOf, isPast };
  const leads = ([, worseThan]: Line): boolean =>
    !!worseThan && REASONS.indexOf(worseThan) <= REASONS.indexOf(zones[0]?.reason ?? 'endedMark');
  const general = generalLines(findings, telling);
  const textsOf = (lines: Line[]): FindingText[] => lines.flatMap(([text]) => (text ? inRuns(text) : []));
  const told = (brief: boolean): FindingText[] => [
    ...textsOf(general.filter(leads)),
    ...zones.map((zone) => inRuns(letteredText(zone, findings, telling, brief), zone.letter)),
    ...(moreZones.length > 0 ? [inRuns(moreZonesText(moreZones))] : []),
    ...textsOf(general.filter((line) => !leads(line))),
  ];
  const inFull = told(false);
  const texts = sumOf(inFull, ({ runs }) => runs.join('').length) > MOST_CHARACTERS ? told(true) : inFull;
  const slight = slightText(findings) ?? (texts.length === 0 && 'Nothing stands out in this range.');
  return slight ? [...texts, { ...inRuns(slight), isSlight: true }] : texts;
}
