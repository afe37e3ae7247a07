import { fireEvent, screen } from 'expo-router/testing-library';

import { logOf, pump, sensor } from '@/test/support/logs';

import { openApp, stored, storedPlacements, tap } from './driver';

test('six taps lead from first launch to a saved site, with two devices and their regions', async () => {
  await openApp(null);
  for (const handle of [
    'region-infusion-abdomen',
    'setup-add',
    'region-sensor-arm',
    'setup-done',
    'recommendation-log',
    'log-save',
  ])
    await tap(handle);
  expect(storedPlacements()).toMatchObject([{ zoneId: 'abdomen-lower-left', spot: expect.any(String) }]);
  expect(stored('zoneSettings').filter(({ enabled }) => enabled)).toHaveLength(6);
  expect(screen.getByTestId('on-now')).toHaveTextContent(/since 12:00 pm/);
});

test("a sensor's rest follows its wear until a rest is typed", async () => {
  await openApp(logOf(), { url: '/settings' });
  await tap({ name: 'Add a device' });
  expect(screen.queryByLabelText('Name')).toBeNull();
  await tap({ role: 'radio', name: 'Sensor (CGM)' });
  fireEvent.changeText(screen.getByLabelText('Stays on (days)'), '7');
  expect(screen.getByLabelText('Skin rests (days)')).toHaveDisplayValue('5');
  fireEvent.changeText(screen.getByLabelText('Skin rests (days)'), '9');
  fireEvent.changeText(screen.getByLabelText('Stays on (days)'), '14');
  await tap('save-device');
  expect(stored('deviceTypes')).toMatchObject([pump, sensor, { kind: 'sensor', wearDays: 14, restDays: 9 }]);
});

test('a pod ends the set on a yes, with one Undo, and a no is asked for once', async () => {
  const log = logOf([[pump, 'chest-left', 2]], { devices: [pump, { ...pump, id: 'pod', name: 'Pod' }] });
  await openApp(log);
  for (const handle of ['device-pod', 'recommendation-log', 'log-save', 'other-off-yes']) await tap(handle);
  const [set, pod] = storedPlacements();
  expect(set.removedAt).toBe(pod.placedAt);
  await tap('toast-undo');
  expect(storedPlacements()).toEqual(log.placements);

  for (const handle of ['recommendation-log', 'log-save', 'other-off-no', 'recommendation-log', 'log-save'])
    await tap(handle);
  expect(storedPlacements().map(({ removedAt }) => removedAt === null)).toEqual([true, false, true]);
});
