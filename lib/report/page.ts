import { html, type Html, userText } from './html';
import type { ReportOptions } from './options';
import { SCREEN_PAGE } from './paper';
import { type MarginSource, styles } from './styles';

/** What every printed document says about itself. */
export interface PageSetup {
  title: string;
  fileName: string;
  options: Pick<ReportOptions, 'name' | 'reference' | 'paper'>;
  /** "9 Oct 2026 – 6 Jan 2027" */
  dates: string;
}

function wearerLine({ name, reference }: PageSetup['options']): Html {
  return html`${name && userText(name)}${name && reference && ' · '}${reference && userText(reference)}`;
}

/** `after` follows the dates, and `below` stands under them. */
export function pageHeader({ title, options, dates }: PageSetup, below: string, after = ''): Html {
  return html`<header><div><h1>${title}</h1><p class="name">${wearerLine(options)}</p></div>
<div class="when"><p><b>${dates}</b> ${after}</p><p>${below}</p></div></header>`;
}

/** What names the wearer and the dates on the later pages. */
export function runningHead({ options, dates }: PageSetup): string {
  return [options.name, options.reference, dates].filter(Boolean).join(' · ');
}

/** One page of HTML that needs no script, font or other file. The body is one or more `section`s. */
export function pageHtml(setup: PageSetup, margins: MarginSource, ownStyles: Html, body: Html): string {
  const { fileName, options } = setup;
  return html`<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=${SCREEN_PAGE.width}"><meta name="color-scheme" content="only light">
<title>${fileName.replace('.pdf', '')}</title>${styles(options.paper, margins, runningHead(setup), ownStyles)}</head>
<body>${body}</body></html>`.markup;
}
