import { expect, test } from 'vitest';

import { edit, spans } from '@/test/support/edits';
import { ago, daysAgo, entryAt, isoAgo, logOf, NOW, pump, sensor } from '@/test/support/logs';

import { deletePlacement } from './deleting';
import { outcomeOf, saveEntry } from './saving';

const pod = { ...pump, id: 'pod', name: 'Pod' };
const steel = { ...pump, id: 'steel', name: 'Steel set' };
const wearing = (...placements) => logOf(placements, { devices: [pump, sensor, pod, steel] });
const newPod = (fields) => entryAt(0.5, { deviceTypeId: pod.id, ...fields });

test.each([
  ['a set is on', true, [[pump, 'chest-left', 2]]],
  ['only a sensor is on', false, [[sensor, 'chest-left', 2]]],
  ['the set came off', false, [[pump, 'chest-left', 2, 1]]],
  ['the set went on later', false, [[pump, 'chest-left', 0.2]]],
  ['the pod is off again', false, [[pump, 'chest-left', 2]], { removedAt: daysAgo(0.1) }],
  [
    'a pod was on',
    false,
    [
      [pod, 'chest-right', 3],
      [pump, 'chest-left', 2],
    ],
  ],
  [
    'two other sets are on',
    false,
    [
      [steel, 'chest-right', 3],
      [pump, 'chest-left', 2],
    ],
  ],
  [
    'the set took over from the last pod',
    true,
    [
      [pod, 'chest-right', 5, 2],
      [pump, 'chest-left', 3],
    ],
  ],
  [
    'both were worn for over a day',
    false,
    [
      [pod, 'chest-right', 5, 1.9],
      [pump, 'chest-left', 3],
    ],
  ],
  [
    'both were worn, across a change of set',
    false,
    [
      [pod, 'chest-right', 5, 2],
      [pump, 'arm-right', 5],
      [pump, 'chest-left', 2.1],
    ],
  ],
])('with a new pod, when %s, Save asks: %j', (_, asks, placements, fields) => {
  const { otherEnding } = outcomeOf(wearing(...placements), { entry: newPod(fields) }, NOW, NOW);
  expect(otherEnding !== undefined).toBe(asks);
});

test.each([
  ['No leaves the set on', 2, null, false, [null, false]],
  ['Yes ends it at the new start', 2, null, true, [0.5, false]],
  ['Yes ends one in doubt about when it was due', 9, null, true, [6, true]],
  ['or when it was last said to be on', 9, 4, true, [4, true]],
])('%s', (_, placed, stillOn, otherCameOff, end) => {
  const log = wearing([pump, 'chest-left', placed, null, { stillOnAt: isoAgo(stillOn) }]);
  const [set, added] = saveEntry(log, { entry: newPod(), otherCameOff }, NOW, NOW).placements;
  expect([ago(set.removedAt), set.endEstimated]).toEqual(end);
  expect(added.removedAt).toBeNull();
});

test('deleting the pod, or moving it later, lets the set that it ended run on', () => {
  const log = saveEntry(wearing([pump, 'chest-left', 2]), { entry: newPod(), otherCameOff: true }, NOW, NOW);
  expect(spans(deletePlacement(log, { original: log.placements[1], runOn: true }, NOW))).toEqual([
    ['p0', 2, null],
  ]);
  expect(spans(edit(log, 'new', { placedAt: daysAgo(0.25) }))).toEqual([
    ['p0', 2, 0.25],
    ['new', 0.25, null],
  ]);
});
