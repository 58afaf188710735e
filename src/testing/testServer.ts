import {AxiosError} from 'axios';
import type {AxiosAdapter} from 'axios';
import {Subject} from 'rxjs';
import type {
  Account,
  ChangePage,
  ErrorCode,
  Operation,
  OperationResult,
  Template,
} from '../types';
import {buildChangePage, COMPANY_ID} from './records';

export interface TestRequest {
  /** The method and the path, such as `GET /me`. */
  route: string;
  body: any;
  params: any;
  token: string | undefined;
}

export interface TestResponse {
  status?: number;
  data?: unknown;
}

export type RouteHandler = (
  request: TestRequest,
) => TestResponse | Promise<TestResponse>;

export const PUSH_ROUTE = 'POST /sync/operations';
export const PULL_ROUTE = `GET /companies/${COMPANY_ID}/changes`;

export function buildErrorResponse(
  status: number,
  code: ErrorCode,
): TestResponse {
  return {status, data: {code, message: `Test error ${code}`}};
}

/** Call this in a route handler to lose the connection. */
export function throwNetworkError(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** A scripted stand-in for the API. It acknowledges operations and derives no records. */
export function createTestServer(account: Account, templates: Template[] = []) {
  const customRoutes = new Map<string, RouteHandler>();
  const waitingPages: Partial<ChangePage>[] = [];
  let tokenCount = 0;

  const server = {
    account,
    requests: [] as TestRequest[],
    /** Each operation once, however often it was sent. */
    appliedOperations: [] as Operation[],
    /** What the event stream emits. */
    counters: new Subject<number>(),
    /** Replace it to refuse operations. `missingDependency` asks for a retry. */
    getOperationError: (_operation: Operation): ErrorCode | null => null,
    setRoute: (route: string, handler: RouteHandler) =>
      customRoutes.set(route, handler),
    resetRoute: (route: string) => customRoutes.delete(route),
    /** Each pull takes one page, which covers every operation applied until then. */
    addPages: (...pages: Partial<ChangePage>[]) => waitingPages.push(...pages),
    listRequests: (route: string): TestRequest[] =>
      server.requests.filter(request => request.route === route),
    respondByDefault,
    createAdapter,
  };

  function applyOperation(operation: Operation): OperationResult {
    const {id} = operation;
    const code = server.getOperationError(operation);
    if (code) {
      const outcome = code === 'missingDependency' ? 'retry' : 'refused';
      return {id, outcome, changeCounter: null, error: {code, message: code}};
    }
    if (!server.appliedOperations.some(applied => applied.id === id)) {
      server.appliedOperations.push(operation);
    }
    return {
      id,
      outcome: 'applied',
      changeCounter: server.appliedOperations.length,
      error: null,
    };
  }

  function takePage(route: string): ChangePage {
    const page = route === PULL_ROUTE ? waitingPages.shift() : undefined;
    return buildChangePage(
      page && {changeCounter: server.appliedOperations.length, ...page},
    );
  }

  function respondByDefault({route, body}: TestRequest): TestResponse {
    switch (route) {
      case 'POST /auth/sign-up':
      case 'POST /auth/sign-in':
      case 'POST /auth/confirm-reset':
        return {
          data: {token: `token-${++tokenCount}`, account: server.account},
        };
      case 'POST /auth/request-reset':
      case 'POST /auth/sign-out':
        return {status: 204};
      case 'GET /me':
        return {data: server.account};
      case 'PATCH /me':
        server.account = {
          ...server.account,
          user: {...server.account.user, ...body},
        };
        return {data: server.account};
      case 'GET /templates':
        return {data: {version: server.account.templatesVersion, templates}};
      case 'POST /media':
        return {data: {remoteKey: 'remote-key'}};
      case PUSH_ROUTE:
        return {data: {results: body.operations.map(applyOperation)}};
      default:
        return route.endsWith('/changes')
          ? {data: takePage(route)}
          : buildErrorResponse(404, 'notFound');
    }
  }

  function createAdapter(isOnline: () => boolean): AxiosAdapter {
    return async config => {
      if (!isOnline()) {
        throwNetworkError();
      }
      const request: TestRequest = {
        route: `${config.method?.toUpperCase()} ${config.url}`,
        body:
          typeof config.data === 'string'
            ? JSON.parse(config.data)
            : config.data,
        params: config.params,
        token: config.headers.Authorization?.toString().replace('Bearer ', ''),
      };
      server.requests.push(request);
      const handler = customRoutes.get(request.route) ?? respondByDefault;
      const {status = 200, data = ''} = await new Promise<TestResponse>(
        (resolve, reject) => {
          config.signal?.addEventListener?.('abort', reject);
          Promise.resolve(request)
            .then(handler)
            .then(resolve, reject)
            .finally(() =>
              config.signal?.removeEventListener?.('abort', reject),
            );
        },
      );
      const text = typeof data === 'string' ? data : JSON.stringify(data);
      const response = {
        status,
        statusText: '',
        data: text,
        headers: {},
        config,
      };
      if (status >= 400) {
        throw new AxiosError(
          `Status ${status}`,
          undefined,
          config,
          null,
          response,
        );
      }
      return response;
    };
  }

  return server;
}

export type TestServer = ReturnType<typeof createTestServer>;
