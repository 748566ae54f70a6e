import { describe, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { router, usePathname } from 'expo-router';
import { BadgeCelebration } from '@/features/badges/BadgeCelebration';
import { BadgesScreen } from '@/features/badges/BadgesScreen';
import { ProfileScreen } from '@/features/profile/ProfileScreen';
import { HeadToHeadScreen } from '@/features/statistics/HeadToHeadScreen';
import { HonoursScreen } from '@/features/statistics/HonoursScreen';
import { StatisticsScreen } from '@/features/statistics/StatisticsScreen';
import { createProfile, createRaceList, createRankingEntry, createScoredStage } from '../support/factories';
import { listRequests, respondWithError, setResponses } from '../support/fakeApi';
import { advanceTime, pressButton, renderScreen } from '../support/render';
import { createBadge, createComparedStage, createRaceStatistics } from '../support/statisticsFactories';

const STATISTICS_ROUTE = 'GET /races/race-1/statistics';
const NO_SCORED_STAGE = createRaceStatistics({ stages: [], ownAveragePoints: null, mostPickedRiders: [] });
const RIVAL = { userId: 'user-2', pseudo: 'Maelle', avatarUrl: null };

function renderWithRace(element, responses = {}) {
  return renderScreen(element, {
    'GET /me': createProfile(),
    'GET /me/badges': { badges: [createBadge()] },
    'GET /races': createRaceList(),
    [STATISTICS_ROUTE]: createRaceStatistics(),
    ...responses,
  });
}

describe('profile', () => {
  it("gives the player's standing in the current race", async () => {
    await renderWithRace(<ProfileScreen />);

    expect(screen.getByText('212th of 8,431 · 3 exact winners')).toBeOnTheScreen();
  });

  it('invites a new player to pick', async () => {
    await renderWithRace(<ProfileScreen />, { [STATISTICS_ROUTE]: NO_SCORED_STAGE });

    expect(screen.getByRole('button', { name: 'Choose a stage' })).toBeOnTheScreen();
  });

  it('shows one error when nothing can be loaded', async () => {
    const outage = respondWithError(503, 'service_unavailable');

    await renderWithRace(<ProfileScreen />, {
      'GET /me': outage,
      'GET /races': outage,
      'GET /me/badges': outage,
    });

    expect(screen.getAllByText(/Dossard is unavailable/)).toHaveLength(1);
  });

  it('loads a failed section again on Retry', async () => {
    await renderWithRace(<ProfileScreen />, { [STATISTICS_ROUTE]: respondWithError(500, 'internal_error') });
    setResponses({ [STATISTICS_ROUTE]: createRaceStatistics() });

    await pressButton('Retry');

    expect(screen.getByText('All players 20.1')).toBeOnTheScreen();
  });

  it('leads an operator to the console', async () => {
    await renderWithRace(<ProfileScreen />, { 'GET /me': createProfile({ role: 'operator' }) });

    await pressButton(/Operator console/);

    expect(router.push).toHaveBeenCalledWith('/operator');
  });

  it('hides the console from a player', async () => {
    await renderWithRace(<ProfileScreen />);

    expect(screen.queryByRole('button', { name: /Operator console/ })).toBeNull();
  });
});

describe('race statistics', () => {
  it("gives a screen reader each bar's value, with joker and missed stages named", async () => {
    const stages = [
      createComparedStage({ number: 1, jokerUsed: true, playerPoints: 0 }),
      createComparedStage({ number: 2, pick: null, playerPoints: 50 }),
    ];
    await renderWithRace(<StatisticsScreen />, { [STATISTICS_ROUTE]: createRaceStatistics({ stages }) });

    expect(screen.getByLabelText('Stage 1, 0 points, Joker, Average 17.4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Stage 2, 50 points, No pick, Average 17.4')).toBeOnTheScreen();
  });

  it("opens a bar's stage", async () => {
    await renderWithRace(<StatisticsScreen />);

    await pressButton('Stage 1, 3 points, Average 17.4');

    expect(router.push).toHaveBeenCalledWith('/races/race-1/stages/stage-1/result');
  });

  it('opens a most picked rider', async () => {
    await renderWithRace(<StatisticsScreen />);

    await pressButton('Léo Marchal, 31 picks');

    expect(router.push).toHaveBeenCalledWith({
      pathname: '/riders/[riderId]',
      params: { riderId: 'rider-1', raceId: 'race-1' },
    });
  });

  it('says why no rider is listed before the first deadline', async () => {
    await renderWithRace(<StatisticsScreen />, { [STATISTICS_ROUTE]: NO_SCORED_STAGE });

    expect(screen.getByText('Picks stay secret until a stage closes.')).toBeOnTheScreen();
  });

  it('has an empty state without any race', async () => {
    await renderWithRace(<StatisticsScreen />, { 'GET /races': createRaceList([]) });

    expect(screen.getByText('Nothing to count yet')).toBeOnTheScreen();
  });
});

describe('head to head', () => {
  function renderHeadToHead(comparisons) {
    return renderWithRace(<HeadToHeadScreen leagueId="league-1" userId="user-2" />, {
      'GET /leagues/league-1/members/user-2/head-to-head': {
        leagueName: 'Les Baroudeurs',
        own: { ...createRankingEntry(), totalPoints: 9, stageWinCount: 0 },
        rival: { ...RIVAL, totalPoints: 3, stageWinCount: 1 },
        comparisons,
      },
    });
  }

  it('reads a higher total as being behind', async () => {
    const score = { source: 'own', selection: null, jokerUsed: false };
    await renderHeadToHead([
      { stage: createScoredStage(), own: { ...score, points: 9 }, rival: { ...score, points: 3 }, gap: 6 },
    ]);

    expect(screen.getByText('points behind')).toBeOnTheScreen();
    expect(screen.getByLabelText('Stage 1: you 9, Maelle 3, gap +6')).toBeOnTheScreen();
  });

  it('has an empty state before the first result', async () => {
    await renderHeadToHead([]);

    expect(screen.getByText('Your duel with Maelle begins with the first result.')).toBeOnTheScreen();
  });
});

describe('honours', () => {
  function renderHonours(honours) {
    return renderWithRace(<HonoursScreen leagueId="league-1" />, {
      'GET /leagues/league-1/honours': {
        leagueName: 'Les Baroudeurs',
        stages: [],
        leaders: [],
        pastRaces: [],
        ...honours,
      },
    });
  }

  it('counts the winners of a stage that it does not name', async () => {
    await renderHonours({
      stages: [
        { stage: createScoredStage(), basePoints: 1, winnerCount: 1201, winners: [RIVAL], isOwnWin: false },
      ],
    });

    expect(screen.getByText('Maelle and 1,200 others')).toBeOnTheScreen();
  });

  it("shows past winners before the race's first result", async () => {
    const race = { id: 'race-0', name: 'Giro', year: 2030 };
    await renderHonours({
      pastRaces: [{ race, jerseyColor: 'pink', winner: { ...RIVAL, totalPoints: 158 } }],
    });

    expect(screen.getByText('Giro · 2030')).toBeOnTheScreen();
  });
});

describe('badges', () => {
  it('shows the progress of a locked badge', async () => {
    await renderWithRace(<BadgesScreen />);

    expect(
      screen.getByLabelText('Hat-trick, locked, 2 of 3. Pick 3 stage winners in one race.'),
    ).toBeOnTheScreen();
  });

  it('shows the date of an unlocked badge', async () => {
    const badges = [createBadge({ unlockedAt: '2030-07-11T11:00:00.000Z', progress: 3 })];
    await renderWithRace(<BadgesScreen />, { 'GET /me/badges': { badges } });

    expect(screen.getByText('11 Jul 2030')).toBeOnTheScreen();
  });
});

describe('badge celebration', () => {
  const REPORT_ROUTE = 'POST /me/badges/celebrations';

  function renderCelebration(pathname) {
    jest.mocked(usePathname).mockReturnValue(pathname);
    return renderScreen(<BadgeCelebration />, {
      'GET /me/badges/new': { codes: ['first_winner', 'comeback'] },
      [REPORT_ROUTE]: undefined,
    });
  }

  it('names every new badge in one card', async () => {
    await renderCelebration('/');

    expect(screen.getByRole('button', { name: /2 new badges/ })).toHaveTextContent(/First winner, Comeback/);
  });

  it('reports the celebration once', async () => {
    await renderCelebration('/');

    await advanceTime(60_000);

    expect(listRequests(REPORT_ROUTE)).toMatchObject([{ body: { codes: ['first_winner', 'comeback'] } }]);
  });

  it('closes by itself', async () => {
    await renderCelebration('/');

    await advanceTime(8000);

    expect(screen.queryByText('2 new badges')).toBeNull();
  });

  it('waits while the player is picking', async () => {
    await renderCelebration('/races/race-1/stages/stage-1/pick');

    expect(screen.queryByText('2 new badges')).toBeNull();
    expect(listRequests(REPORT_ROUTE)).toEqual([]);
  });
});
