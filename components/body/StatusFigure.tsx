import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DrawingView } from '@/components/ui/DrawingView';
import { type Figure, FIGURE_HEIGHT, FIGURE_WIDTH, outlinePaths } from '@/lib/drawing/figure';
import { statusPhrase } from '@/lib/format/statusText';
import type { DeviceType } from '@/lib/rules/logbook';
import { stateOfZone, type ZoneState } from '@/lib/rules/status';
import type { Zone } from '@/lib/rules/zones';
import { useApp } from '@/lib/state/store';
import { zonePaint } from '@/lib/theme';

import { ZoneCue } from './ZoneCue';
import { ZoneTarget } from './ZoneTarget';

interface StatusFigureProps {
  figure: Figure;
  scale: number;
  device: DeviceType;
  states: ZoneState[];
  starred?: Zone;
  onLog(zoneId: string): void;
  onInspect(zoneId: string): void;
}

/** Touches and screen readers go to plain views above the drawing: SVG shapes handle neither reliably. */
export function StatusFigure({
  figure,
  scale,
  device,
  states,
  starred,
  onLog,
  onInspect,
}: StatusFigureProps): ReactElement {
  const deviceTypes = useApp((state) => state.logbook.deviceTypes);
  const now = useApp((state) => state.latestSeen);
  const zones = figure.shapes.map((shape) => {
    const state = stateOfZone(states, shape.zone.id);
    const isStarred = shape.zone === starred;
    return { shape, state, isStarred, paint: zonePaint[isStarred ? 'recommended' : state.status] };
  });
  const paths = zones.map(({ shape, state, paint: { fill, stroke } }) => ({
    d: shape.path,
    zoneId: shape.zone.id,
    fill,
    stroke,
    strokeWidth: state.status === 'active' ? 1.4 : 0.6,
  }));

  return (
    <View style={{ width: FIGURE_WIDTH * scale, alignSelf: 'center' }}>
      <DrawingView
        drawing={{
          width: FIGURE_WIDTH,
          height: FIGURE_HEIGHT,
          paths: [...outlinePaths(figure), ...paths],
          labels: [],
        }}
      />
      {zones.map(({ shape, state, isStarred, paint }) => (
        <ZoneTarget
          key={shape.zone.id}
          shape={shape}
          scale={scale}
          name={`${shape.zone.label}, ${statusPhrase(state, device, deviceTypes, now)}${isStarred ? ', recommended' : ''}`}
          onLog={() => onLog(shape.zone.id)}
          onInspect={() => onInspect(shape.zone.id)}
        >
          <ZoneCue state={state} starred={isStarred} narrow={shape.narrow} scale={scale} ink={paint.ink} />
        </ZoneTarget>
      ))}
    </View>
  );
}
