import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { KIND_ICONS } from '@/components/ui/Icon';
import { useStackedLayout } from '@/components/ui/Text';
import { devicesInUse } from '@/lib/rules/logbook/devices';
import { isOverdue, openOfType } from '@/lib/rules/logbook/placements';
import { wasReplaced } from '@/lib/rules/sites/likelyDevice';
import { useApp } from '@/lib/state/store';
import { useWordingContext } from '@/lib/state/useWordingContext';
import { space } from '@/lib/theme';
import { dueText } from '@/lib/wording/statusText';

interface DeviceChipsProps {
  selectedId: string;
  onSelect(id: string): void;
}

const MOST_THAT_FIT = 3;
// Enough of the neighbouring chip shows to make plain that the row scrolls.
const PEEK = 40;

/** One line however many devices there are, so that the figure keeps its room. One that was replaced comes last. */
export function DeviceChips({ selectedId, onSelect }: DeviceChipsProps): ReactElement {
  const logbook = useApp((state) => state.logbook);
  const context = useWordingContext();
  const stacked = useStackedLayout();
  const maxWidth = useWindowDimensions().width - 2 * PEEK;
  const scroller = useRef<ScrollView>(null);
  const [lefts, setLefts] = useState<Record<string, number>>({});
  const selectedLeft = lefts[selectedId] ?? 0;
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, selectedLeft - PEEK), animated: false });
  }, [selectedLeft]);

  const inUse = devicesInUse(logbook.deviceTypes);
  const replaced = inUse.filter((device) => wasReplaced(logbook, device));
  const devices = [...inUse.filter((device) => !replaced.includes(device)), ...replaced];
  const scrolls = devices.length > (stacked ? 1 : MOST_THAT_FIT);
  const isTight = stacked || devices.length === MOST_THAT_FIT;
  const noteLeft =
    (id: string) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setLefts((known) => ({ ...known, [id]: layout.x }));

  const chips = (
    <View role="radiogroup" aria-label="Device" style={styles.chips}>
      {devices.map(({ id, name, kind }) => {
        const open = openOfType(logbook.placements, id);
        return (
          <View
            key={id}
            style={scrolls ? { maxWidth } : styles.share}
            onLayout={scrolls ? noteLeft(id) : undefined}
          >
            <Chip
              compact={isTight}
              quiet={devices.length === 1}
              label={name}
              detail={dueText(open, context)}
              urgent={open && isOverdue(open, context.at)}
              icon={isTight ? undefined : KIND_ICONS[kind]}
              chosen={id === selectedId}
              onPress={() => onSelect(id)}
              style={isTight && { paddingHorizontal: stacked ? space.md : 6 }}
              testID={`device-${id}`}
            />
          </View>
        );
      })}
    </View>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  scrolled: { paddingHorizontal: space.lg },
  chips: { flexDirection: 'row', gap: space.sm },
  share: { flexGrow: 1, flexShrink: 1, minWidth: '25%' },
});
