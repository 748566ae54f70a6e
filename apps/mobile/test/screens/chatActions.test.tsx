import { describe, expect, it, jest } from '@jest/globals';
import { renderHook, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { i18n } from '@/i18n';
import { useSelectedLeague } from '@/stores/selectedLeague';
import { createRecapFields } from '../support/chatFactories';
import { createRace } from '../support/factories';
import { listRequests } from '../support/fakeApi';
import { pressButton, pressControl } from '../support/render';
import { openMessageMenu, setUpChat, waitForText, waitUntil } from '../support/renderChat';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const chat = setUpChat();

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

  it.each([
    ['pink', /Maelle keeps pink/],
    ['purple', /Maelle keeps the lead/],
  ])('names the leader of a race whose jersey is %s', async (color, expectedText) => {
    const races = [createRace({ jerseyColors: { gc: color } })];
    chat.postMessage(createRecapFields());

    await chat.renderChat({ responses: { 'GET /races': { races } } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the stage result', async () => {
    chat.postMessage(createRecapFields());
    await chat.renderChat();

    await pressButton(/Marchal wins/);

    expect(router.push).toHaveBeenCalledWith('/races/race-1/stages/stage-13/result');
  });

  it('opens the result on the points of its own league', async () => {
    chat.postMessage(createRecapFields());
    await chat.renderChat();

    await pressButton(/Marchal wins/);

    const { result } = renderHook(() => useSelectedLeague([{ id: 'league-2' }, { id: 'league-1' }]));
    expect(result.current).toEqual({ id: 'league-1' });
  });
});
