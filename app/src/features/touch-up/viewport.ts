import { clamp } from 'es-toolkit/math';

import {
  type CutoutBox,
  MIN_BOX_SIDE,
  type Stroke,
} from '@almirah/core/schemas';

export interface Size {
  width: number;
  height: number;
}

/** Fractions of the photo's width and height. */
export type Spot = Stroke['points'][number];

/** How closely the owner looks at the photo, and at which spot. */
interface Look {
  zoom: number;
  middle: Spot;
}

/** The part of the photo that the canvas shows, in the photo's pixels. */
export interface Viewport extends Size {
  left: number;
  top: number;
  /** Points on screen for each pixel of the photo. */
  scale: number;
  photo: Size;
}

export const WHOLE: Look = { zoom: 1, middle: [0.5, 0.5] };
export const MOST_ZOOM = 4;

export function viewportOf(
  photo: Size,
  canvas: Size,
  { zoom, middle }: Look,
  turn = 0,
): Viewport {
  const cosine = Math.abs(Math.cos((turn * Math.PI) / 180));
  const sine = Math.abs(Math.sin((turn * Math.PI) / 180));
  const scale =
    zoom *
    Math.min(
      canvas.width / (photo.width * cosine + photo.height * sine),
      canvas.height / (photo.width * sine + photo.height * cosine),
    );
  const width = canvas.width / scale;
  const height = canvas.height / scale;
  const start = (at: number, side: number, shown: number): number =>
    shown >= side
      ? (side - shown) / 2
      : clamp(at * side - shown / 2, 0, side - shown);
  return {
    left: start(middle[0], photo.width, width),
    top: start(middle[1], photo.height, height),
    width,
    height,
    scale,
    photo,
  };
}

/** The spot of the photo under a point of the canvas, or the nearest one. */
export function spotAt(
  { left, top, scale, photo }: Viewport,
  x: number,
  y: number,
): Spot {
  const fraction = (pixel: number, side: number): number =>
    Number(clamp(pixel / side, 0, 1).toFixed(4));
  return [
    fraction(left + x / scale, photo.width),
    fraction(top + y / scale, photo.height),
  ];
}

/** The look that brings a spot of the photo under a point of the canvas. */
export function lookHolding(
  spot: Spot,
  point: { x: number; y: number },
  wantedZoom: number,
  photo: Size,
  canvas: Size,
): Look {
  const zoom = clamp(wantedZoom, 1, MOST_ZOOM);
  const { scale } = viewportOf(photo, canvas, { zoom, middle: spot });
  return {
    zoom,
    middle: [
      spot[0] + (canvas.width / 2 - point.x) / scale / photo.width,
      spot[1] + (canvas.height / 2 - point.y) / scale / photo.height,
    ],
  };
}

/** Undefined for a drag too short to have been meant. */
export function boxBetween(
  [fromX, fromY]: Spot,
  [toX, toY]: Spot,
): CutoutBox | undefined {
  const width = Math.abs(toX - fromX);
  const height = Math.abs(toY - fromY);
  if (Math.min(width, height) < 2 * MIN_BOX_SIDE) return undefined;
  return { x: Math.min(fromX, toX), y: Math.min(fromY, toY), width, height };
}
