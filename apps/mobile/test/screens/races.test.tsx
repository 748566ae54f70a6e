import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { JerseyPicksScreen } from '@/features/jerseys/JerseyPicksScreen';
import { JerseyRiderScreen } from '@/features/jerseys/JerseyRiderScreen';
import { RaceDetailScreen } from '@/features/races/RaceDetailScreen';
import { RaceListScreen } from '@/features/races/RaceListScreen';
import { OverallRankingScreen } from '@/features/ranking/OverallRankingScreen';
import { i18n } from '@/i18n';
import {
  createRace,
  createRaceList,
  createRankingEntry,
  createRankingPage,
  createRider,
  createScoredStage,
  createStage,
  createStartList,
} from '../support/factories';
import { listRequests } from '../support/fakeApi';
import { pressButton, pressControl, renderScreen } from '../support/render';

const RACE_ROUTE = 'GET /races/race-1';

describe('Race list', () => {
  it("shows only women's races under Women", async () => {
    const races = [createRace(), createRace({ id: 'race-2', name: 'Giro Donne', category: 'women' })];
    await renderScreen(<RaceListScreen />, { 'GET /races': createRaceList(races) });

    await pressControl('tab', 'Women');

    expect(screen.getByRole('button')).toHaveTextContent(/Live.*Giro Donne/);
  });

  it('explains an empty category', async () => {
    await renderScreen(<RaceListScreen />, { 'GET /races': createRaceList([]) });

    expect(screen.getByText('No races here yet')).toBeOnTheScreen();
  });
});

describe('Race detail', () => {
  it('lists a stage with its date, type, distance, pick and points', async () => {
    await renderScreen(<RaceDetailScreen raceId="race-1" />, {
      [RACE_ROUTE]: createRace({ stages: [createScoredStage()] }),
    });

    expect(screen.getByRole('button', { name: /Pau/ })).toHaveTextContent(
      /Sat 13 · Mountain · 152 kmMarchal3$/,
    );
  });

  it('says where the joker is', async () => {
    await renderScreen(<RaceDetailScreen raceId="race-1" />, {
      [RACE_ROUTE]: createRace({ stages: [createStage({ number: 9, jokerUsed: true })] }),
    });

    expect(screen.getByText(/joker used on stage 9/)).toBeOnTheScreen();
  });

  it('offers a way back, not Retry, from a deleted race', async () => {
    await renderScreen(<RaceDetailScreen raceId="race-1" />);

    expect(screen.getByText('This doesn’t exist, or has been removed.')).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();
  });

  function renderRaceAtStageSix() {
    const stages = [
      ...[1, 2, 3, 4, 5].map((number) => createScoredStage({ number })),
      createStage({ number: 6 }),
    ];
    return renderScreen(<RaceDetailScreen raceId="race-1" />, {
      'GET /races/race-1': createRace({ stages }),
    });
  }

  it("opens the race's statistics", async () => {
    await renderRaceAtStageSix();

    await pressButton('Statistics');

    expect(router.push).toHaveBeenCalledWith('/races/race-1/statistics');
  });

  it('starts two stages before the next one', async () => {
    await renderRaceAtStageSix();

    expect(screen.getAllByLabelText(/^Stage \d$/)[0]).toHaveTextContent('4');
  });

  it('shows the earlier stages on request', async () => {
    await renderRaceAtStageSix();

    await pressButton(/Show 3 earlier stages/);

    expect(screen.getByLabelText('Stage 1')).toBeOnTheScreen();
  });
});

describe('Jersey picks', () => {
  const generalPick = { jersey: 'gc', rider: createRider(), winner: null, points: null };

  it('keeps the other jerseys when one is saved', async () => {
    const jerseyPicks = [generalPick, { ...generalPick, jersey: 'kom', rider: null }];
    await renderScreen(<JerseyRiderScreen raceId="race-1" jerseyKey="kom" />, {
      [RACE_ROUTE]: createRace({ status: 'upcoming', jerseys: ['gc', 'kom'], jerseyPicks }),
      'GET /races/race-1/start-list': createStartList(),
      'PUT /races/race-1/jersey-picks': undefined,
    });

    await pressControl('radio', /Søren Holm/);
    await pressButton('Save Holm');

    expect(listRequests('PUT /races/race-1/jersey-picks')[0].body).toEqual({ gc: 'rider-1', kom: 'rider-3' });
  });

  it('is read-only once the race has started', async () => {
    await renderScreen(<JerseyPicksScreen raceId="race-1" />, {
      [RACE_ROUTE]: createRace({ jerseys: ['gc'], jerseyPicks: [generalPick] }),
    });

    expect(screen.getByText('Jersey picks closed with the first stage.')).toBeOnTheScreen();
  });

  it('shows the winner and the cost of a wrong pick', async () => {
    const jerseyPicks = [
      { ...generalPick, winner: createRider({ id: 'rider-2', name: 'Jan Novák' }), points: 20 },
    ];
    await renderScreen(<JerseyPicksScreen raceId="race-1" />, {
      [RACE_ROUTE]: createRace({ status: 'finished', jerseys: ['gc'], jerseyPicks }),
    });

    expect(screen.getByText('Won by Jan Novák')).toBeOnTheScreen();
    expect(screen.getByLabelText('20 points')).toBeOnTheScreen();
  });

  it("uses the French feminine in a women's race", async () => {
    await i18n.changeLanguage('fr');
    const race = createRace({
      status: 'upcoming',
      category: 'women',
      jerseys: ['gc'],
      jerseyPicks: [{ ...generalPick, rider: null }],
    });

    await renderScreen(<JerseyPicksScreen raceId="race-1" />, { [RACE_ROUTE]: race });

    expect(screen.getByText('Choisir une coureuse')).toBeOnTheScreen();
  });
});

describe('Overall ranking', () => {
  const leader = createRankingEntry({ userId: 'user-2', pseudo: 'Maelle', totalPoints: 25 });

  function renderRanking(page) {
    return renderScreen(<OverallRankingScreen />, { 'GET /races': createRaceList(), 'GET /rankings': page });
  }

  it("pins the player's row when it is not on the loaded pages", async () => {
    const ownEntry = createRankingEntry({ rank: 1_000_000, totalPoints: 650 });

    await renderRanking(createRankingPage({ entries: [leader], ownEntry }));

    expect(screen.getByLabelText('1,000,000th, You, 650 points')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const firstPage = createRankingPage({
      entries: [leader, createRankingEntry({ rank: 2 })],
      nextCursor: '2',
    });
    const lastPage = createRankingPage({
      entries: [createRankingEntry({ userId: 'user-3', pseudo: 'Joost', rank: 3 })],
    });

    await renderRanking(({ query }) => (query.cursor === '2' ? lastPage : firstPage));

    expect(await screen.findByText('Joost')).toBeOnTheScreen();
  });

  it("switches to the race's season", async () => {
    await renderRanking(createRankingPage());

    await pressControl('radio', 'Season 2030');

    expect(listRequests('GET /rankings').at(-1).query).toEqual({ season: '2030' });
  });

  it('shows the current race in place of one that was removed', async () => {
    await renderScreen(<OverallRankingScreen initialRaceId="race-0" />, {
      'GET /races': createRaceList(),
      'GET /rankings': createRankingPage(),
    });

    expect(screen.getByRole('radio', { name: 'Tour des Alpes' })).toBeChecked();
  });

  it('names no leader before a stage is scored', async () => {
    await renderRanking(createRankingPage({ scoredStageCount: 0, lastStageNumber: null }));

    expect(screen.getByText('On the start line')).toBeOnTheScreen();
    expect(screen.queryByText('Leader')).toBeNull();
  });
});
