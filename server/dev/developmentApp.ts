import cors from 'cors';
import express, { type Express } from 'express';

import type { Context } from '../src/context.js';
import { createApp } from '../src/http/createApp.js';
import type { ApiSettings } from '../src/settings.js';
import { createPictureRouter } from './demo/pictures.js';
import { substituteRequestOrigin } from './requestOrigin.js';

/** Chromium's upper limit. */
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** Returns the real app, plus CORS for the browser preview and the demo catalog's pictures. */
export async function createDevelopmentApp(
  context: Context,
  settings: ApiSettings,
): Promise<Express> {
  return express()
    .use(cors({ maxAge: PREFLIGHT_MAX_AGE_SECONDS }))
    .use(await createPictureRouter())
    .use(substituteRequestOrigin)
    .use(createApp(context, settings));
}
