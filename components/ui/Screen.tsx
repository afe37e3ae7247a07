import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, size, space } from '@/lib/theme';

import { Icon } from './Icon';
import { goBack } from './navigation';
import { themedStyles } from './palette';
import { RevealArea } from './RevealArea';
import { useSheetIsOpen } from './SheetHost';
import { Text } from './Text';
import { ToastDock } from './Toast';
import { Touch } from './Touch';

interface ScreenProps {
  title?: string;
  /** Beside the title. */
  aside?: ReactNode;
  /** A tab has the tab bar below it; a pushed screen has a back button. */
  place?: 'tab' | 'pushed' | 'alone';
  onBack?(): void;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** For content that brings its own list or scroll view. */
  scrollsItself?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const { title, aside, place = 'tab', onBack = goBack, footer, scrollsItself, scrollRef, children } = props;
  const styles = useStyles();
  const ownScroller = useRef<ScrollView>(null);
  const scroller = scrollRef ?? ownScroller;
  const insets = useSafeAreaInsets();
  const sheetIsOpen = useSheetIsOpen();
  const isFocused = useIsFocused();
  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: place === 'tab' ? 0 : insets.bottom }]}
    >
      <KeyboardAvoidingView behavior="padding" enabled={!sheetIsOpen} style={styles.fill}>
        {title !== undefined && (
          <View style={[column.width, styles.header]}>
            {place === 'pushed' && (
              <Touch role="button" aria-label="Back" onPress={() => onBack()} style={styles.back}>
                <Icon name="arrow-back" tint="brand" points={26} />
              </Touch>
            )}
            <Text role="heading" kind={place === 'pushed' ? 'title' : 'page'} bold style={styles.fill}>
              {title}
            </Text>
            {aside}
          </View>
        )}
        {scrollsItself ? (
          children
        ) : (
          // Android 12 can crash as it stretches a scroll view that holds a web view, such as a preview.
          <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" overScrollMode="never">
            <RevealArea scroller={scroller} style={[column.width, column.content]}>
              {children}
            </RevealArea>
          </ScrollView>
        )}
        {/* An open sheet shows its own failures, and a toast that has a sequel. */}
        <ToastDock
          shows={({ failed, sequel }) => isFocused && !((failed || sequel) && sheetIsOpen)}
          style={[column.width, styles.toast]}
        />
        {!!footer && (
          <View style={styles.footer}>
            <View style={[column.width, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

/** One column, which stays readable on a tablet. */
export const column = StyleSheet.create({
  width: { width: '100%', maxWidth: size.contentWidth, alignSelf: 'center', paddingHorizontal: space.lg },
  content: { gap: space.md, paddingTop: space.xs, paddingBottom: space.xl },
});

const useStyles = themedStyles(({ page, divider }) => ({
  screen: { flex: 1, backgroundColor: page },
  fill: { flex: 1 },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  back: {
    width: size.compactControl,
    height: size.compactControl,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -9,
    borderRadius: corner.pill,
  },
  toast: { paddingVertical: 6 },
  footer: { borderTopWidth: 1, borderColor: divider },
  footerContent: { gap: space.sm, paddingVertical: space.md },
}));
