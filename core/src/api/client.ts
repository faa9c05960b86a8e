import * as v from 'valibot';
import { ROUTES, type RouteInput, type RouteName, type RouteOutput } from './contract';
import { ApiError, ErrorBodySchema } from './errors';

const REQUEST_TIMEOUT_MS = 30_000;

interface ApiClientOptions {
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  readToken: () => Promise<string | null>;
}

/** Rejects with an `ApiError` if the server refuses the request, and with another error if it is unreachable. */
export type CallApi = <Name extends RouteName>(name: Name, input: RouteInput<Name>) => Promise<RouteOutput<Name>>;

export function createApiClient({ apiUrl, fetch, readToken }: ApiClientOptions): CallApi {
  return async function callApi<Name extends RouteName>(name: Name, input: RouteInput<Name>) {
    const { method, path, access } = ROUTES[name];
    const query = method === 'GET' ? new URLSearchParams(input as Record<string, string>).toString() : '';
    const body = method === 'GET' ? undefined : JSON.stringify(input);

    const headers: Record<string, string> = {};
    if (body) headers['Content-Type'] = 'application/json';
    const token = access === 'public' ? null : await readToken();
    if (token) headers.Authorization = `Bearer ${token}`;

    // React Native's AbortSignal has no `timeout`.
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const url = apiUrl + path + (query && `?${query}`);
      const response = await fetch(url, { method, headers, body, signal: controller.signal });
      const responseBody: unknown = await response.json();
      if (response.ok) return responseBody as RouteOutput<Name>;
      const { code, message, fields } = v.parse(ErrorBodySchema, responseBody);
      throw new ApiError(code, message, fields);
    } finally {
      clearTimeout(timeout);
    }
  };
}
