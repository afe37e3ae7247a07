import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { KIND_ICONS } from '@/components/ui/Icon';
import { isOverdue, openOfType } from '@/lib/rules/logbook/placements';
import type { DeviceType } from '@/lib/rules/logbook/records';
import { useApp } from '@/lib/state/store';
import { useWordingContext } from '@/lib/state/useWordingContext';
import { space } from '@/lib/theme';
import { dueText } from '@/lib/wording/statusText';

interface DeviceChipsProps {
  devices: DeviceType[];
  selectedId: string;
  onSelect(id: string): void;
}

// Enough of the neighbouring chip shows to make plain that the row scrolls.
const PEEK = 40;

/** One line however many devices there are, so that the figure keeps its room. */
export function DeviceChips({ devices, selectedId, onSelect }: DeviceChipsProps): ReactElement {
  const placements = useApp((state) => state.logbook.placements);
  const context = useWordingContext();
  const maxWidth = useWindowDimensions().width - 2 * (devices.length > 1 ? PEEK : space.lg);
  const scroller = useRef<ScrollView>(null);
  const [lefts, setLefts] = useState<Record<string, number>>({});
  const selectedLeft = lefts[selectedId] ?? 0;
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, selectedLeft - PEEK), animated: false });
  }, [selectedLeft]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.grow}
    >
      <View role="radiogroup" aria-label="Device" style={styles.chips}>
        {devices.map((device) => {
          const open = openOfType(placements, device.id);
          return (
            <View
              key={device.id}
              style={[styles.grow, { maxWidth }]}
              onLayout={({ nativeEvent: { layout } }) =>
                setLefts((known) => ({ ...known, [device.id]: layout.x }))
              }
            >
              <Chip
                label={device.name}
                detail={dueText(open, context)}
                urgent={open && isOverdue(open, context.at)}
                icon={KIND_ICONS[device.kind]}
                chosen={device.id === selectedId}
                onPress={() => onSelect(device.id)}
                testID={`device-${device.id}`}
              />
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  grow: { flexGrow: 1 },
  chips: { flexGrow: 1, flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
});
