import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import type { OnHeldSkin } from '@/lib/rules/skin/holds';
import type { Wear } from '@/lib/rules/stats/wears';
import { DAY } from '@/lib/rules/time/instants';
import { clockText, dayText, rangeText } from '@/lib/wording/dates';
import { markNoun } from '@/lib/wording/markText';
import { judgedWearText } from '@/lib/wording/scoreText';
import { problemsText, restText, spotWords, wearText } from '@/lib/wording/words';

import { html, type Html, userText } from './html';
import { wearerLine } from './page';
import type { Report } from './report';
import { type Row, shortTables } from './shortTables';

export const NEVER_CLOSED = 'earlier one never closed';

const HELD_REMARKS: Record<OnHeldSkin, string> = {
  yes: 'On marked or paused skin',
  maybe: 'May be on marked skin',
  no: '',
};
const LETTERS_PER_REMARK_LINE = 20;

/** Most cells recur: one placement's removal is the next one's start, and there are few zones and devices. */
function cellsOf<Key>(content: (key: Key) => Html | string): (key: Key) => Html {
  const cells = new Map<Key, Html>();
  return (key) => {
    let cell = cells.get(key);
    if (!cell) cells.set(key, (cell = html`<td>${content(key)}</td>`));
    return cell;
  };
}

function restBeforeText({ restBefore, restFrom }: Wear): string {
  if (restFrom === 'neverClosed') return NEVER_CLOSED;
  if (restBefore === null) return 'first use';
  return restFrom === 'estimate' ? `about ${restText(restBefore)}` : restText(restBefore);
}

export function placementList(report: Report): Html {
  const { summary, options, locale, findings } = report;
  const { calendar, hour12 } = locale;
  if (summary.wears.length === 0) return html``;

  function timeText(instant: number): string {
    const wallTime = calendar.wallTime(instant);
    return `${dayText(Math.floor(wallTime / DAY))}, ${clockText(wallTime, hour12)}`;
  }
  const timeCell = cellsOf(timeText);
  const textCell = cellsOf((text: string) => text);
  const strongCell = cellsOf((text: string) => html`<b>${text}</b>`);
  const deviceCell = cellsOf(userText);
  const spotCell = cellsOf((spot: string | null) => (spot ? spotWords(spot) : ''));

  const marksLeft = new Map<unknown, string[]>();
  for (const { placementId, kind } of summary.marks)
    marksLeft.set(placementId, [...(marksLeft.get(placementId) ?? []), markNoun(kind)]);

  function row(wear: Wear): Row {
    const { placement, device, start, end, rested, onHeldSkin } = wear;
    const { startEstimated, endEstimated, problems } = placement;
    const worn =
      end === null
        ? wearText(Math.max(findings.asOf - start, 0))
        : judgedWearText(end - start, placement.wearDays);
    const left = marksLeft.get(placement.id);
    const remarks = [
      HELD_REMARKS[onHeldSkin],
      problems.length > 0 && problemsText(problems),
      left && `Left: ${left.join(', ')}`,
    ]
      .filter(Boolean)
      .join('. ');
    const cells = [
      startEstimated ? textCell(`about ${timeText(start)}`) : timeCell(start),
      end === null ? textCell('still on') : endEstimated ? textCell(`about ${timeText(end)}`) : timeCell(end),
      textCell(startEstimated || endEstimated ? `about ${worn}` : worn),
      deviceCell(device.name),
      textCell(ZONE_BY_ID[placement.zoneId].label),
      spotCell(placement.spot),
      rested ? textCell(restBeforeText(wear)) : strongCell(`${restBeforeText(wear)} ▼`),
      strongCell(remarks),
    ];
    return {
      cells,
      note: options.notes ? placement.note : '',
      lines: Math.ceil(remarks.length / LETTERS_PER_REMARK_LINE) || 1,
    };
  }

  const headings = html`<th class="time">Placed</th><th class="time">Removed</th><th class="worn">Worn</th><th class="kind">Device</th><th class="zone">Zone</th><th class="spot">Spot</th><th class="rest">Rest before</th><th>Problems, marks</th>`;
  const title = html`<h2>Every placement, ${rangeText(summary.range)}</h2>
<p>${(options.name || options.reference) && html`${wearerLine(options)} · `}Times are in ${calendar.timeZone.replaceAll('_', ' ')}. Rest is the spot's, where there is one. ▼ It had not finished its rest.</p>`;
  return html`<div class="placements">${shortTables(title, headings, 8, summary.wears.map(row))}</div>`;
}
