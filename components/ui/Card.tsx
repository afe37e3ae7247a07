import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { corner, space } from '@/lib/theme';

import { themedStyles } from './palette';
import { Text } from './Text';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...props} />;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={useStyles().section}>
      <Text role="heading" aria-level={2} kind="lead" bold>
        {title}
      </Text>
      <Card>{children}</Card>
    </View>
  );
}

/** A tinted group inside a card or a sheet. */
export function Panel({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().panel, style]} {...props} />;
}

/** Words, with their control at the right, or below them where both do not fit. */
export function SplitLine(props: ViewProps): ReactElement {
  return <View style={useStyles().line} {...props} />;
}

const useStyles = themedStyles(({ card, page, shadow }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.card,
    backgroundColor: card,
    boxShadow: shadow,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  section: { gap: space.sm, marginTop: space.xs },
  panel: { gap: space.sm, padding: space.md, borderRadius: corner.field, backgroundColor: page },
}));
