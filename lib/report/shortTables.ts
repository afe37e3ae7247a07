import { sumOf } from '@/lib/rules/sumOf';
import { linesOf } from '@/lib/wording/words';

import { html, type Html } from './html';

export interface Row {
  /** In their `tr`. */
  cells: Html;
  /** It stands under its row, across the page. */
  note: string;
  /** About how many lines the cells take. */
  lines: number;
}

// iOS does not repeat `thead` and can split a row, so a list is many short tables that each stay whole.
const LINES_PER_TABLE = 15;

const MOST_NOTE_LINES = 4;
const LETTERS_PER_LINE = 70;

/** Many short lines are run together, so that no note outgrows a page and is parted from its row. */
function noteLines(note: string): string[] {
  const lines = linesOf(note);
  return lines.length > MOST_NOTE_LINES ? [lines.join(' / ')] : lines;
}

/** `title` stays with the first table, so that it never stands alone at the foot of a page. */
export function shortTables(title: Html, headings: Html, columns: number, rows: Row[]): Html {
  const tables: Html[][] = [];
  let used = Infinity;
  rows.forEach(({ cells, note, lines }) => {
    let body = cells;
    let height = lines;
    if (note.trim() !== '') {
      const shown = noteLines(note);
      body = html`${cells}<tr><td class="note" dir="auto" colspan="${columns}">${shown.join('\n')}</td></tr>`;
      height += sumOf(shown, (line) => Math.ceil(line.length / LETTERS_PER_LINE));
    }
    if (used + height > LINES_PER_TABLE) {
      tables.push([]);
      used = 0;
    }
    used += height;
    tables[tables.length - 1].push(body);
  });
  return html`${tables.map((bodies, index) => html`<div class="whole">${index === 0 && title}<table><thead><tr>${headings}</tr></thead>${bodies}</table></div>`)}`;
}
