import { reportFileName } from './fileNames';
import { html, type Html } from './html';
import { markTable } from './markTable';
import { overview } from './overview';
import { SCREEN_PAGE } from './paper';
import { placementList } from './placementList';
import type { Report } from './report';
import { type MarginSource, styles } from './styles';

function page(report: Report, margins: MarginSource, body: Html): string {
  const title = reportFileName(report.summary.range, 'pdf').replace('.pdf', '');
  return html`<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=${SCREEN_PAGE.width}"><meta name="color-scheme" content="only light">
<title>${title}</title>${styles(report.options.paper, margins)}</head>
<body>${body}</body></html>`.markup;
}

/** The whole report as one page of HTML that needs no script, font or other file. */
export function reportHtml(report: Report, margins: MarginSource): string {
  const { pageOne, overflow } = overview(report);
  const rest = html`${overflow}${markTable(report)}${placementList(report)}`;
  return page(
    report,
    margins,
    html`${pageOne}${rest.markup !== '' && html`<section class="list">${rest}</section>`}`,
  );
}

/** The same document, ending after page one, so that a preview is quick for any range. */
export function pageOneHtml(report: Report, margins: MarginSource): string {
  return page(report, margins, overview(report).pageOne);
}
