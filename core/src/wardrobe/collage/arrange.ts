import { sum } from 'es-toolkit/math';

import type { Placement } from '../../schemas';
import {
  inDressingOrder,
  mainPieces,
  PLACE,
  placesOf,
  type Rail,
  railOf,
} from '../pieces';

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
/** How far a top shows from under a jumper, and a coat from behind a blazer. */
const SHOWING = { top: { x: -22, y: -13 }, coat: { x: 16, y: -28 } };
/** The canvas shows at least this much, so that one shoe does not fill it. */
const LEAST_VIEW = 112;
/** The side column is tried at each of these widths, narrowest first. */
const SIDE_WIDTHS = [0, 78, 130, 200];

/** A fraction of the canvas. */
const MARGIN = 0.06;
/** A wider side column must make everything this much larger to be chosen. */
const WORTH_WIDENING = 1.02;
/** Degrees: pieces beside the body lie as if put down by hand. */
const TURNS: Partial<Record<Rail, number>> = {
  base: -7,
  middle: -3,
  outer: 4,
  shoes: -5,
};

function isLayer(piece: PicturedPiece): boolean {
  return railOf(piece) === 'middle' || railOf(piece) === 'outer';
}

function moved(boxes: Box[], x: number, y: number): Box[] {
  return boxes.map(box => ({ ...box, x: box.x + x, y: box.y + y }));
}

export function alone(piece: PicturedPiece): Column {
  const outline = outlineOf(piece);
  return { ...outline, boxes: [{ ...outline, x: 0, y: outline.height / 2 }] };
}

function widthOf(row: Column[]): number {
  return sum(row.map(it => it.width)) + GAP * (row.length - 1);
}

function heightOf(row: Column[]): number {
  return Math.max(...row.map(it => it.height));
}

function stack(rows: Column[][], gap: number): Column {
  const boxes: Box[] = [];
  let top = 0;
  for (const row of rows) {
    let left = -widthOf(row) / 2;
    for (const { boxes: own, width, height } of row) {
      boxes.push(
        ...moved(own, left + width / 2, top + (heightOf(row) - height) / 2),
      );
      left += width + GAP;
    }
    top += heightOf(row) + gap;
  }
  const width = Math.max(0, ...rows.map(widthOf));
  return { boxes, width, height: rows.length > 0 ? top - gap : 0 };
}

/** The pieces that cover the body, laid out as they are worn. */
export function bodyColumn(pieces: readonly PicturedPiece[]): Column {
  const main = mainPieces(pieces);
  const legs = main.find(piece => placesOf(piece) & PLACE.legs);
  const top =
    main.find(piece => !(placesOf(piece) & PLACE.legs)) ?? pieces.find(isLayer);
  const isWhole = legs && railOf(legs) !== 'bottom';
  return stack(
    (isWhole ? [legs] : [top, legs]).flatMap(piece =>
      piece ? [[alone(piece)]] : [],
    ),
    -TUCK,
  );
}

/** Slips a piece behind a column's first, so that part of it shows. */
function withBehind(
  column: Column,
  piece: PicturedPiece,
  by: { x: number; y: number },
): Column {
  const front = column.boxes[0]!;
  const outline = outlineOf(piece);
  const boxes = [
    {
      ...outline,
      x: front.x + by.x,
      y: front.y - Math.abs(front.height - outline.height) / 2 + by.y,
    },
    ...column.boxes,
  ];
  const left = Math.min(...boxes.map(box => box.x - box.width / 2));
  const top = Math.min(...boxes.map(box => box.y - box.height / 2));
  const width = Math.max(...boxes.map(box => box.x + box.width / 2)) - left;
  const height = Math.max(...boxes.map(box => box.y + box.height / 2)) - top;
  return { boxes: moved(boxes, -left - width / 2, -top), width, height };
}

/** Layers at the shoulder, shoes at the foot, and the rest between them. */
function sidePiles(pieces: PicturedPiece[]): Column[] {
  const [inner, outer] = inDressingOrder(pieces.filter(isLayer)).slice(-2);
  const piled = outer ? [inner, outer] : [];
  const level = (piece: PicturedPiece): number =>
    ['accessory', 'shoes'].indexOf(railOf(piece) ?? '');
  return [
    ...(outer ? [withBehind(alone(inner!), outer, SHOWING.coat)] : []),
    ...pieces
      .filter(it => !piled.includes(it))
      .sort((a, b) => level(a) - level(b))
      .map(alone),
  ];
}

function inRows(piles: Column[], width: number): Column[][] {
  const rows: Column[][] = [];
  for (const pile of piles) {
    const row = rows[rows.length - 1];
    if (row && widthOf([...row, pile]) <= width) row.push(pile);
    else rows.push([pile]);
  }
  return rows;
}

/** Spreads a short side column along the body: up from the floor, or down from the shoulder. */
function sideBySide(body: Column, rows: Column[][], hasShoes: boolean): Column {
  const slack = body.height - sum(rows.map(heightOf));
  const side = stack(rows, Math.max(GAP, slack / (rows.length - 0.6)));
  const gap = body.width > 0 && side.width > 0 ? GAP : 0;
  const width = body.width + gap + side.width;
  const height = Math.max(body.height, side.height);
  const boxes = [
    ...moved(
      side.boxes,
      (width - side.width) / 2,
      hasShoes ? height - side.height : 0,
    ),
    ...moved(body.boxes, (body.width - width) / 2, (height - body.height) / 2),
  ];
  return { boxes, width, height };
}

function viewOf({ width, height }: Column): number {
  return Math.max(LEAST_VIEW, width, height);
}

/** Lays pieces flat on a square canvas, at one scale, back to front. */
export function arrange(pieces: readonly PicturedPiece[]): Placement[] {
  const main = bodyColumn(pieces);
  const others = pieces.filter(
    piece => !main.boxes.some(box => box.itemId === piece.id),
  );
  const first = pieces.find(({ id }) => id === main.boxes[0]?.itemId);
  const under =
    first && isLayer(first)
      ? others.find(it => railOf(it) === 'base')
      : undefined;
  const body = under ? withBehind(main, under, SHOWING.top) : main;
  const piles = sidePiles(others.filter(piece => piece !== under));
  const hasShoes = others.some(piece => railOf(piece) === 'shoes');
  const whole = SIDE_WIDTHS.map(width =>
    sideBySide(body, inRows(piles, width), hasShoes),
  ).reduce((best, it) =>
    viewOf(it) * WORTH_WIDENING < viewOf(best) ? it : best,
  );
  const scale = (1 - 2 * MARGIN) / viewOf(whole);
  return whole.boxes.map(({ itemId, x, y, width, height }) => {
    const piece = others.find(it => it.id === itemId);
    const rail = piece && railOf(piece);
    return {
      itemId,
      x: 0.5 + x * scale,
      y: 0.5 + (y - whole.height / 2) * scale,
      size: Math.max(width, height) * scale,
      turn: (rail && TURNS[rail]) ?? 0,
    };
  });
}
