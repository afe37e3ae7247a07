import { boundsOf, type Calendar, type DayRange } from './calendar';
import type { Placement } from './logbook';
import { toIso } from './time';
import { ZONES } from './zones';

export interface Filters {
  deviceTypeId?: string;
  zoneId?: string;
  range?: DayRange;
  hasNote?: boolean;
}

// Phone keyboards type curly apostrophes, and pasted text brings straight ones.
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

const foldedLabels = Object.fromEntries(ZONES.map(({ id, label }) => [id, fold(label)]));

// `normalize` calls into Java on Android, so each note is folded once and not on every keystroke.
const foldedNotes = new WeakMap<Placement, string>();

function searchableText(placement: Placement): string {
  const label = foldedLabels[placement.zoneId];
  if (placement.note === '') return label;
  const text = foldedNotes.get(placement) ?? `${label}\n${fold(placement.note)}`;
  foldedNotes.set(placement, text);
  return text;
}

/** Newest first. Each word of the query must stand somewhere in the note or the zone's name. */
export function findPlacements(
  placements: Placement[],
  query: string,
  { deviceTypeId, zoneId, range, hasNote }: Filters,
  calendar: Calendar,
): Placement[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  const [from, to] = range ? boundsOf(range, calendar).map(toIso) : [];
  return placements
    .filter(
      (placement) =>
        (!deviceTypeId || placement.deviceTypeId === deviceTypeId) &&
        (!zoneId || placement.zoneId === zoneId) &&
        (!range || (placement.placedAt >= from && placement.placedAt < to)) &&
        (!hasNote || placement.note.trim() !== '') &&
        words.every((word) => searchableText(placement).includes(word)),
    )
    .reverse();
}
