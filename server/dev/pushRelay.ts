import type { Server } from 'node:http';

import { WebSocketServer, type WebSocket } from 'ws';

import type { PushSender } from '../src/modules/alerts/pushSender.js';

export interface PushRelay extends PushSender {
  close(): void;
}

/**
 * Stands in for the push gateway. An app connects to `/dev/push?token=<push token>` and receives
 * each `InboxItem` pushed to that token as one JSON message. A disconnected app misses the push,
 * and finds the item in its inbox.
 */
export function startPushRelay(server: Server): PushRelay {
  const relay = new WebSocketServer({ server, path: '/dev/push' });
  const tokensBySocket = new WeakMap<WebSocket, string | null>();
  relay.on('connection', (socket, request) => {
    const { searchParams } = new URL(request.url ?? '', 'ws://localhost');
    tokensBySocket.set(socket, searchParams.get('token'));
    // An `error` event without a listener ends the process.
    socket.on('error', () => socket.terminate());
  });

  return {
    sendBatch: (messages) => {
      for (const { token, data } of messages) {
        for (const socket of relay.clients) {
          if (tokensBySocket.get(socket) === token) socket.send(data.item);
        }
      }
      return Promise.resolve({ invalidTokens: [] });
    },
    close: () => {
      for (const socket of relay.clients) socket.terminate();
      relay.close();
    },
  };
}
