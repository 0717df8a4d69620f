import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { Problem, ProblemCode } from '@/lib/api/types';

import {
  type OperationId,
  STUB_ROUTES,
  type StubData,
  StubProblem,
  type StubRequest,
} from './stubRoutes';

const PROBLEM_STATUSES: Partial<Record<ProblemCode, number>> = {
  route_not_found: 404,
  product_not_found: 404,
  watchlist_full: 409,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
};

/** `no_network` drops the request. `lost_response` applies it, then drops the connection. */
type Failure = ProblemCode | 'no_network' | 'lost_response' | 'captive_portal';
type Target = OperationId | 'all';

export interface StubServer {
  url: string;
  /** Tests read and change it freely. */
  data: StubData;
  requests: StubRequest[];
  getRequests(operationId: OperationId): StubRequest[];
  /** Until `recover` is called. */
  fail(target: Target, failure: Failure): void;
  recover(): void;
  /** Delays requests to `target` until the returned function is called. */
  delay(target: Target): () => void;
}

const openServers = new Set<ReturnType<typeof createServer>>();

afterEach(() => {
  openServers.forEach((server) => server.close().closeAllConnections());
  openServers.clear();
});

/** Serves the API from memory on a free local port, until the end of the test. */
export async function startStubServer(initialData: Partial<StubData> = {}): Promise<StubServer> {
  const data: StubData = {
    products: [],
    pricePoints: {},
    offers: {},
    coupons: [],
    watches: [],
    watchLimit: 200,
    inboxItems: [],
    nextSince: new Date().toISOString(),
    devices: {},
    events: [],
    ...initialData,
  };
  const requests: StubRequest[] = [];
  const failures = new Map<Target, Failure>();
  const delays = new Map<Target, Promise<void>>();

  async function handleRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const request = await parseRequest(message);
    const { operationId } = request;
    requests.push(request);
    await (delays.get(operationId) ?? delays.get('all'));

    const failure = failures.get(operationId) ?? failures.get('all');
    if (failure === 'no_network') return void response.destroy();
    if (failure === 'captive_portal') return void response.end('<h1>Sign in to Wi-Fi</h1>');
    if (failure && failure !== 'lost_response') throw new StubProblem(failure);

    const body = STUB_ROUTES[operationId][1](data, request);
    if (failure) response.destroy();
    else sendJson(response, body ? 200 : 204, body);
  }

  const server = createServer((message, response) => {
    handleRequest(message, response).catch((error: unknown) => sendProblem(response, error));
  });
  openServers.add(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    data,
    requests,
    getRequests: (operationId) => requests.filter((request) => request.operationId === operationId),
    fail: (target, failure) => void failures.set(target, failure),
    recover: () => failures.clear(),
    delay(target) {
      let release = (): void => undefined;
      delays.set(target, new Promise((resolve) => (release = resolve)));
      return release;
    },
  };
}

async function parseRequest(message: IncomingMessage): Promise<StubRequest> {
  const [path, queryString] = (message.url ?? '').split('?');
  const bodyText = await text(message);

  for (const [operationId, [pattern]] of Object.entries(STUB_ROUTES)) {
    const match = new RegExp(`^${pattern.replace(':id', '([^/]+)')}$`).exec(
      `${message.method} ${path}`,
    );
    if (!match) continue;
    return {
      operationId: operationId as OperationId,
      id: decodeURIComponent(match[1] ?? ''),
      query: Object.fromEntries(new URLSearchParams(queryString)),
      headers: message.headers,
      body: bodyText ? JSON.parse(bodyText) : undefined,
    };
  }
  throw new StubProblem('route_not_found');
}

function sendProblem(response: ServerResponse, error: unknown): void {
  const code = error instanceof StubProblem ? error.code : 'internal_error';
  const status = PROBLEM_STATUSES[code] ?? 400;
  sendJson(response, status, {
    title: code,
    status,
    code,
    detail: String(error),
  } satisfies Problem);
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}
