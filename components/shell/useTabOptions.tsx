import type { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ReactElement } from 'react';
import type { ColorValue } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/Icon';
import { color, textStyle, typeface } from '@/lib/theme';

export function tabIcon(name: IconName): (tab: { color: ColorValue; focused: boolean }) => ReactElement {
  return function TabIcon({ color: tint, focused }) {
    return <Icon name={focused ? name : (`${name}-outline` as IconName)} tint={tint} points={24} />;
  };
}

export function useTabOptions(): ComponentProps<typeof Tabs>['screenOptions'] {
  const { bottom } = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: color.brand,
    tabBarInactiveTintColor: color.inkQuiet,
    // Four labels share a phone's width, so as in the system's own tab bars they keep their size.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: {
      fontFamily: typeface.bold,
      fontSize: textStyle.small.size,
      lineHeight: textStyle.small.line,
    },
    tabBarStyle: { height: 58 + bottom, borderTopColor: color.divider },
  };
}
