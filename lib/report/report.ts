import { dayText, type Locale } from '@/lib/format/dates';
import { boundsOf, daysIn } from '@/lib/rules/calendar';
import { type Gap, gapsBetween } from '@/lib/rules/gaps';
import type { DeviceType, Logbook, Paper, Placement, Prefs } from '@/lib/rules/logbook';
import { openOfType } from '@/lib/rules/placements';
import type { Summary } from '@/lib/rules/summary';
import { countUnrested, type Wear } from '@/lib/rules/wears';

import { paperFor } from './paper';

export interface ReportOptions {
  name: string;
  notes: boolean;
  paper: Paper;
}

export interface DeviceUse {
  device: DeviceType;
  placements: number;
  unrested: number;
  medianWear: number | null;
  onNow?: Placement;
}

export interface Report {
  summary: Summary;
  options: ReportOptions;
  devices: DeviceUse[];
  gaps: Gap[];
  locale: Locale;
  now: number;
  /** An instant's day, with its year unless the report's range settles it. */
  dayOf(instant: number): string;
}

export const REPORT_TITLE = 'Site rotation report';

// In a longer range the same month can come twice.
const LONGEST_RANGE_WITHOUT_YEARS = 330;

export function reportOptionsFrom(prefs: Prefs, region: string | null): ReportOptions {
  return {
    name: prefs.reportName ?? '',
    notes: prefs.reportNotes ?? true,
    paper: prefs.reportPaper ?? paperFor(region),
  };
}

function medianWearOf(wears: Wear[]): number | null {
  const closed = wears.filter(({ end }) => end !== null);
  if (closed.length === 0) return null;
  const lengths = new Float64Array(closed.map(({ start, end }) => end! - start)).sort();
  return (lengths[(lengths.length - 1) >> 1] + lengths[lengths.length >> 1]) / 2;
}

export function buildReport(
  logbook: Logbook,
  summary: Summary,
  options: ReportOptions,
  locale: Locale,
  now: number,
): Report {
  const { range } = summary;
  const devices = logbook.deviceTypes
    .map((device) => {
      const wears = summary.wears.filter((wear) => wear.device === device);
      return {
        device,
        placements: wears.length,
        unrested: countUnrested(wears),
        medianWear: medianWearOf(wears),
        onNow: openOfType(logbook.placements, device.id),
      };
    })
    .filter(({ device, placements, onNow }) => !device.archived || placements > 0 || onNow);

  function dayOf(instant: number): string {
    const day = locale.calendar.dayOf(instant);
    return dayText(day, day < range.from || day > range.to || daysIn(range) > LONGEST_RANGE_WITHOUT_YEARS);
  }

  const gaps = gapsBetween(logbook, ...boundsOf(range, locale.calendar), now);
  return { summary, options, devices, gaps, locale, now, dayOf };
}
