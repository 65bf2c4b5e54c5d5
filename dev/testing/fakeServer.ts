export const FAKE_BASE_URL = 'https://berm.test';

export interface RecordedRequest {
  /** The method and path, such as `GET /me`. */
  route: string;
  query: URLSearchParams;
  authorization: string | null;
  body: unknown;
}

/** Returns a Response or its JSON body. A thrown error is a network failure. */
type RouteHandler = (request: RecordedRequest) => unknown;

interface FakeServer {
  requests: RecordedRequest[];
  setRoute(route: string, handler: RouteHandler): void;
  getRequests(route: string): RecordedRequest[];
}

export function createErrorResponse(
  status: number,
  code: string,
  fields?: Record<string, string>,
): Response {
  return Response.json({code, message: code, fields}, {status});
}

/** Replaces `fetch`. A route without a handler answers 404. */
export function installFakeServer(
  routes: Record<string, RouteHandler> = {},
): FakeServer {
  const handlers = new Map(Object.entries(routes));
  const requests: RecordedRequest[] = [];

  async function answerRequest(request: Request): Promise<Response> {
    const url = new URL(request.url);
    const text = await request.text();
    const recorded = {
      route: `${request.method} ${url.pathname}`,
      query: url.searchParams,
      authorization: request.headers.get('Authorization'),
      body: text ? JSON.parse(text) : undefined,
    };
    requests.push(recorded);
    const handler = handlers.get(recorded.route);
    const answer = handler
      ? await handler(recorded)
      : createErrorResponse(404, 'not_found');
    return answer instanceof Response ? answer : Response.json(answer ?? null);
  }

  globalThis.fetch = (input, options) =>
    new Promise((resolve, reject) => {
      options?.signal?.addEventListener('abort', () =>
        reject(new Error('Request aborted')),
      );
      answerRequest(input as Request).then(resolve, reject);
    });

  return {
    requests,
    setRoute: (route, handler) => handlers.set(route, handler),
    getRequests: route => requests.filter(request => request.route === route),
  };
}
