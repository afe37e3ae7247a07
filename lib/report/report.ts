import { CLINICAL } from '@/lib/drawing/figure';
import type { Heatmap } from '@/lib/drawing/heatmap';
import type { Records } from '@/lib/rules/logbook/collections';
import { type DeviceUse, deviceUses } from '@/lib/rules/stats/deviceUse';
import { type Findings, findingsOf } from '@/lib/rules/stats/findings';
import type { Summary } from '@/lib/rules/stats/summary';
import type { Now } from '@/lib/rules/time/instants';
import { type DayWriter, type Locale, rangeDayWriter } from '@/lib/wording/dates';
import { describeFindings, type FindingText } from '@/lib/wording/findingsText';
import { linesOf } from '@/lib/wording/words';

import type { ReportOptions } from './options';

/** All that the PDF, the image and the spreadsheet are made from. */
export interface Report {
  summary: Summary;
  options: ReportOptions;
  devices: DeviceUse[];
  findings: Findings;
  findingTexts: FindingText[];
  heatmap: Heatmap;
  /** "log began 12 Dec", for a log younger than the range. */
  beginning?: string;
  locale: Locale;
  now: Now;
  dayOf: DayWriter;
}

export const REPORT_TITLE = 'Pump and sensor site report';

export function buildReport(
  logbook: Records,
  summary: Summary,
  options: ReportOptions,
  locale: Locale,
  now: Now,
  findings = findingsOf(summary, now),
): Report {
  const { range, logStart } = summary;
  const dayOf = rangeDayWriter(range, locale);
  const oneLine = (text: string): string => linesOf(text).join(' ');
  const isYoung = logStart !== null && locale.calendar.dayOf(logStart) > range.from;
  return {
    summary,
    options: {
      ...options,
      name: oneLine(options.name),
      reference: oneLine(options.reference),
      question: oneLine(options.question),
    },
    devices: deviceUses(logbook, summary, now),
    findings,
    findingTexts: describeFindings(findings, dayOf),
    heatmap: { summary, orientation: CLINICAL, lettered: findings.zones },
    beginning: isYoung ? `log began ${dayOf(logStart)}` : undefined,
    locale,
    now,
    dayOf,
  };
}
