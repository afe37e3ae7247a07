import { View, type ViewProps } from 'react-native';
import type BottomSheet from '@gorhom/bottom-sheet';
import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, type StoreApi, useStore } from 'zustand';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';

import { claimInput } from '@/lib/platform/modalInput';
import { size, space } from '@/lib/theme';

import { themedStyles } from './palette';
import { RevealArea } from './RevealArea';
import { SheetChrome, SheetParts } from './SheetChrome';
import { ToastDock } from './Toast';

/** What the step that is on show lends to the frame around it. */
export interface StepParts {
  title: string;
  /** Stays in sight above the keyboard. */
  footer: ReactNode;
  /** A stray tap outside then leaves the sheet open. */
  holdsInput?(): boolean;
  /** Where the back button and Escape lead, in place of the step before. */
  onBack?(): void;
}

interface SheetFrameProps {
  steps: ReactElement[];
  isOpen: boolean;
  sheets: { back(): void; close(): void };
}

export const InSheet = createContext(false);

/** Only the last step has it. */
export const StepOnShow = createContext<StoreApi<StepParts> | null>(null);

// These two alone follow the step, which lends its parts anew each time that it is drawn.

function Dialog({ step, ...props }: ViewProps & { step: StoreApi<StepParts> }): ReactElement {
  return <View role="dialog" aria-label={useStore(step, ({ title }) => title)} {...props} />;
}

function StepFooter({ step }: { step: StoreApi<StepParts> }): ReactNode {
  return useStore(step, ({ footer }) => footer);
}

/** One bottom sheet for all of a form's steps, so that it does not slide in again for each. */
export function SheetFrame({ steps, isOpen, sheets }: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const [footerHeight, setFooterHeight] = useState(size.control + space.sm + space.md + insets.bottom);
  const [step] = useState(() => createStore<StepParts>(() => ({ title: '', footer: null })));

  const back = (): void => (step.getState().onBack ?? sheets.back)();

  const onBackKey = useEffectEvent(back);
  // The library also reports a closing that the app asked for.
  const wasOpen = useRef(isOpen);
  const onClose = useCallback(() => void (wasOpen.current && sheets.close()), [sheets]);

  useEffect(() => {
    wasOpen.current = isOpen;
    if (isOpen) return claimInput(() => onBackKey());
    sheet.current?.close();
  }, [isOpen]);

  useEffect(() => {
    const frame = requestAnimationFrame(() => scroller.current?.scrollTo({ y: 0, animated: false }));
    return () => cancelAnimationFrame(frame);
  }, [steps.length]);

  const parts = {
    onTapOutside: (): void => (step.getState().holdsInput?.() ? undefined : back()),
    content: (
      <RevealArea scroller={scroller} style={[styles.content, { paddingBottom: footerHeight + space.xs }]}>
        <InSheet value>
          {steps.map((element, index) => (
            <StepOnShow key={index} value={index === steps.length - 1 ? step : null}>
              {element}
            </StepOnShow>
          ))}
        </InSheet>
      </RevealArea>
    ),
    footer: (
      <View
        style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <ToastDock shows={({ failed, sequel }) => isOpen && Boolean(failed || sequel)} />
        <StepFooter step={step} />
      </View>
    ),
  };

  return (
    <Dialog
      step={step}
      aria-modal={isOpen}
      accessibilityViewIsModal={isOpen}
      onAccessibilityEscape={back}
      style={styles.layer}
    >
      <SheetParts value={parts}>
        <SheetChrome ref={sheet} scroller={scroller} onClose={onClose} />
      </SheetParts>
    </Dialog>
  );
}

const useStyles = themedStyles(({ card }) => ({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  content: { gap: space.md, paddingHorizontal: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm, backgroundColor: card },
}));
