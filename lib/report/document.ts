import { reportFileName } from './fileNames';
import { html } from './html';
import { overview } from './overview';
import { placementList } from './placementList';
import type { Report } from './report';
import { type MarginSource, styles } from './styles';

/** The whole report as one page of HTML that needs no script, font or other file. */
export function reportHtml(report: Report, margins: MarginSource): string {
  const title = reportFileName(report.summary.range, 'pdf').replace('.pdf', '');
  return html`<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8"><title>${title}</title>${styles(report.options.paper, margins)}</head>
<body>${overview(report)}${placementList(report)}</body></html>`.markup;
}
