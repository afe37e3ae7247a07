import type { KeyEntry } from '@/lib/drawing/drawing';
import { letterBadge } from '@/lib/drawing/letters';
import { LIGHT } from '@/lib/theme';
import type { Sentence } from '@/lib/wording/sentences';

import { html, type Html, userText } from './html';
import { svg } from './svg';

/** Drawn, because iOS can drop CSS backgrounds. */
export function letterTag(letter: string): Html {
  return html`<span class="letter">${svg(letterBadge(letter, LIGHT))}</span>`;
}

export function keyOf(entries: KeyEntry[]): Html {
  return html`<p class="key">${entries.map(({ name, drawing }) => html`<span>${svg(drawing)} ${name}</span> `)}</p>`;
}

export function prose(said: Sentence[]): Html[] {
  return said.map(({ text, style }) =>
    style === 'strong' ? html`<b>${text}</b> ` : html`${style === 'quoted' ? userText(text) : text} `,
  );
}
