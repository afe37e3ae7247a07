import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SiteQuestions } from '@/components/entry/SiteQuestions';
import { SpotChoice } from '@/components/entry/SpotField';
import { ZoneChoiceSheet } from '@/components/entry/ZoneChoiceSheet';
import { ZoneChooser } from '@/components/entry/ZoneChooser';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Foldable } from '@/components/ui/Foldable';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { shielded } from '@/components/ui/TapShield';
import { Hint, Text, useStackedLayout } from '@/components/ui/Text';
import { useSaveOnce } from '@/components/ui/useSave';
import { lightTap } from '@/lib/platform/haptics';
import { catchUp, catchUpFor, type CatchUpRequest, type Since } from '@/lib/rules/entry/catchUp';
import type { SiteAnswers } from '@/lib/rules/entry/tiedMarks';
import { deviceById } from '@/lib/rules/logbook/devices';
import type { Placement } from '@/lib/rules/logbook/records';
import type { Place } from '@/lib/rules/logbook/zones';
import { presumedChanges } from '@/lib/rules/sites/presumedChanges';
import { placeOf, recommend } from '@/lib/rules/sites/recommendation';
import { zoneStates } from '@/lib/rules/sites/status';
import { ofZone } from '@/lib/rules/skin/availability';
import { toIso } from '@/lib/rules/time/instants';
import { actions, newId } from '@/lib/state/store';
import { useFormView } from '@/lib/state/useFormView';
import { useWordingContext } from '@/lib/state/useWordingContext';
import { space } from '@/lib/theme';
import { dateText, shortDayWriter } from '@/lib/wording/dates';
import { capitalized, placeText, spotName } from '@/lib/wording/words';

import { EarlierRows, placeIn } from './EarlierRows';
import { SinceField } from './SinceField';

interface CatchUpSheetProps {
  /** The placement in doubt. */
  original: Placement;
  /** From Quick Log: the start of its entry, which then stands for now. */
  entryStart?: number;
}

/** Records the changes that were made and not logged. */
export function CatchUpSheet({ original, entryStart }: CatchUpSheetProps): ReactElement {
  const { logbook, now, holdFor } = useFormView();
  const context = useWordingContext();
  const { push, back } = useSheets();
  const stacked = useStackedLayout();
  const saveOnce = useSaveOnce();
  const [until] = useState(entryStart ?? Math.max(now, context.at));
  const [presumed] = useState(() => presumedChanges(logbook.prefs, original, until).at(-1)!.at);
  const [since, setSince] = useState<Since>({ at: presumed, estimated: true });
  const [place, setPlace] = useState<Place>();
  const [noneIsOn, setNoneIsOn] = useState(false);
  const [chosen, setChosen] = useState<CatchUpRequest['chosen']>({});
  const [answers, setAnswers] = useState<SiteAnswers>();

  const device = deviceById(logbook.deviceTypes, original.deviceTypeId);

  const request = { original, until, chosen, answers, newId, ...(!noneIsOn && { since, place }) };
  const { rows, oldEnd, current } = catchUpFor(logbook.prefs, request);
  const sites = [...rows.map((row) => row.place), request.place].filter((site) => site !== undefined);

  const states = zoneStates(logbook, device, until);
  const usedMeanwhile = rows.flatMap((row) => row.place?.zoneId ?? []);
  const starred = (current?.planned ?? placeOf(recommend(states, logbook, device, until, usedMeanwhile)))
    ?.zoneId;
  const offered = states.filter(
    ({ zone, kinds }) => kinds.includes(device.kind) || [starred, place?.zoneId].includes(zone.id),
  );

  function choose(zoneId: string): void {
    setNoneIsOn(false);
    setPlace(placeIn(zoneId, current));
  }

  async function save(): Promise<void> {
    const message =
      sites.length === 1
        ? `${device.name} logged: ${placeText(sites[0])}`
        : sites.length > 1
          ? `${device.name}: ${sites.length} sites logged`
          : `${device.name} removed: ${placeText(original)}`;
    if (!(await saveOnce(() => holdFor(() => actions.apply(catchUp, request)), { message, undoable: true })))
      return;
    lightTap();
    back();
  }

  const question = entryStart ? 'Where was the one you just took off?' : 'Where is it now?';
  const { sharedPlan } = logbook.prefs;
  const plan =
    [...rows, current].some((change) => change?.planned) &&
    `From the plan shared on ${shortDayWriter(context.locale, now)(Date.parse(sharedPlan!.sharedAt))}.`;
  const hints = [plan, rows.length > 0 && 'Tap a row to say where that one went.'].filter(Boolean);
  const sinceField = (
    <SinceField
      original={original}
      presumed={presumed}
      until={until}
      offersNow={!entryStart}
      since={since}
      onChange={setSince}
    />
  );
  const none = (
    <Chip
      compact
      role="checkbox"
      label={entryStart ? 'None was on' : 'None is on'}
      chosen={noneIsOn}
      onPress={shielded(() => setNoneIsOn(!noneIsOn))}
      style={styles.none}
      testID="catch-up-none"
    />
  );

  return (
    <Sheet
      title={rows.length > 0 ? 'Catch up' : question}
      subtitle={hints.length > 0 ? `${device.name}. ${hints.join(' ')}` : device.name}
      aside={rows.length === 0 && none}
      holdsInput={() => Boolean(place || noneIsOn || answers) || Object.keys(chosen).length > 0}
      footer={
        <>
          {/* Pinned, so that it is in sight however many zones there are. */}
          {!noneIsOn && !stacked && sinceField}
          <SheetButtons
            label={sites.length > 1 ? `Save ${sites.length} sites` : 'Save'}
            disabled={!place && !noneIsOn}
            onPress={save}
            testID="catch-up-save"
          />
        </>
      }
    >
      {rows.length > 0 && (
        <View>
          <EarlierRows
            rows={rows}
            onPlace={({ at }, site) => setChosen((before) => ({ ...before, [at]: site }))}
          />
          <View style={styles.heading}>
            <Text bold>{question}</Text>
            {none}
          </View>
        </View>
      )}
      {!noneIsOn && (
        <>
          <ZoneChooser
            label={question}
            zones={offered.map(({ zone }) => zone)}
            zoneId={place?.zoneId}
            starred={starred}
            onChoose={choose}
          />
          {offered.length < states.length && (
            <Button
              compact
              look="plain"
              label="Other zones"
              onPress={() => push(<ZoneChoiceSheet zoneId={place?.zoneId} onChoose={choose} />)}
              style={styles.other}
              testID="catch-up-other"
            />
          )}
          {stacked && sinceField}
        </>
      )}
      <View>
        {logbook.prefs.trackSpots && !noneIsOn && (
          <Foldable
            icon="locate-outline"
            name="Spot"
            text={place?.spot ? capitalized(spotName(place.spot)) : 'Spot (optional)'}
            testID="catch-up-spot"
          >
            {place ? (
              <SpotChoice
                site={ofZone(states, place.zoneId)}
                context={context}
                spot={place.spot}
                suggests={false}
                onChoose={(spot) => setPlace({ ...place, spot })}
              />
            ) : (
              <Hint>Choose its zone first.</Hint>
            )}
          </Foldable>
        )}
        <Foldable
          icon="arrow-undo-outline"
          text={`Ends ${placeText(original)}, ${oldEnd.estimated ? 'about ' : ''}${dateText(oldEnd.at, context.locale, oldEnd.at)}`}
          action="Any problem?"
          open={answers !== undefined}
          testID="old-site"
        >
          <Panel>
            <Text kind="small">{`Any problem at ${placeText(original)}?`}</Text>
            <SiteQuestions
              site={{ ...original, removedAt: toIso(oldEnd.at), endEstimated: oldEnd.estimated }}
              answers={answers}
              context={context}
              onAnswer={setAnswers}
            />
          </Panel>
        </Foldable>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  none: { flexGrow: 0 },
  other: { marginTop: -space.sm, marginBottom: -space.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingTop: space.xs,
  },
});
