import { expect, test } from 'vitest';

import { simulateLog } from '@/bench/simulate';
import { withSkinHistory } from '@/bench/skinHistory';
import { storeOf } from '@/bench/tasks';
import { firstFormatValues } from '@/test/support/firstFormat';
import { launchWith } from '@/test/support/launch';
import { entryAt, fileOf, isoAgo, logOf, NOW, pump } from '@/test/support/logs';

import { openBackup, writeBackup } from './backup';
import { salvage } from './salvage';

const log = withSkinHistory(
  simulateLog({ count: 600, seed: 1, now: NOW, note: 'a note with },{"id": in it' }),
  1,
  NOW,
);
log.prefs = { ...log.prefs, orientation: 'mirror' };

const editJson = (edit) => (text) => {
  const value = JSON.parse(text);
  edit(value);
  return JSON.stringify(value);
};

async function salvaged(key, damage) {
  const { values } = await storeOf(log);
  if (damage) values.set(key, damage(values.get(key)));
  else values.delete(key);
  return salvage(values);
}

const OTHERS = 'Any other placements: part of their list is missing or cut off';
const PREFS = 'Preferences such as the orientation, the report options and the shared plan';

test.each([
  ['prefs.v1', () => '{', 600, [PREFS]],
  ['format.v1', undefined, 600, []],
  ['journal.v1', () => '{', 600, ['The last change, which was cut off']],
  ['placements.v1.1', undefined, 350, [OTHERS]],
  ['placements.v1.2', undefined, 500, [OTHERS]],
  ['placements.v1.2', (text) => text.slice(0, -9), 599, [OTHERS]],
  ['placements.v1.2', (text) => `${text.slice(0, 9)}${text.slice(20)}`.replace('"', ''), 599, [OTHERS]],
  ['placements.v1', editJson((page) => page.pop()), 599, [OTHERS]],
  ['placements.v1', editJson((page) => (page[7].zoneId = 'nose')), 599, ["1 placement that can't be read"]],
  ['placements.v1', editJson((page) => (page[7].removedAt = null)), 599, ["1 placement that can't be read"]],
  ['placements.v1', editJson((page) => (page[7] = page[8])), 599, ["1 placement that can't be read"]],
  ['skinMarks.v1', () => '', 600, ['Any other skin marks: part of their list is missing or cut off']],
  ['pauses.v1', editJson((page) => (page[1].until = isoAgo(9999))), 600, ["1 pause that can't be read"]],
  [
    'earlierZones.v1',
    undefined,
    600,
    ['Any other earlier zone lists: part of their list is missing or cut off'],
  ],
  [
    'deviceTypes.v1',
    () => '[]',
    600,
    ['The name and kind of 2 devices. Correct "Unknown device" in Settings afterwards'],
  ],
])('damage %# to %s keeps all that can be read, as a sound log', async (key, damage, count, expected) => {
  const { logbook, losses } = await salvaged(key, damage);
  expect([logbook.placements.length, losses]).toEqual([count, expected]);
  expect((await openBackup(fileOf(writeBackup(logbook, NOW)))).logbook).toEqual(logbook);
});

test('a page of marks that is cut off gives those before the cut, with their checks', async () => {
  const { logbook, losses } = await salvaged('skinMarks.v1', (text) => text.slice(0, -9));
  expect(logbook.skinMarks).toEqual(log.skinMarks.slice(0, -1));
  expect(losses).toEqual(['Any other skin marks: part of their list is missing or cut off']);
});

test('one wrong preference does not cost the others', async () => {
  const { logbook, losses } = await salvaged(
    'prefs.v1',
    editJson((prefs) => (prefs.defaultView = 'side')),
  );
  expect([logbook, losses]).toEqual([log, [PREFS]]);
});

test('a lost device comes back in use, with the plan of its latest placement', async () => {
  const { logbook } = await salvaged(
    'deviceTypes.v1',
    editJson((devices) => devices.pop()),
  );
  expect(logbook.deviceTypes).toMatchObject([
    log.deviceTypes[0],
    { name: 'Unknown device', wearDays: 10, restDays: 7, archived: false },
  ]);
});

test('a damaged store of 1.0.0 is upgraded too, and misses no list that it never had', () => {
  const values = firstFormatValues(logOf([[pump, 'arm-left', 5, 2, 'Lump']])).set('deviceTypes.v1', '[]');
  const { logbook, losses } = salvage(values);
  expect([logbook.skinMarks.length, logbook.placements[0].wearDays, losses.length]).toEqual([1, 3, 1]);
});

test('a change that was committed but not finished is kept', async () => {
  const { storage, actions } = await launchWith(logOf());
  const before = new Map(storage.values);
  const setItem = storage.setItem;
  let committed;
  storage.setItem = async (key, value) => {
    await setItem(key, value);
    if (key === 'journal.v1') committed ??= new Map(storage.values);
  };
  await actions.saveEntry({ entry: entryAt(1) });
  expect(committed.get('placements.v1')).toBe(before.get('placements.v1'));
  expect(salvage(committed).logbook.placements).toHaveLength(1);
});
