import type {AxiosAdapter} from 'axios';
import type {HttpOptions} from '../api/createApi';
import type {Clock} from '../database/writeContext';
import type {Services} from '../services/types';
import type {ConnectEvents} from '../sync/eventStream';

/** All that a session takes from outside, so that one process can run several phones. */
export interface SessionEnvironment {
  services: Services;
  clock: Clock;
  connectEvents: ConnectEvents;
  httpAdapter?: AxiosAdapter;
}

export function getHttpOptions({
  services,
  httpAdapter,
}: SessionEnvironment): HttpOptions {
  return {baseUrl: services.config.apiUrl, adapter: httpAdapter};
}
