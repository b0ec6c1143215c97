import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

interface FakeRequest {
  /** For example "POST /sync". */
  route: string;
  body: unknown;
  config: InternalAxiosRequestConfig;
}

export interface FakeResponse {
  status?: number;
  data?: unknown;
}

export type FakeHandlers = Record<
  string,
  (request: FakeRequest) => FakeResponse | Promise<FakeResponse>
>;

export interface FakeApi {
  adapter: AxiosAdapter;
  /** Mutable. A route without a handler fails as a network error. */
  handlers: FakeHandlers;
  requests: FakeRequest[];
}

export function createFakeApi(handlers: FakeHandlers = {}): FakeApi {
  const requests: FakeRequest[] = [];
  const adapter: AxiosAdapter = async config => {
    const route = `${config.method?.toUpperCase() ?? ''} ${new URL(config.url ?? '').pathname}`;
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    requests.push({ route, body, config });
    const handler = handlers[route];
    if (!handler) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { status = 200, data } = await handler({ route, body, config });
    const response = { status, data, config, statusText: '', headers: {} };
    if (status >= 400) {
      throw new AxiosError(
        `Status ${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        undefined,
        response,
      );
    }
    return response;
  };
  return { adapter, handlers, requests };
}
