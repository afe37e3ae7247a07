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
  return 'markup' in part ? part.markup : part.reduce((all, { markup }) => all + markup, '');
}

export function html(literals: TemplateStringsArray, ...parts: Part[]): Html {
  let markup = literals[0];
  for (let index = 0; index < parts.length; index += 1)
    markup += toMarkup(parts[index]) + literals[index + 1];
  return { markup };
}

/** Isolated, so that right-to-left text cannot reorder the words around it. */
export function userText(text: string): Html {
  return html`<bdi>${text}</bdi>`;
}
