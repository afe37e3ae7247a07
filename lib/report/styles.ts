import type { Paper } from '@/lib/rules/logbook/records';
import { LIGHT } from '@/lib/theme';

import { html, type Html } from './html';
import { contentSize, PAGE_MARGIN, PAPER_SIZES, SCREEN_PAGE, screenPageHeight } from './paper';

/** iOS takes its margins from the print call, and might add those of `@page` to them. */
export type MarginSource = 'stylesheet' | 'printer';

/** For a CSS string. Whatever is not a plain letter or digit is escaped, so that nothing can end the string. */
export function cssText(text: string): string {
  return text.replace(/[^a-z\d]/giu, (sign) => `\\${sign.codePointAt(0)!.toString(16)} `);
}

/** With the zoom at which Chromium, at 1.33 CSS pixels to the point, prints as large as WebKit does at 1.25. */
function pageRule(paper: Paper, runningHead: string): Html {
  return html`@page { size: ${PAPER_SIZES[paper].name}; margin: ${PAGE_MARGIN}pt;
  @top-left { content: "${cssText(runningHead)}"; font: 9px sans-serif; color: ${LIGHT.inkQuiet}; }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 9px sans-serif; color: ${LIGHT.inkQuiet}; } }
@page :first { @top-left { content: ""; } }
@media print { body { zoom: 1.066; } }`;
}

/** A preview is as wide as the printed page, and lays out only the tables that are in sight. */
function screenRule(paper: Paper): Html {
  const margin = (SCREEN_PAGE.width - contentSize(paper).width) / 2;
  return html`@media screen {
  section { width: ${SCREEN_PAGE.width}px; padding: ${SCREEN_PAGE.margin}px ${margin}px; }
  section:first-child { min-height: ${screenPageHeight(paper)}px; }
  section + section { border-top: 8px solid ${LIGHT.divider}; }
  .whole { content-visibility: auto; contain-intrinsic-size: auto 280px; }
}`;
}

/** Widths are shares and no height is fixed, so that one layout serves both papers and both engines. */
export function styles(paper: Paper, margins: MarginSource, runningHead: string, own: Html): Html {
  return html`<style>
${margins === 'stylesheet' && pageRule(paper, runningHead)}
* { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
body { font: 10px/1.25 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${LIGHT.ink}; background: #fff; }
h1 { font-size: 20px; line-height: 1.2; }
h2 { font-size: .92em; letter-spacing: .03em; text-transform: uppercase; color: ${LIGHT.inkQuiet}; }
bdi, .note { overflow-wrap: anywhere; word-break: break-word; }
table { width: 100%; border-collapse: collapse; font-size: inherit; }
th { text-align: left; white-space: nowrap; border-bottom: 1px solid ${LIGHT.outline}; }
tr, tbody, .whole { break-inside: avoid; page-break-inside: avoid; }

header { display: flex; justify-content: space-between; align-items: flex-end; padding-bottom: 5px; border-bottom: 2px solid ${LIGHT.brand}; }
.name { font-size: 1.2em; }
.when { flex: none; padding-left: 16px; text-align: right; font-size: 1.1em; }
footer { margin-top: .3em; font-size: .88em; color: ${LIGHT.inkQuiet}; }
${own}
${screenRule(paper)}
</style>`;
}
