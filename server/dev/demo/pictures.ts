import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import express, { type Router } from 'express';

import { PLACEHOLDER_ORIGIN } from '../requestOrigin.js';

const PICTURES_PATH = '/dev/pictures';
const EMOJI_DIRECTORY = fileURLToPath(
  new URL('../../node_modules/@lobehub/fluent-emoji-3d/assets', import.meta.url),
);
const DRAWINGS_DIRECTORY = fileURLToPath(new URL('drawings', import.meta.url));
const CACHE_CONTROL = 'public, max-age=86400';

/** Each replaces `currentColor` in a drawing, so that the models of a product type differ. */
export const DRAWING_COLORS = {
  blue: '#4C8DF0',
  graphite: '#4A4763',
  green: '#2FB596',
  gold: '#E3A953',
  pink: '#F0709E',
  violet: '#8F6BE0',
};

/** `picture` is an emoji, which has one color, or the name of a drawing. */
export function buildPictureUrl(picture: string, colorName: string): string {
  const baseUrl = PLACEHOLDER_ORIGIN + PICTURES_PATH;
  if (/^[a-z-]+$/.test(picture)) return `${baseUrl}/${colorName}/${picture}.svg`;
  const codePoints = [...picture].map((character) => character.codePointAt(0)?.toString(16));
  return `${baseUrl}/${codePoints.join('-')}.webp`;
}

export async function createPictureRouter(): Promise<Router> {
  const router = express.Router();
  router.use(PICTURES_PATH, (_request, response, next) => {
    response.set({
      'Cache-Control': CACHE_CONTROL,
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    next();
  });
  router.use(PICTURES_PATH, express.static(EMOJI_DIRECTORY));
  for (const fileName of await readdir(DRAWINGS_DIRECTORY)) {
    const drawing = await readFile(join(DRAWINGS_DIRECTORY, fileName), 'utf8');
    for (const [colorName, color] of Object.entries(DRAWING_COLORS)) {
      router.get(`${PICTURES_PATH}/${colorName}/${fileName}`, (_request, response) => {
        response.type('svg').send(drawing.replaceAll('currentColor', color));
      });
    }
  }
  return router;
}
