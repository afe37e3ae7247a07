import { type ReactElement, type ReactNode, useContext, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/lib/theme';

import { Focused } from './Focused';
import { StepOnShow, type StepParts } from './SheetFrame';
import { Hint, Text, useStackedLayout } from './Text';

interface SheetProps extends StepParts {
  subtitle?: string;
  /** Beside the title. */
  aside?: ReactNode;
  children?: ReactNode;
}

/** One step of a sheet. While a later step is on show it draws nothing, so its form's state belongs above it. */
export function Sheet({
  title,
  subtitle,
  aside,
  footer,
  holdsInput,
  onBack,
  children,
}: SheetProps): ReactElement | null {
  const step = useContext(StepOnShow);
  const stacked = useStackedLayout();
  useLayoutEffect(() => step?.setState({ title, footer, holdsInput, onBack }));
  if (!step) return null;
  return (
    <>
      <View style={[styles.header, stacked && styles.wrapped]}>
        <Focused style={styles.heading}>
          <Text role="heading" aria-level={2} kind="title" bold>
            {title}
          </Text>
          {subtitle !== undefined && <Hint>{subtitle}</Hint>}
        </Focused>
        {aside}
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    columnGap: space.sm,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  wrapped: { flexWrap: 'wrap' },
  heading: { flexShrink: 1, maxWidth: '100%' },
});
