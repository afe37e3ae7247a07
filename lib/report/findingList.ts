import { FINDINGS_TITLE, type FindingText } from '@/lib/wording/findingsText';

import { html, type Html } from './html';
import { letterTag, prose } from './parts';

export function findingList(items: FindingText[], closing?: string): Html {
  const item = ({ letter, facts }: FindingText): Html =>
    html`<li><span class="bullet">${letter ? letterTag(letter) : '•'}</span><div class="said">${facts.map(({ said }) => html`<p>${prose(said)}</p>`)}</div></li>`;
  return html`<h2>${FINDINGS_TITLE}</h2><ul>${items.map(item)}</ul>
${closing && html`<p class="${items.length > 0 ? 'untold' : 'calm'}">${closing}</p>`}`;
}
