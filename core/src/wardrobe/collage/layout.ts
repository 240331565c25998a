import { clamp } from 'es-toolkit/math';

import type { Placement } from '../../schemas';
import { slotOf } from '../pieces';

import { arrange } from './arrange';
import { outlineOf, type PicturedPiece } from './proportions';

/** Fractions of the canvas: large enough to grab, small enough to see whole. */
export const SIZE_LIMITS = { least: 0.1, most: 1.1 };

/** The owner's layout, with an automatic place for each piece that it lacks. */
export function placePieces(
  pieces: readonly PicturedPiece[],
  layout: readonly Placement[] | null,
): Placement[] {
  const placed = (layout ?? []).filter(({ itemId }) =>
    pieces.some(piece => piece.id === itemId),
  );
  const others = arrange(pieces).filter(
    ({ itemId }) => !placed.some(placement => placement.itemId === itemId),
  );
  return [...placed, ...others];
}

function lengthOf(piece: PicturedPiece): number {
  const { width, height } = outlineOf(piece);
  return Math.max(width, height);
}

/** Keeps a layout as pieces change: a new piece lies where the old one lay. */
export function carryLayout(
  layout: readonly Placement[] | null,
  before: readonly PicturedPiece[],
  after: readonly PicturedPiece[],
): Placement[] | null {
  if (!layout) return null;
  const arrivals = after.filter(({ id }) => !before.some(it => it.id === id));
  const carried = layout.flatMap(placement => {
    if (after.some(piece => piece.id === placement.itemId)) return placement;
    const old = before.find(piece => piece.id === placement.itemId);
    const heir = old && arrivals.find(it => slotOf(it) === slotOf(old));
    if (!heir) return [];
    arrivals.splice(arrivals.indexOf(heir), 1);
    const size = (placement.size * lengthOf(heir)) / lengthOf(old);
    return withinCanvas({ ...placement, itemId: heir.id, size });
  });
  return carried.length > 0 ? placePieces(after, carried) : null;
}

function bounded(value: number, least: number, most: number): number {
  return Math.round(clamp(value, least, most) * 1e4) / 1e4;
}

/** Keeps a piece's centre on the canvas, and its turn within half a circle. */
export function withinCanvas(placement: Placement): Placement {
  const { itemId, x, y, size, turn } = placement;
  return {
    itemId,
    x: bounded(x, 0, 1),
    y: bounded(y, 0, 1),
    size: bounded(size, SIZE_LIMITS.least, SIZE_LIMITS.most),
    turn: bounded(turn - 360 * Math.round(turn / 360), -180, 180),
  };
}

export function restack(
  layout: readonly Placement[],
  itemId: string,
  to: 'front' | 'back',
): Placement[] {
  const moved = layout.filter(placement => placement.itemId === itemId);
  const others = layout.filter(placement => placement.itemId !== itemId);
  return to === 'front' ? [...others, ...moved] : [...moved, ...others];
}
