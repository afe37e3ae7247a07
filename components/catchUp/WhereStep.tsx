import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ZoneChoiceSheet } from '@/components/entry/ZoneChoiceSheet';
import { ZoneChooser } from '@/components/entry/ZoneChooser';
import { Button, TextButton } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { type Lapse, lastSiteIn, likeliestZone } from '@/lib/rules/entry/missedSites';
import { deviceById } from '@/lib/rules/logbook/devices';
import type { Place } from '@/lib/rules/logbook/zones';
import { presumedChanges } from '@/lib/rules/sites/presumedChanges';
import { zoneStates } from '@/lib/rules/sites/status';
import { ofZone } from '@/lib/rules/skin/availability';
import { session } from '@/lib/state/store';
import { space } from '@/lib/theme';
import { statusName } from '@/lib/wording/statusText';

export interface StepProps {
  lapse: Lapse;
  /** The last site has just been taken off, for the entry that Quick Log holds. */
  isOff: boolean;
  /** The last site. */
  place?: Place;
}

/** An answer without a place says that none is on. */
export function WhereStep({
  lapse,
  isOff,
  place,
  onAnswer,
}: StepProps & { onAnswer(place?: Place): void }): ReactElement {
  const { push, back } = useSheets();
  const [{ logbook }] = useState(session.store.getState);
  const device = deviceById(logbook.deviceTypes, lapse.original.deviceTypeId);
  const states = useMemo(() => zoneStates(logbook, device, lapse.until), [logbook, device, lapse]);
  const starred = useMemo(() => likeliestZone(logbook, lapse), [logbook, lapse]);
  const { planned } = presumedChanges(logbook, lapse.original, lapse.until).at(-1)!;
  const offered = states.filter(
    ({ zone, kinds }) => kinds.includes(device.kind) || [starred, place?.zoneId].includes(zone.id),
  );

  function describe(zoneId: string): string | undefined {
    if (zoneId === starred && zoneId === planned?.zoneId) return 'By the plan';
    const state = ofZone(states, zoneId);
    if (state.status === 'active' && zoneId === lapse.original.zoneId) return 'Last logged';
    return state.status === 'ready' ? undefined : statusName(state);
  }

  const choice = {
    zoneId: place?.zoneId,
    describe,
    onChoose: (zoneId: string): void => onAnswer(lastSiteIn(zoneId, logbook, lapse)),
  };
  const question = isOff ? 'Where was the one you just took off?' : 'Where is it now?';
  return (
    <Sheet
      title={question}
      subtitle={device.name}
      aside={
        <TextButton label={isOff ? 'None was on' : 'None is on'} onPress={onAnswer} testID="catch-up-none" />
      }
      footer={<SheetButtons label="Save" disabled onPress={back} testID="catch-up-save" />}
    >
      <ZoneChooser {...choice} label={question} zones={offered.map(({ zone }) => zone)} starred={starred} />
      {offered.length < states.length && (
        <Button
          compact
          look="plain"
          label="Other zones"
          onPress={() => push(<ZoneChoiceSheet {...choice} />)}
          style={styles.other}
          testID="catch-up-other"
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ other: { marginTop: -space.sm } });
