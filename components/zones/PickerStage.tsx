import type { ReactElement, ReactNode } from 'react';

import { activatedBy } from '@/components/figure/activatedBy';
import { CueAt, FigureView, frameOf } from '@/components/figure/FigureView';
import { Stage } from '@/components/figure/Stage';
import { Icon, type IconName } from '@/components/ui/Icon';
import { usePalette } from '@/components/ui/palette';
import { Touch } from '@/components/ui/Touch';
import { DASHES } from '@/lib/drawing/drawing';
import { figureFor, zonePath } from '@/lib/drawing/figure';
import { layOutMarks } from '@/lib/drawing/skinMarks';
import type { Orientation, SkinMark } from '@/lib/rules/logbook/records';
import { type BodyView, type Zone, ZONES } from '@/lib/rules/logbook/zones';
import { corner, type ZoneLook } from '@/lib/theme';

/** How one zone is drawn and read out. */
export interface ZonePick {
  /** Without one it is an empty, dashed shape. */
  look?: ZoneLook;
  icon?: IconName;
  marks?: SkinMark[];
  /** Absent where a tap chooses one zone and moves on. */
  checked?: boolean;
  /** Read after the zone's name. */
  detail?: string;
}

interface PickerStageProps {
  view: BodyView;
  orientation: Orientation;
  /** Nothing for a zone that is not offered. */
  pickOf(zone: Zone): ZonePick | undefined;
  onChangeView(view: BodyView): void;
  onPick(zoneId: string): void;
  /** Above the figure. */
  children: ReactNode;
}

/** The figure, for choosing zones on it. */
export function PickerStage({
  view,
  orientation,
  pickOf,
  onChangeView,
  onPick,
  children,
}: PickerStageProps): ReactElement {
  const palette = usePalette();
  const figure = figureFor(view, orientation);
  const offered = figure.shapes.flatMap((shape) => {
    const pick = pickOf(shape.zone);
    return pick ? { ...pick, shape, paint: palette.zone[pick.look ?? 'disabled'] } : [];
  });
  const paths = offered.flatMap(({ shape, look, marks = [], paint: { fill, stroke } }) => [
    zonePath(shape, look ? { fill, stroke } : { fill: palette.card, stroke, dashes: DASHES }),
    // A zone's handle on Body is on its mark, and must stay the only one.
    ...layOutMarks(shape, marks, palette).paths.map((path) => ({ ...path, testID: undefined })),
  ]);

  const renderFigure = (scale: number): ReactElement => (
    <FigureView figure={figure} scale={scale} paths={paths}>
      {offered.map(({ shape: { zone, target, center }, paint, icon, checked, detail }) => (
        <Touch
          key={zone.id}
          role={checked === undefined ? 'button' : 'checkbox'}
          aria-checked={checked}
          aria-label={detail ? `${zone.label}, ${detail}` : zone.label}
          {...activatedBy(() => onPick(zone.id), 'Choose this zone')}
          pressedFill="ripple"
          style={[frameOf(target, scale), { borderRadius: corner.field / 2 }]}
          testID={`pick-${zone.id}`}
        >
          <CueAt at={{ x: center.x - target.x, y: center.y - target.y }} scale={scale}>
            {icon && <Icon name={icon} ink={paint.ink} points={7.5 * scale} />}
          </CueAt>
        </Touch>
      ))}
    </FigureView>
  );

  // The same for both views, so that the figure does not jump when it is turned.
  const targetsEnd = Math.max(...ZONES.filter(pickOf).map(({ target }) => target.y + target.height));
  return (
    <Stage
      figure={figure}
      view={view}
      targetsEnd={targetsEnd}
      onChangeView={onChangeView}
      renderFigure={renderFigure}
    >
      {children}
    </Stage>
  );
}
