import { marksByPlacement } from '@/lib/rules/entry/tiedMarks';
import type { Records } from '@/lib/rules/logbook/collections';
import type { Placement } from '@/lib/rules/logbook/records';
import { ZONES } from '@/lib/rules/logbook/zones';
import { boundsOf, type Calendar, type DayRange } from '@/lib/rules/time/calendar';
import { toIso } from '@/lib/rules/time/instants';

import { linesOf, problemsText, spotName } from './words';

export interface Filters {
  deviceTypeId?: string;
  zoneId?: string;
  range?: DayRange;
  hasNote?: boolean;
}

/** Without case, accents or apostrophes, which phone keyboards curl and hurried people leave out. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .toLowerCase();
}

// Spaces and punctuation part words. "1.5" stays whole, and so does "upper-left", which is not any left upper spot.
const WORD = /(?:upper|lower)-(?:left|right)|\d+(?:[.,:]\d+)+|[^\s!-/:-@[-`{-~¡«·»¿\u2010-\u2027、。]+/g;

/** A query of nothing but punctuation, such as "?", is looked for as it is. */
const wordsOf = (query: string): string[] => fold(query).match(WORD) ?? fold(query).match(/\S+/g) ?? [];

const LABELS = Object.fromEntries(ZONES.map(({ id, label }) => [id, label.toLowerCase()]));
const SPOTS = Object.fromEntries(ZONES.flatMap(({ spots }) => spots.map(({ id }) => [id, spotName(id)])));

// `normalize` calls into Java on Android, so each note is folded once and not on every keystroke.
const foldedRemarks = new WeakMap<Placement, string>();

/** Its problems and its note, which most placements lack. */
function remarksOf(placement: Placement): string {
  const { problems, note } = placement;
  if (note === '' && problems.length === 0) return '';
  if (!foldedRemarks.has(placement))
    foldedRemarks.set(placement, fold(problems.length > 0 ? `${problemsText(problems)}\n${note}` : note));
  return foldedRemarks.get(placement)!;
}

/** Newest first. Each word of the query must stand in the note, or name the zone, spot, device, a problem or a mark that it left. */
export function findPlacements(
  { placements, deviceTypes, skinMarks }: Pick<Records, 'placements' | 'deviceTypes' | 'skinMarks'>,
  query: string,
  { deviceTypeId, zoneId, range, hasNote }: Filters,
  calendar: Calendar,
): Placement[] {
  const words = wordsOf(query);
  const names = new Map(deviceTypes.map(({ id, name }) => [id, fold(name)]));
  const marksLeft = marksByPlacement(skinMarks);
  const [from, to] = range ? boundsOf(range, calendar).map(toIso) : [];
  return placements
    .filter(
      (placement) =>
        (!deviceTypeId || placement.deviceTypeId === deviceTypeId) &&
        (!zoneId || placement.zoneId === zoneId) &&
        (!range || (placement.placedAt >= from && placement.placedAt < to)) &&
        (!hasNote || placement.note.trim() !== '') &&
        words.every(
          (word) =>
            remarksOf(placement).includes(word) ||
            LABELS[placement.zoneId].includes(word) ||
            (placement.spot && SPOTS[placement.spot].includes(word)) ||
            names.get(placement.deviceTypeId)!.includes(word) ||
            marksLeft.get(placement.id)?.some(({ kind }) => kind.includes(word)),
        ),
    )
    .reverse();
}

/** The first line of a note that holds a word of the query, or else its first line. */
export function matchingLine(note: string, query: string): string | undefined {
  const [lines, words] = [linesOf(note), wordsOf(query)];
  return lines.find((line) => words.some((word) => fold(line).includes(word))) ?? lines[0];
}
