import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { json, type NextFunction, type Request, type Response, Router } from 'express';
import { z } from 'zod';
import { createContext, type Dependencies } from '../src/dependencies.ts';
import { RequestError } from '../src/errors/requestError.ts';
import { parseInput } from '../src/http/defineRoute.ts';
import { handleError } from '../src/http/errorHandler.ts';
import { emailSchema, localeSchema } from '../src/schemas/accounts.ts';
import { idParamsSchema } from '../src/schemas/common.ts';
import { enqueueDueReminders } from '../src/services/notifications/reminders.ts';
import { listRaces } from '../src/services/races.ts';
import { signInVerifiedEmail } from '../src/services/signIn.ts';
import { scoreNextStage } from './nextStage.ts';
import type { StandIns } from './standIns.ts';
import { listTestLogins } from './testLogins.ts';

/** The browser preview's origins. Any other is refused, since /dev exposes sign-in codes. */
export const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
const MAX_LISTED_MESSAGE_COUNT = 50;

const templates = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)) });
const sessionInputSchema = z.object({ email: emailSchema, locale: localeSchema.default('en') });

interface DevOptions {
  hasDemo: boolean;
  resetDemo: () => Promise<void>;
}

/** CORS hides a response from another site, but does not stop that site from posting a form. */
function rejectForeignOrigin(request: Request, _response: Response, next: NextFunction): void {
  const { origin, host } = request.headers;
  if (origin !== undefined && origin !== `http://${host}` && !PREVIEW_ORIGIN_PATTERN.test(origin)) {
    throw new RequestError('forbidden', `The origin ${origin} may not call /dev`);
  }
  next();
}

export function createDevRouter(
  dependencies: Dependencies & StandIns,
  { hasDemo, resetDemo }: DevOptions,
): Router {
  const { db, clock, logger, mailer, pushGateway } = dependencies;
  const logins = listTestLogins(hasDemo);
  const router = Router();
  router.use(rejectForeignOrigin);

  router.get('/', async (_request, response) => {
    const page = templates.render('devPage', {
      logins,
      races: await listRaces(db, clock.getTime()),
      emails: mailer.emails.slice(0, MAX_LISTED_MESSAGE_COUNT),
      pushes: pushGateway.pushes.slice(0, MAX_LISTED_MESSAGE_COUNT),
    });
    response.send(page);
  });
  router.get('/emails', ({ query: { to } }, response) => {
    const emails = mailer.emails.filter(
      (email) => typeof to !== 'string' || email.to === to.trim().toLowerCase(),
    );
    response.json(emails.map((email) => ({ to: email.to, subject: email.subject, text: email.text })));
  });
  router.get('/pushes', ({ query: { userId } }, response) => {
    response.json(pushGateway.pushes.filter((push) => userId === undefined || push.userId === userId));
  });
  router.get('/logins', (_request, response) => {
    response.json(logins);
  });
  router.post('/sessions', json(), async (request, response) => {
    const { email, locale } = parseInput('body', sessionInputSchema, request.body);
    response.json(await signInVerifiedEmail(createContext(dependencies), email, locale));
  });
  router.post('/races/:id/score-next-stage', async (request, response) => {
    await scoreNextStage(
      createContext(dependencies),
      parseInput('params', idParamsSchema, request.params).id,
    );
    response.redirect(303, '/dev');
  });
  router.post('/reminders', async (_request, response) => {
    await enqueueDueReminders(createContext(dependencies));
    response.sendStatus(204);
  });
  router.post('/reset', async (_request, response) => {
    await resetDemo();
    response.redirect(303, '/dev');
  });
  router.use(handleError(logger));
  return router;
}
