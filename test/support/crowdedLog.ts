import { PROBLEMS } from '@/lib/rules/logbook/records';
import { ZONES } from '@/lib/rules/logbook/zones';

import { isoAgo, logOf, pump, sensor } from './logs';

const spotIn = (zone, index) => `${zone.id}/${zone.spots[index % zone.spots.length].id}`;

/**
 * All 26 zones, 12 lumps and 3 pauses, with every other kind of finding too. `lumpZones` is how many zones share the
 * lumps.
 */
export function crowdedLog(lumpZones = 12) {
  const wears = [1, 4.5, 3, 1, 0.5, 7, 1, 1];
  let start = 89;
  const sets = ZONES.concat(ZONES.slice(2, 6), ZONES.slice(2, 6)).map((zone, index) => {
    const [placed, removed] = [start, start - wears[index % wears.length]];
    start = removed - (index % 11 === 10 ? 2 : 0);
    const fields = { problems: PROBLEMS.slice(index % 2, 4), startEstimated: index === 2 };
    return [pump, index === 30 ? zone.id : spotIn(zone, 0), placed, removed, fields];
  });
  const sensors = [88, 74, 60, 46, 32, 18].map((placed, index) => [
    sensor,
    spotIn(ZONES[2 + index], 0),
    placed,
    placed - 12,
    { problems: ['badReadings'] },
  ]);
  const checks = [
    { at: isoAgo(60), change: 'worse', sizeMm: 25 },
    { at: isoAgo(30), change: 'same', sizeMm: null },
  ];
  const marks = Array.from({ length: 12 }, (_, index) => [
    'lump',
    spotIn(ZONES[2 + (index % lumpZones)], Math.floor(index / lumpZones)),
    100,
    null,
    { sizeMm: 20, checks },
  ]);
  const ids = (from, to) => ZONES.slice(from, to).map(({ id }) => id);
  return logOf(
    [...sets, ...sensors].sort((a, b) => b[2] - a[2]),
    {
      only: ids(0, 26),
      marks,
      pauses: [
        [ids(7, 10), 85, 20],
        [ids(13, 16), 70, -20],
        [ids(17, 26), 60],
      ],
    },
  );
}
