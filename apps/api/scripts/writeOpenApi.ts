import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openApi.ts';
import { routes } from '../src/routes/index.ts';
import { socketSchemas } from '../src/schemas/chat.ts';
import { ruleConstantsSchema } from '../src/schemas/common.ts';

const document = createOpenApiDocument(routes, { RuleConstants: ruleConstantsSchema, ...socketSchemas });
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
