import { marksByPlacement } from '@/lib/rules/entry/tiedMarks';
import { ZONES } from '@/lib/rules/logbook/zones';
import type { OnHeldSkin } from '@/lib/rules/skin/holds';
import type { Wear } from '@/lib/rules/stats/wears';
import { DAY } from '@/lib/rules/time/instants';
import { clockText, dayText, rangeText } from '@/lib/wording/dates';
import { markNoun } from '@/lib/wording/skinText';
import { problemsText, restText, spotWords, wearText } from '@/lib/wording/words';
import { wornText } from '@/lib/wording/wornText';

import { html, type Html, userText } from './html';
import type { Report } from './report';
import { type Row, shortTables } from './shortTables';

export const NEVER_CLOSED = 'earlier one never closed';

const HELD_REMARKS: Record<OnHeldSkin, string> = {
  yes: 'On marked or paused skin. ',
  maybe: 'May be on marked skin. ',
  no: '',
};
const LETTERS_PER_REMARK_LINE = 20;

/** By zone, and then by spot or '' for none. */
const PLACE_CELLS = Object.fromEntries(
  ZONES.map(({ id, label, spots }) => [
    id,
    Object.fromEntries(
      [{ id: '' }, ...spots].map((spot) => [spot.id, html`<td>${label}</td><td>${spotWords(spot.id)}</td>`]),
    ),
  ]),
);

function restBeforeText({ restBefore, restFrom }: Wear): string {
  if (restFrom === 'neverClosed') return NEVER_CLOSED;
  if (restBefore === null) return 'first use';
  return restFrom === 'estimate' ? `about ${restText(restBefore)}` : restText(restBefore);
}

/** Every placement that was on in the range, oldest first. */
export function placementList({ summary, options, locale: { calendar, hour12 } }: Report): Html {
  const { carriedOver, wears, bounds, asOf } = summary;
  if (carriedOver.length + wears.length === 0) return html``;
  const marksLeft = marksByPlacement(summary.marks);
  const deviceNames = new Map(summary.deviceTypes.map((device) => [device, userText(device.name)]));

  function momentText(instant: number, isEstimate: boolean): string {
    const wallTime = calendar.wallTime(instant);
    const text = dayText(Math.floor(wallTime / DAY)) + ', ' + clockText(wallTime, hour12);
    return isEstimate ? `about ${text}` : text;
  }

  function remarksOn({ placement: { id, problems }, onHeldSkin, start, end, coveredUntil }: Wear): string {
    const left = marksLeft.get(id);
    let remarks = start < bounds[0] ? 'Before the range: not counted. ' : '';
    remarks += HELD_REMARKS[onHeldSkin];
    if (problems.length > 0) remarks += `${problemsText(problems)}. `;
    if (left) remarks += `Found: ${left.map(({ kind }) => markNoun(kind)).join(', ')}. `;
    if (coveredUntil < (end ?? asOf)) remarks += 'May hide changes that were not logged.';
    return remarks;
  }

  function row(wear: Wear): Row {
    const { placement, start, end } = wear;
    const { startEstimated, endEstimated, spot } = placement;
    const removed = end === null ? 'still on' : momentText(end, endEstimated);
    const worn =
      end === null ? wearText(Math.max(asOf - start, 0)) : wornText(end - start, placement.wearDays);
    const rest = restBeforeText(wear);
    const remarks = remarksOn(wear);
    return {
      cells: html`<tr><td>${momentText(start, startEstimated)}</td><td>${removed}</td><td>${startEstimated || endEstimated ? `about ${worn}` : worn}</td><td>${deviceNames.get(wear.device)}</td>${PLACE_CELLS[placement.zoneId][spot ?? '']}<td>${wear.rested ? rest : html`<b>${rest} ▼</b>`}</td><td>${remarks !== '' && html`<b>${remarks}</b>`}</td></tr>`,
      note: options.notes ? placement.note : '',
      lines: Math.ceil(remarks.length / LETTERS_PER_REMARK_LINE) || 1,
    };
  }

  const all = carriedOver.concat(wears);
  const headings = html`<th class="time">Placed</th><th class="time">Removed</th><th class="worn">Worn</th><th class="kind">Device</th><th class="zone">Zone</th><th class="spot">Spot</th><th class="rest">Rest before</th><th>Remarks</th>`;
  const title = html`<h2>Every placement, ${rangeText(summary.range)}</h2>
<p>Times are in ${calendar.timeZone.replaceAll('_', ' ')}.${all.some(({ placement }) => placement.spot !== null) && " Rest is the spot's, where there is one."}${all.some(({ rested }) => !rested) && ' ▼ The skin had not finished its rest.'}</p>`;
  return html`<div class="placements">${shortTables(title, headings, 8, all.map(row))}</div>`;
}
