import * as fc from 'fast-check';

import { CHANGES, MARK_KINDS, PROBLEMS } from '@/lib/rules/logbook/records';
import { ZONES } from '@/lib/rules/logbook/zones';

import { isoAgo, logOf, pump, sensor } from './logs';

const place = (zoneCount) =>
  fc.tuple(fc.nat(zoneCount - 1), fc.nat(4)).map(([index, spot]) => {
    const { id, spots } = ZONES[index];
    return spots[spot] ? `${id}/${spots[spot].id}` : id;
  });
const daysAgo = fc.integer({ min: 1, max: 130 });
const length = fc.option(fc.integer({ min: 1, max: 90 }), { freq: 2 });
const width = fc.option(fc.integer({ min: 1, max: 200 }));
const some = (item, maxLength) => fc.array(item, { maxLength, size: 'max' });

/** Untidy logs of the last 130 days, with every note reading "SECRET". */
export const randomLogs = ({ marks: mostMarks = 12, pauses: mostPauses = 5 } = {}) =>
  fc
    .constantFrom(3, 8, 26)
    .chain((zoneCount) =>
      fc.record({
        turns: some(
          fc.record({
            device: fc.constantFrom(pump, pump, sensor),
            place: place(zoneCount),
            worn: fc.constantFrom(0.5, 1.5, 3, 3, 4.5, 7, 12),
            gap: fc.constantFrom(0, 0, 0, 2),
            problems: fc.oneof(fc.constant([]), fc.subarray([...PROBLEMS])),
            startEstimated: fc.constantFrom(false, false, false, true),
          }),
          50,
        ),
        marks: some(
          fc.tuple(
            fc.constantFrom('lump', ...MARK_KINDS),
            place(zoneCount),
            daysAgo,
            length,
            width,
            fc.subarray([...CHANGES]),
          ),
          mostMarks,
        ),
        pauses: some(
          fc.tuple(
            fc.subarray(
              ZONES.slice(0, zoneCount).map(({ id }) => id),
              { minLength: 1 },
            ),
            daysAgo,
            length,
          ),
          mostPauses,
        ),
      }),
    )
    .map(({ turns, marks, pauses }) => {
      const note = 'SECRET';
      const next = { pump: 0.5, sensor: 0.5 };
      const placements = turns.map(({ device, place, worn, gap, ...fields }) => {
        const removed = next[device.id] + gap;
        next[device.id] = removed + worn;
        return [device, place, removed + worn, removed, { ...fields, note }];
      });
      return logOf(placements.reverse(), {
        only: ZONES.map(({ id }) => id),
        marks: marks.map(([kind, place, noted, days, sizeMm, changes]) => {
          const checks = changes.map((change, index) => ({
            at: isoAgo(noted / (index + 2)),
            change,
            sizeMm,
          }));
          return [kind, place, noted, days && noted - days, { note, sizeMm, checks }];
        }),
        pauses: pauses.map(([zoneIds, from, days]) => [zoneIds, from, days && from - days, { note }]),
      });
    });
