import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { reportHtml } from '@/lib/report/document';
import { reportFileName } from '@/lib/report/fileNames';
import { PAGE_MARGIN, PAPER_SIZES } from '@/lib/report/paper';
import type { Report } from '@/lib/report/report';

import type { Delivery } from './delivery';
import { emptyExportFile, shareFile } from './exportFiles';
import { withTimeLimit } from './timeLimit';

async function makePdf(report: Report): Promise<File> {
  const file = emptyExportFile(reportFileName(report.summary.range, 'pdf'));
  const { width, height } = PAPER_SIZES[report.options.paper];
  const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };
  const page =
    Platform.OS === 'ios'
      ? { html: reportHtml(report, 'printer'), margins }
      : { html: reportHtml(report, 'stylesheet'), textZoom: 100 };
  const { uri } = await withTimeLimit(printToFileAsync({ ...page, width, height }));
  await new File(uri).move(file);
  return file;
}

export async function prepareSharedPdf(report: Report): Promise<Delivery> {
  return shareFile(await makePdf(report), 'application/pdf');
}

export async function preparePrintedPdf(report: Report): Promise<Delivery> {
  const { uri } = await makePdf(report);
  return () =>
    printAsync({ uri }).catch((error: { code?: string }) => {
      // iOS reports a cancelled print dialog as a failure.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
}
