import {
  createContext,
  Fragment,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_TIME, shielded } from './TapShield';
import { useShowToast } from './Toast';

export interface Sheets {
  /** The element holds its own form state, and is mounted afresh for each opening. */
  open(sheet: ReactElement): void;
  close(): void;
}

interface Shown {
  sheet: ReactElement;
  opening: number;
  closing: boolean;
}

const SheetsContext = createContext<Sheets>({ open() {}, close() {} });
const SheetIsOpen = createContext(false);

export function useSheets(): Sheets {
  return useContext(SheetsContext);
}

export function useSheetIsOpen(): boolean {
  return useContext(SheetIsOpen);
}

/** Keeps its content mounted, and out of reach of screen readers and keyboards while it is covered. */
export function Coverable({ covered, children }: { covered: boolean; children: ReactNode }): ReactElement {
  return (
    <View style={styles.fill} collapsable={false} aria-hidden={covered} {...{ inert: covered }}>
      {children}
    </View>
  );
}

/** Shows one sheet at a time above the whole app. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [shown, setShown] = useState<Shown | null>(null);
  const showToast = useShowToast();
  const sheets = useMemo<Sheets>(
    () => ({
      open(sheet) {
        // An old failure would pass for this sheet's. An Undo keeps its time.
        showToast((toast) => (toast?.failed ? null : toast));
        Keyboard.dismiss();
        setShown((before) => ({ sheet, opening: (before?.opening ?? 0) + 1, closing: false }));
      },
      close: shielded(() => {
        showToast((toast) => (toast?.aboutFields ? null : toast));
        Keyboard.dismiss();
        setShown((before) => before && { ...before, closing: true });
      }),
    }),
    [showToast],
  );

  const closing = shown?.closing;
  useEffect(() => {
    if (!closing) return;
    const timer = setTimeout(() => setShown(null), DOUBLE_TAP_TIME);
    return () => clearTimeout(timer);
  }, [closing]);

  const isOpen = closing === false;
  return (
    <SheetsContext value={sheets}>
      <SheetIsOpen value={isOpen}>
        <Coverable covered={isOpen}>{children}</Coverable>
        {shown && <Fragment key={shown.opening}>{shown.sheet}</Fragment>}
      </SheetIsOpen>
    </SheetsContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
