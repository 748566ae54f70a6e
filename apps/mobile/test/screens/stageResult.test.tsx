import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { StageResultScreen } from '@/features/result/StageResultScreen';
import { createRace, createRider, createScoredStage } from '../support/factories';
import { listRequests, setResponses } from '../support/fakeApi';
import { advanceTime, pressButton, pressControl, renderScreen } from '../support/render';
import { createStageStatistics } from '../support/statisticsFactories';

const RACE_ROUTE = 'GET /races/race-1';
const RESULT_ROUTE = 'GET /stages/stage-1/result';

describe('Stage result', () => {
  function renderResult(stage) {
    return renderScreen(<StageResultScreen raceId="race-1" stageId="stage-1" />, {
      [RACE_ROUTE]: createRace({ stages: [stage] }),
      'GET /leagues': { leagues: [] },
      [RESULT_ROUTE]: { finishers: [{ position: 3, rider: createRider() }] },
    });
  }

  it('says how the pick did and marks it in the top 20', async () => {
    await renderResult(createScoredStage());

    expect(screen.getByText('Marchal finished 3rd')).toBeOnTheScreen();
    expect(screen.getByText('Your pick')).toBeOnTheScreen();
  });

  it('shows what the joker wiped', async () => {
    await renderResult(createScoredStage({ position: 42, jokerUsed: true, playerPoints: 0 }));

    expect(screen.getByText('−42')).toBeOnTheScreen();
  });

  it('labels a provisional result', async () => {
    await renderResult(createScoredStage({ isProvisional: true }));

    expect(screen.getByText(/Provisional result/)).toBeOnTheScreen();
  });

  it('says that a result was corrected', async () => {
    await renderResult(createScoredStage({ correctedAt: '2030-07-12T18:00:00.000Z' }));

    expect(screen.getByText(/Result corrected on/)).toBeOnTheScreen();
  });

  it('updates the top 20 when a correction arrives on screen', async () => {
    await renderResult(createScoredStage());
    setResponses({
      [RACE_ROUTE]: createRace({ stages: [createScoredStage({ correctedAt: '2030-07-13T09:00:30.000Z' })] }),
      [RESULT_ROUTE]: { finishers: [{ position: 1, rider: createRider({ name: 'Jan Novák' }) }] },
    });

    await advanceTime(60_000);

    expect(screen.getByText('Jan Novák')).toBeOnTheScreen();
  });

  it('does not read the top 20 again while the race is unchanged', async () => {
    await renderResult(createScoredStage());

    await advanceTime(60_000);

    expect(listRequests(RESULT_ROUTE)).toHaveLength(1);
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
