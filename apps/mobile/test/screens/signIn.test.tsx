import { beforeEach, describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { CodeScreen } from '@/features/account/CodeScreen';
import { PseudoSetupScreen } from '@/features/account/PseudoSetupScreen';
import { WelcomeScreen } from '@/features/account/WelcomeScreen';
import { getSession, setSession } from '@/stores/session';
import { Button } from '@/ui/Button';
import { createProfile } from '../support/factories';
import { failConnection, listRequests, respondWithError } from '../support/fakeApi';
import { advanceTime, pressButton, pressControl, renderScreen, typeText } from '../support/render';

const SESSION = { token: 'new-token', profile: createProfile() };

beforeEach(() => setSession(null));

describe('Welcome', () => {
  async function requestCode(email, response) {
    await renderScreen(<WelcomeScreen />, { 'POST /auth/code/request': response });
    await typeText('E-mail', email);
    await pressButton('Send me a code');
  }

  it('opens code entry for the trimmed address', async () => {
    await requestCode(' lucie@example.org ');

    expect(router.push).toHaveBeenCalledWith({ pathname: '/code', params: { email: 'lucie@example.org' } });
  });

  it('explains a malformed address without a request', async () => {
    await requestCode('lucie');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an address such as you@example.com.');
    expect(listRequests('POST /auth/code/request')).toEqual([]);
  });

  it('stays with the address and a retry message when the server is unreachable', async () => {
    await requestCode('lucie@example.org', failConnection);

    expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach Dossard/);
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('lucie@example.org');
    expect(router.push).not.toHaveBeenCalled();
  });

  it('opens the terms in the chosen language', async () => {
    const { inAppBrowser } = await renderScreen(<WelcomeScreen />);

    await pressControl('radio', 'Français');
    await pressControl('link', 'Conditions');

    expect(inAppBrowser.openUrl).toHaveBeenCalledWith('https://api.dossard.example/terms?lang=fr');
  });

  it('offers no provider that the build lacks', async () => {
    await renderScreen(<WelcomeScreen />);

    expect(screen.queryByRole('button', { name: /Continue with/ })).toBeNull();
  });
});

describe.each([
  { provider: 'Apple', route: 'POST /auth/apple' },
  { provider: 'Google', route: 'POST /auth/google' },
])('$provider sign-in', ({ provider, route }) => {
  const createCredential = async () => ({ identityToken: 'identity-token' });

  function AppleButton({ onPress }) {
    return <Button label="Continue with Apple" onPress={onPress} />;
  }

  async function signInWithProvider(requestCredential, response = SESSION) {
    const adapters = {
      appleSignIn: { Button: AppleButton, requestCredential },
      googleSignIn: { requestCredential },
    };
    await renderScreen(<WelcomeScreen />, { [route]: response }, adapters);
    await pressButton(`Continue with ${provider}`);
  }

  it('exchanges the credential for a session', async () => {
    await signInWithProvider(createCredential);

    expect(listRequests(route)).toMatchObject([{ body: { identityToken: 'identity-token', locale: 'en' } }]);
    expect(getSession()).toMatchObject({ token: 'new-token' });
  });

  it('shows no error when the player cancels', async () => {
    await signInWithProvider(async () => null);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(listRequests(route)).toEqual([]);
  });

  it('suggests e-mail when the phone reports a failure', async () => {
    await signInWithProvider(() => Promise.reject(new Error('Unavailable')));

    expect(screen.getByRole('alert')).toHaveTextContent(/Use your e-mail instead/);
  });

  it('explains a token that the server refuses', async () => {
    await signInWithProvider(createCredential, respondWithError(400, 'invalid_identity_token'));

    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn’t confirm that sign-in/);
  });
});

describe('code entry', () => {
  function renderCodeScreen(responses) {
    return renderScreen(<CodeScreen email="lucie@example.org" />, responses);
  }

  it('signs in on the sixth digit of a pasted code', async () => {
    await renderCodeScreen({ 'POST /auth/code/verify': SESSION });

    await typeText('Code', '123 456');

    expect(listRequests('POST /auth/code/verify')).toMatchObject([{ body: { code: '123456' } }]);
    expect(getSession()).toMatchObject({ token: 'new-token' });
  });

  it('explains a wrong code', async () => {
    await renderCodeScreen({ 'POST /auth/code/verify': respondWithError(400, 'invalid_sign_in_code') });

    await typeText('Code', '000000');

    expect(screen.getByRole('alert')).toHaveTextContent(/That code is wrong or has expired/);
  });

  it('offers no new code at first', async () => {
    await renderCodeScreen();

    expect(screen.getByRole('button', { name: 'New code in 30 s' })).toBeDisabled();
  });

  it('sends a new code after 30 seconds', async () => {
    await renderCodeScreen({ 'POST /auth/code/request': undefined });
    await advanceTime(31_000);

    await pressButton('Send a new code');

    expect(screen.getByText('A new code is on its way.')).toBeOnTheScreen();
  });
});

describe('pseudo setup', () => {
  async function submitPseudo(pseudo, response) {
    setSession({ token: 'token-1', userId: 'user-1', hasPseudo: false });
    await renderScreen(<PseudoSetupScreen />, {
      'GET /me': createProfile({ pseudo: null }),
      'PATCH /me': response,
    });
    await typeText('Pseudo', pseudo);
    await pressButton('Join the race');
  }

  it('sends a pseudo with accents', async () => {
    await submitPseudo('Maëlle_29', createProfile());

    expect(listRequests('PATCH /me')).toMatchObject([{ body: { pseudo: 'Maëlle_29' } }]);
  });

  it.each([
    { pseudo: 'Al', expected: 'Use 3 to 20 characters.' },
    { pseudo: 'Le Blaireau', expected: 'Use only letters, digits and _, without spaces.' },
  ])('explains the fault in "$pseudo" without a request', async ({ pseudo, expected }) => {
    await submitPseudo(pseudo);

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(listRequests('PATCH /me')).toEqual([]);
  });

  it('explains a pseudo that is taken', async () => {
    await submitPseudo('Maelle', respondWithError(422, 'pseudo_taken'));

    expect(screen.getByRole('alert')).toHaveTextContent('That pseudo is taken. Try another.');
  });
});
