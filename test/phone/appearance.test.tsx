import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform, StatusBar, StyleSheet, useColorScheme } from 'react-native';

import { DARK, LIGHT, textStyle } from '@/lib/theme';
import { logOf } from '@/test/support/logs';

import { isAndroid, openApp, tap } from './driver';
import { navigationBar, systemUi } from './fakes';

const styleOf = ({ props }) => StyleSheet.flatten(props.style);

afterEach(() => useColorScheme.mockReturnValue('light'));

test.each([
  ['dark', DARK, 'light'],
  ['light', LIGHT, 'dark'],
])('the window, the bars and the picker follow the %s setting', async (scheme, palette, icons) => {
  useColorScheme.mockReturnValue(scheme);
  await openApp(logOf());
  expect(systemUi.setBackgroundColorAsync).toHaveBeenLastCalledWith(palette.page);
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(`${icons}-content`);
  expect(navigationBar.default.setStyle.mock.lastCall).toEqual(isAndroid ? [icons] : undefined);

  await tap('recommendation-log');
  await tap('log-when');
  // Android's dialogs take the app's day and night theme.
  expect(screen.queryByLabelText('Placed at')?.props.themeVariant).toBe(isAndroid ? undefined : scheme);
});

test('a window that refuses its colour does not stop the app', async () => {
  systemUi.setBackgroundColorAsync.mockRejectedValueOnce(new Error('No activity'));
  await openApp(logOf());
  expect(screen.getByTestId('recommendation')).toBeOnTheScreen();
});

test('the layout runs left to right, and controls ripple on Android', async () => {
  await openApp(logOf());
  let root = screen.getByTestId('zone-chest-left');
  while (root && !styleOf(root)?.direction) root = root.parent;
  expect(styleOf(root).direction).toBe('ltr');
  expect(screen.getByTestId('recommendation-log').props.nativeForegroundAndroid?.type).toBe(
    isAndroid ? 'RippleAndroid' : undefined,
  );
});

test('the shield against a second tap has a background, which Android needs to see it', async () => {
  await openApp(logOf());
  await tap('recommendation-log');
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  const shield = screen.getByTestId('tap-shield', { includeHiddenElements: true });
  expect(styleOf(shield).backgroundColor).toMatch(/^rgba\(0, 0, 0, 0\.0*[1-9]/);
});

test.each([
  [33, isAndroid ? textStyle.title.maxScale / 2 : 1],
  [34, 1],
])(
  "a title's line is capped as its letters are only where Android scales it in full: API %i",
  async (version, share) => {
    const api = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    await openApp(logOf(), { url: '/zones/sensor', settings: { fontScale: 2 } });
    expect(styleOf(screen.getByText('Where do sensors go?')).lineHeight).toBe(textStyle.title.line * share);
    api.mockRestore();
  },
);

test('every action that a screen reader lists has a label', async () => {
  await openApp(logOf([], { prefs: { trackSpots: true } }));
  await tap('recommendation-log');
  if (screen.queryByTestId('log-spot')) await tap('log-spot');
  const actions = screen.UNSAFE_root.findAll(({ props }) => props.accessibilityActions).flatMap(
    ({ props }) => props.accessibilityActions,
  );
  expect(actions).toContainEqual({ name: 'activate', label: 'Choose this spot' });
  expect(actions.filter(({ label }) => !label)).toEqual([]);
});
