import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { StagePickScreen } from '@/features/pick/StagePickScreen';
import { RaceDetailScreen } from '@/features/races/RaceDetailScreen';
import { StageResultScreen } from '@/features/result/StageResultScreen';
import { RiderScreen } from '@/features/riders/RiderScreen';
import { RiderSearchScreen } from '@/features/riders/RiderSearchScreen';
import {
  createPick,
  createRace,
  createRider,
  createScoredStage,
  createStage,
  createStartList,
} from '../support/factories';
import { listRequests, respondWithError, withholdResponse } from '../support/fakeApi';
import { advanceTime, pressButton, pressControl, renderScreen, typeText } from '../support/render';
import {
  createResultSummary,
  createRiderStatistics,
  createStageStatistics,
} from '../support/statisticsFactories';

describe('form guide', () => {
  const GUIDE_ROUTE = 'GET /stages/stage-1/form-guide';
  const PICK_ROUTE = 'PUT /stages/stage-1/pick';

  function renderStagePick(responses = {}) {
    const placings = [
      { position: 1, status: 'finished' },
      { position: null, status: 'dnf' },
      { position: 18, status: 'finished' },
    ];
    return renderScreen(<StagePickScreen raceId="race-1" stageId="stage-1" />, {
      'GET /races/race-1': createRace(),
      'GET /races/race-1/start-list': createStartList(),
      [GUIDE_ROUTE]: {
        stageType: 'mountain',
        placingsByRider: { 'rider-1': placings },
        shortlist: [createResultSummary({ riderId: 'rider-3' })],
      },
      [PICK_ROUTE]: createPick(),
      ...responses,
    });
  }

  it("shows a rider's last three results", async () => {
    await renderStagePick();

    expect(screen.getByLabelText('Last results: 1, DNF, 18')).toBeOnTheScreen();
  });

  it('selects a shortlisted rider from the row that gives the reason', async () => {
    await renderStagePick();

    await pressControl('radio', /2 wins in 5 stages/);

    expect(screen.getByRole('button', { name: 'Save Holm' })).toBeOnTheScreen();
  });

  it('hides the shortlist during a search', async () => {
    await renderStagePick();

    await typeText('Name, bib or team', 'novak');

    expect(screen.queryByText('Best in the mountains')).toBeNull();
  });

  it('opens a rider from the bib', async () => {
    await renderStagePick();

    await pressControl('link', 'Statistics of Jan Novák');

    expect(router.push).toHaveBeenCalledWith({
      pathname: '/riders/[riderId]',
      params: { riderId: 'rider-2', raceId: 'race-1' },
    });
  });

  it.each([
    ['fails', respondWithError(500, 'internal_error')],
    ['is still loading', withholdResponse],
  ])('saves a pick when the guide %s', async (_state, response) => {
    await renderStagePick({ [GUIDE_ROUTE]: response });

    await pressControl('radio', /Léo Marchal/);
    await pressButton('Save Marchal');

    expect(listRequests(PICK_ROUTE)).toMatchObject([{ body: { riderId: 'rider-1' } }]);
  });

  it('renders about one screen of rows for a search that matches 184 riders', async () => {
    const { teams, entries } = createStartList();
    const peloton = Array.from({ length: 184 }, (_, index) => ({
      ...entries[0],
      riderId: `rider-${index}`,
      bib: index + 1,
    }));
    await renderStagePick({ 'GET /races/race-1/start-list': { teams, entries: peloton } });

    await typeText('Name, bib or team', 'm');

    expect(screen.getAllByText('Léo Marchal').length).toBeLessThan(30);
  });
});

describe('stage statistics', () => {
  function renderResult(statistics = createStageStatistics(), adapters = {}) {
    const stages = [createScoredStage({ position: 1 }), createScoredStage({ number: 2, position: 3 })];
    const responses = {
      'GET /races/race-1': createRace({ stages }),
      'GET /stages/stage-2/result': { finishers: [] },
      'GET /stages/stage-2/statistics': statistics,
    };
    return renderScreen(<StageResultScreen raceId="race-1" stageId="stage-2" />, responses, adapters);
  }

  it('compares the pick with all others', async () => {
    await renderResult();

    expect(screen.getByText('Better than 71% of picks · average 17.4')).toBeOnTheScreen();
  });

  it('does not round a few exact winners to 0%', async () => {
    await renderResult(createStageStatistics({ exactWinnerShare: 0.001 }));

    await pressControl('tab', 'Statistics');

    expect(screen.getByText('<1%')).toBeOnTheScreen();
  });

  it("keeps the player's own pick in a collapsed distribution", async () => {
    const distribution = [7, 6, 5, 4, 3, 2, 1].map((pickCount) => ({
      selection: createRider({ id: `rider-${pickCount}` }),
      pickCount,
    }));
    await renderResult(createStageStatistics({ distribution }));

    await pressControl('tab', 'Statistics');

    expect(screen.getByLabelText('Léo Marchal, 1 pick, Your pick')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Show 1 more' })).toBeOnTheScreen();
  });

  it('shares the result as text', async () => {
    const { shareSheet } = await renderResult();

    await pressButton('Share my result');

    expect(shareSheet.shareText).toHaveBeenCalledWith(
      [
        '🚴 Dossard · Tour des Alpes · Stage 2',
        'Marchal finished 3rd · 3 points',
        'Better than 71% of picks · average 17.4',
        '🟨🟩',
        'Lowest score wears yellow. Can you go lower?',
      ].join('\n'),
    );
  });

  it('says so when the share sheet fails', async () => {
    await renderResult(undefined, {
      shareSheet: { shareText: () => Promise.reject(new Error('Unavailable')) },
    });

    await pressButton('Share my result');

    expect(screen.getByText('Sharing didn’t open. Try again.')).toBeOnTheScreen();
  });
});

describe('race detail', () => {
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

describe('rider', () => {
  const RIDER_ROUTE = 'GET /riders/rider-1/statistics';

  function renderRider(statistics = createRiderStatistics()) {
    return renderScreen(<RiderScreen riderId="rider-1" initialRaceId="race-1" />, {
      [RIDER_ROUTE]: statistics,
    });
  }

  it('gives the sample size of the average position', async () => {
    await renderRider();

    expect(screen.getByText('Over 4 finishes')).toBeOnTheScreen();
  });

  it('switches from one race to all', async () => {
    await renderRider();

    await pressButton('Tour des Alpes');
    await pressControl('radio', /All races/);

    expect(listRequests(RIDER_ROUTE).map(({ query }) => query)).toEqual([{ raceId: 'race-1' }, {}]);
  });

  it('has an empty state before the first result', async () => {
    await renderRider(createRiderStatistics({ results: [], stageTypes: [] }));

    expect(screen.getByText('No result yet')).toBeOnTheScreen();
  });

  it('opens from a search', async () => {
    const { rider } = createRiderStatistics();
    await renderScreen(<RiderSearchScreen />, {
      'GET /riders': ({ query }) => ({ entries: query.search === 'mar' ? [rider] : [], nextCursor: null }),
    });

    await typeText('Rider’s name', 'mar');
    await advanceTime(250);
    await pressButton(/Léo Marchal/);

    expect(router.push).toHaveBeenCalledWith({
      pathname: '/riders/[riderId]',
      params: { riderId: 'rider-1' },
    });
  });
});
