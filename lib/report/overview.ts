import { heatLegend, heatmapDrawing } from '@/lib/drawing/heatmap';
import { markPaths } from '@/lib/drawing/skinMarks';
import { TIMELINE_KEY } from '@/lib/drawing/timeline';
import { trendDrawing } from '@/lib/drawing/trendLine';
import type { BodyView } from '@/lib/rules/logbook/zones';
import { reportTrend } from '@/lib/rules/stats/trend';
import { daysIn } from '@/lib/rules/time/calendar';
import { LIGHT } from '@/lib/theme';
import { dayText, rangeText } from '@/lib/wording/dates';
import type { FindingText } from '@/lib/wording/findingsText';
import { describeScore, SCORE_TITLE, type ScoreText } from '@/lib/wording/scoreText';
import { counted, VIEW_NAMES } from '@/lib/wording/words';

import { reportFileName } from './fileNames';
import { footerText, zoneFootnotes } from './footnotes';
import { html, type Html, userText } from './html';
import { pageHeader, type PageSetup } from './page';
import { fitPageOne } from './pageFit';
import { type Report, REPORT_TITLE } from './report';
import { svg } from './svg';
import { deviceTable, letterTag, zoneRows, zoneTable } from './tables';

export function setupOf({ summary: { range }, options }: Report): PageSetup {
  return { title: REPORT_TITLE, fileName: reportFileName(range, 'pdf'), options, dates: rangeText(range) };
}

function heading(report: Report): Html {
  const { summary, options, locale, now, beginning } = report;
  const made = `${counted(summary.wears.length, 'placement')} · made ${dayText(locale.calendar.dayOf(now))}`;
  return html`${pageHeader(setupOf(report), made, `(${counted(daysIn(summary.range), 'day')})`)}
${(options.question || beginning) && html`<p class="question">${beginning && html`The ${beginning}. `}${options.question && html`<b>For this visit:</b> ${userText(options.question)}`}</p>`}`;
}

function heatmaps({ summary, heatmap }: Report): Html {
  const figure = (view: BodyView): Html =>
    html`<figure><figcaption>${VIEW_NAMES[view]}</figcaption>${svg(heatmapDrawing(heatmap, view, LIGHT))}</figure>`;
  // Drawn, because iOS can drop CSS backgrounds.
  const swatch = (fill: string): Html =>
    svg({
      width: 22,
      height: 9,
      labels: [],
      paths: [{ d: 'M.5 .5h21v8h-21z', fill, stroke: LIGHT.inkQuiet, strokeWidth: 0.6 }],
    });
  const steps = heatLegend(summary.highestCount, LIGHT).map(
    ({ fill, counts }) => html`<span>${swatch(fill)}${counts}</span>`,
  );
  const mark = svg({ width: 10, height: 9, labels: [], paths: markPaths({ x: 5, y: 4.5 }, 4.5, LIGHT) });
  return html`<div class="heatmaps"><div class="figures">${figure('front')}${figure('back')}</div>
<div class="legend">Placements ${steps}${summary.marks.length > 0 && html`<span>${mark}Mark</span>`}</div></div>`;
}

function finding({ letter, runs }: FindingText): Html {
  const text = runs.map((run, index) => (index % 2 ? html`<b>${run}</b>` : html`${run}`));
  return html`<li><span class="bullet">${letter ? letterTag(letter) : '•'}</span><span>${text}</span></li>`;
}

function score({ summary }: Report, { value, previous, breakdown }: ScoreText): Html {
  const trend = reportTrend(summary);
  return html`<div class="scoring">
<div><h2>${SCORE_TITLE}</h2><p><span class="${summary.score.value === null ? '' : 'score'}">${value}</span> of 100</p><p>${previous}</p></div>
${trend && html`<div class="trend"><h2>${trend.windowDays}-day score</h2>${svg(trendDrawing(trend, { width: 170, height: 50, textSize: 8.5 }, LIGHT))}</div>`}
</div>
<p>${breakdown.join(' ')}</p>`;
}

const timelineKey = (): Html =>
  html`<p class="key">${TIMELINE_KEY.map(({ name, drawing }) => html`<span>${svg(drawing)} ${name}</span>`)}</p>`;

/** Page one, which stands alone, and the rows of its tables that did not fit. */
export function overview(report: Report): { pageOne: Html; overflow: Html } {
  const { options, summary, devices, findingTexts, beginning } = report;
  const scoreText = describeScore(summary, report.dayOf);
  const zones = zoneRows(report);
  const footnotes = zoneFootnotes(report, zones);
  const footer = footerText(report);
  const fit = fitPageOne(
    {
      names: `${options.name} · ${options.reference}`,
      findings: findingTexts.map(({ runs }) => runs.join('')),
      score: scoreText.breakdown.join(' '),
      paragraphs: [
        options.question || beginning ? `${beginning} For this visit: ${options.question}` : '',
        footnotes,
        footer,
      ],
      devices: devices.length,
      zones: zones.length,
    },
    options.paper,
  );
  const [moreDevices, moreZones] = [devices.slice(fit.devices), zones.slice(fit.zones)];
  const moved = [
    moreDevices.length > 0 && counted(moreDevices.length, 'more device'),
    moreZones.length > 0 && counted(moreZones.length, 'more zone'),
  ].filter(Boolean);

  return {
    pageOne: html`<section class="overview" style="font-size:${fit.fontSize}px">
${heading(report)}
<div class="top">${heatmaps(report)}<div class="reading"><h2>Worth a look</h2><ul style="font-size:${fit.findingsSize}px">${findingTexts.map(finding)}</ul>${score(report, scoreText)}</div></div>
${deviceTable(devices.slice(0, fit.devices))}${zoneTable(report, zones.slice(0, fit.zones))}
<div class="below"><p>${moved.length > 0 && html`<b>${moved.join(' and ')} on page 2.</b>`}</p>${timelineKey()}</div>
<p class="footnotes">${footnotes}</p><footer>${footer}</footer>
</section>`,
    overflow: html`${moved.length > 0 && html`<div class="overflow"><h2>Continued from page 1</h2>${moreDevices.length > 0 && deviceTable(moreDevices)}${moreZones.length > 0 && zoneTable(report, moreZones)}</div>`}`,
  };
}
