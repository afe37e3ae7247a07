import Papa from 'papaparse';

import { marksByPlacement } from '@/lib/rules/entry/tiedMarks';
import type { SkinMark } from '@/lib/rules/logbook/records';
import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import type { Wear } from '@/lib/rules/stats/wears';
import { DAY, HOUR } from '@/lib/rules/time/instants';
import { clockText, sortableDay } from '@/lib/wording/dates';
import { markPhrase } from '@/lib/wording/skinText';
import { daysRoundedDown, KIND_NAMES, PROBLEM_NAMES, SIDE_NAMES, spotWords } from '@/lib/wording/words';

import { NEVER_CLOSED } from './placementList';
import type { Report } from './report';

const HEADINGS = [
  'Placed',
  'Removed',
  'End estimated',
  'Time zone',
  'Hours worn',
  'Planned wear (days)',
  'Device',
  'Kind',
  'Zone',
  'Side',
  'Spot',
  'Rest before (days)',
  'Rested',
  'Problems',
  'Skin marks',
];

/** These follow the note, so that no column moves in a sheet that reads the file. */
const LAST_HEADINGS = ['Start estimated', 'On marked or paused skin'];

/**
 * Puts `'` before whatever would run as a formula. A program that expects the other separator pays the quotes no
 * heed, so for it a cell also starts after that separator, a tab or a new line inside the text.
 */
function formulaGuard(otherSeparator: string): (text: string) => string {
  const sign = /[=+\-@＝＋－＠]/.source;
  const cellStart = new RegExp(`^(?=\\s*${sign}|[\t\r])|(?<=[${otherSeparator}\t\r\n])(?=[ "]*${sign})`, 'g');
  return (text) => text && text.replace(cellStart, "'");
}

const NEEDS_QUOTES = /^'|[,;\t]/;

const yesOrNo = (value: boolean): string => (value ? 'yes' : 'no');

/** Rounded away from the plan when it is early or long, so that it never reads as within it. */
function hoursWorn(worn: number, length: Wear['length']): string {
  const round = length === 'early' ? Math.floor : length ? Math.ceil : Math.round;
  return (round((10 * worn) / HOUR) / 10).toFixed(1);
}

/** The range's placements as CSV. `marks` are all of the log's, since one can be left after the range has ended. */
export function spreadsheetCsv(
  { summary, options, locale: { calendar, decimalComma } }: Report,
  marks: SkinMark[],
): string {
  const marksLeft = marksByPlacement(marks);

  // Where numbers have a decimal comma, Excel splits a line at its semicolons.
  const [delimiter, otherSeparator] = decimalComma ? ';,' : ',;';
  const guarded = formulaGuard(otherSeparator);
  const timeZone = guarded(calendar.timeZone);

  // Most ends are also the next start.
  const times = new Map<number, string>();
  function localTime(instant: number): string {
    if (!times.has(instant)) {
      const wallTime = calendar.wallTime(instant);
      times.set(instant, `${sortableDay(Math.floor(wallTime / DAY))} ${clockText(wallTime, false)}`);
    }
    return times.get(instant)!;
  }

  const decimal = (number: string): string => (decimalComma ? number.replace('.', ',') : number);

  function row(wear: Wear): string[] {
    const { placement, device, start, end, restBefore, restFrom, rested } = wear;
    const zone = ZONE_BY_ID[placement.zoneId];
    const rest = restBefore === null ? '' : decimal(daysRoundedDown(restBefore));
    return [
      localTime(start),
      end === null ? '' : localTime(end),
      yesOrNo(end !== null && placement.endEstimated),
      timeZone,
      end === null ? '' : decimal(hoursWorn(end - start, wear.length)),
      String(placement.wearDays),
      guarded(device.name),
      KIND_NAMES[device.kind],
      zone.label,
      SIDE_NAMES[zone.side],
      placement.spot ? spotWords(placement.spot) : '',
      restFrom === 'neverClosed' ? NEVER_CLOSED : rest,
      yesOrNo(rested),
      placement.problems.map((problem) => PROBLEM_NAMES[problem]).join('; '),
      marksLeft.get(placement.id)?.map(markPhrase).join('; ') ?? '',
      ...(options.notes ? [guarded(placement.note)] : []),
      yesOrNo(placement.startEstimated),
      wear.onHeldSkin,
    ];
  }

  const headings = [...HEADINGS, ...(options.notes ? ['Note'] : []), ...LAST_HEADINGS];
  const isTyped = headings.map((heading) => heading === 'Device' || heading === 'Note');
  const csv = Papa.unparse([headings, ...summary.wears.map(row)], {
    delimiter,
    quotes: (cell: string, column: number) => isTyped[column] && NEEDS_QUOTES.test(cell),
  });
  // Excel reads UTF-8 only after a byte-order mark.
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
