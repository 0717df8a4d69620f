import type { Context } from '../../context.js';
import { createRoute, type Route } from '../../http/route.js';
import { eventOperations } from './eventContract.js';
import { recordEvents } from './events.js';

export function createEventRoutes(context: Context): Route[] {
  return [
    createRoute(eventOperations.recordEvents, ({ body }) => recordEvents(context, body.events)),
  ];
}
