import { liesOnSpots } from '@/lib/drawing/countedCloseUp';
import type { ZoneSummary } from '@/lib/rules/stats/zoneSummary';
import { zoneList } from '@/lib/wording/words';

import type { Report } from './report';

const STANDING_LABELS = {
  off: 'Turned off',
  otherKind: 'Not chosen for these devices',
};

/** Names the zones that have no row. */
export function zoneFootnotes({ summary }: Report, rows: ZoneSummary[]): string {
  return Object.entries(STANDING_LABELS)
    .flatMap(([standing, label]) => {
      const zones = summary.zones.filter((usage) => usage.standing === standing && !rows.includes(usage));
      return zones.length > 0 ? `${label}: ${zoneList(zones.map(({ zone }) => zone))}.` : [];
    })
    .join(' ');
}

export function footerText({ summary, findings }: Report): string {
  const hasEstimates = summary.wears.some(({ restFrom }) => restFrom !== 'removal');
  return [
    'The log is self-reported, and the score is not a clinical measure.',
    "Score = 60% placements into rested skin (by spot, where one was recorded) + 40% evenness over the zones that were on at the range's end.",
    'Early: under two thirds of the planned wear. Long: over a day past it.',
    ...(hasEstimates ? ['~ counts from an estimated end.'] : []),
    ...(findings.zones.some(liesOnSpots)
      ? [
          "In a close-up, a circle counts the range's placements and a diamond those made while it was marked; × is a problem.",
        ]
      : []),
    "Left and right are the wearer's own.",
  ].join(' ');
}
