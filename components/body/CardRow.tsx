import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Hint, Overline, Text, useStackedLayout, useTextScale } from '@/components/ui/Text';
import { space, textStyle } from '@/lib/theme';

interface CardRowProps {
  overline: string;
  /** After the overline, in plain letters. */
  aside?: string;
  title: string;
  detail?: string;
  /** One of the card's two rows has the weight. Each takes the same room with it as without. */
  hasWeight: boolean;
  /** At the right, or below in large text. */
  children?: ReactNode;
  testID: string;
}

// In these widths the longest zone name still shares a line with the buttons.
const LEAD_WIDTH = 390;
const BODY_WIDTH = 360;

export function CardRow(props: CardRowProps): ReactElement {
  const { overline, aside, title, detail, hasWeight, children, testID } = props;
  const scale = useTextScale();
  const stacked = useStackedLayout();
  const width = useWindowDimensions().width / scale;
  const heavy = width >= LEAD_WIDTH ? 'lead' : width >= BODY_WIDTH ? 'body' : 'small';
  return (
    <View style={stacked ? styles.stack : styles.row} testID={testID}>
      <View style={!stacked && styles.words}>
        <Hint>
          <Overline>{overline}</Overline>
          {aside !== undefined && ` · ${aside}`}
        </Hint>
        <View style={[styles.title, { minHeight: textStyle[heavy].line * scale }]}>
          <Text
            role="heading"
            aria-live="polite"
            kind={hasWeight ? heavy : 'small'}
            tint={hasWeight ? 'ink' : 'inkQuiet'}
            bold
          >
            {title}
          </Text>
        </View>
        {detail !== undefined && <Hint>{detail}</Hint>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  stack: { paddingTop: space.sm },
  words: { flex: 1, paddingVertical: 6 },
  title: { justifyContent: 'center' },
});
