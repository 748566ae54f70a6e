import { z } from 'zod';
import { REACTION_EMOJIS } from '../rules/chat.ts';
import { CATEGORIES } from '../rules/enums.ts';
import { publicPlayerSchema } from './accounts.ts';
import { errorResponseSchema, idSchema } from './common.ts';

const emojiSchema = z.enum(REACTION_EMOJIS).meta({ id: 'ReactionEmoji' });
const optionalPlayerSchema = publicPlayerSchema.nullable();

const recapSchema = z
  .object({
    raceId: z.string(),
    raceName: z.string(),
    category: z.enum(CATEGORIES),
    stageId: z.string(),
    stageNumber: z.int(),
    finishTown: z.string().nullable(),
    winnerNames: z.array(z.string()),
    isProvisional: z.boolean(),
    exactWinnerCount: z.int(),
    exactWinners: z.array(publicPlayerSchema).meta({ description: 'The first few who picked the winner' }),
    leader: optionalPlayerSchema,
    isNewLeader: z.boolean(),
    malusCount: z.int(),
    maluses: z
      .array(z.object({ sender: optionalPlayerSchema, target: optionalPlayerSchema }))
      .meta({ description: 'The first few maluses' }),
  })
  .meta({ id: 'Recap' });
export type Recap = z.infer<typeof recapSchema>;

export const chatMessageSchema = z
  .object({
    id: z.string(),
    leagueId: z.string(),
    kind: z.enum(['text', 'recap']),
    sequenceNumber: z.int().meta({ description: 'Orders the messages of a league' }),
    revision: z.int().meta({ description: 'Increases with each change to the message' }),
    author: optionalPlayerSchema.meta({ description: 'Null for a recap and for a deleted account' }),
    text: z.string().nullable().meta({ description: 'Null for a recap and for a deleted message' }),
    recap: recapSchema.nullable(),
    reactions: z.array(z.object({ emoji: emojiSchema, count: z.int(), isOwn: z.boolean() })),
    isDeleted: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'ChatMessage' });
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const messagePageSchema = z
  .object({
    entries: z.array(chatMessageSchema),
    nextCursor: z.string().nullable(),
    revision: z.int().meta({ description: 'The chat’s revision when the page was read' }),
  })
  .meta({ id: 'MessagePage' });
export type MessagePage = z.infer<typeof messagePageSchema>;

/** PostgreSQL cannot store NUL characters or unpaired surrogates. The length limit has its own error code. */
const messageTextSchema = z
  .string()
  .trim()
  .refine((text) => /[^\s\p{Default_Ignorable_Code_Point}]/u.test(text), 'A visible character is required')
  .refine(
    (text) => !/(?![\t\n\r])[\p{Control}\p{Surrogate}]/u.test(text),
    'Control characters other than tabs and line breaks are not allowed',
  );

export const joinPayloadSchema = z.object({ leagueId: idSchema });
export const messagePayloadSchema = z.object({
  id: idSchema.optional().meta({ description: 'Made by the client, so that a resend stores nothing new' }),
  leagueId: idSchema,
  text: messageTextSchema,
});
export type MessagePayload = z.infer<typeof messagePayloadSchema>;
export const reactPayloadSchema = z.object({ messageId: idSchema, emoji: emojiSchema });
export type ReactPayload = z.infer<typeof reactPayloadSchema>;
export const deletePayloadSchema = z.object({ messageId: idSchema });

const chatErrorSchema = errorResponseSchema.shape.error.meta({ id: 'ChatError' });
export type ChatError = z.infer<typeof chatErrorSchema>;

export const acknowledgementSchema = z
  .union([
    z.object({ ok: z.literal(true), message: chatMessageSchema.optional() }),
    z.object({ ok: z.literal(false), error: chatErrorSchema }),
  ])
  .meta({ id: 'ChatAcknowledgement' });
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;

export const deletedEventSchema = z.object({
  leagueId: z.string(),
  messageId: z.string(),
  revision: z.int(),
});
export type DeletedEvent = z.infer<typeof deletedEventSchema>;

export const reactionEventSchema = deletedEventSchema.extend({
  userId: z.string(),
  emoji: emojiSchema,
  isAdded: z.boolean(),
  count: z.int(),
});
export type ReactionEvent = z.infer<typeof reactionEventSchema>;

export const changedEventSchema = z
  .object({ leagueId: z.string() })
  .meta({ description: 'Messages changed in bulk: read GET /leagues/{id}/message-changes' });
export type ChangedEvent = z.infer<typeof changedEventSchema>;

const evictedEventSchema = z.object({
  leagueId: z.string(),
  code: z.enum(['banned', 'not_member', 'not_found']),
});
export type EvictedEvent = z.infer<typeof evictedEventSchema>;

/** The socket payloads, by their component name in the OpenAPI file. */
export const socketSchemas = {
  ChatJoinPayload: joinPayloadSchema,
  ChatMessagePayload: messagePayloadSchema,
  ChatReactPayload: reactPayloadSchema,
  ChatDeletePayload: deletePayloadSchema,
  ChatReactionEvent: reactionEventSchema,
  ChatDeletedEvent: deletedEventSchema,
  ChatChangedEvent: changedEventSchema,
  ChatEvictedEvent: evictedEventSchema,
};
