import { CHANGES } from '@/lib/rules/logbook/records';
import { marksOf } from '@/lib/rules/stats/findings';
import { counted, placeText } from '@/lib/wording/words';

import { type Html, html } from './html';
import { letterTag } from './parts';
import type { Report } from './report';

/** More would push the box off page one. */
const LUMPS_ON_PAGE_ONE = 12;

const tick = (answer: string): Html => html`<span class="tick"></span>${answer} `;

/** Room for a pen: a check's own answers, for each lump that is in force or was not found gone. */
export function lumpRows({ facts, heatmap: { findings } }: Report): Html[] {
  const answers = html`${CHANGES.map(tick)}`;
  return marksOf(facts)
    .filter(({ hold, inForce, leftOpen }) => leftOpen || (inForce && hold.kind === 'lump'))
    .map(({ hold }) => {
      const letter = findings.find(
        ({ facts: [first], zoneIds }) => 'mark' in first && zoneIds[0] === hold.zoneId,
      )?.letter;
      return html`<p class="check"><span class="lump">${letter && letterTag(letter)} Lump: ${placeText(hold).toLowerCase()}</span> <span>${answers}____ mm</span></p>`;
    });
}

export function visitBox(rows: Html[]): Html {
  const more = rows.length - LUMPS_ON_PAGE_ONE;
  return html`<div class="visit"><h2>At this visit</h2>${rows.slice(0, LUMPS_ON_PAGE_ONE)}
${more > 0 && html`<p>${counted(more, 'more lump')} after the table of zones.</p>`}
<p class="pen"><span>${tick('Examined, nothing new')}</span><span>${tick('New lump at ____________')}</span></p>
<p class="pen">Zones to pause, and until when:</p></div>`;
}

export function furtherLumps(rows: Html[]): Html {
  const further = rows.slice(LUMPS_ON_PAGE_ONE);
  return html`${further.length > 0 && html`<div class="whole"><h2>At this visit, continued</h2>${further}</div>`}`;
}
