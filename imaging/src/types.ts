import type {
  Colour,
  CutoutOptions,
  CutoutRequest,
  GarmentType,
  Pattern,
  Season,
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

/** What a photo shows of a garment. A field is null when unsure. */
export interface Recognition {
  name: string | null;
  type: GarmentType | null;
  colour: Colour | null;
  pattern: Pattern | null;
  season: Season | null;
  choices: { types: GarmentType[]; colours: Colour[] };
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
  /** Null when the photo shows no garment. */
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
