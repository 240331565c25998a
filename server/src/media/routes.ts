import { z } from 'zod';

import { notFound } from '@almirah/core/records';
import { field, uploadResponseSchema } from '@almirah/core/schemas';
import { PICTURE_SIZES } from '@almirah/imaging';

import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { MULTIPART, readUpload } from '../http/upload';

const MAX_PICTURE_MEGABYTES = 20;
const tags = ['Media'];

export function registerMediaRoutes(api: Api, { media }: ServerContext): void {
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
      const { bytes } = await readUpload(request, MAX_PICTURE_MEGABYTES);
      const saved = await media.save(request.ownerId, bytes, request.query.key);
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
      const { key, format, bytes } = picture;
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
