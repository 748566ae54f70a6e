import { Router } from 'express';
import type { Dependencies } from '../src/dependencies.ts';
import type { StandIns } from './standIns.ts';

export function createDevRouter({ mailer }: Dependencies & StandIns): Router {
  const router = Router();
  router.get('/emails', (request, response) => {
    const { to } = request.query;
    const emails = mailer.emails.filter(
      (email) => typeof to !== 'string' || email.to === to.trim().toLowerCase(),
    );
    response.json(emails.map((email) => ({ to: email.to, subject: email.subject, text: email.text })));
  });
  return router;
}
