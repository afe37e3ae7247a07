import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';

import { PhonePalette, usePalette } from '@/components/ui/palette';
import { PhoneTextSize } from '@/components/ui/Text';

/** Colours what the app does not draw itself: the system's bars, the window and the navigator's own views. */
function Surfaces({ children }: { children: ReactNode }): ReactElement {
  const { scheme, page, card, ink, brand, divider } = usePalette();
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, background: page, card, text: ink, primary: brand, border: divider },
    };
  }, [scheme, page, card, ink, brand, divider]);
  // The window shows only behind transitions, so the app does without it if the call fails.
  useEffect(() => void setBackgroundColorAsync(page).catch(() => {}), [page]);

  const bars = scheme === 'dark' ? 'light' : 'dark';
  return (
    <ThemeProvider value={theme}>
      <StatusBar style={bars} />
      <NavigationBar style={bars} />
      <View style={{ flex: 1, backgroundColor: page }}>{children}</View>
    </ThemeProvider>
  );
}

/** Follows the phone's light or dark setting and its text size, live. */
export function Appearance({ children }: { children: ReactNode }): ReactElement {
  return (
    <PhonePalette>
      <PhoneTextSize>
        <Surfaces>{children}</Surfaces>
      </PhoneTextSize>
    </PhonePalette>
  );
}
