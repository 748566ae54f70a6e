import { readFileSync } from 'node:fs';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

export const operations = Object.entries(document.paths).flatMap(([path, operationByMethod]) =>
  Object.entries(operationByMethod).map(([method, operation]) => ({
    method,
    path,
    access: operation['x-access'],
    parameters: operation.parameters ?? [],
    bodySchema: operation.requestBody?.content['application/json'].schema,
  })),
);

export function resolveSchema(schema) {
  return schema.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}
