import { describe, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pickSquareImage } from '@/device/photoLibrary';
import { AvatarPicker } from '@/features/avatar/AvatarPicker';
import { LeagueScreen } from '@/features/leagueDetail/LeagueScreen';
import { BannedPlayersScreen } from '@/features/members/BannedPlayersScreen';
import { createProfile, createRaceList, START_TIME } from '../support/factories';
import { failConnection, listRequests, respondWithError, setResponses } from '../support/fakeApi';
import {
  createLeague,
  createLeagueRanking,
  createMember,
  createPage,
  MAELLE,
} from '../support/leagueFactories';
import { advanceTime, pressButton, pressControl, renderScreen, typeText } from '../support/render';

jest.mock('@/device/photoLibrary', () => ({ pickSquareImage: jest.fn() }));

const LEAGUE_ROUTE = 'GET /leagues/league-1';
const MEMBERS_ROUTE = 'GET /leagues/league-1/members';
const BAN_ROUTE = 'PUT /leagues/league-1/bans/user-2';

function renderLeague(tab, leagueOverrides = {}, responses = {}) {
  return renderScreen(<LeagueScreen leagueId="league-1" tab={tab} />, {
    [LEAGUE_ROUTE]: createLeague(leagueOverrides),
    [MEMBERS_ROUTE]: createPage([createMember()]),
    [BAN_ROUTE]: undefined,
    'GET /leagues/league-1/ranking': createLeagueRanking(),
    'GET /races': createRaceList(),
    ...responses,
  });
}

describe('league detail', () => {
  it('shares the code and the link', async () => {
    const { shareSheet } = await renderLeague('ranking');

    await pressButton('Share invite');

    expect(shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Code: K7M2QX\nhttps://dossard.example/invite/K7M2QX'),
    );
  });

  it('shows an ordinary member the ranking in place of Settings', async () => {
    await renderLeague('settings');

    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Ranking');
    expect(screen.queryByText('Settings')).toBeNull();
  });

  it('tells a screen reader what the count on the Chat tab means', async () => {
    await renderLeague('ranking', { unreadCount: 4 });

    expect(screen.getByRole('tab', { name: 'Chat, 4 unread messages' })).toBeOnTheScreen();
  });

  it('loads the season ranking', async () => {
    await renderLeague('ranking');

    await pressControl('radio', 'Season 2030');

    expect(listRequests('GET /leagues/league-1/ranking').at(-1).query).toEqual({ season: '2030' });
  });

  it('opens the stages of a ranked member', async () => {
    await renderLeague('ranking');

    await pressButton('1st, Maelle, 158 points');

    expect(router.push.mock.lastCall[0].params).toEqual({
      leagueId: 'league-1',
      userId: 'user-2',
      raceId: 'race-1',
    });
  });

  it('hides the cached league from a player who was removed', async () => {
    await renderLeague('ranking');
    setResponses({ [LEAGUE_ROUTE]: respondWithError(403, 'not_member') });

    await pressControl('tab', 'Members');

    expect(screen.getByText('You are not a member of this league.')).toBeOnTheScreen();
    expect(screen.queryByText('Les Baroudeurs')).toBeNull();
  });

  it('keeps the cached league offline', async () => {
    await renderLeague('ranking');
    setResponses({ [LEAGUE_ROUTE]: failConnection });

    await pressControl('tab', 'Members');

    expect(screen.getByText('Les Baroudeurs')).toBeOnTheScreen();
  });

  it('explains the score of a returning member before leaving', async () => {
    await renderLeague('ranking');

    await pressButton('League options');
    await pressButton('Leave the league');

    expect(screen.getByText(/your own score or the league median, whichever is higher/)).toBeOnTheScreen();
  });
});

describe('members', () => {
  it('says so when no member matches the search', async () => {
    await renderLeague('members');
    setResponses({ [MEMBERS_ROUTE]: createPage([]) });

    await typeText('Search by pseudo', 'zzz');
    await advanceTime(250);

    expect(screen.getByText('Nobody by that name')).toBeOnTheScreen();
  });

  it('drops a removed member from the list', async () => {
    await renderLeague(
      'members',
      { role: 'owner' },
      { 'DELETE /leagues/league-1/members/user-2': undefined },
    );
    setResponses({ [MEMBERS_ROUTE]: createPage([]) });

    await pressButton('Options for Maelle');
    await pressButton('Remove from the league');
    await pressButton('Remove');

    expect(screen.getByText('Maelle was removed')).toBeOnTheScreen();
    expect(screen.queryByText('Maelle')).toBeNull();
  });

  it('bans a removed member when the owner asks for it', async () => {
    await renderLeague('members', { role: 'owner' });

    await pressButton('Options for Maelle');
    await pressButton('Remove from the league');
    await pressControl('checkbox', /Ban as well/);
    await pressButton('Remove and ban');

    expect(listRequests(BAN_ROUTE)).toHaveLength(1);
  });

  it('lets a manager ban a member', async () => {
    await renderLeague('members', { type: 'partner', role: 'manager' });

    await pressButton('Options for Maelle');
    await pressButton('Ban from the league');
    await pressButton('Remove and ban');

    expect(listRequests(BAN_ROUTE)).toHaveLength(1);
  });

  it('drops an unbanned player from the list of bans', async () => {
    await renderScreen(<BannedPlayersScreen leagueId="league-1" />, {
      'GET /leagues/league-1/bans': createPage([{ ...MAELLE, bannedAt: START_TIME }]),
      'DELETE /leagues/league-1/bans/user-2': undefined,
    });
    setResponses({ 'GET /leagues/league-1/bans': createPage([]) });

    await pressButton('Unban Maelle');

    expect(screen.getByText('Nobody is banned')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('shows the new name after a rename', async () => {
    await renderLeague(
      'settings',
      { role: 'owner' },
      { 'PATCH /leagues/league-1': ({ body }) => createLeague({ role: 'owner', ...body }) },
    );

    await pressButton(/Name and description/);
    await typeText('League name', 'Les Puncheurs');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Les Puncheurs' })).toBeOnTheScreen();
  });

  it('shows the code that replaces the old one', async () => {
    await renderLeague(
      'settings',
      { role: 'owner' },
      { 'POST /leagues/league-1/code': createLeague({ role: 'owner', code: 'ZP48HD' }) },
    );

    await pressButton(/Replace the invite code/);
    await pressButton('Replace');

    expect(screen.getByText('Now ZP48HD')).toBeOnTheScreen();
  });

  it('returns to the Leagues tab after a deletion', async () => {
    await renderLeague('settings', { role: 'owner' }, { 'DELETE /leagues/league-1': undefined });

    await pressButton('Delete the league');
    await pressButton('Delete for everyone');

    expect(router.dismissTo).toHaveBeenCalledWith('/leagues');
  });

  it('gives a manager none of the owner’s actions', async () => {
    await renderLeague('settings', { type: 'partner', role: 'manager' });

    expect(screen.getByText('Banned players')).toBeOnTheScreen();
    expect(screen.queryByText(/Delete|Transfer|Replace/)).toBeNull();
  });
});

describe('avatar', () => {
  async function addPhoto() {
    await renderScreen(<AvatarPicker />, {
      'GET /me': createProfile({ pseudo: null }),
      'PUT /me/avatar': createProfile({ avatarUrl: '/images/image-1' }),
      'DELETE /me/avatar': createProfile(),
    });
    await pressButton('Add a photo');
  }

  it('uploads the chosen picture', async () => {
    pickSquareImage.mockResolvedValue('aW1hZ2U=');

    await addPhoto();

    expect(listRequests('PUT /me/avatar')[0].body).toEqual({ base64: 'aW1hZ2U=' });
  });

  it('changes nothing when the picker is cancelled', async () => {
    pickSquareImage.mockResolvedValue(undefined);

    await addPhoto();

    expect([...listRequests('PUT /me/avatar'), ...listRequests('DELETE /me/avatar')]).toEqual([]);
  });

  it('reports a picture that the phone cannot read', async () => {
    pickSquareImage.mockRejectedValue(new Error('Could not decode the image'));

    await addPhoto();

    expect(screen.getByRole('alert')).toHaveTextContent('That picture can’t be used. Try another.');
  });

  it('removes the picture', async () => {
    pickSquareImage.mockResolvedValue('aW1hZ2U=');
    await addPhoto();

    await pressButton('Remove photo');

    expect(screen.getByText('Add a photo')).toBeOnTheScreen();
  });
});
