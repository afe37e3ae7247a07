import type { PressableProps } from 'react-native';

/** For a target on a drawing: a touch, VoiceOver's double tap and TalkBack's each reach it directly. */
export function activatedBy(onPress: () => void, label: string): PressableProps & { style?: never } {
  return {
    onPress,
    onAccessibilityTap: onPress,
    onAccessibilityAction: onPress,
    accessibilityActions: [{ name: 'activate', label }],
  };
}
