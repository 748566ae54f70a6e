import { z } from 'zod';
import { defineRoute } from '../http/defineRoute.ts';
import { messagePageSchema } from '../schemas/chat.ts';
import { idParamsSchema, pageQuerySchema } from '../schemas/common.ts';
import { listChangedMessages, listMessages, markMessagesRead } from '../services/chat/history.ts';

export const messageRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/leagues/:id/messages',
      summary: 'List a league’s messages, newest first',
      access: 'player',
      params: idParamsSchema,
      query: pageQuerySchema,
      response: messagePageSchema,
    },
    ({ context, caller, params, query }) => listMessages(context.db, caller.playerKey, params.id, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/leagues/:id/message-changes',
      summary: 'List the messages posted or changed after the revision given as cursor, oldest change first',
      access: 'player',
      params: idParamsSchema,
      query: pageQuerySchema,
      response: messagePageSchema,
    },
    ({ context, caller, params, query }) =>
      listChangedMessages(context.db, caller.playerKey, params.id, query),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/leagues/:id/read-marker',
      summary: 'Mark the messages up to a sequence number as read',
      access: 'player',
      params: idParamsSchema,
      body: z.object({ sequenceNumber: z.int().min(0) }),
    },
    ({ context, caller, params, body }) =>
      markMessagesRead(context.db, caller.playerKey, params.id, body.sequenceNumber),
  ),
];
