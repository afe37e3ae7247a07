import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

/** Also long enough for a sheet to slide in or out. */
export const DOUBLE_TAP_TIME = 300;

/** Android's gesture handler looks through a view that has no background, and `transparent` is none. */
export const TOUCH_BLOCKER = {
  position: 'absolute',
  inset: 0,
  backgroundColor: 'rgba(0, 0, 0, 0.01)',
} as const;

const raised = createStore(() => 0);

/** For a tap that puts something else under the finger, which the second half of a double tap must not reach. */
export function shieldFromSecondTap(): void {
  raised.setState((count) => count + 1);
}

/** `change`, with the shield raised first. */
export function shielded<Args extends unknown[]>(change: (...args: Args) => void): (...args: Args) => void {
  return (...args) => {
    shieldFromSecondTap();
    change(...args);
  };
}

export function TapShield(): ReactElement | null {
  const count = useStore(raised);
  useEffect(() => {
    if (count === 0) return;
    const timer = setTimeout(() => raised.setState(0), DOUBLE_TAP_TIME);
    return () => clearTimeout(timer);
  }, [count]);
  return count > 0 ? <View style={styles.shield} collapsable={false} testID="tap-shield" /> : null;
}

const styles = StyleSheet.create({ shield: TOUCH_BLOCKER });
