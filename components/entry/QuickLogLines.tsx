import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Card';
import { FoldedLine } from '@/components/ui/FoldedLine';
import { KIND_ICONS } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { devicesInUse } from '@/lib/rules/logbook/devices';
import { dueAt, isEarly } from '@/lib/rules/logbook/placements';
import { space } from '@/lib/theme';
import { momentText } from '@/lib/wording/dates';
import { explainEnd, explainHandover, explainOldSite } from '@/lib/wording/entryText';
import { restText } from '@/lib/wording/words';

import { DeviceOptions } from './DeviceOptions';
import { SiteQuestions } from './SiteQuestions';
import { ExactTimeField, RecentTimeField } from './TimeField';
import type { EntryForm } from './useEntryForm';

export type QuickLogPart = 'device' | 'time' | 'spot' | 'oldSite' | 'end';

interface LinesProps {
  form: EntryForm;
  unfolded: QuickLogPart[];
  onUnfold(part: QuickLogPart): void;
}

function Unfolded({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.unfolded}>{children}</View>;
}

/** What Save does to the placement before, and the question about its site. */
function OldSite({ form, unfolded, onUnfold }: LinesProps): ReactElement | null {
  const { outcome, context, choices } = form;
  const { handover, saved } = outcome;
  if (!handover) return null;
  if (handover.effect !== 'closes')
    return <FoldedLine icon="arrow-undo-outline" text={explainHandover(handover)} />;

  const { before, after, offersDue } = handover;
  const timeOn = Date.parse(saved.placedAt) - Date.parse(before.placedAt);
  const isOpen =
    unfolded.includes('oldSite') ||
    isEarly(timeOn, before.wearDays) ||
    choices.answers?.placementId === before.id;
  return (
    <>
      {isOpen ? (
        <Panel style={styles.panel}>
          <Text kind="small">
            <Text kind="small" bold>
              {explainOldSite(after)}
            </Text>
            {' Any problem there?'}
          </Text>
          <SiteQuestions form={form} site={before} />
        </Panel>
      ) : (
        <FoldedLine
          icon="arrow-undo-outline"
          text={explainHandover(handover)}
          action="Any problem?"
          onUnfold={() => onUnfold('oldSite')}
          testID="old-site"
        />
      )}
      {offersDue && (
        <Toggle
          label="It came off when due"
          hint={`About ${momentText(dueAt(before), context.locale, context.at)}, and not after ${restText(timeOn)}.`}
          on={Boolean(choices.endPreviousAtDue)}
          onChange={(endPreviousAtDue) => form.choose({ endPreviousAtDue })}
        />
      )}
    </>
  );
}

/** The device, the time, the spot and what Save ends: one line each until it is tapped. */
export function QuickLogLines(props: LinesProps & { spotIsFolded: boolean }): ReactElement {
  const { form, unfolded, onUnfold, spotIsFolded } = props;
  const { device, entry, fields, outcome, context, errors, logbook } = form;
  const hasChoice = devicesInUse(logbook.deviceTypes).length > 1;
  return (
    <View>
      {unfolded.includes('device') ? (
        <Unfolded>
          <DeviceOptions form={form} hideLabel />
        </Unfolded>
      ) : (
        <FoldedLine
          icon={KIND_ICONS[device.kind]}
          name="Device"
          text={device.name}
          onUnfold={hasChoice ? () => onUnfold('device') : undefined}
          testID="log-device"
        />
      )}
      {unfolded.includes('time') ? (
        <Unfolded>
          <RecentTimeField form={form} time="placedAt" />
        </Unfolded>
      ) : (
        <FoldedLine
          icon="time-outline"
          name="Time"
          text={`${fields.placedAt}, ${momentText(entry.placedAt, context.locale, context.at)}`}
          onUnfold={() => onUnfold('time')}
          testID="log-when"
        />
      )}
      {spotIsFolded && (
        <FoldedLine
          icon="locate-outline"
          text="Spot (optional)"
          onUnfold={() => onUnfold('spot')}
          testID="log-spot"
        />
      )}
      {!errors.placedAt && (
        <View testID="log-effects">
          {outcome.addsZone && <FoldedLine icon="add" text="Adds this zone to yours" />}
          <OldSite {...props} />
          {outcome.next &&
            (unfolded.includes('end') ? (
              <Unfolded>
                <ExactTimeField form={form} time="removedAt" />
              </Unfolded>
            ) : (
              <FoldedLine
                icon="flag-outline"
                text={explainEnd(outcome, context)}
                action="Change"
                onUnfold={() => onUnfold('end')}
                testID="log-end"
              />
            ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  unfolded: { gap: space.sm, paddingVertical: space.sm },
  panel: { marginTop: space.xs },
});
