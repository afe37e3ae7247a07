import { unescape } from 'html-escaper';

import { reportHtml } from '@/lib/report/document';
import { reportOptionsFrom } from '@/lib/report/options';
import { buildReport } from '@/lib/report/report';
import { summarize } from '@/lib/rules/stats/summary';
import { daysEndingOn } from '@/lib/rules/time/calendar';

import { locale, newYork, NOW, TODAY } from './logs';

export function reportOf(log, { range = daysEndingOn(TODAY, 90), ...options } = {}) {
  const all = { ...reportOptionsFrom(log.prefs, null, NOW), ...options };
  return buildReport(log, summarize(log, range, newYork), all, locale, NOW);
}

export const pageOf = (log, options) => reportHtml(reportOf(log, options), 'stylesheet');

export const textOf = (markup) =>
  unescape(markup.replace(/<style>[^]*<\/style>|<[^>]+>/g, ''))
    .replace(/[ \n\u00a0]+/g, ' ')
    .trim();

/** The markup from an element of a class up to a closing tag. */
export const partOf = (page, className, end) =>
  page.match(new RegExp(`<\\w+ class="[^"]*\\b${className}"[^]*?</${end}>`))?.[0] ?? '';

/** Each row as its cells, joined by bars. A row of headings is given once, and a timeline is left out. */
function rowsOf(markup) {
  const rows = [
    ...markup.replace(/<t[hd] class="strip">[^]*?<\/t[hd]>/g, '').matchAll(/<tr[^]*?<\/tr>/g),
  ].map(([row]) => [...row.matchAll(/<t[hd][ >][^]*?<\/t[hd]>/g)].map(([cell]) => textOf(cell)).join('|'));
  return rows.filter((row, index) => index === 0 || row !== rows[0]);
}

export const TABLES = {
  devices: (page) => rowsOf(partOf(page, 'devices', 'table')),
  zones: (page) => rowsOf(partOf(page, 'zones', 'table')),
  marks: (page) => rowsOf(partOf(page, 'marks', 'div></div')),
  placements: (page) => rowsOf(partOf(page, 'placements', 'section')),
};

export const findingsIn = (page) =>
  [...page.matchAll(/<li>[^]*?<\/li>/g)].map(([item]) => textOf(item.replace('</span><span>', ' ')));

/** Where each mark of one layer starts on a zone's timeline, which runs from 4 to 242. */
export function timelineOf(page, zoneLabel, layer) {
  const row = page.match(new RegExp(`<td>${zoneLabel} [^]*?</tr>`))[0];
  const path = row.match(new RegExp(`<path d="([^"]*)"[^>]*data-name="${layer}"`))?.[1] ?? '';
  return [...path.matchAll(/M([\d.]+)/g)].map(([, x]) => Number(x));
}
