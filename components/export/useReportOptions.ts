import { useState } from 'react';

import { useSave } from '@/components/ui/useSave';
import { type ReportOptions, reportOptionsFrom } from '@/lib/report/report';
import { fieldError, reportName } from '@/lib/rules/fields';
import type { Prefs } from '@/lib/rules/logbook';
import { actions, useApp } from '@/lib/state/store';

export type ReportPrefs = Pick<Prefs, 'reportName' | 'reportNotes' | 'reportPaper'>;

export interface ReportOptionsForm {
  options: ReportOptions;
  nameError?: string;
  onChange(patch: ReportPrefs): void;
}

/** The export follows what is on screen, even if remembering it fails: notes switched off stay out. */
export function useReportOptions(): ReportOptionsForm {
  const prefs = useApp((state) => state.logbook.prefs);
  const region = useApp((state) => state.locale.region);
  const save = useSave();
  const [edits, setEdits] = useState<ReportPrefs>({});
  const options = reportOptionsFrom({ ...prefs, ...edits }, region);

  function onChange(patch: ReportPrefs): void {
    setEdits((before) => ({ ...before, ...patch }));
    if (!fieldError('Name', reportName, patch.reportName ?? '')) save(() => actions.updatePrefs(patch));
  }

  return { options, nameError: fieldError('Name', reportName, options.name), onChange };
}
