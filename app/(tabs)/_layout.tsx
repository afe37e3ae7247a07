import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { ScreenCrash } from '@/components/shell/CrashScreen';
import { tabIcon, useTabOptions } from '@/components/shell/useTabOptions';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={useTabOptions()} unstable_screenErrorBoundary={ScreenCrash}>
      <Tabs.Screen name="index" options={{ title: 'Body', tabBarIcon: tabIcon('body') }} />
      <Tabs.Screen name="history" options={{ title: 'History', tabBarIcon: tabIcon('list') }} />
      <Tabs.Screen name="patterns" options={{ title: 'Patterns', tabBarIcon: tabIcon('analytics') }} />
      <Tabs.Screen name="settings" options={{ title: 'Settings', tabBarIcon: tabIcon('settings') }} />
    </Tabs>
  );
}
