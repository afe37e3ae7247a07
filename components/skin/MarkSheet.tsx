import { type ReactElement, useState } from 'react';
import { createStore } from 'zustand';

import { NoteField } from '@/components/entry/NoteField';
import { CloseUp } from '@/components/figure/CloseUp';
import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { Options } from '@/components/ui/Options';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { Hint, Text } from '@/components/ui/Text';
import { useSaveOnce } from '@/components/ui/useSave';
import { MARK_KINDS, type MarkKind, type SkinMark } from '@/lib/rules/logbook/records';
import type { ZoneState } from '@/lib/rules/sites/status';
import { deleteMark, saveMark } from '@/lib/rules/skin/markEdits';
import { avoidEnd, cleared, hasEnded, type MarkDetails, STARTING_AVOID_DAYS } from '@/lib/rules/skin/marks';
import { toIso } from '@/lib/rules/time/instants';
import type { Undo } from '@/lib/state/session';
import { actions, newId, session } from '@/lib/state/store';
import { useWordingContext } from '@/lib/state/useWordingContext';
import { shortDayWriter } from '@/lib/wording/dates';
import { avoidedUntil, markNoun } from '@/lib/wording/markText';
import { capitalized, MARK_NAMES, placeText, spotName } from '@/lib/wording/words';

interface MarkSheetProps {
  state: ZoneState;
  /** Where a new mark starts. */
  spot: string | null;
  original?: SkinMark;
  onDone(): void;
}

const KINDS = MARK_KINDS.map((value) => ({ value, label: MARK_NAMES[value], testID: `mark-kind-${value}` }));

const LENGTHS = [
  { value: 7, label: '1 week' },
  { value: 14, label: '2 weeks' },
  { value: 30, label: '1 month' },
  { value: 90, label: '3 months' },
  { value: null, label: 'Until I clear it' },
];

/** Adds a mark, or changes, clears or deletes `original`. */
export function MarkSheet({ state, spot: firstSpot, original, onDone }: MarkSheetProps): ReactElement {
  const context = useWordingContext();
  const saveOnce = useSaveOnce();
  const [id] = useState(() => original?.id ?? newId());
  const [spot, setSpot] = useState(original ? original.spot : firstSpot);
  const [kind, setKind] = useState<MarkKind>(original?.kind ?? 'lump');
  const [chosenDays, setChosenDays] = useState<number | null>();
  const [values] = useState(() => createStore(() => ({ note: original?.note ?? '' })));

  // A mark that is being changed keeps its end until a length is chosen. A new one follows its kind.
  const startingDays = original ? (original.avoidUntil ? undefined : null) : STARTING_AVOID_DAYS[kind];
  const days = chosenDays === undefined ? startingDays : chosenDays;

  function detailsAt(now: number): MarkDetails {
    const notedAt = original?.notedAt ?? toIso(now);
    const from = Math.max(now, context.at, Date.parse(notedAt));
    const avoidUntil = days === undefined ? original!.avoidUntil : avoidEnd(from, days);
    return {
      sizeMm: null,
      checks: [],
      ...original,
      id,
      zoneId: state.zone.id,
      spot,
      kind,
      notedAt,
      avoidUntil,
      note: values.getState().note,
    };
  }

  async function finish(write: () => Promise<Undo>, done: string): Promise<void> {
    const message = `${capitalized(markNoun(kind))} ${done}: ${placeText({ zoneId: state.zone.id, spot })}`;
    if (await saveOnce(write, { message, undoable: true })) onDone();
  }

  return (
    <Sheet
      title="Mark the skin"
      subtitle={state.zone.label}
      holdsInput={() =>
        values.getState() !== values.getInitialState() ||
        chosenDays !== undefined ||
        kind !== (original?.kind ?? 'lump') ||
        spot !== (original ? original.spot : firstSpot)
      }

      footer={
        <SheetButtons
          label="Save"

          onPress={() =>
            finish(() => actions.apply(saveMark, { details: detailsAt(session.clock()), original }), 'saved')
          }
          testID="mark-save"
        />
      }
    >
      {original && (
        <ButtonRow>
          {!hasEnded(original, context.at) && (
            <Button
              compact
              look="outlined"
              label="It has gone: clear it"
              style={grow.major}
              onPress={() =>
                finish(
                  () =>
                    actions.apply(saveMark, {
                      details: cleared(detailsAt(session.clock()), session.clock()),
                      original,
                    }),
                  'cleared',
                )
              }
              testID="mark-clear"
            />
          )}
          <Button
            compact
            look="wary"
            label="Delete"
            spoken="Delete this mark"
            style={grow.minor}
            onPress={() => finish(() => actions.apply(deleteMark, id), 'deleted')}
            testID="mark-delete"
          />
        </ButtonRow>
      )}
      <CloseUp state={state} context={context} chosen={spot} onChoose={setSpot}>
        <Text bold>{spot ? capitalized(spotName(spot)) : 'Whole zone'}</Text>
        <Hint>{spot ? 'The other spots stay in use.' : 'Tap a spot to mark only that one.'}</Hint>
        {spot !== null && <Button compact look="outlined" label="Whole zone" onPress={() => setSpot(null)} />}
      </CloseUp>
      <Options label="What is there" compact options={KINDS} value={kind} onChange={setKind} />
      <Options<number | null | undefined>
        label="Avoid it for"
        compact
        options={LENGTHS}
        value={days}
        onChange={setChosenDays}
      />
      {days !== null && (
        <Hint>{`Avoided ${avoidedUntil(detailsAt(context.at), shortDayWriter(context.locale, context.at))}.`}</Hint>
      )}
      <NoteField values={values} testID="mark-note" />
    </Sheet>
  );
}
