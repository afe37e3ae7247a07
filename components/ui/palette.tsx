import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK, LIGHT, type Palette } from '@/lib/theme';

const CurrentPalette = createContext(LIGHT);

/** Follows the phone's light or dark setting. */
export function PhonePalette({ children }: { children: ReactNode }): ReactElement {
  return <CurrentPalette value={useColorScheme() === 'dark' ? DARK : LIGHT}>{children}</CurrentPalette>;
}

/** For what is exported. */
export function LightPalette({ children }: { children: ReactNode }): ReactElement {
  return <CurrentPalette value={LIGHT}>{children}</CurrentPalette>;
}

export function usePalette(): Palette {
  return useContext(CurrentPalette);
}

/** Gives a hook for styles that hold colours. They are made once for each palette. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(create: (palette: Palette) => T): () => T {
  const made: Partial<Record<Palette['scheme'], T>> = {};
  const stylesFor = (palette: Palette): T => (made[palette.scheme] ??= StyleSheet.create(create(palette)));
  return function useStyles() {
    return stylesFor(usePalette());
  };
}
