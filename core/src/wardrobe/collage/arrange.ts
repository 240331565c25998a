import { sum } from 'es-toolkit/math';

import type { Placement, Slot } from '../../schemas';
import { slotOf } from '../pieces';

import { type Outline, outlineOf, type PicturedPiece } from './proportions';

/** An outline and its centre. */
interface Box extends Outline {
  x: number;
  y: number;
}

/** Boxes centred on x = 0, from y = 0 down. */
interface Column {
  boxes: Box[];
  width: number;
  height: number;
}

// In centimetres.
const GAP = 6;
/** A waistband lies over the hem, as if the top were tucked in. */
const TUCK = 5;
/** The canvas shows at least this much, so that one shoe does not fill it. */
const LEAST_VIEW = 112;
/** The side column is tried at each of these widths, narrowest first. */
const SIDE_WIDTHS = [0, 78, 130, 200];

/** A fraction of the canvas. */
const MARGIN = 0.06;
/** A wider side column must make everything this much larger to be chosen. */
const WORTH_WIDENING = 1.02;
/** Degrees: pieces beside the body lie as if put down by hand. */
const TURNS: Partial<Record<Slot, number>> = { layer: 4, shoes: -5 };

function widthOf(row: Outline[]): number {
  return sum(row.map(it => it.width)) + GAP * (row.length - 1);
}

function heightOf(row: Outline[]): number {
  return Math.max(...row.map(it => it.height));
}

function stack(rows: Outline[][], gap: number): Column {
  const boxes: Box[] = [];
  let top = 0;
  for (const row of rows) {
    let left = -widthOf(row) / 2;
    for (const outline of row) {
      const x = left + outline.width / 2;
      boxes.push({ ...outline, x, y: top + heightOf(row) / 2 });
      left += outline.width + GAP;
    }
    top += heightOf(row) + gap;
  }
  const width = Math.max(0, ...rows.map(widthOf));
  return { boxes, width, height: rows.length > 0 ? top - gap : 0 };
}

/** The pieces that cover the body, laid out as they are worn. */
export function bodyColumn(pieces: readonly PicturedPiece[]): Column {
  const first = (slot: Slot): PicturedPiece | undefined =>
    pieces.find(piece => slotOf(piece) === slot);
  const dress = first('one-piece');
  const worn = dress
    ? [dress]
    : [first('top') ?? first('layer'), first('bottom')];
  return stack(
    worn.flatMap(piece => (piece ? [[outlineOf(piece)]] : [])),
    -TUCK,
  );
}

/** A layer at the shoulder, shoes at the foot, and the rest between them. */
function sideRows(pieces: PicturedPiece[], width: number): Outline[][] {
  const level = (piece: PicturedPiece): number =>
    ['accessory', 'shoes'].indexOf(slotOf(piece) ?? '');
  const rows: Outline[][] = [];
  for (const piece of [...pieces].sort((a, b) => level(a) - level(b))) {
    const outline = outlineOf(piece);
    const row = rows[rows.length - 1];
    if (row && widthOf([...row, outline]) <= width) row.push(outline);
    else rows.push([outline]);
  }
  return rows;
}

/** Spreads a short side column along the body, and ends both at the floor. */
function sideBySide(body: Column, rows: Outline[][]): Column {
  const slack = body.height - sum(rows.map(heightOf));
  const side = stack(rows, Math.max(GAP, slack / (rows.length - 0.6)));
  const gap = body.width > 0 && side.width > 0 ? GAP : 0;
  const width = body.width + gap + side.width;
  const height = Math.max(body.height, side.height);
  const moved = (column: Column, x: number, y: number): Box[] =>
    column.boxes.map(box => ({ ...box, x: box.x + x, y: box.y + y }));
  const boxes = [
    ...moved(side, (width - side.width) / 2, height - side.height),
    ...moved(body, (body.width - width) / 2, (height - body.height) / 2),
  ];
  return { boxes, width, height };
}

function viewOf({ width, height }: Column): number {
  return Math.max(LEAST_VIEW, width, height);
}

/** Lays pieces flat on a square canvas, at one scale, back to front. */
export function arrange(pieces: readonly PicturedPiece[]): Placement[] {
  const body = bodyColumn(pieces);
  const beside = pieces.filter(
    piece => !body.boxes.some(box => box.itemId === piece.id),
  );
  const whole = SIDE_WIDTHS.map(width =>
    sideBySide(body, sideRows(beside, width)),
  ).reduce((best, it) =>
    viewOf(it) * WORTH_WIDENING < viewOf(best) ? it : best,
  );
  const scale = (1 - 2 * MARGIN) / viewOf(whole);
  return whole.boxes.map(({ itemId, x, y, width, height }) => {
    const piece = beside.find(it => it.id === itemId);
    const slot = piece && slotOf(piece);
    return {
      itemId,
      x: 0.5 + x * scale,
      y: 0.5 + (y - whole.height / 2) * scale,
      size: Math.max(width, height) * scale,
      turn: (slot && TURNS[slot]) ?? 0,
    };
  });
}
