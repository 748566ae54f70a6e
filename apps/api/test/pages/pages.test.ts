import { describe, expect, it } from 'vitest';
import { findSignInCode } from '../../dev/memoryMailer.ts';
import { setUpTestContext } from '../support/context.ts';
import { createClient, signInPlayer } from '../support/players.ts';
import { EMAIL, WRONG_CODE } from '../support/signIn.ts';

const context = setUpTestContext({
  PUBLISHER_NAME: 'Roue & Rayon',
  CONTACT_EMAIL: 'help@example.org',
  APP_STORE_URL: 'https://store.example/dossard',
});

function getPage(path) {
  return createClient(context).get(path);
}

function postForm(path, fields) {
  return createClient(context).post(path).type('form').send(fields);
}

async function receiveDeletionCode() {
  await postForm('/delete-account', { email: EMAIL }).expect(200);
  return findSignInCode(context.mailer.emails[0]);
}

describe('documents', () => {
  it.each([
    ['/privacy?lang=en', 'Privacy policy'],
    ['/privacy?lang=fr', 'Confidentialité'],
    ['/terms?lang=en', 'Terms of use'],
    ['/terms?lang=fr', 'Conditions d’utilisation'],
    ['/support?lang=en', 'Support'],
    ['/support?lang=fr', 'Aide'],
    ['/delete-account?lang=en', 'Delete your account'],
    ['/delete-account?lang=fr', 'Supprimer ton compte'],
  ])('serves %s', async (path, title) => {
    const { text } = await getPage(path).expect(200);

    expect(text).toContain(`<h1>${title}</h1>`);
    expect(text).not.toContain('undefined');
  });

  it('names the configured publisher and contact', async () => {
    const { text } = await getPage('/privacy');

    expect(text).toContain('Published by Roue &amp; Rayon · <a href="mailto:help@example.org">');
  });

  it.each([
    { header: 'fr-CH, en;q=0.5', expected: 'fr' },
    { header: 'de', expected: 'en' },
  ])('without a valid lang, answers Accept-Language $header in $expected', async ({ header, expected }) => {
    const { text } = await getPage('/terms?lang=../en').set('Accept-Language', header);

    expect(text).toContain(`<html lang="${expected}">`);
  });

  it('serves every file that a page links', async () => {
    const { text } = await getPage('/terms');

    const responses = await Promise.all(text.match(/\/static\/[\w.]+/g).map(getPage));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  });
});

describe('invite page', () => {
  it('shows the code and opens the app', async () => {
    const { text } = await getPage('/invite/k7m2qx');

    expect(text).toContain('>K7M2QX<');
    expect(text).toContain('href="dossard://invite/K7M2QX"');
  });

  it('links only the configured stores', async () => {
    const { text } = await getPage('/invite/K7M2QX');

    expect(text).toContain('href="https://store.example/dossard"');
    expect(text).not.toContain('Google Play');
  });

  it('explains a malformed code without repeating it', async () => {
    const { text } = await getPage('/invite/%3Cmarquee%3E').expect(404);

    expect(text).toContain('This invitation is incomplete');
    expect(text).not.toMatch(/marquee/i);
  });
});

describe('deletion page', () => {
  it('deletes the account with the e-mailed code', async () => {
    const player = await signInPlayer(context, { email: EMAIL });

    const { text } = await postForm('/delete-account/confirm', {
      email: EMAIL,
      code: await receiveDeletionCode(),
    });

    expect(text).toContain('Your account is deleted');
    expect((await player.get('/me')).status).toBe(401);
  });

  it('says in the e-mail that the code deletes the account', async () => {
    await postForm('/delete-account?lang=fr', { email: EMAIL });

    expect(context.mailer.emails).toMatchObject([{ subject: 'Suppression de ton compte Dossard' }]);
  });

  it('keeps the account after a wrong code', async () => {
    const player = await signInPlayer(context, { email: EMAIL });
    await receiveDeletionCode();

    const { text } = await postForm('/delete-account/confirm', { email: EMAIL, code: WRONG_CODE }).expect(
      400,
    );

    expect(text).toContain('That code is wrong or has expired.');
    expect((await player.get('/me')).status).toBe(200);
  });

  it('keeps the choice to erase messages after a wrong code', async () => {
    const { text } = await postForm('/delete-account/confirm', {
      email: EMAIL,
      code: WRONG_CODE,
      shouldEraseMessages: 'on',
    });

    expect(text).toContain('type="checkbox" checked');
  });

  it('tells the owner of an address that it has no account', async () => {
    const { text } = await postForm('/delete-account/confirm', {
      email: EMAIL,
      code: await receiveDeletionCode(),
    });

    expect(text).toContain('No Dossard account has this address.');
  });

  it('shows a malformed address again as text', async () => {
    const { text } = await postForm('/delete-account', { email: '"><b>' }).expect(400);

    expect(text).toContain('value="&quot;&gt;&lt;b&gt;"');
  });

  it('asks for an address when the request has no form', async () => {
    const { text } = await createClient(context).post('/delete-account').expect(400);

    expect(text).toContain('Enter an address such as you@example.com.');
  });
});
