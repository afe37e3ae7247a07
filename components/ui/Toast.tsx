import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, type StyleProp, View, type ViewStyle } from 'react-native';

import { corner, size, space } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { themedStyles } from './palette';
import { shielded } from './TapShield';
import { Text, useStackedLayout } from './Text';
import { Touch } from './Touch';

export interface Toast {
  message: string;
  failed?: boolean;
  /** The first field that has an error scrolls into sight. */
  aboutFields?: boolean;
  undo?(): void;
  /** A second line, with a button of its own. */
  sequel?: { message: string; label: string; onPress(): void };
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
      [toast.undo ? `${toast.message}. Undo is available.` : toast.message, toast.sequel?.message]
        .join(' ')
        .trim(),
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

interface ToastLineProps {
  icon: IconName;
  message: string;
  /** Without one, the button dismisses the toast. */
  label?: string;
  onPress?(): void;
  testID?: string;
}

function ToastLine({ icon, message, label, onPress, testID }: ToastLineProps): ReactElement {
  const show = useShowToast();
  const styles = useStyles();
  const stacked = useStackedLayout();
  const act = shielded(() => {
    show(null);
    onPress?.();
  });
  return (
    <View style={stacked && label ? undefined : styles.line}>
      <View role="alert" style={styles.message}>
        <Icon name={icon} tint={icon === 'alert-circle' ? 'toastAlert' : 'toastAction'} />
        <Text kind="small" bold tint="onToast">
          {message}
        </Text>
      </View>
      <Touch
        role="button"
        aria-label={label ?? 'Dismiss'}
        testID={testID}
        onPress={act}
        pressedFill="toastPressed"
        style={styles.action}
      >
        {label ? (
          <Text bold tint="toastAction">
            {label}
          </Text>
        ) : (
          <Icon name="close" tint="onToast" />
        )}
      </Touch>
    </View>
  );
}

/** Where a screen or sheet shows the toast. It takes room in the layout, so it covers no control. */
export function ToastDock({ shows, style }: ToastDockProps): ReactElement | null {
  const toast = useToast();
  const styles = useStyles();
  if (!toast || !shows(toast)) return null;
  const { failed, message, undo, sequel } = toast;
  return (
    <View style={style}>
      <View style={styles.toast} testID="toast">
        <ToastLine
          icon={failed ? 'alert-circle' : 'checkmark-circle'}
          message={message}
          {...(undo && { label: 'Undo', onPress: undo, testID: 'toast-undo' })}
        />
        {sequel && <ToastLine icon="calendar-outline" {...sequel} testID="toast-sequel" />}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ toast }) => ({
  line: { flexDirection: 'row' },
  toast: { borderRadius: corner.field, backgroundColor: toast },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: 6,
  },
  action: {
    minHeight: size.compactControl + 6,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: corner.field,
  },
}));
