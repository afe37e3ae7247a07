import type { Paper } from '@/lib/rules/logbook/records';
import { LIGHT } from '@/lib/theme';

import { type Html, html } from './html';
import { contentSize } from './paper';

/**
 * The figures and the score float, so that many findings run on below them at the page's full width. The overview is
 * almost a page high at the least: the lists then start on page two, or straight after its tables if those run on. Its parts
 * are positioned so that the PDF holds their text in reading order.
 */
export function reportStyles(paper: Paper): Html {
  return html`.overview { min-height: ${contentSize(paper).height - 12}px; font-size: 10.5px; }
.overview > *, .list { position: relative; }
.question { margin-top: .4em; }
.top { overflow: hidden; margin-top: .6em; }
.picture { float: left; width: 41%; margin-right: 12px; }
.figures { display: flex; justify-content: center; }
figure { width: 47%; }
figcaption { text-align: center; font-weight: 700; }
figure svg, .strip svg, .close-up svg { display: block; width: 100%; height: auto; }
.legend { display: flex; justify-content: center; align-items: flex-start; margin-top: .3em; font-size: 9px; line-height: 1.1; white-space: nowrap; }
.legend span { flex: none; min-width: 26px; padding: 0 2px; text-align: center; }
.legend span:first-child { margin-left: 3px; }
.legend svg { display: block; margin: 0 auto 1px; }
.key { flex: none; font-size: 9px; text-align: center; white-space: nowrap; }
.key span { margin-left: 8px; }
.key svg { vertical-align: -2px; }
.scoring { margin-top: .3em; padding-top: .4em; border-top: 1px solid ${LIGHT.divider}; }
.standing { display: flex; justify-content: space-between; align-items: center; }
.score { font-size: 26px; line-height: 1.1; font-weight: 700; }
.before { display: inline-block; color: ${LIGHT.inkQuiet}; }
.standing svg { flex: none; margin-bottom: 2px; }
.scoring h2 span { float: right; font-size: 8.5px; font-weight: 400; letter-spacing: 0; text-transform: none; }
li { display: flex; align-items: flex-start; margin-top: .35em; font-size: 11px; }
.bullet { flex: none; width: 1.8em; padding-right: .5em; text-align: center; }
.said { flex: 1; }
.letter svg { width: 1.25em; height: 1.25em; vertical-align: top; }
.close-up { flex: none; width: 70px; margin-left: 6px; overflow: hidden; border: 1px solid ${LIGHT.divider}; border-radius: 6px; }
.visit { overflow: hidden; margin-top: .7em; padding: 5px 8px; border: 1px solid ${LIGHT.outline}; border-radius: 6px; }
.checks { display: grid; grid-template-columns: repeat(auto-fill, minmax(290px, 1fr)); column-gap: 16px; }
.check { display: flex; justify-content: space-between; align-items: center; min-height: 18px; font-size: 9.5px; line-height: 1; }
.check span + span { flex: none; }
.tick { display: inline-block; width: 9px; height: 9px; margin: 0 2px -1px 3px; border: 1px solid ${LIGHT.ink}; }
.pen { padding: 4px 0 14px; }
.figures-right { margin-top: .6em; font-size: 10px; }
.figures-right tbody { break-inside: auto; page-break-inside: auto; }
thead { break-after: avoid; page-break-after: avoid; }
.figures-right th, .figures-right td { padding: 1px 0 1px 6px; text-align: right; white-space: nowrap; }
.figures-right td { border-bottom: 1px solid ${LIGHT.divider}; }
.figures-right th:first-child, .figures-right td:first-child { padding-left: 0; text-align: left; }
.figures-right .device { width: 24%; white-space: normal; }
.figures-right .strip { width: 41%; padding: 0 0 0 8px; }
.unused { color: ${LIGHT.inkQuiet}; }
.below { display: flex; justify-content: space-between; align-items: baseline; font-size: 9.5px; }
.below, footer { break-inside: avoid; page-break-inside: avoid; }
.overview footer { font-size: 8.5px; }

.list { font-size: 9.5px; }
.list h2 { padding-top: 14px; font-size: 14px; letter-spacing: 0; text-transform: none; color: inherit; }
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
.day { width: 11%; }
.what { width: 7%; }
.course { width: 27%; }
.used { width: 12%; }
.lines, .note { white-space: pre-wrap; }
.whole .note { padding: 0 4px 3px 14px; font-style: italic; }`;
}
