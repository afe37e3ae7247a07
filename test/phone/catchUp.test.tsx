import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { daysAgo, isoAgo, logOf, pump } from '@/test/support/logs';
import { leftForStay, plannedZones } from '@/test/support/plans';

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
  await tap({ name: 'Save 1 site' });
  await tap({ name: /^Time, Now/ });
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(4);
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

test('after a set came off early, four taps store every site of the stay', async () => {
  const log = leftForStay();
  const used = plannedZones(log).slice(0, 3);
  await openApp(log);
  await tap('still-on-no');
  await tap(`choose-${used[2]}`);
  expect(screen.getAllByTestId('catch-up-row')).toHaveLength(2);
  await tap('catch-up-now');
  await tap({ name: 'Save 3 sites' });
  expect(storedPlacements().map(({ zoneId }) => zoneId)).toEqual(['chest-left', ...used]);
});

test('Quick Log repeats each caution for its own place, and Save stays Save', async () => {
  const bled = (days) => [pump, 'chest-right', days, days - 3, { problems: ['bled'] }];
  await openApp(logOf([bled(90), bled(60)], { devices: [pump], marks: [['lump', 'chest-right', 50, 30]] }));
  await touchZone('tap', 'chest-right');
  const [lump, problems] = screen.getAllByTestId('log-caution');
  expect(lump).toHaveTextContent(/A lump here/);
  expect(problems).toHaveTextContent(/had a problem/);
  expect(screen.getByTestId('log-save')).toHaveTextContent('Save');
  await tap({ name: 'Change zone' });
  await tap('choose-chest-left');
  expect(screen.queryByTestId('log-caution')).toBeNull();
});
