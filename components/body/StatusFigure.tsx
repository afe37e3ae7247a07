import type { ReactElement } from 'react';

import { FigureView } from '@/components/figure/FigureView';
import { usePalette } from '@/components/ui/palette';
import { type Figure, zonePath } from '@/lib/drawing/figure';
import { layOutMarks } from '@/lib/drawing/skinMarks';
import { statusPhrase, type Viewing } from '@/lib/format/statusText';
import type { DeviceKind } from '@/lib/rules/log/records';
import type { Zone } from '@/lib/rules/log/zones';
import type { ZoneState } from '@/lib/rules/sites/status';

import { ZoneCue } from './ZoneCue';
import { ZoneTarget } from './ZoneTarget';

interface StatusFigureProps {
  figure: Figure;
  scale: number;
  kind: DeviceKind;
  /** The zones to draw. */
  states: ZoneState[];
  viewing: Viewing;
  starred?: Zone;
  onLog(zoneId: string): void;
  onInspect(zoneId: string): void;
}

export function StatusFigure(props: StatusFigureProps): ReactElement {
  const { figure, scale, kind, states, viewing, starred, onLog, onInspect } = props;
  const palette = usePalette();
  const zones = figure.shapes.flatMap((shape) => {
    const state = states.find(({ zone }) => zone === shape.zone);
    if (!state) return [];
    const isStarred = shape.zone === starred;
    // A resting zone stays amber under the star of its rested spot.
    const paint = palette.zone[isStarred && state.status === 'ready' ? 'recommended' : state.status];
    return { shape, state, isStarred, paint, skin: layOutMarks(shape, state.marks, palette) };
  });
  const paths = zones.flatMap(({ shape, state, skin, paint: { fill, stroke } }) => [
    zonePath(shape, { fill, stroke, strokeWidth: state.status === 'active' ? 1.4 : 0.6 }),
    ...skin.paths,
  ]);

  return (
    <FigureView figure={figure} scale={scale} paths={paths}>
      {zones.map(({ shape, state, isStarred, paint, skin }) => (
        <ZoneTarget
          key={shape.zone.id}
          shape={shape}
          scale={scale}
          name={`${shape.zone.label}, ${statusPhrase(state, kind, viewing)}${isStarred ? ', recommended' : ''}`}
          cueAt={skin.labelAt}
          onLog={onLog}
          onInspect={onInspect}
        >
          <ZoneCue
            state={state}
            starred={isStarred}
            cramped={shape.narrow || state.marks.length > 0}
            scale={scale}
            ink={paint.ink}
            viewing={viewing}
          />
        </ZoneTarget>
      ))}
    </FigureView>
  );
}
