import { type AxiosAdapter, AxiosError } from 'axios';

import type { ErrorCode } from '@/services/api/generated';

export interface FakeRequest {
  /** The method and the path pattern that matched, such as "PUT /exams/:id". */
  route: string;
  /** The value of the pattern's parameter. */
  id: string;
  query: Record<string, string>;
  // Tests are not type-checked, and each route has its own body.
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
  token: string | undefined;
}

/** By route: a response body, a `createProblem` result, or a function that returns either. */
export type Routes = Record<string, unknown>;

class FakeProblem {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
  ) {}
}

export const createProblem = (status: number, code: ErrorCode) => new FakeProblem(status, code);

const pendingResolvers: ((problem: FakeProblem) => void)[] = [];

/** A handler that keeps its request loading until the test has ended. */
export const neverRespond = () => new Promise((resolve) => pendingResolvers.push(resolve));

// TanStack Query polls a pending mutation for garbage collection, which keeps Jest from exiting.
afterEach(() => {
  for (const resolve of pendingResolvers.splice(0)) resolve(createProblem(500, 'internal_error'));
});

/** An axios adapter over `routes`, which a test may change while the app runs. */
export function createFakeServer(routes: Routes) {
  const requests: FakeRequest[] = [];

  const adapter: AxiosAdapter = async (config) => {
    const url = new URL(config.url);
    const target = `${config.method.toUpperCase()} ${url.pathname}`;
    const matchRoute = (route: string) =>
      new RegExp(`^${route.replace(/:\w+/, '([^/]+)')}$`).exec(target);
    const route = target in routes ? target : Object.keys(routes).find(matchRoute);
    if (!route) throw new Error(`No fake route matches ${target}`);

    const request = {
      route,
      id: matchRoute(route)[1],
      query: Object.fromEntries(url.searchParams),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    requests.push(request);
    const handler = routes[route];
    const result = typeof handler === 'function' ? await handler(request) : handler;
    const status = result instanceof FakeProblem ? result.status : 200;
    const response = { status, statusText: '', headers: {}, config, data: JSON.stringify(result) };
    if (status !== 200) throw new AxiosError('Request failed', undefined, config, null, response);
    return response;
  };

  return {
    adapter,
    routes,
    listRequests: (route: string) => requests.filter((request) => request.route === route),
  };
}
