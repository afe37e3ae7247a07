import { unescape } from 'html-escaper';

import { reportHtml } from '@/lib/report/document';
import { reportOptionsFrom } from '@/lib/report/options';
import { reportOn } from '@/lib/report/report';
import { summarize } from '@/lib/rules/stats/summary';
import { daysEndingOn } from '@/lib/rules/time/calendar';
import { DAY } from '@/lib/rules/time/instants';

import { locale, newYork, NOW, TODAY } from './logs';

export function reportOf(log, { range = daysEndingOn(TODAY, 90), now = NOW, ...options } = {}) {
  const all = { ...reportOptionsFrom(log.prefs, null, now), ...options };
  return reportOn(summarize(log, range, newYork, now), all, locale, now);
}

export const pageOf = (log, options) => reportHtml(reportOf(log, options), 'stylesheet');

export const textOf = (markup) =>
  unescape(markup.replace(/<style>[^]*<\/style>|<[^>]+>/g, ''))
    .replace(/([ \n\u00a0]|&nbsp;)+/g, ' ')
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
  zones: (page) => rowsOf(partOf(page, 'zones', 'table')),
  marks: (page) => rowsOf(partOf(page, 'marks', 'div></div')),
  placements: (page) => rowsOf(partOf(page, 'placements', 'section')),
};

/** With the line that stands after them or in their place. */
export const findingsIn = (page) =>
  [...page.matchAll(/<li>[^]*?<\/li>|<p class="(calm|untold)">[^<]*/g)].map(([item]) =>
    textOf(item.replace('<div', ' <div')),
  );

export const findingsFor = (...args) => findingsIn(pageOf(...args));

/** The Summary's lines, by their labels. */
export const summaryIn = (page) =>
  Object.fromEntries(
    [...page.matchAll(/<b class="label">([^]*?)<\/b>([^]*?)<\/p>/g)].map(([, label, said]) => [
      textOf(label),
      textOf(said),
    ]),
  );

export const summaryFor = (...args) => summaryIn(pageOf(...args));

export const visitRowsIn = (page) =>
  [...page.matchAll(/<span class="lump">([^]*?)<\/span> <span>/g)].map(([, place]) => textOf(place));

/** Where each mark of one layer starts on a zone's timeline, which runs from 4 to 242. */
export function timelineOf(page, zoneLabel, layer) {
  const row = page.match(new RegExp(`<td>${zoneLabel} [^]*?</tr>`))[0];
  const path = row.match(new RegExp(`<path d="([^"]*)"[^>]*data-name="${layer}"`))?.[1] ?? '';
  return [...path.matchAll(/M([\d.]+)/g)].map(([, x]) => x / 10);
}

export const NOVEMBER = { from: TODAY - 66, to: TODAY - 37 };

const rounded = (value, digits) => Number(value.toFixed(digits));

/** In the form of the cases' expected results. */
export function statisticsOf({ score, bestPossible, zones, devices }) {
  const [early, long, troubled] = ['early', 'long', 'troubled'].map((key) =>
    devices.flatMap((use) => use[key]),
  );
  const used = zones
    .filter((usage) => usage.wears.length > 0)
    .map(({ zone, wears: own, heatStep, averageRest }) => [
      zone.id,
      { count: own.length, step: heatStep, averageRestDays: averageRest && rounded(averageRest / DAY, 3) },
    ]);
  return {
    placements: score.placements,
    rested: score.rested,
    enabledZones: score.enabledZones.size,
    evenness: rounded(score.evenness, 6),
    score: score.value,
    bestPossibleScore: bestPossible,
    early: early.length,
    long: long.length,
    withProblem: troubled.length,
    zones: Object.fromEntries(used),
  };
}
