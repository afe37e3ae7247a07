import { fireEvent, screen } from 'expo-router/testing-library';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';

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

test("past the largest text size, a line's height stops growing as its letters do", async () => {
  await openApp(logOf(), { settings: { fontScale: 3 } });
  const { line, maxScale } = textStyle.small;
  const { lineHeight } = styleOf(screen.getByText('Never used'));
  expect(lineHeight * (isAndroid ? 3 : maxScale)).toBeCloseTo(line * maxScale);
});
