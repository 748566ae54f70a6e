import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import type { Request, Response } from 'express';
import type { Config } from '../config.ts';
import * as rules from '../rules/constants.ts';
import type { Locale } from '../rules/enums.ts';
import { localeSchema } from '../schemas/accounts.ts';
import { PAGE_TEXTS } from './texts.ts';

export const STATIC_DIRECTORY = fileURLToPath(new URL('../../public/static', import.meta.url));

/** The pages have no script, and load nothing from another origin. */
const CONTENT_SECURITY_POLICY =
  "default-src 'self'; script-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'";

const templates = new Eta({
  views: fileURLToPath(new URL('../../public/templates', import.meta.url)),
  cache: true,
});

/** The app passes its own language as `lang`. A visitor without it gets the browser's. */
export function getPageLocale(request: Request): Locale {
  return (
    localeSchema.safeParse(request.query.lang).data ??
    (request.acceptsLanguages('en', 'fr') === 'fr' ? 'fr' : 'en')
  );
}

export function sendPage(config: Config, response: Response, templateName: string, data: object = {}): void {
  const locale = getPageLocale(response.req);
  const publisher = {
    name: config.PUBLISHER_NAME,
    address: config.PUBLISHER_ADDRESS,
    email: config.CONTACT_EMAIL,
  };
  response
    .set({ 'Content-Security-Policy': CONTENT_SECURITY_POLICY, 'Cache-Control': 'no-cache' })
    .vary('Accept-Language')
    .send(templates.render(templateName, { locale, texts: PAGE_TEXTS[locale], publisher, rules, ...data }));
}
