import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { HomeScreen } from '@/features/home/HomeScreen';
import { HowToPlayScreen } from '@/features/howToPlay/HowToPlayScreen';
import {
  createHome,
  createPick,
  createRace,
  createRankingEntry,
  createScoredStage,
  createStage,
} from '../support/factories';
import { failConnection, setResponses, withholdResponse } from '../support/fakeApi';
import { advanceTime, listRenderedViews, pressButton, renderScreen } from '../support/render';

function renderHome(...races) {
  return renderScreen(<HomeScreen />, { 'GET /home': createHome({ races }) });
}

describe('Home', () => {
  it('says "No pick yet" for the next stage', async () => {
    await renderHome(createRace());

    expect(screen.getByText('No pick yet')).toBeOnTheScreen();
  });

  it('shows the saved pick', async () => {
    await renderHome(createRace({ stages: [createStage({ pick: createPick() })] }));

    expect(screen.getByText('Léo Marchal')).toBeOnTheScreen();
  });

  it('counts down to the deadline', async () => {
    await renderHome(createRace());

    await advanceTime(3300);

    expect(screen.getByRole('timer')).toHaveTextContent('01:59:57');
  });

  it('renders only the countdown again on a tick', async () => {
    await renderHome(createRace());

    const views = await listRenderedViews(() => advanceTime(1300));

    expect(views.map(({ props }) => props.role)).toEqual(['timer']);
  });

  it('moves on to the following stage when a deadline passes', async () => {
    await renderHome(
      createRace({
        stages: [createStage({ deadline: '2030-07-13T09:00:01.000Z' }), createStage({ number: 2 })],
      }),
    );

    await advanceTime(1300);

    expect(screen.getByText('Tour des Alpes · Stage 2')).toBeOnTheScreen();
    expect(screen.getByText('Stage 1 · awaiting result')).toBeOnTheScreen();
  });

  it('puts the race that closes first on top', async () => {
    const earlierStage = createStage({ id: 'stage-w', deadline: '2030-07-13T10:00:00.000Z' });
    await renderHome(createRace(), createRace({ id: 'race-2', stages: [earlierStage] }));

    expect(screen.getAllByRole('timer')[0]).toHaveTextContent('01:00:00');
  });

  it.each([
    { position: 'below', deadline: '2030-07-13T11:00:00.000Z', firstText: /No pick yet/ },
    { position: 'above', deadline: '2030-07-20T11:00:00.000Z', firstText: /The race is over/ },
  ])('puts a finished race $position one that closes at $deadline', async ({ deadline, firstText }) => {
    await renderHome(
      createRace({ stages: [createStage({ deadline })] }),
      createRace({ id: 'race-2', status: 'finished', stages: [createScoredStage()] }),
    );

    expect(screen.getAllByText(/No pick yet|The race is over/)[0]).toHaveTextContent(firstText);
  });

  it('shows the rank, its movement and the total', async () => {
    const ownEntry = createRankingEntry({ rank: 212, totalPoints: 164, movement: 38 });
    await renderHome(createRace({ stages: [createScoredStage()], ownEntry }));

    expect(screen.getByText('212')).toBeOnTheScreen();
    expect(screen.getByLabelText('up 38 places')).toBeOnTheScreen();
    expect(screen.getByText('164')).toBeOnTheScreen();
  });

  it('explains the total of a player who arrives mid-race', async () => {
    await renderHome(createRace({ stages: [createScoredStage({ pick: null, playerPoints: 50 })] }));

    expect(screen.getByText(/Each missed stage counts 50 points/)).toBeOnTheScreen();
  });

  it('opens the last result', async () => {
    await renderHome(createRace({ stages: [createScoredStage()] }));

    await pressButton(/Stage 1/);

    expect(router.push).toHaveBeenCalledWith('/races/race-1/stages/stage-1/result');
  });

  it('offers the first stage of an upcoming race when none is live', async () => {
    await renderHome(
      createRace({ status: 'upcoming', stages: [createStage({ deadline: '2030-07-16T13:30:00.000Z' })] }),
    );

    expect(screen.getByText('Coming up')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('3d 4h');
  });

  it('explains an empty calendar', async () => {
    await renderHome();

    expect(screen.getByText('The peloton is resting')).toBeOnTheScreen();
  });

  it('is complete after one response', async () => {
    await renderScreen(<HomeScreen />, {
      'GET /home': createHome(),
      'GET /races/race-1/start-list': withholdResponse,
      'GET /stages/stage-1/form-guide': withholdResponse,
    });

    expect(screen.getByRole('button', { name: 'Make my pick' })).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('shows the cached stage while it loads again', async () => {
    await renderHome(createRace());
    screen.unmount();
    await advanceTime(60_000);

    await renderScreen(<HomeScreen />, { 'GET /home': withholdResponse });

    expect(screen.getByText('Pau – Luchon')).toBeOnTheScreen();
  });

  it('shows a skeleton while it loads', async () => {
    await renderScreen(<HomeScreen />, { 'GET /home': withholdResponse });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    await renderScreen(<HomeScreen />, { 'GET /home': failConnection });
    setResponses({ 'GET /home': createHome() });

    await pressButton('Retry');

    expect(screen.getByText('Pau – Luchon')).toBeOnTheScreen();
  });
});

it('prints the rule values in How to play', async () => {
  await renderScreen(<HowToPlayScreen />);

  expect(screen.getByText(/2 bonuses \(−5 for you\) and 2 maluses \(\+5 for a rival\)/)).toBeOnTheScreen();
});
