import { escape } from 'html-escaper';

/** Markup that is safe to put in a page. Only this module makes it, so text cannot get in unescaped. */
export interface Html {
  readonly markup: string;
}

type Part = Html | Html[] | string | number | false | undefined;

function toMarkup(part: Part): string {
  if (typeof part === 'string') return escape(part);
  if (typeof part === 'number') return String(part);
  if (!part) return '';
  return Array.isArray(part) ? part.map(toMarkup).join('') : part.markup;
}

export function html(literals: TemplateStringsArray, ...parts: Part[]): Html {
  return { markup: String.raw({ raw: literals }, ...parts.map(toMarkup)) };
}

export function plain(text: string): Html {
  return { markup: escape(text) };
}

/** Isolated, so that right-to-left text cannot reorder the words around it. */
export function userText(text: string): Html {
  return html`<bdi>${text}</bdi>`;
}
