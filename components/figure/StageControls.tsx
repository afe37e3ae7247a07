import { useIsFocused } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Segments } from '@/components/ui/Segments';
import { Text, useStackedLayout } from '@/components/ui/Text';
import type { Figure } from '@/lib/drawing/figure';
import { BODY_VIEWS, type BodyView } from '@/lib/rules/logbook/zones';
import { space } from '@/lib/theme';
import { VIEW_NAMES } from '@/lib/wording/words';

interface ViewSwitchProps {
  view: BodyView;
  /** The view that holds the recommended zone, which gets a star while it is out of sight. */
  starredView?: BodyView;
  onChange(view: BodyView): void;
}

export const ViewSwitch = memo(function ViewSwitch({
  view,
  starredView,
  onChange,
}: ViewSwitchProps): ReactElement {
  // A screen stays mounted under the next, and a handle must name one element.
  const inFront = useIsFocused();
  const options = BODY_VIEWS.map((value) => {
    const starred = value === starredView && value !== view;
    return {
      value,
      label: VIEW_NAMES[value],
      spoken: `${VIEW_NAMES[value]}${starred ? ', has the recommended zone' : ''}`,
      icon: starred ? ('star' as const) : undefined,
      testID: inFront ? `view-${value}` : undefined,
    };
  });
  return (
    <Segments
      quiet
      label="View"
      options={options}
      value={view}
      upright={!useStackedLayout()}
      onChange={onChange}
    />
  );
});

export const SideLabels = memo(function SideLabels({
  sides,
  hasHandles,
}: {
  sides: Figure['sides'];
  hasHandles?: boolean;
}): ReactElement {
  const stacked = useStackedLayout();
  return (
    <View style={[styles.sides, !stacked && styles.atShoulders]}>
      {(['left', 'right'] as const).map((edge, index) => (
        <Text
          key={edge}
          bold
          tint="inkQuiet"
          style={{ textAlign: edge }}
          testID={hasHandles ? `side-at-${edge}` : undefined}
        >
          {`${sides[index]}${stacked ? ' ' : '\n'}side`}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  atShoulders: { paddingTop: space.xs, pointerEvents: 'none' },
});
