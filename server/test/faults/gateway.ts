import type { ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { eq } from 'drizzle-orm';

import { alerts } from '../../src/db/schema/notifications.js';
import type { PushMessage } from '../../src/modules/alerts/pushSender.js';
import { startLoopbackServer } from '../loopbackServer.js';
import type { TestContext } from '../testContext.js';
import { waitUntil } from './faultContext.js';

/** Starts a push gateway that leaves the response to its first batch to the test. */
export async function startGateway() {
  const batches: PushMessage[][] = [];
  let firstResponse: ServerResponse | undefined;
  const url = await startLoopbackServer((request, response) => {
    void json(request).then((body) => {
      batches.push((body as { messages: PushMessage[] }).messages);
      if (firstResponse) response.end();
      else firstResponse = response;
    });
  });

  async function waitForFirstResponse() {
    await waitUntil(() => firstResponse !== undefined);
    return firstResponse!;
  }

  return { url, batches, waitForFirstResponse };
}

export function waitUntilPushesAreSent({ database }: TestContext) {
  return waitUntil(
    async () => (await database.$count(alerts, eq(alerts.pushStatus, 'pending'))) === 0,
  );
}
