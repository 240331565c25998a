import { z } from 'zod';

import { notFound } from '@almirah/core/records';
import { field, uploadResponseSchema } from '@almirah/core/schemas';
import { PICTURE_SIZES } from '@almirah/imaging';

import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { MULTIPART, readUpload } from '../http/upload';

import { contentOf } from './folder';

const MAX_PICTURE_MEGABYTES = 20;
const tags = ['Media'];

export function registerMediaRoutes(
  api: Api,
  { media, folder }: ServerContext,
): void {
  api.post(
    '/media',
    {
      schema: {
        tags,
        summary: 'Upload a picture or a PDF',
        ...MULTIPART,
        querystring: z.object({ key: field.mediaKey.optional() }),
        response: { 201: uploadResponseSchema },
      },
    },
    async (request, reply) => {
      const { ownerId, query } = request;
      const saved = await folder.withArrival(ownerId, async keep => {
        const { file } = await readUpload(request, MAX_PICTURE_MEGABYTES, keep);
        return media.save(ownerId, file, query.key);
      });
      return reply.code(201).send(saved);
    },
  );

  api.get(
    '/media/:key',
    {
      schema: {
        tags,
        summary: 'Get a picture or a PDF',
        params: z.object({ key: field.mediaKey }),
        querystring: z.object({ size: z.enum(PICTURE_SIZES).optional() }),
        response: {
          200: {
            content: {
              'image/*': { schema: z.unknown() },
              'application/pdf': { schema: z.unknown() },
            },
          },
        },
      },
    },
    async ({ ownerId, params, query }, reply) => {
      const picture = await media.find(ownerId, params.key, query.size);
      if (!picture) throw notFound('media');
      const { key, format, file } = picture;
      const bytes = await contentOf(file);
      reply.header('content-length', file.byteCount);
      if (format !== 'pdf') return reply.type(`image/${format}`).send(bytes);
      // A PDF can hold scripts, so no browser may show it as a page of this server.
      return reply
        .type('application/pdf')
        .header('content-disposition', `attachment; filename="${key}.pdf"`)
        .header('content-security-policy', 'sandbox')
        .send(bytes);
    },
  );
}
