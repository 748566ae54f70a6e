import { afterEach, beforeEach } from '@jest/globals';
import { cleanup, fireEvent, screen } from '@testing-library/react-native';
import { setApiUrl } from '@/api/address';
import { useChatConnection } from '@/features/chat/useChatConnection';
import { LeagueScreen } from '@/features/leagueDetail/LeagueScreen';
import { startChatStandIn } from './chatStandIn';
import { createHome, createRaceList } from './factories';
import { listRequests } from './fakeApi';
import { createLeague } from './leagueFactories';
import { advanceTime, renderScreen } from './render';

const MAX_WAIT_ROUNDS = 300;
const HISTORY_ROUTES = ['GET /leagues/league-1/messages', 'GET /leagues/league-1/message-changes'];

/** Sockets run on real I/O, which the fake clock does not wait for. */
export async function waitUntil(isMet) {
  for (let round = 0; round < MAX_WAIT_ROUNDS; round += 1) {
    if (isMet()) return advanceTime();
    await advanceTime(10);
  }
  throw new Error(`Condition not met after ${MAX_WAIT_ROUNDS} rounds: ${isMet}`);
}

export async function waitForText(text) {
  await waitUntil(() => screen.queryByText(text));
  return screen.getByText(text);
}

/** Opens a message's menu as a screen reader does. */
export async function openMessageMenu(text) {
  fireEvent(screen.getByLabelText(new RegExp(text)), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await advanceTime();
}

function ConnectedLeague({ tab }) {
  useChatConnection();
  return <LeagueScreen leagueId="league-1" tab={tab} />;
}

/** Gives each test of a file a fresh stand-in, with `renderChat` to show league-1 connected to it. */
export function setUpChat() {
  const chat = { renderChat };

  async function renderChat({ tab = 'chat', responses = {}, ...leagueFields } = {}) {
    const league = createLeague(leagueFields);
    const adapters = await renderScreen(<ConnectedLeague tab={tab} />, {
      'GET /home': createHome({ leagues: [league] }),
      'GET /leagues/league-1': league,
      'GET /races': createRaceList(),
      ...chat.responses,
      ...responses,
    });
    await waitUntil(() => chat.receivedEvents.includes('join'));
    // An open chat reads its history once on mount, and again after joining.
    if (tab === 'chat') await waitUntil(() => HISTORY_ROUTES.flatMap(listRequests).length >= 2);
    return adapters;
  }

  beforeEach(async () => {
    Object.assign(chat, await startChatStandIn());
    setApiUrl(chat.url);
  });

  afterEach(() => {
    cleanup();
    return chat.stop();
  });

  return chat;
}
