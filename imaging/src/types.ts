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
      'colour' | 'pattern' | 'sleeves' | 'length' | 'fabric' | 'department'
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
  /** A cut-out, a photo to cut out, or null for the drawing of its type. */
  picture: Uint8Array | null;
}

/**
 * Image work, run off the request thread behind a bounded queue. A picture
 * with transparency counts as cut out already; a photo is cut out first.
 */
export interface Imaging {
  cutOut(
    photo: Uint8Array,
    options: TouchUps,
    signal?: AbortSignal,
  ): Promise<Cutout>;
  /** False when the recogniser could not be had, and only clothes are known. */
  recognisesAnything(): boolean;
  /** Null for no belonging. It refuses while the recogniser is being fetched. */
  recognise(
    photo: Uint8Array,
    signal?: AbortSignal,
  ): Promise<Recognition | null>;
  dress(
    pieces: PieceToDress[],
    options: TryOnOptions,
    signal?: AbortSignal,
  ): Promise<Picture>;
  makeSticker(
    picture: Uint8Array,
    options: StickerOptions,
    signal?: AbortSignal,
  ): Promise<Picture>;
  close(): Promise<void>;
}
