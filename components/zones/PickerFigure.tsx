import type { ReactElement } from 'react';

import { CueAt, FigureView, frameOf } from '@/components/figure/FigureView';
import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/components/ui/palette';
import { Touch } from '@/components/ui/Touch';
import { DASHES } from '@/lib/drawing/drawing';
import { type Figure, zonePath, type ZoneShape } from '@/lib/drawing/figure';
import { corner } from '@/lib/theme';

interface PickerFigureProps {
  figure: Figure;
  scale: number;
  isOn(zoneId: string): boolean;
  onToggle(zoneId: string): void;
}

export function PickerFigure({ figure, scale, isOn, onToggle }: PickerFigureProps): ReactElement {
  const { zone: paints, card } = usePalette();
  const paths = figure.shapes.map((shape) => {
    const on = isOn(shape.zone.id);
    const { fill, stroke } = paints[on ? 'ready' : 'disabled'];
    return zonePath(
      shape,
      !on && shape.zone.extra ? { fill: card, stroke, dashes: DASHES } : { fill, stroke },
    );
  });

  function target({ zone, target: box, center }: ZoneShape): ReactElement {
    const on = isOn(zone.id);
    return (
      <Touch
        key={zone.id}
        role="checkbox"
        aria-checked={on}
        aria-label={zone.label}
        onPress={() => onToggle(zone.id)}
        pressedFill="ripple"
        style={[frameOf(box, scale), { borderRadius: corner.field / 2 }]}
        testID={`pick-${zone.id}`}
      >
        <CueAt at={{ x: center.x - box.x, y: center.y - box.y }} scale={scale}>
          {(on || zone.extra) && (
            <Icon
              name={on ? 'checkmark' : 'add'}
              ink={paints[on ? 'ready' : 'disabled'].ink}
              points={7.5 * scale}
            />
          )}
        </CueAt>
      </Touch>
    );
  }

  return (
    <FigureView figure={figure} scale={scale} paths={paths}>
      {figure.shapes.map(target)}
    </FigureView>
  );
}
