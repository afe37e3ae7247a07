import { createTimeline, TIMELINE_KEY } from '@/lib/drawing/timeline';
import { averageRestText, NO_VALUE, percent, wearText } from '@/lib/format/words';
import { zonesByUse, type ZoneSummary } from '@/lib/rules/summary';
import { ZONE_BY_ID } from '@/lib/rules/zones';

import { html, type Html, userText } from './html';
import type { DeviceUse, Report } from './report';
import { svg } from './svg';

export function deviceTable({ devices }: Report): Html {
  const row = ({ device, placements, medianWear, unrested, onNow }: DeviceUse): Html =>
    html`<tr><td class="device">${userText(device.name)}</td><td>${placements}</td>
<td>${medianWear === null ? NO_VALUE : wearText(medianWear)}</td><td>${device.wearDays} d</td><td>${device.restDays} d</td>
<td>${unrested}</td><td>${onNow ? ZONE_BY_ID[onNow.zoneId].label : device.archived ? 'Archived' : 'Not on'}</td></tr>`;
  return html`<table class="figures-right devices"><thead><tr><th>Device</th><th>Placements</th><th>Median wear</th>
<th>Planned wear</th><th>Planned rest</th><th>Not rested</th><th>On now</th></tr></thead><tbody>${devices.map(row)}</tbody></table>`;
}

export function zoneTable({ summary, locale, now, dayOf }: Report): Html {
  const timeline = createTimeline(summary.range, locale.calendar, now);
  function row({ zone, off, wears, share, averageRest, lastUsed }: ZoneSummary): Html {
    const sensors = wears.filter(({ device }) => device.kind === 'sensor').length;
    return html`<tr class="${wears.length === 0 ? 'unused' : ''}"><td>${zone.label}${off ? ' (off)' : ''}</td>
<td><b>${wears.length}</b></td><td>${wears.length - sensors}</td><td>${sensors}</td><td>${percent(share)}</td>
<td>${averageRestText(averageRest)}</td><td>${lastUsed === null ? NO_VALUE : dayOf(lastUsed)}</td>
<td class="strip">${svg(timeline.strip(wears))}</td></tr>`;
  }
  return html`<table class="figures-right zones"><thead><tr><th>Zone</th><th>Count</th><th>Sets</th><th>Sensors</th><th>Share</th>
<th>Avg. rest</th><th>Last used</th><th class="strip">${svg(timeline.axis)}</th></tr></thead>
<tbody>${zonesByUse(summary).map(row)}</tbody></table>
<p class="key"><span>${svg(TIMELINE_KEY.set)} Infusion set</span><span>${svg(TIMELINE_KEY.sensor)} Sensor</span>
<span>${svg(TIMELINE_KEY.unrested)} Not rested: the zone had not finished its rest</span></p>`;
}
