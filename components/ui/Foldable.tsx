import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/lib/theme';

import { Focused } from './Focused';
import { FoldedLine } from './FoldedLine';

interface FoldableProps extends Omit<ComponentProps<typeof FoldedLine>, 'onUnfold'> {
  /** Unfolds it without a tap, as when it holds an answer. */
  open?: boolean;
  children: ReactNode;
}

/** One line until it is tapped, and then its fields, which take the focus. */
export function Foldable({ open, children, ...line }: FoldableProps): ReactElement {
  const [wasTapped, setTapped] = useState(false);
  if (wasTapped)
    return (
      <Focused announces={line.name ?? line.text} style={styles.fields}>
        {children}
      </Focused>
    );
  return open ? (
    <View style={styles.fields}>{children}</View>
  ) : (
    <FoldedLine {...line} onUnfold={() => setTapped(true)} />
  );
}

const styles = StyleSheet.create({ fields: { gap: space.sm, paddingVertical: space.sm } });
