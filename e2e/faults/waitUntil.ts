import {setTimeout as delay} from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
const TIMEOUT_MS = 180_000;

export async function waitUntil(
  description: string,
  isSatisfied: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) {
      throw new Error(`Waited ${TIMEOUT_MS} ms until ${description}.`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
