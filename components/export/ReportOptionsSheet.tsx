import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Options } from '@/components/ui/Options';
import { Sheet } from '@/components/ui/Sheet';
import { useSheetIsOpen, useSheets } from '@/components/ui/SheetHost';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import { useSave } from '@/components/ui/useSave';
import { changedPrefs, optionErrors, type ReportOptions } from '@/lib/report/options';
import { PAPER_SIZES } from '@/lib/report/paper';
import { PAPERS } from '@/lib/rules/logbook/records';
import { actions, session } from '@/lib/state/store';
import { useReportOptions } from '@/lib/state/useReport';

const PAPER_OPTIONS = PAPERS.map((value) => ({ value, label: PAPER_SIZES[value].name }));

/** The options as they are being typed. They are saved when the sheet closes in any way, or the app is left. */
function useOptionsDraft(): [ReportOptions, (patch: Partial<ReportOptions>) => void] {
  const save = useSave();
  const isOpen = useSheetIsOpen();
  const kept = useReportOptions();
  const [draft, setDraft] = useState(kept);
  const keep = useEffectEvent(() => {
    const patch = changedPrefs(kept, draft, session.clock());
    if (Object.keys(patch).length > 0) save(() => actions.choosePrefs(patch));
  });
  useEffect(() => {
    if (!isOpen) return;
    const leaving = AppState.addEventListener('change', () => keep());
    return () => {
      leaving.remove();
      keep();
    };
  }, [isOpen]);
  return [draft, (patch) => setDraft((before) => ({ ...before, ...patch }))];
}

/** A plan takes only the name and the paper. */
export function ReportOptionsSheet({ forPlan = false }: { forPlan?: boolean }): ReactElement {
  const { close } = useSheets();
  const [options, choose] = useOptionsDraft();
  const errors = optionErrors(options);
  return (
    <Sheet
      title={forPlan ? 'On the plan and the report' : 'On the report'}
      footer={<Button label="Done" onPress={close} testID="export-options-done" />}
    >
      <TextField
        label={forPlan ? 'Name (optional)' : 'Name on the report (optional)'}
        autoCapitalize="words"
        value={options.name}
        error={errors.name}
        onChangeText={(name) => choose({ name })}
        testID="export-name"
      />
      {!forPlan && (
        <>
          <TextField
            label="Date of birth or record number (optional)"
            autoCorrect={false}
            value={options.reference}
            error={errors.reference}
            onChangeText={(reference) => choose({ reference })}
            testID="export-reference"
          />
          <TextField
            label="Question for this visit (optional)"
            hint="Kept for 7 days."
            multiline
            value={options.question}
            error={errors.question}
            onChangeText={(question) => choose({ question })}
            testID="export-question"
          />
          <Toggle
            label="Include notes"
            hint="In the PDF and the spreadsheet. The image and the text have none."
            on={options.notes}
            onChange={(notes) => choose({ notes })}
          />
        </>
      )}
      <Options
        label="Paper size"
        compact
        options={PAPER_OPTIONS}
        value={options.paper}
        onChange={(paper) => choose({ paper })}
      />
    </Sheet>
  );
}
