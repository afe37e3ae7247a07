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
import { withSuggestedSpot, zoneStates } from '@/lib/rules/sites/status';
import { ofZone } from '@/lib/rules/skin/availability';
import { newId, session } from '@/lib/state/store';
import { space } from '@/lib/theme';
import { statusName } from '@/lib/wording/statusText';
import { placeText, SIDE_NAMES } from '@/lib/wording/words';

import { entryDraftOf } from './entryDraft';
import { NoteField } from './NoteField';
import { QuickLogLines } from './QuickLogLines';
import { isWarned, QuickLogNotices } from './QuickLogNotices';
import { SpotField } from './SpotField';
import { useEntryForm } from './useEntryForm';
import { ZoneChoiceSheet } from './ZoneChoiceSheet';

interface QuickLogSheetProps {
  place: Place;
  deviceTypeId: string;
  onLogged(entry: Entry): void;
}

export function QuickLogSheet({ place, deviceTypeId, onLogged }: QuickLogSheetProps): ReactElement {
  const { close, push } = useSheets();
  const stacked = useStackedLayout();
  const [draft] = useState(() =>
    entryDraftOf({
      ...newEntry(
        newId(),
        deviceTypeId,
        withSuggestedSpot(place, session.store.getState().logbook, deviceTypeId, session.now()),
        NaN,
      ),
      placedAt: 'Now',
    }),
  );
  const form = useEntryForm(draft, {
    confirmation: (entry, { name }) => `${name} logged: ${placeText(entry)}`,
    onSaved(entry) {
      close();
      onLogged(entry);
    },
  });
  const { site, device, logbook } = form;
  const { zone } = site;
  const [atOpening] = useState(logbook.placements);

  function chooseZone(zoneId: string): void {
    if (zoneId !== zone.id)
      form.update(withSuggestedSpot({ zoneId, spot: null }, logbook, device.id, session.now()));
  }

  function changeZone(): void {
    const states = zoneStates(logbook, device, session.now());
    push(
      <ZoneChoiceSheet
        zoneId={zone.id}
        describe={(zoneId) => statusName(ofZone(states, zoneId))}
        onChoose={chooseZone}
      />,
    );
  }

  const showsSpots = logbook.prefs.trackSpots || site.marks.length > 0;
  return (
    <Sheet
      title={zone.label}
      aside={<TextButton label="Change" spoken="Change zone" onPress={changeZone} />}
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
        <TextButton
          label="Skin and history"
          onPress={() => push(<ZoneSheet zoneId={zone.id} device={device} />)}
          testID="log-skin"
        />
      </View>
      <QuickLogNotices form={form} wasCaughtUp={logbook.placements !== atOpening} />
      {showsSpots && <SpotField form={form} />}
      <QuickLogLines form={form} withSpot={!showsSpots} />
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
