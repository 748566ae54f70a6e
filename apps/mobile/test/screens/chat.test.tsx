import { describe, expect, it, jest } from '@jest/globals';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { addOutgoingMessage } from '@/stores/chatOutbox';
import { OWN_AUTHOR } from '../support/chatFactories';
import { listRequests, respondWithError, setResponses } from '../support/fakeApi';
import { advanceTime, pressButton, pressControl, typeText } from '../support/render';
import { setUpChat, waitForText, waitUntil } from '../support/renderChat';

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

  it('marks an incoming message read', async () => {
    await chat.renderChat();

    chat.postMessage({ text: 'Echelons!' });
    await waitForText('Echelons!');
    await advanceTime(500);

    expect(listRequests('PUT /leagues/league-1/read-marker')).toMatchObject([
      { body: { sequenceNumber: 1 } },
    ]);
  });

  it('announces only the messages that arrive after opening', async () => {
    chat.postMessage({ text: 'Earlier' });
    await chat.renderChat();

    chat.postMessage({ text: 'Echelons!' });
    await waitForText('Echelons!');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Maelle: Echelons!']]);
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

  it.each([
    ['does not scroll to the end when the list resizes during a drag', ['scrollBeginDrag'], 0],
    ['scrolls to the end when the list resizes after a drag', ['scrollBeginDrag', 'scrollEndDrag'], 1],
  ])('%s', async (_title, dragEvents, expectedScrollCount) => {
    chat.postMessage({ text: 'Allez' });
    await chat.renderChat();
    for (const eventName of dragEvents) fireEvent(screen.getByText('Allez'), eventName);
    ScrollView.prototype.scrollToEnd.mockClear();

    fireEvent(screen.getByText('Allez'), 'contentSizeChange');

    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(expectedScrollCount);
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

  it('refuses a reaction at once offline', async () => {
    chat.postMessage({ reactions: [{ emoji: '🔥', count: 1, isOwn: false }] });
    await chat.renderChat();
    await advanceTime(500);
    act(() => onlineManager.setOnline(false));

    await pressButton('🔥 1');

    expect(screen.getByText(/Can’t reach Dossard/)).toBeOnTheScreen();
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

  it('resends a message that a switch to another app interrupted', async () => {
    await chat.renderChat();
    chat.ignoreNextEvent();
    await sendText('Attack!');
    await waitUntil(() => chat.receivedEvents.includes('message'));
    act(() => focusManager.setFocused(false));
    await waitForText(/Not sent/);

    act(() => focusManager.setFocused(true));
    await waitUntil(() => screen.queryByLabelText(/You, .*Attack!/));

    expect(screen.getAllByText('Attack!')).toHaveLength(1);
  });

  it('explains a ban that happens while the chat is open', async () => {
    await chat.renderChat();
    setResponses({ 'GET /leagues/league-1': respondWithError(403, 'banned') });

    chat.broadcastEvent('evicted', { leagueId: 'league-1', code: 'banned' });

    expect(await waitForText(/banned/)).toBeOnTheScreen();
  });
});
