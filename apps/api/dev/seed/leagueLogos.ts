import sharp from 'sharp';
import type { ImageUpload } from '../../src/schemas/images.ts';

export const MOUNTAIN_LOGO = `
  <rect width="100" height="100" fill="#16392e"/>
  <circle cx="68" cy="32" r="7" fill="#f2c14e"/>
  <path d="M18 70 40 32 54 56 62 44 82 70Z" fill="#f4efe2"/>`;

export const RADIO_LOGO = `
  <rect width="100" height="100" fill="#b5321f"/>
  <circle cx="50" cy="50" r="7" fill="#f4efe2"/>
  <path d="M37 37a18 18 0 0 0 0 26M63 37a18 18 0 0 1 0 26M28 28a31 31 0 0 0 0 44M72 28a31 31 0 0 1 0 44"
    fill="none" stroke="#f4efe2" stroke-width="5" stroke-linecap="round"/>`;

/** Renders SVG `shapes`, drawn in a 100 × 100 box, as a PNG upload. */
export async function renderLogo(shapes: string): Promise<ImageUpload> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 100 100">${shapes}</svg>`;
  const png = await sharp(Buffer.from(svg)).png().toBuffer();
  return { base64: png.toString('base64') };
}
