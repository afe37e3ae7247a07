import { COLLECTIONS, type Logbook, type ParsedLogbook } from '@/lib/rules/logbook/collections';
import { deviceById, withDistinctNames } from '@/lib/rules/logbook/devices';
import { withStillOnInside } from '@/lib/rules/logbook/placements';
import type { Placement, Problem, SkinMark } from '@/lib/rules/logbook/records';
import { completeSettings, todaysLengths } from '@/lib/rules/logbook/zoneSettings';
import { compareCreation } from '@/lib/rules/order';

import { withInnerListsInOrder } from './inOrder';

/** Format 1 held these as whole lines of the note. */
const PROBLEM_LINES: [line: string, Problem][] = [
  ['Fell off', 'fellOff'],
  ['Sore', 'painful'],
  ['Bled', 'bled'],
];
const LUMP_LINE = 'Lump';

const linesOf = ({ note }: Placement): string[] => note.split(/\r?\n/);

/** A line says that the skin was lumpy when the device came off, and the zone's next use that it no longer was. */
function lumpsInNotes(placements: Placement[]): SkinMark[] {
  const lumps: SkinMark[] = [];
  const inForceByZone = new Map<string, SkinMark[]>();
  for (const placement of placements) {
    const { id, zoneId, spot, placedAt, removedAt, updatedAt } = placement;
    const earlier = inForceByZone.get(zoneId) ?? [];
    for (const lump of earlier) if (lump.notedAt < placedAt) lump.avoidUntil = placedAt;
    const inForce = earlier.filter(({ avoidUntil }) => avoidUntil === null);
    inForceByZone.set(zoneId, inForce);
    if (removedAt === null || !linesOf(placement).includes(LUMP_LINE)) continue;
    const lump: SkinMark = {
      // Its placement's, so that reading the same data twice gives the same log.
      id,
      zoneId,
      spot,
      kind: 'lump',
      notedAt: removedAt,
      sizeMm: null,
      avoidUntil: null,
      note: '',
      checks: [],
      placementId: id,
      createdAt: updatedAt,
      updatedAt,
    };
    lumps.push(lump);
    inForce.push(lump);
  }
  return lumps;
}

function withProblemLines(placement: Placement): Placement {
  const lines = linesOf(placement);
  const found = PROBLEM_LINES.filter(([line]) => lines.includes(line)).map(([, problem]) => problem);
  if (placement.removedAt === null || found.length === 0) return placement;
  return { ...placement, problems: [...new Set([...placement.problems, ...found])] };
}

function withNoteLinesAsData(logbook: Logbook): Logbook {
  const { placements, skinMarks } = logbook;
  const taken = new Set(skinMarks.map(({ id }) => id));
  const lumps = lumpsInNotes(placements).filter(({ id }) => !taken.has(id));
  return {
    ...logbook,
    placements: placements.map(withProblemLines),
    // Past the limit no backup would restore, so the oldest stay as lines of their notes.
    skinMarks: [...lumps, ...skinMarks].slice(-COLLECTIONS.skinMarks.limit).sort(compareCreation),
  };
}

function withSoundStillOn(placement: Placement): Placement {
  const sound = withStillOnInside(placement);
  return sound.stillOnAt === placement.stillOnAt ? placement : sound;
}

/** Format 2 cleared a mark by ending it at the time of that change. */
function withClearingAsCheck(mark: SkinMark): SkinMark {
  if (mark.avoidUntil !== mark.updatedAt || mark.checks.length > 0) return mark;
  return { ...mark, checks: [{ at: mark.updatedAt, change: 'gone', sizeMm: null }] };
}

/**
 * Brings sound, ordered records of any released format up to this one, for a launch and a restore alike.
 * A record that needs nothing stays the same object, so that its page needs no write.
 */
export function upgrade(records: ParsedLogbook, version: number): Logbook {
  const zoneSettings = completeSettings(records.zoneSettings);
  const withLengths = (placement: ParsedLogbook['placements'][number]): Placement => {
    const { wearDays, restDays, deviceTypeId, zoneId } = placement;
    if (wearDays && restDays) return placement as Placement;
    const today = todaysLengths(zoneSettings, deviceById(records.deviceTypes, deviceTypeId), zoneId);
    return { ...placement, wearDays: wearDays ?? today.wearDays, restDays: restDays ?? today.restDays };
  };
  const logbook = {
    ...withInnerListsInOrder(records),
    zoneSettings,
    deviceTypes: withDistinctNames(records.deviceTypes),
    placements: records.placements.map((placement) => withSoundStillOn(withLengths(placement))),
  };
  if (version === 1) return withNoteLinesAsData(logbook);
  return version === 2 ? { ...logbook, skinMarks: logbook.skinMarks.map(withClearingAsCheck) } : logbook;
}
