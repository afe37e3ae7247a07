import { LIST_NAMES, type ListName, type ParsedLogbook } from '@/lib/rules/logbook/collections';
import { endOf } from '@/lib/rules/logbook/placements';
import { type Place, spotFitsZone } from '@/lib/rules/logbook/zones';
import { firstCheckAt } from '@/lib/rules/skin/marks';

import { keyOf, nameRecord, quoted } from './recordNames';

/** Told of each record that cannot stand. `explain` names it by its place in the data as it was read. */
export type OnFault = (record: object, explain: () => string) => void;

/** `ordered` holds the records of `read` in their collections' order. One at fault is not held against the rest. */
export function findContradictions(read: ParsedLogbook, ordered: ParsedLogbook, onFault: OnFault): void {
  const name = (list: ListName, record: object): string =>
    nameRecord(list, (read[list] as object[]).indexOf(record), record);
  const faulty = new Set<object>();
  function fault(list: ListName, record: object, what: () => string): void {
    faulty.add(record);
    onFault(record, () => `${name(list, record)} ${what()}.`);
  }
  function checkSpot(list: ListName, record: Place): void {
    if (!spotFitsZone(record))
      fault(list, record, () => `has a spot that its zone lacks, ${quoted(record.spot)}`);
  }

  for (const list of LIST_NAMES) {
    const seen = new Map<unknown, number>();
    read[list].forEach((record, index) => {
      const key = keyOf(list, record);
      const first = seen.get(key);
      if (first === undefined) seen.set(key, index);
      else fault(list, record, () => `repeats the id of number ${first + 1}`);
    });
  }

  type Read = ParsedLogbook['placements'][number];
  const latestByType = new Map<string, Read | null>(ordered.deviceTypes.map(({ id }) => [id, null]));
  for (const placement of ordered.placements) {
    const previous = latestByType.get(placement.deviceTypeId);
    checkSpot('placements', placement);
    if (previous === undefined) {
      fault('placements', placement, () => `has an unknown device type, ${quoted(placement.deviceTypeId)}`);
    }
    if (endOf(placement) < placement.placedAt)
      fault('placements', placement, () => 'was removed before it was placed');
    if (faulty.has(placement)) continue;
    if (previous && endOf(previous) > placement.placedAt) {
      fault(
        'placements',
        previous,
        () => `overlaps ${name('placements', placement)}, of the same device type`,
      );
    }
    latestByType.set(placement.deviceTypeId, placement);
  }

  for (const mark of ordered.skinMarks) {
    checkSpot('skinMarks', mark);
    if (mark.avoidUntil !== null && mark.avoidUntil < mark.notedAt) {
      fault('skinMarks', mark, () => 'ends before it was noted');
    }
    if (firstCheckAt(mark) < mark.notedAt) fault('skinMarks', mark, () => 'was checked before it was noted');
  }

  for (const pause of ordered.pauses) {
    if (pause.until !== null && pause.until < pause.from)
      fault('pauses', pause, () => 'ends before it starts');
  }
}
