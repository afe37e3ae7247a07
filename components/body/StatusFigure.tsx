import { Fragment, type ReactElement, useCallback, useLayoutEffect, useRef } from 'react';

import { CueAt, FigureView } from '@/components/figure/FigureView';
import { usePalette } from '@/components/ui/palette';
import { type Figure, zonePath } from '@/lib/drawing/figure';
import { layOutMarks } from '@/lib/drawing/skinMarks';
import type { DeviceKind } from '@/lib/rules/logbook/records';
import type { Place } from '@/lib/rules/logbook/zones';
import type { ZoneState } from '@/lib/rules/sites/status';
import { statusPhrase, type WordingContext } from '@/lib/wording/statusText';

import { ZoneCue } from './ZoneCue';
import { type ZoneAction, ZoneTarget } from './ZoneTarget';

interface StatusFigureProps {
  figure: Figure;
  scale: number;
  kind: DeviceKind;
  /** The zones to draw. */
  states: ZoneState[];
  context: WordingContext;
  /** The star stands on the spot, if one is named. */
  starred?: Place;
  actions: Record<ZoneAction, (zoneId: string) => void>;
}

export function StatusFigure({
  figure,
  scale,
  kind,
  states,
  context,
  starred,
  actions,
}: StatusFigureProps): ReactElement {
  const palette = usePalette();
  const latestActions = useRef(actions);
  useLayoutEffect(() => void (latestActions.current = actions));
  const act = useCallback((action: ZoneAction, zoneId: string) => latestActions.current[action](zoneId), []);

  const zones = figure.shapes.flatMap((shape) => {
    const state = states.find(({ zone }) => zone === shape.zone);
    if (!state) return [];
    const isStarred = shape.zone.id === starred?.zoneId;
    const starredSpot = shape.spots.find(({ id }) => isStarred && id === starred.spot);
    // A resting zone stays amber under the star of its rested spot.
    const paint = palette.zone[isStarred && state.status === 'ready' ? 'recommended' : state.status];
    return { shape, state, isStarred, starredSpot, paint, skin: layOutMarks(shape, state.marks, palette) };
  });
  const paths = zones.flatMap(({ shape, state, skin, paint: { fill, stroke } }) => [
    zonePath(shape, { fill, stroke, strokeWidth: state.status === 'active' ? 1.4 : 0.6 }),
    ...skin.paths,
  ]);

  return (
    <FigureView figure={figure} scale={scale} paths={paths}>
      {zones.map(({ shape, state, isStarred, starredSpot, paint, skin }) => (
        <Fragment key={shape.zone.id}>
          {(isStarred || state.status !== 'ready') && (
            <CueAt at={starredSpot ?? skin.labelAt} scale={scale}>
              <ZoneCue
                state={state}
                starred={isStarred}
                cramped={shape.narrow || state.marks.length > 0 || starredSpot !== undefined}
                scale={scale}
                ink={paint.ink}
                context={context}
              />
            </CueAt>
          )}
          <ZoneTarget
            shape={shape}
            scale={scale}
            name={`${shape.zone.label}, ${statusPhrase(state, kind, context)}${isStarred ? ', recommended' : ''}`}
            onAction={act}
          />
        </Fragment>
      ))}
    </FigureView>
  );
}
