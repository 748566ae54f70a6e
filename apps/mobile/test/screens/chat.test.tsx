import { describe, expect, it, jest } from '@jest/globals';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { i18n } from '@/i18n';
import { addOutgoingMessage } from '@/stores/chatOutbox';
import { createRecapFields, OWN_AUTHOR } from '../support/chatFactories';
import { listRequests, respondWithError, setResponses } from '../support/fakeApi';
import { advanceTime, pressButton, pressControl, typeText } from '../support/render';
import { openMessageMenu, setUpChat, waitForText, waitUntil } from '../support/renderChat';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const chat = setUpChat();

async function sendText(text) {
  await typeText('Message', text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

async function sendRefusedText(errorCode) {
  await chat.renderChat();
  chat.refuseNextEvent(errorCode);
  await sendText('Attack!');
  await waitForText(/Not sent/);
}

describe('reading', () => {
  it('invites the first message in an empty chat', async () => {
    await chat.renderChat();

    expect(screen.getByText('Race radio is quiet')).toBeOnTheScreen();
  });

  it('offers Retry when the history fails to load', async () => {
    await chat.renderChat({
      responses: { 'GET /leagues/league-1/messages': respondWithError(500, 'internal_error') },
    });

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('shows an incoming message and marks it read', async () => {
    await chat.renderChat();

    chat.postMessage({ text: 'Echelons!' });
    await waitForText('Echelons!');
    await advanceTime(500);

    expect(listRequests('PUT /leagues/league-1/read-marker')).toMatchObject([
      { body: { sequenceNumber: 1 } },
    ]);
  });

  it('counts an incoming message on the Chat tab while another tab is open', async () => {
    await chat.renderChat({ tab: 'members', unreadCount: 3 });

    chat.postMessage();

    expect(await waitForText('Chat·4')).toBeOnTheScreen();
  });

  it('loads older messages when the top of the list is in view', async () => {
    for (const text of ['First', '2', '3', '4', '5', '6']) chat.postMessage({ text });

    await chat.renderChat();

    expect(await waitForText('First')).toBeOnTheScreen();
  });

  it('opens a link in the in-app browser', async () => {
    chat.postMessage({ text: 'See https://example.org/pau.' });
    const { inAppBrowser } = await chat.renderChat();

    await pressControl('link', 'https://example.org/pau');

    expect(inAppBrowser.openUrl).toHaveBeenCalledWith('https://example.org/pau');
  });
});

describe('sending', () => {
  it('shows a message before the server confirms it', async () => {
    chat.postMessage();
    await chat.renderChat();

    await sendText('Attack!');

    expect(screen.getByText('Attack!')).toBeOnTheScreen();
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
  });

  it('explains the rate limit', async () => {
    await sendRefusedText('rate_limited');

    expect(screen.getByText(/You’re writing too fast/)).toBeOnTheScreen();
  });

  it('posts a failed message once on Retry', async () => {
    await sendRefusedText('service_unavailable');

    await pressButton('Retry');
    await waitUntil(() => screen.queryByLabelText(/You, .*Attack!/));

    expect(screen.getAllByText('Attack!')).toHaveLength(1);
  });

  it('returns a refused message to the composer on Edit', async () => {
    await sendRefusedText('offensive_text');

    await pressButton('Edit');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Attack!');
  });

  it('offers Retry for a message left unconfirmed by a restart', async () => {
    addOutgoingMessage({ id: 'unsent', leagueId: 'league-1', text: 'Attack!' });

    await chat.renderChat();

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('confirms from the history a message whose acknowledgement was lost', async () => {
    addOutgoingMessage(chat.postMessage({ author: OWN_AUTHOR }));

    await chat.renderChat();

    expect(screen.queryByText(/Not sent/)).toBeNull();
  });

  it.each([
    [500, false],
    [501, true],
  ])('counts %i emoji (Send disabled: %s)', async (emojiCount, disabled) => {
    await chat.renderChat();

    await typeText('Message', '🚴'.repeat(emojiCount));

    expect(screen.getByText(`${emojiCount}/500`)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen();
  });
});

describe('connection', () => {
  it('disables typing offline', async () => {
    await chat.renderChat();

    act(() => onlineManager.setOnline(false));

    expect(screen.getByPlaceholderText('Waiting for a connection')).toBeDisabled();
  });

  it('shows a banner while the socket is down', async () => {
    await chat.renderChat();

    chat.dropConnections();

    expect(await waitForText('The chat is offline. Reconnecting…')).toBeOnTheScreen();
  });

  it('catches up on messages and deletions after reconnecting', async () => {
    const { id } = chat.postMessage();
    await chat.renderChat();
    chat.dropConnections();
    await waitForText(/Reconnecting/);

    chat.deleteMessage(id);
    chat.postMessage({ text: 'Missed' });

    expect(await waitForText('Missed')).toBeOnTheScreen();
    expect(screen.getByText('Message removed')).toBeOnTheScreen();
  });

  it('sends again after a return to the foreground', async () => {
    await chat.renderChat();
    act(() => focusManager.setFocused(false));

    act(() => focusManager.setFocused(true));
    await sendText('Back');
    await waitUntil(() => !screen.queryByText('Sending…'));

    expect(screen.getByLabelText(/You, .*Back/)).toBeOnTheScreen();
  });

  it('explains a ban that happens while the chat is open', async () => {
    await chat.renderChat();
    setResponses({ 'GET /leagues/league-1': respondWithError(403, 'banned') });

    chat.broadcastEvent('evicted', { leagueId: 'league-1', code: 'banned' });

    expect(await waitForText(/banned/)).toBeOnTheScreen();
  });
});

describe('message menu', () => {
  async function openMenu(options) {
    chat.postMessage({ text: 'Allez' });
    await chat.renderChat(options);
    await openMessageMenu('Allez');
  }

  it('adds a reaction', async () => {
    await openMenu();

    await pressButton('React with 🔥');
    await waitUntil(() => chat.receivedEvents.includes('react'));

    expect(screen.getByRole('button', { name: '🔥 1, including you' })).toBeOnTheScreen();
  });

  it('copies the text', async () => {
    await openMenu();

    await pressButton('Copy');

    expect(setStringAsync).toHaveBeenCalledWith('Allez');
  });

  it('reports the message with a reason', async () => {
    await openMenu({ responses: { 'POST /reports': undefined } });

    await pressButton('Report');
    await pressControl('radio', 'Spam or scam');
    await pressButton('Send report');

    expect(listRequests('POST /reports')).toMatchObject([
      { body: { kind: 'message', targetId: 'message-1', reason: 'spam' } },
    ]);
  });

  it('hides the author’s messages after a block', async () => {
    await openMenu({ responses: { 'PUT /me/blocks/user-2': undefined } });

    await pressButton('Block Maelle');
    await pressButton('Block');

    expect(screen.queryByText('Allez')).toBeNull();
  });

  it('lets the owner delete the message', async () => {
    await openMenu({ role: 'owner' });

    await pressButton('Delete');
    await pressButton('Delete message');

    expect(await waitForText('Message removed')).toBeOnTheScreen();
  });

  it('lets a manager ban the author', async () => {
    await openMenu({
      type: 'partner',
      role: 'manager',
      responses: { 'PUT /leagues/league-1/bans/user-2': undefined },
    });

    await pressButton('Ban Maelle');
    await pressButton(i18n.t('leagues.ban.confirm'));

    expect(listRequests('PUT /leagues/league-1/bans/user-2')).toHaveLength(1);
  });
});

describe('recap', () => {
  it.each([
    ['en', {}, 'Marchal wins in Pau'],
    ['en', {}, 'Lucie_R called it Maelle keeps yellow'],
    ['en', { exactWinnerCount: 4, isNewLeader: true }, '4 of you called it Maelle takes yellow'],
    ['en', {}, 'Malus: Maelle on Lucie_R'],
    ['fr', { finishTown: 'Le Lioran' }, 'Marchal s’impose au Lioran'],
  ])('in %s with %j reads "%s"', async (language, fields, expectedText) => {
    await i18n.changeLanguage(language);
    chat.postMessage(createRecapFields(fields));

    await chat.renderChat();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the stage result', async () => {
    chat.postMessage(createRecapFields());
    await chat.renderChat();

    await pressButton(/Marchal wins/);

    expect(router.push).toHaveBeenCalledWith('/races/race-1/stages/stage-13/result');
  });
});
