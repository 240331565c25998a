import type { KindId, Traits } from '../../catalogue';
import type { Colour } from '../../schemas';

import type { Mark } from './marks';

export type Weave = 'twill' | 'cable' | 'rib';

/** How one sort of garment is drawn. Clothes use two units to the centimetre. */
export interface Design {
  /** The tight frame around the marks: left, top, width, height. */
  frame: [number, number, number, number];
  /** The colour that it has when the owner named none. */
  usual: Colour;
  /** The texture that shows when the cloth has no print. */
  weave?: Weave;
  /** Shirting and suiting are striped along their length. */
  pinstripes?: boolean;
  /** How far down a graphic sits. Without it, a graphic is printed all over. */
  chest?: number;
  /** Back to front. */
  marks: Mark[];
}

export type Shape = Pick<Traits, 'sleeves' | 'length'>;

/** A design that is made when it is first needed, to a garment's sleeves and length. */
export type Cutter = (shape: Shape) => Design;

export type Designs = Partial<Record<KindId, Design | Cutter>>;
