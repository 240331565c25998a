import type { Kind } from '@almirah/core/catalogue';
import type {
  Clothing,
  Colour,
  CutoutOptions,
  CutoutRequest,
  StickerStyle,
  TryOnOptions,
  TryOnPiece,
} from '@almirah/core/schemas';

import type { Renditions } from './renditions';

/** An encoded picture. */
export interface Picture {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export interface Cutout extends Picture {
  /** Degrees clockwise that the photo was turned by. */
  turn: number;
}

export interface Recognition {
  /** Null when unsure. */
  kind: Kind | null;
  /** The likeliest, best first. */
  kinds: Kind[];
  /** What the photo shows of a garment. A label is null when unsure. */
  labels: Partial<
    Pick<
      Clothing,
      | 'colour'
      | 'pattern'
      | 'sleeves'
      | 'length'
      | 'fabric'
      | 'warmth'
      | 'formality'
      | 'department'
    >
  >;
  /** A garment's likeliest, best first. */
  colours: Colour[];
}

export type TouchUps = Omit<CutoutRequest, 'key'>;

export interface StickerOptions extends CutoutOptions {
  /** Null keeps the picture's own look, and only adds the border. */
  style: StickerStyle | null;
}

export interface PieceToDress extends Omit<TryOnPiece, 'key'> {
  /** A cut-out, a photo to cut out, or null for the drawing of its kind. */
  picture: Uint8Array | null;
}

/** With a margin, a cut-out is set in the middle of a plain square. */
export type JpegWanted = { picture: Uint8Array } & (
  { side?: number } | { side: number; margin: number; background: string }
);

export interface Caller {
  /** Whose turn the work takes. */
  ownerId?: string;
  signal?: AbortSignal;
}

/**
 * Image work, run off the request thread behind a bounded queue. A picture
 * with transparency counts as cut out already; a photo is cut out first.
 */
export interface Imaging {
  /** Every size of an uploaded picture, or a refusal that says what is wrong. */
  render(bytes: Uint8Array, caller?: Caller): Promise<Renditions>;
  toJpeg(wanted: JpegWanted, caller?: Caller): Promise<Buffer>;
  cutOut(
    photo: Uint8Array,
    options: TouchUps,
    caller?: Caller,
  ): Promise<Cutout>;
  /** False when the recogniser could not be had, and only clothes are known. */
  recognisesAnything(): boolean;
  /** Null for no belonging. It refuses while the recogniser is being fetched. */
  recognise(photo: Uint8Array, caller?: Caller): Promise<Recognition | null>;
  dress(
    pieces: PieceToDress[],
    options: TryOnOptions,
    caller?: Caller,
  ): Promise<Picture>;
  makeSticker(
    picture: Uint8Array,
    options: StickerOptions,
    caller?: Caller,
  ): Promise<Picture>;
  close(): Promise<void>;
}
