import { createHmac } from 'node:crypto';

import got, { RequestError, type Response } from 'got';
import { z } from 'zod';

import type { Clock } from '../../context.js';
import type { PushReceipt, PushSender } from './pushSender.js';

const DEFAULT_TIMEOUT_MS = 10_000;

const receiptSchema = z.object({ invalidTokens: z.array(z.string()).default([]) });

interface GatewayOptions {
  /** May hold a secret, so no error quotes it. */
  url: string;
  secret: string;
  timeoutMs?: number;
}

function readReceipt({ statusCode, headers, body }: Response<string>): PushReceipt {
  if (statusCode >= 300) throw new Error(`The push gateway answered with status ${statusCode}`);
  const hasJsonBody = body !== '' && headers['content-type']?.includes('json');
  try {
    return receiptSchema.parse(hasJsonBody ? JSON.parse(body) : {});
  } catch {
    // The message of a syntax error quotes the body, which holds push tokens.
    throw new Error('The push gateway answered with JSON other than { invalidTokens: string[] }');
  }
}

/** Posts signed batches to the operator's gateway, as docs/push-gateway.md specifies. */
export function createGatewaySender(
  clock: Clock,
  { url, secret, timeoutMs = DEFAULT_TIMEOUT_MS }: GatewayOptions,
): PushSender {
  return {
    async sendBatch(messages) {
      const body = JSON.stringify({ messages });
      const timestamp = String(Math.floor(clock.getNow().getTime() / 1000));
      const signature = createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');
      try {
        const response = await got.post(url, {
          body,
          headers: {
            'content-type': 'application/json',
            'x-laqta-timestamp': timestamp,
            'x-laqta-signature': `sha256=${signature}`,
          },
          timeout: { request: timeoutMs },
          followRedirect: false,
          throwHttpErrors: false,
        });
        return readReceipt(response);
      } catch (error) {
        // The messages and properties of got's errors hold the URL.
        throw error instanceof RequestError
          ? new Error(`The push gateway request failed with ${error.code}`)
          : error;
      }
    },
  };
}
