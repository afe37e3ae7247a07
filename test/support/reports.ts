import { unescape } from 'html-escaper';

import { reportHtml } from '@/lib/report/document';
import { reportOptionsFrom } from '@/lib/report/options';
import { buildReport } from '@/lib/report/report';
import { summarize } from '@/lib/rules/stats/summary';
import { tally } from '@/lib/rules/stats/wears';
import { daysEndingOn } from '@/lib/rules/time/calendar';
import { DAY } from '@/lib/rules/time/instants';

import { locale, newYork, NOW, TODAY } from './logs';

export function reportOf(log, { range = daysEndingOn(TODAY, 90), now = NOW, ...options } = {}) {
  const all = { ...reportOptionsFrom(log.prefs, null, now), ...options };
  return buildReport(log, summarize(log, range, newYork, now), all, locale, now);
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
  [...page.matchAll(/<li>([^]*?)<span class="said">([^]*?)<\/span>/g)].map(([, bullet, said]) =>
    textOf(`${bullet} ${said}`),
  );

export const findingsFor = (...args) => findingsIn(pageOf(...args));

export const visitRowsIn = (page) =>
  [...page.matchAll(/<span class="lump">([^]*?)<\/span><span>/g)].map(([, place]) => textOf(place));

/** Each spot of a letter's close-up with its count. A marked one has a star. */
export function closeUpIn(page, letter) {
  const item = page.match(/<li>[^]*?<\/li>/g).find((each) => findingsIn(each)[0].startsWith(`${letter} `));
  const drawing = partOf(item, 'close-up', 'svg');
  const counts = [...drawing.matchAll(/<text[^>]*>(\d+)/g)];
  return [...drawing.matchAll(/<path d="([^"]*)"[^>]*data-name="spot-([\w-]+)"/g)].map(
    ([, d, spot], index) => `${spot} ${counts[index][1]}${d.includes('a') ? '' : '*'}`,
  );
}

/** Where each mark of one layer starts on a zone's timeline, which runs from 4 to 242. */
export function timelineOf(page, zoneLabel, layer) {
  const row = page.match(new RegExp(`<td>${zoneLabel} [^]*?</tr>`))[0];
  const path = row.match(new RegExp(`<path d="([^"]*)"[^>]*data-name="${layer}"`))?.[1] ?? '';
  return [...path.matchAll(/M([\d.]+)/g)].map(([, x]) => Number(x));
}

export const NOVEMBER = { from: TODAY - 66, to: TODAY - 37 };

const rounded = (value, digits) => Number(value.toFixed(digits));

/** In the form of the cases' expected results. */
export function statisticsOf({ score, bestPossible, zones, wears }) {
  const { early, long, withProblem } = tally(wears);
  const used = zones
    .filter(({ placements }) => placements > 0)
    .map(({ zone, placements, heatStep, averageRest }) => [
      zone.id,
      { count: placements, step: heatStep, averageRestDays: averageRest && rounded(averageRest / DAY, 3) },
    ]);
  return {
    placements: score.placements,
    rested: score.rested,
    enabledZones: score.enabledZones.size,
    evenness: rounded(score.evenness, 6),
    score: score.value,
    bestPossibleScore: bestPossible,
    early,
    long,
    withProblem,
    zones: Object.fromEntries(used),
  };
}
