import { html, type Html } from '@/lib/report/html';
import { contentSize } from '@/lib/report/paper';
import type { Paper } from '@/lib/rules/logbook/records';
import { LIGHT } from '@/lib/theme';

/** For print engines that differ a little in how much a page holds. */
const SPARE_ROOM = 24;

/** The figures take the height that the words and rows leave, so nothing has to be measured. */
export function planStyles(paper: Paper): Html {
  return html`body { font-size: 12px; }
.plan { display: flex; flex-direction: column; min-height: ${contentSize(paper).height - SPARE_ROOM}px; }
.top { flex: 1 0 auto; display: flex; min-height: 170px; max-height: 500px; margin: 10px 0 6px; }
figure { position: relative; flex: none; width: 33%; text-align: center; font-weight: 700; }
figure svg { position: absolute; left: 0; top: 16px; width: 100%; height: calc(100% - 16px); }
aside { flex: 1; min-width: 0; padding-left: 16px; }
aside p { color: ${LIGHT.inkQuiet}; }
.facts { margin-bottom: 3px; font-size: 9.5px; }
.facts svg { width: 1em; height: 1em; vertical-align: -.15em; }
aside .facts { margin-bottom: 12px; font-size: inherit; }
aside span { display: block; margin-top: 3px; }
.instruction { margin-top: 3px; font-size: 13px; }
table { table-layout: fixed; margin: 8px 0 6px; }
th { padding-bottom: 3px; font-size: 10px; }
td { height: 30px; padding-right: 6px; line-height: 1.15; border-bottom: 1px solid ${LIGHT.landmark}; }
.tight td { height: 26px; }
td svg { display: block; width: 22px; height: 22px; }
small { display: block; font-size: 10px; }
.number { width: 4.5%; }
.due { width: 12%; }
.device { width: 17%; }
.done { width: 27%; }
.tick { display: block; width: 13px; height: 13px; border: 1px solid; }
.plan footer { margin-top: auto; }
.later { break-before: page; page-break-before: always; }`;
}
