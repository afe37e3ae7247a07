import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { DeviceOptions } from '@/components/entry/DeviceOptions';
import type { EntryDraft } from '@/components/entry/entryDraft';
import { EntryWarning } from '@/components/entry/EntryWarning';
import { NoteField } from '@/components/entry/NoteField';
import { SpotField } from '@/components/entry/SpotField';
import { ExactTimeField } from '@/components/entry/TimeField';
import { useEntryForm } from '@/components/entry/useEntryForm';
import { ZoneChoiceSheet } from '@/components/entry/ZoneChoiceSheet';
import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { inputBox, Labelled } from '@/components/ui/Labelled';
import { LinkRow } from '@/components/ui/LinkRow';
import { usePalette } from '@/components/ui/palette';
import { Screen } from '@/components/ui/Screen';
import { useSheets } from '@/components/ui/SheetHost';
import { shielded } from '@/components/ui/TapShield';
import { Toggle } from '@/components/ui/Toggle';
import { entryOf, likelyEnd } from '@/lib/rules/entry/entry';
import type { Placement } from '@/lib/rules/logbook/records';
import { spotFitsZone } from '@/lib/rules/logbook/zones';

import { DeleteSheet } from './DeleteSheet';
import { RunOnOffer, TakeBackOffer } from './ReopeningOffers';
import { TroubleField } from './TroubleField';
import { useDraftGuard } from './useDraftGuard';

const SITE_FIELDS = ['zoneId', 'spot', 'deviceTypeId', 'placedAt', 'removedAt'] as const;

export function PlacementForm({ draft, original }: { draft: EntryDraft; original: Placement }): ReactElement {
  const sheets = useSheets();
  const palette = usePalette();
  const form = useEntryForm(draft, { confirmation: () => 'Placement saved', onSaved: finish });
  const leave = useDraftGuard(draft, () => router.dismissTo('/history'));
  const { entry, site, outcome, errors, context } = form;
  const stored = entryOf(original);
  const hadSpot = original.spot !== null;
  const asked = { choices: form.choices, onChoose: form.choose };
  const takesBack =
    entry.removedAt === null && stored.removedAt !== null && outcome.reopening && !form.choices.keepAnswers;
  const wasMoved = SITE_FIELDS.some((key) => entry[key] !== stored[key]);

  // Leaves only after a render without the end that did not fit, so that it asks about other changes alone.
  const [leavingFor, setLeavingFor] = useState<{ id: string }>();
  useEffect(() => {
    if (leavingFor) router.replace({ pathname: '/placement/[id]', params: leavingFor });
  }, [leavingFor]);

  function openNext(): void {
    form.update({ removedAt: stored.removedAt, endEstimated: stored.endEstimated });
    setLeavingFor({ id: outcome.next!.id });
  }

  function finish(): void {
    sheets.close();
    leave();
  }

  /** The spot of the same name comes along, and the first zone brings the first spot back. */
  function moveTo(zoneId: string): void {
    const likely = zoneId === original.zoneId ? [original.spot] : [entry.spot, original.spot];
    if (zoneId !== entry.zoneId)
      form.update({ zoneId, spot: likely.find((spot) => spot && spotFitsZone({ zoneId, spot })) ?? null });
  }

  const spotField = (
    <Labelled label="Spot">
      <SpotField form={form} />
    </Labelled>
  );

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
            onPress={() => sheets.open(<ZoneChoiceSheet zoneId={entry.zoneId} onChoose={moveTo} />)}
            style={inputBox(palette)}
            testID="detail-zone"
          />
        </Labelled>
        {hadSpot && spotField}

        <DeviceOptions form={form} />
        <ExactTimeField form={form} time="placedAt" />
        <RunOnOffer offer={outcome.runOn} context={context} {...asked} />
        {wasMoved && <EntryWarning form={form} />}
        <Labelled error={entry.removedAt === null ? errors.removedAt : undefined}>
          <Toggle
            label="Still on"
            on={entry.removedAt === null}
            onChange={(on) => form.update(on ? { removedAt: null } : likelyRemoval())}
          />
        </Labelled>
        <TakeBackOffer reopening={outcome.reopening} {...asked} />
        {entry.removedAt !== null && <ExactTimeField form={form} time="removedAt" />}
        {outcome.overrunsNext && (
          <Button
            compact
            look="tinted"
            label="Open the next placement"
            onPress={shielded(openNext)}
            testID="detail-next"
          />
        )}
        <NoteField values={draft.values} testID="detail-note" />
        {!takesBack && <TroubleField form={form} original={original} />}
        {!hadSpot && spotField}
      </Card>
    </Screen>
  );
}
