import axios, {isAxiosError} from 'axios';
import type {AxiosAdapter, AxiosInstance} from 'axios';
import {getErrorCode} from './errors';
import {getRonda} from './generated/ronda';

const REQUEST_TIMEOUT_MS = 30_000;

export interface Api {
  client: ReturnType<typeof getRonda>;
  http: AxiosInstance;
  baseUrl: string;
  getToken(): string;
}

export interface HttpOptions {
  baseUrl: string;
  /** Carries the requests. Defaults to the platform's own. */
  adapter?: AxiosAdapter;
}

interface ApiOptions extends HttpOptions {
  getToken(): string;
  onTokenRefused(): void;
}

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

function createHttpClient({baseUrl, adapter}: HttpOptions): AxiosInstance {
  return axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    // A captive portal answers 200 with HTML, which must not pass as a response.
    responseType: 'json',
    transitional: {silentJSONParsing: false},
    // FastAPI reads a list as a repeated parameter, without brackets.
    paramsSerializer: {indexes: null},
  });
}

/** Creates the client for the calls that precede a session. */
export function createAnonymousClient(options: HttpOptions): Api['client'] {
  return getRonda(createHttpClient(options));
}

export function createApi(options: ApiOptions): Api {
  const {baseUrl, getToken, onTokenRefused} = options;
  const http = createHttpClient(options);
  http.interceptors.request.use(config => {
    config.headers.Authorization = formatAuthorization(getToken());
    return config;
  });
  http.interceptors.response.use(null, (error: unknown) => {
    // A late refusal of a token that has been replaced says nothing about the new one.
    const usedCurrentToken =
      isAxiosError(error) &&
      error.config?.headers.Authorization === formatAuthorization(getToken());
    if (usedCurrentToken && getErrorCode(error) === 'unauthenticated') {
      onTokenRefused();
    }
    throw error;
  });
  return {client: getRonda(http), http, baseUrl, getToken};
}
