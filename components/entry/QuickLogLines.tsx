import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WasItStillOn } from '@/components/catchUp/StillOnQuestion';
import { Panel } from '@/components/ui/Card';
import { Foldable } from '@/components/ui/Foldable';
import { FoldedLine } from '@/components/ui/FoldedLine';
import { KIND_ICONS } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { devicesInUse } from '@/lib/rules/logbook/devices';
import { isEarly } from '@/lib/rules/logbook/placements';
import { momentText } from '@/lib/wording/dates';
import { explainEnd, explainHandover, explainOldSite } from '@/lib/wording/entryText';

import { DeviceOptions } from './DeviceOptions';
import { SiteQuestions } from './SiteQuestions';
import { SpotField } from './SpotField';
import { ExactTimeField, RecentTimeField } from './TimeField';
import type { EntryForm } from './useEntryForm';

/** What Save does to the placement before, and the questions about it. */
function OldSite({ form }: { form: EntryForm }): ReactElement | null {
  const { outcome, context, choices, entry } = form;
  const { handover } = outcome;
  if (!handover) return null;
  const { before, after, effect } = handover;
  const line = { icon: 'arrow-undo-outline', text: explainHandover(handover) } as const;
  if (effect !== 'closes') return <FoldedLine {...line} />;
  if (handover.inDoubt && !choices.wasStillOn)
    return (
      <WasItStillOn
        placement={before}
        until={entry.placedAt}
        onYes={() => form.choose({ wasStillOn: true })}
      />
    );

  const cameOffEarly =
    isEarly(entry.placedAt - Date.parse(before.placedAt), before.wearDays) && !before.startEstimated;
  return (
    <Foldable
      {...line}
      action="Any problem?"
      open={cameOffEarly || choices.answers?.placementId === before.id}
      testID="old-site"
    >
      <Panel>
        <Text kind="small">
          <Text kind="small" bold>
            {explainOldSite(after)}
          </Text>
          {' Any problem there?'}
        </Text>
        <SiteQuestions
          site={after}
          answers={choices.answers}
          context={context}
          onAnswer={(answers) => form.choose({ answers })}
        />
      </Panel>
    </Foldable>
  );
}

/** The device, the time, the spot and what Save ends: one line each until it is tapped. */
export function QuickLogLines({ form, withSpot }: { form: EntryForm; withSpot: boolean }): ReactElement {
  const { device, entry, fields, outcome, context, errors, logbook } = form;
  const deviceLine = {
    icon: KIND_ICONS[device.kind],
    name: 'Device',
    text: device.name,
    testID: 'log-device',
  };
  return (
    <View>
      {devicesInUse(logbook.deviceTypes).length > 1 ? (
        <Foldable {...deviceLine}>
          <DeviceOptions form={form} hideLabel />
        </Foldable>
      ) : (
        <FoldedLine {...deviceLine} />
      )}
      <Foldable
        icon="time-outline"
        name="Time"
        text={`Now, ${momentText(context.at, context.locale, context.at)}`}
        open={fields.placedAt !== 'Now'}
        testID="log-when"
      >
        <RecentTimeField form={form} />
      </Foldable>
      {withSpot && (
        <Foldable icon="locate-outline" text="Spot (optional)" open={entry.spot !== null} testID="log-spot">
          <SpotField form={form} />
        </Foldable>
      )}
      {!errors.placedAt && (
        <View testID="log-effects">
          {outcome.addsZone && <FoldedLine icon="add" text="Adds this zone to yours" />}
          <OldSite form={form} />
          {outcome.next && (
            <Foldable
              icon="flag-outline"
              text={explainEnd(outcome, context)}
              action="Change"
              open={entry.removedAt !== null}
              testID="log-end"
            >
              <ExactTimeField form={form} time="removedAt" />
            </Foldable>
          )}
        </View>
      )}
    </View>
  );
}
