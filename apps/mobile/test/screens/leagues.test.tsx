import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { HomeScreen } from '@/features/home/HomeScreen';
import { InviteScreen } from '@/features/invites/InviteScreen';
import { LeaguesScreen } from '@/features/leagues/LeaguesScreen';
import { PartnerLeaguesScreen } from '@/features/leagues/PartnerLeaguesScreen';
import { i18n } from '@/i18n';
import { createHome, createPick, createRace, createRankingEntry, createStage } from '../support/factories';
import { failConnection, listRequests, respondWithError, setResponses } from '../support/fakeApi';
import { createLeague, createLeaguePreview, createPage, createStanding } from '../support/leagueFactories';
import { advanceTime, pressButton, renderScreen, typeText } from '../support/render';

function renderLeagues(leagues = [], responses = {}) {
  return renderScreen(<LeaguesScreen />, { 'GET /leagues': { leagues }, ...responses });
}

async function submitLeagueName(name) {
  await pressButton('Create a league');
  await typeText('League name', name);
  await pressButton('Create the league');
}

async function submitCode(code) {
  await pressButton('Join by code');
  await typeText('Invite code', code);
  await pressButton('Join the league');
}

describe('league rows', () => {
  it('shows the gap to the leader and the unread count on Home', async () => {
    const league = createLeague({ standing: createStanding(), unreadCount: 4 });

    await renderScreen(<HomeScreen />, { 'GET /home': createHome({ leagues: [league] }) });

    expect(
      screen.getByLabelText('Les Baroudeurs, 2nd of 9 · 6 points behind Maelle, 4 unread messages'),
    ).toBeOnTheScreen();
  });

  it('shows the standing in French', async () => {
    await i18n.changeLanguage('fr');

    await renderLeagues([createLeague({ standing: createStanding() })]);

    expect(screen.getByText('2e sur 9 · 6 points derrière Maelle')).toBeOnTheScreen();
  });

  it('gives no rank to a member who awaits ranking', async () => {
    const standing = createStanding({ ownEntry: createRankingEntry({ rank: null }) });

    await renderLeagues([createLeague({ standing, memberCount: 50_000 })]);

    expect(screen.getByText('Not ranked yet · 50,000 members')).toBeOnTheScreen();
  });
});

describe('creating', () => {
  it('refuses a two-letter name without a request', async () => {
    await renderLeagues();

    await submitLeagueName('ab');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 3 to 40 characters.');
    expect(listRequests('POST /leagues')).toEqual([]);
  });

  it('adds the new league to the list', async () => {
    await renderLeagues([], { 'POST /leagues': createLeague() });
    setResponses({ 'GET /leagues': { leagues: [createLeague({ memberCount: 1 })] } });

    await submitLeagueName('Les Baroudeurs');

    expect(screen.getByLabelText('Les Baroudeurs, Private · 1 member')).toBeOnTheScreen();
  });

  it('keeps the name when the server is unreachable', async () => {
    await renderLeagues([], { 'POST /leagues': failConnection });

    await submitLeagueName('Les Baroudeurs');

    expect(screen.getByRole('alert')).toHaveTextContent('This needs a connection.');
    expect(screen.getByLabelText('League name')).toHaveDisplayValue('Les Baroudeurs');
  });
});

describe('joining by code', () => {
  it('spends no attempt on an incomplete code', async () => {
    await renderLeagues();

    await submitCode('K7M');

    expect(screen.getByRole('alert')).toHaveTextContent('A code has 6 letters and digits.');
    expect(listRequests('POST /leagues/join')).toEqual([]);
  });

  it('keeps a typed code when the sheet is dismissed', async () => {
    await renderLeagues();
    await pressButton('Join by code');
    await typeText('Invite code', 'K7M');

    fireEvent(screen.getByLabelText('Join your friends'), 'accessibilityEscape');
    await pressButton('Join by code');

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7M');
  });

  it('says that the league is full', async () => {
    await renderLeagues([], { 'POST /leagues/join': respondWithError(422, 'league_full') });

    await submitCode('K7M2QX');

    expect(screen.getByRole('alert')).toHaveTextContent('This league is full: it has 100 members.');
  });
});

describe('partner leagues', () => {
  function renderPartnerLeagues(overrides = {}) {
    const league = createLeaguePreview({ type: 'partner', ...overrides });
    return renderScreen(<PartnerLeaguesScreen />, {
      'GET /partner-leagues': ({ query }) => createPage(query.search ? [] : [league]),
      'POST /leagues/league-1/join': createLeague(),
    });
  }

  it('opens a league after joining it', async () => {
    await renderPartnerLeagues();

    await pressButton('Join the league');

    expect(router.push).toHaveBeenCalledWith('/leagues/league-1');
  });

  it('does not let a banned player join', async () => {
    await renderPartnerLeagues({ isBanned: true });

    expect(screen.getByText('You are banned from this league.')).toBeOnTheScreen();
    expect(screen.queryByText('Join the league')).toBeNull();
  });

  it('searches once typing pauses', async () => {
    await renderPartnerLeagues();

    await typeText('Search by name', 'ra');
    await typeText('Search by name', 'radio ');
    await advanceTime(250);

    expect(listRequests('GET /partner-leagues').map(({ query }) => query.search)).toEqual(['', 'radio']);
  });
});

describe('invite', () => {
  function renderInvite(previewResponse, home = createHome()) {
    return renderScreen(<InviteScreen code="K7M2QX" />, {
      'GET /invites/K7M2QX': previewResponse,
      'GET /home': home,
      'POST /leagues/join': createLeague(),
    });
  }

  it('leads a new member to the open stage', async () => {
    await renderInvite(createLeaguePreview());

    await pressButton('Join the league');
    await pressButton('Make my pick');

    expect(router.push).toHaveBeenCalledWith('/races/race-1/stages/stage-1/pick');
  });

  it('offers only the league to a member who has a pick', async () => {
    const race = createRace({ stages: [createStage({ pick: createPick() })] });

    await renderInvite(createLeaguePreview({ isMember: true }), createHome({ races: [race] }));

    expect(screen.getByText('See the league')).toBeOnTheScreen();
    expect(screen.queryByText('Make my pick')).toBeNull();
  });

  it('offers no retry for a code that was replaced', async () => {
    await renderInvite(respondWithError(404, 'invalid_invite_code'));

    expect(screen.getByText(/No league has this code/)).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();
  });
});
