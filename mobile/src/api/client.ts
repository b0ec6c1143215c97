import axios, { type AxiosAdapter } from 'axios';
import { convertToApiError, type ApiError } from './apiError';
import { createClient, type Client } from './generated/client';

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = Client;

interface ApiClientOptions {
  token?: string;
  /** Aborts every request of this client, so that no response arrives after sign-out. */
  signal?: AbortSignal;
  /** Called after each request; `error` is null for a success. */
  onSettled?: (error: ApiError | null) => void;
}

/** Pass the result as `client` to the generated functions. They reject with ApiError. */
export function createApiClient(
  { apiUrl, httpAdapter }: { apiUrl: string; httpAdapter: AxiosAdapter },
  { token, signal, onSettled }: ApiClientOptions = {},
): ApiClient {
  const instance = axios.create({
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    signal,
  });
  instance.interceptors.response.use(
    response => {
      onSettled?.(null);
      return response;
    },
    (error: Parameters<typeof convertToApiError>[0]) => {
      const apiError = convertToApiError(error);
      onSettled?.(apiError);
      throw apiError;
    },
  );
  return createClient({ axios: instance, baseURL: apiUrl, auth: token, throwOnError: true });
}
