import { z } from 'zod';

import type { Imaging, Renditions } from '@almirah/imaging';

import type { Job } from '../provider';
import type { ModelSettings } from '../settings';

import { ModelFailure } from './failure';
import { callModel, parseAnswer } from './transport';

interface ImageEdit {
  prompt: string;
  jpeg: Buffer;
  size: '1024x1024' | '1024x1536';
}

const imageSchema = z.object({
  b64_json: z.string().nullish(),
  url: z.string().nullish(),
});
const imagesSchema = z.object({ data: z.tuple([imageSchema], z.unknown()) });

/** Some servers answer with an address. Only their own origin is followed. */
function download(
  settings: ModelSettings,
  address: string,
  signal: AbortSignal,
): Promise<Buffer> {
  const { origin } = new URL(settings.baseUrl);
  const url = address ? URL.parse(address, origin) : null;
  if (url?.origin !== origin) {
    throw new ModelFailure('unreadable', `It names no picture at ${origin}`);
  }
  return callModel(settings, { url: url.href }, signal);
}

/** Has the image model redraw a picture. The result is proven by decoding. */
export async function editImage(
  settings: ModelSettings,
  imaging: Imaging,
  { prompt, jpeg, size }: ImageEdit,
  job: Job,
): Promise<Renditions> {
  await job.spend('image');
  const body = new FormData();
  body.set('model', settings.model);
  body.set('prompt', prompt);
  body.set('size', size);
  body.set(
    'image[]',
    new Blob([Buffer.from(jpeg)], { type: 'image/jpeg' }),
    'picture.jpg',
  );
  const url = `${settings.baseUrl}/images/edits`;
  const reply = await callModel(
    settings,
    { url, body, isCostly: true },
    job.signal,
  );

  const [image] = parseAnswer(reply.toString(), imagesSchema).data;
  const bytes = image.b64_json
    ? Buffer.from(image.b64_json, 'base64')
    : await download(settings, image.url ?? '', job.signal);
  return imaging.render(bytes, job).catch((error: Error) => {
    throw new ModelFailure('unreadable', error.message);
  });
}
