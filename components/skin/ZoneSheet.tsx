import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CloseUp } from '@/components/figure/CloseUp';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { BackButton, SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { Hint, Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useSave } from '@/components/ui/useSave';
import { deviceById } from '@/lib/rules/logbook/devices';
import type { DeviceType, Placement } from '@/lib/rules/logbook/records';
import { zoneStates } from '@/lib/rules/sites/status';
import { ofZone } from '@/lib/rules/skin/availability';
import { listHolds } from '@/lib/rules/skin/holdList';
import { pauseHasEnded } from '@/lib/rules/skin/pauses';
import { actions, useApp } from '@/lib/state/store';
import { useWordingContext } from '@/lib/state/useWordingContext';
import { space } from '@/lib/theme';
import { dateText } from '@/lib/wording/dates';
import { explainSpot, statusPhrase } from '@/lib/wording/statusText';
import { capitalized, counted, deviceInSentence, KIND_NOUNS } from '@/lib/wording/words';

import { HoldRows } from './HoldRows';
import { MarkSheet } from './MarkSheet';
import { RecentPlacements } from './RecentPlacements';

interface ZoneSheetProps {
  zoneId: string;
  device: DeviceType;
  /** Without these two it is a step of Quick Log. */
  onLog?(zoneId: string, spot: string | null): void;
  onRemove?(placement: Placement): void;
}

function Fact({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <Text tint="inkQuiet">{name}</Text>
      <Text bold>{value}</Text>
    </View>
  );
}

export function ZoneSheet({ zoneId, device, onLog, onRemove }: ZoneSheetProps): ReactElement {
  const logbook = useApp((state) => state.logbook);
  const context = useWordingContext();
  const save = useSave();
  const [spot, setSpot] = useState<string | null>(null);
  const { push, back, close } = useSheets();
  const state = ofZone(zoneStates(logbook, device, context.at), zoneId);
  const { zone, latest } = state;
  const deviceOf = ({ deviceTypeId }: Placement): DeviceType => deviceById(logbook.deviceTypes, deviceTypeId);
  const about = explainSpot(state, spot, context);

  // Undo is out of reach under a sheet, but Quick Log's entry must not be lost.
  const onDone = onLog && close;
  const { current, earlier } = listHolds(
    logbook.skinMarks.filter((mark) => mark.zoneId === zoneId),
    logbook.pauses.filter((pause) => pause.zoneIds.includes(zoneId) && !pauseHasEnded(pause, context.at)),
    context.at,
  );

  function backToEntry(): void {
    back();
    back();
  }

  async function turn(on: boolean): Promise<void> {
    const message = `${zone.label} is ${on ? 'on' : 'off'} for ${KIND_NOUNS[device.kind]}s`;
    const isSaved = await save(() => actions.chooseZones(device.kind, { [zoneId]: on }), {
      message,
      undoable: true,
    });
    // An extra zone then leaves the figure, so its way back is Undo.
    if (isSaved && !on && zone.extra) onDone?.();
  }

  return (
    <Sheet
      title={zone.label}
      footer={
        onLog ? (
          <SheetButtons cancelLabel="Close" label="Log here" onPress={() => onLog(zoneId, spot)} />
        ) : (
          <BackButton />
        )
      }
    >
      <CloseUp state={state} context={context} chosen={spot} onChoose={setSpot}>
        <Text bold>{spot ? about.title : 'Whole zone'}</Text>
        <Hint>{spot ? about.detail : 'Or tap a spot.'}</Hint>
        <Button
          compact
          look="outlined"
          icon="add"
          label="Mark the skin"
          onPress={() => push(<MarkSheet place={{ zoneId, spot }} onDone={onDone ?? backToEntry} />)}
          testID="mark-add"
        />
      </CloseUp>
      {current.length + earlier.length > 0 && (
        <HoldRows
          inZone
          items={[...current, ...earlier]}
          firstShown={current.length}
          more="earlier"
          onDone={onDone}
        />
      )}
      <View style={styles.facts}>
        <Fact
          name="Status"
          value={capitalized(
            statusPhrase(
              { ...state, marks: state.bar === 'marked' ? state.marks : [] },
              device.kind,
              context,
              false,
            ),
          )}
        />
        <Fact
          name="Last used"
          value={
            latest
              ? `${latest.startEstimated ? 'About ' : ''}${dateText(Date.parse(latest.placedAt), context.locale, context.at)}, ${deviceOf(latest).name}`
              : 'Never'
          }
        />
        <Fact name="Last 90 days" value={counted(state.recentCount, 'placement')} />
      </View>
      <RecentPlacements zoneId={zoneId} />
      <Toggle
        label="Use this zone"
        hint={`For ${KIND_NOUNS[device.kind]}s. Turn it off if they never go here.`}
        on={state.kinds.includes(device.kind)}
        onChange={turn}
      />
      {onRemove &&
        state.occupants.map((placement) => (
          <Button
            key={placement.id}
            look="outlined"
            label={`Mark the ${deviceInSentence(deviceOf(placement))} removed`}
            onPress={() => onRemove(placement)}
          />
        ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.xs },
  fact: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
