import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Coverable, SheetHost } from '@/components/ui/SheetHost';
import { TapShield } from '@/components/ui/TapShield';
import { ToastProvider, useShowToast } from '@/components/ui/Toast';
import { useApp } from '@/lib/state/store';
import { useLifecycle } from '@/lib/state/useLifecycle';
import { typeface } from '@/lib/theme';

import { Appearance } from './Appearance';
import { DamageScreen, NewerLogScreen } from './DamageScreen';
import { OtherTabCover } from './OtherTabCover';

preventAutoHideAsync();

// scripts/subset-fonts.mjs makes these. They load while the log is read.
const fonts = loadFonts({
  [typeface.regular]: require('@/assets/fonts/regular.ttf'),
  [typeface.bold]: require('@/assets/fonts/bold.ttf'),
  [typeface.icons]: require('@/assets/fonts/icons.ttf'),
  // The system's font stands in for one that fails.
}).catch(() => {});

function LaunchWarning(): null {
  const warning = useApp((state) => state.warning);
  const showToast = useShowToast();
  useEffect(() => {
    if (warning) showToast({ message: warning, failed: true });
  }, [warning, showToast]);
  return null;
}

/** Shows `children` once the log has been read, and never if it could not be. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  useLifecycle();
  const phase = useApp((state) => state.phase);
  const openElsewhere = useApp((state) => state.openElsewhere);
  const [hasFonts, setHasFonts] = useState(false);
  useEffect(() => void fonts.then(() => setHasFonts(true)), []);
  const started = phase !== 'loading' && hasFonts;

  useEffect(() => {
    if (started) hideSplash();
  }, [started]);

  const screen = { loading: null, ready: children, damaged: <DamageScreen />, newer: <NewerLogScreen /> }[
    phase
  ];
  return (
    <GestureHandlerRootView style={styles.app}>
      <Appearance>
        <Coverable covered={openElsewhere}>
          <ToastProvider>
            <SheetHost>{started && screen}</SheetHost>
            {started && <LaunchWarning />}
          </ToastProvider>
        </Coverable>
        {openElsewhere && <OtherTabCover />}
        <TapShield />
      </Appearance>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // A right-to-left layout would swap the touch targets and not the drawing under them. A page's direction is its own.
  app: { flex: 1, ...(Platform.OS !== 'web' && { direction: 'ltr' }) },
});
