import { letterBadge } from '@/lib/drawing/letters';
import { createTimeline } from '@/lib/drawing/timeline';
import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import type { DeviceUse } from '@/lib/rules/stats/deviceUse';
import { hasFacts, wasWorn, zonesByUse, type ZoneSummary } from '@/lib/rules/stats/zoneSummary';
import { LIGHT } from '@/lib/theme';
import { averageRestText, printedWear, spotsMadeADifference, zoneRowName } from '@/lib/wording/scoreText';
import { NO_VALUE, percent, spreadText, wearText } from '@/lib/wording/words';

import { html, type Html, userText } from './html';
import type { Report } from './report';
import { svg } from './svg';

/** Drawn, because iOS can drop CSS backgrounds. */
export function letterTag(letter: string): Html {
  return html`<span class="letter">${svg(letterBadge(letter, LIGHT))}</span>`;
}

export function deviceTable({ devices, findings: { isPast } }: Report): Html {
  function row(use: DeviceUse): Html {
    const { device, placements, medianWear, plans, early, long, withProblem, unrested, on } = use;
    const median = medianWear === null ? NO_VALUE : wearText(printedWear(medianWear, plans[0].wearDays));
    return html`<tr><td class="device">${userText(device.name)}</td><td>${placements}</td>
<td>${median} of ${spreadText(plans.map(({ wearDays }) => wearDays))}</td><td>${spreadText(plans.map(({ restDays }) => restDays))} d</td>
<td>${early}</td><td>${long}</td><td>${withProblem}</td><td>${unrested}</td>
<td>${on ? ZONE_BY_ID[on.zoneId].label : 'Not on'}</td></tr>`;
  }
  if (devices.length === 0) return html``;
  return html`<table class="figures-right devices"><thead><tr><th>Device</th><th>Count</th><th>Median wear</th>
<th>Planned rest</th><th>Early</th><th>Long</th><th>Problem</th><th>Not rested</th><th>On ${isPast ? 'at the end' : 'now'}</th></tr></thead><tbody>${devices.map(row)}</tbody></table>`;
}

/** Zones that are off and unused have no row. */
export function zoneRows({ summary }: Report): ZoneSummary[] {
  return zonesByUse(summary).filter((usage) => usage.standing === 'on' || hasFacts(usage));
}

export function zoneTable({ summary, findings, locale, dayOf }: Report, rows: ZoneSummary[]): Html {
  const timeline = createTimeline(summary.range, locale.calendar, findings.asOf);
  function row(usage: ZoneSummary): Html {
    const { placements, withProblem, share, lastUsed } = usage;
    const letter = findings.zones.find((finding) => finding.usage === usage)?.letter;
    return html`<tr class="${wasWorn(usage) ? '' : 'unused'}"><td>${zoneRowName(usage)} ${letter && letterTag(letter)}</td>
<td><b>${placements}</b></td><td>${percent(share)}</td>
<td>${withProblem > 0 && html`<b>${withProblem}</b>`}</td><td>${averageRestText(usage)}</td><td>${lastUsed === null ? NO_VALUE : dayOf(lastUsed)}</td>
<td class="strip">${svg(timeline.strip(usage))}</td></tr>`;
  }
  return html`<table class="figures-right zones"><thead><tr><th>Zone</th><th>Count</th><th>Share</th>
<th>Problem</th><th>${spotsMadeADifference(summary) ? 'Zone rest' : 'Avg. rest'}</th><th>Last used</th><th class="strip">${svg(timeline.axis)}</th></tr></thead>
<tbody>${rows.map(row)}</tbody></table>`;
}
