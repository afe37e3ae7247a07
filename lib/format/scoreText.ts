import { daysIn } from '@/lib/rules/calendar';
import { type Summary, type Trend, WEEK_WINDOW } from '@/lib/rules/summary';

import { counted, NO_VALUE, percent } from './words';

/** The score in words, the same on Patterns, the image and the PDF. */
export interface ScoreText {
  value: string;
  previous?: string;
  breakdown: string[];
}

export const SCORE_TITLE = 'Rotation compliance score';

const CAP_WORTH_SAYING = 95;

export function describeScore({ score, bestPossible, previousScore, range }: Summary): ScoreText {
  const { placements, rested, enabledZones, evenness, value } = score;
  const previous =
    previousScore === null ? undefined : `The ${counted(daysIn(range), 'day')} before: ${previousScore}`;
  if (value === null) {
    return { value: NO_VALUE, previous, breakdown: ['A score needs at least 2 placements in the range.'] };
  }
  const limit =
    enabledZones.size < 2 ? counted(enabledZones.size, 'enabled zone') : counted(placements, 'placement');
  return {
    value: String(value),
    previous,
    breakdown: [
      `${rested} of ${counted(placements, 'placement')} went into a rested zone.`,
      `Evenness over ${counted(enabledZones.size, 'enabled zone')}: ${percent(evenness)}.`,
      ...(bestPossible < CAP_WORTH_SAYING
        ? [`With ${limit}, the best possible score is ${bestPossible}.`]
        : []),
    ],
  };
}

export function trendCaption({ windowDays }: Trend): string {
  return windowDays === WEEK_WINDOW
    ? 'A single week holds few placements, so it scores lower than a long range.'
    : `Each point covers the ${windowDays} days up to that week's end.`;
}
