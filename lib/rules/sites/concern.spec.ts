import { expect, test } from 'vitest';

import { entryOf } from '@/lib/rules/entry/entry';
import { outcomeOf } from '@/lib/rules/entry/saving';
import { explainConcern } from '@/lib/wording/concernText';
import { context, daysAgo, entryAt, isoAgo, logOf, NOW, pump, sensor } from '@/test/support/logs';

import { concernWith, siteBefore } from './concern';

function warning(log, request) {
  const outcome = outcomeOf(log, request, NOW, NOW);
  const site = siteBefore(outcome, NOW);
  const concern = concernWith(outcome, site);
  return (
    concern &&
    Object.values(explainConcern(concern, outcome.saved, site, context))
      .join('. ')
      .trim()
  );
}

const lump = (place, ...times) => ({ marks: [['lump', place, ...(times.length > 0 ? times : [7])]] });

test.each([
  ['a ready zone', logOf([[pump, 'arm-left', 17, 14]]), 0, '', undefined],
  ['a zone that is off', logOf([], { only: [] }), 0, '/upper', 'This zone is turned off.'],
  [
    'a zone for sensors',
    logOf([], { zones: { 'arm-left': { allowedKinds: ['sensor'] } } }),
    0,
    '',
    'This zone is not used for sets or pods.',
  ],
  [
    'a resting zone',
    logOf([[pump, 'arm-left', 8, 5]]),
    0,
    '',
    'Resting for 9 more days. Ready on Fri 15 Jan.',
  ],
  [
    'one ready in ten minutes',
    logOf([[pump, 'arm-left', 20, 14 - 10 / 1440]]),
    0,
    '',
    'Still resting. Ready at 12:10 pm.',
  ],
  [
    'one ready tomorrow evening',
    logOf([[pump, 'arm-left', 20, 12.6]]),
    0,
    '',
    'Resting for 1 more day. Ready on Thu 7 Jan.',
  ],
  [
    'one that was resting',
    logOf([[pump, 'arm-left', 20, 15]]),
    2,
    '',
    'Was still resting then. Ready since Tue 5 Jan.',
  ],
  [
    'one used only later',
    logOf([
      [sensor, 'arm-left', 5, 2],
      [pump, 'chest-left', 5],
    ]),
    8,
    '',
    undefined,
  ],
  ['a rested spot in a resting zone', logOf([[pump, 'arm-left/lower', 8, 5]]), 0, '/upper', undefined],
  [
    'a resting spot',
    logOf([[pump, 'arm-left', 8, 5]]),
    0,
    '/upper',
    'This spot is resting for 9 more days. Ready on Fri 15 Jan.',
  ],
  [
    'the zone of the device replaced',
    logOf([[pump, 'arm-left/lower', 3]]),
    0,
    '',
    'The pump set is here now. Placed Sun 3 Jan, 12:00 pm.',
  ],
  ['a rested spot beside it', logOf([[pump, 'arm-left/lower', 3]]), 0, '/upper', undefined],
  [
    'its own spot',
    logOf([[pump, 'arm-left/upper', 3]]),
    0,
    '/upper',
    'The pump set is here now. Placed Sun 3 Jan, 12:00 pm.',
  ],
  [
    'a rested spot beside another device',
    logOf([[sensor, 'arm-left/lower', 3]]),
    0,
    '/upper',
    'The sensor is here now. Placed Sun 3 Jan, 12:00 pm.',
  ],
  [
    'a zone that was occupied',
    logOf([[sensor, 'arm-left', 3, 1]]),
    2,
    '',
    'The sensor was here then. Placed Sun 3 Jan, 12:00 pm.',
  ],
  [
    'one vacated at that instant',
    logOf([[sensor, 'arm-left', 3, 0]]),
    0,
    '',
    'Resting for 14 more days. Ready on Wed 20 Jan.',
  ],
  [
    'one taken at that instant',
    logOf([[sensor, 'arm-left', 0]]),
    0,
    '',
    'The sensor is here now. Placed Wed 6 Jan, 12:00 pm.',
  ],
  [
    "yesterday, under today's sensor",
    logOf([[sensor, 'arm-left', 0]]),
    1,
    '',
    'The sensor went here meanwhile. Placed Wed 6 Jan, 12:00 pm.',
  ],
  ['yesterday, with a sensor elsewhere', logOf([[sensor, 'arm-right', 0]]), 1, '', undefined],
  [
    'a marked zone',
    logOf([], lump('arm-left')),
    0,
    '',
    'This zone is marked. Lump on the whole zone since 30 Dec.',
  ],
  [
    'a marked spot',
    logOf([], lump('arm-left/upper')),
    0,
    '/upper',
    'This spot is marked. Lump at the upper spot since 30 Dec.',
  ],
  ['a spot beside a mark', logOf([], lump('arm-left/lower')), 0, '/upper', undefined],
  ['no spot, beside a mark', logOf([], lump('arm-left/lower')), 0, '', undefined],
  ['a zone marked only later', logOf([], lump('arm-left', 1)), 2, '', undefined],
])('%s', (_, log, days, spot, expected) => {
  expect(warning(log, { entry: entryAt(days, { place: `arm-left${spot}` }) })).toBe(expected);
});

test('a paused zone is warned about, and so is one that was off at the time', () => {
  const paused = logOf([], { pauses: [[['arm-left'], 5, -30]] });
  expect([0, 6].map((days) => warning(paused, { entry: entryAt(days) }))).toEqual([
    'This zone is paused until 5 Feb.',
    undefined,
  ]);
  const turnedOn = { ...logOf(), earlierZones: [{ until: isoAgo(5), infusion: [], sensor: [] }] };
  expect([0, 6].map((days) => warning(turnedOn, { entry: entryAt(days) }))).toEqual([
    undefined,
    'This zone was turned off.',
  ]);
});

test('an edit is judged by its own plan, and not against itself or the marks that it left', () => {
  const stored = logOf(
    [
      [pump, 'arm-left', 30, 27],
      [pump, 'arm-left', 10, 7],
    ],
    { marks: [['lump', 'arm-left', 7, null, { placementId: 'p1' }]] },
  );
  const log = { ...stored, deviceTypes: [{ ...pump, restDays: 60 }] };
  const moved = (days) =>
    warning(log, {
      original: log.placements[1],
      entry: { ...entryOf(log.placements[1]), placedAt: daysAgo(days), removedAt: NOW },
    });
  expect([moved(5), moved(14)]).toEqual([undefined, 'Was still resting then. Ready since Thu 24 Dec 2026.']);
});
