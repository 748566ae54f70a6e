import { eq } from 'drizzle-orm';
import { type LeagueRow, leagues } from '../../src/db/schema/leagues.ts';
import type { Context } from '../../src/dependencies.ts';
import { requireRow } from '../../src/errors/requestError.ts';
import { addMilliseconds, HOUR_MS } from '../../src/rules/time.ts';
import { joinLeague } from '../../src/services/leagues/joining.ts';
import { createLeague, setLeagueLogo } from '../../src/services/leagues/leagues.ts';
import { banMember } from '../../src/services/leagues/memberAdministration.ts';
import { spendToken } from '../../src/services/leagues/tokens.ts';
import type { Player } from '../../src/services/sessions.ts';
import { getItem } from '../random.ts';
import { MOUNTAIN_LOGO, RADIO_LOGO, renderLogo } from './leagueLogos.ts';
import type { DemoEvent, DemoSeason } from './season.ts';

export const LEAGUE_NAMES = {
  friends: 'Les Baroudeurs',
  club: 'Sunday Café Ride',
  brand: 'Cycles Valdorne',
  media: 'Fréquence Dérailleur',
};

const TOKEN_LEAD_MS = 22 * HOUR_MS;

interface LeaguePlan {
  type: LeagueRow['type'];
  name: string;
  description?: string;
  logo?: string;
  administrator: Player;
  members: Player[];
}

/** A malus on `target`, or without one a bonus, on a stage of the grand tour. */
type TokenPlan = [stageNumber: number, owner: Player, target?: Player];

export async function getDemoLeague({ db }: Context, name: string): Promise<LeagueRow> {
  return requireRow(await db.select().from(leagues).where(eq(leagues.name, name)), `League ${name}`);
}

async function addMembers(context: Context, name: string, members: Player[]): Promise<void> {
  const { id, code } = await getDemoLeague(context, name);
  for (const member of members) await joinLeague(context, member, id, code);
}

async function createDemoLeague(context: Context, plan: LeaguePlan): Promise<void> {
  const { type, name, logo, administrator, members } = plan;
  const leagueId = await createLeague(context, type, administrator.id, plan);
  if (logo) await setLeagueLogo(context, administrator.playerKey, leagueId, await renderLogo(logo));
  await addMembers(context, name, members);
}

function listLeaguePlans({ players, logins: { player, owner, manager } }: DemoSeason): LeaguePlan[] {
  return [
    {
      type: 'private',
      name: LEAGUE_NAMES.friends,
      administrator: owner,
      members: [player, ...players.slice(4, 10)],
    },
    {
      type: 'private',
      name: LEAGUE_NAMES.club,
      administrator: getItem(players, 21),
      members: [player, ...players.slice(22, 34)],
    },
    {
      type: 'partner',
      name: LEAGUE_NAMES.brand,
      description:
        'Steel frames, brazed in the Vercors. Take on our mechanics and fellow riders all season long.',
      logo: MOUNTAIN_LOGO,
      administrator: manager,
      members: [owner, player, ...players.slice(20)],
    },
    {
      type: 'partner',
      name: LEAGUE_NAMES.media,
      description: 'La ligue des auditeurs. Chaque soir, le meilleur pronostic du jour passe à l’antenne.',
      logo: RADIO_LOGO,
      administrator: manager,
      members: players.slice(8, 28),
    },
  ];
}

function listTokenEvents({ races }: DemoSeason, leagueName: string, plans: TokenPlan[]): DemoEvent[] {
  return plans.map(([stageNumber, owner, target]) => {
    const stage = getItem(races.grandTour.stages, stageNumber - 1);
    return {
      time: addMilliseconds(stage.deadline, -TOKEN_LEAD_MS),
      async run(context) {
        const league = await getDemoLeague(context, leagueName);
        const kind = target ? 'malus' : 'bonus';
        await spendToken(context, owner.id, league.id, { kind, stageId: stage.id, targetUserId: target?.id });
      },
    };
  });
}

export function listLeagueEvents(season: DemoSeason): DemoEvent[] {
  const { player, owner, manager } = season.logins;
  const rival = getItem(season.players, 4);
  const secondRival = getItem(season.players, 5);
  const lateJoiner = getItem(season.players, 10);
  const clubOwner = getItem(season.players, 21);
  const bannedPlayer = getItem(season.players, 43);
  const midRaceTime = getItem(season.races.grandTour.stages, 4).deadline;

  return [
    ...listLeaguePlans(season).map((plan): DemoEvent => ({
      time: season.startTime,
      run: (context) => createDemoLeague(context, plan),
    })),
    { time: midRaceTime, run: (context) => addMembers(context, LEAGUE_NAMES.friends, [lateJoiner]) },
    {
      time: midRaceTime,
      async run(context) {
        const league = await getDemoLeague(context, LEAGUE_NAMES.brand);
        await banMember(context, manager.playerKey, league.id, bannedPlayer.id);
      },
    },
    ...listTokenEvents(season, LEAGUE_NAMES.friends, [
      [3, owner],
      [4, secondRival, rival],
      [7, player, owner],
      [8, rival, player],
      [9, secondRival],
      [11, player],
      [11, owner, player],
      [11, rival, owner],
      [12, rival],
    ]),
    ...listTokenEvents(season, LEAGUE_NAMES.club, [
      [9, clubOwner, player],
      [11, clubOwner],
    ]),
    ...listTokenEvents(season, LEAGUE_NAMES.brand, [
      [10, player],
      [11, manager, owner],
    ]),
  ];
}
