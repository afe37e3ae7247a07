import { CHANGES } from '@/lib/rules/logbook/records';
import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import type { MarkUse } from '@/lib/rules/stats/holdUse';
import { counted, spotWords } from '@/lib/wording/words';

import { type Html, html } from './html';
import type { Report } from './report';
import { letterTag } from './tables';

/** More would push the box off page one. */
const MOST_ROWS = 12;

/** Room for a pen: the check's own answers for each lump in force, and the zones to pause. */
export function visitBox({ findings: { lumps, zones } }: Report): Html {
  const answers = CHANGES.map((change) => html`<span class="tick"></span>${change} `);
  function row(lump: MarkUse): Html {
    const letter = zones.find(({ marks }) => marks.includes(lump))?.letter;
    const place = [
      !letter && ZONE_BY_ID[lump.zoneId].label,
      lump.spot ? spotWords(lump.spot) : letter && 'whole zone',
    ];
    return html`<p class="check"><span class="lump">${letter && letterTag(letter)} ${place.filter(Boolean).join(', ')}</span><span>${answers}____ mm</span></p>`;
  }
  const more = lumps.length - MOST_ROWS;
  return html`<div class="visit"><h2>At this visit</h2><div class="checks">${lumps.slice(0, MOST_ROWS).map(row)}</div>
${more > 0 && html`<p>${counted(more, 'more lump')} under Marks and pauses.</p>`}<p class="pen">Zones to pause, and until when:</p></div>`;
}
