import { CLINICAL } from '@/lib/drawing/figure';
import type { Summary } from '@/lib/rules/stats/summary';
import type { Now } from '@/lib/rules/time/instants';
import type { Locale } from '@/lib/wording/dates';
import { linesOf } from '@/lib/wording/words';

import { type Digest, digestOf } from './digest';
import type { ReportOptions } from './options';

/** All that the PDF, the image, the text and the spreadsheet are made from. */
export interface Report extends Digest {
  options: ReportOptions;
  locale: Locale;
  now: Now;
}

export const REPORT_TITLE = 'Pump and sensor site report';

export function reportOn(summary: Summary, options: ReportOptions, locale: Locale, now: Now): Report {
  const [name, reference, question] = [options.name, options.reference, options.question].map((text) =>
    linesOf(text).join(' '),
  );
  return {
    ...digestOf(summary, locale, CLINICAL),
    options: { ...options, name, reference, question },
    locale,
    now,
  };
}
