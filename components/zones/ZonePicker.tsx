import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { shielded } from '@/components/ui/TapShield';
import { Hint, useStackedLayout } from '@/components/ui/Text';
import type { DeviceKind, Prefs } from '@/lib/rules/logbook/records';
import { type BodyView, USUAL_ZONES, type Zone, ZONES } from '@/lib/rules/logbook/zones';
import { restDaysFor } from '@/lib/rules/logbook/zoneSettings';
import { capacityFor, type Demand, fallsShort, suffices } from '@/lib/rules/sites/capacity';
import { ofZone, type ZoneAvailability } from '@/lib/rules/skin/availability';
import { explainCapacity } from '@/lib/wording/statusText';
import { spreadText } from '@/lib/wording/words';

import { PickerStage, type ZonePick } from './PickerStage';
import { RegionChips } from './RegionChips';
import { pickerTitle } from './ZonesLink';

interface ZonePickerProps {
  kind: DeviceKind;
  devices: Demand[];
  zones: ZoneAvailability[];
  prefs: Pick<Prefs, 'orientation' | 'trackSpots'>;
  /** The usual zones are on only because nothing is chosen yet, so the first chip takes their place. */
  isUnchosen?: boolean;
  /** By zone id, whether the kind goes there. */
  onChoose(choices: Record<string, boolean>): void;
  onTrackSpots(): void;
  onDone(): void;
}

/** Turns zones on and off for one kind of device. */
export function ZonePicker(props: ZonePickerProps): ReactElement {
  const { kind, devices, zones, prefs, isUnchosen, onChoose, onTrackSpots, onDone } = props;
  const stacked = useStackedLayout();
  const [view, setView] = useState<BodyView>('front');
  const isOn = (zoneId: string): boolean => ofZone(zones, zoneId).kinds.includes(kind);
  const allIds = ZONES.map(({ id }) => id);
  const chooseOnly = (ids: string[]): void =>
    onChoose(
      Object.fromEntries(allIds.filter((id) => ids.includes(id) !== isOn(id)).map((id) => [id, !isOn(id)])),
    );

  function pickOf({ id, extra }: Zone): ZonePick {
    const { closure, marks } = ofZone(zones, id);
    if (isOn(id) && closure)
      return {
        checked: true,
        look: 'disabled',
        detail: closure,
        ...(closure === 'paused' ? { icon: 'pause' } : { marks }),
      };
    if (isOn(id)) return { checked: true, look: 'ready', icon: 'checkmark' };
    return extra ? { checked: false, icon: 'add' } : { checked: false, look: 'disabled' };
  }

  const capacity = capacityFor(kind, devices, zones);
  const rests = devices
    .filter((device) => device.kind === kind)
    .flatMap((device) =>
      zones.filter(({ kinds }) => kinds.includes(kind)).map((zone) => restDaysFor(zone, device)),
    );
  const isShort = fallsShort(capacity, prefs.trackSpots);
  const verdict = (
    <Hint
      aria-live="polite"
      tint={isShort ? 'caution' : 'inkQuiet'}
      style={styles.verdict}
      testID="pick-verdict"
    >
      {capacity.zones.available === 0 && allIds.some(isOn)
        ? 'Every chosen zone is paused or marked for now.'
        : explainCapacity(capacity, rests.length > 0 ? spreadText(rests) : undefined, prefs.trackSpots)}
    </Hint>
  );

  return (
    <Screen
      title={pickerTitle(kind)}
      place="pushed"
      scrollsItself
      onBack={onDone}
      footer={
        <>
          {!stacked && verdict}
          <ButtonRow>
            <Button
              look="outlined"
              compact={stacked}
              label="Clear"
              style={grow.minor}
              onPress={() => chooseOnly([])}
            />
            {isShort && suffices(capacity.spots) && (
              <Button
                look="outlined"
                compact={stacked}
                label="Track spots"
                style={grow.minor}
                onPress={shielded(onTrackSpots)}
                testID="pick-track-spots"
              />
            )}
            <Button label="Done" compact={stacked} style={grow.major} onPress={onDone} testID="pick-done" />
          </ButtonRow>
        </>
      }
    >
      <PickerStage
        view={view}
        orientation={prefs.orientation}
        pickOf={pickOf}
        onChangeView={setView}
        onPick={(zoneId) => onChoose({ [zoneId]: !isOn(zoneId) })}
      >
        <Hint>Tap the zones in use. Only those are suggested.</Hint>
        <RegionChips
          handle={`region-${kind}`}
          offered={USUAL_ZONES}
          chosen={isUnchosen ? [] : allIds.filter(isOn)}
          onChange={(ids, shownOn) => {
            chooseOnly(ids);
            setView(shownOn);
          }}
        />
        {stacked && verdict}
      </PickerStage>
    </Screen>
  );
}

const styles = StyleSheet.create({ verdict: { textAlign: 'center', marginTop: -4 } });
