import { LIGHT } from '@/lib/theme';

import { html } from './html';
import { FIGURES_SHARE } from './pageFit';

export const REPORT_STYLES = html`.question { margin-top: .5em; }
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
`;
