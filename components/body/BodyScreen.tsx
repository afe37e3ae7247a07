import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { StillOnQuestion } from '@/components/catchUp/StillOnQuestion';
import { QuickLogSheet } from '@/components/entry/QuickLogSheet';
import { RemovalSheet } from '@/components/entry/RemovalSheet';
import { Stage } from '@/components/figure/Stage';
import { BackupOffer } from '@/components/settings/BackupOffer';
import { ZoneSheet } from '@/components/skin/ZoneSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { goTo } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { useSheets } from '@/components/ui/SheetHost';
import { figureFor } from '@/lib/drawing/figure';
import type { Logbook } from '@/lib/rules/logbook/collections';
import { placementInDoubt } from '@/lib/rules/logbook/doubt';
import type { DeviceType, Placement } from '@/lib/rules/logbook/records';
import { type BodyView, ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { isRestedWhenDue, type Offer, offerAfter, placeOf } from '@/lib/rules/sites/recommendation';
import { shortageToTell } from '@/lib/rules/sites/shortage';
import { type ZoneState, zoneStates } from '@/lib/rules/sites/status';
import { clockLooksWrong } from '@/lib/rules/time/instants';
import { useApp } from '@/lib/state/store';
import { useWordingContext } from '@/lib/state/useWordingContext';

import { BodyLinks } from './BodyLinks';
import { MarkRemoved } from './CardLines';
import { ClockQuestion, FutureNotice, useFutureRecords } from './ClockNotice';
import { DeviceChips } from './DeviceChips';
import { RecommendationCard } from './RecommendationCard';
import { StatusFigure } from './StatusFigure';
import { StatusLegend } from './StatusLegend';
import { useSelectedDevice } from './useSelectedDevice';

interface DeviceBodyProps {
  device: DeviceType;
  onSelectDevice(id: string): void;
}

function onlyViewFor(device: DeviceType, states: ZoneState[]): BodyView | undefined {
  const [view, other] = new Set(
    states.filter(({ kinds }) => kinds.includes(device.kind)).map(({ zone }) => zone.view),
  );
  return other ? undefined : view;
}

function DeviceBody({ device, onSelectDevice }: DeviceBodyProps): ReactElement {
  const logbook = useApp((state) => state.logbook);
  const asksAboutClock = useApp(
    ({ clock, now, clockIsWrong }) => !clockIsWrong && clockLooksWrong(clock, now),
  );
  const context = useWordingContext();
  const sheets = useSheets();
  const [chosen, setChosen] = useState<{ view: BodyView; forDevice?: string }>({
    view: logbook.prefs.defaultView,
  });

  // A save or another device starts the card again.
  const [passed, setPassed] = useState<{ zoneIds: string[]; logbook: Logbook; deviceId: string }>();
  const showView = useCallback(
    (next: BodyView) => setChosen({ view: next, forDevice: device.id }),
    [device.id],
  );
  const future = useFutureRecords();

  const states = useMemo(() => zoneStates(logbook, device, context.at), [logbook, device, context.at]);
  const view = (chosen.forDevice !== device.id && onlyViewFor(device, states)) || chosen.view;
  const figure = figureFor(view, logbook.prefs.orientation);
  const shown = states.filter(
    ({ leftOut, occupants, marks }) => !leftOut || occupants.length + marks.length > 0,
  );
  const passedOver = passed?.logbook === logbook && passed.deviceId === device.id ? passed.zoneIds : [];
  const offerWithout = (zoneIds: string[]): Offer => offerAfter(zoneIds, states, logbook, device, context.at);
  const { recommendation, another } = offerWithout(passedOver);
  const doubtful = placementInDoubt(logbook.placements, device.id, context.at);
  const starred = asksAboutClock || !isRestedWhenDue(recommendation) ? undefined : placeOf(recommendation);

  function selectDevice(id: string): void {
    setChosen({ view });
    setPassed(undefined);
    onSelectDevice(id);
  }

  function showAnother(zoneIds: string[]): void {
    setPassed({ zoneIds, logbook, deviceId: device.id });
    showView(ZONE_BY_ID[placeOf(offerWithout(zoneIds).recommendation)!.zoneId].view);
  }

  function showLogged({ zoneId, deviceTypeId }: Pick<Placement, 'zoneId' | 'deviceTypeId'>): void {
    // The save has just drawn Body, and most often nothing is left to change.
    if (deviceTypeId === device.id && ZONE_BY_ID[zoneId].view === view) return;
    onSelectDevice(deviceTypeId);
    setChosen({ view: ZONE_BY_ID[zoneId].view, forDevice: deviceTypeId });
  }

  const remove = (placement: Placement): void => sheets.open(<RemovalSheet placement={placement} />);
  function log(zoneId: string, spot: string | null = null): void {
    const place = spot === null && zoneId === starred?.zoneId ? starred : { zoneId, spot };
    sheets.open(<QuickLogSheet place={place} deviceTypeId={device.id} onLogged={showLogged} />);
  }

  return (
    <Screen scrollsItself>
      <Stage
        figure={figure}
        view={view}
        starredView={starred && ZONE_BY_ID[starred.zoneId].view}
        targetsEnd={Math.max(...shown.map(({ zone: { target } }) => target.y + target.height))}
        onChangeView={showView}
        besideHead={<BodyLinks />}
        renderLegend={(upright) => <StatusLegend upright={upright} states={shown} />}
        renderFigure={(scale) => (
          <StatusFigure
            figure={figure}
            scale={scale}
            kind={device.kind}
            states={shown}
            context={context}
            starred={starred}
            actions={{
              log,
              inspect: (zoneId) =>
                sheets.open(<ZoneSheet zoneId={zoneId} device={device} onLog={log} onRemove={remove} />),
            }}
          />
        )}
      >
        <DeviceChips selectedId={device.id} onSelect={selectDevice} />
        {asksAboutClock ? (
          <ClockQuestion />
        ) : (
          <>
            {future && <FutureNotice {...future} />}
            {doubtful && (
              <StillOnQuestion placement={doubtful} onNextInDoubt={selectDevice}>
                <MarkRemoved placement={doubtful} />
              </StillOnQuestion>
            )}
            <RecommendationCard
              device={device}
              recommendation={recommendation}
              shortage={shortageToTell(logbook, device.kind, states, recommendation)}
              view={view}
              isInDoubt={doubtful !== undefined}
              isAnother={passedOver.length > 0}
              onLog={log}
              onAnother={another && (() => showAnother(another))}
            />
            {!future && <BackupOffer />}
          </>
        )}
      </Stage>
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
        <Button label="Open Settings" onPress={() => goTo('/settings')} />
      </EmptyState>
    </Screen>
  );
}
