import { markLeftBy } from '@/lib/rules/entry/tiedMarks';
import type { Logbook, ParsedLogbook } from '@/lib/rules/logbook/collections';
import { deviceById, withDistinctNames } from '@/lib/rules/logbook/devices';
import type { Placement, Problem } from '@/lib/rules/logbook/records';
import { completeSettings, todaysPlan } from '@/lib/rules/logbook/zoneSettings';
import { withMark } from '@/lib/rules/skin/marks';

/** Format 1 held these as whole lines of the note. */
const PROBLEM_LINES: [line: string, Problem][] = [
  ['Fell off', 'fellOff'],
  ['Sore', 'painful'],
  ['Bled', 'bled'],
];
const LUMP_LINE = 'Lump';

function withNoteLinesAsData(logbook: Logbook): Logbook {
  let { skinMarks } = logbook;
  const placements = logbook.placements.map((placement) => {
    if (placement.removedAt === null || placement.note === '') return placement;
    const lines = placement.note.split(/\r?\n/);
    if (lines.includes(LUMP_LINE)) {
      // It takes its placement's id, so that reading the same data twice gives the same log.
      const mark = markLeftBy(skinMarks, placement, { id: placement.id, kind: 'lump', wholeZone: false });
      if (mark.id === placement.id) skinMarks = withMark(skinMarks, mark, Date.parse(placement.updatedAt));
    }
    const found = PROBLEM_LINES.filter(([line]) => lines.includes(line)).map(([, problem]) => problem);
    return { ...placement, problems: [...placement.problems, ...found] };
  });
  return { ...logbook, placements, skinMarks };
}

/**
 * Brings sound, ordered records of any released format up to this one, for a launch and a restore alike.
 * A record that needs nothing stays the same object, so that its page needs no write.
 */
export function upgrade(records: ParsedLogbook, version: number): Logbook {
  const zoneSettings = completeSettings(records.zoneSettings);
  const withPlan = (placement: ParsedLogbook['placements'][number]): Placement => {
    const { wearDays, restDays, deviceTypeId, zoneId } = placement;
    if (wearDays && restDays) return placement as Placement;
    const plan = todaysPlan(zoneSettings, deviceById(records.deviceTypes, deviceTypeId), zoneId);
    return { ...placement, wearDays: wearDays ?? plan.wearDays, restDays: restDays ?? plan.restDays };
  };
  const logbook = {
    ...records,
    zoneSettings,
    deviceTypes: withDistinctNames(records.deviceTypes),
    placements: records.placements.map(withPlan),
  };
  return version === 1 ? withNoteLinesAsData(logbook) : logbook;
}
