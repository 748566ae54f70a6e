import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../schemas/common.ts';
import {
  inviteCodeSchema,
  leagueChangesSchema,
  leagueInputSchema,
  leaguePreviewSchema,
  leagueSchema,
  leagueSummarySchema,
} from '../../schemas/leagues.ts';
import { createPageSchema, searchQuerySchema } from '../../schemas/paging.ts';
import { previewInvite, replaceInviteCode } from '../../services/leagues/invites.ts';
import { joinLeague, joinLeagueByCode, leaveLeague } from '../../services/leagues/joining.ts';
import { createPrivateLeague, deleteLeague, updateLeague } from '../../services/leagues/leagues.ts';
import { listOwnLeagues } from '../../services/leagues/leagueSummaries.ts';
import { getLeague } from '../../services/leagues/leagueViews.ts';
import { browsePartnerLeagues } from '../../services/leagues/partnerLeagues.ts';

export const leagueResourceRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/leagues',
      summary: "List the caller's leagues, with their standing in the current race",
      access: 'player',
      response: z.object({ leagues: z.array(leagueSummarySchema) }),
    },
    async ({ context, caller }) => ({ leagues: await listOwnLeagues(context, caller.playerKey) }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/leagues',
      summary: 'Create a private league',
      access: 'player',
      body: leagueInputSchema,
      response: leagueSchema,
      status: 201,
    },
    ({ context, caller, body }) => createPrivateLeague(context, caller, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/partner-leagues',
      summary: 'Browse or search the partner leagues',
      access: 'player',
      query: searchQuerySchema,
      response: createPageSchema(leaguePreviewSchema),
    },
    ({ context, caller, query }) => browsePartnerLeagues(context, caller.playerKey, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/invites/:code',
      summary: 'Preview the league that has an invite code',
      access: 'player',
      params: inviteCodeSchema,
      response: leaguePreviewSchema,
    },
    ({ context, caller, params }) => previewInvite(context, caller.playerKey, params.code),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/leagues/join',
      summary: 'Join a league by its invite code',
      access: 'player',
      body: inviteCodeSchema,
      response: leagueSchema,
    },
    ({ context, caller, body }) => joinLeagueByCode(context, caller, body.code),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/leagues/:id/join',
      summary: 'Join a partner league',
      access: 'player',
      params: idParamsSchema,
      response: leagueSchema,
    },
    ({ context, caller, params }) => joinLeague(context, caller, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/leagues/:id/leave',
      summary: 'Leave a league',
      access: 'player',
      params: idParamsSchema,
    },
    ({ context, caller, params }) => leaveLeague(context, caller, params.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/leagues/:id',
      summary: "Get one of the caller's leagues",
      access: 'player',
      params: idParamsSchema,
      response: leagueSchema,
    },
    ({ context, caller, params }) => getLeague(context, caller.playerKey, params.id),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/leagues/:id',
      summary: 'Change the name or the description, as owner or manager',
      access: 'player',
      params: idParamsSchema,
      body: leagueChangesSchema,
      response: leagueSchema,
    },
    ({ context, caller, params, body }) => updateLeague(context, caller.playerKey, params.id, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/leagues/:id/code',
      summary: 'Replace the invite code, as owner',
      access: 'player',
      params: idParamsSchema,
      response: leagueSchema,
    },
    ({ context, caller, params }) => replaceInviteCode(context, caller.playerKey, params.id),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/leagues/:id',
      summary: 'Delete a league, as owner',
      access: 'player',
      params: idParamsSchema,
    },
    ({ context, caller, params }) => deleteLeague(context, caller.playerKey, params.id),
  ),
];
