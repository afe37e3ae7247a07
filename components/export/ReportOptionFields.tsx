import type { ReactElement } from 'react';

import { Options } from '@/components/ui/Options';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import { PAPER_SIZES } from '@/lib/report/paper';

import type { ReportOptionsForm } from './useReportOptions';

const PAPERS = (['a4', 'letter'] as const).map((value) => ({ value, label: PAPER_SIZES[value].name }));

export function ReportOptionFields({ options, nameError, onChange }: ReportOptionsForm): ReactElement {
  return (
    <>
      <TextField
        label="Name on the report (optional)"
        autoCapitalize="words"
        value={options.name}
        error={nameError}
        onChangeText={(reportName) => onChange({ reportName })}
        testID="export-name"
      />
      <Toggle
        label="Include notes"
        hint="Notes go in the PDF only."
        on={options.notes}
        onChange={(reportNotes) => onChange({ reportNotes })}
      />
      <Options
        label="Paper size"
        options={PAPERS}
        value={options.paper}
        onChange={(reportPaper) => onChange({ reportPaper })}
      />
    </>
  );
}
