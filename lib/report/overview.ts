import { heatLegend, heatmapDrawing } from '@/lib/drawing/heatmap';
import { trendDrawing } from '@/lib/drawing/trendLine';
import { dayText, rangeText } from '@/lib/format/dates';
import { describeScore, SCORE_TITLE } from '@/lib/format/scoreText';
import { counted, VIEW_NAMES } from '@/lib/format/words';
import { daysIn } from '@/lib/rules/calendar';
import type { BodyView } from '@/lib/rules/logbook';
import { MONTH_WINDOW, scoredPoints } from '@/lib/rules/summary';
import type { Wear } from '@/lib/rules/wears';
import { ZONE_BY_ID } from '@/lib/rules/zones';
import { color } from '@/lib/theme';

import { findings, noteDigest } from './findings';
import { html, type Html, userText } from './html';
import { type Report, REPORT_TITLE } from './report';
import { svg } from './svg';
import { deviceTable, zoneTable } from './tables';

const SHORT_NOTE = 80;

function heading({ summary: { range, wears }, options, locale, now }: Report): Html {
  return html`<header>
<div><h1>${REPORT_TITLE}</h1><p class="name">${userText(options.name)}</p></div>
<div class="when"><p><b>${rangeText(range)}</b> (${counted(daysIn(range), 'day')})</p>
<p>${counted(wears.length, 'placement')} · made ${dayText(locale.calendar.dayOf(now))}</p></div>
</header>`;
}

function heatmaps({ summary }: Report): Html {
  const figure = (view: BodyView): Html =>
    html`<figure><figcaption>${VIEW_NAMES[view]}</figcaption>${svg(heatmapDrawing(summary, view, 'clinical'))}</figure>`;
  // Drawn, because iOS can drop CSS backgrounds.
  const swatch = (fill: string): Html =>
    svg({
      width: 24,
      height: 9,
      labels: [],
      paths: [{ d: 'M.5 .5h23v8h-23z', fill, stroke: color.inkQuiet, strokeWidth: 0.6 }],
    });
  const steps = heatLegend(summary.highestCount).map(
    ({ fill, counts }) => html`<span>${swatch(fill)}${counts}</span>`,
  );
  return html`<div class="heatmaps"><div class="figures">${figure('front')}${figure('back')}</div>
<div class="legend">Placements ${steps}</div></div>`;
}

function score({ summary }: Report): Html {
  const { value, previous, breakdown } = describeScore(summary);
  const trend = summary.trend(MONTH_WINDOW);
  return html`<div class="scoring">
<div><h2>${SCORE_TITLE}</h2><p><span class="score">${value}</span> of 100</p><p>${previous}</p></div>
${scoredPoints(trend) >= 2 && html`<div class="trend"><h2>Trend of the ${MONTH_WINDOW}-day score</h2>${svg(trendDrawing(trend, 172, 84, 9.5))}</div>`}
</div>
${breakdown.map((line) => html`<p>${line}</p>`)}`;
}

function worthALook(facts: Html[]): Html {
  return html`${facts.length > 0 && html`<h2 class="facts">Worth a look</h2><ul>${facts.map((fact) => html`<li>${fact}</li>`)}</ul>`}`;
}

function notes(report: Report): Html {
  const digest = noteDigest(report);
  const line = ({ placement, start }: Wear): Html => {
    const letters = [...placement.note.trim().replace(/\s*[\r\n]\s*/g, ' / ')];
    const short =
      letters.length > SHORT_NOTE ? `${letters.slice(0, SHORT_NOTE).join('')}…` : letters.join('');
    return html`<li>${report.dayOf(start)}, ${ZONE_BY_ID[placement.zoneId].label}: <i>${userText(short)}</i></li>`;
  };
  return html`${digest && html`<div class="notes"><p><b>Zones with notes:</b> ${digest.zones}. Latest:</p><ul>${digest.latest.map(line)}</ul></div>`}`;
}

/** Page one, which stands alone. */
export function overview(report: Report): Html {
  const listed = report.summary.wears.length > 0 ? ' Every placement is listed on the next pages.' : '';
  const facts = findings(report);
  // Smaller type keeps a full page to one page.
  const dense = report.devices.length > 2 || facts.length > 5 || report.options.name.length > 30;
  return html`<section class="overview ${dense ? 'dense' : ''}">
${heading(report)}
<div class="top">${heatmaps(report)}<div class="reading">${score(report)}${worthALook(facts)}</div></div>
${notes(report)}${deviceTable(report)}${zoneTable(report)}
<footer>Score = 60% placements into rested zones + 40% evenness of use. The log is self-reported, and the score is not a clinical measure. Left and right are the wearer's own.${listed}</footer>
</section>`;
}
