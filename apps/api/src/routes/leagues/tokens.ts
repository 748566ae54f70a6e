import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.ts';
import { createdSchema, idParamsSchema, idSchema } from '../../schemas/common.ts';
import { tokenAllowanceSchema, tokenInputSchema } from '../../schemas/tokens.ts';
import { listTokenAllowances, spendToken, withdrawBonus } from '../../services/leagues/tokens.ts';

export const tokenRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/stages/:id/tokens',
      summary: "List, per league, the caller's remaining tokens and those spent on a stage",
      access: 'player',
      params: idParamsSchema,
      response: z.object({ allowances: z.array(tokenAllowanceSchema) }),
    },
    async ({ context, caller, params }) => ({
      allowances: await listTokenAllowances(context, caller.playerKey, params.id),
    }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/leagues/:id/tokens',
      summary: 'Spend a bonus or a malus on an open stage',
      access: 'player',
      params: idParamsSchema,
      body: tokenInputSchema,
      response: createdSchema,
      status: 201,
    },
    ({ context, caller, params, body }) => spendToken(context, caller.id, params.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/leagues/:id/tokens/:tokenId',
      summary: 'Withdraw a bonus from an open stage',
      access: 'player',
      params: idParamsSchema.extend({ tokenId: idSchema }),
    },
    ({ context, caller, params }) => withdrawBonus(context, caller.playerKey, params.id, params.tokenId),
  ),
];
