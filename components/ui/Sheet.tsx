import BottomSheet, { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { claimInput, moveFocusTo } from '@/lib/platform/modalInput';
import { size, space } from '@/lib/theme';

import { themedStyles } from './palette';
import { RevealArea } from './RevealArea';
import { Backdrop, Background, Footer, Handle, SheetParts } from './SheetChrome';
import { useSheetIsOpen, useSheets } from './SheetHost';
import { shieldFromSecondTap } from './TapShield';
import { Hint, Text, useStackedLayout } from './Text';
import { ToastDock } from './Toast';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Beside the title. */
  aside?: ReactNode;
  /** Stays in sight above the keyboard. */
  footer: ReactNode;
  /** A stray tap outside then leaves the sheet open. */
  holdsInput?(): boolean;
  /** For a step of a longer form: where the back button and Escape lead, in place of closing. */
  onBack?(): void;
  children?: ReactNode;
}

export const InSheet = createContext(false);

const SLIDE = { duration: 220 };

export function Sheet({
  title,
  subtitle,
  aside,
  footer,
  holdsInput,
  onBack,
  children,
}: SheetProps): ReactElement {
  const { close } = useSheets();
  const isOpen = useSheetIsOpen();
  const styles = useStyles();
  const stacked = useStackedLayout();
  const insets = useSafeAreaInsets();
  const sideMargin = Math.max(0, (useWindowDimensions().width - size.contentWidth) / 2);
  const sheet = useRef<BottomSheet>(null);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const heading = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(size.control + space.sm + space.md + insets.bottom);
  const back = onBack ?? close;

  const onBackKey = useEffectEvent(back);
  useEffect(() => {
    if (isOpen) return claimInput(() => onBackKey());
    sheet.current?.close();
  }, [isOpen]);

  // A new title is a new step, such as a question, which is read from its top.
  useLayoutEffect(shieldFromSecondTap, [title]);
  useEffect(() => {
    const frame = requestAnimationFrame(() => {
      scroller.current?.scrollTo({ y: 0, animated: false });
      moveFocusTo(heading.current!);
    });
    return () => cancelAnimationFrame(frame);
  }, [title]);

  const parts = {
    onTapOutside: (): void => (holdsInput?.() ? undefined : back()),
    footer: (
      <View
        style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <ToastDock shows={({ failed }) => isOpen && Boolean(failed)} />
        {footer}
      </View>
    ),
  };

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isOpen}
      accessibilityViewIsModal={isOpen}
      onAccessibilityEscape={back}
      style={styles.layer}
    >
      <SheetParts value={parts}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          keyboardBlurBehavior="restore"
          topInset={insets.top + space.md}
          animationConfigs={SLIDE}
          style={{ marginHorizontal: sideMargin }}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          footerComponent={Footer}
          onClose={isOpen ? close : undefined}
        >
          <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="handled">
            <RevealArea
              scroller={scroller}
              style={[styles.content, { paddingBottom: footerHeight + space.xs }]}
            >
              <View style={[styles.header, stacked && styles.wrapped]}>
                <View ref={heading} accessible tabIndex={-1} style={styles.heading}>
                  <Text role="heading" aria-level={2} kind="title" bold>
                    {title}
                  </Text>
                  {subtitle !== undefined && <Hint>{subtitle}</Hint>}
                </View>
                {aside}
              </View>
              <InSheet value>{children}</InSheet>
            </RevealArea>
          </BottomSheetScrollView>
        </BottomSheet>
      </SheetParts>
    </View>
  );
}

const useStyles = themedStyles(({ card }) => ({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  content: { gap: space.md, paddingHorizontal: space.lg },
  header: {
    flexDirection: 'row',
    columnGap: space.sm,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  wrapped: { flexWrap: 'wrap' },
  heading: { flexShrink: 1, maxWidth: '100%', outlineStyle: 'solid', outlineWidth: 0 },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm, backgroundColor: card },
}));
