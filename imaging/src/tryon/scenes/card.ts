import type { Box } from '../../maths/points';
import { swatchOf } from '../cloth/swatch';
import type { Piece } from '../tailor/fitting';

/** Four by five, which messages and feeds show uncropped. */
export const CARD = { width: 1080, height: 1350 };
export const MARGIN = 56;

const DOT = { radius: 19, step: 30 };

export function tile({ left, top, width, height }: Box, fill: string): string {
  return `<rect x="${left}" y="${top}" width="${width}" height="${height}" rx="28" fill="${fill}"/>`;
}

/** The app's mark and name, about 200 pixels wide. The letters are strokes, since a server may have no fonts. */
export function signature(left: number, middle: number): string {
  return `<g transform="translate(${left} ${middle - 24}) scale(.5)" stroke-linecap="round">
    <rect width="96" height="96" rx="22" fill="#5756ce"/>
    <path d="M46.5 18H37a12 12 0 0 0-12 12v39a3 3 0 0 0 3 3h18.5zM49.5 18H59a12 12 0 0 1 12 12v39a3 3 0 0 1-3 3H49.5z" fill="#fff"/>
    <path d="M33 72l-1.5 6.5M63 72l1.5 6.5" stroke="#fff" stroke-width="4"/>
    <path d="M41 43v8M55 43v8" stroke="#5756ce" stroke-width="3.2"/>
    <path fill="none" stroke="#3d3833" stroke-width="6.5" stroke-linejoin="round" d="M122 72l19-48 19 48M129 57h24M176 22v50
      M194 38v34M194 50a12 12 0 0 1 24 0v22M218 50a12 12 0 0 1 24 0v22M260 38v34M260 24v.5M278 38v34M278 54q2-16 17-16
      M339 38v34M339 55a17 17 0 1 0 0 .1M357 22v50M357 52a14 14 0 0 1 28 0v20"/>
  </g>`;
}

/** The look's colours, as overlapping dots that end at `right`. */
export function palette(
  pieces: Pick<Piece, 'cloth' | 'colour' | 'pattern'>[],
  right: number,
  middle: number,
): string {
  return pieces
    .map((piece, index) => {
      const { colour } = swatchOf(piece, 1);
      const fill = [0, 8, 16].map(shift => (colour >> shift) & 255).join();
      const x = right - DOT.radius - (pieces.length - 1 - index) * DOT.step;
      return `<circle cx="${x}" cy="${middle}" r="${DOT.radius}" fill="rgb(${fill})" stroke="#fff" stroke-width="4"/>`;
    })
    .join('');
}
