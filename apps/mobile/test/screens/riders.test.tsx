import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { StagePickScreen } from '@/features/pick/StagePickScreen';
import { RiderScreen } from '@/features/riders/RiderScreen';
import { RiderSearchScreen } from '@/features/riders/RiderSearchScreen';
import { createPick, createRace, createStartList } from '../support/factories';
import { listRequests, respondWithError, withholdResponse } from '../support/fakeApi';
import { advanceTime, pressButton, pressControl, renderScreen, typeText } from '../support/render';
import { createResultSummary, createRiderStatistics } from '../support/statisticsFactories';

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
