import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { color, corner, size, space } from '@/lib/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export interface Toast {
  message: string;
  failed?: boolean;
  undo?(): void;
}

/** For a form whose wrong field may be scrolled out of sight. */
export const CHECK_FIELDS: Toast = { message: 'Not saved. Check the marked field.', failed: true };

const SHOWN_FOR = 8000;

const CurrentToast = createContext<Toast | null>(null);
const ShowToast = createContext<(toast: Toast | null) => void>(() => {});

export function useShowToast(): (toast: Toast | null) => void {
  return useContext(ShowToast);
}

export function useToastIsShown(): boolean {
  return useContext(CurrentToast) !== null;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(
      toast.undo ? `${toast.message}. Undo is available.` : toast.message,
    );
    const timer = setTimeout(() => setToast(null), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ShowToast value={setToast}>
      <CurrentToast value={toast}>{children}</CurrentToast>
    </ShowToast>
  );
}

/** Where a screen or sheet shows the toast. It takes room in the layout, so it covers no control. */
export function ToastDock({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const toast = useContext(CurrentToast);
  const show = useShowToast();
  if (!toast) return null;
  return (
    <View style={style}>
      <View style={styles.toast} testID="toast">
        <View role="alert" style={styles.message}>
          <Icon
            name={toast.failed ? 'alert-circle' : 'checkmark-circle'}
            tint={toast.failed ? color.alertTint : color.toastAction}
          />
          <Text kind="small" bold tint={color.page}>
            {toast.message}
          </Text>
        </View>
        <Pressable
          role="button"
          aria-label={toast.undo ? 'Undo' : 'Dismiss'}
          testID={toast.undo && 'toast-undo'}
          onPress={() => {
            show(null);
            toast.undo?.();
          }}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          {toast.undo ? (
            <Text bold tint={color.toastAction}>
              Undo
            </Text>
          ) : (
            <Icon name="close" tint={color.page} />
          )}
        </Pressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { flexDirection: 'row', borderRadius: corner.field, backgroundColor: color.ink },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingVertical: 6,
  },
  action: { minHeight: size.compactControl + 6, justifyContent: 'center', paddingHorizontal: space.lg },
  pressed: { opacity: 0.6 },
});
