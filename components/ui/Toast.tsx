import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, type StyleProp, View, type ViewStyle } from 'react-native';

import { corner, size, space } from '@/lib/theme';

import { Icon } from './Icon';
import { themedStyles } from './palette';
import { shielded } from './TapShield';
import { Text } from './Text';
import { Touch } from './Touch';

export interface Toast {
  message: string;
  failed?: boolean;
  /** The first field that has an error scrolls into sight. */
  aboutFields?: boolean;
  undo?(): void;
}

type ShowToast = (toast: Toast | null | ((shown: Toast | null) => Toast | null)) => void;

export const fieldsToast = (): Toast => ({
  message: 'Not saved. Check the marked field.',
  failed: true,
  aboutFields: true,
});

const SHOWN_FOR = 8000;

const CurrentToast = createContext<Toast | null>(null);
const ToastSetter = createContext<ShowToast>(() => {});

export function useShowToast(): ShowToast {
  return useContext(ToastSetter);
}

export function useToast(): Toast | null {
  return useContext(CurrentToast);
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
    <ToastSetter value={setToast}>
      <CurrentToast value={toast}>{children}</CurrentToast>
    </ToastSetter>
  );
}

interface ToastDockProps {
  /** Which toasts show here. */
  shows(toast: Toast): boolean;
  style?: StyleProp<ViewStyle>;
}

/** Where a screen or sheet shows the toast. It takes room in the layout, so it covers no control. */
export function ToastDock({ shows, style }: ToastDockProps): ReactElement | null {
  const toast = useToast();
  const show = useShowToast();
  const styles = useStyles();
  if (!toast || !shows(toast)) return null;
  const act = shielded(() => {
    show(null);
    toast.undo?.();
  });
  return (
    <View style={style}>
      <View style={styles.toast} testID="toast">
        <View role="alert" style={styles.message}>
          <Icon
            name={toast.failed ? 'alert-circle' : 'checkmark-circle'}
            tint={toast.failed ? 'toastAlert' : 'toastAction'}
          />
          <Text kind="small" bold tint="onToast">
            {toast.message}
          </Text>
        </View>
        <Touch
          role="button"
          aria-label={toast.undo ? 'Undo' : 'Dismiss'}
          testID={toast.undo && 'toast-undo'}
          onPress={act}
          pressedFill="toastPressed"
          style={styles.action}
        >
          {toast.undo ? (
            <Text bold tint="toastAction">
              Undo
            </Text>
          ) : (
            <Icon name="close" tint="onToast" />
          )}
        </Touch>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ toast }) => ({
  toast: { flexDirection: 'row', borderRadius: corner.field, backgroundColor: toast },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingVertical: 6,
  },
  action: {
    minHeight: size.compactControl + 6,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: corner.field,
  },
}));
