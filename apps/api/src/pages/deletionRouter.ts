import { type Response, Router, urlencoded } from 'express';
import { z } from 'zod';
import { createContext, type Dependencies } from '../dependencies.ts';
import { ERROR_STATUSES } from '../errors/requestError.ts';
import { parseInput } from '../http/defineRoute.ts';
import { convertToRequestError } from '../http/errorHandler.ts';
import { emailSchema } from '../schemas/accounts.ts';
import { deleteAccountWithCode } from '../services/accountDeletion.ts';
import { sendSignInCode } from '../services/signInCodes.ts';
import { getPageLocale, sendPage } from './render.ts';

const parseForm = urlencoded({ limit: '4kb' });
const EMPTY_FORM = { email: '', code: '', shouldEraseMessages: false };

/** Accepts any form, so that a faulty one can be shown again as it was typed. */
const formSchema = z
  .object({
    email: z.string().catch(''),
    code: z.string().trim().catch(''),
    shouldEraseMessages: z.stringbool().catch(false),
  })
  .catch(EMPTY_FORM);

type Form = z.infer<typeof formSchema>;
type Step = 'email' | 'code' | 'deleted' | 'noAccount';

/** Deletes an account without the app: the visitor gives an address, then the code sent to it. */
export function createDeletionRouter(dependencies: Dependencies): Router {
  const { config, logger } = dependencies;
  const router = Router();

  function sendStep(response: Response, step: Step, form: Form, errorCode?: string): void {
    sendPage(config, response, 'deleteAccount', { step, form, errorCode });
  }

  function sendFailure(response: Response, step: Step, form: Form, error: unknown): void {
    const { code } = convertToRequestError(error);
    if (ERROR_STATUSES[code] >= 500) logger.error({ err: error }, 'Account deletion page failed');
    sendStep(response.status(ERROR_STATUSES[code]), step, form, code);
  }

  router.get('/delete-account', (_request, response) => sendStep(response, 'email', EMPTY_FORM));

  router.post('/delete-account', parseForm, async (request, response) => {
    const form = formSchema.parse(request.body);
    try {
      await sendSignInCode(createContext(dependencies), {
        email: parseInput('email', emailSchema, form.email),
        locale: getPageLocale(request),
        ipAddress: request.ip ?? 'unknown',
        purpose: 'deletion',
      });
      sendStep(response, 'code', form);
    } catch (error) {
      sendFailure(response, 'email', form, error);
    }
  });

  router.post('/delete-account/confirm', parseForm, async (request, response) => {
    const form = formSchema.parse(request.body);
    try {
      const email = parseInput('email', emailSchema, form.email);
      const isDeleted = await deleteAccountWithCode(createContext(dependencies), email, form.code, form);
      sendStep(response, isDeleted ? 'deleted' : 'noAccount', form);
    } catch (error) {
      sendFailure(response, 'code', form, error);
    }
  });

  return router;
}
