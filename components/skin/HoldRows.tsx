import { type ComponentProps, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { FoldedLine } from '@/components/ui/FoldedLine';
import { themedStyles } from '@/components/ui/palette';
import type { Listed } from '@/lib/rules/skin/holdList';

import { HoldRow } from './HoldRow';

interface HoldRowsProps extends Omit<ComponentProps<typeof HoldRow>, 'item'> {
  items: Listed[];
  /** How many show before the user asks for more. */
  firstShown: number;
  /** What the rest are called. */
  more: string;
}

const PAGE = 30;

export function HoldRows({ items, firstShown, more, ...row }: HoldRowsProps): ReactElement {
  const styles = useStyles();
  const [pages, setPages] = useState(0);
  const shown = firstShown + pages * PAGE;
  return (
    <View>
      {items.slice(0, shown).map((item, index) => (
        <View key={item.id} style={index > 0 && styles.divided}>
          <HoldRow item={item} {...row} />
        </View>
      ))}
      {items.length > shown && (
        <FoldedLine
          icon="time-outline"
          text={`${items.length - shown} ${more}`}
          onUnfold={() => setPages(pages + 1)}
          testID={row.inZone ? 'marks-past' : undefined}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ divider }) => ({ divided: { borderTopWidth: 1, borderColor: divider } }));
