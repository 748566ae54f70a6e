import { json, type Request, Router } from 'express';
import { type Context, createContext, type Dependencies } from '../dependencies.ts';
import { type Account, findAccountByToken } from '../services/sessions.ts';
import { getSuccessStatus, type Route } from './defineRoute.ts';
import { createWriteLimit } from './writeLimit.ts';

const MAX_JSON_BYTES = 256 * 1024;
const FILE_HEADERS = {
  'Cache-Control': 'public, max-age=31536000, immutable',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

async function authenticateRequest(context: Context, request: Request): Promise<Account | null> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  return token === undefined ? null : findAccountByToken(context, token);
}

export function createRouter(dependencies: Dependencies, routes: Route[]): Router {
  const router = Router();
  const countWrite = createWriteLimit();

  for (const route of routes) {
    const { method, path, access, maxBodyBytes = MAX_JSON_BYTES, fileMediaType } = route.definition;
    router[method](path, json({ limit: maxBodyBytes }), async (request, response) => {
      // The arrival time is read after the body, so holding a body back gains no time on a deadline.
      const context = createContext(dependencies);
      response.set({ 'Cache-Control': 'no-store', 'X-Server-Time': context.now.toISOString() });
      const account = access === 'public' ? null : await authenticateRequest(context, request);
      if (account && method !== 'get') await countWrite(account);
      const result = await route.handle(context, account, request);
      response.status(getSuccessStatus(route.definition));
      if (fileMediaType) response.set(FILE_HEADERS).type(fileMediaType).send(result);
      else if (route.definition.response) response.json(result);
      else response.end();
    });
  }
  return router;
}
