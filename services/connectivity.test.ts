import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { ServerError } from '@/lib/api/errors';

import { reportIfUnreachable, startConnectivityMonitor } from './connectivity';

const SERVER_ERROR = new ServerError('The API answered status 503');

const getPublic = jest.fn();
let stopMonitor: () => void;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  onlineManager.setOnline(true);
  getPublic.mockReset().mockResolvedValue({ status: 'ok' });
  stopMonitor = startConnectivityMonitor({
    getPublic,
    postAnonymous: jest.fn(),
    requestAsDevice: jest.fn(),
  });
});

afterEach(() => {
  stopMonitor();
  jest.useRealTimers();
});

/** Fails a request, and returns the seconds until the app is online again. */
async function measureOutage() {
  const startTime = Date.now();
  reportIfUnreachable(SERVER_ERROR);
  while (!onlineManager.isOnline()) await jest.advanceTimersByTimeAsync(1000);
  return (Date.now() - startTime) / 1000;
}

test('failing health checks back off to one a minute', async () => {
  const checkSeconds: number[] = [];
  getPublic.mockImplementation(() => {
    checkSeconds.push(Date.now() / 1000);
    return Promise.reject(SERVER_ERROR);
  });

  reportIfUnreachable(SERVER_ERROR);
  await jest.advanceTimersByTimeAsync(200_000);

  expect(checkSeconds).toEqual([5, 15, 35, 75, 135, 195]);
});

test('a route that keeps failing is retried less and less often', async () => {
  const durations = [await measureOutage(), await measureOutage(), await measureOutage()];

  expect(durations).toEqual([5, 10, 20]);
});

test('a minute online resets the backoff', async () => {
  await measureOutage();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await measureOutage()).toBe(5);
});

test('NetInfo makes no request of its own', () => {
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;

  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});
