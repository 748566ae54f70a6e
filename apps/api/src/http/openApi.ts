import type { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiComponentsObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import { errorResponseSchema } from '../schemas/common.ts';
import { getSuccessStatus, type Route, type RouteDefinition } from './defineRoute.ts';

function describeJson(schema: z.ZodType) {
  return { content: { 'application/json': { schema } } };
}

function describeSuccessBody({ response, fileMediaType }: RouteDefinition) {
  if (!fileMediaType) return response && describeJson(response);
  return { content: { [fileMediaType]: { schema: { type: 'string', format: 'binary' } as const } } };
}

function describeOperation(definition: RouteDefinition): ZodOpenApiOperationObject {
  const { summary, access, params, query, body } = definition;
  return {
    summary,
    'x-access': access,
    security: access === 'public' ? [] : [{ session: [] }],
    // zod-openapi throws on a key whose value is undefined.
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    ...(body && { requestBody: { required: true, ...describeJson(body) } }),
    responses: {
      [getSuccessStatus(definition)]: { description: 'Success', ...describeSuccessBody(definition) },
      default: { description: 'Error', ...describeJson(errorResponseSchema) },
    },
  };
}

/** Builds the contract. `components` are those that no route refers to, such as socket payloads. */
export function createOpenApiDocument(routes: Route[], components: ZodOpenApiComponentsObject): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const { definition } of routes) {
    const path = definition.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [definition.method]: describeOperation(definition) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Dossard API', version: '1.0.0' },
    paths,
    components: { ...components, securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
  });
}
