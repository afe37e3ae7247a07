import type { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ReactElement } from 'react';
import type { ColorValue } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/components/ui/palette';
import { textStyle, typeface } from '@/lib/theme';

type TabIconName = 'body' | 'list' | 'analytics' | 'settings';

export function tabIcon(name: TabIconName): (tab: { color: ColorValue; focused: boolean }) => ReactElement {
  return function TabIcon({ color, focused }) {
    return <Icon name={focused ? name : `${name}-outline`} ink={color} points={24} />;
  };
}

export function useTabOptions(): ComponentProps<typeof Tabs>['screenOptions'] {
  const { bottom } = useSafeAreaInsets();
  const palette = usePalette();
  return {
    headerShown: false,
    tabBarActiveTintColor: palette.brand,
    tabBarInactiveTintColor: palette.inkQuiet,
    // Four labels share a phone's width, so as in the system's own tab bars they keep their size.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: {
      fontFamily: typeface.bold,
      fontSize: textStyle.small.size,
      lineHeight: textStyle.small.line,
    },
    tabBarStyle: { height: 58 + bottom },
  };
}
