import { wearIsConfirmed } from '@/lib/rules/logbook/doubt';
import { DEVICE_KINDS, type DeviceKind, PROBLEMS } from '@/lib/rules/logbook/records';
import { lengthAgainst, type Wear } from '@/lib/rules/stats/wears';
import { DAY } from '@/lib/rules/time/instants';

import { counted, KIND_NOUNS, listed, PROBLEM_NAMES, wearText } from './words';

const TENTH = DAY / 10;

/** To the nearest tenth of a day, unless that would be judged otherwise against the planned wear. */
export function wornText(worn: number, wearDays: number): string {
  if (worn < DAY) return wearText(worn);
  const nearest = Math.round(worn / TENTH) * TENTH;
  const agrees = lengthAgainst(wearDays, nearest) === lengthAgainst(wearDays, worn);
  return wearText(agrees ? nearest : nearest + Math.sign(worn - nearest) * TENTH);
}

/** "2 sets and 1 sensor" */
export function devicesText(kinds: DeviceKind[]): string {
  return listed(
    DEVICE_KINDS.filter((kind) => kinds.includes(kind)).map((kind) =>
      counted(kinds.filter((each) => each === kind).length, KIND_NOUNS[kind]),
    ),
  );
}

/** "high glucose", or "4 high glucose, 1 bled" */
export function problemNames(wears: Wear[]): string {
  const counts: Record<string, number> = {};
  const count = (problem: string): number => (counts[problem] = (counts[problem] ?? 0) + 1);
  wears.forEach(({ placement }) => placement.problems.forEach(count));
  const named = PROBLEMS.filter((problem) => problem in counts).sort((a, b) => counts[b] - counts[a]);
  return named
    .map(
      (problem) => `${named.length > 1 ? `${counts[problem]} ` : ''}${PROBLEM_NAMES[problem].toLowerCase()}`,
    )
    .join(', ');
}

/** "longest 5.8 d, 1 confirmed", or for one "5.8 d, not confirmed" */
export function longWearsText(long: Wear[]): string {
  const worn = ({ start, end }: Wear): number => end! - start;
  const longest = long.reduce((a, b) => (worn(b) > worn(a) ? b : a));
  const length = wornText(worn(longest), longest.placement.wearDays);
  const confirmed = long.filter(({ placement }) => wearIsConfirmed(placement)).length;
  if (long.length === 1) return `${length}, ${confirmed ? 'confirmed' : 'not confirmed'}`;
  return `longest ${length}, ${confirmed === long.length ? 'all' : confirmed || 'none'} confirmed`;
}
