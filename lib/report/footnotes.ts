import type { ZoneSummary } from '@/lib/rules/stats/summary';
import { zoneList } from '@/lib/wording/words';

import type { Report } from './report';

const STANDING_LABELS = {
  off: 'Turned off',
  otherKind: 'Not chosen for these devices',
  marked: 'Avoided for most of the range',
};

/** Names the zones that have no row, and those that have notes. */
export function zoneFootnotes({ summary, options }: Report, rows: ZoneSummary[]): string {
  const hasNote = ({ note }: { note: string }): boolean => note.trim() !== '';
  const listing = (label: string, test: (usage: ZoneSummary) => boolean): string[] => {
    const zones = summary.zones.filter(test).map(({ zone }) => zone);
    return zones.length > 0 ? [`${label}: ${zoneList(zones)}.`] : [];
  };
  return [
    ...Object.entries(STANDING_LABELS).flatMap(([standing, label]) =>
      listing(label, (usage) => usage.standing === standing && !rows.includes(usage)),
    ),
    ...listing(
      'Zones with notes',
      ({ wears, marks }) =>
        options.notes && (marks.some(hasNote) || wears.some(({ placement }) => hasNote(placement))),
    ),
  ].join(' ');
}

export function footerText({ summary }: Report): string {
  const hasEstimates = summary.wears.some(({ restFrom }) => restFrom !== 'removal');
  return [
    'The log is self-reported, and the score is not a clinical measure.',
    'Score = 60% placements into rested skin (by spot, where one was recorded) + 40% evenness over the zones that are on today.',
    'Early: under two thirds of the planned wear. Long: over a day past it.',
    ...(hasEstimates ? ['≈ takes a due time for an end that was not logged.'] : []),
    "Left and right are the wearer's own.",
  ].join(' ');
}
