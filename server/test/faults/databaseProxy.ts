import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

/** Relays connections to `databaseUrl`. While `isDropping`, it accepts them and relays no byte. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const state = { isDropping: false };

  function relay(source: Socket, target: Socket) {
    source
      .on('data', (chunk) => state.isDropping || target.write(chunk))
      .on('error', () => target.destroy())
      .on('close', () => target.destroy());
  }

  const server = createServer((client) => {
    const database = connect(Number(port || 5432), hostname);
    relay(client, database);
    relay(database, client);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return Object.assign(state, { url: url.href });
}
