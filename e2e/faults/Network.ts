import {setImmediate as waitForIdle} from 'node:timers/promises';
import {AxiosError, CanceledError} from 'axios';
import type {
  AxiosAdapter,
  AxiosResponse,
  InternalAxiosRequestConfig,
} from 'axios';
import type {Random} from './Random';

interface Exchange {
  config: InternalAxiosRequestConfig;
  random: Random;
  /** Sends the request to the real server. */
  forwardRequest(): Promise<AxiosResponse>;
  /** Queues the request again, with nobody waiting for its response. */
  delayRequest(): void;
}

/** Produces what the phone receives for one request. */
type NetworkBehavior = (exchange: Exchange) => Promise<AxiosResponse>;

const PROXY_STATUSES = [200, 401, 404, 413, 502, 504] as const;

async function dropRequest({config}: Exchange): Promise<never> {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

async function dropResponse(exchange: Exchange) {
  await Promise.allSettled([exchange.forwardRequest()]);
  return dropRequest(exchange);
}

function deliverAfterTimeout(exchange: Exchange) {
  exchange.delayRequest();
  return dropRequest(exchange);
}

async function duplicateRequest({forwardRequest}: Exchange) {
  const response = forwardRequest();
  await Promise.allSettled([response, forwardRequest()]);
  return response;
}

async function truncateResponse({forwardRequest}: Exchange) {
  const response = await forwardRequest();
  return {...response, data: response.data.slice(0, -1)};
}

/** A status of 200 is a captive portal. A 504 comes after the server did the work. */
async function respondWithHtml({config, random, forwardRequest}: Exchange) {
  const status = random.drawOption(PROXY_STATUSES);
  if (status === 504) {
    await Promise.allSettled([forwardRequest()]);
  }
  const response = {
    config,
    status,
    statusText: '',
    headers: {'content-type': 'text/html'},
    data: `<html><body><h1>${status}</h1></body></html>`,
  };
  if (status !== 200) {
    throw new AxiosError(`Status ${status}`, undefined, config, null, response);
  }
  return response;
}

function deliverRequest({forwardRequest}: Exchange) {
  return forwardRequest();
}

const BEHAVIOR_WEIGHTS: [NetworkBehavior, number][] = [
  [deliverRequest, 40],
  [dropRequest, 1],
  [dropResponse, 2],
  [deliverAfterTimeout, 1],
  [duplicateRequest, 2],
  [truncateResponse, 1],
  [respondWithHtml, 2],
];

/** A request or a response in transit. Calling it delivers it. */
type Message = (random: Random) => Promise<unknown> | void;

/**
 * Holds every request and response until the simulation delivers it, so that the seed
 * decides their order, and what users do between them.
 */
export class Network {
  /** While true, requests go straight to the server. */
  isReliable = true;
  private readonly messages: Message[] = [];

  constructor(
    private readonly sendToServer: AxiosAdapter,
    private readonly logEvent: (name: string, detail: string) => void,
  ) {}

  createAdapter(phoneName: string): AxiosAdapter {
    return config => {
      // Only the sync loop passes a signal. A user's action awaits its own request.
      const {signal} = config;
      if (this.isReliable || !signal) {
        return this.sendToServer(config);
      }
      return new Promise((resolve, reject) => {
        // An aborted request stays in transit, and may still reach the server.
        const abortRequest = () => reject(new CanceledError());
        signal.addEventListener?.('abort', abortRequest);
        this.messages.push(async random => {
          const response = this.applyBehavior(phoneName, config, random);
          await Promise.allSettled([response]);
          this.messages.push(() => {
            signal.removeEventListener?.('abort', abortRequest);
            resolve(response);
          });
        });
      });
    };
  }

  /** Delivers up to `messageCount` messages at the same time. */
  async deliverMessages(random: Random, messageCount: number): Promise<void> {
    const messages = Array.from({length: messageCount}).flatMap(() =>
      this.messages.splice(random.drawInteger(this.messages.length), 1),
    );
    await Promise.all(messages.map(deliverMessage => deliverMessage(random)));
    await waitForIdle();
  }

  /** Ends the faults, and delivers what is still in transit. */
  async becomeReliable(random: Random): Promise<void> {
    this.isReliable = true;
    while (this.messages.length > 0) {
      await this.deliverMessages(random, 1);
    }
  }

  private applyBehavior(
    phoneName: string,
    config: InternalAxiosRequestConfig,
    random: Random,
  ): Promise<AxiosResponse> {
    const behavior = random.drawWeightedItem(BEHAVIOR_WEIGHTS);
    const forwardRequest = () =>
      this.sendToServer({...config, signal: undefined});
    const delayRequest = () =>
      this.messages.push(() => Promise.allSettled([forwardRequest()]));
    this.logEvent(behavior.name, `${phoneName} ${config.method} ${config.url}`);
    return behavior({config, random, forwardRequest, delayRequest});
  }
}
