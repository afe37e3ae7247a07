import storage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Dimensions, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { session } from '@/lib/state/store';
import { NOW } from '@/test/support/logs';

import { closeSystemSheets, datePicker, phone } from './fakes';

export const isAndroid = Platform.OS === 'android';

const laidOut = new WeakSet();

/** Nothing lays views out under Jest, so each that waits for its layout is given one, once. */
function layOut() {
  for (const view of screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    if (laidOut.has(view)) continue;
    laidOut.add(view);
    view.props.onLayout({ persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 500 } } });
  }
}

export async function wait(milliseconds = 500) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  act(layOut);
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Opens the app on a phone whose storage holds `logbook`, or nothing. */
export async function openApp(logbook, { url = '/', settings, beforeLaunch } = {}) {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: settings?.fontScale ?? 1 } });
  Object.assign(
    phone,
    { picked: null, timeZone: 'America/New_York', uses24hourClock: false, regionCode: 'US' },
    settings,
  );
  closeSystemSheets();
  await jest.advanceTimersByTimeAsync(0);
  phone.shared = [];
  phone.files.clear();
  phone.folders.clear();
  storage.failWrites({ count: 0 });
  await session.replace(logbook);
  await session.readRaw();
  session.store.setState(session.store.getInitialState());
  beforeLaunch?.();
  renderRouter('./app', { initialUrl: url });
  await wait();
}

/** By test id or by the name that a screen reader gives it. */
export async function tap(handle) {
  fireEvent.press(
    typeof handle === 'string'
      ? screen.getByTestId(handle)
      : screen.getByRole(handle.role ?? 'button', handle),
  );
  await wait();
}

export async function touchZone(gesture, zoneId) {
  act(() =>
    fireGestureHandler(getByGestureTestId(`${gesture}-${zoneId}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END },
    ]),
  );
  await wait();
}

/** Picks a time as each platform does. Android takes two dialogs, and both zero the seconds. */
export async function pickTime(label, instant) {
  const picked = new Date(Math.floor(instant / 60_000) * 60_000);
  if (!isAndroid) return fireEvent(screen.getByLabelText(label), 'valueChange', {}, picked);
  for (const mode of ['date', 'time']) {
    await tap({ name: new RegExp(`^${label}, ${mode}`) });
    const [dialog] = datePicker.DateTimePickerAndroid.open.mock.lastCall;
    expect(dialog.mode).toBe(mode);
    act(() => dialog.onValueChange({}, picked));
  }
}

export async function returnAfter(milliseconds) {
  const tell = (status) =>
    act(() =>
      AppState.addEventListener.mock.calls.forEach(
        ([event, listener]) => event === 'change' && listener(status),
      ),
    );
  tell('background');
  jest.setSystemTime(Date.now() + milliseconds);
  tell('active');
  await wait(0);
}

export async function perform(testId, actionName) {
  fireEvent(screen.getByTestId(testId), 'accessibilityAction', { nativeEvent: { actionName } });
  await wait();
}

export const stored = (name) => JSON.parse(storage.values.get(`${name}.v1`));
export const storedPlacements = () => stored('placements');

export const zoneName = (zoneId) => {
  const { props } = screen.getByTestId(`zone-${zoneId}`);
  return props['aria-label'] ?? props.accessibilityLabel;
};
