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

import { session } from '@/lib/state/store';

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

/** Also long enough for a sheet to slide in or out. */
export const DOUBLE_TAP_TIME = 300;

const SheetsContext = createContext<Sheets>({ open() {}, close() {} });
const SheetIsOpen = createContext(false);

export function useSheets(): Sheets {
  return useContext(SheetsContext);
}

export function useSheetIsOpen(): boolean {
  return useContext(SheetIsOpen);
}

/** Shows one sheet at a time above the whole app, and hides the app from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [shown, setShown] = useState<Shown | null>(null);
  const showToast = useShowToast();
  const sheets = useMemo<Sheets>(
    () => ({
      open(sheet) {
        // Sheets prefill and judge times, and the store's clock can be a minute old.
        session.tick();
        showToast(null);
        Keyboard.dismiss();
        setShown((before) => ({ sheet, opening: (before?.opening ?? 0) + 1, closing: false }));
      },
      close() {
        Keyboard.dismiss();
        setShown((before) => before && { ...before, closing: true });
      },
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
        <View style={styles.app} collapsable={false} aria-hidden={isOpen} {...{ inert: isOpen }}>
          {children}
        </View>
        {shown && <Fragment key={shown.opening}>{shown.sheet}</Fragment>}
      </SheetIsOpen>
    </SheetsContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
