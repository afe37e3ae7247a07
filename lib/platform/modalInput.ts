import { AccessibilityInfo, BackHandler, type View } from 'react-native';

/** Lets Android's back button dismiss a sheet, until released. */
export function claimInput(dismiss: () => void): () => void {
  const back = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });
  return () => back.remove();
}

export function moveFocusTo(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
