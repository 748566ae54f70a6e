import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.ts';
import { createdSchema, idParamsSchema } from '../../schemas/common.ts';
import { operatorTeamSchema, teamChangesSchema, teamInputSchema } from '../../schemas/operatorRiders.ts';
import { categorySchema } from '../../schemas/races.ts';
import { createTeam, deleteTeam, getTeam, listTeams, updateTeam } from '../../services/operator/teams.ts';

export const operatorTeamRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/operator/teams',
      summary: 'List the teams, latest season first',
      access: 'operator',
      query: z.object({ category: categorySchema.optional() }),
      response: z.object({ teams: z.array(operatorTeamSchema) }),
    },
    async ({ context, query }) => ({ teams: await listTeams(context.db, query.category) }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/operator/teams',
      summary: 'Create a team',
      access: 'operator',
      body: teamInputSchema,
      response: createdSchema,
      status: 201,
    },
    ({ context, body }) => createTeam(context, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/operator/teams/:id',
      summary: 'Get a team',
      access: 'operator',
      params: idParamsSchema,
      response: operatorTeamSchema,
    },
    ({ context, params }) => getTeam(context.db, params.id),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/operator/teams/:id',
      summary: 'Edit a team',
      access: 'operator',
      params: idParamsSchema,
      body: teamChangesSchema,
    },
    ({ context, params, body }) => updateTeam(context, params.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/operator/teams/:id',
      summary: 'Delete a team without riders',
      access: 'operator',
      params: idParamsSchema,
    },
    ({ context, params }) => deleteTeam(context, params.id),
  ),
];
