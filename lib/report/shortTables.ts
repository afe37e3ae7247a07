import { linesOf } from '@/lib/wording/words';

import { html, type Html } from './html';

export interface Row {
  cells: Html;
  /** It stands under its row, across the page. */
  note: string;
  /** About how many lines the cells take. */
  lines: number;
}

// iOS does not repeat `thead` and can split a row, so a list is many short tables that each stay whole.
const LINES_PER_TABLE = 15;

const BODY_START = html`<tbody><tr>`;
const BODY_END = html`</tr></tbody>`;

const MOST_NOTE_LINES = 4;
const LETTERS_PER_LINE = 70;

/** Many short lines are run together, so that no note outgrows a page and is parted from its row. */
function noteLines(note: string): string[] {
  const lines = linesOf(note);
  return lines.length > MOST_NOTE_LINES ? [lines.join(' / ')] : lines;
}

/** `title` stays with the first table, so that it never stands alone at the foot of a page. */
export function shortTables(title: Html, headings: Html, columns: number, rows: Row[]): Html {
  function noteRow(note: string): { ending: Html; lines: number } | undefined {
    const shown = noteLines(note);
    if (shown.length === 0) return undefined;
    return {
      ending: html`</tr><tr><td class="note" dir="auto" colspan="${columns}">${shown.join('\n')}</td>${BODY_END}`,
      lines: shown.reduce((total, line) => total + Math.ceil(line.length / LETTERS_PER_LINE), 0),
    };
  }

  const tables: Html[][] = [];
  let bodies: Html[] = [];
  let used = Infinity;
  rows.forEach(({ cells, note, lines }) => {
    const below = note === '' ? undefined : noteRow(note);
    const height = below ? lines + below.lines : lines;
    if (used + height > LINES_PER_TABLE) {
      tables.push((bodies = []));
      used = 0;
    }
    used += height;
    bodies.push(BODY_START, cells, below ? below.ending : BODY_END);
  });
  return html`${tables.map((parts, index) => html`<div class="whole">${index === 0 && title}<table><thead><tr>${headings}</tr></thead>${parts}</table></div>`)}`;
}
