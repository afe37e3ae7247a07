import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeProps,
  type TextStyle,
  useWindowDimensions,
} from 'react-native';

import { browserTextScale } from '@/lib/platform/textScale';
import { color, textStyle, typeface } from '@/lib/theme';

export type TextKind = keyof typeof textStyle;

interface TextProps extends NativeProps {
  kind?: TextKind;
  bold?: boolean;
  tint?: string;
  /** Ignores the phone's text size, for text that is part of a drawing or an exported image. */
  fixed?: boolean;
}

export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale * browserTextScale, textStyle.body.maxScale);
}

// Side-by-side layouts need 320 points at the normal text size, and are not laid out for more than 1.2 times that size.
const SIDE_BY_SIDE_WIDTH = 320;
const SIDE_BY_SIDE_SCALE = 1.2;

/** Whether things that stand side by side must stack. */
export function useLargeText(): boolean {
  const { width } = useWindowDimensions();
  return useTextScale() > Math.min(width / SIDE_BY_SIDE_WIDTH, SIDE_BY_SIDE_SCALE);
}

export function fontFor(kind: TextKind, bold = false, fixed = false): TextStyle {
  const { size, line, maxScale } = textStyle[kind];
  const scale = fixed ? 1 : Math.min(browserTextScale, maxScale);
  return {
    fontFamily: bold ? typeface.bold : typeface.regular,
    fontSize: size * scale,
    lineHeight: line * scale,
  };
}

export function Text({
  kind = 'body',
  bold,
  tint = color.ink,
  fixed,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      allowFontScaling={!fixed}
      maxFontSizeMultiplier={textStyle[kind].maxScale}
      style={[fontFor(kind, bold, fixed), { color: tint, flexShrink: 1 }, style]}
      {...props}
    />
  );
}

export function Hint(props: TextProps): ReactElement {
  return <Text kind="small" tint={color.inkQuiet} {...props} />;
}

export function Overline(props: TextProps): ReactElement {
  return <Hint bold style={{ textTransform: 'uppercase', letterSpacing: 0.6 }} {...props} />;
}
