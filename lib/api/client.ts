import { type AxiosError, type AxiosRequestConfig, create, isAxiosError, isCancel } from 'axios';

import { RefusalError, ServerError, UnreachableError } from './errors';
import type { Problem } from './types';

const REQUEST_TIMEOUT_MS = 10_000;

type RequestOptions = Pick<AxiosRequestConfig, 'method' | 'params' | 'data' | 'signal'>;

/** Each method resolves to the response body, or rejects with an error from `./errors`. */
export interface ApiClient {
  getPublic<Body>(path: string, options?: Pick<RequestOptions, 'params' | 'signal'>): Promise<Body>;
  postAnonymous(path: string, data: unknown): Promise<void>;
  /** Only for the device, watch and inbox routes: no other route may see the id. */
  requestAsDevice<Body>(deviceId: string, path: string, options?: RequestOptions): Promise<Body>;
}

export function createApiClient(baseUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): ApiClient {
  const http = create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    try {
      return (await http.request<Body>(config)).data;
    } catch (error) {
      throw isAxiosError<Partial<Problem>>(error) && !isCancel(error) ? toApiError(error) : error;
    }
  }

  return {
    // `max-age=0` makes the phone's HTTP cache revalidate by ETag instead of answering by itself.
    getPublic: (url, options) =>
      sendRequest({ ...options, url, headers: { 'Cache-Control': 'max-age=0' } }),
    postAnonymous: (url, data) => sendRequest({ url, method: 'POST', data }),
    requestAsDevice: (deviceId, url, options) =>
      sendRequest({ ...options, url, headers: { 'X-Device-Id': deviceId } }),
  };
}

function toApiError({ response, code: axiosCode }: AxiosError<Partial<Problem>>): Error {
  if (!response) return new UnreachableError(`The API request failed with ${axiosCode}`);

  const code = response.data?.code;
  const message = `The API answered status ${response.status} with code ${code}`;
  if (response.status === 429 || response.status >= 500) return new ServerError(message, code);
  return code === undefined ? new UnreachableError(message) : new RefusalError(message, code);
}
