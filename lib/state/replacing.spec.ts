import { expect, test } from 'vitest';

import { JOURNAL_KEY } from '@/lib/storage/journal';
import { createMemoryStore } from '@/lib/storage/memoryStore';
import { createRepository } from '@/lib/storage/repository';
import { launchWith, relaunch } from '@/test/support/launch';
import { caseLog, entryAt, logOf, pump } from '@/test/support/logs';

import { prefOf } from './snapshot';

test.each([
  ['an erase', null, undefined],
  ['a restore', logOf([], { prefs: { reportName: 'In the file' } }), 'In the file'],
])('%s forgets what was typed for the report', async (_, logbook, name) => {
  const app = await launchWith(logOf());
  await app.actions.choosePrefs({ reportName: 'Typed here' });
  await app.session.replace(logbook);
  expect(prefOf(app.state(), 'reportName')).toBe(name);
});

test('a restore that fails over a save that was cut off leaves that save whole', async () => {
  let cutOff;
  for (let after = 0; !cutOff?.storage.values.has(JOURNAL_KEY); after += 1) {
    expect(after).toBeLessThan(20);
    cutOff = await launchWith(logOf([[pump, 'arm-right', 3]]));
    cutOff.storage.failWrites({ after, count: Infinity });
    await cutOff.actions.saveEntry({ entry: entryAt(0) }).catch(() => {});
  }
  const storage = createMemoryStore(cutOff.storage.values);
  const { setItem } = storage;
  storage.setItem = (key, value) =>
    key === JOURNAL_KEY ? Promise.reject(new Error('Full')) : setItem(key, value);
  await expect(createRepository(storage).replace(caseLog('two-devices'))).rejects.toThrow('Full');
  expect((await relaunch({ storage })).state().logbook).toEqual(cutOff.state().logbook);
});
