import { countedCloseUp, liesOnSpots } from '@/lib/drawing/countedCloseUp';
import type { KeyEntry } from '@/lib/drawing/drawing';
import { heatKey, heatLegend, heatmapDrawing } from '@/lib/drawing/heatmap';
import { TIMELINE_KEY } from '@/lib/drawing/timeline';
import { trendDrawing } from '@/lib/drawing/trendLine';
import type { BodyView } from '@/lib/rules/logbook/zones';
import { reportTrend } from '@/lib/rules/stats/trend';
import { daysIn } from '@/lib/rules/time/calendar';
import { LIGHT } from '@/lib/theme';
import { dayText, rangeText } from '@/lib/wording/dates';
import { FINDINGS_TITLE, type FindingText } from '@/lib/wording/findingsText';
import { describeScore, SCORE_TITLE } from '@/lib/wording/scoreText';
import { counted, VIEW_NAMES } from '@/lib/wording/words';

import { reportFileName } from './fileNames';
import { footerText, zoneFootnotes } from './footnotes';
import { html, type Html, plain, userText } from './html';
import { pageHeader, type PageSetup } from './page';
import { type Report, REPORT_TITLE } from './report';
import { svg } from './svg';
import { deviceTable, letterTag, zoneRows, zoneTable } from './tables';
import { visitBox } from './visitBox';

export function setupOf({ summary: { range }, options }: Report): PageSetup {
  return { title: REPORT_TITLE, fileName: reportFileName(range, 'pdf'), options, dates: rangeText(range) };
}

function heading(report: Report): Html {
  const { summary, options, locale, now, beginning } = report;
  const made = `${counted(summary.wears.length, 'placement')} · made ${dayText(locale.calendar.dayOf(now))}`;
  return html`${pageHeader(setupOf(report), made, `(${counted(daysIn(summary.range), 'day')})`)}
${(options.question || beginning) && html`<p class="question">${beginning && html`The ${beginning}. `}${options.question && html`<b>For this visit:</b> ${userText(options.question)}`}</p>`}`;
}

const keyOf = (entries: KeyEntry[]): Html =>
  html`<p class="key">${entries.map(({ name, drawing }) => html`<span>${svg(drawing)} ${name}</span>`)}</p>`;

const inRuns = (runs: string[]): Html[] =>
  runs.map((run, index) => (index % 2 ? html`<b>${run}</b>` : plain(run)));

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
<div class="legend">Placements ${steps}</div>${keyOf(heatKey(summary, LIGHT))}`;
}

function findingList({ findings, findingTexts }: Report): Html {
  function item({ letter, runs }: FindingText): Html {
    const zone = findings.zones.find((lettered) => lettered.letter === letter);
    const closeUp =
      zone && liesOnSpots(zone) && html`<span class="close-up">${svg(countedCloseUp(zone, LIGHT))}</span>`;
    return html`<li><span class="bullet">${letter ? letterTag(letter) : '•'}</span><span class="said">${inRuns(runs)}</span>${closeUp}</li>`;
  }
  return html`<h2>${FINDINGS_TITLE}</h2><ul>${findingTexts.map(item)}</ul>`;
}

function score({ summary, dayOf }: Report): Html {
  const { value, previous, breakdown, heldSkin } = describeScore(summary, dayOf);
  const trend = reportTrend(summary);
  return html`<div class="scoring"><h2>${SCORE_TITLE}${trend && html`<span>${trend.windowDays}-day trend</span>`}</h2>
<div class="standing"><p><span class="${summary.score.value === null ? '' : 'score'}">${value}</span> of 100 <span class="before">${previous}</span></p>
${trend && svg(trendDrawing(trend, { width: 140, height: 42, textSize: 8 }, LIGHT))}</div>
<p>${breakdown.join(' ')} ${inRuns(heldSkin)}</p></div>`;
}

/** Page one, which stands alone. Its tables run on to the next page if they must. */
export function overview(report: Report): Html {
  const zones = zoneRows(report);
  return html`<section class="overview">
${heading(report)}
<div class="top"><div class="picture">${heatmaps(report)}${score(report)}</div>${findingList(report)}${visitBox(report)}</div>
${deviceTable(report)}${zoneTable(report, zones)}
<div class="below"><p class="footnotes">${zoneFootnotes(report, zones)}</p>${keyOf(TIMELINE_KEY)}</div>
<footer>${footerText(report)}</footer>
</section>`;
}
