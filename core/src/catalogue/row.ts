import type {
  CategoryKind,
  Fabric,
  Fit,
  GarmentType,
  Length,
  Season,
  Sleeves,
} from '../schemas';

import type { CareId } from './care';
import type { DressCodeId } from './dressCodes';

/** Kinds whose second-hand prices fall, or rise, in the same way. */
export type ResaleBehaviour =
  | 'phone'
  | 'computer'
  | 'electronics'
  | 'camera-and-hi-fi'
  | 'appliance'
  | 'furniture'
  | 'houseware'
  | 'tool'
  | 'bicycle'
  | 'sports-gear'
  | 'vehicle'
  | 'instrument'
  | 'clothing'
  | 'designer-bag'
  | 'jewellery'
  | 'fine-watch'
  | 'precious-metal'
  | 'book'
  | 'toy'
  | 'building-set'
  | 'collectible'
  /** Next to nobody buys it used: a mattress, a helmet, a toothbrush. */
  | 'personal';

/** Who published a life. docs/catalogue.md names each in full. */
type LifeSource = 'ATO' | 'BEA' | 'DLI' | 'NAHB' | 'NJC' | 'US military';

/** What holds for a kind of any sort. */
export interface Facts {
  category: CategoryKind;
  /** Years of useful life. Zero means that it keeps its value. */
  life: number;
  /** The per cent of its price that it keeps for as long as it works. */
  floor: number;
  /** False for what is always in use or only looked at: a fridge, a painting. */
  logsUse: boolean;
  /** The price of a new one in US dollars of January 2027. */
  usd: readonly [budget: number, middle: number, premium: number];
  resale: ResaleBehaviour;
  care: CareId;
}

/** How a kind of garment is usually cut and worn. */
export interface Cut {
  /** What it is drawn and tried on as. */
  type: GarmentType;
  /** Null for shoes, accessories and underwear. */
  layer: 'base' | 'middle' | 'outer' | null;
  /** Insulation. A look's is the sum of its pieces'. */
  clo: number;
  code: DressCodeId;
  /** Only a `shirt` collar takes a tie. A polo's is `soft`. */
  collar: 'none' | 'shirt' | 'soft' | 'lapel' | 'high' | 'hood';
  rain: 'proof' | 'fine' | 'poor';
  sleeves: Sleeves | null;
  length: Length | null;
  fit: Fit;
  /** Set only where the kind implies it, as jeans do denim. */
  fabric: Fabric | null;
  season: Season;
  /** It comes with its own trousers or skirt, as a suit does. */
  twoPiece: boolean;
}

/** Each is a list of terms, with commas between them. Plurals are implied. */
export interface Terms {
  /** Other names for the very same thing: "couch" for a sofa. */
  words?: string;
  /** Things that count as this kind, though they differ: a whisk, a ladle. */
  includes?: string;
  /** Makes and product lines. They decide when a name has no noun. */
  lines?: string;
  /** Words that only sometimes mean this kind: "flat", "keyboard", "mac". */
  hints?: string;
  /** Words that decide whatever follows: a LEGO piano is no piano. */
  prefixes?: string;
}

/** A kind as it is written. Whatever it leaves out is its broader kind's. */
export interface Row<Id = string> extends Terms, Partial<Facts>, Partial<Cut> {
  /** The broader kind. */
  is?: Id;
  /** Its name within a sentence, where that is not its id with spaces. */
  noun?: string;
  /** Where the rules of English do not give it. */
  plural?: string;
  /** Too broad to be what a photo shows, as "furniture" is. */
  group?: true;
  /** Who published this row's `life`. Without one, it is model-labelled. */
  source?: LifeSource;
}

export type Rows = Record<string, Row>;
