import { listWords } from '@almirah/core/basics/text';
import { typeNoun } from '@almirah/core/catalogue';
import type { StickerStyle } from '@almirah/core/schemas';
import type { Imaging } from '@almirah/imaging';

import type { Job, MadePicture, StickerInput, TryOnInput } from '../provider';
import type { ModelSettings } from '../settings';

import { editImage } from './imageEdit';

const STYLE_PROMPTS: Record<StickerStyle, string> = {
  cartoon: 'a cartoon, with flat bright colour and bold ink lines',
  outline: 'clean black line art, filled with white, with no shading',
  watercolour: 'a watercolour, with loose washes and darker dried edges',
};

/** Both white line art and dark things stand out from this grey for the cut-out. */
const BACKDROP = { side: 1024, margin: 96, background: '#a8a8a8' };

/** Our dressed figure is the reference, so the model sees the real clothes. */
export async function generateTryOn(
  settings: ModelSettings,
  imaging: Imaging,
  { pieces, options }: TryOnInput,
  job: Job,
): Promise<MadePicture> {
  const figure = await imaging.dress(pieces, options, job);
  const jpeg = await imaging.toJpeg({ picture: figure.bytes }, job);
  const outfit = listWords(pieces.map(({ type }) => typeNoun(type)));
  const prompt = `Turn this illustrated figure into a full-length studio photograph of an adult of the same size, shape, skin tone and hair or headscarf, standing in soft daylight against a plain backdrop. They wear exactly these clothes: the ${outfit}. Keep each piece's colour, pattern, print, length and cut. Add no other clothes and no text.`;
  const size = '1024x1536';
  const picture = await editImage(
    settings,
    imaging,
    { prompt, jpeg, size },
    job,
  );
  return { picture, source: 'model' };
}

/** Few models draw on transparency, so the cut and the border are ours. */
export async function generateSticker(
  settings: ModelSettings,
  imaging: Imaging,
  { picture, options: { style, ...touchUps } }: StickerInput,
  job: Job,
): Promise<MadePicture> {
  const cutout = await imaging.cutOut(picture, touchUps, job);
  const jpeg = await imaging.toJpeg(
    { picture: cutout.bytes, ...BACKDROP },
    job,
  );
  const prompt = `Redraw this object as ${STYLE_PROMPTS[style]}. Keep its shape and the details that make it recognisable. Keep the plain grey background, and add no shadow, border or text.`;
  const size = '1024x1024';
  const drawing = await editImage(
    settings,
    imaging,
    { prompt, jpeg, size },
    job,
  );

  const dieCut = { style: null, turn: 0 };
  const sticker = await imaging.makeSticker(drawing.bytes, dieCut, job);
  return { picture: sticker, source: 'model' };
}
