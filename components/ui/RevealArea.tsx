import {
  createContext,
  type ReactElement,
  type RefObject,
  useCallback,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { Keyboard, View, type ViewProps } from 'react-native';

import { space } from '@/lib/theme';

import { useToast } from './Toast';

interface RevealAreaProps extends ViewProps {
  scroller: RefObject<{ scrollTo(position: { y: number }): void } | null>;
}

/** Of the fields that give the same `occasion`, the first is shown. */
type RevealField = (field: View, occasion: object) => void;

const Reveal = createContext<RevealField | null>(null);

/** The content of a scroll view, in which a field that is wrong, or that the keyboard would hide, scrolls into sight. */
export function RevealArea({ scroller, children, ...props }: RevealAreaProps): ReactElement {
  const content = useRef<View>(null);
  const lastOccasion = useRef<object>(null);
  const reveal = useCallback<RevealField>(
    (field, occasion) => {
      if (occasion === lastOccasion.current) return;
      lastOccasion.current = occasion;
      field.measureLayout(content.current!, (_, top) =>
        scroller.current?.scrollTo({ y: Math.max(0, top - space.sm) }),
      );
    },
    [scroller],
  );
  return (
    <View ref={content} collapsable={false} {...props}>
      <Reveal value={reveal}>{children}</Reveal>
    </View>
  );
}

/** Gives the ref for a field's view. The system's own scrolling does not know of buttons pinned above the keyboard. */
export function useRevealWhile(focused: boolean): RefObject<View | null> {
  const field = useRef<View>(null);
  const reveal = useContext(Reveal);
  useEffect(() => {
    if (!focused || !reveal) return;
    const shown = Keyboard.addListener('keyboardDidShow', (event) => reveal(field.current!, event));
    return () => shown.remove();
  }, [focused, reveal]);
  return field;
}

/** For a field that has an error. */
export function useRevealWhenRefused(field: RefObject<View | null>): void {
  const reveal = useContext(Reveal);
  const toast = useToast();
  useEffect(() => {
    if (toast?.aboutFields) reveal?.(field.current!, toast);
  }, [toast, reveal, field]);
}
