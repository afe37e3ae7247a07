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
.figures { flex: 1 0 180px; max-height: 500px; display: flex; justify-content: center; margin-top: 8px; }
figure { position: relative; width: 38%; text-align: center; font-weight: 700; }
figure svg { position: absolute; left: 0; top: 16px; width: 100%; height: calc(100% - 16px); }
.plan > p { margin-top: 3px; }
.plan > .caption { margin-bottom: 6px; text-align: center; }
.held svg { width: 1em; height: 1em; vertical-align: -.15em; }
.many { font-size: 9.5px; }
table { table-layout: fixed; margin: 8px 0 6px; }
th { padding-bottom: 3px; font-size: 10px; }
td { height: 30px; padding-right: 6px; line-height: 1.15; border-bottom: 1px solid ${LIGHT.landmark}; }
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
