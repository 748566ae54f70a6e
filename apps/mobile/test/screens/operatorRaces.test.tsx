import { describe, expect, it } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useNavigation, usePreventRemove } from 'expo-router/react-navigation';
import { HistoryScreen } from '@/features/operator/audit/HistoryScreen';
import { ToDoScreen } from '@/features/operator/home/ToDoScreen';
import { OperatorNavigator } from '@/features/operator/OperatorNavigator';
import { JerseyWinnersScreen } from '@/features/operator/races/JerseyWinnersScreen';
import { OperatorRaceScreen } from '@/features/operator/races/OperatorRaceScreen';
import { RaceFormScreen } from '@/features/operator/races/RaceFormScreen';
import { OperatorStageScreen } from '@/features/operator/stages/OperatorStageScreen';
import { EditStageScreen, NewStageScreen } from '@/features/operator/stages/StageFormScreen';
import { createProfile, createRace, createStage, createStartList, START_TIME } from '../support/factories';
import { listRequests, respondWithError, setResponses, withholdResponse } from '../support/fakeApi';
import {
  createLockedStage,
  createOperatorRace,
  createStageDetail,
  createSummary,
} from '../support/operatorFactories';
import { pressButton, pressControl, renderScreen, typeText } from '../support/render';

const RACE_ROUTE = 'GET /operator/races/race-1';

describe('to-do screen', () => {
  const race = createRace();

  function renderToDo(summaryFields, responses = {}) {
    return renderScreen(<ToDoScreen />, {
      'GET /operator/summary': createSummary(summaryFields),
      ...responses,
    });
  }

  function renderFailedScoring() {
    return renderToDo(
      { failedScorings: [{ race, failedAt: START_TIME, message: 'Connection terminated' }] },
      { [RACE_ROUTE]: createOperatorRace({ isScoring: true, scoringFailedAt: START_TIME }) },
    );
  }

  it('is closed to a player', async () => {
    await renderScreen(<OperatorNavigator />, { 'GET /me': createProfile() });

    expect(screen.getByText('You don’t have access to this.')).toBeOnTheScreen();
  });

  it('says so when nothing needs doing', async () => {
    await renderToDo({});

    expect(screen.getByText('All up to date')).toBeOnTheScreen();
  });

  it.each([
    [
      /Enter the result/,
      '/operator/stages/stage-1/result',
      { stagesAwaitingResult: [{ race, stage: createLockedStage() }] },
    ],
    [/Import the stages/, '/operator/races/race-1/stages/import', { racesWithoutStages: [race] }],
    [/Import the start list/, '/operator/races/race-1/start-list/import', { racesWithoutStartList: [race] }],
    [
      /Enter the jersey winners/,
      '/operator/races/race-1/jersey-winners',
      { missingJerseyWinners: [{ race, jerseys: ['gc'] }] },
    ],
    [/Review 2 reports/, '/operator/reports', { openReportCount: 2 }],
  ])('leads from %s to %s', async (buttonName, expectedPath, summaryFields) => {
    await renderToDo(summaryFields);

    await pressButton(buttonName);

    expect(router.push).toHaveBeenCalledWith(expectedPath);
  });

  it('retries a failed scoring', async () => {
    await renderFailedScoring();

    await pressButton('Retry');

    expect(listRequests('POST /operator/races/race-1/scoring/retry')).toHaveLength(1);
  });

  it('confirms a retry whose card has left the screen', async () => {
    await renderFailedScoring();
    setResponses({
      'POST /operator/races/race-1/scoring/retry': undefined,
      'GET /operator/summary': createSummary(),
      [RACE_ROUTE]: withholdResponse,
    });

    await pressButton('Retry');

    expect(screen.getByText('Scoring started again')).toBeOnTheScreen();
  });
});

describe('races', () => {
  it('creates a race with its jerseys and their colours', async () => {
    await renderScreen(<RaceFormScreen />);
    await typeText('Name', 'Giro');
    await pressButton(/General jersey/);
    await pressControl('radio', /Pink/);
    await pressButton(/Youth jersey/);
    await pressControl('radio', /Not awarded/);

    await pressButton('Save');

    expect(listRequests('POST /operator/races')[0].body).toMatchObject({
      name: 'Giro',
      category: 'men',
      year: 2030,
      jerseys: ['gc', 'points', 'kom'],
      jerseyColors: { gc: 'pink' },
    });
  });

  it('shows an error beside an empty name', async () => {
    await renderScreen(<RaceFormScreen />);

    await pressButton('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('stays on a form whose changes are not discarded', async () => {
    await renderScreen(<RaceFormScreen />);
    await typeText('Name', 'Giro');
    const [isRemovalPrevented, handleRemoval] = usePreventRemove.mock.lastCall;

    act(() => handleRemoval({ data: { action: { type: 'GO_BACK' } } }));
    await pressButton('Cancel');

    expect(isRemovalPrevented).toBe(true);
    expect(useNavigation().dispatch).not.toHaveBeenCalled();
  });

  it('asks before removing a jersey from a race that has started', async () => {
    await renderScreen(<RaceFormScreen race={createRace({ jerseys: ['gc'] })} />);
    await pressButton(/General jersey/);
    await pressControl('radio', /Not awarded/);

    await pressButton('Save');

    expect(screen.getByText(/it can’t be added back/)).toBeOnTheScreen();
  });

  it('gives the reason when a deletion is refused', async () => {
    await renderScreen(<OperatorRaceScreen raceId="race-1" />, {
      [RACE_ROUTE]: createOperatorRace(),
      'DELETE /operator/races/race-1': respondWithError(422, 'has_picks'),
    });

    await pressButton('Delete the race');
    await pressButton('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent('Not possible: players’ picks depend on it.');
  });

  it('keeps the other jersey winners when one is entered', async () => {
    await renderScreen(<JerseyWinnersScreen raceId="race-1" />, {
      [RACE_ROUTE]: createOperatorRace({
        jerseys: ['gc', 'kom'],
        jerseyWinners: [{ jersey: 'gc', riderId: 'rider-1' }],
      }),
      'GET /races/race-1/start-list': createStartList(),
    });

    await pressButton(/Mountains jersey/);
    await pressControl('radio', /Holm/);
    await pressButton('Publish the winners');

    expect(listRequests('PUT /operator/races/race-1/jersey-winners')[0].body).toEqual({
      gc: 'rider-1',
      kom: 'rider-3',
    });
  });
});

describe('stages', () => {
  const UPDATE_ROUTE = 'PATCH /operator/stages/stage-1';

  function renderWithStage(element, stage = createStage({ hasResult: false })) {
    return renderScreen(element, {
      'GET /operator/stages/stage-1': createStageDetail({ stage }),
      [RACE_ROUTE]: createOperatorRace({ stages: [stage] }),
    });
  }

  it('reads a distance with a decimal comma', async () => {
    await renderWithStage(<NewStageScreen raceId="race-1" />);

    await typeText('Distance (km)', '182,5');
    await pressButton('Save');

    expect(listRequests('POST /operator/races/race-1/stages')[0].body.distanceKm).toBe(182.5);
  });

  it('leaves an untouched deadline out of an edit', async () => {
    await renderWithStage(<EditStageScreen stageId="stage-1" />);

    await typeText('Finish town', 'Hautacam');
    await pressButton('Save');

    expect(listRequests(UPDATE_ROUTE)[0].body).not.toHaveProperty('deadline');
  });

  it('moves a deadline to the picked minute', async () => {
    await renderWithStage(<OperatorStageScreen stageId="stage-1" />);

    await pressButton('Move the deadline');
    fireEvent(screen.getByLabelText('Closing time'), 'change', new Date('2030-07-13T12:30:45.000Z'));
    await pressButton('Save');

    expect(listRequests(UPDATE_ROUTE)[0].body).toEqual({ deadline: '2030-07-13T12:30:00.000Z' });
  });

  it.each([
    ['Close picks now', 'Close picks', 'lock'],
    ['Cancel the stage', 'Call it off', 'cancel'],
  ])('sends "%s" once, after its confirmation', async (rowName, confirmLabel, pathSuffix) => {
    await renderWithStage(<OperatorStageScreen stageId="stage-1" />);

    await pressButton(rowName);
    await pressButton(confirmLabel);

    expect(listRequests(`POST /operator/stages/stage-1/${pathSuffix}`)).toHaveLength(1);
  });

  it('does not offer to move the deadline of a closed stage', async () => {
    await renderWithStage(<OperatorStageScreen stageId="stage-1" />, createLockedStage());

    expect(screen.getByText('Awaiting result')).toBeOnTheScreen();
    expect(screen.queryByText('Move the deadline')).toBeNull();
  });
});

describe('history', () => {
  it('shows who corrected a result, why and how', async () => {
    const summary = { rowCount: 1, isProvisional: false };
    const rows = [
      {
        riderId: 'rider-1',
        riderName: 'Léo Marchal',
        before: { position: 1, status: 'finished' },
        after: { position: null, status: 'dsq' },
      },
    ];
    const record = {
      id: 1,
      createdAt: START_TIME,
      operatorPseudo: 'Odile',
      raceName: 'Tour des Alpes',
      stageNumber: 1,
      reason: 'Jury decision',
      change: { action: 'publish_result', before: summary, after: summary, rows },
    };

    await renderScreen(<HistoryScreen />, {
      'GET /operator/audit-records': { records: [record], nextCursor: null },
    });

    expect(screen.root).toHaveTextContent(/Result corrected.*Odile.*“Jury decision”/);
    expect(screen.getByLabelText('Léo Marchal, from 1 to DSQ')).toBeOnTheScreen();
  });
});
