import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { LeagueFormScreen } from '@/features/operator/leagues/LeagueFormScreen';
import { OperatorLeagueScreen } from '@/features/operator/leagues/OperatorLeagueScreen';
import { AddEntryScreen } from '@/features/operator/startList/AddEntryScreen';
import { StartEntryScreen } from '@/features/operator/startList/StartEntryScreen';
import { TeamFormScreen } from '@/features/operator/teams/TeamFormScreen';
import { createRider, createStartList } from '../support/factories';
import { listRequests, respondWithError, setResponses } from '../support/fakeApi';
import { createLockedStage, createOperatorRace } from '../support/operatorFactories';
import { pressButton, pressControl, renderScreen, typeText } from '../support/render';

const START_LIST_ROUTE = 'GET /races/race-1/start-list';
const GIRARD = createRider({ id: 'rider-9', name: 'Paul Girard' });

function renderInRace(element, responses = {}) {
  return renderScreen(element, {
    'GET /operator/races/race-1': createOperatorRace({
      stages: [createLockedStage({ hasResult: true }), createLockedStage({ number: 2 })],
    }),
    [START_LIST_ROUTE]: createStartList(),
    ...responses,
  });
}

describe('start list', () => {
  const renderEntry = (riderId, responses) =>
    renderInRace(<StartEntryScreen raceId="race-1" riderId={riderId} />, responses);
  const getSentChanges = (riderId) =>
    listRequests(`PATCH /operator/races/race-1/start-list/${riderId}`)[0].body;

  it('marks an abandon at the first stage without a result', async () => {
    await renderEntry('rider-1');

    await pressControl('radio', 'Abandoned');
    await pressButton('Save');

    expect(getSentChanges('rider-1').abandonedAtStage).toBe(2);
  });

  it('unmarks an abandon', async () => {
    await renderEntry('rider-4');

    await pressControl('radio', 'Racing');
    await pressButton('Save');

    expect(getSentChanges('rider-4').abandonedAtStage).toBeNull();
  });

  it('does not resend an abandon with a new bib', async () => {
    await renderEntry('rider-4');

    await typeText('Bib', '18');
    await pressButton('Save');

    expect(getSentChanges('rider-4')).toEqual({ bib: 18, teamId: 'team-2' });
  });

  it('goes back after removing a rider', async () => {
    await renderEntry('rider-1', {
      'DELETE /operator/races/race-1/start-list/rider-1': () =>
        setResponses({ [START_LIST_ROUTE]: { teams: [], entries: [] } }),
    });

    await pressButton('Remove from the start list');
    await pressButton('Remove');

    expect(router.back).toHaveBeenCalledTimes(1);
  });

  it('offers only riders who are not entered yet', async () => {
    await renderInRace(<AddEntryScreen raceId="race-1" />, {
      'GET /operator/riders': { riders: [createRider(), GIRARD], nextCursor: null },
    });

    await pressButton('Rider, Choose');

    expect(screen.getByRole('radio')).toHaveTextContent(/Paul Girard/);
  });
});

describe('teams', () => {
  async function submitTeam(code) {
    await renderScreen(<TeamFormScreen category="women" />, {
      'POST /operator/teams': respondWithError(422, 'team_code_taken'),
    });
    await typeText('Name', 'Polder Wind');
    await typeText('Code', code);
    await pressControl('radio', 'Green');
    await pressButton('Save');
  }

  it('sends a new team with its code and colour', async () => {
    await submitTeam('PW1');

    expect(listRequests('POST /operator/teams')[0].body).toEqual({
      category: 'women',
      name: 'Polder Wind',
      code: 'PW1',
      color: '#2E9560',
    });
  });

  it('does not send a code of two characters', async () => {
    await submitTeam('PW');

    expect(listRequests('POST /operator/teams')).toEqual([]);
  });

  it('stays on the form, with the reason, when the code is taken', async () => {
    await submitTeam('PW1');

    expect(screen.getByRole('alert')).toHaveTextContent('Another team already has that code.');
    expect(router.back).not.toHaveBeenCalled();
  });
});

describe('partner leagues', () => {
  const BASTIEN = { userId: 'user-7', pseudo: 'Bastien_G', avatarUrl: null };
  const PLAYER_RESPONSES = { 'GET /operator/players': { entries: [BASTIEN], nextCursor: null } };
  const MANAGER_PATH = '/operator/leagues/league-1/managers/user-7';

  function renderLeague(managers) {
    const league = {
      id: 'league-1',
      type: 'partner',
      name: 'Radio Vélo',
      description: null,
      logoUrl: null,
      memberCount: 12,
      managers,
    };
    return renderScreen(<OperatorLeagueScreen leagueId="league-1" />, {
      ...PLAYER_RESPONSES,
      'GET /operator/leagues/league-1': league,
    });
  }

  async function chooseBastien() {
    await pressButton(/New manager/);
    await pressControl('radio', /Bastien_G/);
  }

  it('creates a league with its first manager', async () => {
    await renderScreen(<LeagueFormScreen />, PLAYER_RESPONSES);

    await typeText('League name', 'Radio Vélo');
    await chooseBastien();
    await pressButton('Save');

    expect(listRequests('POST /operator/leagues')[0].body).toEqual({
      name: 'Radio Vélo',
      description: null,
      managerId: 'user-7',
    });
  });

  it('appoints a manager', async () => {
    await renderLeague([]);

    await chooseBastien();
    await pressButton('Appoint');

    expect(listRequests(`PUT ${MANAGER_PATH}`)).toHaveLength(1);
  });

  it('removes a manager', async () => {
    await renderLeague([BASTIEN]);

    await pressButton('Remove Bastien_G as manager');
    await pressButton('Remove');

    expect(listRequests(`DELETE ${MANAGER_PATH}`)).toHaveLength(1);
  });
});
