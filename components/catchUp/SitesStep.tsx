import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { SiteQuestions } from '@/components/entry/SiteQuestions';
import { SpotChoice } from '@/components/entry/SpotField';
import { TextButton } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Card';
import { Foldable } from '@/components/ui/Foldable';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { Text } from '@/components/ui/Text';
import { fieldsToast, useShowToast } from '@/components/ui/Toast';
import { useSaveOnce } from '@/components/ui/useSave';
import { lightTap } from '@/lib/platform/haptics';
import {
  catchUp,
  type CatchUpRequest,
  judgeSites,
  LAST_SITE,
  NO_TIME_CHOSEN,
} from '@/lib/rules/entry/catchUp';
import { missedSites } from '@/lib/rules/entry/missedSites';
import { deviceById } from '@/lib/rules/logbook/devices';
import { type Place, ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { toIso } from '@/lib/rules/time/instants';
import { actions, newId } from '@/lib/state/store';
import { useFormView } from '@/lib/state/useFormView';
import { useWordingContext } from '@/lib/state/useWordingContext';
import { caughtUpText } from '@/lib/wording/catchUpText';
import { explainConcern } from '@/lib/wording/concernText';
import { dateText } from '@/lib/wording/dates';
import type { Explanation } from '@/lib/wording/statusText';
import { capitalized, counted, placeText, spotName } from '@/lib/wording/words';

import { EarlierRows } from './EarlierRows';
import { SinceField } from './SinceField';
import { type StepProps, WhereStep } from './WhereStep';

interface SitesStepProps extends StepProps {
  onLeave(): void;
  onSaved?(): void;
}

/** All that Save will store, once the user has said where the device is. */
export function SitesStep({ lapse, isOff, place: tapped, onLeave, onSaved }: SitesStepProps): ReactElement {
  const { logbook, holdFor } = useFormView();
  const context = useWordingContext();
  const { push, back } = useSheets();
  const saveOnce = useSaveOnce();
  const showToast = useShowToast();
  const [request, setRequest] = useState<CatchUpRequest>({ ...lapse, place: tapped, chosen: {}, newId });
  const [wasRefused, setRefused] = useState(false);
  const missed = useMemo(() => missedSites(logbook, request), [logbook, request]);
  const judged = useMemo(() => judgeSites(logbook, request, missed), [logbook, request, missed]);

  const { original, place, answers } = request;
  const { rows, since, start, oldEnd } = missed;
  const device = deviceById(logbook.deviceTypes, original.deviceTypeId);
  const sites = [...rows, request].flatMap((site) => site.place ?? []);

  function update(patch: Partial<CatchUpRequest>): void {
    setRequest((before) => ({ ...before, ...patch }));
    showToast((toast) => (toast?.aboutFields ? null : toast));
  }

  function changePlace(next?: Place): void {
    if (next?.zoneId !== place?.zoneId) update({ place: next });
    back();
  }

  function warningFor(key: string): Explanation | undefined {
    const found = judged[key];
    return found?.concern && explainConcern(found.concern, found.saved, found.site, context);
  }

  async function save(): Promise<void> {
    if (place && !since) {
      setRefused(true);
      return showToast({ ...fieldsToast(), message: 'Not saved yet' });
    }
    const confirmation = { message: caughtUpText(device, original, sites), undoable: true };
    if (!(await saveOnce(() => holdFor(() => actions.apply(catchUp, request)), confirmation))) return;
    lightTap();
    onLeave();
    onSaved?.();
  }

  const warning = warningFor(LAST_SITE);
  return (
    <Sheet
      title={place ? ZONE_BY_ID[place.zoneId].label : isOff ? 'None was on' : 'None is on'}
      subtitle={place ? `${device.name}, ${isOff ? 'just taken off' : 'on now'}` : device.name}
      aside={
        <TextButton
          label="Change"
          spoken="Change zone"
          onPress={() => push(<WhereStep lapse={lapse} isOff={isOff} place={place} onAnswer={changePlace} />)}
        />
      }
      holdsInput={() => true}
      footer={
        <SheetButtons
          label={sites.length > 0 ? `Save ${counted(sites.length, 'site')}` : 'Save'}
          onPress={save}
          onCancel={onLeave}
          testID="catch-up-save"
        />
      }
    >
      {place && (
        <SinceField
          {...lapse}
          isOff={isOff}
          presumed={missed.presumed}
          since={since}
          error={wasRefused && !since ? NO_TIME_CHOSEN : undefined}
          onChange={(picked) => update({ since: picked })}
        />
      )}
      {warning && <Notice {...warning} testID="catch-up-warning" />}
      <View>
        {place && logbook.prefs.trackSpots && (
          <Foldable
            icon="locate-outline"
            name="Spot"
            text={place.spot ? capitalized(spotName(place.spot)) : 'Spot (optional)'}
            testID="catch-up-spot"
          >
            <SpotChoice
              site={judged[LAST_SITE]!.site}
              context={{ ...context, at: start.at }}
              spot={place.spot}
              suggests={false}
              onChoose={(spot) => update({ place: { ...place, spot } })}
            />
          </Foldable>
        )}
        <EarlierRows rows={rows} account={request} warningFor={warningFor} onChange={update} />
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
              onAnswer={(given) => update({ answers: given })}
            />
          </Panel>
        </Foldable>
      </View>
    </Sheet>
  );
}
