import type { Paper } from '@/lib/rules/logbook/records';
import { LIGHT } from '@/lib/theme';

import { html, type Html } from './html';
import { FIGURES_SHARE, LINE_HEIGHT } from './pageFit';
import { PAGE_MARGIN, PAPER_SIZES, SCREEN_PAGE, screenPageHeight, contentSize } from './paper';

/** iOS takes its margins from the print call, and might add those of `@page` to them. */
export type MarginSource = 'stylesheet' | 'printer';

/** With the zoom at which Chromium, at 1.33 CSS pixels to the point, prints as large as WebKit does at 1.25. */
function pageRule(paper: Paper): Html {
  return html`@page { size: ${PAPER_SIZES[paper].name}; margin: ${PAGE_MARGIN}pt;
  @top-center { content: ""; }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 9px sans-serif; color: ${LIGHT.inkQuiet}; } }
@media print { body { zoom: 1.066; } }`;
}

/** A preview is as wide as the printed page, and lays out only the tables that are in sight. */
function screenRule(paper: Paper): Html {
  const margin = (SCREEN_PAGE.width - contentSize(paper).width) / 2;
  return html`@media screen {
  section { width: ${SCREEN_PAGE.width}px; padding: ${SCREEN_PAGE.margin}px ${margin}px; }
  .overview { min-height: ${screenPageHeight(paper)}px; }
  .list { border-top: 8px solid ${LIGHT.divider}; }
  .whole { content-visibility: auto; contain-intrinsic-size: auto 280px; }
}`;
}

/** Widths are shares and no height is fixed, so that one layout serves both papers and both engines. */
export function styles(paper: Paper, margins: MarginSource): Html {
  return html`<style>
${margins === 'stylesheet' && pageRule(paper)}
* { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
body { font: 10px/${LINE_HEIGHT} -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${LIGHT.ink}; background: #fff; }
h1 { font-size: 20px; line-height: 1.2; }
h2 { font-size: .92em; letter-spacing: .03em; text-transform: uppercase; color: ${LIGHT.inkQuiet}; }
bdi, .note { overflow-wrap: anywhere; word-break: break-word; }
table { width: 100%; border-collapse: collapse; font-size: inherit; }
th { text-align: left; white-space: nowrap; border-bottom: 1px solid ${LIGHT.outline}; }
tr, tbody, .whole { break-inside: avoid; page-break-inside: avoid; }

header { display: flex; justify-content: space-between; align-items: flex-end; padding-bottom: 5px; border-bottom: 2px solid ${LIGHT.brand}; }
.name { font-size: 1.2em; }
.when { flex: none; padding-left: 16px; text-align: right; font-size: 1.1em; }
.question { margin-top: .5em; }
.top { display: flex; margin-top: .7em; }
.heatmaps { flex: none; width: ${FIGURES_SHARE * 100}%; }
.figures { display: flex; justify-content: space-between; }
figure { width: 49%; }
figcaption { text-align: center; font-weight: 700; }
figure svg, .trend svg, .strip svg { display: block; width: 100%; height: auto; }
.legend { display: flex; justify-content: center; align-items: flex-start; margin-top: .4em; font-size: 9px; line-height: 1.1; white-space: nowrap; }
.legend span { flex: none; min-width: 26px; padding: 0 2px; text-align: center; }
.legend span:first-child { margin-left: 3px; }
.legend svg { display: block; margin: 0 auto 1px; }
.reading { flex: 1; min-width: 0; display: flex; flex-direction: column; padding-left: 14px; }
.reading ul { flex: 1 0 auto; }
.reading li { display: flex; margin-top: .3em; }
.bullet { flex: none; width: 1.9em; padding-right: .6em; text-align: center; }
.letter svg { width: 1.2em; height: 1.2em; vertical-align: top; }
.scoring { display: flex; justify-content: space-between; margin-top: .5em; padding-top: .4em; border-top: 1px solid ${LIGHT.divider}; }
.score { font-size: 28px; line-height: 1.15; font-weight: 700; }
.trend { flex: none; width: 170px; }
.trend h2 { text-align: right; }
.figures-right { margin-top: .6em; }
.figures-right th, .figures-right td { padding: 1px 0 1px 6px; text-align: right; white-space: nowrap; }
.figures-right td { border-bottom: 1px solid ${LIGHT.divider}; }
.figures-right th:first-child, .figures-right td:first-child { padding-left: 0; text-align: left; }
.figures-right .device { width: 26%; max-width: 0; overflow: hidden; text-overflow: ellipsis; }
.figures-right .strip { width: 35%; padding: 0 0 0 8px; }
.unused { color: ${LIGHT.inkQuiet}; }
.below { display: flex; justify-content: space-between; font-size: .92em; white-space: nowrap; }
.key span { margin-left: 10px; }
.key svg { vertical-align: -1px; }
.footnotes { margin-top: .2em; }
footer { margin-top: .3em; font-size: .88em; color: ${LIGHT.inkQuiet}; }

.list { break-before: page; page-break-before: always; font-size: 9.5px; }
.list h2 { font-size: 14px; letter-spacing: 0; text-transform: none; color: inherit; break-after: avoid; }
.overflow, .marks { margin-bottom: 14px; }
.placements > p { break-after: avoid; }
.whole table { table-layout: fixed; }
.whole th { padding: 9px 4px 2px 0; }
.whole td { padding: 2px 4px 2px 0; vertical-align: top; }
.whole tbody { border-bottom: 1px solid ${LIGHT.divider}; }
.time { width: 16.8%; }
.worn { width: 6.4%; }
.kind { width: 10%; }
.zone { width: 15.6%; }
.spot { width: 9.2%; }
.rest { width: 9.6%; }
.whole .note { padding: 0 4px 3px 14px; white-space: pre-wrap; font-style: italic; }
${screenRule(paper)}
</style>`;
}
