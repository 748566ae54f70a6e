import express, { Router } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { INVITE_CODE_LENGTH } from '../rules/constants.ts';
import { createDeletionRouter } from './deletionRouter.ts';
import { sendPage, STATIC_DIRECTORY } from './render.ts';

const DOCUMENT_NAMES = ['privacy', 'terms', 'support'];
const INVITE_CODE_PATTERN = new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`);

/** Serves the public HTML pages. */
export function createPageRouter(dependencies: Dependencies): Router {
  const { config } = dependencies;
  const router = Router();
  router.use('/static', express.static(STATIC_DIRECTORY, { maxAge: '1d', index: false, redirect: false }));

  for (const documentName of DOCUMENT_NAMES) {
    router.get(`/${documentName}`, (_request, response) =>
      sendPage(config, response, 'document', { documentName }),
    );
  }

  // The code is not looked up: an anonymous visitor could otherwise try codes without a limit.
  router.get('/invite/:code', (request, response) => {
    const code = request.params.code.trim().toUpperCase();
    const isWellFormed = INVITE_CODE_PATTERN.test(code);
    sendPage(config, response.status(isWellFormed ? 200 : 404), 'invite', {
      code: isWellFormed ? code : null,
      appStoreUrl: config.APP_STORE_URL,
      playStoreUrl: config.PLAY_STORE_URL,
    });
  });

  router.use(createDeletionRouter(dependencies));
  return router;
}
