import type { Printable } from '@/lib/report/printable';
import type { MarginSource } from '@/lib/report/styles';

import type { Delivery } from './delivery';
import { holdExport } from './exportFiles.web';
import { withTimeLimit } from './timeLimit';

export const MARGIN_SOURCE: MarginSource = 'stylesheet';

/** A browser makes a PDF only through its print dialog, which prints a frame that holds the report. */
export async function preparePrintedPdf(printable: Printable): Promise<Delivery> {
  const frame = document.createElement('iframe');
  frame.title = 'Report';
  // Not laid out until it is printed.
  frame.hidden = true;
  frame.srcdoc = printable.html(MARGIN_SOURCE);
  holdExport(() => frame.remove());
  const loaded = new Promise((resolve) => frame.addEventListener('load', resolve));
  document.body.append(frame);
  await withTimeLimit(loaded);

  return async (onTaken) => {
    // Chrome names the saved PDF after the top page, not the frame.
    const { title } = document;
    document.title = frame.contentDocument!.title;
    try {
      frame.contentWindow!.print();
      onTaken?.();
    } finally {
      document.title = title;
    }
  };
}

export const prepareSharedPdf = preparePrintedPdf;
