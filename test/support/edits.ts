import { entryOf } from '@/lib/rules/entry/entry';
import { saveEntry } from '@/lib/rules/entry/saving';

import { ago, NOW } from './logs';

/** `[id, days ago placed, days ago removed]`, with "~" after an estimated end. */
export const spans = ({ placements }) =>
  placements.map(({ id, placedAt, removedAt, endEstimated }) => [
    id,
    ago(placedAt),
    ago(removedAt),
    ...(endEstimated ? ['~'] : []),
  ]);

/** `[kind, place, days ago noted, days ago its length ends, its placement]` */
export const marksOf = ({ skinMarks }) =>
  skinMarks.map(({ kind, zoneId, spot, notedAt, avoidUntil, placementId }) => [
    kind,
    spot ? `${zoneId}/${spot}` : zoneId,
    ago(notedAt),
    ago(avoidUntil),
    placementId,
  ]);

export const add = (log, entry, choices) => saveEntry(log, { entry, ...choices }, NOW, NOW);

export function editOf(log, id, patch, choices) {
  const original = log.placements.find((placement) => placement.id === id);
  return { original, entry: { ...entryOf(original), ...patch }, ...choices };
}

export const edit = (log, id, patch, choices) => saveEntry(log, editOf(log, id, patch, choices), NOW, NOW);
