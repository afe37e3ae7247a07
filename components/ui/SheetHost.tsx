import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SheetFrame } from './SheetFrame';
import { DOUBLE_TAP_TIME, shielded } from './TapShield';
import { useShowToast } from './Toast';

/** A sheet's element holds its own form state, and is mounted afresh for each opening. */
export interface Sheets {
  /** In place of any that is showing. */
  open(sheet: ReactElement): void;
  /** As a further step of the one that is showing, which keeps its state. With none showing, it opens. */
  push(step: ReactElement): void;
  /** Leaves the present step, and closes the sheet if that was its first. */
  back(): void;
  close(): void;
}

interface Shown {
  steps: ReactElement[];
  opening: number;
  closing: boolean;
}

const SheetsContext = createContext<Sheets>({ open() {}, push() {}, back() {}, close() {} });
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
  const sheets = useMemo<Sheets>(() => {
    /** `stepsFrom` is given the steps that are showing. With none left, the last slides away. */
    const show = shielded((stepsFrom: (steps: ReactElement[]) => ReactElement[]) => {
      Keyboard.dismiss();
      setShown((before) => {
        const showing = before && !before.closing ? before.steps : [];
        const steps = stepsFrom(showing);
        if (steps.length === 0) return before && { ...before, closing: true };
        return { steps, closing: false, opening: (before?.opening ?? 0) + Number(steps[0] !== showing[0]) };
      });
    });
    // An old failure would pass for the new sheet's. An Undo keeps its time.
    const dropToast = (which: 'failed' | 'aboutFields'): void =>
      showToast((toast) => (toast?.[which] ? null : toast));
    return {
      open(sheet) {
        dropToast('failed');
        show(() => [sheet]);
      },
      push(step) {
        dropToast('failed');
        show((steps) => [...steps, step]);
      },
      back() {
        dropToast('aboutFields');
        show((steps) => steps.slice(0, -1));
      },
      close() {
        dropToast('aboutFields');
        show(() => []);
      },
    };
  }, [showToast]);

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
        {shown && <SheetFrame key={shown.opening} steps={shown.steps} isOpen={isOpen} sheets={sheets} />}
      </SheetIsOpen>
    </SheetsContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
