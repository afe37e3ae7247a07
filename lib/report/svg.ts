import { DASHES, type Drawing, type LabelMark, type PathMark } from '@/lib/drawing/marks';

import { html, type Html } from './html';

function path({ d, fill = 'none', stroke = 'none', strokeWidth = 0, dashed, zoneId }: PathMark): Html {
  const extras = html`${dashed && html` stroke-dasharray="${DASHES}"`}${zoneId && html` data-zone="${zoneId}"`}`;
  return html`<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"${extras}/>`;
}

function label({ text, x, y, size, color, anchor, bold }: LabelMark): Html {
  return html`<text x="${x}" y="${y}" font-size="${size}" fill="${color}" text-anchor="${anchor}" font-weight="${bold ? 700 : 400}">${text}</text>`;
}

export function svg({ width, height, paths, labels }: Drawing): Html {
  return html`<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" stroke-linecap="round" stroke-linejoin="round">${paths.map(path)}${labels.map(label)}</svg>`;
}
