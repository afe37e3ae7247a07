import { compareText } from '@/lib/rules/order';
import { courseOf } from '@/lib/rules/skin/markGroups';
import type { HoldUse, MarkUse } from '@/lib/rules/stats/holdUse';
import type { Iso } from '@/lib/rules/time/instants';
import { dayText, type DayWriter } from '@/lib/wording/dates';
import { areaName, holdEndDay, sightingText, timesText } from '@/lib/wording/skinText';
import { MARK_NAMES, placeText } from '@/lib/wording/words';

import { type Html, html } from './html';
import type { Report } from './report';
import { type Row, shortTables } from './shortTables';

function usageCell({ used, maybe, leftOpen }: HoldUse): Html {
  const later = leftOpen ? leftOpen.used.length - used.length : 0;
  const parts = [
    used.length > 0 && timesText(used.length),
    maybe.length > 0 && `perhaps ${timesText(maybe.length)}${used.length > 0 ? ' more' : ''}`,
    later > 0 && `${timesText(later)} afterwards`,
  ].filter(Boolean);
  return parts.length > 0 ? html`<b>${parts.join(', ')}</b>` : html`none logged`;
}

/** Every mark and pause of the range, in the order in which they began. */
export function markTable({ summary: { markUses, pauseUses, isPast }, options, locale }: Report): Html {
  const dayOf: DayWriter = (instant) => dayText(locale.calendar.dayOf(instant));

  function row(
    use: HoldUse,
    what: string,
    where: string,
    checks: string[],
    notes: { note: string }[],
  ): Row & { from: Iso } {
    const { from } = use.hold;
    const until = holdEndDay(use, isPast, dayOf) ?? (isPast ? 'past the range' : 'no end set');
    return {
      from,
      cells: html`<tr><td>${dayOf(Date.parse(from))}</td><td>${until}</td><td>${what}</td><td>${where}</td><td class="lines">${checks.join('\n')}</td><td>${usageCell(use)}</td></tr>`,
      note: options.notes ? notes.map(({ note }) => note).join('\n') : '',
      lines: Math.max(checks.length, 2),
    };
  }

  function markRow(use: MarkUse): ReturnType<typeof row> {
    const { hold, leftOpen } = use;
    const checks = courseOf(hold)
      .filter(({ what, sizeMm }) => what !== 'noted' || sizeMm !== null)
      .map((check) => sightingText(check, dayOf));
    if (leftOpen) checks.push('not found gone');
    return row(use, MARK_NAMES[hold.kind], placeText(hold), checks, hold.marks);
  }

  const rows = [
    ...markUses.map(markRow),
    ...pauseUses.map((use) => row(use, 'Pause', areaName(use.hold.zoneIds), [], [use.hold.pause])),
  ].sort((a, b) => compareText(a.from, b.from));
  const headings = html`<th class="day">From</th><th class="day">Until</th><th class="what">What</th><th>Where</th><th class="course">Checks</th><th class="used">Used</th>`;
  return html`${rows.length > 0 && html`<div class="marks">${shortTables(html`<h2>Marks and pauses</h2>`, headings, 6, rows)}</div>`}`;
}
