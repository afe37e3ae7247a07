import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { PAGE_MARGIN, PAPER_SIZES } from '@/lib/report/paper';
import type { Printable } from '@/lib/report/printable';
import type { MarginSource } from '@/lib/report/styles';

import type { Delivery } from './delivery';
import { exportFile, shareFile } from './exportFiles';
import { withTimeLimit } from './timeLimit';

export const MARGIN_SOURCE: MarginSource = Platform.OS === 'ios' ? 'printer' : 'stylesheet';

async function makePdf({ paper, html }: Printable): Promise<string> {
  const { width, height } = PAPER_SIZES[paper];
  const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };
  const page = { html: html(MARGIN_SOURCE), width, height };
  const made = printToFileAsync(
    MARGIN_SOURCE === 'printer' ? { ...page, margins } : { ...page, textZoom: 100 },
  );
  return (await withTimeLimit(made)).uri;
}

export async function prepareSharedPdf(printable: Printable): Promise<Delivery> {
  const made = new File(await makePdf(printable));
  const file = exportFile(printable.fileName);
  await made.move(file, { overwrite: true });
  return shareFile(file, 'application/pdf');
}

/** Android's dialog reads the file after the call has returned, so it stays where it was made until the next launch. */
export async function preparePrintedPdf(printable: Printable): Promise<Delivery> {
  const uri = await makePdf(printable);
  return (onTaken) =>
    printAsync({ uri }).then(onTaken, (error: { code?: string }) => {
      // iOS reports a cancelled print dialog as a failure. Android answers as soon as its dialog opens.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
}
