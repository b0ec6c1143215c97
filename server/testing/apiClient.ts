import type { ErrorCode } from '../src/http/apiError';

interface ErrorBody {
  code: ErrorCode;
  message: string;
}

export interface ApiResponse<Body = ErrorBody> {
  status: number;
  body: Body;
}

/** `Body` is the JSON type that the test expects; it is not validated. */
type SendRequest = <Body = ErrorBody>(path: string, body?: unknown) => Promise<ApiResponse<Body>>;

export interface ApiClient extends Record<
  'get' | 'post' | 'put' | 'patch' | 'delete',
  SendRequest
> {
  /** Sends the bearer token with an otherwise raw request, for uploads and downloads. */
  fetch(path: string, init?: RequestInit): Promise<Response>;
}

export function createApiClient(baseUrl: string, token?: string): ApiClient {
  function fetchPath(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = new Headers(init.headers);
    if (token) {
      headers.set('Authorization', `Bearer ${token}`);
    }
    return fetch(`${baseUrl}${path}`, { ...init, headers });
  }

  function bindMethod(method: string): SendRequest {
    return async <Body>(path: string, body?: unknown) => {
      const jsonInit =
        body === undefined
          ? {}
          : { body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } };
      const response = await fetchPath(path, { method, ...jsonInit });
      return {
        status: response.status,
        body: (response.status === 204 ? undefined : await response.json()) as Body,
      };
    };
  }

  return {
    fetch: fetchPath,
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}
