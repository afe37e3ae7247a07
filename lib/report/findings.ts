import { averageRestText, counted, restText, zoneInSentence, zoneList } from '@/lib/format/words';
import type { Gap } from '@/lib/rules/gaps';
import type { ZoneSummary } from '@/lib/rules/summary';
import type { Wear } from '@/lib/rules/wears';
import { type Zone, ZONES } from '@/lib/rules/zones';

import { html, type Html, userText } from './html';
import type { Report } from './report';

// These caps keep page one to one page. The tables hold the rest.
const MOST_OVERUSED = 3;
const MOST_GAPS = 2;
const MOST_UNUSED_NAMED = 5;

const OVERUSED_FROM = 2;

const REGION_NAMES: Record<Zone['region'], string> = {
  abdomen: 'abdomen',
  arm: 'arms',
  thigh: 'thighs',
  buttock: 'buttocks',
  lowerBack: 'lower back',
  chest: 'chest',
};

function overused({ summary }: Report): Html[] {
  return summary.zones
    .filter(({ unrested }) => unrested >= OVERUSED_FROM)
    .sort((a, b) => b.unrested - a.unrested || b.wears.length - a.wears.length)
    .slice(0, MOST_OVERUSED)
    .map(
      ({ zone, wears, unrested, averageRest }) =>
        html`<b>${zone.label}</b> is overused: ${unrested} of ${wears.length} not rested, avg. rest ${averageRestText(averageRest)}.`,
    );
}

function unrested({ summary: { zones, score } }: Report): Html[] {
  const total = score.placements - score.rested;
  if (total === 0) return [];
  const countIn = (region: string): number =>
    zones.reduce((count, usage) => count + (usage.zone.region === region ? usage.unrested : 0), 0);
  const most = Object.entries(REGION_NAMES).find(([region]) => countIn(region) > total / 2);
  const where = most
    ? `${countIn(most[0]) < total ? `, ${countIn(most[0])} of them` : ','} on the ${most[1]}`
    : '';
  return [
    html`<b>${counted(total, 'placement')}</b> went into a zone that had not finished resting${where}.`,
  ];
}

function idle({ summary }: Report): Html[] {
  const zonesWhere = (test: (usage: ZoneSummary) => boolean): Zone[] =>
    summary.zones.filter(test).map(({ zone }) => zone);
  const unused = zonesWhere(({ off, wears }) => !off && wears.length === 0);
  const off = zonesWhere((usage) => usage.off);
  const unusedText =
    unused.length > MOST_UNUSED_NAMED ? `${unused.length} zones, marked 0 on the figures` : zoneList(unused);
  return [
    ...(unused.length > 0 && summary.wears.length > 0 ? [html`<b>Not used:</b> ${unusedText}.`] : []),
    ...(off.length > 0 ? [html`<b>Turned off:</b> ${zoneList(off)}.`] : []),
  ];
}

function gaps(report: Report): Html[] {
  const describe = ({ device, cause, start, end }: Gap, index: number): Html =>
    html`${index > 0 ? '; ' : ''}${cause === 'nothingOn' ? 'no' : 'one'} ${userText(device.name)} ${cause === 'nothingOn' ? 'logged' : 'on'} for ${restText(end - start)} from ${report.dayOf(start)}`;
  const { length } = report.gaps;
  if (length === 0) return [];
  const more = length > MOST_GAPS ? `; and ${length - MOST_GAPS} more` : '';
  return [
    html`<b>${length === 1 ? 'Gap' : 'Gaps'} in the log:</b> ${report.gaps.slice(0, MOST_GAPS).map(describe)}${more}.`,
  ];
}

/** Plain facts, each given only when true. None is a diagnosis or advice. */
export function findings(report: Report): Html[] {
  if (report.summary.wears.length === 0) {
    return [html`No placement was logged in this range.`, ...idle(report), ...gaps(report)];
  }
  return [overused, unrested, idle, gaps].flatMap((find) => find(report));
}

export interface NoteDigest {
  zones: string;
  latest: Wear[];
}

const MOST_NOTES = 3;
const MOST_NOTED_ZONES = 6;

export function noteDigest({ summary, options }: Report): NoteDigest | undefined {
  const noted = options.notes ? summary.wears.filter(({ placement }) => placement.note.trim() !== '') : [];
  if (noted.length === 0) return undefined;
  const counts = ZONES.map((zone) => ({
    zone,
    count: noted.filter(({ placement }) => placement.zoneId === zone.id).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
  const zones =
    counts.length > MOST_NOTED_ZONES
      ? zoneList(counts.map(({ zone }) => zone))
      : counts.map(({ zone, count }) => `${zoneInSentence(zone)} (${count})`).join(', ');
  return { zones, latest: noted.slice(-MOST_NOTES).reverse() };
}
