import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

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
const CONTROL_WIDTH = 70;

interface RoomProps {
  least: number;
  height: number;
  onHeight(height: number): void;
  children: ReactNode;
}

/** The zones must not move under a thumb when a toast takes room, so the height holds and the screen scrolls. */
function Room({ least, height, onHeight, children }: RoomProps): ReactElement {
  const minHeight = useToast() ? Math.max(least, height) : least;
  return (
    <View
      style={[styles.stage, { minHeight }]}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

/** Gives the figure all the room that is left, and stands the controls beside its legs, always in sight. */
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
      <ScrollView contentContainerStyle={[column.width, styles.content, styles.stacked]}>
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
  const widest = (width / 2 - CONTROL_WIDTH) / THIGH_REACH;
  const scale = Math.min(Math.max((height - space.xs) / FIGURE_HEIGHT, smallest), widest);

  return (
    <View style={styles.fill}>
      <ScrollView contentContainerStyle={[column.width, styles.content]}>
        {children}
        <Room least={(targetsEnd - SPARE_HEAD) * smallest} height={height} onHeight={setHeight}>
          {height > 0 && (
            <View style={[styles.figure, { top: Math.min(0, height - 1 - targetsEnd * scale) }]}>
              {renderFigure(scale)}
            </View>
          )}
          {besideHead && <View style={styles.besideHead}>{besideHead}</View>}
          {sides}
          {legendFits && <View style={styles.legend}>{renderLegend?.(true)}</View>}
        </Room>
        {!legendFits && renderLegend?.(false)}
      </ScrollView>
      <View style={styles.controlsLayer}>
        <View style={[column.width, styles.controls]}>{viewSwitch}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.sm, paddingTop: space.xs },
  stacked: { gap: space.md, paddingBottom: space.lg },
  stage: { flexGrow: 1, overflow: 'hidden' },
  figure: { position: 'absolute', left: 0, right: 0 },
  besideHead: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  controlsLayer: { position: 'absolute', left: 0, right: 0, bottom: space.md, pointerEvents: 'box-none' },
  controls: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  legend: { position: 'absolute', left: 0, bottom: space.md, pointerEvents: 'none' },
});
