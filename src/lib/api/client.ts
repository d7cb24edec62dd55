import axios, { type AxiosResponse, type CreateAxiosDefaults, isAxiosError } from 'axios';

import { AppError, toAppError } from './errors';
import { type Client, createClient } from './generated/client';

export type ApiClient = Client;

interface ApiClientOptions {
  serverUrl: string;
  adapter: CreateAxiosDefaults['adapter'];
  getToken?: () => string | undefined;
  onSessionExpired?: () => void;
}

/** Longer than the 20 seconds for which the server holds a push. */
const REQUEST_TIMEOUT_MS = 30_000;

/**
 * A captive portal answers any request with status 200 and an HTML page. A caller that asks for
 * text validates it.
 */
function requireApiResponse(response: AxiosResponse): AxiosResponse {
  const isUnparsed = response.status === 204 || response.config.responseType === 'text';
  if (isUnparsed || (typeof response.data === 'object' && response.data !== null)) return response;
  throw new AppError('server_unreachable', `The response to ${response.config.url} is not JSON.`);
}

/** A request that was sent before the user entered their password again says nothing new. */
function hasReplacedToken(error: unknown, currentToken: string | undefined): boolean {
  if (!currentToken || !isAxiosError(error)) return false;
  return error.config?.headers.Authorization !== `Bearer ${currentToken}`;
}

/** Creates the `client` for the generated functions, which then reject with an `AppError`. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const instance = axios.create({
    adapter: options.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  instance.interceptors.response.use(requireApiResponse, (cause: unknown) => {
    const error = toAppError(cause);
    if (error.code === 'session_expired' && !hasReplacedToken(cause, options.getToken?.()))
      options.onSessionExpired?.();
    throw error;
  });
  return createClient({
    axios: instance,
    baseURL: options.serverUrl,
    auth: options.getToken,
    throwOnError: true,
  });
}
