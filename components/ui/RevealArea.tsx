import { createContext, type ReactElement, type RefObject, useContext, useEffect, useRef } from 'react';
import { Keyboard, View, type ViewProps } from 'react-native';

import { space } from '@/lib/theme';

interface RevealAreaProps extends ViewProps {
  scroller: RefObject<{ scrollTo(position: { y: number }): void } | null>;
}

const Reveal = createContext<((field: View) => void) | null>(null);

/** The content of a scroll view, in which a field that the keyboard would hide scrolls into sight. */
export function RevealArea({ scroller, children, ...props }: RevealAreaProps): ReactElement {
  const content = useRef<View>(null);
  const reveal = (field: View): void =>
    field.measureLayout(content.current!, (_, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - space.sm) }),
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
    const shown = Keyboard.addListener('keyboardDidShow', () => reveal(field.current!));
    return () => shown.remove();
  }, [focused, reveal]);
  return field;
}
