import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { Platform } from 'react-native';

import type { UserResponse } from '@/shared/lib/generated';

/** `offline` is also reported by NetInfo; `unreachable` and `timeout` show only in failed calls. */
export type NetworkState = 'online' | 'offline' | 'unreachable' | 'timeout';

interface FakeRequest<Body = unknown> {
  params: Record<string, string>;
  query: URLSearchParams;
  body: Body;
  user: UserResponse | undefined;
}

export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

function waitForDuration(milliseconds: number | undefined) {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

/** Matches "GET /products/1" against "GET /products/:id". Returns the parameters, or null. */
function matchRoute(pattern: string, requestLine: string) {
  const match = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
  return match && { ...match.groups };
}

/** An in-memory server behind the app's real HTTP client. Tests add the routes that they need. */
export class FakeApi {
  network: NetworkState = 'online';
  /** The delay between the server handling a request and the app receiving the response. */
  latencyMs = 0;
  /** Accounts by id. An account's id is also its identity token. */
  readonly users = new Map<string, UserResponse>();
  private readonly userIdsByToken = new Map<string, string>();
  private readonly routes: { pattern: string; handler: (request: FakeRequest) => unknown }[] = [];
  private readonly requestLog: { requestLine: string; request: FakeRequest }[] = [];
  private sessionCount = 0;

  constructor() {
    this.addRoute('GET /health', () => ({}));
    this.addRoute<{ identityToken: string }>('POST /auth/session', ({ body }) => {
      const user = this.users.get(body.identityToken);
      if (!user) throw new FakeApiError(401, 'invalid_identity_token', 'Token refused.');
      return { user, token: this.createSession(user) };
    });
    this.addMemberRoute('DELETE /auth/session', () => undefined);
    this.addMemberRoute('GET /me', ({ user }) => user);
    this.addMemberRoute('GET /list', () => ({ items: [] }));
  }

  /** A later route takes precedence. `handler` may be async, and may throw a `FakeApiError`. */
  addRoute<Body>(pattern: string, handler: (request: FakeRequest<Body>) => unknown) {
    this.routes.unshift({ pattern, handler: (request) => handler(request as FakeRequest<Body>) });
  }

  addMemberRoute<Body>(
    pattern: string,
    handler: (request: FakeRequest<Body> & { user: UserResponse }) => unknown,
  ) {
    this.addRoute<Body>(pattern, ({ user, ...request }) => {
      if (!user) throw new FakeApiError(401, 'unauthorized', 'Sign in to continue.');
      return handler({ ...request, user });
    });
  }

  createSession(user: UserResponse) {
    const token = `session-token-${++this.sessionCount}`;
    this.users.set(user.id, user);
    this.userIdsByToken.set(token, user.id);
    return token;
  }

  expireSessions() {
    this.userIdsByToken.clear();
  }

  /** The requests matching `pattern` that reached the server, oldest first. */
  getRequests(pattern: string) {
    return this.requestLog
      .filter(({ requestLine }) => matchRoute(pattern, requestLine))
      .map(({ request }) => request);
  }

  /** The axios adapter. It fails with the error codes that each platform produces. */
  readonly handleRequest = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    if (this.network === 'timeout') {
      await waitForDuration(config.timeout);
      throw new AxiosError('Timeout', Platform.OS === 'ios' ? 'ETIMEDOUT' : 'ERR_NETWORK', config);
    }
    if (this.network !== 'online') throw new AxiosError('Network Error', 'ERR_NETWORK', config);

    const { latencyMs } = this;
    const response = { config, headers: {}, statusText: '' };
    try {
      return { ...response, status: 200, data: JSON.stringify(await this.dispatchRequest(config)) };
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      const { status, code, message } = error;
      const data = { error: code, message };
      throw new AxiosError(message, 'ERR_BAD_REQUEST', config, null, { ...response, status, data });
    } finally {
      if (latencyMs > 0) await waitForDuration(latencyMs);
    }
  };

  private dispatchRequest({ method, url, data, headers }: InternalAxiosRequestConfig<unknown>) {
    const { pathname, searchParams } = new URL(url ?? '');
    const requestLine = `${method?.toUpperCase()} ${pathname}`;
    const route = this.routes.find(({ pattern }) => matchRoute(pattern, requestLine));
    const userId = this.userIdsByToken.get(String(headers.Authorization).replace('Bearer ', ''));
    const request: FakeRequest = {
      params: (route && matchRoute(route.pattern, requestLine)) ?? {},
      query: searchParams,
      body: typeof data === 'string' ? JSON.parse(data) : data,
      user: this.users.get(userId ?? ''),
    };
    this.requestLog.push({ requestLine, request });
    if (!route) throw new FakeApiError(404, 'not_found', `FakeApi has no route for ${requestLine}`);
    return route.handler(request);
  }
}
