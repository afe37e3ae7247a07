import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ZoneSheet } from '@/components/skin/ZoneSheet';
import { TextButton } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { Hint, useStackedLayout } from '@/components/ui/Text';
import { type Entry, newEntry } from '@/lib/rules/entry/entry';
import { firstError } from '@/lib/rules/logbook/fields';
import type { Place } from '@/lib/rules/logbook/zones';
import { stateOfZone, zoneStates } from '@/lib/rules/sites/status';
import { newId } from '@/lib/state/store';
import { space } from '@/lib/theme';
import { STATUS_NAMES } from '@/lib/wording/statusText';
import { placeText, SIDE_NAMES } from '@/lib/wording/words';

import { entryDraftOf } from './entryDraft';
import { NoteField } from './NoteField';
import { QuickLogLines, type QuickLogPart } from './QuickLogLines';
import { isWarned, QuickLogNotices } from './QuickLogNotices';
import { SpotField } from './SpotField';
import { trimStep } from './trimStep';
import { useEntryForm } from './useEntryForm';
import { zoneStep } from './zoneStep';

interface QuickLogSheetProps {
  place: Place;
  deviceTypeId: string;
  onLogged(entry: Entry): void;
}

export function QuickLogSheet({ place, deviceTypeId, onLogged }: QuickLogSheetProps): ReactElement {
  const { close } = useSheets();
  const stacked = useStackedLayout();
  const [draft] = useState(() =>
    entryDraftOf({ ...newEntry(newId(), deviceTypeId, place, NaN), placedAt: 'Now' }),
  );
  const [step, setStep] = useState<'zone' | 'skin'>();
  const [unfolded, setUnfolded] = useState<QuickLogPart[]>([]);
  const form = useEntryForm(draft, {
    confirmation: (entry, { name }) => `${name} logged: ${placeText(entry)}`,
    onSaved(entry) {
      close();
      onLogged(entry);
    },
  });
  const { site, device, logbook, entry, context } = form;
  const { zone } = site;
  const back = (): void => setStep(undefined);

  if (form.trim) return <Sheet {...trimStep(form.trim)} />;
  if (step === 'skin') return <ZoneSheet zoneId={zone.id} device={device} onBack={back} />;
  if (step === 'zone') {
    const states = zoneStates(logbook, device, context.at);
    const describe = (zoneId: string): string => STATUS_NAMES[stateOfZone(states, zoneId).status];
    return <Sheet {...zoneStep(form, back, describe)} />;
  }

  const showsSpots =
    unfolded.includes('spot') || logbook.prefs.trackSpots || site.marks.length > 0 || entry.spot !== null;
  return (
    <Sheet
      title={zone.label}
      aside={<TextButton label="Change" spoken="Change zone" onPress={() => setStep('zone')} />}
      holdsInput={form.holdsInput}
      footer={
        <SheetButtons
          label={isWarned(form) ? 'Log anyway' : 'Save'}
          disabled={firstError(form.errors) !== undefined}
          onPress={form.save}
          testID="log-save"
        />
      }
    >
      <View style={[styles.where, !stacked && styles.underTitle]}>
        <Hint>{`${SIDE_NAMES[zone.side]} side, ${zone.view}${stacked ? '' : ' ·'}`}</Hint>
        <TextButton label="Skin and history" onPress={() => setStep('skin')} testID="log-skin" />
      </View>
      <QuickLogNotices form={form} />
      {showsSpots && <SpotField form={form} />}
      <QuickLogLines
        form={form}
        spotIsFolded={!showsSpots}
        unfolded={unfolded}
        onUnfold={(part) => setUnfolded([...unfolded, part])}
      />
      <NoteField label="Note on the new site (optional)" values={draft.values} testID="log-note" />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  where: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    pointerEvents: 'box-none',
  },
  // The link is as tall as a thumb, so the line is drawn closer to the title than its box is.
  underTitle: { marginTop: -28, marginBottom: -space.md },
});
