import { clockText, dayText, rangeText } from '@/lib/format/dates';
import { restText, wearText } from '@/lib/format/words';
import { DAY } from '@/lib/rules/time';
import type { Wear } from '@/lib/rules/wears';
import { ZONE_BY_ID } from '@/lib/rules/zones';

import { html, type Html, userText } from './html';
import type { Report } from './report';

// iOS does not repeat `thead` and can split a row, so the list is many short tables that each stay whole.
const LINES_PER_TABLE = 15;

// A longer note gets the page's full width under its row, and not the narrow last column.
const COLUMN_NOTE_LENGTH = 48;
const LETTERS_PER_COLUMN_LINE = 24;
const LETTERS_PER_FULL_LINE = 60;

function linesOf(note: string): number {
  const perLine = note.length > COLUMN_NOTE_LENGTH ? LETTERS_PER_FULL_LINE : LETTERS_PER_COLUMN_LINE;
  const lines = note.split('\n').reduce((total, line) => total + Math.ceil((line.length || 1) / perLine), 0);
  return note.length > COLUMN_NOTE_LENGTH ? lines + 1 : lines;
}

/** Most cells recur: one placement's removal is the next one's start, and there are few zones and devices. */
function cellsOf<Key>(content: (key: Key) => Html | string): (key: Key) => Html {
  const cells = new Map<Key, Html>();
  return (key) => {
    if (!cells.has(key)) cells.set(key, html`<td>${content(key)}</td>`);
    return cells.get(key)!;
  };
}

function restCell({ restBefore, rested }: Wear): Html {
  if (restBefore === null) return html`<td>first use</td>`;
  return rested ? html`<td>${restText(restBefore)}</td>` : html`<td><b>${restText(restBefore)} ▼</b></td>`;
}

export function placementList({ summary, options, locale: { calendar, hour12 }, now }: Report): Html {
  if (summary.wears.length === 0) return html``;

  const timeCell = cellsOf((instant: number | null) => {
    if (instant === null) return 'still on';
    const wallTime = calendar.wallTime(instant);
    return `${dayText(Math.floor(wallTime / DAY))}, ${clockText(wallTime, hour12)}`;
  });
  const textCell = cellsOf((text: string) => text);
  const deviceCell = cellsOf(userText);
  const noteCell = cellsOf((note: string) => html`<div class="note" dir="auto">${note}</div>`);

  function row(wear: Wear, note: string): Html {
    const { placement, device, start, end } = wear;
    const below = note.length > COLUMN_NOTE_LENGTH;
    const cells = [
      timeCell(start),
      timeCell(end),
      textCell(wearText(Math.max((end ?? now) - start, 0))),
      deviceCell(device.name),
      textCell(ZONE_BY_ID[placement.zoneId].label),
      restCell(wear),
    ];
    if (options.notes) cells.push(noteCell(below ? '' : note));
    const noteRow = below && html`<tr><td class="note long" dir="auto" colspan="7">${note}</td></tr>`;
    return html`<tbody><tr>${cells}</tr>${noteRow}</tbody>`;
  }

  const tables: Html[][] = [];
  let lines = Infinity;
  for (const wear of summary.wears) {
    const note = options.notes ? wear.placement.note : '';
    const rowLines = note === '' ? 1 : linesOf(note);
    if (lines + rowLines > LINES_PER_TABLE) {
      tables.push([]);
      lines = 0;
    }
    tables[tables.length - 1].push(row(wear, note));
    lines += rowLines;
  }

  const head = html`<thead><tr><th class="time">Placed</th><th class="time">Removed</th><th class="worn">Worn</th><th class="kind">Device</th><th class="zone">Zone</th><th class="rest">Rest before</th>${options.notes && html`<th>Note</th>`}</tr></thead>`;
  return html`<section class="list"><h2>Every placement, ${rangeText(summary.range)}</h2>
<p>${options.name && html`${userText(options.name)} · `}Times are in ${calendar.timeZone.replaceAll('_', ' ')}. ▼ The zone had not finished its rest.</p>
${tables.map((rows) => html`<div class="whole"><table>${head}${rows}</table></div>`)}</section>`;
}
