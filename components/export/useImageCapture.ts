import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';

import { capturePng } from '@/lib/platform/capture';
import { withTimeLimit } from '@/lib/platform/timeLimit';

interface ImageCapture {
  imageRef: RefObject<View | null>;
  onImageLayout(event: LayoutChangeEvent): void;
  /** A PNG in base64. */
  capture(): Promise<string>;
}

/** Only a view that is on screen and laid out is known to be captured, so the image is shown first. */
export function useImageCapture(
  scroller: RefObject<ScrollView | null>,
  isShown: boolean,
  show: () => void,
): ImageCapture {
  const imageRef = useRef<View>(null);
  const top = useRef(0);
  const onLaidOut = useRef<() => void>(undefined);

  return {
    imageRef,
    onImageLayout({ nativeEvent }) {
      top.current = nativeEvent.layout.y;
      onLaidOut.current?.();
    },
    async capture() {
      if (!isShown) {
        const laidOut = new Promise<void>((resolve) => (onLaidOut.current = resolve));
        show();
        await withTimeLimit(laidOut);
      }
      scroller.current!.scrollTo({ y: top.current, animated: false });
      return capturePng(imageRef.current!);
    },
  };
}
