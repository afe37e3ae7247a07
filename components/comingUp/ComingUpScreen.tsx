import { type ReactElement, useMemo, useState } from 'react';
import { Platform } from 'react-native';

import { StillOnQuestion } from '@/components/catchUp/StillOnQuestion';
import { ExportFailure } from '@/components/export/ExportFailure';
import { ReportOptionsSheet } from '@/components/export/ReportOptionsSheet';
import { controlsOf, useExportJob } from '@/components/export/useExportJob';
import { Button, TextButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkRow } from '@/components/ui/LinkRow';
import { goBack } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useSheets } from '@/components/ui/SheetHost';
import { Hint, Text, useTextScale } from '@/components/ui/Text';
import { useSave } from '@/components/ui/useSave';
import { type Delivery, onHandover } from '@/lib/platform/delivery';
import { optionErrors } from '@/lib/report/options';
import { PAPER_SIZES } from '@/lib/report/paper';
import { planPrintable } from '@/lib/report/plan/planPage';
import { isInDoubt } from '@/lib/rules/logbook/doubt';
import { asShared, forecastOf } from '@/lib/rules/sites/forecast';
import { heldSteps } from '@/lib/rules/sites/sharedPlan';
import { type PdfTarget, preparePrintable } from '@/lib/state/reportFiles';
import { actions, useApp } from '@/lib/state/store';
import { useReportOptions } from '@/lib/state/useReport';
import { areaName } from '@/lib/wording/skinText';
import { counted } from '@/lib/wording/words';

import { ForecastView } from './ForecastView';

const IN_BROWSER = Platform.OS === 'web';

const SPANS = [7, 14, 28].map((days) => ({
  value: days,
  label: counted(days / 7, 'week'),
  testID: `plan-${days}`,
}));

const FRAME = { title: 'Coming up', place: 'pushed' } as const;

export function ComingUpScreen(): ReactElement {
  const sheets = useSheets();
  const save = useSave();
  const logbook = useApp((state) => state.logbook);
  const now = useApp((state) => state.now);
  const locale = useApp((state) => state.locale);
  const options = useReportOptions();
  const isTextLarge = useTextScale() > 1.5;
  const [days, setDays] = useState(14);
  const forecast = useMemo(
    () => forecastOf(logbook, days, now, locale.calendar),
    [logbook, days, now, locale],
  );

  const prepare = async (to: PdfTarget): Promise<Delivery> =>
    onHandover(await preparePrintable(planPrintable(forecast, options, locale), to), () =>
      save(() => actions.updatePrefs({ sharedPlan: asShared(forecast) })),
    );
  const obstacle = optionErrors(options).name;
  const job = useExportJob({ share: () => prepare('share'), print: () => prepare('print') }, !!obstacle);

  const doubtful = forecast.worn.find(({ placement }) => isInDoubt(placement, now));
  if (doubtful) {
    return (
      <Screen {...FRAME}>
        <Text tint="inkQuiet">One question first, as the next sites depend on what is on now.</Text>
        <Text role="heading" aria-level={2} kind="lead" bold>
          {doubtful.device.name}
        </Text>
        <StillOnQuestion placement={doubtful.placement} />
      </Screen>
    );
  }

  if (forecast.worn.length === 0) {
    return (
      <Screen {...FRAME}>
        <EmptyState
          icon="calendar-outline"
          title="Nothing is on"
          detail="Log where a device is now, and its next sites appear here."
        >
          <Button label="Back to Body" onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const heldZones = heldSteps(logbook, now).map(({ step }) => step.zoneId);
  return (
    <Screen
      {...FRAME}
      aside={!IN_BROWSER && <TextButton label="Print" {...controlsOf(job, 'print', 'plan')} />}
      footer={
        <>
          <ExportFailure job={job} />
          {obstacle && <Hint tint="alert">{`Can't share yet. ${obstacle}.`}</Hint>}
          <Button
            label={IN_BROWSER ? 'Print or save this plan' : 'Share this plan'}
            {...controlsOf(job, 'share', 'plan')}
          />
        </>
      }
    >
      {heldZones.length > 0 && (
        <Notice
          title="The plan that you shared is out of date"
          detail={`Marked or paused since then: ${areaName(heldZones)}. The sites below keep off that skin.`}
          testID="plan-outdated"
        />
      )}
      <Segments label="How far ahead" options={SPANS} upright={isTextLarge} value={days} onChange={setDays} />
      <ForecastView forecast={forecast} />
      <LinkRow
        raised
        title="Name and paper"
        detail={`${options.name.trim() || 'No name'} · ${PAPER_SIZES[options.paper].name}`}
        onPress={() => sheets.open(<ReportOptionsSheet forPlan />)}
        testID="plan-options"
      />
      <Hint>The last plan that you share is kept, so that catching up afterwards takes a few taps.</Hint>
    </Screen>
  );
}
