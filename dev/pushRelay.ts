import { parsePushPayload } from '@/services/pushPayload';

import { FAKE_PUSH_TOKEN, type FakePushService } from './FakePushService';

const RECONNECT_DELAY_MS = 5000;

/** Hands the development server's pushes to `push`, and reconnects when that server restarts. */
export function connectPushRelay(apiUrl: string, push: FakePushService): void {
  const socket = new WebSocket(
    `${apiUrl.replace(/^http/, 'ws')}/dev/push?token=${FAKE_PUSH_TOKEN}`,
  );

  socket.onmessage = (event) => {
    const item = parsePushPayload({ item: String(event.data) });
    if (item) push.emitMessage(item);
  };
  socket.onclose = () => setTimeout(() => connectPushRelay(apiUrl, push), RECONNECT_DELAY_MS);
}
