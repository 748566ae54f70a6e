import { eq } from 'drizzle-orm';
import sharp, { type ResizeOptions } from 'sharp';
import type { Database } from '../db/client.ts';
import { describeError } from '../db/errors.ts';
import { images } from '../db/schema/images.ts';
import { RequestError, requireRow } from '../errors/requestError.ts';
import { type ImageUpload, MAX_IMAGE_BYTES } from '../schemas/images.ts';

export const IMAGE_MEDIA_TYPE = 'image/webp';
const INPUT_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_INPUT_PIXELS = 25_000_000;

/** Re-encodes an upload as WebP. sharp writes no metadata, so a photograph's location is dropped. */
export async function encodeImage({ base64 }: ImageUpload, size: ResizeOptions): Promise<Buffer> {
  const input = Buffer.from(base64, 'base64');
  if (input.length > MAX_IMAGE_BYTES) {
    throw new RequestError(
      'payload_too_large',
      `The image has ${input.length} bytes; the limit is ${MAX_IMAGE_BYTES}`,
    );
  }
  try {
    const image = sharp(input, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true });
    const { format } = await image.metadata();
    if (!INPUT_FORMATS.includes(format))
      throw new Error(`Format ${format} is not one of ${INPUT_FORMATS.join(', ')}`);
    return await image.resize(size).webp().toBuffer();
  } catch (error) {
    throw new RequestError('invalid_image', `The image cannot be decoded: ${describeError(error)}`);
  }
}

export async function insertImage(tx: Database, content: Buffer): Promise<string> {
  const rows = await tx.insert(images).values({ content }).returning({ id: images.id });
  return requireRow(rows, 'Image').id;
}

export async function deleteImage(tx: Database, imageId: string | null): Promise<void> {
  if (imageId !== null) await tx.delete(images).where(eq(images.id, imageId));
}

export async function getImageContent(db: Database, imageId: string): Promise<Buffer> {
  return requireRow(await db.select().from(images).where(eq(images.id, imageId)), `Image ${imageId}`).content;
}
