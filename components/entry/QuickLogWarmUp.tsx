import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Foldable } from '@/components/ui/Foldable';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { Backdrop, Background, Footer, Handle } from '@/components/ui/SheetChrome';
import { newEntry } from '@/lib/rules/entry/entry';
import { ZONES } from '@/lib/rules/logbook/zones';
import { session } from '@/lib/state/store';

import { entryDraftOf } from './entryDraft';
import { NoteField } from './NoteField';
import { useEntryForm } from './useEntryForm';

const AFTER_FIRST_PAINT = 50;

let hasRun = false;

/** Judges an entry that is never saved, and draws one of each of the form's parts. */
function Rehearsal(): ReactElement {
  const [draft] = useState(() => {
    const [device] = session.store.getState().logbook.deviceTypes;
    return entryDraftOf({
      ...newEntry('', device.id, { zoneId: ZONES[0].id, spot: null }, NaN),
      placedAt: 'Now',
    });
  });
  useEntryForm(draft, { confirmation: () => '', onSaved() {} });
  return (
    <>
      <Foldable icon="time-outline" text="">
        <View />
      </Foldable>
      <NoteField label="" values={draft.values} />
      <SheetButtons label="" onPress={() => {}} />
    </>
  );
}

/**
 * Mounts a closed, hidden sheet for a moment, once. Modules run when they are first used, and most of the time
 * that the first sheet takes to open would otherwise go on starting the library and the form's rules.
 */
export function QuickLogWarmUp(): ReactElement | null {
  const [isMounted, setMounted] = useState(false);
  useEffect(() => {
    if (hasRun && !isMounted) return;
    const timer = setTimeout(() => {
      hasRun = true;
      setMounted(!isMounted);
    }, AFTER_FIRST_PAINT);
    return () => clearTimeout(timer);
  }, [isMounted]);

  if (!isMounted) return null;
  return (
    <View aria-hidden style={{ display: 'none' }}>
      <BottomSheet
        index={-1}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        footerComponent={Footer}
      >
        <BottomSheetScrollView>
          <Rehearsal />
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
