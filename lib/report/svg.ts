import { type Drawing, type DrawnLabel, type DrawnPath, viewBoxOf } from '@/lib/drawing/drawing';

import { html, type Html } from './html';

function path({ d, fill = 'none', stroke = 'none', strokeWidth = 0, dashes, name }: DrawnPath): Html {
  return html`<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"${dashes && html` stroke-dasharray="${dashes}"`}${name && html` data-name="${name}"`}/>`;
}

function label({ text, x, y, size, color, anchor, bold }: DrawnLabel): Html {
  return html`<text x="${x}" y="${y}" font-size="${size}" fill="${color}" text-anchor="${anchor}" font-weight="${bold ? 700 : 400}">${text}</text>`;
}

export function svg(drawing: Drawing): Html {
  const { width, height, paths, labels } = drawing;
  return html`<svg width="${width}" height="${height}" viewBox="${viewBoxOf(drawing)}" stroke-linecap="round" stroke-linejoin="round">${paths.map(path)}${labels.map(label)}</svg>`;
}
