import {once} from 'node:events';
import {type AddressInfo, createServer} from 'node:net';
import {setTimeout as delay} from 'node:timers/promises';

export const LOOPBACK_HOST = '127.0.0.1';

const POLL_INTERVAL_MS = 200;
const STARTUP_TIMEOUT_MS = 120_000;

/** Binds `port` and releases it. Port 0 selects a free one; a port in use rejects. */
export async function probePort(port = 0): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export async function waitForUrl(url: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    await response?.body?.cancel();
    if (response?.ok) {
      return;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not respond within ${STARTUP_TIMEOUT_MS} ms.`);
}
