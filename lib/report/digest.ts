import type { Heatmap } from '@/lib/drawing/heatmap';
import type { Orientation } from '@/lib/rules/logbook/records';
import { findingsOf } from '@/lib/rules/stats/findings';
import type { Summary } from '@/lib/rules/stats/summary';
import { type Locale, rangeDayWriter } from '@/lib/wording/dates';
import { describeFindings, type FindingText } from '@/lib/wording/findingsText';

/** What Patterns and every export say alike. */
export interface Digest {
  findingTexts: FindingText[];
  heatmap: Heatmap;
}

export function digestOf(summary: Summary, locale: Locale, orientation: Orientation): Digest {
  const findings = findingsOf(summary, summary.asOf);
  return {
    findingTexts: describeFindings(findings, rangeDayWriter(summary.range, locale)),
    heatmap: { summary, orientation, lettered: findings.zones },
  };
}
