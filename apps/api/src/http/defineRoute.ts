import type { Request } from 'express';
import { z } from 'zod';
import type { Context } from '../dependencies.ts';
import { RequestError } from '../errors/requestError.ts';
import type { Account } from '../services/sessions.ts';
import { type Access, type CallerByAccess, checkAccess } from './access.ts';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface RouteDefinition<
  Level extends Access = Access,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  method: Method;
  path: string;
  summary: string;
  access: Level;
  params?: Params;
  query?: Query;
  body?: Body;
  response?: Response;
  /** The status on success. Defaults to 200, or to 204 without a `response`. */
  status?: 201 | 202;
  /** Replaces the default limit on the size of the JSON body. */
  maxBodyBytes?: number;
  /** Set when the handler returns a Buffer that never changes for its URL, instead of JSON. */
  fileMediaType?: string;
}

interface RouteInput<Level extends Access, Params, Query, Body> {
  context: Context;
  caller: CallerByAccess[Level];
  params: z.output<Params>;
  query: z.output<Query>;
  body: z.output<Body>;
  ipAddress: string;
}

export interface Route {
  definition: RouteDefinition;
  handle(context: Context, account: Account | null, request: Request): Promise<unknown>;
}

export function getSuccessStatus({ status, response }: RouteDefinition): number {
  return status ?? (response ? 200 : 204);
}

/** Validates one part of a request or a socket event. A part without a schema is ignored. */
export function parseInput<Schema extends z.ZodType>(
  partName: string,
  schema: Schema | undefined,
  input: unknown,
): z.output<Schema>;
export function parseInput(partName: string, schema: z.ZodType | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues
    .slice(0, 20)
    .map(({ path, message }) => ({ path: z.core.toDotPath([partName, ...path]), message }));
  const summary = issues.map(({ path, message }) => `${path}: ${message}`).join('; ');
  throw new RequestError('invalid_request', summary, { issues });
}

/** Declares a route once: its access check, validation, handler types and OpenAPI entry derive from `definition`. */
export function defineRoute<
  Level extends Access,
  Params extends z.ZodObject = never,
  Query extends z.ZodObject = never,
  Body extends z.ZodType = never,
  Response extends z.ZodType = z.ZodVoid,
>(
  definition: RouteDefinition<Level, Params, Query, Body, Response>,
  handler: (input: RouteInput<Level, Params, Query, Body>) => Promise<z.output<NoInfer<Response>>>,
): Route {
  return {
    definition,
    handle: (context, account, request) =>
      handler({
        context,
        caller: checkAccess(definition.access, account),
        params: parseInput('params', definition.params, request.params),
        query: parseInput('query', definition.query, request.query),
        body: parseInput('body', definition.body, request.body ?? {}),
        ipAddress: request.ip ?? 'unknown',
      }),
  };
}
