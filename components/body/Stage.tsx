import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Hint, Text, useLargeText } from '@/components/ui/Text';
import { useToastIsShown } from '@/components/ui/Toast';
import { type Figure, FIGURE_HEIGHT, FIGURE_WIDTH, figureFor } from '@/lib/drawing/figure';
import type { BodyView } from '@/lib/rules/logbook';
import { useApp } from '@/lib/state/store';
import { color, size, space } from '@/lib/theme';

import { StatusLegend } from './StatusLegend';
import { ViewSwitch } from './ViewSwitch';

interface StageProps {
  view: BodyView;
  starredView?: BodyView;
  onChangeView(view: BodyView): void;
  onRemove?(): void;
  /** `scale` is in points per unit of the figure. */
  renderFigure(figure: Figure, scale: number): ReactNode;
}

/** At this scale the slimmest touch target is 44 points wide. */
const THUMB_SCALE = 2.45;
const SMALL_PHONE_SCALE = 2;
const SMALL_PHONE_HEIGHT = 740;

/** In figure units: the lowest target ends here, so the knees may be cropped. */
const TARGETS_END = 179;
/** In figure units from the midline, the reach of the thigh targets, beside which the controls stand. */
const THIGH_REACH = 36;
const CONTROL_WIDTH = 70;
const TOAST_ROOM = 68;

/** Gives the figure all the room that is left, and stands the controls in the space around it. */
export function Stage({ view, starredView, onChangeView, onRemove, renderFigure }: StageProps): ReactElement {
  const orientation = useApp((state) => state.logbook.prefs.orientation);
  const figure = figureFor(view, orientation);
  const window = useWindowDimensions();
  const largeText = useLargeText();
  const [height, setHeight] = useState(0);
  // The zones must not move under a thumb when a toast takes room, so the screen scrolls meanwhile.
  const heldHeight = useToastIsShown() ? height : 0;

  const width = Math.min(window.width, size.contentWidth) - 2 * space.lg;
  const [atLeft, atRight] = figure.sides;
  const viewSwitch = (
    <ViewSwitch view={view} starredView={starredView} upright={!largeText} onChange={onChangeView} />
  );
  const removeButton = onRemove && (
    <Button compact look="outlined" label="Mark removed" onPress={onRemove} testID="mark-removed" />
  );
  const hint = 'Hold a zone for its details';

  if (largeText) {
    // Above and below, since the figure is then taller than the screen.
    const sides = (
      <View style={styles.sidesRow}>
        <Text bold tint={color.inkQuiet}>{`${atLeft} side`}</Text>
        <Text bold tint={color.inkQuiet}>{`${atRight} side`}</Text>
      </View>
    );
    return (
      <View style={styles.stacked}>
        {viewSwitch}
        {sides}
        {renderFigure(figure, Math.min(width / FIGURE_WIDTH, 4))}
        {sides}
        <StatusLegend />
        <Hint>{hint}</Hint>
        {removeButton}
      </View>
    );
  }

  const smallest = window.height < SMALL_PHONE_HEIGHT ? SMALL_PHONE_SCALE : THUMB_SCALE;
  const widest = (width / 2 - CONTROL_WIDTH) / THIGH_REACH;
  const scale = Math.min(Math.max((height - space.xs) / FIGURE_HEIGHT, smallest), widest);
  const side = (name: string, edge: 'left' | 'right'): ReactElement => (
    <Text
      bold
      tint={color.inkQuiet}
      style={[styles.corner, { [edge]: 0, top: 56, textAlign: edge }]}
      testID={`side-at-${edge}`}
    >
      {`${name}\nside`}
    </Text>
  );

  return (
    <View
      style={[styles.stage, { minHeight: Math.max(TARGETS_END * smallest, heldHeight) }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View style={[styles.figure, height === 0 && styles.unmeasured]}>{renderFigure(figure, scale)}</View>
      <Hint style={[styles.corner, styles.hint]}>{hint}</Hint>
      <View style={[styles.corner, { top: 0, right: 0 }]}>{removeButton}</View>
      {side(atLeft, 'left')}
      {side(atRight, 'right')}
      <View style={[styles.corner, { bottom: TOAST_ROOM, left: 0 }]}>
        <StatusLegend upright />
      </View>
      <View style={[styles.corner, { bottom: TOAST_ROOM, right: 0 }]}>{viewSwitch}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, overflow: 'hidden' },
  figure: { position: 'absolute', top: 0, left: 0, right: 0 },
  unmeasured: { opacity: 0 },
  corner: { position: 'absolute' },
  hint: { top: 3, left: 0, width: 110 },
  stacked: { gap: space.md, paddingBottom: space.lg },
  sidesRow: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
});
