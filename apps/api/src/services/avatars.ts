import { eq } from 'drizzle-orm';
import type { ResizeOptions } from 'sharp';
import { profiles } from '../db/schema/accounts.ts';
import type { Context } from '../dependencies.ts';
import { RequestError, requireRow } from '../errors/requestError.ts';
import type { Profile } from '../schemas/accounts.ts';
import type { ImageUpload } from '../schemas/images.ts';
import { deleteImage, encodeImage, insertImage } from './images.ts';
import { getProfile } from './profiles.ts';
import type { Account } from './sessions.ts';

const AVATAR_SIZE: ResizeOptions = { width: 256, height: 256, fit: 'cover' };

/** Replaces the account's avatar, or removes it when `upload` is null. */
export async function setAvatar(
  { db }: Context,
  { id, isSuspended }: Account,
  upload: ImageUpload | null,
): Promise<Profile> {
  if (upload && isSuspended) throw new RequestError('account_suspended', `Account ${id} is suspended`);
  const content = upload && (await encodeImage(upload, AVATAR_SIZE));
  return db.transaction(async (tx) => {
    const rows = await tx.select().from(profiles).where(eq(profiles.id, id)).for('no key update');
    const previousImageId = requireRow(rows, `Profile ${id}`).avatarImageId;
    const avatarImageId = content && (await insertImage(tx, content));
    await tx.update(profiles).set({ avatarImageId }).where(eq(profiles.id, id));
    await deleteImage(tx, previousImageId);
    return getProfile(tx, id);
  });
}
