import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DeviceOptions } from '@/components/entry/DeviceOptions';
import type { EntryDraft } from '@/components/entry/entryDraft';
import { EntryWarning } from '@/components/entry/EntryWarning';
import { NoteField } from '@/components/entry/NoteField';
import { ProblemChips } from '@/components/entry/SiteQuestions';
import { SpotField } from '@/components/entry/SpotField';
import { ExactTimeField } from '@/components/entry/TimeField';
import { type EntryForm, useEntryForm } from '@/components/entry/useEntryForm';
import { ZoneChoiceSheet } from '@/components/entry/ZoneChoiceSheet';
import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { inputBox, Labelled } from '@/components/ui/Labelled';
import { LinkRow } from '@/components/ui/LinkRow';
import { usePalette } from '@/components/ui/palette';
import { Screen } from '@/components/ui/Screen';
import { useSheets } from '@/components/ui/SheetHost';
import { Toggle } from '@/components/ui/Toggle';
import { entryOf, likelyEnd } from '@/lib/rules/entry/entry';
import type { Placement } from '@/lib/rules/logbook/records';
import { explainRunOn, marksInSentence } from '@/lib/wording/entryText';

import { DeleteSheet } from './DeleteSheet';
import { useLeaveGuard } from './useLeaveGuard';

const SITE_FIELDS = ['zoneId', 'spot', 'deviceTypeId', 'placedAt', 'removedAt'] as const;

function MoveMarksOffer({ form }: { form: EntryForm }): ReactElement | null {
  const { strandedMarks } = form.outcome;
  if (strandedMarks.length === 0) return null;
  return (
    <Toggle
      label={`Move ${marksInSentence(strandedMarks)} with it`}
      hint="This placement left that on the skin."
      on={!form.choices.leaveMarks}
      onChange={(on) => form.choose({ leaveMarks: !on })}
    />
  );
}

function RunOnOffer({ form }: { form: EntryForm }): ReactElement | null {
  const { runOn } = form.outcome;
  if (!runOn) return null;
  const { title, detail } = explainRunOn(runOn.placement, form.context);
  return (
    <Toggle
      label={title}
      hint={detail}
      on={form.choices.runOn ?? runOn.likely}
      onChange={(on) => form.choose({ runOn: on })}
    />
  );
}

export function PlacementForm({ draft, original }: { draft: EntryDraft; original: Placement }): ReactElement {
  const sheets = useSheets();
  const palette = usePalette();
  const form = useEntryForm(draft, { confirmation: () => 'Placement saved', onSaved: finish });
  const leave = useLeaveGuard(draft, () => router.dismissTo('/history'));
  const { entry, device, site, outcome, errors, context } = form;
  const stored = entryOf(original);
  const isOnAnotherZone = entry.zoneId !== stored.zoneId;
  const wasMoved = SITE_FIELDS.some((key) => entry[key] !== stored[key]);

  function finish(): void {
    sheets.close();
    leave();
  }

  const likelyRemoval = (): Pick<typeof stored, 'removedAt' | 'endEstimated'> =>
    stored.removedAt === null
      ? likelyEnd(outcome.saved, context.at)
      : { removedAt: stored.removedAt, endEstimated: stored.endEstimated };

  return (
    <Screen
      title="Placement"
      place="pushed"
      footer={
        <ButtonRow>
          <Button
            label="Delete"
            look="wary"
            style={grow.minor}
            onPress={() => sheets.open(<DeleteSheet placement={original} onDeleted={finish} />)}
            testID="detail-delete"
          />
          <Button
            label={wasMoved && form.concern ? 'Save anyway' : 'Save'}
            style={grow.major}
            onPress={form.save}
            testID="detail-save"
          />
        </ButtonRow>
      }
    >
      <Card>
        <Labelled label="Zone" hint={outcome.addsZone ? 'Saving adds this zone to yours.' : undefined}>
          <LinkRow
            title={site.zone.label}
            onPress={() =>
              sheets.open(
                <ZoneChoiceSheet zoneId={entry.zoneId} onChoose={(zoneId) => form.update({ zoneId })} />,
              )
            }
            style={inputBox(palette)}
            testID="detail-zone"
          />
        </Labelled>
        {isOnAnotherZone && <MoveMarksOffer form={form} />}
        <DeviceOptions form={form} />
        <ExactTimeField form={form} time="placedAt" />
        <RunOnOffer form={form} />
        {wasMoved && <EntryWarning form={form} />}
        <Labelled error={entry.removedAt === null ? errors.removedAt : undefined}>
          <Toggle
            label="Still on"
            on={entry.removedAt === null}
            onChange={(on) => form.update(on ? { removedAt: null } : likelyRemoval())}
          />
        </Labelled>
        {entry.removedAt !== null && <ExactTimeField form={form} time="removedAt" />}
        <NoteField values={draft.values} testID="detail-note" />
        <Labelled label="Problems">
          <ProblemChips
            kind={device.kind}
            problems={entry.problems}
            onChange={(problems) => form.update({ problems })}
          />
        </Labelled>
        <Labelled label="Spot">
          <SpotField form={form} />
        </Labelled>
        {!isOnAnotherZone && <MoveMarksOffer form={form} />}
      </Card>
    </Screen>
  );
}
