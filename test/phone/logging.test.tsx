import storage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, BackHandler, DeviceEventEmitter, ScrollView, View } from 'react-native';

import { DAY, HOUR, toIso } from '@/lib/rules/time/instants';
import { daysAgo, logOf, NOW, pump, sensor } from '@/test/support/logs';

import {
  isAndroid,
  openApp,
  perform,
  pickTime,
  returnAfter,
  stored,
  storedPlacements,
  tap,
  touchZone,
  wait,
  zoneName,
} from './driver';
import { haptics, phone } from './fakes';

const wearing = () => logOf([[pump, 'abdomen-upper-left', 2.9]]);

test('first launch leads to a logged site in two taps, with a haptic and an announced toast', async () => {
  await openApp(null);
  await tap({ name: 'Done' });
  await tap('recommendation-log');
  await tap('log-save');

  expect(storedPlacements()).toMatchObject([{ zoneId: 'abdomen-lower-left', removedAt: null }]);
  expect(zoneName('abdomen-lower-left')).toBe('Abdomen lower-left, active, pump set on');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Pump set logged: Abdomen lower-left. Undo is available.',
  );
  expect([haptics.impactAsync.mock.calls, haptics.performAndroidHapticsAsync.mock.calls]).toEqual(
    isAndroid ? [[], [['virtual-key']]] : [[['light']], []],
  );
});

test('a tap on a zone logs it once however often Save is tapped, and Undo puts back what it ended', async () => {
  await openApp(wearing());
  await touchZone('tap', 'thigh-front-right');
  expect(screen.getByText(/^Ends Abdomen upper-left/)).toBeOnTheScreen();
  fireEvent.press(screen.getByTestId('log-save'));
  await tap('log-save');

  const [ended, logged, ...others] = storedPlacements();
  expect([ended.removedAt, logged.zoneId, others]).toEqual([logged.placedAt, 'thigh-front-right', []]);
  await tap('toast-undo');
  expect(storedPlacements()).toEqual(wearing().placements);
});

test('a failed write says so and keeps the form', async () => {
  await openApp(wearing());
  await tap('recommendation-log');
  fireEvent.changeText(screen.getByTestId('log-note'), 'stung');
  storage.failWrites();
  await tap('log-save');
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(storedPlacements()).toHaveLength(1);

  await tap('log-save');
  expect(storedPlacements()[1].note).toBe('stung');
});

test("the platform's picker back-dates an entry, and a time in the future is refused", async () => {
  await openApp(wearing());
  await tap('recommendation-log');
  await tap('log-when');
  await pickTime('Placed at', NOW + HOUR);
  expect(screen.getByText('This time is more than 5 minutes in the future')).toBeOnTheScreen();
  expect(screen.getByTestId('log-save')).toBeDisabled();

  await pickTime('Placed at', daysAgo(1));
  await tap('log-save');
  expect(storedPlacements()[1].placedAt).toBe(toIso(daysAgo(1)));
});

test('picking the same minute again keeps the stored instant, and makes no overlap', async () => {
  const log = logOf([
    [pump, 'arm-left', 5],
    [pump, 'arm-right', 2 - 42 / 86_400],
  ]);
  await openApp(log, { url: '/placement/p1' });
  await pickTime('Placed at', daysAgo(2));
  await tap('detail-save');
  expect(screen).toHavePathname('/history');
  expect(storedPlacements().map(({ placedAt }) => placedAt)).toEqual(
    log.placements.map(({ placedAt }) => placedAt),
  );
});

test('the keyboard scrolls the note into sight', async () => {
  await openApp(wearing());
  await tap('recommendation-log');
  jest.spyOn(View.prototype, 'measureLayout').mockImplementationOnce((_, report) => report(0, 300));
  fireEvent(screen.getByTestId('log-note'), 'focus', { nativeEvent: { target: 1 } });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } }));
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 292 });
});

test('the back button discards the sheet', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openApp(wearing());
  await tap('recommendation-log');
  act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  await wait();
  expect(screen.queryByTestId('log-save')).toBeNull();
  expect(storedPlacements()).toHaveLength(1);
});

test('a screen reader can log or inspect a zone, and then meets only the sheet', async () => {
  await openApp(wearing());
  await perform('zone-abdomen-upper-left', 'activate');
  expect(screen.root.findAllByProps({ accessibilityViewIsModal: true })).not.toEqual([]);
  expect(screen.getByText('The pump set is here now')).toBeOnTheScreen();
  expect(screen.queryByTestId('recommendation')).toBeNull();
  await tap({ name: 'Cancel' });
  await perform('zone-abdomen-upper-left', 'details');
  expect(screen.getByText('Last 90 days')).toBeOnTheScreen();
});

async function doubleTapInVoiceOver(testId) {
  fireEvent(screen.getByTestId(testId), 'accessibilityTap');
  await wait();
}

test.each([
  ['touch', (zoneId) => touchZone('tap', zoneId), tap],
  [
    'accessibility action',
    (zoneId) => perform(`zone-${zoneId}`, 'activate'),
    (spot) => perform(spot, 'activate'),
  ],
  ["VoiceOver's double tap", (zoneId) => doubleTapInVoiceOver(`zone-${zoneId}`), doubleTapInVoiceOver],
])(
  'a spot, a problem and a mark are logged by %s, and one Undo takes all back',
  async (_, openZone, chooseSpot) => {
    await openApp(wearing());
    await openZone('thigh-front-right');
    await tap('log-spot');
    await chooseSpot('spot-middle');
    for (const handle of ['old-site', 'problem-blocked', 'skin-lump', 'log-save']) await tap(handle);

    expect(storedPlacements()).toMatchObject([
      { problems: ['blocked'] },
      { zoneId: 'thigh-front-right', spot: 'middle', problems: [] },
    ]);
    expect(stored('skinMarks')).toMatchObject([{ kind: 'lump', zoneId: 'abdomen-upper-left' }]);
    expect(zoneName('abdomen-upper-left')).toMatch(/lump/);
    await tap('toast-undo');
    expect([storedPlacements(), stored('skinMarks')]).toEqual([wearing().placements, []]);
  },
);

test('a long press leads to marking the device removed, with a problem', async () => {
  await openApp(wearing());
  await touchZone('hold', 'abdomen-upper-left');
  await tap({ name: 'Mark the pump set removed' });
  await tap({ role: 'checkbox', name: 'Fell off' });
  await tap('removal-save');
  expect(storedPlacements()[0].problems).toEqual(['fellOff']);
  expect(zoneName('abdomen-upper-left')).toBe('Abdomen upper-left, resting, ready in 14 days');
});

test('coming back days later brings the statuses and the selected device up to date', async () => {
  await openApp(
    logOf([
      [pump, 'chest-left', 15, 12],
      [pump, 'chest-right', 2],
      [sensor, 'arm-left', 6],
    ]),
  );
  expect(screen.getByTestId('device-pump')).toBeChecked();
  await returnAfter(4 * DAY);
  expect(zoneName('chest-left')).toBe('Left upper chest, ready');
  expect(screen.getByTestId('device-sensor')).toBeChecked();
});

test.each(['GMT+5:30:1', 'Etc/Unknown', null])(
  'with the time zone %s, the app opens and logs',
  async (timeZone) => {
    await openApp(wearing(), { settings: { timeZone } });
    await tap('recommendation-log');
    await tap('log-save');
    expect(storedPlacements()).toHaveLength(2);
    expect(screen.queryByText("Couldn't save, try again")).toBeNull();
  },
);

test('times follow a change of time zone and clock format without a restart', async () => {
  await openApp(wearing(), { url: '/history' });
  expect(screen.getByText('Sun 3 Jan, 2:24 pm')).toBeOnTheScreen();
  Object.assign(phone, { timeZone: 'Asia/Tokyo', uses24hourClock: true });
  await returnAfter(HOUR);
  expect(screen.getByText('Mon 4 Jan, 04:24')).toBeOnTheScreen();
});
