import { html, type Html } from './html';
import { markTable } from './markTable';
import { overview, setupOf } from './overview';
import { pageHtml } from './page';
import { placementList } from './placementList';
import type { Report } from './report';
import { REPORT_STYLES } from './reportStyles';
import type { MarginSource } from './styles';

function page(report: Report, margins: MarginSource, body: Html): string {
  return pageHtml(setupOf(report), margins, REPORT_STYLES, body);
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
