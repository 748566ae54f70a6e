import { z } from 'zod';
import type { Database } from '../../db/client.ts';
import { localeSchema } from '../../schemas/accounts.ts';
import { defineBatchJob, enqueueBatches, type NotificationType } from './delivery.ts';

const chatPushSchema = z.object({
  text: z.record(localeSchema, z.object({ title: z.string(), body: z.string() })),
  route: z.string(),
  raceId: z.string().optional(),
});
type ChatPush = z.infer<typeof chatPushSchema>;

export const chatNotification: NotificationType<ChatPush> = {
  job: defineBatchJob('send_chat_pushes', chatPushSchema, 'urgent'),
  category: 'chat',
  composePushes: (_context, { text, route }, recipients) =>
    recipients.map((recipient) => ({ recipient, route, ...text[recipient.locale] })),
};

/** Notifies those of `playerKeys` who have a device and chat notifications on, each in their language. */
export function enqueueChatPush(db: Database, playerKeys: number[], push: ChatPush): Promise<void> {
  return enqueueBatches(db, chatNotification, push, playerKeys);
}
