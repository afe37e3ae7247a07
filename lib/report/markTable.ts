import { ZONES } from '@/lib/rules/logbook/zones';
import { compareText } from '@/lib/rules/order';
import { courseOf } from '@/lib/rules/skin/markGroups';
import type { HoldUse, MarkUse, PauseUse } from '@/lib/rules/stats/holdUse';
import { dayText, type DayWriter } from '@/lib/wording/dates';
import { holdEndDay } from '@/lib/wording/heldSkinText';
import { sightingText, timesText } from '@/lib/wording/skinText';
import { capitalized, MARK_NAMES, placeText, zoneList } from '@/lib/wording/words';

import { type Html, html } from './html';
import type { Report } from './report';
import { type Row, shortTables } from './shortTables';

const LETTERS_PER_LINE = 30;

/** Every mark and pause of the range, in the order in which they began. */
export function markTable({ summary, options, locale, findings: { isPast } }: Report): Html {
  const dayOf: DayWriter = (instant) => dayText(locale.calendar.dayOf(instant));

  function row(hold: HoldUse, what: string, where: string, checks: string[], notes: { note: string }[]): Row {
    const { used, maybe } = hold;
    const until = holdEndDay(hold, { dayOf, isPast }) ?? (isPast ? 'past the range' : 'no end set');
    const use = html`${used.length > 0 ? html`<b>${timesText(used.length)}</b>` : maybe.length === 0 && 'no'}${maybe.length > 0 && `${used.length > 0 ? ', ' : ''}${maybe.length} may be`}`;
    return {
      cells: html`<td>${dayOf(Date.parse(hold.from))}</td><td>${until}</td><td>${what}</td><td>${where}</td><td class="lines">${checks.join('\n')}</td><td>${use}</td>`,
      note: options.notes ? notes.map(({ note }) => note).join('\n') : '',
      lines: Math.max(checks.length, Math.ceil(where.length / LETTERS_PER_LINE)),
    };
  }

  function rowOf(hold: MarkUse | PauseUse): Row {
    if ('pause' in hold) {
      const zones = zoneList(ZONES.filter(({ id }) => hold.zoneIds.includes(id)));
      return row(hold, 'Pause', capitalized(zones), [], [hold.pause]);
    }
    const checks = courseOf(hold).filter(({ what, sizeMm }) => what !== 'noted' || sizeMm !== null);
    const texts = checks.map((check) => sightingText(check, dayOf));
    return row(hold, MARK_NAMES[hold.kind], placeText(hold), texts, hold.marks);
  }

  const holds = [...summary.markUses, ...summary.pauseUses].sort((a, b) => compareText(a.from, b.from));
  const headings = html`<th class="day">From</th><th class="day">Until</th><th class="what">What</th><th>Where</th><th class="course">Checks</th><th class="used">Used meanwhile</th>`;
  return html`${holds.length > 0 && html`<div class="marks">${shortTables(html`<h2>Marks and pauses</h2>`, headings, 6, holds.map(rowOf))}</div>`}`;
}
