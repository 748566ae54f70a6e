import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { MemberScreen } from '@/features/members/MemberScreen';
import { LeaguePicks } from '@/features/pick/LeaguePicks';
import { PointsBreakdown } from '@/features/result/PointsBreakdown';
import { TokenAction } from '@/features/tokens/TokenAction';
import {
  createRaceList,
  createRankingEntry,
  createRankingPage,
  createRider,
  createScoredStage,
  createStage,
} from '../support/factories';
import { failConnection, listRequests, respondWithError, setResponses } from '../support/fakeApi';
import {
  createAllowance,
  createBreakdown,
  createLeague,
  createLeagueRanking,
  createMalus,
  createMember,
  createPage,
  createScore,
} from '../support/leagueFactories';
import { advanceTime, pressButton, pressControl, renderScreen } from '../support/render';

const SPEND_ROUTE = 'POST /leagues/league-1/tokens';
const RANKING_ROUTE = 'GET /leagues/league-1/ranking';
const DIALOG_FADE_DURATION_MS = 1000;
const SECOND_LEAGUE = createLeague({ id: 'league-2', name: 'Café Ride' });

async function openTokenSheet(
  kind,
  { allowances = [createAllowance()], stage = createStage(), responses = {} } = {},
) {
  await renderScreen(<TokenAction kind={kind} stage={stage} />, {
    'GET /stages/stage-1/tokens': { allowances },
    [RANKING_ROUTE]: createLeagueRanking(),
    [SPEND_ROUTE]: { id: 'token-1' },
    ...responses,
  });
  await pressButton(new RegExp(kind, 'i'));
}

describe('bonus', () => {
  it('is played in the selected league', async () => {
    await openTokenSheet('bonus', {
      allowances: [createAllowance(), createAllowance({ league: SECOND_LEAGUE })],
    });

    await pressControl('radio', 'Café Ride');
    await pressButton('Use a bonus');

    expect(listRequests('POST /leagues/league-2/tokens')[0].body).toEqual({
      kind: 'bonus',
      stageId: 'stage-1',
    });
  });

  it('comes with a warning on the joker stage', async () => {
    await openTokenSheet('bonus', { stage: createStage({ jokerUsed: true }) });

    expect(screen.getByText(/a bonus here gains nothing/)).toBeOnTheScreen();
  });

  it('can be taken back when it was the last one', async () => {
    const stageTokens = [{ id: 'token-1', kind: 'bonus', target: null }];
    await openTokenSheet('bonus', {
      allowances: [createAllowance({ remainingBonusCount: 0, stageTokens })],
      responses: { 'DELETE /leagues/league-1/tokens/token-1': undefined },
    });

    await pressButton('Take it back');

    expect(screen.getByText('Bonus taken back')).toBeOnTheScreen();
  });

  it('leads a player without a league to the Leagues tab', async () => {
    await openTokenSheet('bonus', { allowances: [] });

    await pressButton('Create or join a league');

    expect(router.dismissTo).toHaveBeenCalledWith('/leagues');
  });
});

describe('malus', () => {
  async function targetMaelle() {
    await pressControl('radio', /6 points ahead of you/);
    await pressButton('Use on Maelle');
  }

  it('is not sent before the confirmation', async () => {
    await openTokenSheet('malus');

    await targetMaelle();

    expect(screen.getByText('Add 5 points to Maelle?')).toBeOnTheScreen();
    expect(listRequests(SPEND_ROUTE)).toEqual([]);
  });

  it('does not offer the player as a target', async () => {
    await openTokenSheet('malus');

    expect(screen.getByText('Maelle')).toBeOnTheScreen();
    expect(screen.queryByText('Lucie_R')).toBeNull();
  });

  it('is kept when the rival has received two already', async () => {
    await openTokenSheet('malus', {
      responses: { [SPEND_ROUTE]: respondWithError(422, 'malus_limit_reached') },
    });
    await targetMaelle();

    await pressButton('Send the malus');

    expect(screen.getByRole('alert')).toHaveTextContent(/You keep yours/);
  });

  it('cannot be confirmed again after its response is lost', async () => {
    await openTokenSheet('malus', { responses: { [SPEND_ROUTE]: failConnection } });
    await targetMaelle();

    await pressButton('Send the malus');
    await advanceTime(DIALOG_FADE_DURATION_MS);

    expect(screen.queryByText('Send the malus')).toBeNull();
  });

  it('offers no target once both are spent', async () => {
    await openTokenSheet('malus', { allowances: [createAllowance({ remainingMalusCount: 0 })] });

    expect(screen.getByText('0 of 2 left')).toBeOnTheScreen();
    expect(screen.queryByText('Maelle')).toBeNull();
  });

  it('loads the rivals around the player in a large league', async () => {
    const ranking = createRankingPage({ ownEntry: createRankingEntry({ rank: 4210 }) });

    await openTokenSheet('malus', { responses: { [RANKING_ROUTE]: ranking } });

    expect(listRequests(RANKING_ROUTE).at(-1).query).toMatchObject({ cursor: '4200', limit: '20' });
  });
});

describe('league picks', () => {
  const PICKS_ROUTE = 'GET /leagues/league-1/stages/stage-1/picks';
  const revealedPage = createPage(
    [
      createBreakdown({
        member: createMember({ pseudo: 'Tom' }),
        jokerUsed: true,
        maluses: [createMalus({ isBlocked: true })],
        score: null,
      }),
    ],
    { isRevealed: true },
  );

  function renderPicks(page) {
    return renderScreen(<LeaguePicks stage={createStage({ status: 'locked' })} />, {
      'GET /leagues': { leagues: [createLeague()] },
      [PICKS_ROUTE]: page,
    });
  }

  it('shows a member’s pick, joker and blocked malus', async () => {
    await renderPicks(revealedPage);

    expect(screen.getByRole('button', { name: /Tom/ })).toHaveTextContent(
      /Léo Marchal.*Joker.*Malus from Maelle, blocked by the joker/,
    );
  });

  it('asks again until the server reveals the picks', async () => {
    await renderPicks(createPage([], { isRevealed: false }));
    setResponses({ [PICKS_ROUTE]: revealedPage });

    await advanceTime(2000);

    expect(screen.getByText('Léo Marchal')).toBeOnTheScreen();
  });
});

describe('stage result', () => {
  const createResult = (overrides) => ({
    ownBreakdown: createBreakdown(overrides),
    pickDistribution: [{ selection: createRider(), pickCount: 4 }],
  });

  function renderBreakdown(response) {
    return renderScreen(<PointsBreakdown stage={createScoredStage({ position: 10 })} />, {
      'GET /leagues': { leagues: [createLeague(), SECOND_LEAGUE] },
      'GET /leagues/league-1/stages/stage-1/result': response,
      'GET /leagues/league-2/stages/stage-1/result': createResult({
        maluses: [createMalus()],
        score: createScore({ ownPoints: 15 }),
      }),
    });
  }

  it('shows the points of the league that the player selects', async () => {
    await renderBreakdown(createResult());

    await pressButton('In Les Baroudeurs');
    await pressControl('radio', /Café Ride/);

    expect(screen.root).toHaveTextContent(
      /Malus from Maelle\+5.*Stage points15The overall ranking counts 10 points/,
    );
  });

  it('counts the picks of the league', async () => {
    await renderBreakdown(createResult());

    expect(screen.getByLabelText('Léo Marchal, 4 picks, Your pick')).toBeOnTheScreen();
  });

  it('falls back to the overall points when the league’s fail to load', async () => {
    await renderBreakdown(failConnection);

    expect(screen.root).toHaveTextContent(/Stage points10.*Your points in Les Baroudeurs didn’t load/);
  });
});

describe('member', () => {
  function renderMember(breakdown, overrides = {}) {
    return renderScreen(<MemberScreen leagueId="league-1" userId="user-2" />, {
      'GET /races': createRaceList(),
      'GET /leagues/league-1': createLeague(),
      'GET /leagues/league-1/members/user-2/stages': {
        member: createMember(),
        entry: createRankingEntry(),
        stages: [createBreakdown({ stage: createScoredStage(), ...breakdown })],
        jerseyPicks: [],
        jerseyScore: null,
        ...overrides,
      },
    });
  }

  it('explains each point of a stage', async () => {
    await renderMember({ bonusUsed: true, score: createScore({ ownPoints: 5 }) });

    expect(screen.getByRole('button', { name: /Marchal/ })).toHaveTextContent(
      /Marchal finished 10th5Pau – LuchonFinishing position10Bonus−5$/,
    );
  });

  it('labels a stage filled with the median', async () => {
    await renderMember({ score: createScore({ points: 18, source: 'median' }) });

    expect(screen.getByRole('button', { name: /Before joining/ })).toHaveTextContent(/League median/);
  });

  it('adds the jersey points of a finished race', async () => {
    await renderMember(
      {},
      {
        jerseyPicks: [{ jersey: 'gc', rider: null, winner: createRider(), points: 20 }],
        jerseyScore: createScore({ basePoints: 20 }),
      },
    );

    expect(screen.root).toHaveTextContent(/Jersey points20/);
  });
});
