import { marksByPlacement } from '@/lib/rules/entry/tiedMarks';
import { ZONES } from '@/lib/rules/logbook/zones';
import type { OnHeldSkin } from '@/lib/rules/skin/holds';
import type { Wear } from '@/lib/rules/stats/wears';
import { DAY } from '@/lib/rules/time/instants';
import { clockText, dayText, rangeText } from '@/lib/wording/dates';
import { printedWear } from '@/lib/wording/scoreText';
import { markNoun } from '@/lib/wording/skinText';
import { problemsText, restText, spotWords, wearText } from '@/lib/wording/words';

import { html, type Html, plain, userText } from './html';
import { wearerLine } from './page';
import { remembering } from './remembering';
import type { Report } from './report';
import { type Row, shortTables } from './shortTables';

export const NEVER_CLOSED = 'earlier one never closed';

const HELD_REMARKS: Record<OnHeldSkin, string> = {
  yes: 'On marked or paused skin',
  maybe: 'May be on marked skin',
  no: '',
};
const LETTERS_PER_REMARK_LINE = 20;

const NOTHING = html``;

const about = (estimate: Html): Html => html`about ${estimate}`;

function restBeforeText({ restBefore, restFrom }: Wear): string {
  if (restFrom === 'neverClosed') return NEVER_CLOSED;
  if (restBefore === null) return 'first use';
  return restFrom === 'estimate' ? `about ${restText(restBefore)}` : restText(restBefore);
}

export function placementList(report: Report): Html {
  const { summary, options, locale, findings } = report;
  const { calendar, hour12 } = locale;
  if (summary.wears.length === 0) return html``;

  const timeCell = remembering((instant: number) => {
    const wallTime = calendar.wallTime(instant);
    return plain(`${dayText(Math.floor(wallTime / DAY))}, ${clockText(wallTime, hour12)}`);
  });
  const wearCell = remembering((length: number) => plain(wearText(length)));
  const restedCell = remembering(plain);
  const unrestedCell = remembering((rest: string) => html`<b>${rest} ▼</b>`);
  const deviceCell = remembering(userText);
  const placeCells = Object.fromEntries(
    ZONES.map(({ id, label }) => [
      id,
      remembering((spot: string | null) => html`<td>${label}</td><td>${spotWords(spot ?? '')}</td>`),
    ]),
  );

  const marksLeft = marksByPlacement(summary.marks);

  function remarksOn({ placement: { id, problems }, onHeldSkin }: Wear): string {
    const left = marksLeft.get(id);
    if (!left && problems.length === 0) return HELD_REMARKS[onHeldSkin];
    const remarks = [
      HELD_REMARKS[onHeldSkin],
      problemsText(problems),
      left && `Left: ${left.map(({ kind }) => markNoun(kind)).join(', ')}`,
    ];
    return remarks.filter(Boolean).join('. ');
  }

  function row(wear: Wear): Row {
    const { placement, start, end } = wear;
    const { startEstimated, endEstimated } = placement;
    const worn = wearCell(
      end === null ? Math.max(findings.asOf - start, 0) : printedWear(end - start, placement.wearDays),
    );
    const placed = startEstimated ? about(timeCell(start)) : timeCell(start);
    const removed = end === null ? 'still on' : endEstimated ? about(timeCell(end)) : timeCell(end);
    const remarks = remarksOn(wear);
    return {
      cells: html`<td>${placed}</td><td>${removed}</td><td>${startEstimated || endEstimated ? about(worn) : worn}</td><td>${deviceCell(wear.device.name)}</td>${placeCells[placement.zoneId](placement.spot)}<td>${(wear.rested ? restedCell : unrestedCell)(restBeforeText(wear))}</td><td>${remarks === '' ? NOTHING : html`<b>${remarks}</b>`}</td>`,
      note: options.notes ? placement.note : '',
      lines: Math.ceil(remarks.length / LETTERS_PER_REMARK_LINE) || 1,
    };
  }

  const headings = html`<th class="time">Placed</th><th class="time">Removed</th><th class="worn">Worn</th><th class="kind">Device</th><th class="zone">Zone</th><th class="spot">Spot</th><th class="rest">Rest before</th><th>Problems, marks</th>`;
  const title = html`<h2>Every placement, ${rangeText(summary.range)}</h2>
<p>${(options.name || options.reference) && html`${wearerLine(options)} · `}Times are in ${calendar.timeZone.replaceAll('_', ' ')}. Rest is the spot's, where there is one. ▼ It had not finished its rest.</p>`;
  return html`<div class="placements">${shortTables(title, headings, 8, summary.wears.map(row))}</div>`;
}
