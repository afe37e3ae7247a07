import { type ReactElement, useState } from 'react';

import { Button, grow } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { Hint, useLargeText } from '@/components/ui/Text';
import { explainWarning, STATUS_NAMES } from '@/lib/format/statusText';
import { SIDE_NAMES } from '@/lib/format/words';
import { devicesInUse } from '@/lib/rules/devices';
import { recommend } from '@/lib/rules/recommendation';
import { stateOfZone, zoneStateAt, zoneStates } from '@/lib/rules/status';
import { ZONE_BY_ID } from '@/lib/rules/zones';
import { useApp } from '@/lib/state/store';

import { DeviceOptions } from './DeviceOptions';
import { NoteField } from './NoteField';
import { RemovalSheet } from './RemovalSheet';
import { NOW, RecentTimeField } from './TimeField';
import { trimOffer } from './trimOffer';
import { type LogTarget, useQuickLog } from './useQuickLog';
import { zoneChoice } from './zoneChoice';

interface QuickLogSheetProps {
  target: LogTarget;
  onLogged(target: LogTarget): void;
}

export function QuickLogSheet({ target, onLogged }: QuickLogSheetProps): ReactElement {
  // As it was when the sheet opened, so that the entry does not warn about itself while the sheet slides away.
  const [logbook] = useState(useApp((state) => state.logbook));
  const { now, latestSeen, locale } = useApp((state) => state);
  const log = useQuickLog(target, onLogged);
  const { draft, update, device, errors } = log;
  const sheets = useSheets();
  const largeText = useLargeText();
  const [choosingZone, setChoosingZone] = useState(false);

  const holdsInput = draft.note !== '' || draft.when !== NOW;
  const states = zoneStates(logbook, device, latestSeen);

  if (log.trimQuestion)
    return <Sheet holdsInput {...trimOffer(log.trimQuestion, log.save, log.declineTrim)} />;

  if (choosingZone) {
    const chooser = {
      zoneId: draft.zoneId,
      describe: (zoneId: string): string => STATUS_NAMES[stateOfZone(states, zoneId).status],
      onChoose: (zoneId: string): void => update({ zoneId }),
    };
    return <Sheet holdsInput={holdsInput} {...zoneChoice(chooser, () => setChoosingZone(false))} />;
  }

  const zone = ZONE_BY_ID[draft.zoneId];
  const devices = devicesInUse(logbook.deviceTypes);
  const instant = errors.placedAt ? now : log.placedAt;
  const state = zoneStateAt(logbook, device, zone.id, instant);
  const warning = explainWarning(state, device, logbook.deviceTypes, { instant, now }, locale);
  const recommended = recommend(states, logbook.placements, device, latestSeen);
  const alternative =
    instant >= now && recommended.kind === 'ready' && recommended.state.zone !== zone
      ? `${recommended.state.zone.label} is ready now.`
      : '';
  const occupant = holdsInput ? undefined : stateOfZone(states, zone.id).occupants[0];
  const sideEffects = log.sideEffects !== '' && <Hint testID="log-effects">{log.sideEffects}</Hint>;

  return (
    <Sheet
      title={zone.label}
      subtitle={`${SIDE_NAMES[zone.side]} side, ${zone.view}${devices.length === 1 ? ` · ${device.name}` : ''}`}
      aside={
        <Button
          compact
          look="plain"
          label="Change"
          spoken="Change zone"
          onPress={() => setChoosingZone(true)}
        />
      }
      holdsInput={holdsInput}
      footer={
        <>
          {!largeText && sideEffects}
          <SheetButtons
            label={warning ? 'Log anyway' : 'Save'}
            disabled={Boolean(errors.placedAt ?? errors.note)}
            onPress={log.save}
            testID="log-save"
          />
        </>
      }
    >
      {warning && (
        <Notice
          icon={state.status === 'resting' ? 'hourglass-outline' : undefined}
          title={warning.title}
          detail={`${warning.detail} ${alternative}`.trim()}
          testID="log-warning"
        >
          {occupant && (
            <Button
              compact
              look="outlined"
              label="Mark it removed instead"
              style={grow.minor}
              onPress={() => sheets.open(<RemovalSheet placement={occupant} />)}
            />
          )}
        </Notice>
      )}
      {largeText && sideEffects}
      {devices.length > 1 && (
        <DeviceOptions
          hideLabel
          devices={devices}
          deviceTypeId={device.id}
          onChange={(deviceTypeId) => update({ deviceTypeId })}
        />
      )}
      <RecentTimeField
        label="Placed at"
        deviceTypeId={device.id}
        when={draft.when}
        error={errors.placedAt}
        onChange={(when) => update({ when })}
      />
      <NoteField
        note={draft.note}
        error={errors.note}
        onChange={(note) => update({ note })}
        testID="log-note"
      />
    </Sheet>
  );
}
