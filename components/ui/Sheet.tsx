import BottomSheet, {
  type BottomSheetBackdropProps,
  BottomSheetBackdrop,
  type BottomSheetBackgroundProps,
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { claimInput, moveFocusTo } from '@/lib/platform/modalInput';
import { color, corner, size, space } from '@/lib/theme';

import { RevealArea } from './RevealArea';
import { DOUBLE_TAP_TIME, useSheetIsOpen, useSheets } from './SheetHost';
import { Hint, Text } from './Text';
import { ToastDock } from './Toast';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Beside the title. */
  aside?: ReactNode;
  /** Stays in sight above the keyboard. */
  footer: ReactNode;
  /** A stray tap outside then leaves the sheet open. */
  holdsInput?: boolean;
  children?: ReactNode;
}

export const InSheet = createContext(false);

// The library takes these parts as components, which remount if they are redefined, so their content comes by context.
const SheetParts = createContext<{ footer: ReactNode; onTapOutside?(): void }>({ footer: null });

const SLIDE = { duration: 220 };

function Footer(props: BottomSheetFooterProps): ReactElement {
  return <BottomSheetFooter {...props}>{useContext(SheetParts).footer}</BottomSheetFooter>;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      style={StyleSheet.absoluteFill}
      onPress={useContext(SheetParts).onTapOutside}
    >
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.4}
        pressBehavior="none"
      />
    </Pressable>
  );
}

// The library's own background and handle are extra stops for a screen reader.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

export function Sheet({ title, subtitle, aside, footer, holdsInput, children }: SheetProps): ReactElement {
  const { close } = useSheets();
  const isOpen = useSheetIsOpen();
  const insets = useSafeAreaInsets();
  const sideMargin = Math.max(0, (useWindowDimensions().width - size.contentWidth) / 2);
  const sheet = useRef<BottomSheet>(null);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const heading = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [settledTitle, setSettledTitle] = useState<string>();
  // The second half of a double tap must not answer a new step, nor reach the screen under a closing sheet.
  const takesTouches = isOpen && settledTitle === title;

  useEffect(() => {
    if (isOpen) return claimInput(close);
    sheet.current?.close();
  }, [isOpen, close]);

  // A new title is a new step, such as a question, which is read from its top.
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
    moveFocusTo(heading.current!);
    const timer = setTimeout(() => setSettledTitle(title), DOUBLE_TAP_TIME);
    return () => clearTimeout(timer);
  }, [title]);

  const parts = {
    onTapOutside: holdsInput ? undefined : close,
    footer: (
      <View
        style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {isOpen && <ToastDock />}
        {footer}
      </View>
    ),
  };

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isOpen}
      onAccessibilityEscape={close}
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
          onClose={close}
        >
          <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="handled">
            <RevealArea
              scroller={scroller}
              style={[styles.content, { paddingBottom: footerHeight + space.xs }]}
            >
              <View style={styles.header}>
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
      {!takesTouches && <View style={StyleSheet.absoluteFill} collapsable={false} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  background: {
    backgroundColor: color.card,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.sm,
    borderRadius: corner.pill,
    backgroundColor: color.landmark,
  },
  content: { gap: space.md, paddingHorizontal: space.lg },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  heading: { maxWidth: '100%', outlineStyle: 'solid', outlineWidth: 0 },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm, backgroundColor: color.card },
});
