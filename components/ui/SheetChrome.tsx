import BottomSheet, {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { createContext, memo, type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, size, space } from '@/lib/theme';

import { themedStyles } from './palette';
import { TOUCH_BLOCKER } from './TapShield';

interface Parts {
  content?: ReactNode;
  footer?: ReactNode;
  onTapOutside?(): void;
}

interface SheetChromeProps {
  ref: Ref<BottomSheet>;
  scroller: Ref<BottomSheetScrollViewMethods>;
  onClose(): void;
}

export const SheetParts = createContext<Parts>({});

const SLIDE = { duration: 220 };

function Part({ name }: { name: 'content' | 'footer' }): ReactNode {
  return useContext(SheetParts)[name];
}

function Footer(props: BottomSheetFooterProps): ReactElement {
  return (
    <BottomSheetFooter {...props}>
      <Part name="footer" />
    </BottomSheetFooter>
  );
}

function Outside({ children }: { children: ReactNode }): ReactElement {
  return (
    <Pressable aria-hidden tabIndex={-1} style={TOUCH_BLOCKER} onPress={useContext(SheetParts).onTapOutside}>
      {children}
    </Pressable>
  );
}

function Backdrop({ animatedIndex }: BottomSheetBackdropProps): ReactElement {
  // The index runs from -1, closed, to 0.
  const fade = useAnimatedStyle(() => ({ opacity: (animatedIndex.value + 1) / 2 }));
  return (
    <Outside>
      <Animated.View style={[useStyles().backdrop, fade]} />
    </Outside>
  );
}

// The library's own background and handle are extra stops for a screen reader.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/** The library copies its gestures to the UI thread each time that it is drawn, so all that changes comes by context. */
export const SheetChrome = memo(function SheetChrome({
  ref,
  scroller,
  onClose,
}: SheetChromeProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const sideMargin = Math.max(0, (useWindowDimensions().width - size.contentWidth) / 2);
  return (
    <BottomSheet
      ref={ref}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      keyboardBlurBehavior="restore"
      topInset={top + space.md}
      animationConfigs={SLIDE}
      style={{ marginHorizontal: sideMargin }}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      footerComponent={Footer}
      onClose={onClose}
    >
      <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <Part name="content" />
      </BottomSheetScrollView>
    </BottomSheet>
  );
});

const useStyles = themedStyles(({ card, landmark }) => ({
  backdrop: { flex: 1, backgroundColor: 'black' },
  background: { backgroundColor: card, borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.sm,
    borderRadius: corner.pill,
    backgroundColor: landmark,
  },
}));
