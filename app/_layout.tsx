import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AppShell } from '@/components/shell/AppShell';
import { ScreenCrash } from '@/components/shell/CrashScreen';
import { useLessMotion } from '@/components/shell/useLessMotion';
import { useApp } from '@/lib/state/store';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

// A screen opened by its address has the tabs behind it to go back to.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  const isSetUp = useApp((state) => state.logbook.deviceTypes.length > 0);
  const animation = useLessMotion() ? 'none' : 'default';
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false, animation }} unstable_screenErrorBoundary={ScreenCrash}>
        <Stack.Protected guard={isSetUp}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="export" />
          <Stack.Screen name="report" />
          <Stack.Screen name="coming-up" />
          <Stack.Screen name="skin" />
          <Stack.Screen name="mark" />
          <Stack.Screen name="pause" />
          <Stack.Screen name="zones/[kind]" />
          <Stack.Screen name="placement/[id]" />
        </Stack.Protected>
        <Stack.Protected guard={!isSetUp}>
          <Stack.Screen name="setup" />
        </Stack.Protected>
      </Stack>
    </AppShell>
  );
}
