import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Options } from '@/components/ui/Options';
import { Sheet } from '@/components/ui/Sheet';
import { useSheets } from '@/components/ui/SheetHost';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import { useSave } from '@/components/ui/useSave';
import { optionErrors } from '@/lib/report/options';
import { PAPER_SIZES } from '@/lib/report/paper';
import { PAPERS, type Prefs } from '@/lib/rules/logbook/records';
import { toIso } from '@/lib/rules/time/instants';
import { actions, session } from '@/lib/state/store';
import { useReportOptions } from '@/lib/state/useReport';

const PAPER_OPTIONS = PAPERS.map((value) => ({ value, label: PAPER_SIZES[value].name }));

/** Each change holds at once, so there is nothing to lose by closing it. A plan takes only the name and the paper. */
export function ReportOptionsSheet({ forPlan = false }: { forPlan?: boolean }): ReactElement {
  const { close } = useSheets();
  const save = useSave();
  const options = useReportOptions();
  const errors = optionErrors(options);
  const choose = (patch: Partial<Prefs>): void => void save(() => actions.choosePrefs(patch));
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
        onChangeText={(reportName) => choose({ reportName })}
        testID="export-name"
      />
      {!forPlan && (
        <>
          <TextField
            label="Date of birth or record number (optional)"
            autoCorrect={false}
            value={options.reference}
            error={errors.reference}
            onChangeText={(reportReference) => choose({ reportReference })}
            testID="export-reference"
          />
          <TextField
            label="Question for this visit (optional)"
            hint="Kept for 7 days."
            multiline
            value={options.question}
            error={errors.question}
            onChangeText={(text) =>
              choose({ reportQuestion: text === '' ? undefined : { text, typedAt: toIso(session.clock()) } })
            }
            testID="export-question"
          />
          <Toggle
            label="Include notes"
            hint="In the PDF and the spreadsheet. The image has none."
            on={options.notes}
            onChange={(reportNotes) => choose({ reportNotes })}
          />
        </>
      )}
      <Options
        label="Paper size"
        compact
        options={PAPER_OPTIONS}
        value={options.paper}
        onChange={(reportPaper) => choose({ reportPaper })}
      />
    </Sheet>
  );
}
