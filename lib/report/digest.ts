import type { Heatmap } from '@/lib/drawing/heatmap';
import type { Orientation } from '@/lib/rules/logbook/records';
import { type Fact, factsOf } from '@/lib/rules/stats/facts';
import { findingsOf } from '@/lib/rules/stats/findings';
import type { Summary } from '@/lib/rules/stats/summary';
import { type DayWriter, type Locale, rangeDayWriter } from '@/lib/wording/dates';
import { closingText, describeFindings, type FindingText } from '@/lib/wording/findingsText';

/** What Patterns and every export say alike. */
export interface Digest {
  summary: Summary;
  heatmap: Heatmap;
  facts: Fact[];
  findingTexts: FindingText[];
  /** After the findings, or in their place. */
  closing?: string;
  dayOf: DayWriter;
}

export function digestOf(summary: Summary, locale: Locale, orientation: Orientation): Digest {
  const dayOf = rangeDayWriter(summary.range, locale, '\u00a0');
  const facts = factsOf(summary);
  const { findings, untold } = findingsOf(facts);
  return {
    summary,
    facts,
    heatmap: { summary, orientation, findings },
    findingTexts: describeFindings(findings, summary, dayOf),
    closing: closingText(findings, untold, summary),
    dayOf,
  };
}
