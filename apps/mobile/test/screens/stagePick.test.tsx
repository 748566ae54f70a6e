import { describe, expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { StagePickScreen } from '@/features/pick/StagePickScreen';
import {
  createPick,
  createRace,
  createRider,
  createScoredStage,
  createStage,
  createStartList,
} from '../support/factories';
import { failConnection, listRequests, respondWithError, setResponses } from '../support/fakeApi';
import {
  advanceTime,
  listRenderedViews,
  pressButton,
  pressControl,
  renderScreen,
  typeText,
} from '../support/render';

const PICK_ROUTE = 'PUT /stages/stage-1/pick';

function renderStagePick(stages = [createStage()], responses = {}) {
  return renderScreen(<StagePickScreen raceId="race-1" stageId="stage-1" />, {
    'GET /races/race-1': createRace({ stages }),
    'GET /races/race-1/start-list': createStartList(),
    [PICK_ROUTE]: createPick(),
    ...responses,
  });
}

async function saveMarchal() {
  await pressControl('radio', /Léo Marchal/);
  await pressButton('Save Marchal');
}

describe('start list', () => {
  it('keeps only the riders who match the search', async () => {
    await renderStagePick();

    await typeText('Name, bib or team', 'novak');

    expect(screen.getByRole('radio')).toHaveTextContent(/Jan Novák/);
  });

  it('renders about one screen of rows on a keystroke that matches 184 riders', async () => {
    const { teams, entries } = createStartList();
    const peloton = Array.from({ length: 184 }, (_, index) => ({ ...entries[0], riderId: `rider-${index}` }));
    await renderStagePick(undefined, { 'GET /races/race-1/start-list': { teams, entries: peloton } });

    const views = await listRenderedViews(() => typeText('Name, bib or team', 'm'));

    const rowCount = views.filter(({ props }) => props.role === 'radio').length;
    expect(rowCount).toBeGreaterThan(0);
    expect(rowCount).toBeLessThan(30);
  });

  it('marks a rider who abandoned, and does not offer him', async () => {
    await renderStagePick();

    expect(screen.getByText('Out · stage 1')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /Zabala/ })).toBeNull();
  });

  it('says so when the teams are not announced', async () => {
    await renderStagePick(undefined, { 'GET /races/race-1/start-list': { teams: [], entries: [] } });

    expect(screen.getByText('The start list is to come')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('sends a team pick without a rider', async () => {
    await renderStagePick();

    await pressControl('tab', 'Team · +5');
    await pressControl('radio', /Boréal/);
    await pressButton('Save Boréal');

    expect(listRequests(PICK_ROUTE)[0].body).toEqual({ teamId: 'team-2', editedAt: expect.any(String) });
  });

  it('reads as saved once the server confirms', async () => {
    await renderStagePick();
    setResponses({ 'GET /races/race-1': createRace({ stages: [createStage({ pick: createPick() })] }) });

    await saveMarchal();

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('reads as waiting, not saved, when the server is unreachable', async () => {
    await renderStagePick(undefined, { [PICK_ROUTE]: failConnection });

    await saveMarchal();

    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('reports a pick that the server received after the deadline', async () => {
    await renderStagePick(undefined, { [PICK_ROUTE]: respondWithError(409, 'deadline_passed') });

    await saveMarchal();

    expect(screen.getByText('Deadline passed, pick not saved')).toBeOnTheScreen();
  });

  it('asks before leaving a rider chosen but not saved', async () => {
    await renderStagePick();
    await pressControl('radio', /Léo Marchal/);
    const [isExitBlocked, handleExit] = jest.mocked(usePreventRemove).mock.lastCall;

    act(() => handleExit({ data: { action: { type: 'GO_BACK' } } }));

    expect(isExitBlocked).toBe(true);
    expect(screen.getByText('You chose Léo Marchal, but haven’t saved that pick.')).toBeOnTheScreen();
  });

  it('offers the next stage without a pick', async () => {
    await renderStagePick([createStage({ pick: createPick() }), createStage({ number: 2 })]);

    await pressButton('Next: Stage 2');

    expect(router.replace).toHaveBeenCalledWith('/races/race-1/stages/stage-2/pick');
  });

  it('warns that the picked rider has abandoned', async () => {
    await renderStagePick([
      createStage({ pick: createPick({ selection: createRider({ abandonedAtStage: 1 }) }) }),
    ]);

    expect(screen.getByText(/Léo Marchal is out of the race/)).toBeOnTheScreen();
  });
});

describe('closed stage', () => {
  it('turns read-only when the deadline passes on screen', async () => {
    await renderStagePick([createStage({ deadline: '2030-07-13T09:00:02.000Z' })]);

    await advanceTime(2300);

    expect(screen.getByText('Picks are closed')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('explains a cancellation', async () => {
    await renderStagePick([createStage({ status: 'cancelled' })]);

    expect(screen.getByText('Stage cancelled')).toBeOnTheScreen();
  });
});

describe('joker', () => {
  it('takes the joker back', async () => {
    await renderStagePick([createStage({ jokerUsed: true })], { 'DELETE /races/race-1/joker': undefined });

    await pressButton('Joker played');
    await pressButton('Take it back');

    expect(listRequests('DELETE /races/race-1/joker')).toHaveLength(1);
  });

  it('offers no move once its stage is closed', async () => {
    await renderStagePick([createScoredStage({ number: 0, jokerUsed: true }), createStage()]);

    await pressButton('Joker');

    expect(screen.getByText('Joker already used')).toBeOnTheScreen();
    expect(screen.queryByText('Move it here')).toBeNull();
  });

  it('names the prologue as its stage', async () => {
    await renderStagePick([createStage({ number: 0, jokerUsed: true }), createStage()]);

    await pressButton('Joker');

    expect(screen.getByText(/Your joker is on the prologue/)).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    await renderStagePick(undefined, { [PICK_ROUTE]: failConnection });
    await saveMarchal();

    await pressButton('Joker');

    expect(screen.getByText('This needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play my joker' })).toBeDisabled();
  });
});
