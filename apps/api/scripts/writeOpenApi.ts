import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openApi.ts';
import { routes } from '../src/routes/index.ts';
import { acknowledgementSchema, socketSchemas } from '../src/schemas/chat.ts';
import { ruleConstantsSchema } from '../src/schemas/common.ts';

const document = createOpenApiDocument(routes, {
  schemas: { RuleConstants: ruleConstantsSchema, ...socketSchemas },
  // Under `schemas`, each component that it nests would be written twice: as input and as output.
  responses: {
    SocketAcknowledgement: {
      description: 'The argument of a client event’s acknowledgement callback',
      content: { 'application/json': { schema: acknowledgementSchema } },
    },
  },
});
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
