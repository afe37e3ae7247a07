import type { Paper } from '@/lib/rules/logbook';
import { color } from '@/lib/theme';

import { html, type Html } from './html';
import { PAGE_MARGIN, PAPER_SIZES } from './paper';

/** iOS takes its margins from the print call, and might add those of `@page` to them. */
export type MarginSource = 'stylesheet' | 'printer';

/** With the zoom at which Chromium, at 1.33 CSS pixels to the point, prints as large as WebKit does at 1.25. */
function pageRule(paper: Paper): Html {
  return html`@page { size: ${PAPER_SIZES[paper].name}; margin: ${PAGE_MARGIN}pt;
  @top-center { content: ""; }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 9px sans-serif; color: ${color.inkQuiet}; } }
@media print { body { zoom: 1.066; } }`;
}

/** Widths are shares and no height is fixed, so that one layout serves both papers and both engines. */
export function styles(paper: Paper, margins: MarginSource): Html {
  return html`<style>
${margins === 'stylesheet' && pageRule(paper)}
* { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
body { font: 11px/1.28 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${color.ink}; background: #fff; }
h1 { font-size: 21px; line-height: 1.15; }
h2 { font-size: .9em; letter-spacing: .03em; text-transform: uppercase; color: ${color.inkQuiet}; }
bdi, .note { overflow-wrap: anywhere; word-break: break-word; }
ul { padding-left: 1.2em; }
table { width: 100%; border-collapse: collapse; }
th { text-align: left; white-space: nowrap; border-bottom: 1px solid ${color.outline}; }
tr, tbody, .whole { break-inside: avoid; page-break-inside: avoid; }

header { display: flex; justify-content: space-between; align-items: flex-end; padding-bottom: 5px; border-bottom: 2px solid ${color.brand}; }
.name { font-size: 1.2em; }
.when { flex: none; padding-left: 16px; text-align: right; font-size: 1.1em; }
.top { display: flex; margin-top: .8em; }
.heatmaps { flex: none; width: 42%; }
.figures { display: flex; justify-content: space-between; }
figure { width: 48.5%; }
figcaption { text-align: center; font-weight: 700; }
figure svg, .trend svg, .strip svg { display: block; width: 100%; height: auto; }
.legend { display: flex; justify-content: center; align-items: flex-start; margin-top: .4em; font-size: .9em; line-height: 1.1; white-space: nowrap; }
.legend span { flex: none; min-width: 28px; padding: 0 2px; text-align: center; }
.legend span:first-child { margin-left: 4px; }
.legend svg { display: block; margin: 0 auto 1px; }
.reading { flex: 1; min-width: 0; padding-left: 16px; }
.scoring { display: flex; justify-content: space-between; margin-bottom: .3em; }
.score { font-size: 50px; line-height: 1.1; font-weight: 700; }
.trend { flex: none; width: 47%; }
.trend svg { margin-top: 3px; }
.facts { margin-top: .8em; }
.reading li { margin-top: .3em; }
.notes { margin-top: .6em; }
.notes li { list-style: none; white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
.figures-right { margin-top: .9em; }
.figures-right th, .figures-right td { padding: 1px 0 1px 7px; text-align: right; white-space: nowrap; }
.figures-right td { border-bottom: 1px solid ${color.divider}; }
.figures-right th:first-child, .figures-right td:first-child { padding-left: 0; text-align: left; }
.figures-right .device { width: 28%; max-width: 0; overflow: hidden; text-overflow: ellipsis; }
.figures-right .strip { width: 37%; padding: 1px 0 1px 8px; }
.unused { color: ${color.inkQuiet}; }
.key { text-align: right; font-size: .92em; }
.key span { margin-left: 12px; }
.key svg { vertical-align: -1px; }
footer { margin-top: .5em; font-size: .88em; color: ${color.inkQuiet}; }
.dense { font-size: 10px; line-height: 1.24; }
.dense .figures-right .strip { padding-top: 0; padding-bottom: 0; }

.list { break-before: page; page-break-before: always; font-size: 10px; }
.list h2 { font-size: 14px; letter-spacing: 0; text-transform: none; color: inherit; }
.list table { table-layout: fixed; }
.list th { padding: 9px 4px 2px 0; }
.list td { padding: 2px 4px 2px 0; vertical-align: top; }
.list tbody { border-bottom: 1px solid ${color.divider}; }
.time { width: 18%; }
.worn { width: 6.5%; }
.kind { width: 11%; }
.zone { width: 16%; }
.rest { width: 10.5%; }
.note { white-space: pre-wrap; font-style: italic; }
.list .long { padding: 0 4px 3px 14px; }
</style>`;
}
