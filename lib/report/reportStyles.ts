import { LIGHT } from '@/lib/theme';

import { type Html, html } from './html';
import { type PageSetup, runningHead } from './page';
import { contentSize } from './paper';
import { cssText, type MarginSource } from './styles';
import { PICTURE_WIDTH } from './room';

/**
 * WebKit has no running head and repeats no `thead`, so no table is split and each begins with the head. The end of
 * whatever comes before covers that line, which therefore shows only at the top of a page. The cover is a border, since
 * iOS can drop backgrounds.
 */
function runningHeadRule(head: string): Html {
  return html`@media print {
  .table { padding-top: 0; break-inside: avoid; page-break-inside: avoid; }
  .table::before, .whole::before { content: "${cssText(head)}"; display: block; height: 14px; padding-left: 2px; font-size: 8px; white-space: nowrap; color: ${LIGHT.inkQuiet}; }
  .top::after, .table::after, .whole::after { content: ""; display: block; clear: both; position: relative; z-index: 1; border-top: 14px solid #fff; }
  .top, .table, .whole { margin-bottom: -13px; }
}`;
}

/**
 * The figures and the score float, so that many findings run on below them at the page's full width. The overview is
 * almost a page high at the least: the lists then start on page two, or straight after its tables if those run on. Its parts
 * are positioned so that the PDF holds their text in reading order.
 */
export function reportStyles(setup: PageSetup, margins: MarginSource): Html {
  return html`.overview { min-height: ${contentSize(setup.options.paper).height - 12}px; }
.overview > *, .list { position: relative; }
.question { margin-top: .4em; }
.top { display: flow-root; margin-top: .6em; }
.picture { float: left; width: ${PICTURE_WIDTH}em; margin-right: 14px; }
.figures { display: flex; justify-content: space-between; }
figure { width: 49%; }
figcaption { text-align: center; font-weight: 700; }
figure svg, .strip svg { display: block; width: 100%; height: auto; }
.legend { display: flex; justify-content: center; align-items: flex-start; margin-top: .3em; font-size: 9px; line-height: 1.1; white-space: nowrap; }
.legend span { flex: none; min-width: 26px; padding: 0 2px; text-align: center; }
.legend span:first-child { margin-left: 3px; }
.legend svg { display: block; margin: 0 auto 1px; }
.key { flex: none; font-size: 9px; text-align: center; }
.key span { margin-left: 5px; white-space: nowrap; }
.key svg { width: auto; height: 13px; vertical-align: -3px; }
.scoring { font-size: max(9.5px, .9em); margin-top: .3em; padding-top: .4em; border-top: 1px solid ${LIGHT.divider}; }
.standing { display: flex; justify-content: space-between; align-items: center; }
.score { font-size: 26px; line-height: 1.1; font-weight: 700; }
.before { display: inline-block; margin-left: .6em; color: ${LIGHT.inkQuiet}; }
.standing svg { flex: none; margin-bottom: 2px; }
.scoring h2 span { float: right; font-size: 8.5px; font-weight: 400; letter-spacing: 0; text-transform: none; }
li { display: flex; align-items: flex-start; margin-top: .4em; }
.bullet { flex: none; width: 1.8em; padding-right: .5em; text-align: center; }
.said { flex: 1; }
.letter svg { width: 1.25em; height: 1.25em; vertical-align: top; }
.untold { margin-top: .25em; }
.calm { margin-top: .3em; font-size: 1.2em; font-weight: 700; }
.summary { margin-top: .9em; }
.summary p { overflow: hidden; margin-top: .4em; padding-left: 5.2em; text-indent: -5.2em; }
.label { display: inline-block; min-width: 4.92em; padding-right: .3em; text-indent: 0; }
.visit { overflow: hidden; font-size: min(1em, 11px); margin-top: .9em; padding: 6px 8px 14px; border: 1px solid ${LIGHT.outline}; border-radius: 6px; }
.check { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 2px 6px; padding-top: .4em; }
.check + .check { margin-top: 1px; padding-top: 2px; border-top: 1px solid ${LIGHT.divider}; }
.tick { display: inline-block; width: 10px; height: 10px; margin: 0 3px -1px 2px; border: 1px solid ${LIGHT.ink}; }
.pen { display: flex; flex-wrap: wrap; gap: .6em .8em; padding-top: .7em; }
.table { padding-top: .7em; }
.zones { font-size: max(9.5px, .88em); }
.zones tbody { break-inside: auto; page-break-inside: auto; }
thead { break-after: avoid; page-break-after: avoid; }
.zones th, .zones td { padding: 1px 0 1px 6px; text-align: right; white-space: nowrap; }
.zones td { border-bottom: 1px solid ${LIGHT.divider}; }
.zones th:first-child, .zones td:first-child { padding-left: 0; text-align: left; }
.zones .strip { width: 26em; padding: 0 0 0 8px; }
.unused { color: ${LIGHT.inkQuiet}; }
.below { display: flex; justify-content: space-between; align-items: baseline; font-size: 9.5px; }
.below, footer { break-inside: avoid; page-break-inside: avoid; }
.overview footer { font-size: 8.5px; }

.list { font-size: 9.5px; }
.list h2 { padding-top: 14px; font-size: 14px; letter-spacing: 0; text-transform: none; color: inherit; }
.whole table { table-layout: fixed; }
.whole th { padding: 9px 4px 2px 0; }
.whole td { padding: 2px 4px 2px 0; vertical-align: top; border-top: 1px solid ${LIGHT.divider}; }
.time { width: 16.8%; }
.worn { width: 6.4%; }
.kind { width: 10%; }
.zone { width: 15.6%; }
.spot { width: 9.2%; }
.rest { width: 9.6%; }
.day { width: 11%; }
.what { width: 7%; }
.course { width: 27%; }
.used { width: 12%; }
.lines, .note { white-space: pre-wrap; }
.whole .note { padding: 0 4px 3px 14px; border: 0; font-style: italic; }
${margins === 'printer' && runningHeadRule(runningHead(setup))}`;
}
