import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TextButton } from '@/components/ui/Button';
import { toggled } from '@/components/ui/Chip';
import { goBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { shielded } from '@/components/ui/TapShield';
import { Hint, useStackedLayout } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useSaveOnce } from '@/components/ui/useSave';
import { PickerStage, type ZonePick } from '@/components/zones/PickerStage';
import { RegionChips } from '@/components/zones/RegionChips';
import { useTrackSpots } from '@/components/zones/useTrackSpots';
import { fieldError, note as noteSchema } from '@/lib/rules/logbook/fields';
import { DEVICE_KINDS } from '@/lib/rules/logbook/records';
import { type Zone, ZONE_BY_ID, ZONES } from '@/lib/rules/logbook/zones';
import { capacityFor, demandsOf, fallsShort, suffices } from '@/lib/rules/sites/capacity';
import { availabilityAt, ofZone } from '@/lib/rules/skin/availability';
import { ifPaused, pauseHasEnded, reopenings, savePause } from '@/lib/rules/skin/pauses';
import { actions, newId, session, useApp } from '@/lib/state/store';
import { useFormView } from '@/lib/state/useFormView';
import { space } from '@/lib/theme';
import { backOnText } from '@/lib/wording/skinText';
import { zonesLeftText } from '@/lib/wording/statusText';
import { counted } from '@/lib/wording/words';

import { endOfLength, type Length, PauseLength } from './PauseLength';
import { useDayWriter } from './useDayWriter';

/** Below this height the figure needs the room of the field for why, which folds away. */
const ROOMY_HEIGHT = 740;

interface PauseScreenProps {
  pauseId?: string;
  /** The zones that a new pause starts with. They come from a link, so any may be unknown. */
  startWith?: string[];
}

/** Starts a pause, or changes the one with `pauseId`. One that has ended is only a pattern for a new one. */
export function PauseScreen({ pauseId, startWith = [] }: PauseScreenProps): ReactElement {
  const { logbook, now, holdFor } = useFormView();
  const { calendar } = useApp((state) => state.locale);
  const dayOf = useDayWriter();
  const stacked = useStackedLayout();
  const saveOnce = useSaveOnce();
  const trackSpots = shielded(useTrackSpots());
  const { height } = useWindowDimensions();
  const [found] = useState(() => logbook.pauses.find(({ id }) => id === pauseId));
  const [original] = useState(() => (found && !pauseHasEnded(found, now) ? found : undefined));
  const [zoneIds, setZoneIds] = useState(
    found?.zoneIds ?? ZONES.map(({ id }) => id).filter((id) => startWith.includes(id)),
  );
  const [length, setLength] = useState<Length>(original ? original.until : 30);
  const [note, setNote] = useState(found?.note ?? '');
  const [view, setView] = useState(ZONE_BY_ID[zoneIds[0]]?.view ?? logbook.prefs.defaultView);
  const [asksWhy, setAsksWhy] = useState(stacked || note !== '' || height >= ROOMY_HEIGHT);

  const { finish } = useLeaveGuard(note !== (found?.note ?? ''), goBack);

  const until = endOfLength(length, now);
  const [unpaused, drafted] = [[], zoneIds].map((ids) =>
    ifPaused(logbook, { zoneIds: ids, until, original }, now),
  );
  const [without, paused] = [unpaused, drafted].map((log) => availabilityAt(log, now));
  const offered = without
    .filter(({ zone, leftOut }) => !leftOut || (found?.zoneIds ?? startWith).includes(zone.id))
    .map(({ zone }) => zone);

  const devices = demandsOf(logbook);

  function pickOf(zone: Zone): ZonePick | undefined {
    if (!offered.includes(zone)) return undefined;
    if (zoneIds.includes(zone.id)) return { checked: true, look: 'disabled', icon: 'pause' };
    const { pause, kinds, marks } = ofZone(without, zone.id);
    if (pause) return { checked: false, icon: 'pause', detail: 'already paused' };
    return devices.some(({ kind }) => kinds.includes(kind))
      ? { checked: false, look: 'ready', marks }
      : { checked: false, detail: 'turned off' };
  }

  const left = DEVICE_KINDS.filter(
    (kind) =>
      devices.some((device) => device.kind === kind) &&
      zoneIds.some((id) => ofZone(without, id).kinds.includes(kind)),
  ).map((kind) => {
    const capacity = capacityFor(kind, devices, paused);
    return {
      kind,
      ...capacity.zones,
      spotsSuffice: capacity.spots.available > 0 && suffices(capacity.spots),
      isShort: capacity.zones.available === 0 || fallsShort(capacity, logbook.prefs.trackSpots),
    };
  });
  const short = left.filter(({ isShort }) => isShort);
  const back = backOnText(until, reopenings(drafted, zoneIds, now), dayOf);

  async function save(): Promise<void> {
    const request = {
      id: newId(),
      original,
      calendar,
      zoneIds,
      until: endOfLength(length, session.now()),
      note,
    };
    const message = `${counted(zoneIds.length, 'zone')} paused${until ? `. ${back}` : ''}`;
    if (await saveOnce(() => holdFor(() => actions.apply(savePause, request)), { message, undoable: true }))
      finish();
  }

  const fields = (
    <>
      <PauseLength length={length} onChange={setLength} />
      {asksWhy && (
        <TextField
          label="Why (optional)"
          hideLabel
          value={note}
          error={fieldError('Note', noteSchema, note)}
          onChangeText={setNote}
          testID="pause-note"
        />
      )}
      <View style={styles.verdict}>
        <Hint aria-live="polite" tint={short.length > 0 ? 'caution' : 'inkQuiet'} testID="pause-verdict">
          {zoneIds.length > 0 ? `${back} ${zonesLeftText(left)}` : 'Tap a region, or zones on the figure.'}
        </Hint>
        {!asksWhy && (
          <TextButton label="Why?" spoken="Why? (optional)" onPress={shielded(() => setAsksWhy(true))} />
        )}
      </View>
      {short.some(({ spotsSuffice }) => spotsSuffice) && (
        <TextButton label="Track spots to get enough" onPress={trackSpots} testID="pause-track-spots" />
      )}
    </>
  );

  return (
    <Screen
      title={original ? 'Change the pause' : 'Pause zones'}
      place="pushed"
      scrollsItself
      footer={
        <>
          {!stacked && fields}
          <SheetButtons
            onCancel={finish}
            label={
              original
                ? 'Save'
                : zoneIds.length > 0 && !stacked
                  ? `Pause ${counted(zoneIds.length, 'zone')}`
                  : 'Pause'
            }
            disabled={zoneIds.length === 0}
            onPress={save}
            testID="pause-save"
          />
        </>
      }
    >
      <PickerStage
        view={view}
        orientation={logbook.prefs.orientation}
        pickOf={pickOf}
        onChangeView={setView}
        onPick={(zoneId) => setZoneIds(toggled(zoneIds, zoneId))}
      >
        <RegionChips
          handle="region"
          firstShown={3}
          offered={offered}
          chosen={zoneIds}
          onChange={(chosen, shownOn) => {
            setZoneIds(chosen);
            setView(shownOn);
          }}
        />
        {stacked && fields}
      </PickerStage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Room for two lines, so that the figure does not move under the finger as the words change.
  verdict: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.lg,
  },
});
