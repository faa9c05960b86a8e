import * as v from 'valibot';
import { ROUTES, type RouteInput, type RouteName, type RouteOutput } from './contract';
import { ApiError, ErrorBodySchema } from './errors';

const REQUEST_TIMEOUT_MS = 30_000;
const ErrorTextSchema = v.pipe(v.string(), v.parseJson(), ErrorBodySchema);

interface ApiClientOptions {
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  readToken: () => Promise<string | null>;
}

/** Rejects with an `ApiError` for an error status, and with another error if no response arrives. */
export type CallApi = <Name extends RouteName>(name: Name, input: RouteInput<Name>) => Promise<RouteOutput<Name>>;

/** Returns the path of a request, with the query string of a GET. */
export function buildPath<Name extends RouteName>(name: Name, input: RouteInput<Name>): string {
  const segments: string[] = ROUTES[name].path.split('/');
  const query = new URLSearchParams();
  for (const [field, value] of Object.entries(input as Record<string, string | undefined>)) {
    if (value === undefined) continue;
    if (segments.includes(`:${field}`)) segments[segments.indexOf(`:${field}`)] = encodeURIComponent(value);
    else if (ROUTES[name].method === 'GET') query.set(field, value);
  }
  return [segments.join('/'), query.toString()].filter(Boolean).join('?');
}

/** Returns the body of a successful response, and throws the `ApiError` of any other. */
export function parseResponse<Name extends RouteName>(status: number, bodyText: string): RouteOutput<Name> {
  if (status === 200) return JSON.parse(bodyText) as RouteOutput<Name>;
  const errorBody = v.safeParse(ErrorTextSchema, bodyText);
  // A reverse proxy sends a page of its own while the server is down.
  if (!errorBody.success) throw new ApiError('unavailable', `Status ${status} without an error body`);
  const { code, message, fields } = errorBody.output;
  throw new ApiError(code, message, fields);
}

export function createApiClient({ apiUrl, fetch, readToken }: ApiClientOptions): CallApi {
  return async function callApi<Name extends RouteName>(name: Name, input: RouteInput<Name>) {
    const { method, access } = ROUTES[name];
    const body = method === 'GET' || method === 'DELETE' ? undefined : JSON.stringify(input);

    const headers: Record<string, string> = {};
    if (body) headers['Content-Type'] = 'application/json';
    const token = access === 'public' ? null : await readToken();
    if (token) headers.Authorization = `Bearer ${token}`;

    // React Native's AbortSignal has no `timeout`.
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(apiUrl + buildPath(name, input), {
        method,
        headers,
        body,
        signal: controller.signal,
      });
      return parseResponse<Name>(response.status, await response.text());
    } finally {
      clearTimeout(timeout);
    }
  };
}
