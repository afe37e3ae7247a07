import { type ReactElement, useMemo, useState } from 'react';
import { createStore } from 'zustand';

import { NoteField } from '@/components/entry/NoteField';
import { ZoneChoiceSheet } from '@/components/entry/ZoneChoiceSheet';
import { CloseUp } from '@/components/figure/CloseUp';
import { Button } from '@/components/ui/Button';
import { Labelled } from '@/components/ui/Labelled';
import { Options } from '@/components/ui/Options';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { Hint, Text } from '@/components/ui/Text';
import { fieldsToast, useShowToast } from '@/components/ui/Toast';
import { useSaveOnce } from '@/components/ui/useSave';
import { devicesInUse } from '@/lib/rules/logbook/devices';
import { MARK_KINDS, type MarkKind, type SkinMark } from '@/lib/rules/logbook/records';
import { type Place, spotFitsZone } from '@/lib/rules/logbook/zones';
import { zoneStates } from '@/lib/rules/sites/status';
import { availabilityAt, ofZone } from '@/lib/rules/skin/availability';
import {
  dateError,
  deleteMark,
  type MarkRequest,
  marksFrom,
  saveMark,
  startingLength,
} from '@/lib/rules/skin/markEdits';
import { markEnd, widthError } from '@/lib/rules/skin/marks';
import { keepKnownInstant, NO_END, toIso } from '@/lib/rules/time/instants';
import type { Undo } from '@/lib/state/session';
import { actions, newId, session } from '@/lib/state/store';
import { useFormView } from '@/lib/state/useFormView';
import { useWordingContext } from '@/lib/state/useWordingContext';
import { avoidanceText, markNoun, spotTitle } from '@/lib/wording/skinText';
import { capitalized, MARK_NAMES, placeText } from '@/lib/wording/words';

import { DateField } from './DateField';
import { useDayWriter } from './useDayWriter';
import { WidthField, widthFrom } from './WidthField';

interface MarkSheetProps {
  /** The mark to change or delete. */
  original?: SkinMark;
  /** Where a new one starts. */
  place?: Place;
  /** After a save, in place of going back. */
  onDone?(): void;
}

/** The date and the length are absent until the user chooses them. */
interface Choices extends Place {
  kind: MarkKind;
  width: string;
  notedAt?: number;
  days?: number | null;
}

const KINDS = MARK_KINDS.map((value) => ({ value, label: MARK_NAMES[value], testID: `mark-kind-${value}` }));

const LENGTHS = [
  { value: 7, label: '1 week' },
  { value: 14, label: '2 weeks' },
  { value: 30, label: '1 month' },
  { value: 90, label: '3 months' },
  { value: null, label: 'Until it has gone' },
];

export function MarkSheet({ original, place, onDone }: MarkSheetProps): ReactElement {
  const { logbook, clock, now, holdFor } = useFormView();
  const context = useWordingContext();
  const dayOf = useDayWriter();
  const { push, back } = useSheets();
  const saveOnce = useSaveOnce();
  const showToast = useShowToast();
  const [id] = useState(newId);
  const [first] = useState((): Choices => {
    const { zoneId, spot } = original ?? place!;
    return { zoneId, spot, kind: original?.kind ?? 'lump', width: String(original?.sizeMm ?? '') };
  });
  const [choices, setChoices] = useState(first);
  const [values] = useState(() => createStore(() => ({ note: original?.note ?? '' })));
  const choose = (patch: Partial<Choices>): void => setChoices((before) => ({ ...before, ...patch }));

  const { zoneId, spot, kind, width } = choices;
  const days = choices.days === undefined ? startingLength(kind, original, now) : choices.days;
  const sizeMm = kind === 'lump' ? widthFrom(width) : null;
  const firstNoted = original && Date.parse(original.notedAt);
  const notedAt = choices.notedAt ?? firstNoted;
  const dateFault = dateError(notedAt ?? clock, original, now);
  const [startsWithDate] = useState(dateFault !== undefined);

  const requestAt = (at: number): MarkRequest => ({
    details: {
      id,
      avoidUntil: null,
      checks: [],
      ...original,
      zoneId,
      spot,
      kind,
      sizeMm,
      notedAt: toIso(notedAt ?? at),
      note: values.getState().note,
    },
    original,
    length: days === undefined ? undefined : { days, renewalId: id },
  });

  async function finish(
    write: () => Promise<Undo>,
    mark: Place & { kind: MarkKind },
    done: string,
  ): Promise<void> {
    const message = `${capitalized(markNoun(mark.kind))} ${done}: ${placeText(mark)}`;
    if (await saveOnce(() => holdFor(write), { message, undoable: true })) (onDone ?? back)();
  }

  function save(): void {
    if (dateFault ?? widthError(sizeMm)) showToast(fieldsToast());
    else void finish(() => actions.apply(saveMark, requestAt(session.clock())), choices, 'saved');
  }

  const chooseZone = (chosen: string): void =>
    choose({
      zoneId: chosen,
      spot: spotFitsZone({ zoneId: chosen, spot }) ? spot : chosen === first.zoneId ? first.spot : null,
    });

  // The spots show their rest for a device that goes there.
  const state = useMemo(() => {
    const { kinds } = ofZone(availabilityAt(logbook, context.at), zoneId);
    const device =
      devicesInUse(logbook.deviceTypes).find((each) => kinds.includes(each.kind)) ?? logbook.deviceTypes[0];
    return ofZone(zoneStates(logbook, device, context.at), zoneId);
  }, [logbook, context.at, zoneId]);

  const outcome = dateFault ? undefined : marksFrom(requestAt(clock), clock, now);
  const isNewKind = outcome?.length === 2 && kind !== first.kind;

  const dateField = (
    <DateField
      label="Noted"
      value={(isNewKind ? choices.notedAt : notedAt) ?? clock}
      clock={clock}
      error={dateFault}
      hint={
        original?.placementId
          ? 'With another date or zone, it no longer belongs to the site that left it.'
          : undefined
      }
      testID="mark-date"
      onChange={(picked) => choose({ notedAt: keepKnownInstant(picked, [firstNoted ?? clock]) })}
    />
  );

  return (
    <Sheet
      title={original ? 'Edit the mark' : 'Mark the skin'}
      subtitle={state.zone.label}
      aside={
        original && (
          <Button
            compact
            look="wary"
            label="Delete"
            spoken="Delete this mark"
            onPress={() => finish(() => actions.apply(deleteMark, original.id), original, 'deleted')}
            testID="mark-delete"
          />
        )
      }
      holdsInput={() => choices !== first || values.getState() !== values.getInitialState()}
      footer={<SheetButtons label="Save" onPress={save} testID="mark-save" />}
    >
      {startsWithDate && dateField}
      <CloseUp state={state} context={context} chosen={spot} onChoose={(chosen) => choose({ spot: chosen })}>
        <Text bold>{spotTitle(spot)}</Text>
        <Hint>{spot ? 'The other spots stay in use.' : 'Tap a spot to mark only that one.'}</Hint>
        {spot !== null && (
          <Button compact look="outlined" label="Whole zone" onPress={() => choose({ spot: null })} />
        )}
        {original && (
          <Button
            compact
            look="plain"
            label="Change zone"
            onPress={() => push(<ZoneChoiceSheet zoneId={zoneId} onChoose={chooseZone} />)}
          />
        )}
      </CloseUp>
      <Options
        label="What is there"
        compact
        options={KINDS}
        value={kind}
        onChange={(chosen) => choose({ kind: chosen })}
      />
      <Labelled hint={outcome && avoidanceText(outcome, now, dayOf)}>
        <Options
          label="Avoid it for"
          compact
          options={LENGTHS}
          value={days === undefined && original && markEnd(original) === NO_END ? null : days}
          onChange={(chosen) => choose({ days: chosen })}
        />
      </Labelled>
      {kind === 'lump' && (
        <WidthField
          text={width}
          isFirst={original && !isNewKind}
          onChange={(text) => choose({ width: text })}
        />
      )}
      {!startsWithDate && dateField}
      <NoteField values={values} testID="mark-note" />
    </Sheet>
  );
}
