import type { Cover } from '@/lib/rules/stats/cover';
import type { Summary } from '@/lib/rules/stats/summary';
import { DAY } from '@/lib/rules/time/instants';

import type { DayWriter } from './dates';
import { type Sentence, sentences } from './sentences';
import { counted, KIND_NOUNS } from './words';

/** In whole days. Today is one of the days counted, though only a part of it has passed. */
export function daysMissing({ missing, from, days }: Cover, { asOf }: Summary): number {
  return missing > 0 && missing === asOf - from ? days : Math.round(missing / DAY);
}

function coveredText(summary: Summary): string {
  const { covers } = summary;
  const shares = covers.map((cover) => {
    const [missing, days] = [daysMissing(cover, summary), counted(cover.days, 'day')];
    if (missing > 0) return `${cover.days - missing || 'none'} of ${days}`;
    return cover.days > 1 ? `all ${days}` : days;
  });
  if (new Set(shares).size === 1) return `Covers ${shares[0]}.`;
  return `Covers ${covers.map(({ kind }, index) => `${shares[index]} for ${KIND_NOUNS[kind]}s`).join(', and ')}.`;
}

function longestGapText(summary: Summary, dayOf: DayWriter): string | undefined {
  const [longest] = summary.covers
    .filter((cover) => daysMissing(cover, summary) > 0)
    .map(({ kind, gaps: [[start, end]] }) => ({ kind, start, end }))
    .sort((a, b) => b.end - b.start - (a.end - a.start));
  if (!longest) return undefined;
  const which = summary.covers.length > 1 ? `, for ${KIND_NOUNS[longest.kind]}s` : '';
  return `Longest gap: ${dayOf(longest.start)} to ${dayOf(longest.end - 1)}${which}.`;
}

/** One placement's end and the next one's start are one time. */
function estimatesText({ carriedOver, devices, bounds }: Summary): string | false {
  const times = new Set<number>();
  carriedOver.concat(...devices.map(({ estimated }) => estimated)).forEach(({ placement, start, end }) => {
    if (placement.startEstimated && start >= bounds[0]) times.add(start);
    if (placement.endEstimated && end !== null && end < bounds[1]) times.add(end);
  });
  return (
    times.size > 0 &&
    (times.size === 1
      ? '1 logged time is an estimate.'
      : `${counted(times.size, 'logged time')} are estimates.`)
  );
}

/** How complete the log is. */
export function describeCover(summary: Summary, dayOf: DayWriter): Sentence[] {
  const { covers, logStart, bounds } = summary;
  if (covers.length === 0) return sentences('Nothing is logged for these days.');
  return sentences(
    logStart! >= bounds[0] + DAY && `Began on ${dayOf(logStart!)}.`,
    coveredText(summary),
    longestGapText(summary, dayOf),
    estimatesText(summary),
  );
}
