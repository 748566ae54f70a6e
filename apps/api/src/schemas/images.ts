import { z } from 'zod';

export const MAX_IMAGE_BYTES = 5 * 1024 * 1024;
/** Base64 needs four characters for three bytes; the rest leaves room for the JSON around them. */
export const MAX_IMAGE_BODY_BYTES = 7 * 1024 * 1024;

export const imageUploadSchema = z
  .object({ base64: z.string().min(1).meta({ description: 'A JPEG, PNG or WebP file of at most 5 MB' }) })
  .meta({ id: 'ImageUpload' });
export type ImageUpload = z.infer<typeof imageUploadSchema>;
