import express, { type Express } from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet, { type HelmetOptions } from 'helmet';

import type { Context } from '../context.js';
import { quoteValue } from '../lib/quoteValue.js';
import { createCatalogRoutes } from '../modules/catalog/catalogRoutes.js';
import { getCatalogVersion } from '../modules/catalog/catalogVersion.js';
import { createCouponRoutes } from '../modules/coupons/couponRoutes.js';
import { createDeviceRoutes } from '../modules/devices/deviceRoutes.js';
import { createEventRoutes } from '../modules/events/eventRoutes.js';
import { createHealthRoutes } from '../modules/health/healthRoutes.js';
import { createInboxRoutes } from '../modules/inbox/inboxRoutes.js';
import { createSearchRoutes } from '../modules/search/searchRoutes.js';
import { createShareRoutes } from '../modules/share/shareRoutes.js';
import { createWatchRoutes } from '../modules/watches/watchRoutes.js';
import type { ApiSettings } from '../settings.js';
import { createErrorHandler } from './errorHandler.js';
import { ProblemError } from './problem.js';
import { createRequestLog } from './requestLog.js';
import { createResponseCache } from './responseCache.js';
import type { Route } from './route.js';

const MAX_BODY_SIZE = '32kb';
const RATE_WINDOW_SECONDS = 60;

// Headers are a large part of a small response, so those for obsolete browsers are left out.
const SECURITY_HEADERS: HelmetOptions = {
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

function createRoutes(context: Context, settings: ApiSettings): Route[] {
  const listCache = createResponseCache(() => getCatalogVersion(context));
  return [
    ...createCatalogRoutes(context, settings.PUBLIC_BASE_URL, listCache),
    ...createSearchRoutes(context, settings.PUBLIC_BASE_URL, listCache),
    ...createShareRoutes(context, settings),
    ...createCouponRoutes(context),
    ...createDeviceRoutes(context),
    ...createWatchRoutes(context, settings.PUBLIC_BASE_URL),
    ...createInboxRoutes(context),
    ...createEventRoutes(context),
    ...createHealthRoutes(context),
  ];
}

export function createApp(context: Context, settings: ApiSettings): Express {
  const app = express();
  app.set('trust proxy', settings.TRUST_PROXY);

  app.use(createRequestLog(context.logger));
  app.use(helmet(SECURITY_HEADERS));
  app.use(
    rateLimit({
      windowMs: RATE_WINDOW_SECONDS * 1000,
      limit: settings.RATE_LIMIT_PER_MINUTE,
      // Its checks print the client's address to the console.
      validate: false,
      // One client's remaining count does not belong in a response that a CDN may share.
      legacyHeaders: false,
      handler: (_request, response, next, { limit }) => {
        response.setHeader('Retry-After', RATE_WINDOW_SECONDS);
        next(new ProblemError('rate_limited', `More than ${String(limit)} requests in one minute`));
      },
    }),
  );
  app.use(express.json({ limit: MAX_BODY_SIZE }));

  for (const { method, path, handler } of createRoutes(context, settings)) {
    app[method](path, handler);
  }

  app.use((request) => {
    throw new ProblemError(
      'route_not_found',
      `No route for ${request.method} ${quoteValue(request.path)}`,
    );
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
