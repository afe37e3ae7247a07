import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { compareText } from '@/lib/rules/order';
import { dayText } from '@/lib/wording/dates';
import { MARK_NAMES, spotWords } from '@/lib/wording/words';

import { html, type Html } from './html';
import type { Report } from './report';
import { shortTables } from './shortTables';

export function markTable({ summary, options, locale }: Report): Html {
  if (summary.marks.length === 0) return html``;
  const day = (iso: string): string => dayText(locale.calendar.dayOf(Date.parse(iso)));
  const rows = [...summary.marks]
    .sort((a, b) => compareText(a.notedAt, b.notedAt))
    .map(({ notedAt, kind, zoneId, spot, avoidUntil, note }) => ({
      cells: html`<td>${day(notedAt)}</td><td>${MARK_NAMES[kind]}</td><td>${ZONE_BY_ID[zoneId].label}</td><td>${spot === null ? 'whole zone' : spotWords(spot)}</td><td>${avoidUntil === null ? 'not cleared' : day(avoidUntil)}</td>`,
      note: options.notes ? note : '',
      lines: 1,
    }));
  const headings = html`<th>Noted</th><th>Mark</th><th>Zone</th><th>Spot</th><th>Avoided until</th>`;
  return html`<div class="marks"><h2>Skin marks</h2>${shortTables(headings, 5, rows)}</div>`;
}
