import { createTimeline, timelineKey } from '@/lib/drawing/timeline';
import { hasFacts, wasWorn, zonesByUse, type ZoneSummary } from '@/lib/rules/stats/zoneSummary';
import { averageRestText, spotsMadeADifference, zoneRowName } from '@/lib/wording/scoreText';
import { NO_VALUE, percent } from '@/lib/wording/words';

import { zoneFootnotes } from './footnotes';
import { html, type Html } from './html';
import { keyOf, letterTag } from './parts';
import type { Report } from './report';
import { svg } from './svg';

/** A row for each zone that was worn, marked or paused, and one line for the rest. */
export function zoneTable({ summary, heatmap: { findings }, locale, dayOf }: Report): Html {
  const timeline = createTimeline(summary.range, locale.calendar, summary.asOf);
  const zones = zonesByUse(summary).filter(hasFacts);
  const strips = zones.map(timeline.strip);
  function row(usage: ZoneSummary, index: number): Html {
    const { zone, wears, withProblem, share, lastUsed } = usage;
    const letters = findings.flatMap(({ letter, zoneIds }) =>
      letter && zoneIds.includes(zone.id) ? letterTag(letter) : [],
    );
    return html`<tr class="${wasWorn(usage) ? '' : 'unused'}"><td>${zoneRowName(usage)} ${letters}</td>
<td><b>${wears.length}</b></td><td>${percent(share)}</td>
<td>${withProblem > 0 && withProblem}</td><td>${averageRestText(usage)}</td><td>${lastUsed === null ? NO_VALUE : dayOf(lastUsed)}</td>
<td class="strip">${svg(strips[index])}</td></tr>`;
  }
  const table = html`<table class="zones"><thead><tr><th>Zone</th><th>Count</th><th>Share</th>
<th>Problem</th><th>${spotsMadeADifference(summary) ? 'Zone rest' : 'Avg. rest'}</th><th>Last used</th><th class="strip">${svg(timeline.axis)}</th></tr></thead>
<tbody>${zones.map(row)}</tbody></table>`;
  return html`${zones.length > 0 && table}<div class="below"><p class="footnotes">${zoneFootnotes(summary)}</p>${keyOf(timelineKey(strips))}</div>`;
}
