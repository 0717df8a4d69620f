import type { Context } from '../../context.js';
import { createRoute, type Route } from '../../http/route.js';
import { listInboxItems } from './inbox.js';
import { inboxOperations } from './inboxContract.js';

export function createInboxRoutes(context: Context): Route[] {
  return [
    createRoute(inboxOperations.listInboxItems, ({ deviceId, query }) =>
      listInboxItems(context, deviceId, query.since),
    ),
  ];
}
