import type { Logger } from 'pino';

import { connectDatabase, type Database, type DatabaseTimeouts } from './db/client.js';
import { createMarket, type Market } from './lib/market.js';
import { toMarketDate, type MarketDate } from './lib/marketDate.js';
import type { Settings } from './settings.js';

export interface Clock {
  getNow(): Date;
}

/** The dependencies that entry points build and hand to every operation. */
export interface Context {
  database: Database;
  clock: Clock;
  logger: Logger;
  market: Market;
}

export function createContext(
  settings: Settings,
  logger: Logger,
  timeouts?: DatabaseTimeouts,
): Context {
  return {
    database: connectDatabase(settings.DATABASE_URL, logger, timeouts),
    clock: { getNow: () => new Date() },
    logger,
    market: createMarket(settings.MARKET_CURRENCY, settings.MARKET_TIME_ZONE),
  };
}

export function getToday({ clock, market }: Pick<Context, 'clock' | 'market'>): MarketDate {
  return toMarketDate(clock.getNow(), market.timeZone);
}
