import { DEVICE_KINDS } from '@/lib/rules/logbook/records';
import { type Summary, WEEK_WINDOW } from '@/lib/rules/stats/summary';
import type { Trend } from '@/lib/rules/stats/trend';
import { lengthAgainst, ofKind, type Wear } from '@/lib/rules/stats/wears';
import type { ZoneSummary } from '@/lib/rules/stats/zoneSummary';
import { daysIn } from '@/lib/rules/time/calendar';
import { DAY } from '@/lib/rules/time/instants';

import type { DayWriter } from './dates';
import { counted, daysRoundedDown, KIND_NOUNS, NO_VALUE, percent, spreadText } from './words';

/** The score in words, the same on Patterns, the image and the PDF. */
export interface ScoreText {
  value: string;
  previous?: string;
  breakdown: string[];
  /** In runs, as a finding is. Empty for a range without marks or pauses. */
  heldSkin: string[];
}

export const SCORE_TITLE = 'Rotation compliance score';

const CAP_WORTH_SAYING = 95;

/** "14 d", or "10 d, then 14 d from 8 Nov" where it changed once. */
function restsOf(wears: Wear[], dayOf: DayWriter): string {
  const rests = wears.map(({ placement }) => placement.restDays);
  const change = rests.findIndex((rest) => rest !== rests[0]);
  const changedOnce = change > 0 && rests.slice(change).every((rest) => rest === rests[change]);
  return changedOnce
    ? `${rests[0]}\u00a0d, then ${rests[change]}\u00a0d from ${dayOf(wears[change].start)}`
    : `${spreadText(rests)}\u00a0d`;
}

/** The rest lengths by which the range's placements were judged. */
function restLengths(wears: Wear[], dayOf: DayWriter): string {
  const kinds = DEVICE_KINDS.map((kind) => ({ kind, own: ofKind(wears, kind) }))
    .filter(({ own }) => own.length > 0)
    .map(({ kind, own }) => ({ kind, rests: restsOf(own, dayOf) }));
  return kinds.every(({ rests }) => rests === kinds[0].rests)
    ? kinds[0].rests
    : kinds.map(({ kind, rests }) => `${KIND_NOUNS[kind]}s ${rests}`).join('; ');
}

export function spotsMadeADifference({ score, restedByZone }: Summary): boolean {
  return restedByZone !== score.rested;
}

function heldSkinRuns({ wears, markUses, pauseUses }: Summary): string[] {
  if (wears.length === 0 || markUses.length + pauseUses.length === 0) return [];
  const held = wears.filter(({ onHeldSkin }) => onHeldSkin !== 'no');
  const surely = held.filter(({ onHeldSkin }) => onHeldSkin === 'yes').length;
  const maybe = held.length - surely;
  const aside = '. The score does not count this.';
  if (surely === 0)
    return [
      maybe > 0 ? `${maybe} may have gone on marked skin${aside}` : 'None went on marked or paused skin.',
    ];
  return [
    '',
    `${surely} went on marked or paused skin`,
    `${maybe > 0 ? `, and ${maybe} more may have` : ''}${aside}`,
  ];
}

export function describeScore(summary: Summary, dayOf: DayWriter): ScoreText {
  const { score, bestPossible, previousScore, range, wears, restedByZone } = summary;
  const { placements, rested, enabledZones, evenness, value } = score;
  const previous =
    previousScore === null ? undefined : `The ${counted(daysIn(range), 'day')} before: ${previousScore}`;
  const heldSkin = heldSkinRuns(summary);
  if (value === null) {
    return {
      value: NO_VALUE,
      previous,
      heldSkin,
      breakdown: ['A score needs at least 2 placements in the range.'],
    };
  }
  const limit =
    enabledZones.size < 2 ? counted(enabledZones.size, 'enabled zone') : counted(placements, 'placement');
  const bySpot = wears.some(({ placement }) => placement.spot !== null);
  return {
    value: String(value),
    previous,
    heldSkin,
    breakdown: [
      spotsMadeADifference(summary)
        ? `${rested} of ${placements} rested by spot, ${restedByZone} by zone.`
        : `${rested} of ${counted(placements, 'placement')} went into ${bySpot ? 'rested skin, by spot and by zone' : 'a rested zone'}.`,
      `Planned rest: ${restLengths(wears, dayOf)}.`,
      `Evenness over ${counted(enabledZones.size, 'zone')}: ${percent(evenness)}.`,
      ...(bestPossible < CAP_WORTH_SAYING
        ? [`With ${limit}, the best possible score is ${bestPossible}.`]
        : []),
    ],
  };
}

export function trendCaption({ windowDays }: Trend): string {
  const covers =
    windowDays === WEEK_WINDOW ? '' : ` Each point covers the ${windowDays} days up to that week's end.`;
  return `The dashed line is the best score possible with that many placements.${covers}`;
}

/** To the nearest day, unless that would read as a planned rest that it falls short of. "~" rests on an estimate. */
export function averageRestText({ averageRest, wears }: ZoneSummary): string {
  if (averageRest === null) return NO_VALUE;
  const days = Math.round(averageRest / DAY);
  const flatters = days * DAY > averageRest && wears.some(({ placement }) => placement.restDays === days);
  const isEstimate = wears.some(({ restFrom }) => restFrom !== 'removal');
  return `${isEstimate ? '~' : ''}${flatters ? daysRoundedDown(averageRest) : days} d`;
}

const TENTH = DAY / 10;

/** The length to print: to the nearest tenth of a day, unless that would be judged otherwise against the plan. */
export function printedWear(worn: number, wearDays: number): number {
  if (worn < DAY) return worn;
  const nearest = Math.round(worn / TENTH) * TENTH;
  const agrees = lengthAgainst(wearDays, nearest) === lengthAgainst(wearDays, worn);
  return agrees ? nearest : nearest + Math.sign(worn - nearest) * TENTH;
}

const STANDING_SUFFIXES = { on: '', off: ' (off)', otherKind: '', marked: ' (marked)', paused: ' (paused)' };

export function zoneRowName({ zone, standing }: ZoneSummary): string {
  return zone.label + STANDING_SUFFIXES[standing];
}
