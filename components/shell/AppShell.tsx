import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { iconFont } from '@/components/ui/Icon';
import { SheetHost } from '@/components/ui/SheetHost';
import { ToastProvider } from '@/components/ui/Toast';
import { useApp } from '@/lib/state/store';
import { useLifecycle } from '@/lib/state/useLifecycle';
import { color } from '@/lib/theme';

import { DamageScreen } from './DamageScreen';

preventAutoHideAsync();

/** Shows `children` once the log has been read, and never if it could not be. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  useLifecycle();
  const phase = useApp((state) => state.phase);
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_700Bold, ...iconFont });
  const started = phase !== 'loading' && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (started) hideSplash();
  }, [started]);

  return (
    <GestureHandlerRootView style={styles.app}>
      <StatusBar style="dark" />
      <ToastProvider>
        <SheetHost>{started && (phase === 'damaged' ? <DamageScreen /> : children)}</SheetHost>
      </ToastProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: color.page } });
