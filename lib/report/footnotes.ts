import type { Summary } from '@/lib/rules/stats/summary';
import { hasFacts } from '@/lib/rules/stats/zoneSummary';
import { asPlainText, sentences } from '@/lib/wording/sentences';
import { zoneList } from '@/lib/wording/words';

const STANDING_LABELS = {
  on: 'No use logged',
  off: 'Turned off',
  otherKind: 'Not chosen for what was worn',
};

/** Names the zones that have no row. */
export function zoneFootnotes(summary: Summary): string {
  return Object.entries(STANDING_LABELS)
    .flatMap(([standing, label]) => {
      const zones = summary.zones.filter((usage) => usage.standing === standing && !hasFacts(usage));
      return zones.length > 0 ? `${label}: ${zoneList(zones.map(({ zone }) => zone))}.` : [];
    })
    .join(' ');
}

/** Explains only what is on the page. */
export function footerText({ score, devices, zones }: Summary): string {
  return asPlainText(
    sentences(
      score.value !== null && 'Score = 60% rested + 40% evenness; not a clinical measure.',
      devices.some(({ early }) => early.length > 0) && 'Early: under two thirds of the planned wear.',
      devices.some(({ long }) => long.length > 0) && 'Confirmed: the wearer said that it was still on.',
      zones.some(({ restIsEstimated }) => restIsEstimated) && '~ counts from an estimated end.',
      "Left and right are the wearer's own.",
    ),
  );
}
