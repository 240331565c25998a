import type { FastifyReply } from 'fastify';
import type { z } from 'zod';

import {
  capabilitiesSchema,
  chatRequestSchema,
  chatResponseSchema,
  cutoutRequestSchema,
  cutoutResponseSchema,
  identifyRequestSchema,
  identifyResponseSchema,
  outfitsRequestSchema,
  outfitsResponseSchema,
  pictureResponseSchema,
  stickerRequestSchema,
  tryOnRequestSchema,
  valueRequestSchema,
  valueResponseSchema,
} from '@almirah/core/schemas';
import type { Imaging } from '@almirah/imaging';

import type { ServerContext } from '../context';
import type { Api } from '../http/api';

import { readEvidence } from './evidence';
import { readParticulars, readWardrobe } from './inputs';
import { startJob } from './job';
import type { AiProvider, Job, MadePicture } from './provider';
import { type Allowances, DEFAULT_ALLOWANCES } from './settings';
import { readToTryOn } from './tryOnPictures';

export interface AiParts {
  provider: AiProvider;
  /** Reads uploads and makes the cut-outs, which no provider replaces. */
  imaging: Imaging;
  allowances?: Allowances;
}

interface Described<Body, Answer> {
  schema: {
    tags: string[];
    summary: string;
    body: Body;
    response: { 200: Answer };
  };
}

const tags = ['AI'];

function described<Body extends z.ZodType, Answer extends z.ZodType>(
  summary: string,
  body: Body,
  answer: Answer,
): Described<Body, Answer> {
  return { schema: { tags, summary, body, response: { 200: answer } } };
}

export function registerAiRoutes(
  api: Api,
  context: ServerContext,
  { provider, imaging, allowances = DEFAULT_ALLOWANCES }: AiParts,
): void {
  const { records, media } = context;
  const job = (reply: FastifyReply): Job =>
    startJob(reply, context.allowances, allowances);

  async function keep(
    ownerId: string,
    { picture, source }: MadePicture,
  ): Promise<z.infer<typeof pictureResponseSchema>> {
    return { key: (await media.save(ownerId, picture)).key, source };
  }

  api.get(
    '/ai/capabilities',
    {
      schema: {
        tags,
        summary: 'Which models this server has',
        response: { 200: capabilitiesSchema },
      },
    },
    async () => provider.capabilities(),
  );

  api.post(
    '/ai/identify',
    described('Draft an item', identifyRequestSchema, identifyResponseSchema),
    async ({ ownerId, body: { key, barcode = null } }, reply) => {
      const photo = key ? await media.picture(ownerId, key) : null;
      const categories = await records.all(ownerId, 'categories');
      return provider.identify({ photo, barcode, categories }, job(reply));
    },
  );

  api.post(
    '/ai/cutout',
    described('Cut a thing out', cutoutRequestSchema, cutoutResponseSchema),
    async ({ ownerId, body: { key, ...options } }, reply) => {
      const photo = await media.picture(ownerId, key);
      const cutout = await imaging.cutOut(photo, options, job(reply));
      const saved = await media.save(ownerId, cutout);
      return { ...saved, turn: cutout.turn };
    },
  );

  api.post(
    '/ai/value',
    described('Estimate a value', valueRequestSchema, valueResponseSchema),
    async ({ ownerId, body }, reply) =>
      provider.value(await readParticulars(records, ownerId, body), job(reply)),
  );

  api.post(
    '/ai/chat',
    described('Answer a question', chatRequestSchema, chatResponseSchema),
    async ({ ownerId, body: { today, locale, ...asked } }, reply) => {
      const evidence = await readEvidence(context, ownerId, today, locale);
      return provider.chat({ ...asked, evidence }, job(reply));
    },
  );

  api.post(
    '/ai/outfits',
    described('Suggest outfits', outfitsRequestSchema, outfitsResponseSchema),
    async ({ ownerId, body }, reply) => {
      for (const id of body.keep ?? []) await records.one(ownerId, 'items', id);
      const wardrobe = await readWardrobe(records, ownerId);
      return provider.outfits({ ...body, wardrobe }, job(reply));
    },
  );

  api.post(
    '/ai/tryon',
    described('Dress a figure', tryOnRequestSchema, pictureResponseSchema),
    async ({ ownerId, body }, reply) => {
      const { pieces: chosen, generate = false, ...options } = body;
      const pieces = await Promise.all(
        chosen.map(async ({ key, ...piece }) => ({
          ...piece,
          picture: key
            ? await readToTryOn(media, ownerId, key, piece.type)
            : null,
        })),
      );
      const input = { pieces, options, generate };
      const made = await provider.tryOn(input, job(reply));
      return keep(ownerId, made);
    },
  );

  api.post(
    '/ai/sticker',
    described('Make a sticker', stickerRequestSchema, pictureResponseSchema),
    async ({ ownerId, body: { key, generate = false, ...options } }, reply) => {
      const picture = await media.picture(ownerId, key);
      const input = { picture, options, generate };
      const made = await provider.sticker(input, job(reply));
      return keep(ownerId, made);
    },
  );
}
