import type { AuthSession } from '@/packages/api/auth-session-store';
import type { ErrorCode, User } from '@/packages/api/types';

import { FakeRealtimeService } from '../fakes/fake-realtime-service';

import { createActivityHandlers } from './activity-handlers';
import { createBillingHandlers } from './billing-handlers';
import { createDeviceHandlers } from './device-handlers';
import { createGardenHandlers } from './garden-handlers';
import { HttpError, type Handlers, type ServerState } from './handler-types';
import { createItemHandlers } from './item-handlers';
import { matchRoute } from './match-route';
import { createSocialHandlers } from './social-handlers';
import { createUser, createUserHandlers, SESSION_TOKEN } from './user-handlers';

export const SCENARIOS = ['full', 'empty', 'loading', 'error'] as const;

export type Scenario = (typeof SCENARIOS)[number];

type Route = keyof Handlers;

/** These answer in every scenario, so that the signed-in screens can mount. */
const SIGN_IN_ROUTES = ['GET /me', 'PATCH /me', 'POST /auth/refresh'];

function createJsonResponse(status: number, body: unknown): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

/** Answers the API's operations from fixtures. It applies no game rules. */
export class InMemoryServer {
  readonly realtime = new FakeRealtimeService();
  readonly state: ServerState;
  /** A test replaces an entry to change that operation's answer. */
  readonly handlers: Handlers;

  private readonly errors = new Map<Route, HttpError>();
  /** For each stalled route, the functions that resume its requests. */
  private readonly stalledRequests = new Map<Route, (() => void)[]>();
  private readonly requests: { route: Route; body: unknown }[] = [];

  constructor(scenario: Scenario, userOverrides: Partial<User> = {}) {
    const isEmpty = scenario === 'empty';
    this.state = { isEmpty, user: { ...createUser(isEmpty), ...userOverrides } };
    this.handlers = {
      ...createUserHandlers(this.state),
      ...createDeviceHandlers(this.state),
      ...createActivityHandlers(this.state),
      ...createGardenHandlers(this.state),
      ...createItemHandlers(this.state),
      ...createSocialHandlers(this.state),
      ...createBillingHandlers(this.state),
    };
    const dataRoutes = this.listRoutes().filter((route) => !SIGN_IN_ROUTES.includes(route));
    if (scenario === 'loading') dataRoutes.forEach((route) => this.stallRoute(route));
    if (scenario === 'error') dataRoutes.forEach((route) => this.failRoute(route));
  }

  fetch = async (request: Request, { signal }: { signal: AbortSignal }): Promise<Response> => {
    const abortPromise = new Promise((_resolve, reject) =>
      signal.addEventListener('abort', reject),
    );
    try {
      const result = await Promise.race([this.handleRequest(request), abortPromise]);
      return result === undefined
        ? new Response(null, { status: 204 })
        : createJsonResponse(200, result);
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      return createJsonResponse(error.status, { code: error.code, message: error.message });
    }
  };

  getAuthSession(): AuthSession {
    return { token: SESSION_TOKEN, userId: this.state.user.id };
  }

  /** The body of each request that `route` has received, oldest first. */
  getRequestBodies(route: Route): unknown[] {
    return this.requests.filter((request) => request.route === route).map(({ body }) => body);
  }

  /** Makes `route` answer with an error until `restoreRoute` is called. */
  failRoute(route: Route, status = 500, code: ErrorCode = 'internal_error'): void {
    this.errors.set(route, new HttpError(status, code));
  }

  /** Delays each answer of `route` until `restoreRoute` is called. */
  stallRoute(route: Route): void {
    this.stalledRequests.set(route, []);
  }

  restoreRoute(route: Route): void {
    this.errors.delete(route);
    this.stalledRequests.get(route)?.forEach((resumeRequest) => resumeRequest());
    this.stalledRequests.delete(route);
  }

  private listRoutes(): Route[] {
    return Object.keys(this.handlers) as Route[];
  }

  private async handleRequest(request: Request): Promise<unknown> {
    const url = new URL(request.url);
    const match = matchRoute(this.listRoutes(), `${request.method} ${url.pathname}`);
    if (!match) throw new HttpError(404, 'not_found');

    const { route, params } = match;
    const body = JSON.parse((await request.text()) || 'null');
    this.requests.push({ route, body });

    const stalledRequests = this.stalledRequests.get(route);
    if (stalledRequests) await new Promise<void>((resolve) => stalledRequests.push(resolve));
    if (this.errors.has(route)) throw this.errors.get(route);
    return this.handlers[route]?.({ params, query: url.searchParams, body } as never);
  }
}
