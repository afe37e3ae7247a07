import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Backdrop, Background, Footer, Handle } from './SheetChrome';
import { TextField } from './TextField';

const AFTER_FIRST_PAINT = 50;

let hasRun = false;

/**
 * Mounts a closed, hidden sheet for a moment, once. Modules run when they are first used, and most of the time
 * that the first sheet takes to open would otherwise go on starting the library.
 */
export function SheetWarmUp(): ReactElement | null {
  const [isMounted, setMounted] = useState(false);
  useEffect(() => {
    if (hasRun && !isMounted) return;
    const timer = setTimeout(() => {
      hasRun = true;
      setMounted(!isMounted);
    }, AFTER_FIRST_PAINT);
    return () => clearTimeout(timer);
  }, [isMounted]);

  if (!isMounted) return null;
  return (
    <View aria-hidden style={{ display: 'none' }}>
      <BottomSheet
        index={-1}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        footerComponent={Footer}
      >
        <BottomSheetScrollView>
          <TextField label="" />
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
