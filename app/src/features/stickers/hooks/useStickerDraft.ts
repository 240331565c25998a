import { useState } from 'react';

import { touchUpOf } from '@almirah/core/belongings/labelling';
import {
  cutoutSourceOf,
  type Item,
  type PictureResponse,
  type StickerRequest,
  type StickerStyle,
} from '@almirah/core/schemas';

import {
  type MadePicture,
  useMadePicture,
} from '../../../shared/made-pictures';

export interface StickerDraft {
  /** Whether the item has any picture to make a sticker from. */
  possible: boolean;
  photoKey: string | undefined;
  style: StickerStyle;
  /** All three are made at once, so that the style tiles show the real thing. */
  previews: Record<StickerStyle, MadePicture>;
  generated: MadePicture;
  /** What Save and Share would use. */
  sticker: PictureResponse | undefined;
  choosePhoto(photoKey: string): void;
  chooseStyle(style: StickerStyle): void;
  /** Switches between the image model's sticker and the built-in one. */
  preferModel(prefer: boolean): void;
}

export function useStickerDraft(item: Item): StickerDraft {
  const [chosenKey, choosePhoto] = useState<string>();
  const [style, chooseStyle] = useState<StickerStyle>('cartoon');
  const [modelPreferred, setModelPreferred] = useState(false);
  const [cover] = item.photoKeys;
  const photoKey = item.photoKeys.find(key => key === chosenKey) ?? cover;
  // A garment's cut-out is one of its photos, with any touch-ups already made.
  const cutoutKey =
    cutoutSourceOf(item) === (photoKey ?? null) && item.clothing?.cutoutKey;
  const subject = cutoutKey
    ? { key: cutoutKey }
    : photoKey && { ...touchUpOf(item, photoKey).edits, key: photoKey };
  const inStyle = (
    wanted: StickerStyle,
    generate?: true,
  ): StickerRequest | null =>
    subject ? { ...subject, style: wanted, generate } : null;

  const previews = {
    cartoon: useMadePicture(inStyle('cartoon')),
    outline: useMadePicture(inStyle('outline')),
    watercolour: useMadePicture(inStyle('watercolour')),
  };
  const generated = useMadePicture(inStyle(style, true));

  return {
    possible: Boolean(subject),
    photoKey,
    style,
    previews,
    generated,
    sticker: (modelPreferred && generated.current) || previews[style].current,
    choosePhoto,
    chooseStyle,
    preferModel(prefer) {
      setModelPreferred(prefer);
      if (prefer && !generated.current) generated.ask();
    },
  };
}
