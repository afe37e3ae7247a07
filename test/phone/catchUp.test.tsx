import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { daysAgo, isoAgo, logOf, pump } from '@/test/support/logs';

import { openApp, perform, pickTime, storedPlacements, tap, touchZone } from './driver';

const forgotten = () => logOf([[pump, 'arm-left', 6]]);

test('a forgotten change is mended by touch, at a time from the picker', async () => {
  await openApp(forgotten());
  await tap('still-on-no');
  await tap('choose-chest-left');
  await tap({ role: 'radio', name: 'Another time' });
  await pickTime('Placed at', daysAgo(2));
  await tap('since-exact');
  await tap('catch-up-save');
  expect(storedPlacements()).toMatchObject([
    { removedAt: isoAgo(2), endEstimated: false },
    { zoneId: 'chest-left', placedAt: isoAgo(2), startEstimated: false, removedAt: null },
  ]);
});

test('a screen reader goes from a zone through catching up and back, and its focus follows', async () => {
  await openApp(forgotten());
  await perform('zone-chest-right', 'activate');
  fireEvent.changeText(screen.getByTestId('log-note'), 'kept');
  AccessibilityInfo.sendAccessibilityEvent.mockClear();
  await tap({ name: 'No, changed earlier' });
  await tap({ role: 'radio', name: /most likely/ });
  await tap({ name: 'Save' });
  await tap({ name: /^Time, Now/ });
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(3);
  await tap({ name: 'Save' });
  expect(storedPlacements()).toMatchObject([
    { removedAt: isoAgo(3), endEstimated: true },
    { zoneId: 'abdomen-lower-right', startEstimated: true },
    { zoneId: 'chest-right', note: 'kept' },
  ]);
});

test('"Yes" in Quick Log confirms the wear in the same save', async () => {
  await openApp(forgotten());
  await touchZone('tap', 'chest-right');
  await tap('still-on-yes');
  expect(storedPlacements()[0].stillOnAt).toBe(null);
  await tap('log-save');
  const [old, latest] = storedPlacements();
  expect(old.stillOnAt).toBe(latest.placedAt);
});
