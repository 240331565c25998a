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

/** Only the worker reads it, so a job that waits its turn holds no picture. */
export interface PictureFile {
  path: string;
  /** With the path, it tells one content from another. */
  byteCount: number;
  /** Spares a look for transparency. */
  isOpaque?: boolean;
}

export type Source = Uint8Array | PictureFile;

/** An encoded picture. */
interface Picture {
  bytes: Uint8Array;
  width: number;
  height: number;
}

/** A picture as it is stored. Its own bytes are those of the full size. */
export interface Renditions extends Picture {
  transparent: boolean;
  tile: Uint8Array;
  thumb: Uint8Array;
}

export interface Cutout extends Renditions {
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

export interface PieceToDress<Given = Uint8Array> extends Omit<
  TryOnPiece,
  'key'
> {
  /** A cut-out, a photo to cut out, or null for the drawing of its kind. */
  picture: Given | null;
}

/** With a margin, a cut-out is set in the middle of a plain square. */
export type JpegWanted = { picture: Source } & (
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
  render(picture: Source, caller?: Caller): Promise<Renditions>;
  toJpeg(wanted: JpegWanted, caller?: Caller): Promise<Buffer>;
  cutOut(photo: Source, options: TouchUps, caller?: Caller): Promise<Cutout>;
  /** False when the recogniser could not be had, and only clothes are known. */
  recognisesAnything(): boolean;
  /** Null for no belonging. It refuses while the recogniser is being fetched. */
  recognise(photo: Source, caller?: Caller): Promise<Recognition | null>;
  dress(
    pieces: PieceToDress<Source>[],
    options: TryOnOptions,
    caller?: Caller,
  ): Promise<Renditions>;
  makeSticker(
    picture: Source,
    options: StickerOptions,
    caller?: Caller,
  ): Promise<Renditions>;
  close(): Promise<void>;
}
