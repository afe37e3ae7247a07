export interface Sentence {
  text: string;
  /** `quoted` is the user's own text. */
  style?: 'strong' | 'quoted';
}

export function strong(text: string): Sentence {
  return { text, style: 'strong' };
}

/** Those of the sentences that apply. */
export function sentences(...parts: (Sentence | string | false | undefined)[]): Sentence[] {
  return parts.flatMap((part) => (!part ? [] : typeof part === 'string' ? { text: part } : part));
}

export function asPlainText(said: Sentence[]): string {
  return said.map(({ text }) => text).join(' ');
}
