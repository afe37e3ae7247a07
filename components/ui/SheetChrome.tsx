import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetFooter,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { Pressable, View } from 'react-native';

import { corner, space } from '@/lib/theme';

import { themedStyles } from './palette';
import { TOUCH_BLOCKER } from './TapShield';

/** The library takes these parts as components, which remount if they are redefined, so their content comes by context. */
export const SheetParts = createContext<{ footer: ReactNode; onTapOutside?(): void }>({ footer: null });

function FooterContent(): ReactNode {
  return useContext(SheetParts).footer;
}

const footerContent = <FooterContent />;

export function Footer(props: BottomSheetFooterProps): ReactElement {
  return <BottomSheetFooter {...props}>{footerContent}</BottomSheetFooter>;
}

function Outside({ children }: { children: ReactNode }): ReactElement {
  return (
    <Pressable aria-hidden tabIndex={-1} style={TOUCH_BLOCKER} onPress={useContext(SheetParts).onTapOutside}>
      {children}
    </Pressable>
  );
}

export function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <Outside>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.5}
        pressBehavior="none"
      />
    </Outside>
  );
}

// The library's own background and handle are extra stops for a screen reader.
export function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

export function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles(({ card, landmark }) => ({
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
