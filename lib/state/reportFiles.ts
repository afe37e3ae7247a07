import { type Delivery, onHandover } from '@/lib/platform/delivery';
import { prepareFile } from '@/lib/platform/exportFiles';
import { preparePrintedPdf, prepareSharedPdf } from '@/lib/platform/pdf';
import { reportHtml } from '@/lib/report/document';
import { reportFileName } from '@/lib/report/fileNames';
import type { Printable } from '@/lib/report/printable';
import type { Report } from '@/lib/report/report';
import { spreadsheetCsv } from '@/lib/report/spreadsheet';
import { withPdfMade } from '@/lib/rules/time/ranges';

import { session } from './store';

export type PdfTarget = 'share' | 'print';

export function preparePrintable(printable: Printable, to: PdfTarget): Promise<Delivery> {
  return (to === 'share' ? prepareSharedPdf : preparePrintedPdf)(printable);
}

export async function preparePdf(report: Report, to: PdfTarget): Promise<Delivery> {
  const { summary, options, locale, now } = report;
  const deliver = await preparePrintable(
    {
      fileName: reportFileName(summary.range, 'pdf'),
      paper: options.paper,
      html: (margins) => reportHtml(report, margins),
    },
    to,
  );
  // A reprint of old dates does not mark a visit.
  if (summary.range.to < locale.calendar.dayOf(now)) return deliver;
  return onHandover(deliver, () =>
    session.change(({ prefs }) => ({
      prefs: { ...prefs, pdfTimes: withPdfMade(prefs.pdfTimes ?? [], now, locale.calendar) },
    })),
  );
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
