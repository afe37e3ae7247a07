import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeProps,
  type TextStyle,
  useWindowDimensions,
} from 'react-native';

import { browserTextScale } from '@/lib/platform/textScale';
import { type ColorName, textStyle, typeface } from '@/lib/theme';

import { usePalette } from './palette';

export type TextKind = keyof typeof textStyle;

interface TextProps extends NativeProps {
  kind?: TextKind;
  bold?: boolean;
  tint?: ColorName;
  /** Ignores the phone's text size, for text that is part of a drawing. */
  fixed?: boolean;
}

const PhoneTextScale = createContext(1);
const SizeIsFixed = createContext(false);

export function PhoneTextSize({ children }: { children: ReactNode }): ReactElement {
  return <PhoneTextScale value={useWindowDimensions().fontScale}>{children}</PhoneTextScale>;
}

/** For an exported image, whose text ignores the phone's size. */
export function FixedTextSize({ children }: { children: ReactNode }): ReactElement {
  return <SizeIsFixed value>{children}</SizeIsFixed>;
}

export function useTextScale(): number {
  return Math.min(useContext(PhoneTextScale) * browserTextScale, textStyle.body.maxScale);
}

// Side-by-side layouts need 320 points at the normal text size, and are not laid out for more than 1.2 times that size.
const SIDE_BY_SIDE_WIDTH = 320;
const SIDE_BY_SIDE_SCALE = 1.2;

/** Whether things that stand side by side must stack, for large text or a narrow screen. */
export function useStackedLayout(): boolean {
  const { width } = useWindowDimensions();
  return useTextScale() > Math.min(width / SIDE_BY_SIDE_WIDTH, SIDE_BY_SIDE_SCALE);
}

// A phone draws what the font lacks in its own font. A browser would choose one with serifs.
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

export function fontFor(kind: TextKind, bold = false, fixed = false): TextStyle {
  const { size, line, maxScale } = textStyle[kind];
  const scale = fixed ? 1 : Math.min(browserTextScale, maxScale);
  return {
    fontFamily: (bold ? typeface.bold : typeface.regular) + FALLBACK,
    fontSize: size * scale,
    lineHeight: line * scale,
  };
}

const fonts: Record<string, TextStyle | undefined> = {};

function fontStyle(kind: TextKind, bold: boolean, fixed: boolean, color: string): TextStyle {
  return (fonts[`${kind} ${bold} ${fixed} ${color}`] ??= StyleSheet.create({
    font: { ...fontFor(kind, bold, fixed), color, flexShrink: 1 },
  }).font);
}

// Android caps a font's size but not its line's height. From Android 14 large sizes grow little, and need no cap.
const linesOutgrowLetters = (): boolean => Platform.OS === 'android' && Platform.Version < 34;

export function Text({
  kind = 'body',
  bold = false,
  tint = 'ink',
  fixed = false,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  const phoneScale = useContext(PhoneTextScale);
  const isFixed = useContext(SizeIsFixed) || fixed;
  const { line, maxScale } = textStyle[kind];
  const outgrowsCap = !isFixed && phoneScale > maxScale && linesOutgrowLetters();
  return (
    <NativeText
      allowFontScaling={!isFixed}
      maxFontSizeMultiplier={maxScale}
      style={[
        fontStyle(kind, bold, isFixed, palette[tint]),
        outgrowsCap && { lineHeight: (line * maxScale) / phoneScale },
        style,
      ]}
      {...props}
    />
  );
}

export function Hint(props: TextProps): ReactElement {
  return <Text kind="small" tint="inkQuiet" {...props} />;
}

export function Overline(props: TextProps): ReactElement {
  return <Hint bold style={styles.overline} {...props} />;
}

const styles = StyleSheet.create({ overline: { textTransform: 'uppercase', letterSpacing: 0.6 } });
