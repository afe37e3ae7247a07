import type { Delivery } from '@/lib/platform/delivery';
import { prepareFile } from '@/lib/platform/exportFiles';
import { preparePrintedPdf, prepareSharedPdf } from '@/lib/platform/pdf';
import { reportHtml } from '@/lib/report/document';
import { reportFileName } from '@/lib/report/fileNames';
import type { Report } from '@/lib/report/report';
import { spreadsheetCsv } from '@/lib/report/spreadsheet';
import { withPdfMade } from '@/lib/rules/time/ranges';

import { session } from './store';

export async function preparePdf(report: Report, to: 'share' | 'print'): Promise<Delivery> {
  const deliver = await (to === 'share' ? prepareSharedPdf : preparePrintedPdf)({
    fileName: reportFileName(report.summary.range, 'pdf'),
    paper: report.options.paper,
    html: (margins) => reportHtml(report, margins),
  });
  // The PDF is made even if storage is too full to remember the day.
  session
    .change(({ prefs }, now) => ({
      prefs: { ...prefs, pdfTimes: withPdfMade(prefs.pdfTimes ?? [], now, report.locale.calendar) },
    }))
    .catch(() => {});
  return deliver;
}

export function prepareImage({ summary }: Report, base64: string): Promise<Delivery> {
  return prepareFile({
    name: reportFileName(summary.range, 'png'),
    mimeType: 'image/png',
    content: base64,
    encoding: 'base64',
  });
}

export function prepareSpreadsheet(report: Report): Promise<Delivery> {
  const content = spreadsheetCsv(report, session.store.getState().logbook.skinMarks);
  return prepareFile({
    name: reportFileName(report.summary.range, 'csv'),
    mimeType: 'text/csv',
    content,
    encoding: 'utf8',
  });
}
