import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { QuickLogSheet } from '@/components/log/QuickLogSheet';
import { RemovalSheet } from '@/components/log/RemovalSheet';
import type { LogTarget } from '@/components/log/useQuickLog';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { column, Screen } from '@/components/ui/Screen';
import { useSheets } from '@/components/ui/SheetHost';
import { zoneShortage } from '@/lib/rules/capacity';
import { devicesInUse } from '@/lib/rules/devices';
import type { BodyView, DeviceType } from '@/lib/rules/logbook';
import { openOfType } from '@/lib/rules/placements';
import { recommend } from '@/lib/rules/recommendation';
import { zoneStates } from '@/lib/rules/status';
import { ZONE_BY_ID } from '@/lib/rules/zones';
import { useApp } from '@/lib/state/store';
import { space } from '@/lib/theme';

import { ClockNotice } from './ClockNotice';
import { DeviceChips } from './DeviceChips';
import { RecommendationCard } from './RecommendationCard';
import { Stage } from './Stage';
import { StatusFigure } from './StatusFigure';
import { useSelectedDevice } from './useSelectedDevice';
import { ZoneSheet } from './ZoneSheet';

interface DeviceBodyProps {
  device: DeviceType;
  onSelectDevice(id: string): void;
}

function DeviceBody({ device, onSelectDevice }: DeviceBodyProps): ReactElement {
  const logbook = useApp((state) => state.logbook);
  const now = useApp((state) => state.latestSeen);
  const sheets = useSheets();
  const [view, setView] = useState<BodyView>(logbook.prefs.defaultView);

  const states = zoneStates(logbook, device, now);
  const recommendation = recommend(states, logbook.placements, device, now);
  const starred = recommendation.kind === 'ready' ? recommendation.state.zone : undefined;
  const open = openOfType(logbook.placements, device.id);

  function showLogged({ zoneId, deviceTypeId }: LogTarget): void {
    onSelectDevice(deviceTypeId);
    setView(ZONE_BY_ID[zoneId].view);
  }

  const log = (zoneId: string): void =>
    sheets.open(<QuickLogSheet target={{ zoneId, deviceTypeId: device.id }} onLogged={showLogged} />);

  return (
    <Screen scrollsItself>
      <ScrollView contentContainerStyle={[column.width, styles.content]}>
        <ClockNotice />
        <RecommendationCard
          device={device}
          recommendation={recommendation}
          shortage={zoneShortage(logbook, device)}
          view={view}
          onLog={log}
        />
        <DeviceChips
          devices={devicesInUse(logbook.deviceTypes)}
          selectedId={device.id}
          onSelect={onSelectDevice}
        />
        <Stage
          view={view}
          starredView={starred?.view}
          onChangeView={setView}
          onRemove={open && (() => sheets.open(<RemovalSheet placement={open} />))}
          renderFigure={(figure, scale) => (
            <StatusFigure
              figure={figure}
              scale={scale}
              device={device}
              states={states}
              starred={starred}
              onLog={log}
              onInspect={(zoneId) => sheets.open(<ZoneSheet zoneId={zoneId} device={device} onLog={log} />)}
            />
          )}
        />
      </ScrollView>
    </Screen>
  );
}

export function BodyScreen(): ReactElement {
  const [device, selectDevice] = useSelectedDevice();
  const defaultView = useApp((state) => state.logbook.prefs.defaultView);
  if (device) return <DeviceBody key={defaultView} device={device} onSelectDevice={selectDevice} />;
  return (
    <Screen title="Body">
      <EmptyState
        icon="archive-outline"
        title="Every device is archived"
        detail="To log a placement, bring a device back or add a new one."
      >
        <Button label="Open Settings" onPress={() => router.navigate('/settings')} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: space.sm, paddingTop: space.sm } });
