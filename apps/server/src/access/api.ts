import { errorBodySchema } from '@scuba-social/core/errors';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Access } from './rules.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. The server does not start with a route that leaves this out. */
    access?: Access<unknown>;
  }
  interface FastifyRequest {
    /** What the route's access rule returned. */
    admitted: unknown;
  }
}

/** An answer that the database has already written as JSON. It is sent unchecked, so a test must hold it to its schema. */
export class JsonText {
  readonly json: string;

  constructor(json: string) {
    this.json = json;
  }
}

type Schema = z.ZodType | undefined;
type Parsed<S extends Schema> = S extends z.ZodType ? z.output<S> : undefined;
// biome-ignore lint/suspicious/noConfusingVoidType: lets a handler end with a call that returns Promise<void>
type Returned<S extends Schema> = S extends z.ZodType ? z.output<S> | JsonText : void;

export interface RouteSpec<V, Params, Query, Body, Response> {
  summary?: string;
  access: Access<V>;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Fields that it does not name are stripped. With none, the route answers 204. */
  response?: Response;
  /** Of a success with a response. 200 by default. */
  status?: number;
  /** In bytes. 1 MB by default. */
  bodyLimit?: number;
  /** The body's media type where it is not JSON. The feature adds the parser. */
  consumes?: string;
}

export interface Call<V, Params, Query, Body> {
  viewer: V;
  params: Params;
  query: Query;
  body: Body;
  request: FastifyRequest;
  reply: FastifyReply;
}

export type AddRoute = <
  V,
  Params extends Schema = undefined,
  Query extends Schema = undefined,
  Body extends Schema = undefined,
  Response extends Schema = undefined,
>(
  path: string,
  spec: RouteSpec<V, Params, Query, Body, Response>,
  handler: (call: Call<V, Parsed<Params>, Parsed<Query>, Parsed<Body>>) => Promise<NoInfer<Returned<Response>>>,
) => void;

/** Adds JSON routes under `/api`. */
export interface Api extends Record<'get' | 'post' | 'put' | 'patch' | 'delete', AddRoute> {
  /**
   * For what is not JSON: files, webhooks, a library's own handler. Give the whole path, and `config: { access }`.
   * Hooks and body parsers added here apply to this feature alone.
   */
  fastify: FastifyInstance;
}

/** The typed viewer of a route added through `Api.fastify`. */
export function viewerOf<V>(request: FastifyRequest, access: Access<V>): V {
  if (request.routeOptions.config.access !== access) throw new Error(`This route does not declare ${access.name}.`);
  return request.admitted as V;
}

export const errorResponses = { default: errorBodySchema.meta({ id: 'Error' }) };
const noContent = z.undefined().describe('Done');

export function createApi(fastify: FastifyInstance): Api {
  const adder =
    (method: string): AddRoute =>
    (path, { summary, access, params, query, body, response, status = 200, bodyLimit, consumes }, handler) => {
      const successStatus = response ? status : 204;
      fastify.route({
        method,
        url: `/api${path}`,
        config: { access },
        bodyLimit,
        schema: {
          summary,
          ...(params && { params }),
          ...(query && { querystring: query }),
          ...(body && { body }),
          ...(consumes && { consumes: [consumes] }),
          response: { [successStatus]: response ?? noContent, ...errorResponses },
        },
        async handler(request, reply) {
          reply.code(successStatus);
          const { params, query, body } = request;
          // Fastify has parsed each part with the schema that gives it its type.
          const call = { viewer: request.admitted, params, query, body, request, reply };
          const result = await handler(call as Parameters<typeof handler>[0]);
          if (result instanceof JsonText) return reply.type('application/json').send(result.json);
          return reply.send(response ? result : undefined);
        },
      });
    };
  return {
    get: adder('GET'),
    post: adder('POST'),
    put: adder('PUT'),
    patch: adder('PATCH'),
    delete: adder('DELETE'),
    fastify,
  };
}
