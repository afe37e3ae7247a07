import { sumOf } from '@/lib/rules/stats/sumOf';
import { FINDINGS_TITLE, type FindingText } from '@/lib/wording/findingsText';
import { asPlainText, type Sentence } from '@/lib/wording/sentences';

import { html, type Html } from './html';
import { letterTag, prose } from './parts';

export interface ListItem {
  letter?: string;
  paragraphs: Sentence[][];
}

/**
 * When the room, in characters, is used up, the facts that remain give only their verdict and place, and those without a letter share
 * a line. A letter's first fact, and what is missing from the log, are always told in full.
 */
export function fittedFindings(texts: FindingText[], characters: number): ListItem[] {
  let room = characters - sumOf(texts, ({ facts }) => sumOf(facts, ({ said }) => said[0].text.length));
  const items: ListItem[] = [];
  const verdicts: Sentence[] = [];
  for (const { letter, facts } of texts) {
    const isSpared = letter !== undefined || facts[0].fact.what === 'missing';
    const paragraphs = facts.map(({ said }, index) => {
      room -= asPlainText(said.slice(1)).length;
      return room >= 0 || (isSpared && index === 0) ? said : [said[0]];
    });
    if (isSpared || paragraphs[0].length > 1) items.push({ letter, paragraphs });
    else {
      if (verdicts.length === 0) items.push({ paragraphs: [verdicts] });
      verdicts.push(...paragraphs.flat());
    }
  }
  return items;
}

export function findingList(items: ListItem[], closing?: string): Html {
  const item = ({ letter, paragraphs }: ListItem): Html =>
    html`<li><span class="bullet">${letter ? letterTag(letter) : '•'}</span><div class="said">${paragraphs.map((said) => html`<p>${prose(said)}</p>`)}</div></li>`;
  return html`<h2>${FINDINGS_TITLE}</h2><ul>${items.map(item)}</ul>
${closing && html`<p class="${items.length > 0 ? 'untold' : 'calm'}">${closing}</p>`}`;
}
