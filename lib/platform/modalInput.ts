import { AccessibilityInfo, BackHandler, type View } from 'react-native';

/** Moves the screen reader into a sheet and lets Android's back button dismiss it, until released. */
export function claimInput(heading: View, dismiss: () => void): () => void {
  AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');
  const back = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });
  return () => back.remove();
}
