import { heatKey, heatLegend, heatmapDrawing } from '@/lib/drawing/heatmap';
import { trendDrawing } from '@/lib/drawing/trendLine';
import type { BodyView } from '@/lib/rules/logbook/zones';
import { reportTrend } from '@/lib/rules/stats/trend';
import { daysIn } from '@/lib/rules/time/calendar';
import { LIGHT } from '@/lib/theme';
import { dayText, rangeText } from '@/lib/wording/dates';
import { describeScore, SCORE_TITLE } from '@/lib/wording/scoreText';
import { describeSummary, SUMMARY_TITLE } from '@/lib/wording/summaryText';
import { counted, VIEW_NAMES } from '@/lib/wording/words';

import { reportFileName } from './fileNames';
import { findingList } from './findingList';
import { footerText } from './footnotes';
import { html, type Html, userText } from './html';
import { pageHeader, type PageSetup } from './page';
import { keyOf, prose } from './parts';
import { type Report, REPORT_TITLE } from './report';
import { fittedFindings, roomForFindings, typeSizeFor } from './room';
import { svg } from './svg';
import { lumpRows, visitBox } from './visitBox';
import { zoneTable } from './zoneTable';

export function setupOf({ summary: { range }, options }: Report): PageSetup {
  return { title: REPORT_TITLE, fileName: reportFileName(range, 'pdf'), options, dates: rangeText(range) };
}

function heading(report: Report): Html {
  const { summary, options, locale, now } = report;
  const setup = {
    ...setupOf(report),
    options: { ...options, name: options.name || `Name: ${'_'.repeat(30)}` },
  };
  return html`${pageHeader(setup, `Self-reported · made ${dayText(locale.calendar.dayOf(now))}`, `(${counted(daysIn(summary.range), 'day')})`)}
${options.question && html`<p class="question"><b>Question for this visit:</b> ${userText(options.question)}</p>`}`;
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
      paths: [{ d: 'M1 1h20v7h-20z', fill, stroke: LIGHT.inkQuiet, strokeWidth: 0.6 }],
    });
  const steps = heatLegend(summary.highestCount, LIGHT).map(
    ({ fill, counts }) => html`<span>${swatch(fill)}${counts}</span>`,
  );
  return html`<div class="figures">${figure('front')}${figure('back')}</div>
<div class="legend">Placements ${steps}</div>${keyOf(heatKey(heatmap, LIGHT))}`;
}

function score({ summary }: Report): Html {
  const { value, previous, breakdown } = describeScore(summary);
  const trend = reportTrend(summary);
  return html`<div class="scoring"><h2>${SCORE_TITLE}${trend && html`<span>${trend.windowDays}-day trend</span>`}</h2>
<div class="standing"><p><span class="${summary.score.value === null ? '' : 'score'}">${value}</span> of 100 <span class="before">${previous}</span></p>
${trend && svg(trendDrawing(trend, { width: 140, height: 42, textSize: 8 }, LIGHT))}</div>
<p>${prose(breakdown)}</p></div>`;
}

/** Page one, which stands alone. Its table of zones goes on overleaf if it must. */
export function overview(report: Report): Html {
  const { summary, options, findingTexts, closing, dayOf } = report;
  const lines = describeSummary(summary, dayOf, options.notes);
  const lumps = lumpRows(report);
  const summed = lines.map(({ said }) => said);
  const findings = fittedFindings(findingTexts, roomForFindings(summed, lumps.length));
  const paragraphs = [...findings.flatMap(({ facts }) => facts.map(({ said }) => said)), ...summed];
  return html`<section style="font-size: ${typeSizeFor(report, paragraphs, lumps.length)}px" class="overview">
${heading(report)}
<div class="top"><div class="picture">${heatmaps(report)}${score(report)}</div>${findingList(findings, closing)}
<div class="summary"><h2>${SUMMARY_TITLE}</h2>${lines.map(({ label, said }) => html`<p><b class="label">${userText(label)}</b> ${prose(said)}</p>`)}</div>
${visitBox(lumps)}</div>
<div class="table">${zoneTable(report)}<footer>${footerText(summary)}</footer></div>
</section>`;
}
