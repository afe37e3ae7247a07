import type { DeviceType, Logbook } from './logbook';
import { DAY, toIso } from './time';

/** A stretch of more than twice the wear length with nothing on, or with one placement left running. */
export interface Gap {
  device: DeviceType;
  cause: 'nothingOn' | 'ranLong';
  start: number;
  end: number;
}

/** The gaps that reach into `[from, to)`, longest first. */
export function gapsBetween(
  { deviceTypes, placements }: Logbook,
  from: number,
  to: number,
  now: number,
): Gap[] {
  const fromIso = toIso(from);
  const gaps: Gap[] = [];
  for (const device of deviceTypes) {
    const consider = (cause: Gap['cause'], start: number, end: number): void => {
      if (end - start > 2 * device.wearDays * DAY && start < to && end > from) {
        gaps.push({ device, cause, start, end });
      }
    };
    // Walks back from the present. An archived device is not expected to be on after its last placement.
    let nextStart = device.archived ? -Infinity : now;
    for (let index = placements.length - 1; index >= 0; index -= 1) {
      const { deviceTypeId, placedAt, removedAt } = placements[index];
      if (deviceTypeId !== device.id) continue;
      const start = Date.parse(placedAt);
      const end = removedAt === null ? now : Date.parse(removedAt);
      consider('nothingOn', end, nextStart);
      consider('ranLong', start, end);
      if (placedAt <= fromIso) break;
      nextStart = start;
    }
  }
  return gaps.sort((a, b) => b.end - b.start - (a.end - a.start));
}
