import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.ts';
import { idParamsSchema, idSchema, pageQuerySchema } from '../../schemas/common.ts';
import {
  bannedPlayerSchema,
  leagueMemberSchema,
  leagueSchema,
  memberParamsSchema,
} from '../../schemas/leagues.ts';
import { createPageSchema, searchQuerySchema } from '../../schemas/paging.ts';
import {
  banMember,
  listBannedPlayers,
  removeMember,
  transferOwnership,
  unbanPlayer,
} from '../../services/leagues/memberAdministration.ts';
import { listMembers } from '../../services/leagues/members.ts';

export const memberRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/leagues/:id/members',
      summary: 'List or search the members',
      access: 'player',
      params: idParamsSchema,
      query: searchQuerySchema,
      response: createPageSchema(leagueMemberSchema),
    },
    ({ context, caller, params, query }) => listMembers(context, caller.playerKey, params.id, query),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/leagues/:id/members/:userId',
      summary: 'Remove a member, as owner',
      access: 'player',
      params: memberParamsSchema,
    },
    ({ context, caller, params }) => removeMember(context, caller.playerKey, params.id, params.userId),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/leagues/:id/owner',
      summary: 'Transfer ownership to a member, as owner',
      access: 'player',
      params: idParamsSchema,
      body: z.object({ userId: idSchema }),
      response: leagueSchema,
    },
    ({ context, caller, params, body }) =>
      transferOwnership(context, caller.playerKey, params.id, body.userId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/leagues/:id/bans',
      summary: 'List the banned players, as owner or manager',
      access: 'player',
      params: idParamsSchema,
      query: pageQuerySchema,
      response: createPageSchema(bannedPlayerSchema),
    },
    ({ context, caller, params, query }) => listBannedPlayers(context, caller.playerKey, params.id, query),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/leagues/:id/bans/:userId',
      summary: 'Remove and ban a current or former member, as owner or manager',
      access: 'player',
      params: memberParamsSchema,
    },
    ({ context, caller, params }) => banMember(context, caller.playerKey, params.id, params.userId),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/leagues/:id/bans/:userId',
      summary: 'Lift a ban, as owner or manager',
      access: 'player',
      params: memberParamsSchema,
    },
    ({ context, caller, params }) => unbanPlayer(context, caller.playerKey, params.id, params.userId),
  ),
];
