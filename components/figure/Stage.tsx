import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ButtonRow } from '@/components/ui/Button';
import { column } from '@/components/ui/Screen';
import { useStackedLayout, useTextScale } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { type Figure, FIGURE_HEIGHT, FIGURE_WIDTH } from '@/lib/drawing/figure';
import type { BodyView } from '@/lib/rules/logbook/zones';
import { size, space } from '@/lib/theme';

import { SideLabels, ViewSwitch } from './StageControls';

interface StageProps {
  figure: Figure;
  view: BodyView;
  starredView?: BodyView;
  /** In figure units, where the lowest target ends. What is below may be cropped. */
  targetsEnd: number;
  onChangeView(view: BodyView): void;
  /** `scale` is in points per unit of the figure. */
  renderFigure(scale: number): ReactNode;
  renderLegend?(upright: boolean): ReactNode;
  /** Two controls, one for each side of the head. */
  besideHead?: ReactNode;
  /** Above the figure. */
  children: ReactNode;
}

/** At this scale the slimmest touch target is 44 points wide. */
const THUMB_SCALE = 2.45;
const SMALL_PHONE_SCALE = 2;
const SMALL_PHONE_HEIGHT = 740;

/** In figure units: so much of the head may be cropped before the screen has to scroll. */
const SPARE_HEAD = 12;
/** In figure units from the midline, the reach of the thigh targets, beside which the controls stand. */
const THIGH_REACH = 36;
/** Likewise for the arms, beside which the switch stands when the legs are out of sight. */
const ARM_REACH = 48;
const LEGEND_WIDTH = 70;
const SWITCH_WIDTH = 60;

interface RoomProps {
  least: number;
  height: number;
  onHeight(height: number): void;
  above: ReactNode;
  /** Down the sides of the figure. */
  controls: ReactNode;
  below: ReactNode;
  children: ReactNode;
}

/**
 * The controls keep to the part of the room that is in sight, and scroll once that cannot hold them all. The zones
 * must not move under a thumb when a toast takes room, so the height holds.
 */
function Room({ least, height, onHeight, above, controls, below, children }: RoomProps): ReactElement {
  const minHeight = useToast() ? Math.max(least, height) : least;
  const [windowHeight, setWindowHeight] = useState(0);
  const [top, setTop] = useState(0);
  const measure = (keep: (height: number) => void) => (event: LayoutChangeEvent) =>
    keep(event.nativeEvent.layout.height);
  return (
    <ScrollView contentContainerStyle={styles.grow} onLayout={measure(setWindowHeight)}>
      <View style={[column.width, styles.above]} onLayout={measure(setTop)}>
        {above}
      </View>
      <View style={[column.width, styles.room, { minHeight }]} onLayout={measure(onHeight)}>
        {children}
        <View style={[styles.controls, { minHeight: Math.min(windowHeight - top, height) }]}>{controls}</View>
      </View>
      {below}
    </ScrollView>
  );
}

/** Gives the figure all the room that is left, and stands the controls beside it. */
export function Stage(props: StageProps): ReactElement {
  const {
    figure,
    view,
    starredView,
    targetsEnd,
    onChangeView,
    renderFigure,
    renderLegend,
    besideHead,
    children,
  } = props;
  const window = useWindowDimensions();
  const stacked = useStackedLayout();
  // In larger text it would reach over the hand and the thigh.
  const legendFits = useTextScale() <= 1;
  const [height, setHeight] = useState(0);

  const width = Math.min(window.width, size.contentWidth) - 2 * space.lg;
  const viewSwitch = <ViewSwitch view={view} starredView={starredView} onChange={onChangeView} />;
  const sides = <SideLabels sides={figure.sides} hasHandles />;

  if (stacked) {
    return (
      <ScrollView contentContainerStyle={[column.width, styles.stacked]}>
        {children}
        {besideHead && <ButtonRow>{besideHead}</ButtonRow>}
        {viewSwitch}
        {sides}
        {renderFigure(Math.min(width / FIGURE_WIDTH, 4))}
        {/* Again, since the figure is taller than the screen. */}
        <SideLabels sides={figure.sides} />
        {renderLegend?.(false)}
      </ScrollView>
    );
  }

  const smallest = window.height < SMALL_PHONE_HEIGHT ? SMALL_PHONE_SCALE : THUMB_SCALE;
  const widest = (width / 2 - LEGEND_WIDTH) / THIGH_REACH;
  const scale = Math.min(Math.max((height - space.xs) / FIGURE_HEIGHT, smallest), widest);

  const intoMargin = Math.min(0, width / 2 - SWITCH_WIDTH - ARM_REACH * smallest);
  const legend = renderLegend?.(legendFits);

  return (
    <Room
      least={(targetsEnd - SPARE_HEAD) * smallest}
      height={height}
      onHeight={setHeight}
      above={children}
      controls={
        <>
          {besideHead && <View style={styles.besideHead}>{besideHead}</View>}
          {sides}
          <View style={[styles.viewSwitch, { marginRight: intoMargin }]}>{viewSwitch}</View>
        </>
      }
      below={!legendFits && legend && <View style={[column.width, styles.above]}>{legend}</View>}
    >
      {height > 0 && (
        <View style={[styles.figure, { top: Math.min(0, height - 1 - targetsEnd * scale) }]}>
          {renderFigure(scale)}
        </View>
      )}
      {legendFits && <View style={styles.legend}>{legend}</View>}
    </Room>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  stacked: { gap: space.md, paddingTop: space.xs, paddingBottom: space.lg },
  above: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.sm },
  room: { flexGrow: 1, overflow: 'hidden' },
  figure: { position: 'absolute', left: 0, right: 0 },
  controls: { position: 'absolute', top: 0, left: space.lg, right: space.lg, pointerEvents: 'box-none' },
  besideHead: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  viewSwitch: {
    flexGrow: 1,
    alignSelf: 'flex-end',
    justifyContent: 'flex-end',
    paddingVertical: space.sm,
    pointerEvents: 'box-none',
  },
  legend: { position: 'absolute', left: space.lg, bottom: space.sm, pointerEvents: 'none' },
});
