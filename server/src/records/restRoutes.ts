import { z } from 'zod';

import { DEFINITIONS, diff, fieldsSchema } from '@almirah/core/records';
import {
  ENTITIES,
  type Entity,
  field,
  type Fields,
  ROW_SCHEMAS,
} from '@almirah/core/schemas';

import type { ServerContext } from '../context';
import type { Api } from '../http/api';

import { changeDirectly } from './directEdit';
import { registerKindsRoute } from './kindsRoute';
import { registerSplitRoute } from './splitRoute';

const params = z.object({ id: field.id });
const updatedAt = field.instant.optional();
const ofItem = { itemId: field.id.optional() };

const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(1000).default(100),
  after: field.id.optional(),
});
const writeQuery = z.object({
  today: field.day.optional().describe("The owner's day, if not the server's"),
});
const moveQuery = z.object({
  moveTo: field.id.optional().describe('Where its items go, if not to "Other"'),
});

function registerEntity(
  api: Api,
  context: ServerContext,
  entity: Entity,
): void {
  const { route, noun } = DEFINITIONS[entity];
  const row: z.ZodType = ROW_SCHEMAS[entity];
  const hasItem = 'itemId' in ROW_SCHEMAS[entity].shape;
  const tags = [route.slice(1)];

  api.get(
    route,
    {
      schema: {
        tags,
        summary: `List every ${noun}, in pages`,
        querystring: hasItem ? pageQuery.extend(ofItem) : pageQuery,
        response: {
          200: z.object({ data: z.array(row), next: field.id.nullable() }),
        },
      },
    },
    ({ ownerId, query }) => context.records.page(ownerId, entity, query),
  );

  api.get(
    `${route}/:id`,
    {
      schema: {
        tags,
        summary: `Get one ${noun}`,
        params,
        response: { 200: row },
      },
    },
    request => context.records.one(request.ownerId, entity, request.params.id),
  );

  api.post(
    route,
    {
      schema: {
        tags,
        summary: `Create one ${noun}`,
        querystring: writeQuery,
        body: z.looseObject({
          ...fieldsSchema(entity, 'create').shape,
          id: field.id.optional(),
          updatedAt,
        }),
        response: { 201: row },
      },
    },
    async ({ ownerId, query, body }, reply) => {
      const change = { op: 'create', entity, id: body.id, fields: body };
      const when = { ...query, updatedAt: body.updatedAt };
      const created = await changeDirectly(context, ownerId, change, when);
      return reply.code(201).send(created);
    },
  );

  api.patch(
    `${route}/:id`,
    {
      schema: {
        tags,
        summary: `Change some fields of one ${noun}`,
        params,
        querystring: writeQuery,
        body: z.looseObject({
          ...fieldsSchema(entity, 'update').shape,
          updatedAt,
        }),
        response: { 200: row },
      },
    },
    async ({ ownerId, params: { id }, query, body }) => {
      // In a fetched row that is still current, `updatedAt` is not this edit's
      // time, and the fields that were left alone are no part of it.
      const held =
        'ownerId' in body && (await context.records.one(ownerId, entity, id));
      if (held && held.updatedAt === body.updatedAt) {
        const edited = diff(entity, held, body as Fields<Entity>);
        return edited ? changeDirectly(context, ownerId, edited, query) : held;
      }
      const change = { op: 'update', entity, id, fields: body };
      const when = { ...query, updatedAt: body.updatedAt };
      return changeDirectly(context, ownerId, change, when);
    },
  );

  api.delete(
    `${route}/:id`,
    {
      schema: {
        tags,
        summary: `Delete one ${noun}, and what depends on it`,
        params,
        querystring: entity === 'categories' ? moveQuery : z.object({}),
        response: { 204: z.null() },
      },
    },
    async ({ ownerId, params: { id }, query }, reply) => {
      const change = { ...query, op: 'delete', entity, id };
      await changeDirectly(context, ownerId, change);
      return reply.code(204).send(null);
    },
  );
}

export function registerRestRoutes(api: Api, context: ServerContext): void {
  for (const entity of ENTITIES) registerEntity(api, context, entity);
  registerSplitRoute(api, context);
  registerKindsRoute(api);
}
