import type { Evidence } from '@almirah/core/assistant';
import type { Particulars } from '@almirah/core/belongings/estimate';
import type {
  AiSource,
  Capabilities,
  Category,
  ChatRequest,
  ChatResponse,
  CutoutOptions,
  IdentifyResponse,
  OutfitsRequest,
  OutfitsResponse,
  StickerStyle,
  TryOnOptions,
  ValueResponse,
} from '@almirah/core/schemas';
import type { Wardrobe } from '@almirah/core/wardrobe/stylist';
import type { PieceToDress, Renditions, Source } from '@almirah/imaging';

import type { ModelKind } from './settings';

/** One request by one owner. */
export interface Job {
  ownerId: string;
  /** Aborts when the phone stops waiting. */
  signal: AbortSignal;
  /** Counts a model call, and throws once the day's allowance is used. */
  spend(kind: ModelKind): Promise<void>;
}

export interface IdentifyInput {
  photo: Source | null;
  barcode: string | null;
  categories: Category[];
}

export interface ChatInput extends Omit<ChatRequest, 'today' | 'locale'> {
  evidence: Evidence;
}

export interface OutfitsInput extends OutfitsRequest {
  wardrobe: Wardrobe;
}

export interface TryOnInput {
  pieces: PieceToDress<Source>[];
  options: TryOnOptions;
  generate: boolean;
}

export interface StickerInput {
  picture: Source;
  options: CutoutOptions & { style: StickerStyle };
  generate: boolean;
}

export interface MadePicture {
  picture: Renditions;
  source: AiSource;
}

/** A provider is handed what it needs. It reads no record and writes none. */
export interface AiProvider {
  capabilities(): Capabilities;
  identify(input: IdentifyInput, job: Job): Promise<IdentifyResponse>;
  value(subject: Particulars, job: Job): Promise<ValueResponse>;
  chat(input: ChatInput, job: Job): Promise<ChatResponse>;
  outfits(input: OutfitsInput, job: Job): Promise<OutfitsResponse>;
  tryOn(input: TryOnInput, job: Job): Promise<MadePicture>;
  sticker(input: StickerInput, job: Job): Promise<MadePicture>;
}
