import { html, type Html } from './html';
import { markTable } from './markTable';
import { overview, setupOf } from './overview';
import { pageHtml } from './page';
import { placementList } from './placementList';
import type { Report } from './report';
import { reportStyles } from './reportStyles';
import type { MarginSource } from './styles';
import { furtherLumps, lumpRows } from './visitBox';

function page(report: Report, margins: MarginSource, body: Html): string {
  const setup = setupOf(report);
  return pageHtml(setup, margins, reportStyles(setup, margins), body);
}

/** The whole report as one page of HTML that needs no script, font or other file. */
export function reportHtml(report: Report, margins: MarginSource): string {
  const lists = html`${furtherLumps(lumpRows(report))}${markTable(report)}${placementList(report)}`;
  return page(
    report,
    margins,
    html`${overview(report)}${lists.markup !== '' && html`<section class="list">${lists}</section>`}`,
  );
}

/** The same document, without its lists, so that a preview is quick for any range. */
export function pageOneHtml(report: Report, margins: MarginSource): string {
  return page(report, margins, overview(report));
}
