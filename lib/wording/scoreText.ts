import { type Summary, WEEK_WINDOW } from '@/lib/rules/stats/summary';
import type { Trend } from '@/lib/rules/stats/trend';
import type { ZoneSummary } from '@/lib/rules/stats/zoneSummary';
import { daysIn } from '@/lib/rules/time/calendar';
import { DAY } from '@/lib/rules/time/instants';

import { type Sentence, sentences, strong } from './sentences';
import { counted, daysRoundedDown, NO_VALUE, percent } from './words';

/** The score in words, the same on Patterns, the image and the PDF. */
export interface ScoreText {
  value: string;
  previous?: string;
  breakdown: Sentence[];
}

export const SCORE_TITLE = 'Rotation compliance score';

const CAP_WORTH_SAYING = 95;

export function spotsMadeADifference({ score }: Summary): boolean {
  return score.restedByZone !== score.rested;
}

function heldSkinText({ onHeldSkin, pauseUses, markUses }: Summary): Sentence[] {
  if (onHeldSkin === 0) return [];
  const skin = Object.entries({ marked: markUses, paused: pauseUses })
    .flatMap(([word, holds]) => (holds.some(({ usedInRange }) => usedInRange) ? word : []))
    .join(' or ');
  return sentences(strong(`${onHeldSkin} went on ${skin} skin.`), 'The score does not count this.');
}

export function describeScore(summary: Summary): ScoreText {
  const { score, bestPossible, previousScore, range } = summary;
  const { placements, rested, restedByZone, enabledZones, evenness, value } = score;
  const limit =
    enabledZones.size < 2 ? counted(enabledZones.size, 'enabled zone') : counted(placements, 'placement');
  const parts =
    value === null
      ? sentences('A score needs at least 2 placements in the range.')
      : sentences(
          spotsMadeADifference(summary)
            ? `${rested} of ${placements} on a rested spot, ${restedByZone} in a rested zone.`
            : `${rested} of ${placements} on rested skin.`,
          `Evenness over ${counted(enabledZones.size, 'zone')}: ${percent(evenness)}.`,
          bestPossible < CAP_WORTH_SAYING && `With ${limit}, the best possible score is ${bestPossible}.`,
        );
  return {
    value: String(value ?? NO_VALUE),
    previous:
      previousScore === null ? undefined : `The ${counted(daysIn(range), 'day')} before: ${previousScore}`,
    breakdown: [...parts, ...heldSkinText(summary)],
  };
}

export function trendCaption({ windowDays }: Trend): string {
  const covers =
    windowDays === WEEK_WINDOW ? '' : ` Each point covers the ${windowDays} days up to that week's end.`;
  return `The dashed line is the best score possible with that many placements.${covers}`;
}

/** To the nearest day, unless that would read as a planned rest that it falls short of. "~" rests on an estimate. */
export function averageRestText({ averageRest, restIsEstimated, wears }: ZoneSummary): string {
  if (averageRest === null) return NO_VALUE;
  const days = Math.round(averageRest / DAY);
  const flatters = days * DAY > averageRest && wears.some(({ placement }) => placement.restDays === days);
  return `${restIsEstimated ? '~' : ''}${flatters ? daysRoundedDown(averageRest) : days} d`;
}

const STANDING_SUFFIXES = { on: '', off: ' (off)', otherKind: '', marked: ' (marked)', paused: ' (paused)' };

export function zoneRowName({ zone, standing }: ZoneSummary): string {
  return zone.label + STANDING_SUFFIXES[standing];
}
